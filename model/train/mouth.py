"""Trains the mouth model on clean voices and on what the separator makes of mixed ones."""

from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from mixing import effects
from mixing.effects import gain
from mixing.studio import Studio, Take, pick
from nets.mouth import Mouth
from nets.separator import Separator, separate
from nets.spectra import mel_power
from train.loop import Losses, train, training_arguments
from train.phone_lessons import SAMPLES, VOICES, Example, Replay, labels_of, phone_losses
from train.separator import BANDS

BATCH = 20
CLEAN_PER_STEP = 2
SEPARATED_PER_STEP = 2


def _example(rng: Generator, take: Take, voice: Tensor, mix: Tensor) -> Example:
    return mel_power(torch.stack([voice, mix]), rng.uniform(0.93, 1.07)), labels_of(take)


def clean_example(rng: Generator, studio: Studio) -> Example:
    take = studio.voice(pick(rng, VOICES), polish=0.3)
    noise = effects.room_noise(rng, SAMPLES) * gain(rng.uniform(-65, -25))
    voice = torch.from_numpy(take.audio[0] + noise * rng.random()).float()
    return _example(rng, take, voice, torch.from_numpy(take.audio[0] + noise).float())


def separated_example(rng: Generator, studio: Studio, separator: Separator) -> Example:
    take = studio.voice(pick(rng, VOICES), polish=0.55)
    band = studio.band(BANDS) * gain(rng.triangular(-14, 3, 8))
    mix = torch.from_numpy(take.audio + band).float()
    if rng.random() < 0.2:
        mix[1] = 0
    voice, _ = separate(separator, mix)
    return _example(rng, take, voice, mix[0])


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--separator", type=Path, required=True)
    args = parser.parse_args()
    rng = np.random.default_rng()
    studio, replay = Studio(args.banks, SAMPLES, rng), Replay(rng)
    separator, net = Separator().eval(), Mouth()
    separator.load_state_dict(torch.load(args.separator))

    def next_losses() -> Losses:
        for _ in range(CLEAN_PER_STEP):
            replay.examples.append(clean_example(rng, studio))
        for _ in range(SEPARATED_PER_STEP):
            replay.examples.append(separated_example(rng, studio, separator))
        mels, labels = replay.batch(BATCH)
        phones, singing = net(mels)
        return phone_losses(phones, singing, labels[..., rng.integers(2) :: 2])

    train(net, next_losses, args)


if __name__ == "__main__":
    main()
