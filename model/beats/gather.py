"""Gathers MIDI files from unpacked Debian packages: game music, and MMA's accompaniment styles."""

import argparse
import os
import random
import re
import struct
import subprocess
import sys
from collections.abc import Iterator
from pathlib import Path

import mido

BARS = 10
CHORDS = ["C", "C", "F", "G", "Am", "Dm", "Em", "G7", "Bb", "D7", "Cm", "Ab"]


def midi_in_wad(wad: bytes) -> Iterator[bytes]:
    count, start = struct.unpack_from("<ii", wad, 4)
    for offset, size, _ in struct.iter_unpack("<ii8s", wad[start : start + 16 * count]):
        if wad.startswith(b"MThd", offset):
            yield wad[offset : offset + size]


def play_style(root: Path, style: Path, out: Path) -> None:
    """Has MMA play random chords in one of a style's grooves, if it is in 3/4 or 4/4."""
    text = style.read_text("latin-1")
    meter = re.search(r"^Time\s+([34])(/4)?\s", text, re.I | re.M)
    grooves = re.findall(r"^DefGroove\s+(?!\S*(?:end|intro|fill))(\S+)", text, re.I | re.M)
    if not meter or not grooves:
        return
    song = [f"Use {style}", f"Groove {random.choice(grooves)}", f"TimeSig {meter[1]} 4"]
    song += [f"Transpose {random.randint(-5, 6)}", *random.choices(CHORDS, k=BARS)]
    subprocess.run(
        [sys.executable, root / "usr/bin/mma", "-f", out, "-"],
        input="\n".join(song).encode(),
        env=os.environ | {"MMA_HOME": str(root / "usr/share/mma")},
        capture_output=True,
    )
    if out.exists():
        choose_tempo(out, BARS * int(meter[1]))


def choose_tempo(path: Path, beats: int) -> None:
    """A style names no tempo. As in real music, one with more notes to the beat goes slower."""
    midi = mido.MidiFile(path)
    tick, struck = 0, set()
    for message in midi.merged_track:
        tick += message.time
        if message.type == "note_on" and message.velocity:
            struck.add(round(4 * tick / midi.ticks_per_beat))
    bpm = random.uniform(0.8, 1.2) * 160 / max(1, len(struck) / beats) ** 0.35
    for message in midi.tracks[0]:
        if message.type == "set_tempo":
            message.tempo = mido.bpm2tempo(bpm)
    midi.save(path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("root", type=Path, help="where the packages were unpacked")
    parser.add_argument("out", type=Path)
    args = parser.parse_args()
    args.out.mkdir(parents=True, exist_ok=True)
    random.seed(1)

    pieces = [path.read_bytes() for path in sorted(args.root.rglob("*.mid"))]
    for wad in sorted(args.root.rglob("*.wad")):
        pieces += midi_in_wad(wad.read_bytes())
    for index, piece in enumerate(dict.fromkeys(pieces)):
        (args.out / f"game-{index}.mid").write_bytes(piece)
    for index, style in enumerate(sorted(args.root.glob("usr/share/mma/lib/*/*.mma"))):
        play_style(args.root, style.resolve(), args.out / f"style-{index}.mid")


if __name__ == "__main__":
    main()
