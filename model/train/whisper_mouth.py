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
from nets.mouth import Mouth, at_mix_level
from nets.separator import Separator
from nets.whisper_mouth import WhisperMouth
from train.loop import Losses, train, training_arguments, yes_no_loss
from train.phone_training import GAIN, LINE_STARTS, SAMPLES, Replay, phone_losses
from train.separated_examples import SeparatedExamples

MIXES = {"clean": 8.0, "unaccompanied": 3, "accompanied": 57, "distant": 16, "instrumental": 16}
MIXES_PER_STEP = 4
# Where a line starts can be told only from the lines around it.
PASSAGES = {"song": 45.0, "accompanied": 20, "distant": 23, "instrumental": 12}
PASSAGE_SAMPLES = 12 * RATE
PASSAGES_PER_STEP = 3


def gain_loss(gain: Tensor, truth: Tensor, mels: Tensor) -> Tensor:
    """The error in the voice's loudness, as a share of the mix's."""
    loudness = at_mix_level(mels)[:, 0, ::2].mean(-1).sqrt()
    return (loudness * (gain - truth).abs() * (truth >= 0)).mean()


def batch_losses(net: WhisperMouth, mels: Tensor, labels: Tensor, rng: Generator) -> Losses:
    sung, labels = net(mels), labels[..., rng.integers(2) :: 2]
    return phone_losses(sung.phones, sung.singing, labels) | {
        "lines": 4 * yes_no_loss(sung.line_starts, labels[:, LINE_STARTS]),
        "gain": 2 * gain_loss(sung.gain, labels[:, GAIN], mels),
    }


def main() -> None:
    parser = training_arguments(__doc__)
    for name in ("banks", "separator", "teacher"):
        parser.add_argument(f"--{name}", type=Path, required=True)
    args = parser.parse_args()
    rng = np.random.default_rng()
    separator, teacher = trained(Separator(), args.separator), trained(Mouth(), args.teacher)

    def replay(samples: int, kinds: dict[str, float], batch_size: int) -> Replay:
        examples = SeparatedExamples(Mixer(args.banks, samples, rng), separator, teacher, rng)
        return Replay(rng, lambda: examples.make(kinds), batch_size)

    mixes = replay(SAMPLES, MIXES, MIXES_PER_STEP)
    passages = replay(PASSAGE_SAMPLES, PASSAGES, PASSAGES_PER_STEP)
    net = WhisperMouth()
    published = hf_hub_download("openai/whisper-tiny", "model.safetensors")
    net.encoder.load_published(load_file(published))

    def next_losses() -> Losses:
        short, long = (batch_losses(net, *each.batch(), rng) for each in (mixes, passages))
        return {name: 0.6 * short[name] + 1.2 * long[name] for name in long}

    train(net, next_losses, args)


if __name__ == "__main__":
    main()
