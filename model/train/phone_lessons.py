"""What training the two mouth models has in common."""

from collections import deque
from collections.abc import Callable

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, nn

from corpus.phones import PHONES, SILENCE, UNKNOWN
from export.shapes import SHAPES
from mixing.clips import Clip
from mixing.effects import RATE
from mixing.studio import Take
from nets.spectra import MEL_BANDS
from train.loop import Losses, yes_no_loss

Example = tuple[Tensor, Tensor]
"""Mel power as [..., 10 ms, band], and labels as [(each phone's chance, singing), 10 ms]."""

SAMPLES = 4 * RATE
LESSON_FRAMES = 300
BATCH, NEW_PER_BATCH = 24, 6
FEWEST_KEPT, MOST_KEPT = 600, 6000
VOICES = {
    "english": 21.0, "sung readers": 25, "sung learners": 10, "sung vowels": 2, "ballads": 4,
    "readers": 7, "learners": 2, "labeled": 7, "syllables": 5, "vowels": 5, "harmony": 2,
    "song voices": 3, "transcribed voices": 7, "amateurs": 3,
}  # fmt: skip

# These are brief, but each has a mouth shape of its own.
_BRIEF = {"m", "b", "p", "f", "v", "l"}
PHONE_WEIGHTS = torch.tensor([2.0 if phone in _BRIEF else 1.0 for phone in PHONES])
_SHOWS = torch.tensor([[float(p in own.split()) for own, _ in SHAPES.values()] for p in PHONES])


def labels_of(take: Take | Clip) -> Tensor:
    """Where the phone is unknown every chance is zero, which teaches nothing."""
    phones = np.where((take.phones == UNKNOWN) & (take.singing == 0), SILENCE, take.phones)
    chances = np.arange(len(PHONES))[:, None] == phones
    return torch.from_numpy(np.vstack([chances, take.singing])).float()


class Replay:
    """Making an example costs more than learning from it, so each is reused, altered."""

    def __init__(self, rng: Generator, make: Callable[[], Example]) -> None:
        self._rng, self._make = rng, make
        self._examples = deque((make() for _ in range(FEWEST_KEPT)), maxlen=MOST_KEPT)

    def batch(self) -> Example:
        self._examples.extend(self._make() for _ in range(NEW_PER_BATCH))
        chosen = self._rng.integers(len(self._examples), size=BATCH)
        mels, labels = zip(*(self._alter(*self._examples[index]) for index in chosen), strict=True)
        return torch.stack(mels), torch.stack(labels)

    def _alter(self, mel: Tensor, labels: Tensor) -> Example:
        rng = self._rng
        speed = rng.uniform(0.7, 1.3)
        start = rng.uniform(0, labels.shape[1] - LESSON_FRAMES * speed)
        frames = (start + speed * torch.arange(LESSON_FRAMES)).long()
        ripple = torch.randn(1, 1, 10) * 0.5
        color = nn.functional.interpolate(ripple, MEL_BANDS, mode="linear")[0, 0].exp()
        # Sliding the harmonics between bands keeps the model from learning notes by heart.
        mel = mel.index_select(-2, frames)
        neighbors = (torch.arange(MEL_BANDS) + rng.choice([-1, 1])).clamp(0, MEL_BANDS - 1)
        slide = rng.uniform(0, 0.6)
        return mel ** (1 - slide) * mel[..., neighbors] ** slide * color, labels[:, frames]


def phone_losses(phones: Tensor, singing: Tensor, labels: Tensor) -> Losses:
    truth = labels[:, :-1].transpose(1, 2) * PHONE_WEIGHTS
    smoothed = truth.lerp(truth.mean(-1, keepdim=True), 0.03)
    # Confusing two phones matters most when they look different.
    shapes = phones.softmax(-1) @ _SHOWS + 1e-6
    log_shapes = (shapes / shapes.sum(-1, keepdim=True) + 0.005).log()
    return {
        "phones": -0.7 * (smoothed * phones.log_softmax(-1)).sum() / truth.sum(),
        "shapes": -1.5 * ((truth @ _SHOWS) * log_shapes).sum(-1).mean(),
        "singing": 1.5 * yes_no_loss(singing, labels[:, -1]),
    }
