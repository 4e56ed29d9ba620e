"""Recognises phones in a separated voice, with the whole phrase to go on."""

import torch
from torch import Tensor, nn

from corpus.phones import PHONES
from nets.layers import convolution
from nets.spectra import MEL_BANDS, local_level

LEVEL_FRAMES = 401
WIDTH = 192


def at_mix_level(mel_power: Tensor) -> Tensor:
    """[batch, (voice, mix), 10 ms, band], over the mix's power in the seconds around."""
    level = local_level(mel_power[:, 1].mean(-1), LEVEL_FRAMES)
    return mel_power / (level + 1e-6)[:, None, :, None]


class Context(nn.Module):
    """A bidirectional LSTM, then a second look at each frame."""

    def __init__(self) -> None:
        super().__init__()
        self.lstm = nn.LSTM(WIDTH, WIDTH // 2, batch_first=True, bidirectional=True)
        self.refine = nn.Sequential(
            nn.LayerNorm(WIDTH), nn.Linear(WIDTH, 256), nn.ReLU(), nn.Linear(256, WIDTH)
        )

    def forward(self, hidden: Tensor) -> Tensor:
        hidden = hidden + self.lstm(hidden)[0]
        refined: Tensor = self.refine(hidden)
        return hidden + refined


class Mouth(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.listen = nn.Sequential(
            convolution(2, 24, kernel=(4, 4), stride=(2, 2)),
            convolution(24, 32, kernel=(3, 4), stride=(1, 2)),
            convolution(32, 32),
        )
        # Dropping a feature for a whole clip, since neighboring frames would fill in for one.
        self.forget = nn.Dropout1d(0.15)
        self.gather = nn.Sequential(nn.Linear(32 * MEL_BANDS // 4, WIDTH), nn.LayerNorm(WIDTH))
        self.context = nn.Sequential(Context(), Context(), Context())
        self.decide = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, len(PHONES) + 1))

    def forward(self, mel_power: Tensor) -> tuple[Tensor, Tensor]:
        """From [batch, (voice, mix), 10 ms, band] to logits per 20 ms: phones, and singing."""
        features = (at_mix_level(mel_power) + 2e-7).log() / 4 + 1
        heard = self.listen(features.contiguous(memory_format=torch.channels_last))
        hidden = self.gather(self.forget(heard.permute(0, 3, 1, 2).flatten(1, 2)).transpose(1, 2))
        logits = self.decide(self.context(hidden))
        return logits[..., :-1], logits[..., -1]
