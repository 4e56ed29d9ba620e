"""Pitch contours that move as singers' do. Pitch is in MIDI semitones, one value per 10 ms."""

import numpy as np
from numpy.random import Generator
from scipy.ndimage import gaussian_filter1d
from scipy.signal import lfilter

from corpus.bank import Samples
from corpus.phones import LABEL_RATE

STEPS = [0, 0, 0, 1, -1, 2, 2, -2, -2, 3, -3, 4, -4, 5, -5, 7]
RANGE_SEMITONES = 7


def wander(rng: Generator, frames: int, smoothness: float) -> Samples:
    """Smooth noise with a standard deviation of one."""
    noise: Samples = gaussian_filter1d(rng.standard_normal(frames), smoothness)
    return noise / float(np.sqrt(np.mean(noise**2)))


def next_note(rng: Generator, note: float, center: float) -> float:
    step = int(rng.choice(STEPS))
    return note - step if abs(note + step - center) > RANGE_SEMITONES else note + step


def _glide(rng: Generator, steps: Samples) -> Samples:
    """A damped spring, which overshoots each new note a little as a larynx does."""
    speed, damping = rng.uniform(0.25, 0.6), rng.uniform(0.5, 0.95)
    radius = np.exp(-damping * speed)
    poles = [1, -2 * radius * np.cos(speed * np.sqrt(1 - damping**2)), radius**2]
    glided: Samples = lfilter([sum(poles)], poles, steps - steps[0]) + steps[0]
    return glided


def compose(rng: Generator, onsets: list[int], frames: int, center: float) -> Samples:
    """A note per onset, with scoops, falls, vibrato on the long notes and an unsteady hand."""
    steps, vibrato_depth = np.full(frames, center), np.zeros(frames)
    depth = rng.choice([0, 0.15, 0.3, 0.5, 0.8])
    note = center
    for start, end in zip(onsets, [*onsets[1:], frames], strict=False):
        note = next_note(rng, note, center)
        age = np.arange(end - start)
        steps[start:end] = note + rng.normal(0, 0.15)
        if rng.random() < 0.45:
            steps[start:end] -= rng.uniform(0.5, 3) * np.exp(-age / rng.uniform(5, 16))
        if rng.random() < 0.25:
            steps[start:end] -= rng.uniform(1, 4) * np.exp(-age[::-1] / rng.uniform(5, 18))
        if end - start > 40 and rng.random() < 0.4:
            steps[rng.integers(start + 15, end - 15) : end] += rng.choice([-3, -2, -1, 1, 2])
        vibrato_depth[start:end] = depth * np.clip((age - rng.uniform(10, 40)) / 30, 0, 1)
    rate = rng.uniform(4.8, 6.8) + 0.4 * wander(rng, frames, 15)
    vibrato = vibrato_depth * np.sin(2 * np.pi * np.cumsum(rate) / LABEL_RATE)
    unsteady = 0.2 * wander(rng, frames, 8) + 0.1 * wander(rng, frames, 1.5)
    contour: Samples = _glide(rng, steps) + vibrato + rng.uniform(0.2, 1.3) * unsteady
    return contour


def ornament(rng: Generator, frames: int) -> Samples:
    """How far a singer would stray from one written note."""
    contour = compose(rng, [0], frames, 0.0)
    return contour - float(np.median(contour))
