"""Trains the mouth model on clean voices and on what the separator makes of mixed ones."""

from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from corpus.bank import Samples
from mixing import effects
from mixing.bandstand import Bandstand
from mixing.clips import Clip
from mixing.effects import gain
from mixing.studio import Studio, Take, pick
from nets.checkpoint import trained
from nets.mouth import Mouth
from nets.separator import Separator, separate
from nets.spectra import MEL_HOP, mel_power
from train.loop import Losses, train, training_arguments
from train.phone_lessons import (
    PHONE_WEIGHTS,
    SAMPLES,
    VOICES,
    Example,
    Replay,
    labels_of,
    phone_losses,
)
from train.separator import BANDS

KINDS = {"clean": 15.0, "unaccompanied": 4, "accompanied": 51, "instrumental": 11, "song": 19}
TRUST_IN_LABELS = 0.65
UNLABELED_VOICES = {"unlabeled": 10.0, "arpeggios": 2, "choir": 1, "stems": 2}


class Examples:
    def __init__(
        self, banks: Path, separator: Separator, teacher: Mouth | None, rng: Generator
    ) -> None:
        self._rng, self._separator, self._teacher = rng, separator, teacher
        self._studio = Studio(banks, SAMPLES, rng)
        self._bands = Bandstand(rng, lambda: self._studio.band(BANDS))

    def make(self) -> Example:
        rng = self._rng
        kind = pick(rng, KINDS)
        audio, labels = self._song() if kind == "song" else self._mix(kind)
        if rng.random() < 0.08:
            effects.stop_the_song(rng, audio, labels.numpy())
        mix = torch.from_numpy(audio).float()
        if rng.random() < 0.2:
            mix[1] = 0
        # The separator passes a clean voice almost untouched, so most of those skip it.
        voice = mix[0] if kind == "clean" else separate(self._separator, mix)[0]
        return mel_power(torch.stack([voice, mix[0]]), rng.uniform(0.94, 1.06)), labels

    def _mix(self, kind: str) -> tuple[Samples, Tensor]:
        rng = self._rng
        if kind == "instrumental":
            return self._instrumental()
        if kind == "accompanied":
            take = self._studio.voice(VOICES | UNLABELED_VOICES, polish=0.4)
            band = self._bands.in_key_with(take.audio) * gain(rng.triangular(-9, 3, 18))
            return take.audio + band, self._label(take)
        take = self._studio.voice(VOICES | UNLABELED_VOICES, polish=0.25)
        noise = effects.room_noise(rng, SAMPLES) * gain(rng.uniform(-75, -25))
        return take.audio + noise, labels_of(take)

    def _instrumental(self) -> tuple[Samples, Tensor]:
        if self._rng.random() < 0.06:
            audio = np.outer([1, 0], effects.room_noise(self._rng, SAMPLES))
        else:
            audio = self._studio.band(BANDS | {"decoys": 25}, lead_chance=0.7)
        silence = np.zeros(SAMPLES // MEL_HOP, np.int8)
        return audio, labels_of(Clip(audio, silence, silence))

    def _song(self) -> tuple[Samples, Tensor]:
        clip = self._studio.song()
        return self._bands.maybe_join(clip.audio), labels_of(clip)

    def _label(self, take: Take) -> Tensor:
        """The teacher hears the voice without its band. It softens labels and fills their gaps."""
        labels = labels_of(take)
        if self._teacher:
            with torch.no_grad():
                mel = mel_power(torch.from_numpy(take.audio[0]).float())
                phones, _ = self._teacher(mel.expand(1, 2, -1, -1))
            # The teacher learned to favor brief phones, and the loss will favor them again.
            heard = (phones[0] - PHONE_WEIGHTS.log()).softmax(-1).T.repeat_interleave(2, 1)
            is_known = labels[:-1].sum(0)
            labels[:-1] = heard.lerp(labels[:-1], is_known * TRUST_IN_LABELS)
        return labels


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--separator", type=Path, required=True)
    parser.add_argument("--teacher", type=Path, help="an earlier checkpoint of the mouth model")
    args = parser.parse_args()
    rng = np.random.default_rng()
    teacher = trained(Mouth(), args.teacher) if args.teacher else None
    examples = Examples(args.banks, trained(Separator(), args.separator), teacher, rng)
    net, replay = Mouth(), Replay(rng, examples.make)

    def next_losses() -> Losses:
        mels, labels = replay.batch()
        phones, singing = net(mels)
        return phone_losses(phones, singing, labels[..., rng.integers(2) :: 2])

    train(net, next_losses, args)


if __name__ == "__main__":
    main()
