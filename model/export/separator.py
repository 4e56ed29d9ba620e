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
# How far the voice must lean, from 0 in the middle to 1, to count as being at one side.
AT_ONE_SIDE = 0.1
# One side must outweigh the other by this, or a second singer there would be lost.
OUTWEIGHS = 3
# A voice with less than this share of the mix's power is only a leak from the band.
LEAK_SHARE = 1e-4


def _chunk(values: Tensor, rate: int) -> Tensor:
    return values[CONTEXT_SECONDS * rate : -CONTEXT_SECONDS * rate]


def mid_and_side(channels: Tensor) -> Tensor:
    """Channels that cancel each other are heard as the left one alone."""
    side = (channels[0] - channels[:2][-1]) / channels.shape[0]
    mid = channels.sum(0) / channels.shape[0]
    canceled = side * (side @ side > OUT_OF_PHASE * (mid @ mid))
    return torch.stack([mid + canceled, side - canceled])


def side_of_singer(real: Tensor, imaginary: Tensor, mask: Tensor) -> Tensor:
    """1 for the left, -1 for the right, and 0 for the middle or for a singer at each side."""
    power, lean = ((real * real[0] + imaginary * imaginary[0]) * mask * mask).sum(2).unbind(0)
    left, right = lean.relu().sum(), (-lean).relu().sum()
    least = AT_ONE_SIDE * power.sum() + LEAK_SHARE * (real[0] * real[0]).sum()
    is_left, is_right = left > least + OUTWEIGHS * right, right > least + OUTWEIGHS * left
    return (is_left.float() - is_right.float())[None]


class SeparatorGraph(nn.Module):
    def __init__(self, net: Separator) -> None:
        super().__init__()
        self.net = net
        self.analysis = sound.FoldedFourier(torch.hann_window(WINDOW), FFT_SIZE)
        self.synthesis = sound.FoldedFourier(synthesis_window() * (2 / FFT_SIZE), FFT_SIZE)

    def forward(
        self, blocks: Tensor, resampler: Tensor, seam: Tensor, pan: Tensor
    ) -> tuple[Tensor, ...]:
        """With `pan` at 1 or -1, and not 0, the voice is taken from the left or right alone."""
        audio = mid_and_side((blocks.float().permute(2, 0, 1) @ resampler).flatten(1) / FULL_SCALE)
        panned = torch.stack([audio[0] + pan * audio[1], audio[1] * (pan == 0)])
        hops = nn.functional.pad(panned, (HOP, HOP)).reshape(2, -1, HOP)
        real, imaginary = self.analysis(torch.cat([hops[:, :-1], hops[:, 1:]], 2))
        heard = self.net(at_unit_level((real * real + imaginary * imaginary)[None]))

        # Neighboring chunks share one frame. Giving it one mask in both leaves no seam.
        own = _chunk(heard.mask[0], FRAME_RATE)
        mask = torch.cat([torch.where(seam < 0, own[:1], seam), own[1:]])
        masked = (_chunk(part[0], FRAME_RATE) * mask for part in (real, imaginary))
        first_halves, second_halves = self.synthesis.inverse(*masked)
        vocals = (second_halves[:-1] + first_halves[1:]).flatten()
        logits = torch.stack([heard.singing[0], heard.several[0]], 1)
        track = sound.track_frames(audio, CONTEXT_SECONDS)
        return (
            sound.to_pcm(vocals),
            # The middle holds only half of a singer at one side.
            sound.to_pcm(_chunk(audio[0], RATE) - vocals / (1 + pan.abs())),
            *sound.to_track_rate(logits, FRAME_RATE, 0, track).unbind(1),
            mask[-1],
            side_of_singer(real[:, ::4], imaginary[:, ::4], heard.mask[0, ::4]),
        )


SEPARATOR_EXAMPLES = {
    "blocks": torch.zeros(600, 200, 2, dtype=torch.int16),
    "filter": torch.zeros(200, 160),
    "seam": torch.zeros(BINS),
    "pan": torch.zeros(1),
}
SEPARATOR_OUTPUTS = ["vocals", "accompaniment", "singing", "several", "nextSeam", "singerPan"]
