"""Model-labels the phones of the real songs from their lyrics, and banks their separated voices.

The word times are known. eSpeak spells each word in phones, and a half-trained mouth model places
them inside it.
"""

import argparse
import csv
from pathlib import Path

import numpy as np

from corpus import bank
from corpus.bank import Samples
from corpus.listener import Listener
from corpus.lyrics import place, spell
from corpus.phones import LABEL_RATE, SILENCE

LANGUAGES = {"English": "en-us", "French": "fr", "German": "de", "Spanish": "es"}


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


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("recordings", "jamendo", "banks", "separator", "mouth"):
        parser.add_argument(f"--{name}", type=Path, required=True)
    args = parser.parse_args()
    listener = Listener(args.separator, args.mouth)

    for song in bank.load(args.banks / "songs"):
        times = np.loadtxt(args.recordings / "songs" / f"{song.name}.tsv")
        words, language = find_lyrics(args.jamendo, times[:, 0])
        heard = listener.hear(song.audio.astype(np.float32) / 32768)
        labels = np.full_like(song.labels, SILENCE)
        spans = (times * LABEL_RATE).round().astype(int)
        for word, (first, last) in zip(words, spans, strict=True):
            labels[first:last] = place(spell(word, language), heard.log_chances[first:last])
        heard.save(song.name, labels, args.banks / "songs", args.banks / "song-voices")


if __name__ == "__main__":
    main()
