"""Examples for the mouth models: clean voices, and what the separator makes of mixed ones."""

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from corpus.bank import Samples
from corpus.phones import UNKNOWN
from mixing import effects
from mixing.bands import BandChooser
from mixing.clips import Clip
from mixing.effects import gain
from mixing.mixer import Mixer, Take, pick
from nets.mouth import Mouth
from nets.separator import Separator, separate
from nets.spectra import MEL_HOP, mel_power
from train.phone_training import (
    CHANCES,
    LINE_STARTS,
    PHONE_WEIGHTS,
    VOICES,
    Example,
    labels_of,
)
from train.separator import BANDS

HELD_VOICES = {"ballads": 5.0, "vowels": 2, "english": 2, "harmony": 2, "choir": 1, "unlabeled": 2}
TRUST_IN_LABELS = 0.65
UNLABELED_VOICES = {"unlabeled": 10.0, "choir": 1, "stems": 2}


class SeparatedExamples:
    def __init__(
        self, mixer: Mixer, separator: Separator, teacher: Mouth | None, rng: Generator
    ) -> None:
        self._rng, self._mixer, self._separator, self._teacher = rng, mixer, separator, teacher
        self._bands = BandChooser(rng, lambda: mixer.band(BANDS))

    def make(self, kinds: dict[str, float]) -> Example:
        rng = self._rng
        kind = pick(rng, kinds)
        audio, labels = self._song() if kind == "song" else self._mix(kind)
        if rng.random() < 0.08:
            effects.stop_the_song(rng, audio, labels.numpy())
            labels[LINE_STARTS] = UNKNOWN
        rows = torch.from_numpy(audio).float()
        if rng.random() < 0.2:
            rows[1] = 0
        # The separator passes a clean voice almost untouched, so most of those skip it.
        voice = rows[0] if kind == "clean" else separate(self._separator, rows)[0]
        return mel_power(torch.stack([voice, rows[0]]), rng.uniform(0.94, 1.06)), labels

    def _mix(self, kind: str) -> tuple[Samples, Tensor]:
        rng = self._rng
        if kind == "instrumental":
            return self._instrumental()
        if kind == "accompanied":
            take = self._mixer.voice(VOICES | UNLABELED_VOICES, polish=rng.uniform(0.2, 1))
            return self._accompany(take.audio), self._label(take)
        if kind == "distant":
            take = self._mixer.voice(HELD_VOICES, polish=0.8)
            voice = effects.wash(rng, effects.double(rng, take.audio))
            voice *= effects.rms(take.audio) / effects.rms(voice)
            return self._accompany(voice * gain(3)), self._label(take)
        take = self._mixer.voice(VOICES | UNLABELED_VOICES, polish=0.25)
        noise = effects.room_noise(rng, self._mixer.samples) * gain(rng.uniform(-75, -25))
        return take.audio + noise, labels_of(take)

    def _accompany(self, voice: Samples) -> Samples:
        rng = self._rng
        band = self._bands.in_key_with(voice) * gain(rng.triangular(-9, 3, 18))
        if rng.random() < 0.08:
            return effects.pan_apart(rng, voice, band * gain(5))
        return voice + band

    def _instrumental(self) -> tuple[Samples, Tensor]:
        if self._rng.random() < 0.06:
            audio = np.outer([1, 0], effects.room_noise(self._rng, self._mixer.samples))
        else:
            audio = self._mixer.band(BANDS, lead_chance=0.7)
        silence = np.zeros(self._mixer.samples // MEL_HOP, np.int8)
        return audio, labels_of(Clip(audio, silence, silence, silence))

    def _song(self) -> tuple[Samples, Tensor]:
        clip = self._mixer.song()
        audio = clip.audio
        # The separator has learned these songs, so they are blurred until it errs as on new ones.
        for blur in (effects.wash, effects.double):
            if self._rng.random() < 0.2:
                audio = blur(self._rng, audio)
        return self._bands.maybe_add_band(audio), labels_of(clip)

    def _label(self, take: Take) -> Tensor:
        """The teacher hears the voice without its band. It softens labels and fills their gaps."""
        labels = labels_of(take)
        if self._teacher:
            with torch.no_grad():
                mel = mel_power(torch.from_numpy(take.audio[0]).float())
                phones, _ = self._teacher(mel.expand(1, 2, -1, -1))
            # The teacher learned to favor brief phones, and the loss will favor them again.
            heard = (phones[0] - PHONE_WEIGHTS.log()).softmax(-1).T.repeat_interleave(2, 1)
            is_known = labels[CHANCES].sum(0)
            labels[CHANCES] = heard.lerp(labels[CHANCES], is_known * TRUST_IN_LABELS)
        return labels
