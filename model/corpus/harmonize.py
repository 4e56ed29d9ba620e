"""Adds harmony and unison parts to solo singing, for the voice count to learn from."""

import argparse
import re
from dataclasses import replace
from functools import partial
from multiprocessing import Pool
from pathlib import Path

import numpy as np
from numpy.random import Generator
from scipy.ndimage import gaussian_filter1d, median_filter

from corpus import bank, vocoder
from corpus.bank import Samples
from corpus.melody import wander
from corpus.phones import LABEL_RATE
from corpus.vocoder import Voice

PASSAGE_FRAMES = 800
TAKES = 2
# Choirs are groups already, and the AI-dol corpus's terms rule out voice changers.
LEFT_OUT = re.compile("multi|aidol")
# Each is the smaller and the larger form of an interval; a part moves between them as in a key.
INTERVALS = [(0, 0), (0, 0), (3, 4), (3, 4), (-4, -3), (-5, -5), (5, 7), (-9, -8), (-12, -12)]


def second_part(rng: Generator, lead: Voice) -> Samples:
    frames = len(lead.hertz)
    timing = np.arange(frames) + rng.uniform(1.5, 4) * wander(rng, frames, 25)
    part = vocoder.recolor(rng, vocoder.retime(lead, timing), rng.uniform(-0.4, 0.4))
    voiced = np.flatnonzero(part.hertz > 0)
    notes = np.interp(np.arange(frames), voiced, 12 * np.log2(part.hertz[voiced]))
    # The tune without the lead's own vibrato, since no two singers share one.
    tune = gaussian_filter1d(median_filter(notes, 15), 2)
    smaller, larger = INTERVALS[rng.integers(len(INTERVALS))]
    tune += gaussian_filter1d(np.where(wander(rng, frames, 30) > 0, smaller, larger * 1.0), 3)
    cycles = np.arange(frames) * rng.uniform(4.8, 6.5) / LABEL_RATE
    tune += rng.uniform(0, 0.35) * np.sin(2 * np.pi * cycles)
    tune += 0.18 * wander(rng, frames, 12) + 0.07 * wander(rng, frames, 1.5)
    audio = vocoder.synthesize(replace(part, hertz=2 ** (tune / 12) * (part.hertz > 0)))
    return audio / float(audio.std())


def make_groups(banks: Path, seed: int) -> None:
    rng = np.random.default_rng(seed)
    if rng.random() < 0.7:
        solos = [solo for solo in bank.load(banks / "singing") if not LEFT_OUT.search(solo.name)]
    else:
        solos = bank.load(banks / "sung-speech", "libri*_0_0")
    solos = [solo for solo in solos if len(solo.labels) > PASSAGE_FRAMES]
    weights = np.sqrt([len(solo.labels) for solo in solos])
    solo = solos[rng.choice(len(solos), p=weights / weights.sum())]
    first = rng.integers(len(solo.labels) - PASSAGE_FRAMES)
    last = first + PASSAGE_FRAMES
    audio = solo.audio[first * bank.LABEL_HOP : last * bank.LABEL_HOP, 0] / 32768
    lead = vocoder.analyze(audio)
    if np.mean(lead.hertz > 0) < 0.3:
        return
    for take in range(TAKES):
        mid_side = np.outer(audio / audio.std(), [1, 0])
        for _ in range(rng.choice([1, 1, 2, 3])):
            pan = rng.uniform(-0.7, 0.7)
            mid_side += rng.uniform(0.45, 1) * np.outer(second_part(rng, lead), [1, pan])
        bank.save(banks / "groups", f"{seed}_{take}", mid_side, solo.labels[first:last])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--passages", type=int, default=250)
    args = parser.parse_args()
    with Pool() as pool:
        pool.map(partial(make_groups, args.banks), range(args.passages))


if __name__ == "__main__":
    main()
