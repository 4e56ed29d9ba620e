"""The graphs that hear the music itself, and not its singer."""

import torch
from torch import Tensor, nn

from beats.net import FRAME_RATE, HOP, WINDOW, BeatNet, band_filters, frames_of, moving_mean
from export import sound
from export.sound import FULL_SCALE

CONTEXT_FRAMES = 2 * FRAME_RATE
FRAMES_PER_LEVEL = FRAME_RATE // 10
# A silence shorter than this is the gap between two notes, and a longer one is a break.
GAP_FRAMES = 31


class BeatsGraph(nn.Module):
    """Hears a passage with context on both sides, and answers for it alone.

    The beats come from both stems, so that a singer alone has them too. The levels come from the
    accompaniment, so that a break shows even under a singer.
    """

    def __init__(self, net: BeatNet) -> None:
        super().__init__()
        self.net = net
        self.fourier = sound.FoldedFourier(torch.hann_window(WINDOW), WINDOW)
        self.filters = band_filters()

    def forward(self, vocals: Tensor, accompaniment: Tensor) -> tuple[Tensor, ...]:
        mix = vocals.float() + accompaniment.float()
        chances = self.net(self._power(mix))[0, 0].sigmoid()
        levels = self._levels(self._power(accompaniment.float()))
        passage = slice(CONTEXT_FRAMES, -CONTEXT_FRAMES)
        levels = levels[passage].reshape(-1, FRAMES_PER_LEVEL).mean(1)
        return chances[passage], self._periodicity(chances), levels

    def _power(self, samples: Tensor) -> Tensor:
        """[1, band, frame]"""
        real, imaginary = self.fourier(frames_of(samples / FULL_SCALE))
        power: Tensor = (real * real + imaginary * imaginary) @ self.filters
        return power.T[None]

    def _periodicity(self, chances: Tensor) -> Tensor:
        """The autocovariance, by lag."""
        pulse = chances - chances.mean()
        lags = torch.arange(2 * CONTEXT_FRAMES)[:, None]
        # Each pair of frames lies evenly around a frame of the passage.
        earlier = torch.arange(CONTEXT_FRAMES, pulse.shape[0] - CONTEXT_FRAMES) - lags // 2
        return (pulse[earlier] * pulse[earlier + lags]).mean(1)

    def _levels(self, power: Tensor) -> Tensor:
        """In decibels. As to the ear, a sound that fills many bands counts for more."""
        level = power.sqrt().sqrt().mean(1, keepdim=True)
        peaks = nn.functional.max_pool1d(level, GAP_FRAMES, 1, GAP_FRAMES // 2)
        without_gaps = -nn.functional.max_pool1d(-peaks, GAP_FRAMES, 1, GAP_FRAMES // 2)
        return 40 * (moving_mean(without_gaps, 11) + 1e-4).log10().flatten()


class LoudnessGraph(nn.Module):
    """Each block's mean square after the filter, summed over its channels. It has no weights."""

    def forward(self, blocks: Tensor, weighting: Tensor) -> Tensor:
        weighted = (blocks.float().permute(2, 0, 1) @ weighting) / FULL_SCALE
        return (weighted * weighted).mean(2).sum(0)


BEATS_EXAMPLES = {
    "vocals": torch.zeros(300 * HOP, dtype=torch.int16),
    "accompaniment": torch.zeros(300 * HOP, dtype=torch.int16),
}
LOUDNESS_EXAMPLES = {
    "blocks": torch.zeros(10, 200, 2, dtype=torch.int16),
    "filter": torch.zeros(200, 20),
}
