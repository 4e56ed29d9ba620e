"""Trains the mouth model on clean voices and on what the separator makes of mixed ones."""

from pathlib import Path

import numpy as np

from mixing.mixer import Mixer
from nets.checkpoint import trained
from nets.mouth import Mouth
from nets.separator import Separator
from train.loop import Losses, train, training_arguments
from train.phone_training import (
    SAMPLES,
    Replay,
    phone_losses,
)
from train.separated_examples import SeparatedExamples

KINDS = {"clean": 15.0, "unaccompanied": 4, "accompanied": 51, "instrumental": 11, "song": 19}


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--separator", type=Path, required=True)
    parser.add_argument("--teacher", type=Path, help="an earlier checkpoint of the mouth model")
    args = parser.parse_args()
    rng = np.random.default_rng()
    teacher = trained(Mouth(), args.teacher) if args.teacher else None
    mixer = Mixer(args.banks, SAMPLES, rng)
    examples = SeparatedExamples(mixer, trained(Separator(), args.separator), teacher, rng)
    net, replay = Mouth(), Replay(rng, lambda: examples.make(KINDS))

    def next_losses() -> Losses:
        mels, labels = replay.batch()
        phones, singing = net(mels)
        return phone_losses(phones, singing, labels[..., rng.integers(2) :: 2])

    train(net, next_losses, args)


if __name__ == "__main__":
    main()
