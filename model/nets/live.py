"""Recognises the phone being sung right now, from the last half second alone."""

import torch
from torch import Tensor, nn

from corpus.phones import PHONES
from nets.spectra import MEL_BANDS

WIDTH = 128
REACHES = (1, 2, 4, 8, 6)
HEARD_FRAMES = 8 + 2 * sum(REACHES)
"""How many 10 ms frames one answer rests on."""


class LookBack(nn.Module):
    """Joins each frame with an earlier one, so the sequence loses its first `reach` frames."""

    def __init__(self, reach: int) -> None:
        super().__init__()
        self.reach = reach
        self.norm = nn.LayerNorm(WIDTH)
        self.join = nn.Sequential(nn.Linear(2 * WIDTH, WIDTH), nn.ReLU(), nn.Linear(WIDTH, WIDTH))

    def forward(self, hidden: Tensor) -> Tensor:
        normal = self.norm(hidden)
        pairs = torch.cat([normal[:, : -self.reach], normal[:, self.reach :]], -1)
        joined: Tensor = self.join(pairs)
        return hidden[:, self.reach :] + joined


class LiveMouth(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.listen = nn.Sequential(
            nn.Conv2d(2, 16, 4, 2, padding=(0, 1), bias=False),
            nn.BatchNorm2d(16),
            nn.ReLU(inplace=True),
            nn.Conv2d(16, 32, (3, 4), (1, 2), padding=(0, 1), bias=False),
            nn.BatchNorm2d(32),
            nn.ReLU(inplace=True),
        )
        self.decide = nn.Sequential(
            nn.Linear(32 * MEL_BANDS // 4, WIDTH),
            *map(LookBack, REACHES),
            nn.LayerNorm(WIDTH),
            nn.Linear(WIDTH, len(PHONES) + 1),
        )

    def forward(self, mel_power: Tensor) -> tuple[Tensor, Tensor]:
        """From [batch, 10 ms, band] to logits every 20 ms after the first `HEARD_FRAMES`."""
        level = mel_power.mean(-1, keepdim=True) + 1e-8
        color = (mel_power / level + 1e-5).log()
        features = torch.stack([color / 4 + 1, (color + level.log()) / 6 + 1], -1)
        heard = self.listen(features.permute(0, 3, 1, 2))
        logits = self.decide(heard.permute(0, 2, 3, 1).flatten(2))
        return logits[..., :-1], logits[..., -1]
