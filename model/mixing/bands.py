"""Finds a band that plays in a singer's key.

A real band shares its singer's harmonics. Over bands in any key, a separator could learn that
whatever is in tune belongs to the band.
"""

from collections.abc import Callable
from functools import cache

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft

from corpus.bank import Samples
from mixing.effects import RATE, gain
from mixing.recent_items import RecentItems

STEPS_PER_OCTAVE = 36
LOWEST_HERTZ, HIGHEST_HERTZ = 130, 2080
CANDIDATES = 10


@cache
def _steps(samples: int) -> tuple[slice, NDArray[np.int_]]:
    """The bins that carry the tune, and each one's place in its octave."""
    bins = slice(LOWEST_HERTZ * samples // RATE, HIGHEST_HERTZ * samples // RATE)
    octaves = np.log2(np.arange(bins.start, bins.stop))
    return bins, (octaves * STEPS_PER_OCTAVE).astype(int) % STEPS_PER_OCTAVE


def _key(audio: Samples) -> Samples:
    """A unit vector of how much each third of a semitone sounds."""
    bins, steps = _steps(audio.shape[1])
    strengths = np.sqrt(np.bincount(steps, np.abs(fft.rfft(audio[0])[bins]) ** 2))
    contrast: Samples = strengths - strengths.mean()
    return contrast / float(np.linalg.norm(contrast) + 1e-9)


class BandChooser:
    def __init__(self, rng: Generator, make_band: Callable[[], Samples]) -> None:
        def band_and_key() -> tuple[Samples, Samples]:
            band = make_band()
            return band, _key(band)

        self._rng, self._bands = rng, RecentItems(rng, band_and_key)

    def maybe_add_band(self, song: Samples) -> Samples:
        """Real songs are few, so half of them get a second band, lest they be learned by heart."""
        if self._rng.random() < 0.5:
            return song
        return song + self._bands.take()[0] * gain(self._rng.uniform(-15, -1))

    def in_key_with(self, voice: Samples) -> Samples:
        key = _key(voice)
        return max(self._bands.browse(CANDIDATES), key=lambda band: float(band[1] @ key))[0]
