"""Trains the separator on songs mixed as it goes, and its voice detector on real songs too."""

from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from corpus.phones import LABEL_RATE, UNKNOWN
from mixing import effects
from mixing.bands import BandChooser
from mixing.effects import RATE, gain, rms
from mixing.mixer import Mixer, pick
from mixing.recent_items import RecentItems
from nets.pitch import BIN_HERTZ, PITCH_HERTZ, PITCHES
from nets.separator import Separator, at_unit_level
from nets.spectra import HOP, power_of, stft
from train.loop import Losses, train, training_arguments, yes_no_loss

SAMPLES = 4 * RATE
MIXES_PER_STEP = 8
SONGS_PER_STEP = 1
VOICES = {
    "english": 17.0, "unlabeled": 17, "labeled": 4, "vowels": 5, "syllables": 1,
    "ballads": 8, "sung readers": 7, "sung learners": 2, "readers": 6, "learners": 2, "stems": 9,
    "song voices": 26, "harmony": 12, "choir": 4, "duet": 8,
}  # fmt: skip
BANDS = {
    "music": 38.0, "combos": 7, "guitars": 6, "stems": 5, "backings": 9, "interludes": 32,
}  # fmt: skip
# Errors below this share of the mix's energy count for little. A lower floor pays so well for
# silencing instrumentals that the separator drops held notes too.
ERROR_FLOOR = 0.06

_FRAME_LABELS = np.arange(SAMPLES // HOP + 1) * HOP * LABEL_RATE // RATE


class Examples:
    """Each example is (mid, side and voice as rows; singing and several as rows)."""

    def __init__(self, banks: Path, rng: Generator) -> None:
        self._rng = rng
        mixer = Mixer(banks, SAMPLES, rng)
        self._voices = RecentItems(rng, lambda: mixer.voice(VOICES))
        self._bands = BandChooser(rng, lambda: mixer.band(BANDS))
        self._solos = RecentItems(rng, lambda: mixer.band(BANDS, lead_chance=0.6))
        self._mixer = mixer

    def mix(self) -> tuple[Tensor, Tensor]:
        rng = self._rng
        take = self._voices.take()
        voice, labels = take.audio, np.stack([take.singing, take.several])
        kind = pick(rng, {"both": 62, "apart": 22, "instrumental": 10, "unaccompanied": 6})
        if kind == "instrumental":
            voice, band = np.zeros_like(voice), self._solos.take()
            labels[0], labels[1] = 0, UNKNOWN
        elif kind == "unaccompanied":
            band = effects.room_noise(rng, SAMPLES) * gain(rng.uniform(-80, -20))
        else:
            band = self._bands.in_key_with(voice) * gain(rng.triangular(-7, 3, 16))
            if rng.random() < 0.08:
                band[:, effects.pause(rng, SAMPLES)] *= gain(rng.uniform(-60, -10))
        mix = effects.pan_apart(rng, voice, band * gain(5)) if kind == "apart" else voice + band
        return self._master(np.vstack([mix, voice[0]]), labels)

    def song(self) -> tuple[Tensor, Tensor]:
        clip = self._mixer.song()
        audio = self._bands.maybe_add_band(clip.audio)
        labels = np.stack([clip.singing, np.full_like(clip.singing, UNKNOWN)])
        return self._master(np.vstack([audio, np.zeros_like(audio[0])]), labels)

    def _master(self, rows: np.ndarray, labels: np.ndarray) -> tuple[Tensor, Tensor]:
        if self._rng.random() < 0.15:
            rows[1] = 0
        if self._rng.random() < 0.2:
            effects.stop_the_song(self._rng, rows, labels[0])
        rows /= rms(rows[0])
        frame_labels = labels.take(_FRAME_LABELS, axis=1, mode="clip")
        return torch.from_numpy(rows).float(), torch.from_numpy(frame_labels)


def _pitch_templates() -> Tensor:
    """[bin, pitch]: rewards energy at the first seven harmonics and punishes it between them."""
    harmonic = BIN_HERTZ / PITCH_HERTZ
    lobes = torch.cos(2 * torch.pi * harmonic) * ((harmonic > 0.25) & (harmonic < 7.25))
    templates = lobes * torch.where(harmonic < 0.75, 0.5, 1) / (BIN_HERTZ + 1).sqrt()
    return (templates / templates.clamp(min=0).square().sum(1, keepdim=True).sqrt()).T


_PITCH_TEMPLATES = _pitch_templates()


def pitch_loss(logits: Tensor, voice_power: Tensor) -> Tensor:
    """The true pitch is read off the clean voice, wherever that is loud and harmonic."""
    clarity, pitch = (voice_power.sqrt().sqrt() @ _PITCH_TEMPLATES).max(-1)
    level = voice_power.sum(-1)
    pitched = (clarity > 4) & (level > 0.1 * level.mean(1, keepdim=True))
    target = (-1.3 * (torch.arange(PITCHES) - pitch[..., None]).square()).softmax(-1)
    return -((target * logits.log_softmax(-1)).sum(-1) * pitched).mean()


def separation_losses(mask: Tensor, mix: Tensor, voice: Tensor) -> Losses:
    """The error in bels, as SDR counts it; in consonants' detail; and in the jaw's loudness."""
    mix_power, voice_power = power_of(mix), power_of(voice)
    overlap = mix.real * voice.real + mix.imag * voice.imag
    error = (mask * (mask * mix_power - 2 * overlap) + voice_power).sum((1, 2))
    bels = (error / (mix_power.sum((1, 2)) + 1) + ERROR_FLOOR).log10()
    detail = (mask + 1e-4).sqrt() * mix_power.sqrt().sqrt() - voice_power.sqrt().sqrt()
    loudness = ((mask.square() * mix_power).mean(2) + 1).sqrt() - (voice_power.mean(2) + 1).sqrt()
    return {
        "bels": 1.6 * bels.mean(),
        "loudness": 0.06 * loudness.abs().mean(),
        "detail": 0.6 * detail.abs().mean(),
    }


def leak_loss(mask: Tensor, song: Tensor, singing: Tensor) -> Tensor:
    """A real song's voice is unknown, except that between its words there is none."""
    power = power_of(song)
    leak = (mask.square() * power).sum(2) * (singing == 0)
    return (leak.sum(1) / (power.sum((1, 2)) + 1) + ERROR_FLOOR).log10().mean()


def step_losses(net: Separator, examples: Examples) -> Losses:
    batch = [examples.mix() for _ in range(MIXES_PER_STEP)]
    batch += [examples.song() for _ in range(SONGS_PER_STEP)]
    spectra = stft(torch.stack([rows for rows, _ in batch]))
    labels = torch.stack([labels for _, labels in batch])
    heard = net(at_unit_level(power_of(spectra[:, :2])))
    mixes, songs = slice(MIXES_PER_STEP), slice(MIXES_PER_STEP, None)
    mix, _, voice = spectra[mixes].unbind(1)
    return {
        **separation_losses(heard.mask[mixes], mix, voice),
        "leak": 0.1 * leak_loss(heard.mask[songs], spectra[songs, 0], labels[songs, 0]),
        "pitch": 0.06 * pitch_loss(heard.pitch[mixes], power_of(voice)),
        "singing": 0.6 * yes_no_loss(heard.singing, labels[:, 0]),
        "several": 0.5 * yes_no_loss(heard.several, labels[:, 1]),
    }


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    args = parser.parse_args()
    examples = Examples(args.banks, np.random.default_rng())
    net = Separator()
    train(net, lambda: step_losses(net, examples), args)


if __name__ == "__main__":
    main()
