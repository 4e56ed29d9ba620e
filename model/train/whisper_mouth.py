"""Fine-tunes Whisper's encoder and trains its head, on short mixes and long passages of songs."""

from pathlib import Path

import numpy as np
from huggingface_hub import hf_hub_download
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
MIXES_PER_STEP = 7
# Where a line starts can be told only from the lines around it.
PASSAGES = {"song": 92.0, "instrumental": 8}
PASSAGE_SAMPLES = 12 * RATE
PASSAGES_PER_STEP = 2


def gain_loss(gain: Tensor, truth: Tensor, mels: Tensor) -> Tensor:
    """The error in the voice's loudness, as a share of the mix's."""
    loudness = at_mix_level(mels)[:, 0, ::2].mean(-1).sqrt()
    return (loudness * (gain - truth).abs() * (truth >= 0)).mean()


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

    def mix_losses() -> Losses:
        mels, labels = mixes.batch()
        sung, labels = net(mels), labels[..., rng.integers(2) :: 2]
        losses = phone_losses(sung.phones, sung.singing, labels)
        return losses | {"gain": 3 * gain_loss(sung.gain, labels[:, GAIN], mels)}

    def passage_losses() -> Losses:
        mels, labels = passages.batch()
        sung, labels = net(mels), labels[..., rng.integers(2) :: 2]
        losses = phone_losses(sung.phones, sung.singing, labels)
        return {
            "song phones": 0.5 * (losses["phones"] + losses["shapes"]),
            "song singing": losses["singing"],
            "lines": 6 * yes_no_loss(sung.line_starts, labels[:, LINE_STARTS]),
        }

    train(net, lambda: mix_losses() | passage_losses(), args)


if __name__ == "__main__":
    main()
