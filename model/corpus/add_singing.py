"""Adds a folder of unaccompanied singing to its bank, with the phones of any `.lab` files."""

import argparse
from pathlib import Path

from corpus import bank
from corpus.phones import read_phones


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus", help="the prefix by which mixing/mixer.py finds it")
    parser.add_argument("folder", type=Path)
    parser.add_argument("--banks", type=Path, required=True)
    args = parser.parse_args()

    label_files = {path.stem: path for path in args.folder.rglob("*.lab")}
    for name, path in bank.find_recordings(args.folder).items():
        audio = bank.decode(path, stereo=False)
        label_file = label_files.get(path.stem)
        labels = read_phones(label_file, len(audio) // bank.LABEL_HOP) if label_file else None
        bank.save(args.banks / "singing", f"{args.corpus}_{name}", audio, labels)


if __name__ == "__main__":
    main()
