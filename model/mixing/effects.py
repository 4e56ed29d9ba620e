"""What studios and rooms do to sound. Stereo is two rows: mid, then side."""

from functools import cache

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft
from scipy.ndimage import uniform_filter1d

from corpus.bank import Samples
from corpus.phones import Labels

RATE = 16_000
ROOMS = 96
_EQ_HERTZ = np.array([0, 100, 200, 400, 800, 1500, 2500, 4000, 6000, 8000])


def rms(audio: Samples) -> float:
    return float(np.sqrt(np.mean(audio**2))) + 1e-7


def gain(decibels: float) -> float:
    return float(10 ** (decibels / 20))


def _hertz(samples: int) -> Samples:
    return np.linspace(0, RATE / 2, samples // 2 + 1, dtype=np.float32)


def _random_eq(rng: Generator, samples: int, spread_db: float, treble_db: float) -> Samples:
    decibels = rng.normal(0, spread_db, len(_EQ_HERTZ))
    decibels += treble_db * np.minimum(_EQ_HERTZ / 3500, 1)
    return np.interp(_hertz(samples), _EQ_HERTZ, 10 ** (decibels / 20)).astype(np.float32)


def equalize(rng: Generator, audio: Samples, spread_db: float, treble_db: float = 0) -> Samples:
    curve = _random_eq(rng, audio.shape[-1], spread_db, treble_db)
    equalized: Samples = fft.irfft(fft.rfft(audio) * curve)
    return equalized


def saturate(audio: Samples, drive: float) -> Samples:
    level = rms(audio)
    saturated: Samples = np.tanh(audio * (drive / level))
    return saturated * (level / rms(saturated))


def compress(rng: Generator, audio: Samples) -> Samples:
    power = np.abs(uniform_filter1d(audio[0] ** 2, int(rng.integers(600, 2400))))
    threshold = (rms(audio[0]) * gain(rng.uniform(-14, 0))) ** 2
    compressed: Samples = audio * (1 + power / threshold) ** -rng.uniform(0.15, 0.42)
    return compressed


def expand(rng: Generator, audio: Samples) -> Samples:
    """Unprocessed singing swells and fades, and its consonants lie far below its vowels."""
    power = np.abs(uniform_filter1d(audio[0] ** 2, 480)) / rms(audio[0]) ** 2
    swell = np.exp(_drift(rng, audio.shape[1], 2.5) * rng.uniform(0, 0.8))
    expanded: Samples = audio * swell * np.clip(power, 1e-3, 1) ** rng.uniform(0, 0.3)
    return expanded


def _drift(rng: Generator, samples: int, turns_per_second: float) -> Samples:
    """A line through random heights between -1 and 1."""
    heights = rng.uniform(-1, 1, int(turns_per_second * samples / RATE) + 2)
    places = np.linspace(0, samples, len(heights))
    return np.interp(np.arange(samples), places, heights).astype(np.float32)


def _read_at(audio: Samples, places: Samples) -> Samples:
    """Each row at fractional sample positions."""
    return np.stack([np.interp(places, np.arange(len(row)), row) for row in audio], dtype="f4")


def bend(rng: Generator, audio: Samples) -> Samples:
    """Slides the pitch about by a tone or so, as a guitarist does."""
    speed = 1 + _drift(rng, audio.shape[1], rng.uniform(2, 7)) * rng.uniform(0.02, 0.12)
    places = np.cumsum(speed, dtype=np.float64) / speed.mean()
    return _read_at(audio, places)


def wah(rng: Generator, audio: Samples) -> Samples:
    """Moves between two resonances, which makes an instrument seem to say vowels."""
    hertz, spectrum = _hertz(audio.shape[1]), fft.rfft(audio)
    closed, opened = (
        fft.irfft(spectrum * (0.15 + 1 / (1 + (4 * (hertz / peak - 1)) ** 2)))
        for peak in (rng.uniform(400, 800), rng.uniform(1100, 2400))
    )
    pedal = np.clip(0.5 + _drift(rng, audio.shape[1], rng.uniform(3, 8)), 0, 1)
    swept: Samples = closed + pedal * (opened - closed)
    return swept


@cache
def _room(seed: int, samples: int) -> NDArray[np.complex64]:
    """The spectrum of a reverb or an echo, with unit energy in its mid."""
    rng = np.random.default_rng(seed)
    seconds = np.arange(samples) / RATE
    response = rng.standard_normal((2, samples)) * np.exp(-6.9 * seconds / rng.uniform(0.2, 3))
    response[:, : rng.integers(60, 900)] = 0
    response /= np.linalg.norm(response[0])
    if rng.random() < 0.35:
        delay, feedback, width = rng.integers(1300, 7500), rng.uniform(0.1, 0.5), rng.random()
        for repeat, place in enumerate(range(delay, samples, delay)):
            response[:, place] += 2 * feedback**repeat * np.array([1, width * (-1) ** repeat])
    response[1] *= rng.uniform(0.4, 1)
    damping = 1 / (1 + (_hertz(samples) / rng.uniform(2500, 9000)) ** 2)
    spectrum = fft.rfft(response / np.linalg.norm(response[0])) * damping
    return np.asarray(spectrum, np.complex64)


def produce_voice(rng: Generator, voice: Samples, polish: float = 0.8) -> Samples:
    """EQ and, as often as `polish` says, compression, saturation and reverb."""
    samples = voice.shape[1]
    if rng.random() < 0.75 * polish:
        voice = compress(rng, voice)
    elif rng.random() < 0.7:
        voice = expand(rng, voice)
    if rng.random() < 0.25 * polish:
        voice = saturate(voice, rng.uniform(0.2, 1.2))
    low_cut = 1 - np.exp(-((_hertz(samples) / rng.uniform(60, 260)) ** 2))
    treble_db = rng.uniform(-11, 5) + 8 * polish
    spectrum = fft.rfft(voice) * (low_cut * _random_eq(rng, samples, 2.5, treble_db))
    if rng.random() < polish:
        room = _room(int(rng.integers(ROOMS)), samples)
        spectrum += room * (spectrum[0] * gain(rng.uniform(-24, -5)))
    produced: Samples = fft.irfft(spectrum)
    return produced


def wash(rng: Generator, voice: Samples) -> Samples:
    """As much reverb as voice, or more."""
    room = _room(int(rng.integers(ROOMS)), voice.shape[1])
    reverb: Samples = fft.irfft(room * fft.rfft(voice[0]))
    return voice + reverb * gain(rng.uniform(-6, 6))


def rasp(rng: Generator, voice: Samples) -> Samples:
    """From a husky voice to a scream: jitter smears the harmonics and leaves the vowels."""
    samples = voice.shape[1]
    jitter = _drift(rng, samples, rng.uniform(80, 500)) * 2 ** rng.uniform(0, 3.5)
    shimmer = 1 + _drift(rng, samples, rng.uniform(60, 300)) * rng.uniform(0.2, 0.9)
    rough = _read_at(voice, np.arange(samples) + jitter)
    return saturate(rough * shimmer, rng.uniform(0.3, 2))


def double(rng: Generator, voice: Samples) -> Samples:
    """Adds a late copy that drifts in time, as double tracking does."""
    places = np.arange(voice.shape[1])
    drift = rng.uniform(15, 60) * np.sin(places * 2 * np.pi * rng.uniform(0.2, 0.8) / RATE)
    copy = np.interp(places - rng.uniform(200, 600) + drift, places, voice[0])
    spread = np.outer([1, rng.uniform(-1, 1)], copy * rng.uniform(0.3, 0.9))
    return voice + spread.astype(np.float32)


def pan(audio: Samples, position: float) -> Samples:
    return np.stack([audio[0], audio[1] + position * audio[0]])


def pan_apart(rng: Generator, solo: Samples, band: Samples) -> Samples:
    """Mixes as 1960s stereo does: the soloist at one side, and the band anywhere else."""
    narrow_band = band * np.array([[1], [rng.choice([0, rng.random()])]], np.float32)
    position = min(rng.uniform(0.5, 1.5), 1)
    return pan(solo, position) + pan(narrow_band, rng.choice([0, 0, -rng.random()]))


def pause(rng: Generator, total: int) -> slice:
    """A stretch to mute. A model that never hears a band stop takes any silence for a cappella."""
    length = int(total * rng.uniform(0.05, 0.35))
    start = int(rng.choice([0, total - length, int(rng.integers(total - length))]))
    return slice(start, start + length)


def stop_the_song(rng: Generator, audio: Samples, labels: Labels | Samples) -> None:
    """Mutes a stretch in place, often to digital silence, and zeroes its labels."""
    frames = pause(rng, labels.shape[-1])
    hop = audio.shape[-1] // labels.shape[-1]
    level = 0 if rng.random() < 0.5 else gain(rng.uniform(-70, -50))
    audio[:, frames.start * hop : frames.stop * hop] *= level
    labels[..., frames] = 0


def room_noise(rng: Generator, samples: int) -> Samples:
    """Mono hiss or rumble, sometimes with mains hum or a motor's whine, at unit level."""
    spectrum = fft.rfft(rng.standard_normal(samples, np.float32))
    spectrum *= (1 + _hertz(samples) / 60) ** -rng.uniform(0, 1.3)
    if rng.random() < 0.4:
        hertz = rng.choice([50, 60, 100, 120, rng.uniform(80, 1200)])
        harmonics = np.arange(1, min(int(rng.integers(2, 30)), int(7900 / hertz)))
        heights = np.linalg.norm(spectrum) * gain(rng.uniform(-5, 35)) * rng.random(len(harmonics))
        spectrum[round(hertz * samples / RATE) * harmonics] += heights / harmonics
    noise: Samples = fft.irfft(spectrum * _random_eq(rng, samples, 4, 0))
    return noise / rms(noise)
