"""Model-labels the phones and lines of real songs, and banks them and their separated voices.

eSpeak spells the lyrics in phones, and a mouth model places them in time.
"""

import argparse
import csv
from pathlib import Path

import numpy as np

from corpus import bank
from corpus.alignment import label_by_ear, label_lines, label_timed_words
from corpus.heard_song import Listener
from corpus.lyrics import read_lines, spell
from corpus.phones import LABEL_RATE, SILENCE

LANGUAGES = {"English": "en-us", "French": "fr", "German": "de", "Spanish": "es"}
COMMERCIAL_LICENSES = {"BY", "BY-SA"}
LEAST_UNDERSTOOD = 0.08
# Many singers teach more than one singer's third verse.
SECONDS_WITHOUT_LYRICS = 90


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
        song.save(banks, f"timed_{name}", phones, lines)


def add_song(name: str, path: Path, listener: Listener, banks: Path) -> None:
    """Any lyrics are in `NAME.LANGUAGE.txt`, with the language as eSpeak names it."""
    if text := next(path.parent.glob(f"{path.stem}.*.txt"), None):
        song = listener.hear(bank.decode(path, stereo=True))
        language, lines = text.name.split(".")[-2], read_lines(text.read_text())
        spelled = [[spell(word, language) for word in line] for line in lines]
        song.save(banks, f"lyrics_{name}", *label_lines(spelled, song.log_chances, song.singing))
        return
    song = listener.hear(bank.decode(path, stereo=True, seconds=SECONDS_WITHOUT_LYRICS))
    phones = label_by_ear(song.log_chances, song.singing)
    if np.mean(phones > SILENCE) < LEAST_UNDERSTOOD:
        print(f"{name} has too few clear words; leaving it out")
    else:
        song.save(banks, f"heard_{name}", phones, None)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("jamendo", "songs", "banks", "checkpoints"):
        parser.add_argument(f"--{name}", type=Path, required=True)
    args = parser.parse_args()
    listener = Listener(args.checkpoints)
    add_jamendo_songs(args.jamendo, listener, args.banks)
    for name, path in bank.find_recordings(args.songs).items():
        add_song(name, path, listener, args.banks)


if __name__ == "__main__":
    main()
