"""Composes and renders pop backings, and lead lines that bend and waver like a singer."""

import argparse
import subprocess
import tempfile
from functools import partial
from multiprocessing import Pool
from pathlib import Path

import mido
import numpy as np
from numpy.random import Generator

from corpus import bank, melody
from corpus.phones import LABEL_RATE

SECONDS = 48
SECTION_SECONDS = 8
TICKS_PER_SECOND = 960
BEND_PER_SEMITONE = 4096
DRUM_CHANNEL = 9
KICK, SNARE, CRASH = 36, 38, 49
CYMBALS = [42, 42, 46, 51, 54, 70]

# General MIDI programs, counted from zero.
GUITARS = [24, 25, 25, 26, 27, 27, 28, 29, 29, 30, 30]
KEYS_AND_PADS = [0, 0, 1, 4, 5, 7, 16, 17, 18, 21, 48, 49, 50, 61, 62, 81, 89, 90, 105]
BASSES = [32, 33, 34, 35, 36, 38, 39]
LEADS = [16, 18, 21, 22, 22, 26, 27, 29, 29, 29, 30, 30, 30, 40, 40, 41, 42, 56, 56, 57, 59, 60, 61]
LEADS += [64, 65, 65, 66, 66, 67, 68, 69, 70, 71, 73, 75, 77, 78, 80, 81, 82, 84, 87, 110, 111]


class Score:
    def __init__(self) -> None:
        self._events: list[tuple[float, mido.Message]] = []

    def add(self, time: float, kind: str, channel: int, **values: int) -> None:
        self._events.append((max(time, 0), mido.Message(kind, channel=channel, **values)))

    def instrument(self, rng: Generator, time: float, channel: int, choices: list[int]) -> None:
        self.add(time, "program_change", channel, program=int(rng.choice(choices)))
        pan = int(np.clip(rng.normal(64, rng.choice([3, 35])), 0, 127))
        self.add(time, "control_change", channel, control=10, value=pan)
        self.add(time, "control_change", channel, control=7, value=int(rng.integers(75, 127)))
        self.add(time, "control_change", channel, control=91, value=int(rng.integers(100)))

    def note(self, rng: Generator, time: float, seconds: float, channel: int, key: int) -> None:
        time += rng.uniform(0, 0.012)
        self.add(time, "note_on", channel, note=key, velocity=int(rng.integers(70, 120)))
        self.add(time + seconds - 0.013, "note_off", channel, note=key)

    def write(self, path: Path) -> None:
        track, now = mido.MidiTrack(), 0
        for time, message in sorted(self._events, key=lambda event: event[0]):
            tick = round(time * TICKS_PER_SECOND)
            track.append(message.copy(time=tick - now))
            now = tick
        mido.MidiFile(tracks=[track], ticks_per_beat=TICKS_PER_SECOND // 2).save(path)


def play_lead(rng: Generator, score: Score, start: float) -> None:
    score.instrument(rng, start, 0, LEADS)
    note = center = float(rng.integers(52, 80))
    pace, freedom = rng.uniform(0.15, 0.6), rng.choice([0.2, 0.5, 1])
    section = [0, -int(rng.choice([3, 4, 5, 12]))] if rng.random() < 0.2 else [0]
    time = start
    while time < start + SECTION_SECONDS - 0.3:
        seconds = float(np.clip(pace * rng.lognormal(0, 0.7), 0.09, 2))
        note = melody.next_note(rng, note, center)
        for interval in section:
            score.note(rng, time, seconds, 0, round(note) + interval)
        frames = round(seconds * LABEL_RATE)
        bends = freedom * BEND_PER_SEMITONE * melody.ornament(rng, frames)
        swells = 110 + 8 * melody.wander(rng, frames, 10)
        for frame in range(frames):
            now = time + frame / LABEL_RATE
            score.add(now, "pitchwheel", 0, pitch=int(np.clip(bends[frame], -8192, 8191)))
            score.add(now, "control_change", 0, control=11, value=int(min(swells[frame], 127)))
        time += seconds + (rng.uniform(0.1, 0.8) if rng.random() < 0.15 else 0)


def play_backing(rng: Generator, score: Score, start: float) -> None:
    eighth = 30 / rng.uniform(70, 180)
    steps = int(SECTION_SECONDS / eighth)
    key = int(rng.integers(40, 48))
    degrees = [(0, 4), (5, 4), (7, 4), (9, 3), (2, 3), (4, 3)]
    bars = [degrees[index] for index in rng.integers(len(degrees), size=steps // 8 + 1)]
    for channel, choices in enumerate([BASSES, GUITARS, GUITARS, KEYS_AND_PADS]):
        if channel != 1 and rng.random() < 0.3:
            continue
        score.instrument(rng, start, channel, choices)
        pattern = rng.random(8) < rng.choice([0.1, 0.5, 1])
        hits = [step for step in range(steps) if step % 8 == 0 or pattern[step % 8]]
        style, strum = rng.choice(["open", "power", "picked"]), rng.uniform(0, 0.015)
        for step, following in zip(hits, [*hits[1:], steps], strict=True):
            root, third = bars[step // 8]
            chord = [0, 7, 12] if style == "power" else [0, 7, 12, 12 + third, 19, 24]
            if style == "picked":
                chord = [int(rng.choice(chord[1:]))]
            for string, interval in enumerate([-12] if choices is BASSES else chord):
                late, seconds = string * strum, (following - step) * eighth
                time = start + step * eighth + late
                score.note(rng, time, seconds - late, channel, key + root + interval)
    if rng.random() < 0.8:
        play_drums(rng, score, start, eighth)


def play_drums(rng: Generator, score: Score, start: float, eighth: float) -> None:
    score.instrument(rng, start, DRUM_CHANNEL, [0, 8, 16, 24, 25, 32, 40])
    cymbal, kicks = int(rng.choice(CYMBALS)), rng.random(8) < 0.3
    for step in range(int(SECTION_SECONDS / eighth)):
        struck = {
            cymbal: True,
            KICK: step % 8 == 0 or kicks[step % 8],
            SNARE: step % 4 == 2,
            CRASH: rng.random() < 0.05,
        }
        for drum in filter(struck.get, struck):
            score.note(rng, start + step * eighth, eighth, DRUM_CHANNEL, drum)


def render(banks: Path, soundfonts: list[Path], seed: int) -> None:
    rng = np.random.default_rng(seed)
    folder, play = ("leads", play_lead) if seed % 2 else ("backings", play_backing)
    score = Score()
    for start in range(0, SECONDS, SECTION_SECONDS):
        play(rng, score, start)
    soundfont = soundfonts[rng.integers(len(soundfonts))]
    with tempfile.TemporaryDirectory() as scratch:
        midi, wav = Path(scratch, "score.mid"), Path(scratch, "score.wav")
        score.write(midi)
        command = ["fluidsynth", "-niq", "-o", "synth.dynamic-sample-loading=1", "-r", "32000"]
        command += ["-F", str(wav), str(soundfont), str(midi)]
        subprocess.run(command, check=True, capture_output=True)
        bank.save(banks / folder, str(seed), bank.decode(wav, stereo=True, seconds=SECONDS))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--soundfonts", type=Path, nargs="+", required=True)
    parser.add_argument("--pieces", type=int, default=320)
    args = parser.parse_args()
    with Pool() as pool:
        pool.map(partial(render, args.banks, args.soundfonts), range(args.pieces), 1)


if __name__ == "__main__":
    main()
