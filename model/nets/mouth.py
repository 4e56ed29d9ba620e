"""Recognises phones in a separated voice, with the whole phrase to go on."""

import torch
from torch import Tensor, nn

from corpus.phones import PHONES
from nets.layers import convolution
from nets.spectra import MEL_BANDS, local_level

LEVEL_FRAMES = 401


class Mouth(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.listen = nn.Sequential(
            convolution(2, 24, kernel=(4, 4), stride=(2, 2)),
            convolution(24, 32, kernel=(3, 4), stride=(1, 2)),
            convolution(32, 32),
        )
        self.gather = nn.Sequential(nn.Linear(32 * MEL_BANDS // 4, 192), nn.LayerNorm(192))
        self.context = nn.ModuleList(
            nn.LSTM(192, 96, batch_first=True, bidirectional=True) for _ in range(2)
        )
        self.decide = nn.Sequential(nn.LayerNorm(192), nn.Linear(192, len(PHONES) + 1))

    def forward(self, mel_power: Tensor) -> tuple[Tensor, Tensor]:
        """From [batch, (voice, mix), 10 ms, band] to logits per 20 ms: phones, and singing."""
        level = local_level(mel_power[:, 1].mean(-1), LEVEL_FRAMES)[:, None, :, None]
        features = (mel_power / (level + 1e-6) + 2e-7).log() / 4 + 1
        heard = self.listen(features.contiguous(memory_format=torch.channels_last))
        hidden = self.gather(heard.permute(0, 2, 3, 1).flatten(2))
        for layer in self.context:
            hidden = hidden + layer(hidden)[0]
        logits = self.decide(hidden)
        return logits[..., :-1], logits[..., -1]
