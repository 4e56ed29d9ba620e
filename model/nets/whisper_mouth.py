"""Follows a separated voice with Whisper's encoder: its phones, its lines and how loud it is."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from corpus.phones import PHONES
from nets import whisper
from nets.mouth import WIDTH, Context, at_mix_level
from nets.spectra import MEL_BANDS

# Whisper hears the voice with a little of the mix, which fills in what the separator dropped.
MIX_SHARE = 0.08
SPEECH_POWER = 4.0


class Sung(NamedTuple):
    """Each is [batch, 20 ms, ...]; all but the gain are logits."""

    phones: Tensor
    singing: Tensor
    line_starts: Tensor
    gain: Tensor
    """The true voice's RMS over the separated voice's."""


class WhisperMouth(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = whisper.WhisperEncoder()
        self.from_encoder = nn.Sequential(nn.Dropout(0.1), nn.Linear(whisper.OUTPUTS, 2 * WIDTH))
        self.from_bands = nn.Sequential(nn.Linear(4 * MEL_BANDS, WIDTH), nn.ReLU())
        self.context = nn.Sequential(nn.LayerNorm(WIDTH), Context(), Context(), nn.LayerNorm(WIDTH))
        self.decide = nn.Linear(WIDTH, len(PHONES) + 2)
        self.weigh = nn.Sequential(
            nn.Linear(WIDTH + 4 * MEL_BANDS + 4, 64), nn.ReLU(), nn.Linear(64, 1)
        )

    def forward(self, mel_power: Tensor) -> Sung:
        """`mel_power` is [batch, (voice, mix), 10 ms, band], of up to 30 whole seconds."""
        power = at_mix_level(mel_power)
        encoded = self.encoder((power[:, 0] + MIX_SHARE * power[:, 1]) * SPEECH_POWER)
        coarse = self.from_encoder(encoded).unflatten(2, (2, WIDTH)).flatten(1, 2)
        bands, levels = _per_20_ms(power), _per_20_ms(power.mean(-1, keepdim=True))
        hidden = self.context(coarse + self.from_bands(bands))
        logits = self.decide(hidden)
        gain = (2 * self.weigh(torch.cat([hidden, bands, 4 * levels], -1))[..., 0].tanh()).exp()
        return Sung(logits[..., :-2], logits[..., -2], logits[..., -1], gain)


def _per_20_ms(power: Tensor) -> Tensor:
    return ((power + 1e-5).log() / 4 + 1).transpose(1, 2).unflatten(1, (-1, 2)).flatten(2)
