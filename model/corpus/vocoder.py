"""Takes a voice apart with the WORLD vocoder and puts it together as another."""

from dataclasses import dataclass, replace

import numpy as np
import pyworld
from numpy.random import Generator

from corpus.bank import BANK_RATE, LABEL_HOP, Samples
from corpus.phones import LABEL_RATE

FRAME_MS = 1000 / LABEL_RATE


@dataclass(frozen=True)
class Voice:
    hertz: Samples
    """Zero where unvoiced."""
    envelope: Samples
    """Natural log of power, frames by bins."""
    breathiness: Samples


def analyze(audio: Samples) -> Voice:
    signal = np.ascontiguousarray(audio, np.float64)
    rough, times = pyworld.dio(signal, BANK_RATE, frame_period=FRAME_MS, speed=4, allowed_range=0.2)
    hertz = pyworld.stonemask(signal, rough, times, BANK_RATE)
    envelope = np.log(pyworld.cheaptrick(signal, hertz, times, BANK_RATE) + 1e-14)
    breathiness = pyworld.d4c(signal, hertz, times, BANK_RATE, threshold=0.5)
    frames = len(audio) // LABEL_HOP
    return Voice(hertz[:frames], envelope[:frames], breathiness[:frames])


def retime(voice: Voice, positions: Samples) -> Voice:
    """The voice read at fractional frame positions."""
    positions = np.clip(positions, 0, len(voice.hertz) - 1.001)
    before, nearest = positions.astype(int), np.round(positions).astype(int)
    share = (positions - before)[:, None]
    envelope = voice.envelope[before] * (1 - share) + voice.envelope[before + 1] * share
    return Voice(voice.hertz[nearest], envelope, voice.breathiness[nearest])


def recolor(rng: Generator, voice: Voice, effort: float) -> Voice:
    """Another vocal tract. Effort, -1 to 1, thins the bottom and adds ring, as belting does."""
    bins = voice.envelope.shape[1]
    hertz = np.linspace(0, BANK_RATE / 2, bins)
    source = np.arange(bins) / (rng.uniform(0.94, 1.06) + 0.04 * effort)
    ring = np.exp(-(((hertz - rng.uniform(2500, 3600)) / 1300) ** 2))
    tilt = effort * (1.8 * ring - 2.5 * np.exp(-((hertz / 450) ** 2)))
    warped = voice.envelope[:, np.minimum(np.round(source).astype(int), bins - 1)]
    return replace(voice, envelope=warped + tilt)


def synthesize(voice: Voice) -> Samples:
    parts = (voice.hertz, np.exp(voice.envelope), voice.breathiness)
    audio: Samples = pyworld.synthesize(*map(np.ascontiguousarray, parts), BANK_RATE, FRAME_MS)
    return np.resize(audio, len(voice.hertz) * LABEL_HOP)
