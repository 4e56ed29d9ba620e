"""What training the two mouth models has in common."""

from collections import deque

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, nn

from corpus.phones import PHONES, SILENCE, UNKNOWN
from export.shapes import SHAPES
from mixing.clips import Clip
from mixing.effects import RATE
from mixing.studio import Take
from train.loop import Losses, yes_no_loss

Example = tuple[Tensor, Tensor]
"""Mel power as [..., 10 ms, band], and labels as [(phone, singing), 10 ms]."""

SAMPLES = 4 * RATE
LESSON_FRAMES = 300
VOICES = {
    "sung readers": 42.0, "sung learners": 14, "sung vowels": 2, "ballads": 7, "readers": 10,
    "learners": 2, "labeled": 8, "syllables": 7, "vowels": 5, "harmony": 2, "song voices": 4,
}  # fmt: skip

# These are brief, but each has a mouth shape of its own.
_BRIEF = {"m", "b", "p", "f", "v", "l"}
_PHONE_WEIGHTS = torch.tensor([2.0 if phone in _BRIEF else 1.0 for phone in PHONES])
_SHOWS = torch.tensor([[float(p in own.split()) for own, _ in SHAPES.values()] for p in PHONES])


def labels_of(take: Take | Clip) -> Tensor:
    phones = np.where((take.phones == UNKNOWN) & (take.singing == 0), SILENCE, take.phones)
    return torch.from_numpy(np.stack([phones, take.singing]))


class Replay:
    """Making an example costs more than learning from it, so each is reused, altered."""

    def __init__(self, rng: Generator) -> None:
        self._rng = rng
        self.examples: deque[Example] = deque(maxlen=6000)

    def batch(self, size: int) -> Example:
        chosen = self._rng.integers(len(self.examples), size=size)
        mels, labels = zip(*(self._alter(*self.examples[index]) for index in chosen), strict=True)
        return torch.stack(mels), torch.stack(labels).long()

    def _alter(self, mel: Tensor, labels: Tensor) -> Example:
        rng = self._rng
        speed = rng.uniform(0.7, 1.3)
        start = rng.uniform(0, labels.shape[1] - LESSON_FRAMES * speed)
        frames = (start + speed * torch.arange(LESSON_FRAMES)).long()
        ripple = torch.randn(1, 1, 10) * 0.5
        color = nn.functional.interpolate(ripple, mel.shape[-1], mode="linear")[0, 0].exp()
        return mel.index_select(-2, frames) * color, labels[:, frames]


def _shape_loss(logits: Tensor, phones: Tensor) -> Tensor:
    """Confusing two phones matters most when they look different."""
    phones = phones.clamp(min=SILENCE)
    chances = logits.softmax(-1) @ _SHOWS + 1e-6
    right = (chances / chances.sum(-1, keepdim=True) + 0.005).log() * _SHOWS[phones]
    return -(right.sum(-1) * _PHONE_WEIGHTS[phones]).mean()


def phone_losses(phones: Tensor, singing: Tensor, labels: Tensor) -> Losses:
    loss = nn.functional.cross_entropy(
        phones.flatten(0, 1),
        labels[:, 0].flatten(),
        _PHONE_WEIGHTS,
        ignore_index=UNKNOWN,
        label_smoothing=0.03,
    )
    return {
        "phones": 0.7 * loss,
        "shapes": 1.5 * _shape_loss(phones, labels[:, 0]),
        "singing": 1.5 * yes_no_loss(singing, labels[:, 1]),
    }
