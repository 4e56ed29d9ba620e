"""Decodes the voices, stems and instrumental music into banks."""

import argparse
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from subprocess import CalledProcessError

from corpus import bank
from corpus.phones import read_phones

# Many short pieces teach more than a few long ones, and the bank must fit in memory.
MUSIC_SECONDS = 90
MUSIC_INTRO_SECONDS = 10
SMALLEST_MUSIC_BYTES = 500_000
# Sound effects, and the FreePD genres that are full of choirs.
SKIPPED_FOLDERS = {"sfx", "speech", "sound", "Sounds", "tracks", "Epic", "Horror"}
# Pieces that hold a singer or a choir.
NOT_INSTRUMENTAL = {
    *(f"drascula-music_audio_track{number}" for number in (1, 2, 30, 31)),
    "supertux-data_forest_ghostforest2",
    "wesnoth-1.16-music_music_battle-epic",
    "wesnoth-1.16-music_music_heroes_rite",
    "wesnoth-1.16-music_music_weight_of_revenge",
}


def add_voice(path: Path, out: Path) -> None:
    audio = bank.decode(path, stereo=False)
    labels = read_phones(path.with_suffix(".tsv"), len(audio) // bank.LABEL_HOP)
    bank.save(out / path.parent.name, path.stem, audio, labels)


def add_stem(path: Path, out: Path) -> None:
    bank.save(out / "stems", path.stem, bank.decode(path, stereo=True))


def add_music(path: Path, package: str, out: Path) -> None:
    name = f"{package}_{path.parent.name}_{path.stem}"
    if name in NOT_INSTRUMENTAL:
        return
    try:
        audio = bank.decode(path, stereo=True, start=MUSIC_INTRO_SECONDS, seconds=MUSIC_SECONDS)
    except CalledProcessError:
        print(f"ffmpeg cannot read {path}; leaving it out")
        return
    if len(audio) > 10 * bank.BANK_RATE:
        bank.save(out / "music", name, audio)


def is_music(path: Path) -> bool:
    return (
        path.suffix in {".ogg", ".opus", ".g722", ".mp3"}
        and not path.is_symlink()
        and path.stat().st_size > SMALLEST_MUSIC_BYTES
        and SKIPPED_FOLDERS.isdisjoint(path.parts)
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recordings", type=Path, required=True)
    parser.add_argument("--music", type=Path, required=True, help="unpacked Debian packages")
    parser.add_argument("--banks", type=Path, required=True)
    args = parser.parse_args()

    adders = {"speech": add_voice, "singing": add_voice, "stems": add_stem}
    with ThreadPoolExecutor() as pool:
        jobs = [
            pool.submit(add, path, args.banks)
            for folder, add in adders.items()
            for path in (args.recordings / folder).glob("*.opus")
        ]
        jobs += [
            pool.submit(add_music, path, package.name, args.banks)
            for package in args.music.iterdir()
            for path in filter(is_music, package.rglob("*"))
        ]
        for job in jobs:
            job.result()


if __name__ == "__main__":
    main()
