"""The graphs that hear the music itself, and not its singer."""

import torch
from torch import Tensor, nn

from export.sound import FULL_SCALE


class LoudnessGraph(nn.Module):
    """Each block's mean square after the filter, summed over its channels. It has no weights."""

    def forward(self, blocks: Tensor, weighting: Tensor) -> Tensor:
        weighted = (blocks.float().permute(2, 0, 1) @ weighting) / FULL_SCALE
        return (weighted * weighted).mean(2).sum(0)


LOUDNESS_EXAMPLES = {
    "blocks": torch.zeros(10, 200, 2, dtype=torch.int16),
    "filter": torch.zeros(200, 20),
}
