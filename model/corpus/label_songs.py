"""Model-labels the phones and lines of real songs, and banks them and their separated voices.

eSpeak spells the lyrics in phones, and a mouth model places them in time.
"""

import argparse
import csv
from pathlib import Path

import numpy as np

from corpus import bank
from corpus.alignment import label_lines, label_timed_words
from corpus.heard_song import Listener
from corpus.lyrics import read_lines, spell
from corpus.phones import LABEL_RATE, SILENCE

LANGUAGES = {"English": "en-us", "French": "fr", "German": "de", "Spanish": "es"}
COMMERCIAL_LICENSES = {"BY", "BY-SA"}
LEAST_UNDERSTOOD = 0.15


def add_jamendo_songs(jamendo: Path, listener: Listener, banks: Path) -> None:
    """JamendoLyrics gives the time of every word and line."""
    for row in csv.DictReader((jamendo / "JamendoLyrics.csv").read_text().splitlines()):
        if row["LicenseType"].split()[-1] not in COMMERCIAL_LICENSES:
            continue
        name = Path(row["Filepath"]).stem
        times = np.loadtxt(jamendo / f"annotations/words/{name}.csv", delimiter=",", skiprows=1)
        words = (jamendo / f"lyrics/{name}.words.txt").read_text().split()
        song = listener.hear(bank.decode(jamendo / "mp3" / row["Filepath"], stereo=True))
        phones, lines = label_timed_words(
            [spell(word, LANGUAGES[row["Language"]]) for word in words],
            ranges=(times[:, :2] * LABEL_RATE).round().astype(int),
            ends_line=np.isfinite(times[:, 2]),
            log_chances=song.log_chances,
        )
        song.save(name, phones, lines, banks / "songs", banks / "song-voices")


def add_untimed_songs(folder: Path, listener: Listener, banks: Path) -> None:
    """These are in English, each with its lyrics in `NAME.txt`."""
    for name, path in bank.find_recordings(folder).items():
        lyrics = read_lines(path.with_suffix(".txt").read_text())
        song = listener.hear(bank.decode(path, stereo=True))
        spelled = [[spell(word, "en-us") for word in line] for line in lyrics]
        phones, lines = label_lines(spelled, song.log_chances, song.singing)
        if np.mean(phones > SILENCE) < LEAST_UNDERSTOOD:
            print(f"{name} has too few clear words; leaving it out")
            continue
        song.save(name, phones, lines, banks / "transcribed", banks / "transcribed-voices")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("jamendo", "songs", "banks", "separator", "mouth"):
        parser.add_argument(f"--{name}", type=Path, required=True)
    args = parser.parse_args()
    listener = Listener(args.separator, args.mouth)
    add_jamendo_songs(args.jamendo, listener, args.banks)
    add_untimed_songs(args.songs, listener, args.banks)


if __name__ == "__main__":
    main()
