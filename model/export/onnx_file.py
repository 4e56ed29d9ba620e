"""Writes a graph as an ONNX file."""

import re
from pathlib import Path

import onnx
import torch
from onnxruntime.quantization import quantize_dynamic
from torch import Tensor, nn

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


def quantize(path: Path, layers: str) -> None:
    """Stores as bytes the matrices of the layers whose names match, which run twice as fast."""
    names = [node.name for node in onnx.load(path).graph.node if re.search(layers, node.name)]
    quantize_dynamic(
        path,
        path,
        op_types_to_quantize=["MatMul", "LSTM"],
        nodes_to_quantize=names,
        per_channel=True,
        # With all eight bits, sums overflow on processors that lack a dot-product instruction.
        reduce_range=True,
    )
