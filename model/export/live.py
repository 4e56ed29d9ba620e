"""The graph that gives the shape of a live voice."""

import torch
from torch import Tensor, nn

from export import sound
from export.shapes import LIVE_EAGERNESS, shape_weights
from nets.live import LiveMouth


class LiveGraph(nn.Module):
    def __init__(self, net: LiveMouth) -> None:
        super().__init__()
        self.net = net
        self.mel = sound.MelBank()
        self.shape_weights = shape_weights(LIVE_EAGERNESS)

    def forward(self, blocks: Tensor, resampler: Tensor) -> tuple[Tensor, Tensor]:
        phones, singing = self.net(self.mel(blocks @ resampler, 1))
        shape = (phones[:, -1].softmax(-1) @ self.shape_weights).argmax(1) + 1
        return shape.to(torch.uint8), singing[:, -1].sigmoid()


LIVE_EXAMPLES = {"blocks": torch.zeros(60, 200), "filter": torch.zeros(200, 160)}
