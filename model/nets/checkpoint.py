"""Loads what `train/` saved."""

from pathlib import Path
from typing import TypeVar

import torch
from torch import nn

Net = TypeVar("Net", bound=nn.Module)


def trained(net: Net, checkpoint: Path) -> Net:
    """The network with its saved weights, ready to listen."""
    net.load_state_dict(torch.load(checkpoint))
    net.eval()
    return net
