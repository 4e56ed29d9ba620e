"""The graph that follows the voice through a chunk of the two stems.

A chunk is a whole number of seconds, with context on both sides. Outputs cover the chunk alone.
"""

import torch
from torch import Tensor, nn

from export import sound
from export.echo import echo_strength
from export.shapes import EAGERNESS, shape_weights
from export.sound import FULL_SCALE, TRACK_RATE
from mixing.effects import RATE
from nets.mouth import Mouth
from nets.spectra import MEL_HOP, MEL_WINDOW
from nets.whisper_mouth import WhisperMouth

CONTEXT_SECONDS = 1
PHONE_RATE = 50
# The two networks err differently, so their logits together beat either's.
WHISPER_SHARE = 0.65
WHISPER_SHARE_OF_SINGING = 0.8
# The small network is the better judge of a shape under a loud band.
WHISPER_SHARE_OF_SHAPES = 0.35


def _chunk(values: Tensor, rate: int) -> Tensor:
    return values[CONTEXT_SECONDS * rate : -CONTEXT_SECONDS * rate]


def phone_bytes(chances: Tensor, singing: Tensor) -> Tensor:
    """[frame, each phone and then singing], coded as src/analysis/phones.ts reads them."""
    steps = torch.cat([-(chances + 1e-9).log(), singing[:, None] + 8], 1) * 16
    return steps.round().clamp(0, 255).to(torch.uint8)


class MouthGraph(nn.Module):
    def __init__(self, small: Mouth, whisper: WhisperMouth) -> None:
        super().__init__()
        self.small, self.whisper = small, whisper
        self.mel = sound.MelBank()
        self.shape_weights = shape_weights(EAGERNESS)
        # Three track frames make a whole number of samples; this averages each one's share.
        thirds = nn.functional.one_hot(torch.arange(3 * RATE // TRACK_RATE) * TRACK_RATE // RATE)
        self.thirds = thirds / thirds.sum(0)

    def forward(self, vocals: Tensor, accompaniment: Tensor) -> tuple[Tensor, ...]:
        voice = vocals.float() / FULL_SCALE
        rows = torch.stack([voice, voice + accompaniment.float() / FULL_SCALE])
        margin = (MEL_WINDOW - MEL_HOP) // 2
        mels = self.mel(nn.functional.pad(rows, (2 * MEL_HOP - margin, margin)), 2)[None]
        (phones, singing), sung = self.small(mels), self.whisper(mels)
        chances = (phones + WHISPER_SHARE * (sung.phones - phones))[0].softmax(-1)
        for_shapes = (phones + WHISPER_SHARE_OF_SHAPES * (sung.phones - phones))[0].softmax(-1)
        singing = (singing + WHISPER_SHARE_OF_SINGING * (sung.singing - singing))[0]

        def on_track(values: Tensor) -> Tensor:
            track = sound.track_frames(voice, CONTEXT_SECONDS)
            return sound.to_track_rate(values, PHONE_RATE, 0.5 / PHONE_RATE, track)

        shapes = on_track(sound.smooth(for_shapes @ self.shape_weights, 3)).argmax(1) + 1
        heard = on_track(torch.stack([singing, sung.line_starts[0].mean(1)], 1))
        return (
            shapes.to(torch.uint8),
            heard[:, 0],
            sound.smooth(heard[:, 1:2], 5)[:, 0],
            _chunk(phone_bytes(chances, singing), PHONE_RATE),
            self._loudness(voice),
            echo_strength(voice),
        )

    def _loudness(self, voice: Tensor) -> Tensor:
        """RMS over 1/30 s, centered on each frame."""
        power = ((voice * voice).reshape(-1, 3 * RATE // TRACK_RATE) @ self.thirds).flatten()
        return _chunk((power + power.roll(1, 0)) / 2, TRACK_RATE).sqrt()


MOUTH_EXAMPLES = {
    "vocals": torch.zeros(6 * RATE, dtype=torch.int16),
    "accompaniment": torch.zeros(6 * RATE, dtype=torch.int16),
}
MOUTH_OUTPUTS = ["shapes", "singing", "lineStarts", "phones", "loudness", "echo"]
