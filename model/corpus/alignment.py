"""Places a song's phones and lines in time, given each phone's log chance per 10 ms."""

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import maximum_filter1d, uniform_filter1d

from corpus.bank import Samples
from corpus.phones import FAINT, LABEL_RATE, PHONES, SILENCE, UNKNOWN, Labels, is_vowel

Word = list[int]
Indexes = NDArray[np.int_]

SHORTEST_FRAMES = 3
LONGEST_CONSONANT_FRAMES = 25
SYLLABLE = LABEL_RATE // 4
SURE_ODDS = 1.25
SILENT_ODDS = -1.5
LIKELY_PHONE = np.log(0.4)
# How far a second's phones may fall below the mouth model's own choices, in log chance a frame.
WORST_FIT = -2.2
# A line starts anywhere within the first of these. Within the second, it may or may not.
LINE_START_FRAMES, NEAR_LINE_START_FRAMES = 17, 45

_VOWELS = [phone for phone in range(len(PHONES)) if is_vowel(phone)]


def label_timed_words(
    words: list[Word], ranges: Indexes, ends_line: NDArray[np.bool_], log_chances: Samples
) -> tuple[Labels, Labels]:
    """The phones and line starts of a song, given each word's first and last frame."""
    phones = np.full(len(log_chances), SILENCE, np.int8)
    for word, (first, last) in zip(words, ranges, strict=True):
        phones[first:last] = place(word, log_chances[first:last])[0]
    return phones, _mark_line_starts(ranges[np.roll(ends_line, 1), 0], len(phones))


def label_lines(
    lines: list[list[Word]], log_chances: Samples, singing: Samples
) -> tuple[Labels, Labels]:
    """The phones and line starts of a song, from lyrics that have no times and may be wrong."""
    sequence, line_starts = [SILENCE], []
    for line in lines:
        line_starts.append(len(sequence))
        for word in line:
            sequence += [*word, SILENCE]
    phones, path = place(sequence, log_chances)
    starts = _mark_line_starts(np.searchsorted(path, line_starts), len(phones))

    # A misheard word loses its phones. Singing with no words, or the reverse, teaches nothing.
    chosen = log_chances[np.arange(len(phones)), phones]
    fit = np.where(phones == UNKNOWN, WORST_FIT, chosen - log_chances.max(axis=1))
    misheard = (uniform_filter1d(fit, LABEL_RATE) < WORST_FIT) & (phones != SILENCE)
    odds = uniform_filter1d(singing, SYLLABLE)
    sung = odds > SURE_ODDS
    wordless = maximum_filter1d(sung & ~maximum_filter1d(phones != SILENCE, SYLLABLE), LABEL_RATE)
    disputed = np.where(phones == SILENCE, wordless, (misheard & ~sung) | (odds < -SURE_ODDS))
    return (
        np.select([disputed, misheard], [FAINT, UNKNOWN], phones).astype(np.int8),
        np.where(maximum_filter1d(misheard | disputed, LABEL_RATE), UNKNOWN, starts),
    )


def label_by_ear(log_chances: Samples, singing: Samples) -> Labels:
    """The phones of a song that has no lyrics. Only what the models are sure of teaches."""
    odds = uniform_filter1d(singing, SYLLABLE // 2)
    phones = np.where(log_chances.max(axis=1) > LIKELY_PHONE, log_chances.argmax(axis=1), UNKNOWN)
    sung = np.where(phones == SILENCE, UNKNOWN, phones)
    return np.select([odds > SURE_ODDS, odds < SILENT_ODDS], [sung, SILENCE], FAINT).astype(np.int8)


def place(phones: list[int], log_chances: Samples) -> tuple[Labels, Indexes]:
    """Each frame's phone, and its index in `phones`. The singer may skip any inner silence."""
    states = np.repeat(np.array(phones, int), SHORTEST_FRAMES)
    if not 0 < len(states) <= len(log_chances):
        return np.full(len(log_chances), UNKNOWN, np.int8), np.zeros(len(log_chances), int)
    # Vowels are what singers hold, and a phone that we lack is nearly always a vowel.
    any_vowel = np.logaddexp.reduce(log_chances[:, _VOWELS], axis=1, keepdims=True) - 2.5
    fits = np.hstack([log_chances, any_vowel + 1])  # UNKNOWN, being -1, reads the last column.
    fits[:, _VOWELS] = np.logaddexp(fits[:, _VOWELS], any_vowel)
    path = _likeliest_path(states, fits) // SHORTEST_FRAMES
    labels = np.array(phones, np.int8)[path]
    is_long = np.bincount(path)[path] > LONGEST_CONSONANT_FRAMES
    labels[is_long & ~np.isin(labels, [SILENCE, *_VOWELS])] = UNKNOWN
    return labels, path


def _likeliest_path(states: Indexes, fits: Samples) -> Indexes:
    """Viterbi: at each frame the path stays, moves on a state, or leaps over a pause."""
    leap = SHORTEST_FRAMES + 1
    follows_pause = (np.roll(states, 1) == SILENCE) & (states != SILENCE)
    leap_cost = np.where(follows_pause, 0, np.inf)
    best = np.full(leap + len(states), -np.inf)
    best[leap] = fits[0, states[0]]
    moves = np.zeros((len(fits), len(states)), np.int8)
    for frame in range(1, len(fits)):
        stay, step, skip = best[leap:], best[leap - 1 : -1], best[:-leap] - leap_cost
        walk = np.maximum(stay, step)
        moves[frame] = np.where(skip > walk, leap, step > stay)
        best[leap:] = np.maximum(walk, skip) + fits[frame, states]
    path = np.full(len(fits), len(states) - 1)
    for frame in range(len(fits) - 1, 0, -1):
        path[frame - 1] = path[frame] - moves[frame, path[frame]]
    return path


def _mark_line_starts(starts: Indexes, frames: int) -> Labels:
    is_start = np.isin(np.arange(frames), starts)
    at, near = (maximum_filter1d(is_start, n) for n in (LINE_START_FRAMES, NEAR_LINE_START_FRAMES))
    return np.select([at, near], [1, UNKNOWN], 0).astype(np.int8)
