"""Averages checkpoints of one network. An early one has not yet learned the songs by heart."""

import argparse
from pathlib import Path

import torch


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoints", type=Path, nargs="+")
    parser.add_argument("--out", type=Path, required=True)
    args = parser.parse_args()
    nets = [torch.load(path) for path in args.checkpoints]
    means = {name: sum(net[name] / len(nets) for net in nets) for name in nets[0]}
    torch.save(means, args.out)


if __name__ == "__main__":
    main()
