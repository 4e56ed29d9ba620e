"""Trains the live model on what a phone hears: a voice, a room, and music from a speaker."""

from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator

from mixing import effects
from mixing.effects import gain
from mixing.mixer import Mixer
from nets.live import HEARD_FRAMES, LiveMouth
from nets.spectra import mel_power
from train.loop import Losses, train, training_arguments
from train.phone_training import SAMPLES, VOICES, Example, Replay, labels_of, phone_losses
from train.separator import BANDS


def example(rng: Generator, mixer: Mixer) -> Example:
    take = mixer.voice(VOICES | {"unlabeled": 3, "song voices": 8}, polish=0.35)
    heard = effects.room_noise(rng, SAMPLES) * gain(rng.uniform(-60, -12))
    if rng.random() < 0.35:
        heard += mixer.band(BANDS)[0] * gain(rng.uniform(-28, -2))
    labels = labels_of(take)
    if rng.random() < 0.88:
        heard += take.audio[0]
    else:
        heard *= gain(rng.uniform(0, 15))
        labels = torch.zeros_like(labels)
    audio = torch.from_numpy(heard * gain(rng.uniform(-52, -10))).float()
    return mel_power(audio, rng.uniform(0.93, 1.07)), labels


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    args = parser.parse_args()
    rng = np.random.default_rng()
    mixer = Mixer(args.banks, SAMPLES, rng)
    net, replay = LiveMouth(), Replay(rng, lambda: example(rng, mixer))

    def next_losses() -> Losses:
        mels, labels = replay.batch()
        phones, singing = net(mels)
        return phone_losses(phones, singing, labels[..., HEARD_FRAMES - 1 :: 2])

    train(net, next_losses, args)


if __name__ == "__main__":
    main()
