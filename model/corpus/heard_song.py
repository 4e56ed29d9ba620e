"""What the separator and the mouth networks hear in a real song, for labeling it."""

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
from nets.whisper_mouth import WhisperMouth

FAINT_POWER = 0.025
PASSAGE_FRAMES = 30 * LABEL_RATE


@dataclass(frozen=True)
class HeardSong:
    audio: Samples
    voice: Samples
    log_chances: Samples
    """Of each phone, per 10 ms."""
    singing: Samples
    """Log-odds per 10 ms."""

    def save(self, banks: Path, name: str, labels: Labels, line_starts: Labels | None) -> None:
        """Banks the song, and its separated voice with the leaks between words muted."""
        labels = self._mark_faint(labels)
        bank.save(banks / "songs", name, self.audio, labels, line_starts)
        near_word = uniform_filter1d(maximum_filter1d(1.0 * (labels != SILENCE), 31), 15)
        voice = self.voice * near_word.repeat(LABEL_HOP)[:, None]
        bank.save(banks / "song-voices", name, voice, labels)

    def _mark_faint(self, labels: Labels) -> Labels:
        power = np.square(self.voice[:, 0]).reshape(len(labels), -1).mean(axis=1)
        power = uniform_filter1d(power, LABEL_RATE)
        faint = (labels != SILENCE) & (power < FAINT_POWER * np.percentile(power, 80))
        return np.where(faint, FAINT, labels)


class Listener:
    """Gives the networks equal say. The export's shares are tuned for the app, not for labels."""

    def __init__(self, checkpoints: Path) -> None:
        self._separator = trained(Separator(), checkpoints / "separator.pt")
        self._small = trained(Mouth(), checkpoints / "mouth.pt")
        self._whisper = trained(WhisperMouth(), checkpoints / "whisper_mouth.pt")

    def hear(self, audio: Samples) -> HeardSong:
        """`audio` is bank audio, mid and side, where full scale is 1."""
        frames = np.arange(len(audio) // LABEL_HOP)
        mix = torch.from_numpy(soxr.resample(audio, BANK_RATE, RATE).T)
        mix = torch.nn.functional.pad(mix, (0, -mix.shape[1] % RATE))
        voice, heard = separate(self._separator, mix)
        mels = mel_power(torch.stack([voice, mix[0]]))[None]
        with torch.no_grad():
            passages = [self._whisper(passage) for passage in mels.split(PASSAGE_FRAMES, 2)]
            phones = (self._small(mels)[0] + torch.cat([sung.phones for sung in passages], 1)) / 2
        in_stem = torch.cat([sung.singing for sung in passages], 1)
        in_mix = heard.singing[0, frames * RATE // (HOP * LABEL_RATE)]
        stereo = soxr.resample(inverse_stft(stft(mix) * heard.mask).T.numpy(), RATE, BANK_RATE)
        return HeardSong(
            audio,
            voice=stereo[: len(frames) * LABEL_HOP],
            log_chances=phones[0, frames // 2].log_softmax(-1).numpy(),
            singing=((in_mix + in_stem[0, frames // 2]) / 2).numpy(),
        )
