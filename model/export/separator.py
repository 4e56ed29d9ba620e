"""The graph that splits a chunk of a song into two stems.

`blocks` and `filter` are described in src/analysis/resampling.ts; their product is 16 kHz sound.
A chunk is a whole number of seconds, with context on both sides. Outputs cover the chunk alone.
"""

import torch
from torch import Tensor, nn

from export import sound
from export.sound import FULL_SCALE
from mixing.effects import RATE
from nets.separator import Separator, at_unit_level
from nets.spectra import BINS, FFT_SIZE, HOP, WINDOW, synthesis_window

CONTEXT_SECONDS = 1
FRAME_RATE = RATE // HOP
# A side with this many times the mid's power means that one channel was wired backward.
OUT_OF_PHASE = 1.5
VOICE_BINS = slice(200 * FFT_SIZE // RATE, 4000 * FFT_SIZE // RATE)
# A singer all on one side tilts the whole mix by about this much, even if the mask misses them.
MIX_TILT_OF_A_SINGER = 0.2


def _chunk(values: Tensor, rate: int) -> Tensor:
    return values[CONTEXT_SECONDS * rate : -CONTEXT_SECONDS * rate]


def mid_and_side(channels: Tensor) -> Tensor:
    side = (channels[0] - channels[:2][-1]) / channels.shape[0]
    both = torch.stack([channels.mean(0), side])
    mid_power, side_power = (both * both).sum(1).unbind(0)
    first = (side_power > OUT_OF_PHASE * mid_power).long()
    return both[torch.stack([first, 1 - first])]


def off_center(mean: Tensor, lean: Tensor, mask: Tensor) -> Tensor:
    """0 for a singer in the middle and about 1 for one at a side, from powers by [frame, bin]."""
    left, right = (mean + lean).relu(), (mean - lean).relu()
    weights = mask * mask
    voice_left, voice_right = (weights * left).sum(1), (weights * right).sum(1)
    a_mere_leak = 0.02 * (left.sum() + right.sum()) + 1e-9
    of_voice = (voice_left - voice_right).abs().sum() / (
        (voice_left + voice_right).sum() + a_mere_leak
    )
    mix_left, mix_right = left[:, VOICE_BINS].sqrt().sum(), right[:, VOICE_BINS].sqrt().sum()
    of_mix = (mix_left - mix_right).abs() / (mix_left + mix_right + 1e-9)
    return torch.maximum(of_voice, of_mix / MIX_TILT_OF_A_SINGER)[None]


class SeparatorGraph(nn.Module):
    def __init__(self, net: Separator) -> None:
        super().__init__()
        self.net = net
        self.analysis = sound.FoldedFourier(torch.hann_window(WINDOW), FFT_SIZE)
        self.synthesis = sound.FoldedFourier(synthesis_window() * (2 / FFT_SIZE), FFT_SIZE)

    def forward(
        self, blocks: Tensor, resampler: Tensor, seam: Tensor, either_side: Tensor
    ) -> tuple[Tensor, ...]:
        """With `either_side` at 1, not 0, the network hears the louder channel of every bin."""
        audio = mid_and_side((blocks.float().permute(2, 0, 1) @ resampler).flatten(1) / FULL_SCALE)
        hops = nn.functional.pad(audio, (HOP, HOP)).reshape(2, -1, HOP)
        real, imaginary = self.analysis(torch.cat([hops[:, :-1], hops[:, 1:]], 2))
        mid, side = (real * real + imaginary * imaginary).unbind(0)
        # The left channel's power is `mean + lean`, and the right's `mean - lean`.
        mean, lean = mid + side, 2 * (real[0] * real[1] + imaginary[0] * imaginary[1])
        power = torch.stack([mid + (side + lean.abs()) * either_side, side * (1 - either_side)])
        heard = self.net(at_unit_level(power[None]))

        # Neighboring chunks share one frame. Giving it one mask in both leaves no seam.
        mask = torch.cat([seam[None], _chunk(heard.mask[0], FRAME_RATE)[1:]])
        masked = (_chunk(part[0], FRAME_RATE) * mask for part in (real, imaginary))
        first_halves, second_halves = self.synthesis.inverse(*masked)
        vocals = (second_halves[:-1] + first_halves[1:]).flatten()
        logits = torch.stack([heard.singing[0], heard.several[0]], 1)
        track = sound.track_frames(audio, CONTEXT_SECONDS)
        return (
            sound.to_pcm(vocals),
            sound.to_pcm(_chunk(audio[0], RATE) - vocals),
            *sound.to_track_rate(logits, FRAME_RATE, 0, track).unbind(1),
            mask[-1],
            off_center(mean[::4], lean[::4], heard.mask[0, ::4]),
        )


SEPARATOR_EXAMPLES = {
    "blocks": torch.zeros(600, 200, 2, dtype=torch.int16),
    "filter": torch.zeros(200, 160),
    "seam": torch.zeros(BINS),
    "eitherSide": torch.zeros(1),
}
SEPARATOR_OUTPUTS = ["vocals", "accompaniment", "singing", "several", "nextSeam", "offCenter"]
