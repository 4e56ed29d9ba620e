"""Model-labels the phones of the real songs from their lyrics, and banks their separated voices.

The word times are known. eSpeak spells each word in phones, and a half-trained mouth model places
them inside it.
"""

import argparse
import csv
import subprocess
from functools import cache
from pathlib import Path

import numpy as np
import soxr
import torch
from scipy.ndimage import maximum_filter1d, uniform_filter1d

from corpus import bank
from corpus.bank import BANK_RATE, LABEL_HOP, Recording, Samples
from corpus.phones import FAINT, LABEL_RATE, PHONES, SILENCE, UNKNOWN, Labels, is_vowel
from mixing.effects import RATE
from nets.mouth import Mouth
from nets.separator import Separator, separate
from nets.spectra import inverse_stft, mel_power, stft

LANGUAGES = {"English": "en-us", "French": "fr", "German": "de", "Spanish": "es"}
# eSpeak's ASCII names. A name that is missing here is looked up by its first letter.
ESPEAK = {
    "aI": "ay", "aU": "aw", "eI": "ey", "oU": "ow", "OI": "oy", "OY": "oy", "3": "er", "A": "aa",
    "0": "aa", "V": "ah", "E": "eh", "I": "ih", "O": "o", "U": "uh", "tS": "ch", "dZ": "jh",
    "S": "sh", "Z": "sh", "C": "sh", "T": "th", "D": "dh", "N": "ng", "B": "b", "Q": "g", "j": "y",
    "J": "y", "h": "hh", "x": "hh", "R": "r", "*": "r", **{name: name for name in "aeiou"},
    **{name: name for name in "bdfgklmnprstvwz"},
}  # fmt: skip
FAINT_POWER = 0.025
SHORTEST_FRAMES = 3
LONGEST_CONSONANT_FRAMES = 25


@cache
def spell(word: str, language: str) -> list[int]:
    command = ["espeak-ng", "-q", "-x", "--sep= ", "-v", language]
    spoken = subprocess.run(command, input=word, capture_output=True, text=True, check=True).stdout
    names = [name.strip("',_!|:;-") for name in spoken.split() if "(" not in name]
    phones = [ESPEAK.get(name, ESPEAK.get(name[0])) for name in names if name]
    return [PHONES.index(phone) if phone else UNKNOWN for phone in phones]


def place(phones: list[int], log_chances: Samples) -> Labels:
    """Viterbi: the likeliest way to pass through the phones in order."""
    states = np.repeat(np.array(phones, np.int8), SHORTEST_FRAMES)
    frames = len(log_chances)
    if not 0 < len(states) <= frames:
        return np.full(frames, UNKNOWN, np.int8)
    # Vowels are what singers hold, and a phone that we lack is nearly always a vowel.
    vowels = [phone for phone in range(len(PHONES)) if is_vowel(phone)]
    any_vowel = np.logaddexp.reduce(log_chances[:, vowels], axis=1, keepdims=True) - 2.5
    fits = np.where(states == UNKNOWN, any_vowel + 1, log_chances[:, states])
    fits = np.where(np.isin(states, vowels), np.logaddexp(fits, any_vowel), fits)
    best = np.full((frames, len(states) + 1), -np.inf)
    best[0, 1] = fits[0, 0]
    for frame in range(1, frames):
        best[frame, 1:] = np.maximum(best[frame - 1, 1:], best[frame - 1, :-1]) + fits[frame]
    path, state = np.zeros(frames, int), len(states)
    for frame in range(frames - 1, 0, -1):
        path[frame] = (state - 1) // SHORTEST_FRAMES
        state -= int(best[frame - 1, state - 1] > best[frame - 1, state])
    labels = np.array(phones, np.int8)[path]
    labels[(np.bincount(path)[path] > LONGEST_CONSONANT_FRAMES) & ~np.isin(labels, vowels)] = (
        UNKNOWN
    )
    return labels


def find_lyrics(jamendo: Path, starts: Samples) -> tuple[list[str], str]:
    """The words and language of the song whose words start at these times."""
    for row in csv.DictReader((jamendo / "JamendoLyrics.csv").read_text().splitlines()):
        name = Path(row["Filepath"]).stem
        times = jamendo / "annotations" / "words" / f"{name}.csv"
        theirs = np.loadtxt(times, delimiter=",", skiprows=1, usecols=0)
        if len(theirs) == len(starts) and np.allclose(theirs, starts, atol=0.01):
            words = (jamendo / "lyrics" / f"{name}.words.txt").read_text().split()
            return words, LANGUAGES[row["Language"]]
    raise LookupError("No JamendoLyrics song has these word times")


def listen(separator: Separator, mouth: Mouth, song: Recording) -> tuple[Samples, Samples]:
    """The song's voice as bank audio, and each phone's log chance per 10 ms."""
    mix = torch.from_numpy(soxr.resample(song.audio.astype(np.float32) / 32768, BANK_RATE, RATE).T)
    mix = torch.nn.functional.pad(mix, (0, -mix.shape[1] % RATE))
    voice, heard = separate(separator, mix)
    with torch.no_grad():
        phones, _ = mouth(mel_power(torch.stack([voice, mix[0]]))[None])
    stereo = soxr.resample(inverse_stft(stft(mix) * heard.mask).T.numpy(), RATE, BANK_RATE)
    return stereo, phones[0].log_softmax(-1).repeat_interleave(2, 0).numpy()


def mark_faint(labels: Labels, voice: Samples) -> Labels:
    power = np.square(voice[: len(labels) * LABEL_HOP, 0]).reshape(len(labels), -1).mean(axis=1)
    power = uniform_filter1d(power, LABEL_RATE)
    faint = (labels != SILENCE) & (power < FAINT_POWER * np.percentile(power, 80))
    return np.where(faint, FAINT, labels)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("recordings", "jamendo", "banks", "separator", "mouth"):
        parser.add_argument(f"--{name}", type=Path, required=True)
    args = parser.parse_args()
    separator, mouth = Separator().eval(), Mouth().eval()
    separator.load_state_dict(torch.load(args.separator))
    mouth.load_state_dict(torch.load(args.mouth))

    for song in bank.load(args.banks / "songs"):
        times = np.loadtxt(args.recordings / "songs" / f"{song.name}.tsv")
        words, language = find_lyrics(args.jamendo, times[:, 0])
        voice, log_chances = listen(separator, mouth, song)
        labels = np.full_like(song.labels, SILENCE)
        for word, (first, last) in zip(
            words, (times * LABEL_RATE).round().astype(int), strict=True
        ):
            labels[first:last] = place(
                spell(word, language), log_chances[: len(labels)][first:last]
            )
        labels = mark_faint(labels, voice)
        bank.save(args.banks / "songs", song.name, song.audio.astype(np.float32), labels)
        near_word = uniform_filter1d(maximum_filter1d(1.0 * (labels != SILENCE), 31), 15)
        gated = voice[: len(labels) * LABEL_HOP] * near_word.repeat(LABEL_HOP)[:, None]
        bank.save(args.banks / "song-voices", song.name, gated, labels)


if __name__ == "__main__":
    main()
