"""Makes training songs: a random voice, produced at random, over a random band."""

from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np
from numpy.random import Generator
from scipy.ndimage import gaussian_filter1d, uniform_filter1d

from corpus.bank import Samples
from corpus.phones import SONORANTS, UNKNOWN, VOWELS, Labels
from mixing import effects
from mixing.clips import Clip, Interludes, Music, Songs, SongVoices, Source, TimedSongs, WetVoices
from mixing.effects import gain, rms

# A clip quieter than this is a pause or a fade, and is not turned up to full level.
QUIETEST_LEVEL = 0.01
GROUPS = {"harmony", "choir"}
# These come with effects of their own, and nobody has counted their voices.
PRODUCED = {"stems", "song voices"}


@dataclass(frozen=True)
class Take:
    """A produced voice at unit level, with a label per 10 ms."""

    audio: Samples
    phones: Labels
    singing: Labels
    several: Labels


def pick(rng: Generator, shares: dict[str, float]) -> str:
    weights = np.array(list(shares.values()))
    return list(shares)[rng.choice(len(shares), p=weights / weights.sum())]


def _at_unit_level(audio: Samples) -> Samples:
    return audio / max(rms(audio[0]), QUIETEST_LEVEL)


def _soften_consonants(rng: Generator, audio: Samples, phones: Labels) -> Samples:
    """A singer's vowels are far louder than a speaker's, but the consonants are not."""
    depth = np.select([np.isin(phones, SONORANTS), phones > len(VOWELS)], [0.35, 1], 0)
    decibels = gaussian_filter1d(depth, 1.5) * rng.uniform(-18, 0)
    hop = audio.shape[1] // len(phones)
    envelope: Samples = uniform_filter1d(
        (10 ** (decibels / 20)).astype(np.float32).repeat(hop), hop
    )
    return audio * envelope


