"""Turns labeled speech into singing, which keeps its labels and adds hundreds of singers."""

import argparse
import zlib
from functools import partial
from itertools import groupby
from multiprocessing import Pool
from pathlib import Path

import numpy as np
from numpy.random import Generator
from scipy.ndimage import gaussian_filter1d

from corpus import bank, melody, vocoder
from corpus.bank import Recording, Samples
from corpus.phones import PHONES, SILENCE, SONORANTS, VOWELS, Labels, is_vowel
from corpus.vocoder import Voice

PASSAGE_FRAMES = 1000
DIPHTHONGS = {PHONES.index(name) for name in ("aw", "ay", "ey", "ow", "oy")}


def _hold(start: int, length: int, sung_length: int, phone: int) -> Samples:
    """Singers hold a vowel's core and pass through its edges at the speed of speech."""
    core = (0.25, 0.45) if phone in DIPHTHONGS else (0.38, 0.6)
    way_in, way_out = core[0] * length, (1 - core[1]) * length
    sung = [0, way_in, sung_length - way_out, sung_length]
    spoken = [0, way_in, length - way_out, length]
    return start + np.interp(np.arange(sung_length), sung, spoken)


def set_rhythm(rng: Generator, labels: Labels, held: float) -> tuple[Samples, Labels, list[int]]:
    """For each sung frame its place in the speech and its phone; and where the notes start."""
    places: list[Samples] = []
    phones: list[int] = []
    onsets: list[int] = []
    note_frames, start = rng.uniform(13, 36), 0
    for phone, run in groupby(labels.tolist()):
        length = len(list(run))
        if is_vowel(phone) and length >= 5:
            # A brief vowel never reaches its true color, so it gets only a brief note.
            longest = min(length**2 // 2, 200)
            sung_length = max(length, min(round(rng.lognormal(0, 0.7) * note_frames), longest))
            if length >= 9 and rng.random() < held:
                sung_length = length + int(rng.integers(60, 260))
            places.append(_hold(start, length, sung_length, phone))
            onsets.append(max(len(phones) - 5, 0))
        else:
            stretch = rng.uniform(1, 2.4) if phone in SONORANTS else rng.uniform(0.9, 1.9)
            sung_length = max(1, round(length * stretch))
            if phone == SILENCE and length > 15:
                sung_length = int(rng.integers(15, 80))
            places.append(np.linspace(start, start + length - 1, sung_length))
        phones += [phone] * sung_length
        start += length
    return np.concatenate(places), np.array(phones, np.int8), onsets


def sing(rng: Generator, speech: Voice, labels: Labels, held: float) -> tuple[Samples, Labels]:
    places, phones, onsets = set_rhythm(rng, labels, held)
    effort = rng.uniform(2 * held - 0.7, 1)
    voice = vocoder.recolor(rng, vocoder.retime(speech, places), effort)
    frames = len(phones)
    vowel = (phones >= 1) & (phones <= len(VOWELS))

    spoken_note = 69 + 12 * np.log2(np.median(speech.hertz[speech.hertz > 0]) / 440)
    center = min(spoken_note + rng.uniform(0, 12) + 4 * effort, rng.uniform(66, 73))
    hertz = 440 * 2 ** ((melody.compose(rng, onsets, frames, center) - 69) / 12)
    sustained = vowel | np.isin(phones, SONORANTS)

    # Speech swells and fades by the syllable; singing holds its level.
    level = np.log(np.exp(voice.envelope).sum(axis=1))
    lift = np.clip(np.percentile(level[vowel], 70) - level, -2, 3) * rng.uniform(0.5, 0.95)
    gain = gaussian_filter1d(np.where(vowel, lift, 0.5 * lift * sustained), 2)
    gain += 0.35 * melody.wander(rng, frames, 12) + 0.12 * melody.wander(rng, frames, 1)

    clear = np.linspace(0.03, 1, voice.envelope.shape[1]) ** rng.uniform(1.2, 3)
    breathiness = voice.breathiness.copy()
    breathiness[sustained] = np.minimum(breathiness[sustained], clear)
    voiced = sustained | (voice.hertz > 0)
    sung = Voice(hertz * voiced, voice.envelope + gain[:, None], breathiness)
    return vocoder.synthesize(sung), phones


def sing_recording(out: Path, takes: int, held: float, recording: Recording) -> None:
    rng = np.random.default_rng(zlib.crc32(recording.name.encode()))
    frames = len(recording.labels)
    for passage in np.array_split(np.arange(frames), max(1, round(frames / PASSAGE_FRAMES))):
        first, last = passage[0], passage[-1] + 1
        labels = recording.labels[first:last]
        if sum(map(is_vowel, labels.tolist())) < 50:
            continue
        audio = recording.audio[first * bank.LABEL_HOP : last * bank.LABEL_HOP, 0] / 32768
        speech = vocoder.analyze(audio)
        for take in range(takes):
            bank.save(out, f"{recording.name}_{first}_{take}", *sing(rng, speech, labels, held))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--speakers", default="*")
    parser.add_argument("--takes", type=int, default=2)
    parser.add_argument("--held", type=float, default=0, help="share of full vowels held long")
    parser.add_argument("--bank", default="sung-speech", help="the bank to write")
    args = parser.parse_args()
    speech = bank.load(args.banks / "speech", args.speakers)
    with Pool() as pool:
        pool.map(partial(sing_recording, args.banks / args.bank, args.takes, args.held), speech, 1)


if __name__ == "__main__":
    main()
