"""Spells lyrics in phones with eSpeak, and places those phones in time."""

import subprocess
from functools import cache

import numpy as np
from numpy.typing import NDArray

from corpus.bank import Samples
from corpus.phones import PHONES, SILENCE, UNKNOWN, Labels, is_vowel

# eSpeak's ASCII names. A name that is missing here is looked up by its first letter.
ESPEAK = {
    "aI": "ay", "aU": "aw", "eI": "ey", "oU": "ow", "OI": "oy", "OY": "oy", "3": "er", "A": "aa",
    "0": "aa", "V": "ah", "E": "eh", "I": "ih", "O": "o", "U": "uh", "tS": "ch", "dZ": "jh",
    "S": "sh", "Z": "sh", "C": "sh", "T": "th", "D": "dh", "N": "ng", "B": "b", "Q": "g", "j": "y",
    "J": "y", "h": "hh", "x": "hh", "R": "r", "*": "r", **{name: name for name in "aeiou"},
    **{name: name for name in "bdfgklmnprstvwz"},
}  # fmt: skip
ESPEAK_ENGLISH = ESPEAK | {"a": "ae", "e": "eh", "i": "iy", "o": "ao", "O": "ao", "u": "uw"}
SHORTEST_FRAMES = 3
LONGEST_CONSONANT_FRAMES = 25

_VOWELS = [phone for phone in range(len(PHONES)) if is_vowel(phone)]


@cache
def spell(word: str, language: str) -> list[int]:
    command = ["espeak-ng", "-q", "-x", "--sep= ", "-v", language]
    spoken = subprocess.run(command, input=word, capture_output=True, text=True, check=True).stdout
    names = [name.strip("',_!|:;-") for name in spoken.split() if "(" not in name]
    table = ESPEAK_ENGLISH if language == "en-us" else ESPEAK
    phones = [table.get(name, table.get(name[0])) for name in names if name]
    return [PHONES.index(phone) if phone else UNKNOWN for phone in phones]


def place(phones: list[int], log_chances: Samples) -> Labels:
    """A phone per frame. A silence between two phones is a pause that the singer may skip."""
    states = np.repeat(np.array(phones, np.int8), SHORTEST_FRAMES)
    if not 0 < len(states) <= len(log_chances):
        return np.full(len(log_chances), UNKNOWN, np.int8)
    # Vowels are what singers hold, and a phone that we lack is nearly always a vowel.
    any_vowel = np.logaddexp.reduce(log_chances[:, _VOWELS], axis=1, keepdims=True) - 2.5
    fits = np.where(states == UNKNOWN, any_vowel + 1, log_chances[:, states])
    fits = np.where(np.isin(states, _VOWELS), np.logaddexp(fits, any_vowel), fits)
    path = _likeliest_path(states, fits) // SHORTEST_FRAMES
    labels = np.array(phones, np.int8)[path]
    is_long = np.bincount(path)[path] > LONGEST_CONSONANT_FRAMES
    labels[is_long & ~np.isin(labels, [SILENCE, *_VOWELS])] = UNKNOWN
    return labels


def _likeliest_path(states: Labels, fits: Samples) -> NDArray[np.int_]:
    """Viterbi: at each frame the path stays, moves on a state, or leaps over a pause."""
    leap = SHORTEST_FRAMES + 1
    follows_pause = (np.roll(states, 1) == SILENCE) & (states != SILENCE)
    leap_cost = np.where(follows_pause, 0, np.inf)
    best = np.full(leap + len(states), -np.inf)
    best[leap] = fits[0, 0]
    moves = np.zeros(fits.shape, np.int8)
    for frame in range(1, len(fits)):
        choices = np.stack([best[leap:], best[leap - 1 : -1], best[:-leap] - leap_cost])
        moves[frame] = np.array([0, 1, leap])[choices.argmax(0)]
        best[leap:] = choices.max(0) + fits[frame]
    path = np.full(len(fits), len(states) - 1)
    for frame in range(len(fits) - 1, 0, -1):
        path[frame - 1] = path[frame] - moves[frame, path[frame]]
    return path
