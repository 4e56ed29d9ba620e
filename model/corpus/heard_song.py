"""What the separator and the small mouth model hear in a real song, for labeling it."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import soxr
import torch
from scipy.ndimage import maximum_filter1d, uniform_filter1d

from corpus import bank
from corpus.bank import BANK_RATE, LABEL_HOP, Samples
from corpus.phones import FAINT, LABEL_RATE, SILENCE, Labels
from mixing.effects import RATE
from nets.checkpoint import trained
from nets.mouth import Mouth
from nets.separator import Separator, separate
from nets.spectra import HOP, inverse_stft, mel_power, stft

FAINT_POWER = 0.025


@dataclass(frozen=True)
class HeardSong:
    audio: Samples
    voice: Samples
    log_chances: Samples
    """Of each phone, per 10 ms."""
    singing: Samples
    """Log-odds per 10 ms."""

    def save(
        self, name: str, labels: Labels, line_starts: Labels, songs: Path, voices: Path
    ) -> None:
        """Banks the song, and its separated voice with the leaks between words muted."""
        labels = self._mark_faint(labels)
        bank.save(songs, name, self.audio, labels, line_starts)
        near_word = uniform_filter1d(maximum_filter1d(1.0 * (labels != SILENCE), 31), 15)
        voice = self.voice * near_word.repeat(LABEL_HOP)[:, None]
        bank.save(voices, name, voice, labels, line_starts)

    def _mark_faint(self, labels: Labels) -> Labels:
        power = np.square(self.voice[:, 0]).reshape(len(labels), -1).mean(axis=1)
        power = uniform_filter1d(power, LABEL_RATE)
        faint = (labels != SILENCE) & (power < FAINT_POWER * np.percentile(power, 80))
        return np.where(faint, FAINT, labels)


class Listener:
    def __init__(self, separator: Path, mouth: Path) -> None:
        self._separator, self._mouth = trained(Separator(), separator), trained(Mouth(), mouth)

    def hear(self, audio: Samples) -> HeardSong:
        """`audio` is bank audio, mid and side, where full scale is 1."""
        frames = np.arange(len(audio) // LABEL_HOP)
        mix = torch.from_numpy(soxr.resample(audio, BANK_RATE, RATE).T)
        mix = torch.nn.functional.pad(mix, (0, -mix.shape[1] % RATE))
        voice, heard = separate(self._separator, mix)
        with torch.no_grad():
            phones, in_stem = self._mouth(mel_power(torch.stack([voice, mix[0]]))[None])
        in_mix = heard.singing[0, frames * RATE // (HOP * LABEL_RATE)]
        stereo = soxr.resample(inverse_stft(stft(mix) * heard.mask).T.numpy(), RATE, BANK_RATE)
        return HeardSong(
            audio,
            voice=stereo[: len(frames) * LABEL_HOP],
            log_chances=phones[0, frames // 2].log_softmax(-1).numpy(),
            singing=((in_mix + in_stem[0, frames // 2]) / 2).numpy(),
        )
