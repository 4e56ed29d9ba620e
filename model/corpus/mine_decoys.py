"""Collects the instrumental passages that the separator most takes for singing."""

import argparse
from pathlib import Path

import numpy as np
import soxr
import torch

from corpus import bank
from corpus.bank import BANK_RATE, Recording, Samples
from mixing.effects import RATE
from nets.checkpoint import trained
from nets.separator import Separator, separate

PASSAGE_SECONDS = 5
MOST_PER_PIECE = 6
LEAST_BELIEF = 0.2
# A piece that scores this high may really hold a voice.
SUSPECT_BELIEF = 0.9


def belief_by_passage(net: Separator, recording: Recording) -> Samples:
    count = len(recording.audio) // (PASSAGE_SECONDS * BANK_RATE)
    audio = recording.audio[: count * PASSAGE_SECONDS * BANK_RATE].astype(np.float32) / 32768
    _, heard = separate(net, torch.from_numpy(soxr.resample(audio, BANK_RATE, RATE).T))
    belief: Samples = heard.singing[0, :-1].sigmoid().reshape(count, -1).mean(1).numpy()
    return belief


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--separator", type=Path, required=True)
    parser.add_argument("--pieces", default="*")
    args = parser.parse_args()
    net = trained(Separator(), args.separator)
    length = PASSAGE_SECONDS * BANK_RATE
    for piece in bank.load(args.banks / "music", args.pieces):
        belief = belief_by_passage(net, piece)
        if belief.max() >= SUSPECT_BELIEF:
            print(f"{piece.name} may hold a voice; removing it from the bank")
            (args.banks / "music" / f"{piece.name}.audio.npy").unlink()
            continue
        for passage in np.argsort(-belief)[:MOST_PER_PIECE]:
            if belief[passage] >= LEAST_BELIEF:
                audio = piece.audio[passage * length : (passage + 1) * length].astype(np.float32)
                bank.save(args.banks / "decoys", f"{piece.name}_{passage}", audio)


if __name__ == "__main__":
    main()
