"""Reuse of things that are costly to make."""

from collections import deque
from collections.abc import Callable
from typing import Generic, TypeVar

from numpy.random import Generator

Item = TypeVar("Item")

FRESH_SHARE = 0.35
FEWEST, MOST = 50, 600


class RecentItems(Generic[Item]):
    """Makes a new item for about every third request, and hands out recent ones at random."""

    def __init__(self, rng: Generator, make: Callable[[], Item]) -> None:
        self._rng, self._make = rng, make
        self._items: deque[Item] = deque(maxlen=MOST)

    def take(self) -> Item:
        return self.browse(1)[0]

    def browse(self, count: int) -> list[Item]:
        """Some items to choose one from."""
        if len(self._items) < FEWEST or self._rng.random() < FRESH_SHARE:
            self._items.append(self._make())
        return [self._items[index] for index in self._rng.integers(len(self._items), size=count)]
