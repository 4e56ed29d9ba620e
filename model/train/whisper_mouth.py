"""Fine-tunes Whisper's encoder and trains its head, on short mixes and long passages."""

from pathlib import Path

import numpy as np
from huggingface_hub import hf_hub_download
from numpy.random import Generator
from safetensors.torch import load_file
from torch import Tensor

from mixing.effects import RATE
from mixing.mixer import Mixer
from nets.checkpoint import trained
from nets.mouth import Mouth
from nets.separator import Separator
from nets.whisper_mouth import WhisperMouth
from train.loop import Losses, train, training_arguments, yes_no_loss
from train.phone_training import LINE_STARTS, SAMPLES, Replay, phone_losses
from train.separated_examples import SeparatedExamples

MIXES = {"clean": 7.0, "unaccompanied": 3, "accompanied": 60, "distant": 16, "instrumental": 14}
MIXES_PER_STEP = 7
# Where a line starts can be told only from the lines around it.
PASSAGES = {"song": 74.0, "accompanied": 4, "distant": 14, "instrumental": 8}
PASSAGE_SAMPLES = 24 * RATE


def batch_losses(net: WhisperMouth, mels: Tensor, labels: Tensor, rng: Generator) -> Losses:
    sung, labels = net(mels), labels[..., rng.integers(2) :: 2]
    lines = yes_no_loss(sung.line_starts, labels[:, LINE_STARTS, :, None].expand(-1, -1, 2))
    return phone_losses(sung.phones, sung.singing, labels) | {"lines": 6 * lines}


def main() -> None:
    parser = training_arguments(__doc__)
    for name in ("banks", "separator", "teacher"):
        parser.add_argument(f"--{name}", type=Path, required=True)
    args = parser.parse_args()
    rng = np.random.default_rng()
    separator, teacher = trained(Separator(), args.separator), trained(Mouth(), args.teacher)

    def replay(samples: int, kinds: dict[str, float], batch_size: int, slowest: float) -> Replay:
        examples = SeparatedExamples(Mixer(args.banks, samples, rng), separator, teacher, rng)
        return Replay(rng, lambda: examples.make(kinds), batch_size, slowest)

    mixes = replay(SAMPLES, MIXES, MIXES_PER_STEP, slowest=0.35)
    passages = replay(PASSAGE_SAMPLES, PASSAGES, batch_size=1, slowest=0.7)
    net = WhisperMouth()
    published = hf_hub_download("openai/whisper-tiny", "model.safetensors")
    net.encoder.load_published(load_file(published))

    def next_losses() -> Losses:
        short, long = (batch_losses(net, *each.batch(), rng) for each in (mixes, passages))
        return {name: short[name] + 0.8 * long[name] for name in long}

    train(net, next_losses, args)


if __name__ == "__main__":
    main()
