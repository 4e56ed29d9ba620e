"""The phone set that the models learn, and how label files map onto it."""

from pathlib import Path

import numpy as np
from numpy.typing import NDArray

Labels = NDArray[np.int8]

LABEL_RATE = 100
UNKNOWN = -1
FAINT = -2
"""In a real song, a stretch too faint or too doubtful to learn from."""

# "a" to "u" are the pure vowels of Japanese, Turkish and classical singing; the rest is ARPAbet.
VOWELS = "aa ae ah ao aw ay eh er ey ih iy ow oy uh uw a e i o u".split()
CONSONANTS = "b ch d dh f g hh jh k l m n ng p r s sh t th v w y z".split()
PHONES = ["sil", *VOWELS, *CONSONANTS]
SILENCE = PHONES.index("sil")
SONORANTS = [PHONES.index(name) for name in ("l", "m", "n", "ng", "r", "w", "y")]

_ALIASES = {
    "pau": "sil", "br": "sil", "N": "ng", "h": "hh", "hy": "hh", "j": "jh", "ts": "s", "zh": "sh",
    "ky": "k", "ny": "n", "gy": "g", "my": "m", "by": "b", "py": "p",
    "AA": "a", "IY": "i", "E": "e", "M": "m", "B": "b", "LL": "l", "NN": "n",
    "SP": "sil", "SP0": "sil", "AP": "sil", "EP": "sil", "dx": "d", "en": "n",
}  # fmt: skip
_UNITS_PER_SECOND = {".tsv": 1, ".lab": 10_000_000}


def is_vowel(phone: int) -> bool:
    return 1 <= phone <= len(VOWELS)


def read_phones(path: Path, frames: int) -> Labels:
    """One phone per 10 ms from rows that begin `start, end, phone`; uncovered time is unknown."""
    labels = np.full(frames, UNKNOWN, np.int8)
    if not path.exists():
        return labels
    frames_per_unit = LABEL_RATE / _UNITS_PER_SECOND[path.suffix]
    for row in path.read_text().strip().splitlines():
        start, end, name, *_ = row.split()
        name = _ALIASES.get(name, name)
        if name in PHONES:
            first, last = (round(float(time) * frames_per_unit) for time in (start, end))
            labels[first:last] = PHONES.index(name)
    return labels
