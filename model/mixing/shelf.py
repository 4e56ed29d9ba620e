"""Reuse of things that are costly to make."""

from collections import deque
from collections.abc import Callable
from typing import Generic, TypeVar

from numpy.random import Generator

Item = TypeVar("Item")

FRESH_SHARE = 0.35
FEWEST, MOST = 50, 600


class Shelf(Generic[Item]):
    """Hands out each item about three times, far apart."""

    def __init__(self, rng: Generator, make: Callable[[], Item]) -> None:
        self._rng, self._make = rng, make
        self._items: deque[Item] = deque(maxlen=MOST)

    def take(self) -> Item:
        if len(self._items) < FEWEST or self._rng.random() < FRESH_SHARE:
            self._items.append(self._make())
            return self._items[-1]
        return self._items[self._rng.integers(len(self._items))]
