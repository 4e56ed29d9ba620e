"""Follows the singer's pitch, so that the separator knows which harmonics to keep.

Each candidate pitch is described by the spectrum at its own harmonics. One set of weights then
serves every pitch, and what is learned from a bass holds for a child.
"""

import torch
from torch import Tensor, nn

from mixing.effects import RATE
from nets.layers import convolution
from nets.spectra import BINS, FFT_SIZE

PITCHES = 128
SUMMARY_SIZE = 32

BIN_HERTZ = torch.arange(BINS) * (RATE / FFT_SIZE)
PITCH_HERTZ = 82 * 2 ** (torch.arange(PITCHES)[:, None] / 38)
# The gaps between harmonics tell a pitch from its octave.
_MID_HARMONICS = [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 8, 9, 10, 11, 12]
_SIDE_HARMONICS = [1.0, 2, 3, 4, 5]


def _half_bins(harmonics: list[float]) -> Tensor:
    places = 2 * PITCH_HERTZ * torch.tensor(harmonics) / BIN_HERTZ[1]
    return places.round().long().clamp(max=2 * BINS - 2)


def combs() -> Tensor:
    """[pitch, bin]: one at each harmonic, and zero between."""
    nearest = (BIN_HERTZ / PITCH_HERTZ).round().clamp(min=1) * PITCH_HERTZ
    width = (13**2 + (0.008 * BIN_HERTZ) ** 2).sqrt()
    return (-0.5 * ((BIN_HERTZ - nearest) / width).clamp(-5, 5) ** 2).exp()


class PitchTracker(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        sides = 2 * BINS + _half_bins(_SIDE_HARMONICS)
        self.places = torch.cat([_half_bins(_MID_HARMONICS), sides], 1)
        self.describe = nn.Sequential(
            convolution(self.places.shape[1], 16, kernel=(1, 1)), convolution(16, 16)
        )
        self.summarize = nn.Sequential(
            convolution(16, 24, kernel=(1, 4), stride=(1, 4)),
            convolution(24, SUMMARY_SIZE, time_dilation=2),
        )
        self.score = nn.Linear(16, 1)
        self.score_region = nn.Linear(SUMMARY_SIZE, 4)

    def forward(self, loudness: Tensor) -> tuple[Tensor, Tensor]:
        """From [batch, (mid, side), frame, bin] to a logit per pitch and a summary, per frame."""
        # ONNX Runtime gathers whole rows far faster than single values.
        bins = loudness.transpose(2, 3).flatten(1, 2)
        half_bins = torch.stack([bins, (bins + bins.roll(-1, 1)) / 2], 2).flatten(1, 2)
        fine = self.describe(half_bins[:, self.places.T].transpose(2, 3))
        coarse = self.summarize(fine).permute(0, 2, 3, 1)
        regions = self.score_region(coarse).flatten(2)
        logits = nn.functional.conv2d(fine, self.score.weight[..., None, None], self.score.bias)
        return logits[:, 0] + regions, coarse.max(2).values
