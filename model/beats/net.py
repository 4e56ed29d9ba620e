"""The network that hears beats, and the spectrum that it listens to."""

import torch
from torch import Tensor, nn

RATE = 16_000
FRAME_RATE = 50
HOP = RATE // FRAME_RATE
WINDOW = 2 * HOP
BANDS = 64
WIDTH = 32
# With five taps each, these reach 2 s to either side.
DILATIONS = (1, 2, 4, 8, 16, 13, 5)


def band_filters() -> Tensor:
    """[bin, band]: triangles from 30 Hz up, one bin wide at the bottom."""
    lowest, highest = torch.tensor([30.0, 7800.0]).div(500).log1p().tolist()
    edges = 500 * torch.linspace(lowest, highest, BANDS + 2).expm1()
    hertz = torch.arange(HOP)[:, None] * (RATE / WINDOW)
    rising = (hertz - edges[:-2]) / edges[:-1].diff()
    falling = (edges[2:] - hertz) / edges[1:].diff()
    return torch.minimum(rising, falling).relu()


def frames_of(sound: Tensor) -> Tensor:
    """[frame, sample] from a whole number of hops; frame n is centered on sample n * HOP."""
    hops = nn.functional.pad(sound, (HOP, 0)).reshape(-1, HOP)
    return torch.cat([hops[:-1], hops[1:]], 1)


def moving_mean(values: Tensor, frames: int) -> Tensor:
    return nn.functional.avg_pool1d(values, frames, 1, frames // 2, count_include_pad=False)


class BeatNet(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.first = nn.Sequential(
            nn.Conv1d(3 * BANDS, 2 * WIDTH, 1), nn.ReLU(), nn.Conv1d(2 * WIDTH, WIDTH, 1)
        )
        self.layers = nn.ModuleList(
            nn.Sequential(
                nn.Conv1d(WIDTH, WIDTH, 5, padding=2 * dilation, dilation=dilation),
                nn.BatchNorm1d(WIDTH),
                nn.ReLU(),
                nn.Conv1d(WIDTH, WIDTH, 1),
            )
            for dilation in DILATIONS
        )
        # The bars' starts only teach it the meter. They are too unsure for the app to use.
        self.last = nn.Conv1d(WIDTH, 2, 1)

    def forward(self, power: Tensor) -> Tensor:
        """From [batch, band, frame] to the log-odds of [batch, beats then bars, frame]."""
        level = (power / (power.mean((1, 2), keepdim=True) + 1e-9) + 0.002).log()
        rise = (level - level.roll(1, 2)).relu()
        # What sounds for the next 0.2 s and didn't before is a new chord, which marks a beat.
        held = moving_mean(level, 9)
        change = (held.roll(-5, 2) - held.roll(5, 2)).abs()
        heard = self.first(torch.cat([level / 4 + 0.5, rise, change], 1))
        for layer in self.layers:
            heard = heard + layer(heard)
        odds: Tensor = self.last(heard)
        return odds
