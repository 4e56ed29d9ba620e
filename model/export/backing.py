"""The graph that turns a song's singer down for karaoke. It has no weights.

The two stems say where in the spectrum the singer is. That part of each of the song's channels is
brought back to the song's rate and subtracted, so whatever the singer doesn't cover is untouched.
"""

import torch
from torch import Tensor, nn

from export import sound
from export.sound import FULL_SCALE

# 25 frames a second, so that a hop is a whole number of blocks at any rate.
HOP = 640
WINDOW = 2 * HOP
BINS = WINDOW // 2
# The separator leaves a little voice in the band, which is heard more than a little band lost.
OVERSUBTRACTION = 1.3
# From 6 kHz. The stems end at 8 kHz, so these bins tell when the sound above them is a sung "s".
SIBILANT_BINS = slice(BINS * 3 // 4, BINS)
# The voice's share of them is raised to this power, so that a cymbal under an "s" rings on.
SIBILANT_POWER = 4


def _overlap_add(frames: Tensor) -> Tensor:
    return (frames[:, :-1, HOP:] + frames[:, 1:, :HOP]).flatten(1)


def _upsample(audio: Tensor, resampler: Tensor, margin: Tensor) -> Tensor:
    """From [row, sample] to [row, block, frame] at the song's rate, without the blocks' margins."""
    outputs = resampler.shape[1]
    wide = audio.reshape(audio.shape[0], -1, outputs) @ resampler.T
    head = wide[..., margin : 2 * margin] + wide[..., -margin:].roll(1, 1)
    tail = wide[..., -2 * margin : -margin] + wide[..., :margin].roll(-1, 1)
    blocks = torch.cat([head, wide[..., 2 * margin : -2 * margin], tail], 2)
    return blocks * blocks.shape[2] / outputs


def _voice_share(sizes: Tensor) -> Tensor:
    voice, band = sizes.unbind(0)
    return voice / (voice + band + 1e-9)


class BackingGraph(nn.Module):
    """Its first and last two hops are context, and their output is not to be used."""

    def __init__(self) -> None:
        super().__init__()
        self.window = torch.hann_window(WINDOW)
        self.basis = sound.FourierBasis(self.window.sqrt(), WINDOW)

    def forward(
        self,
        blocks: Tensor,
        resampler: Tensor,
        margins: Tensor,
        vocals: Tensor,
        accompaniment: Tensor,
        singer_level: Tensor,
    ) -> Tensor:
        margin = margins[0].long()
        basis = self.basis()
        song = blocks.float().permute(2, 0, 1) / FULL_SCALE
        low = (song @ resampler).flatten(1)
        stems = torch.stack([vocals.float(), accompaniment.float()]) / FULL_SCALE
        sizes = sound.power(self._frames(stems) @ basis, BINS).sqrt().reshape(2, -1, BINS)

        mask = (OVERSUBTRACTION * _voice_share(sizes)).clamp(max=1)
        masked = (self._frames(low) @ basis) * torch.cat([mask, mask], 1)
        voice = _upsample(_overlap_add(masked @ basis.T) / BINS, resampler, margin)

        whole = song[..., margin:-margin]
        high = whole - _upsample(low, resampler, margin)
        sibilance = _voice_share(sizes[..., SIBILANT_BINS].sum(2, keepdim=True)) ** SIBILANT_POWER
        hiss = high * _upsample(_overlap_add(sibilance[None] * self.window), resampler, margin)
        return sound.to_pcm((whole - (1 - singer_level) * (voice + hiss)).permute(1, 2, 0))

    def _frames(self, audio: Tensor) -> Tensor:
        hops = nn.functional.pad(audio, (HOP, HOP)).reshape(audio.shape[0], -1, HOP)
        return torch.cat([hops[:, :-1], hops[:, 1:]], 2)


BACKING_EXAMPLES = {
    "blocks": torch.zeros(100, 531, 2, dtype=torch.int16),
    "filter": torch.zeros(531, 160),
    "margin": torch.tensor([45], dtype=torch.int32),
    "vocals": torch.zeros(25 * HOP, dtype=torch.int16),
    "accompaniment": torch.zeros(25 * HOP, dtype=torch.int16),
    "singerLevel": torch.zeros(1),
}
