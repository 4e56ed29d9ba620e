"""Follows a separated voice with Whisper's encoder: its phones, its pauses and its lines."""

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
    """Each is [batch, 20 ms, ...] of logits."""

    phones: Tensor
    singing: Tensor
    line_starts: Tensor
    """Two opinions: from the sound nearby, and from the lines around."""


class LineFinder(nn.Module):
    """Hears a whole passage in steps of 80 ms, so that one line's length can hint at the next."""

    def __init__(self) -> None:
        super().__init__()
        # Few songs have their lines written down, and it would soon know those by heart.
        self.forget = nn.Dropout1d(0.4)
        self.gather = nn.Sequential(nn.Linear(whisper.OUTPUTS, 96), nn.ReLU(), nn.Dropout(0.2))
        self.lstm = nn.LSTM(96, 64, batch_first=True, bidirectional=True)
        self.decide = nn.Linear(128, 4)

    def forward(self, encoded: Tensor) -> Tensor:
        """From [batch, 40 ms, feature] to a logit per 20 ms."""
        changes = encoded - encoded.mean(1, keepdim=True)
        heard = self.gather(self.forget(changes.transpose(1, 2)).transpose(1, 2))
        logits: Tensor = self.decide(self.lstm((heard + heard.roll(-1, 1))[:, ::2])[0])
        return logits.flatten(1)[:, : 2 * encoded.shape[1]]


class WhisperMouth(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = whisper.WhisperEncoder()
        self.from_encoder = nn.Sequential(nn.Dropout(0.1), nn.Linear(whisper.OUTPUTS, 2 * WIDTH))
        self.from_bands = nn.Sequential(nn.Linear(4 * MEL_BANDS, WIDTH), nn.ReLU())
        self.context = nn.Sequential(
            nn.Linear(2 * WIDTH, WIDTH),
            nn.LayerNorm(WIDTH),
            Context(),
            Context(),
            nn.Linear(WIDTH, 2 * WIDTH),
        )
        self.norm = nn.LayerNorm(WIDTH)
        self.decide = nn.Linear(WIDTH, len(PHONES) + 2)
        self.lines = LineFinder()

    def forward(self, mel_power: Tensor) -> Sung:
        """`mel_power` is [batch, (voice, mix), 10 ms, band], of up to 30 whole seconds."""
        power = at_mix_level(mel_power)
        encoded = self.encoder((power[:, 0] + MIX_SHARE * power[:, 1]) * SPEECH_POWER)
        bands = ((power + 1e-5).log() / 4 + 1).transpose(1, 2).unflatten(1, (-1, 2)).flatten(2)
        # Each of the encoder's frames holds a pair of ours.
        pairs = self.from_encoder(encoded) + self.from_bands(bands).unflatten(1, (-1, 2)).flatten(2)
        hidden = self.norm((pairs + self.context(pairs)).unflatten(2, (2, WIDTH)).flatten(1, 2))
        logits = self.decide(hidden)
        line_starts = torch.stack([logits[..., -1], self.lines(encoded.detach())], -1)
        return Sung(logits[..., :-2], logits[..., -2], line_starts)
