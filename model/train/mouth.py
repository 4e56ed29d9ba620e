"""Trains the mouth model on clean voices and on what the separator makes of mixed ones."""

from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.utils.data import DataLoader, IterableDataset

from corpus.bank import Samples
from mixing import effects
from mixing.clips import Songs
from mixing.effects import gain, rms
from mixing.shelf import Shelf
from mixing.studio import Studio, pick
from nets.mouth import Mouth
from nets.separator import Separator, separate
from nets.spectra import MEL_HOP, mel_power
from train.loop import Losses, train, training_arguments
from train.phone_lessons import SAMPLES, VOICES, Example, Replay, labels_of, phone_losses
from train.separator import BANDS

BATCH = 24
NEW_PER_STEP = 8
KINDS = {"clean": 28.0, "unaccompanied": 6, "accompanied": 40, "instrumental": 10, "song": 16}


class Examples(IterableDataset[Example]):
    def __init__(self, banks: Path, separator: Separator, rng: Generator) -> None:
        self._rng, self._separator = rng, separator
        self._studio = Studio(banks, SAMPLES, rng)
        self._bands = Shelf(rng, lambda: self._studio.band(BANDS))
        self._songs = Songs(banks / "songs")

    def __iter__(self) -> Iterator[Example]:
        while True:
            yield self._make()

    def _make(self) -> Example:
        rng = self._rng
        kind = pick(rng, KINDS)
        audio, labels = self._song() if kind == "song" else self._mix(kind)
        mix = torch.from_numpy(audio).float()
        if rng.random() < 0.2:
            mix[1] = 0
        # The separator passes a clean voice almost untouched, so most of those skip it.
        voice = mix[0] if kind == "clean" else separate(self._separator, mix)[0]
        return mel_power(torch.stack([voice, mix[0]]), rng.uniform(0.93, 1.07)), labels

    def _mix(self, kind: str) -> tuple[Samples, Tensor]:
        rng = self._rng
        if kind == "instrumental":
            silence = torch.zeros(2, SAMPLES // MEL_HOP, dtype=torch.int8)
            if rng.random() < 0.06:
                return np.outer([1, 0], effects.room_noise(rng, SAMPLES)), silence
            return self._studio.band(BANDS | {"decoys": 25}, lead_chance=0.7), silence
        if kind == "accompanied":
            take = self._studio.voice(VOICES, polish=0.5)
            background = self._bands.take() * gain(rng.triangular(-10, 3, 11))
        else:
            take = self._studio.voice(VOICES, polish=0.25)
            background = effects.room_noise(rng, SAMPLES) * gain(rng.uniform(-75, -25))
        return take.audio + background, labels_of(take)

    def _song(self) -> tuple[Samples, Tensor]:
        rng = self._rng
        clip = self._songs.draw(rng, SAMPLES, rng.uniform(-3, 3.5))
        audio = effects.equalize(rng, clip.audio, 3)
        audio /= rms(audio[0])
        if rng.random() < 0.5:
            audio += self._bands.take() * gain(rng.uniform(-15, -2))
        return audio, labels_of(clip)


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--separator", type=Path, required=True)
    parser.add_argument("--two-cores", action="store_true", help="make examples on a second core")
    args = parser.parse_args()
    rng = np.random.default_rng()
    separator, net = Separator().eval(), Mouth()
    separator.load_state_dict(torch.load(args.separator))
    loader = DataLoader(
        Examples(args.banks, separator, rng),
        batch_size=None,
        num_workers=1 if args.two_cores else 0,
        prefetch_factor=4 * NEW_PER_STEP if args.two_cores else None,
    )
    examples, replay = iter(loader), Replay(rng)

    def next_losses() -> Losses:
        for mel, truth in islice(examples, NEW_PER_STEP):
            replay.examples.append((mel.clone(), truth.clone()))  # Out of shared memory.
        mels, labels = replay.batch(BATCH)
        phones, singing = net(mels)
        return phone_losses(phones, singing, labels[..., rng.integers(2) :: 2])

    train(net, next_losses, args)


if __name__ == "__main__":
    main()
