"""Writes the app's ONNX files from trained checkpoints."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn

from export.backing import BACKING_EXAMPLES, BackingGraph
from export.graphs import LiveGraph, MouthGraph, SeparatorGraph
from export.music import LOUDNESS_EXAMPLES, LoudnessGraph
from mixing.effects import RATE
from nets.checkpoint import trained
from nets.live import LiveMouth
from nets.mouth import Mouth
from nets.separator import Separator
from nets.spectra import BINS

OPSET = 17


def write(graph: nn.Module, examples: dict[str, Tensor], outputs: list[str], path: Path) -> None:
    """Every axis of every input is left free; the examples serve only to trace the graph."""
    axes = {
        name: {axis: f"{name}{axis}" for axis in range(example.ndim)}
        for name, example in examples.items()
    }
    torch.onnx.export(
        graph.eval(),
        tuple(examples.values()),
        path,
        input_names=list(examples),
        output_names=outputs,
        dynamic_axes=axes | {name: {0: f"{name}0"} for name in outputs},
        opset_version=OPSET,
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("separator", "mouth", "live"):
        parser.add_argument(f"--{name}", type=Path, required=True, help="checkpoint")
    parser.add_argument("--out", type=Path, required=True, help="folder")
    args = parser.parse_args()

    resampler = torch.zeros(200, 160)
    blocks = torch.zeros(600, 200, 2, dtype=torch.int16)
    stem = torch.zeros(6 * RATE, dtype=torch.int16)
    write(
        SeparatorGraph(trained(Separator(), args.separator)),
        {"blocks": blocks, "filter": resampler, "seam": torch.zeros(BINS)},
        ["vocals", "accompaniment", "singing", "several", "nextSeam"],
        args.out / "separator.onnx",
    )
    write(
        MouthGraph(trained(Mouth(), args.mouth)),
        {"vocals": stem, "accompaniment": stem.clone()},
        ["shapes", "singing", "phones", "loudness", "echo", "onsets", "periodicity"],
        args.out / "mouth.onnx",
    )
    write(
        LiveGraph(trained(LiveMouth(), args.live)),
        {"blocks": torch.zeros(60, 200), "filter": resampler},
        ["shape", "voice"],
        args.out / "live.onnx",
    )
    write(BackingGraph(), BACKING_EXAMPLES, ["backing"], args.out / "backing.onnx")
    write(LoudnessGraph(), LOUDNESS_EXAMPLES, ["powers"], args.out / "loudness.onnx")


if __name__ == "__main__":
    main()
