"""Cuts random clips from banks, played at another speed, with labels that follow."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import soxr
from numpy.random import Generator
from numpy.typing import NDArray
from scipy.ndimage import maximum_filter1d, minimum_filter1d

from corpus import bank
from corpus.bank import BANK_RATE, LABEL_HOP, Recording, Samples
from corpus.phones import FAINT, LABEL_RATE, SILENCE, UNKNOWN, Labels
from mixing.effects import RATE

# A stop consonant's silence is part of the singing.
BRIDGED_FRAMES = 13
FASTEST_SPEED = 1.5


@dataclass(frozen=True)
class Clip:
    audio: Samples
    phones: Labels
    singing: Labels
    """Per 10 ms: 1 while a voice sounds, 0 while none does, or unknown."""
    line_starts: Labels


def _singing_by_level(recording: Recording, quiet_db: float, loud_db: float) -> Labels:
    frames = len(recording.labels)
    mid = recording.audio[: frames * LABEL_HOP, 0].astype(np.float32).reshape(frames, -1)
    level = 10 * np.log10(np.mean(mid**2, axis=1) + 1)
    level -= np.percentile(level, 90)
    loud = (level > loud_db) & (recording.labels != SILENCE)
    loud |= (recording.labels > SILENCE) & (level > -45)
    loud = minimum_filter1d(maximum_filter1d(loud, BRIDGED_FRAMES), BRIDGED_FRAMES)
    quiet = (level < quiet_db) | (recording.labels == SILENCE)
    return np.select([loud, quiet], [1, 0], UNKNOWN).astype(np.int8)


class Source:
    """Recordings of dry voices. A long one is drawn more often, but not in proportion."""

    def __init__(self, folder: Path, *patterns: str) -> None:
        banked = [one for name in patterns or "*" for one in bank.load(folder, name)]
        self.recordings = list(filter(self.suits, banked))
        weights = np.sqrt([len(recording.labels) for recording in self.recordings])
        self._chances = weights / weights.sum()
        self._labels: dict[str, tuple[Labels, Labels]] = {}

    def suits(self, recording: Recording) -> bool:
        return True

    def label(self, recording: Recording) -> tuple[Labels, Labels]:
        """The recording's phones, and when it sings."""
        return recording.labels, _singing_by_level(recording, quiet_db=-30, loud_db=-23)

    def pick_start(self, rng: Generator, singing: Labels, frames: int) -> int:
        starts = rng.integers(-frames // 4, max(len(singing) - frames * 3 // 4, 1), size=6)
        sung = (s for s in starts if np.sum(singing[max(s, 0) : s + frames] == 1) > frames / 4)
        return int(next(sung, starts[0]))

    def draw(self, rng: Generator, samples: int, semitones: float) -> Clip:
        recording = self.recordings[rng.choice(len(self.recordings), p=self._chances)]
        if recording.name not in self._labels:
            self._labels[recording.name] = self.label(recording)
        phones, singing = self._labels[recording.name]

        speed = 2 ** (semitones / 12)
        frames = samples * LABEL_RATE // RATE
        span = int(frames * speed) + 2
        start = self.pick_start(rng, singing, span)
        cut = recording.audio[max(start, 0) * LABEL_HOP : (start + span) * LABEL_HOP]
        played = soxr.resample(cut.astype(np.float32) / 32768, BANK_RATE * speed, RATE, "MQ").T
        lead_in = round(max(-start, 0) / speed * RATE / LABEL_RATE)
        played = played[:, : samples - lead_in]
        audio = np.zeros((2, samples), np.float32)
        audio[: len(played), lead_in : lead_in + played.shape[1]] = played

        places = start + ((np.arange(frames) + 0.5) * speed).astype(int)
        inside = (places >= 0) & (places < len(singing))
        return Clip(
            audio,
            np.where(inside, phones.take(places, mode="clip"), SILENCE),
            np.where(inside, singing.take(places, mode="clip"), 0),
            recording.line_starts.take(places, mode="clip"),
        )


class WetVoices(Source):
    """Voices recorded with their reverb, where only the loud and the silent are certain."""

    def label(self, recording: Recording) -> tuple[Labels, Labels]:
        return recording.labels, _singing_by_level(recording, quiet_db=-24, loud_db=-12)


class Music(Source):
    def label(self, recording: Recording) -> tuple[Labels, Labels]:
        return np.full_like(recording.labels, SILENCE), np.zeros_like(recording.labels)

    def pick_start(self, rng: Generator, singing: Labels, frames: int) -> int:
        return int(rng.integers(max(len(singing) - frames, 1)))


class SongVoices(Source):
    """Voices separated from real songs, whose word times say when they sing."""

    def label(self, recording: Recording) -> tuple[Labels, Labels]:
        in_word = recording.labels != SILENCE
        heard, near_word = in_word & (recording.labels != FAINT), maximum_filter1d(in_word, 21)
        singing = np.select([heard, near_word], [1, UNKNOWN], 0).astype(np.int8)
        return np.where(singing == UNKNOWN, UNKNOWN, recording.labels), singing


class Songs(SongVoices):
    def pick_start(self, rng: Generator, singing: Labels, frames: int) -> int:
        return int(rng.integers(max(len(singing) - frames, 1)))


class TimedSongs(Songs):
    """Songs whose words were timed by people, so that even a faint word is known to be sung."""

    def label(self, recording: Recording) -> tuple[Labels, Labels]:
        phones, singing = super().label(recording)
        return phones, np.where(recording.labels == FAINT, 1, singing)


def _interlude_middles(has_words: NDArray[np.bool_], frames: int) -> NDArray[np.int_]:
    words_nearby = maximum_filter1d(has_words, frames + LABEL_RATE, mode="constant", cval=1)
    return np.flatnonzero(words_nearby == 0)


class Interludes(Songs):
    """The stretches of songs that have no words."""

    def __init__(self, folder: Path, samples: int) -> None:
        self._longest_frames = int(FASTEST_SPEED * samples * LABEL_RATE / RATE)
        super().__init__(folder)

    def suits(self, recording: Recording) -> bool:
        return len(_interlude_middles(recording.labels != SILENCE, self._longest_frames)) > 0

    def pick_start(self, rng: Generator, singing: Labels, frames: int) -> int:
        return int(rng.choice(_interlude_middles(singing != 0, frames))) - frames // 2