class Mixer:
    def __init__(self, banks: Path, samples: int, rng: Generator) -> None:
        self.samples, self._rng = samples, rng
        singing = banks / "singing"
        self._voices = {
            "english": Source(singing, "aidol*"),
            "labeled": Source(singing, "pjs*", "nit070*"),
            "unlabeled": Source(singing, "makam*", "vocadito*", "*excerpts*", "*csd_solo*"),
            "vowels": Source(singing, "vocalset_*", "karoryfer*", "vocobox*"),
            "syllables": Source(singing, "utau*"),
            "sung readers": Source(banks / "sung-speech", "librispeech*"),
            "sung learners": Source(banks / "sung-speech", "speechocean*"),
            "sung vowels": Source(banks / "sung-speech", "hillenbrand*"),
            "ballads": Source(banks / "ballads"),
            "readers": Source(banks / "speech", "librispeech*"),
            "learners": Source(banks / "speech", "speechocean*"),
            "stems": WetVoices(banks / "stems", "*.vocals"),
            "song voices": SongVoices(banks / "song-voices"),
            "harmony": Source(banks / "groups"),
            "choir": WetVoices(singing, "*csd_multi*"),
        }
        self._bands = {
            "music": Music(banks / "music"),
            "guitars": Music(banks / "music", "fretsonfire*"),
            "stems": Music(banks / "stems", "*.band"),
            "backings": Music(banks / "backings"),
            "leads": Music(banks / "leads"),
            "interludes": Interludes(banks / "songs", samples),
            "combos": Music(banks / "music", "freepd*"),
        }
        self._songs = {
            "timed": TimedSongs(banks / "songs", "timed_*"),
            "with lyrics": Songs(banks / "songs", "lyrics_*"),
            "without lyrics": Songs(banks / "songs", "heard_*"),
        }

    def voice(self, shares: dict[str, float], polish: float = 0.8) -> Take:
        rng, kind = self._rng, self._pick(shares)
        take = self._duet() if kind == "duet" else self._dry_take(kind)
        if kind in PRODUCED:
            polish /= 4
        audio, several = take.audio, take.several
        if rng.random() < 0.6:
            audio[1] = 0  # Otherwise width alone would give a group away.
        if rng.random() < 0.1 * polish:
            audio = effects.rasp(rng, audio)
        if rng.random() < 0.15 * polish:
            audio, several = effects.double(rng, audio), np.where(several == 1, several, UNKNOWN)
        if rng.random() < 0.6 * (1 - polish) and kind not in PRODUCED:
            audio = _soften_consonants(rng, audio, take.phones)
        audio = effects.produce_voice(rng, audio, polish)
        if rng.random() < (0.3 if kind in GROUPS else 0.07) * polish:
            audio = effects.wash(rng, audio)
        if rng.random() < 0.2:
            audio = effects.pan(audio, rng.normal(0, 0.25))
        sung_share = float(np.mean(take.singing != 0))
        return replace(take, audio=audio * (sung_share**0.5 / rms(audio[0])), several=several)

    def band(self, shares: dict[str, float], lead_chance: float = 0.2) -> Samples:
        """An accompaniment at unit level, often with a lead instrument where a singer would be."""
        rng = self._rng
        band = self._band_clip(self._pick(shares))
        if rng.random() < 0.2:
            band += self._band_clip(self._pick(shares)) * gain(rng.uniform(-12, 0))
        if rng.random() < lead_chance:
            lead = self._lead() * gain(rng.uniform(-9, 4))
            band = effects.pan_apart(rng, lead, band) if rng.random() < 0.12 else lead + band
        band[1] *= gain(rng.uniform(-8, 3))
        band = effects.equalize(rng, band, 3, rng.uniform(-3, 7))
        return _at_unit_level(band)

    def song(self) -> Clip:
        """A passage of a real song at unit level."""
        rng, kind = self._rng, self._pick(dict.fromkeys(self._songs, 1))
        clip = self._songs[kind].draw(rng, self.samples, rng.uniform(-3, 3.5))
        return replace(clip, audio=_at_unit_level(effects.equalize(rng, clip.audio, 3)))

    def _pick(self, shares: dict[str, float]) -> str:
        """Some banks are made with half-trained models, so a first run does without them."""
        sources = self._voices | self._bands | self._songs
        empty = {kind: 0.0 for kind, source in sources.items() if not source.recordings}
        return pick(self._rng, shares | empty)

    def _lead(self) -> Samples:
        rng = self._rng
        lead = self._band_clip(self._pick({"leads": 5, "guitars": 2}))
        lead[1] *= rng.choice([0, 0.3, 1])
        if rng.random() < 0.2:
            lead = effects.saturate(lead, rng.uniform(1, 6))
        if rng.random() < 0.25:
            lead = effects.bend(rng, lead)
        if rng.random() < 0.15:
            lead = effects.wah(rng, lead)
        return _at_unit_level(effects.produce_voice(rng, lead))

    def _band_clip(self, kind: str) -> Samples:
        clip = self._bands[kind].draw(self._rng, self.samples, self._rng.triangular(-5, 0, 6))
        return _at_unit_level(clip.audio)

    def _voice_clip(self, kind: str) -> Clip:
        semitones = self._rng.triangular(-3.5, 0, 3.5)
        return self._voices[kind].draw(self._rng, self.samples, semitones)

    def _dry_take(self, kind: str) -> Take:
        clip = self._voice_clip(kind)
        several = UNKNOWN if kind in PRODUCED else int(kind in GROUPS)
        labels = np.where(clip.singing == 1, several, UNKNOWN).astype(np.int8)
        return Take(clip.audio, clip.phones, clip.singing, labels)

    def _duet(self) -> Take:
        rng = self._rng
        kinds = {"english": 2.0, "labeled": 1, "unlabeled": 3, "vowels": 1, "sung readers": 1}
        first, second = (self._voice_clip(pick(rng, kinds)) for _ in range(2))
        joined = effects.pan(_at_unit_level(second.audio), rng.uniform(-0.6, 0.6))
        audio = _at_unit_level(first.audio) + joined * gain(rng.uniform(-7, 0))
        both = np.stack([first.singing, second.singing])
        voices, silent = (both == 1).sum(axis=0), (both == 0).sum(axis=0)
        singing = np.select([voices > 0, silent == 2], [1, 0], UNKNOWN).astype(np.int8)
        several = np.select([voices == 2, (voices == 1) & (silent == 1)], [1, 0], UNKNOWN)
        return Take(audio, np.full_like(singing, UNKNOWN), singing, several.astype(np.int8))
