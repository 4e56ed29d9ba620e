"""What training the mouth models has in common."""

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
from mixing.mixer import Take
from nets.spectra import MEL_BANDS
from train.loop import Losses, yes_no_loss

Example = tuple[Tensor, Tensor]
"""Mel power as [..., 10 ms, band], and labels as [row, 10 ms]."""

# The rows of the labels. A negative value is unknown.
CHANCES = slice(len(PHONES))
SINGING, LINE_STARTS = len(PHONES), len(PHONES) + 1

SAMPLES = 4 * RATE
USES_PER_EXAMPLE = 4
FEWEST_BATCHES, MOST_BATCHES = 25, 250
VOICES = {
    "english": 21.0, "sung readers": 25, "sung learners": 10, "sung vowels": 2, "ballads": 4,
    "readers": 7, "learners": 2, "labeled": 7, "syllables": 5, "vowels": 5, "harmony": 2,
    "song voices": 10,
}  # fmt: skip

# These are brief, but each has a mouth shape of its own.
_BRIEF = {"m", "b", "p", "f", "v", "l"}
PHONE_WEIGHTS = torch.tensor([2.0 if phone in _BRIEF else 1.0 for phone in PHONES])
_SHOWS = torch.tensor([[float(p in own.split()) for own, _ in SHAPES.values()] for p in PHONES])


def labels_of(take: Take | Clip) -> Tensor:
    """Where the phone is unknown every chance is zero, which teaches nothing."""
    phones = np.where((take.phones == UNKNOWN) & (take.singing == 0), SILENCE, take.phones)
    chances = np.arange(len(PHONES))[:, None] == phones
    line_starts = take.line_starts if isinstance(take, Clip) else np.full_like(phones, UNKNOWN)
    return torch.from_numpy(np.vstack([chances, take.singing, line_starts])).float()


class Replay:
    """Making an example costs about as much as learning from it, so each is reused, altered."""

    def __init__(
        self,
        rng: Generator,
        make: Callable[[], Example],
        batch_size: int = 24,
        slowest: float = 0.35,
    ) -> None:
        self._rng, self._make, self._batch_size, self._slowest = rng, make, batch_size, slowest
        first = (make() for _ in range(FEWEST_BATCHES * batch_size))
        self._examples = deque(first, maxlen=MOST_BATCHES * batch_size)
        self._uses = 0

    def batch(self) -> Example:
        mels, labels = zip(*(self._next() for _ in range(self._batch_size)), strict=True)
        return torch.stack(mels), torch.stack(labels)

    def _next(self) -> Example:
        self._uses += 1
        if self._uses % USES_PER_EXAMPLE == 0:
            self._examples.append(self._make())
        return self._alter(*self._examples[self._rng.integers(len(self._examples))])

    def _alter(self, mel: Tensor, labels: Tensor) -> Example:
        rng = self._rng
        # The slowest speeds stand in for long notes, which are the ones most often missed.
        speed, length = rng.triangular(self._slowest, 1.1, 1.3), labels.shape[1] * 3 // 4
        start = rng.uniform(0, labels.shape[1] - length * speed)
        frames = (start + speed * torch.arange(length)).long()
        ripple = torch.randn(1, 1, 10) * 0.5
        color = nn.functional.interpolate(ripple, MEL_BANDS, mode="linear")[0, 0].exp()
        # Sliding the harmonics between bands keeps the model from learning notes by heart.
        mel = mel.index_select(-2, frames)
        neighbors = (torch.arange(MEL_BANDS) + rng.choice([-1, 1])).clamp(0, MEL_BANDS - 1)
        slide = rng.uniform(0, 0.6)
        return mel ** (1 - slide) * mel[..., neighbors] ** slide * color, labels[:, frames]


def phone_losses(phones: Tensor, singing: Tensor, labels: Tensor) -> Losses:
    truth = labels[:, CHANCES].transpose(1, 2) * PHONE_WEIGHTS
    smoothed = truth.lerp(truth.mean(-1, keepdim=True), 0.03)
    # Confusing two phones matters most when they look different.
    shapes = phones.softmax(-1) @ _SHOWS + 1e-6
    log_shapes = (shapes / shapes.sum(-1, keepdim=True) + 0.005).log()
    return {
        "phones": -0.7 * (smoothed * phones.log_softmax(-1)).sum() / (truth.sum() + 1),
        "shapes": -1.5 * ((truth @ _SHOWS) * log_shapes).sum(-1).mean(),
        "singing": 1.5 * yes_no_loss(singing, labels[:, SINGING]),
    }
