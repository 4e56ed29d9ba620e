"""The Muon optimizer (Jordan et al., 2024) in float32.

PyTorch's own works in bfloat16, which most CPUs emulate slowly, and takes no convolutions.
"""

import torch
from torch import Tensor, nn

MOMENTUM = 0.93
WEIGHT_DECAY = 0.25
PRETRAINED_RATE_SHARE = 0.1
NEWTON_SCHULZ = (3.4445, -4.7750, 2.0315)


def _orthogonalize(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return _orthogonalize(matrix.T).T
    first, third, fifth = NEWTON_SCHULZ
    matrix = matrix / (matrix.norm() + 1e-9)
    for _ in range(5):
        gram = matrix @ matrix.T
        polynomial = torch.addmm(gram, gram, gram, beta=third, alpha=fifth)
        matrix = torch.addmm(matrix, polynomial, matrix, beta=first)
    return matrix


def _is_matrix(weight: Tensor) -> bool:
    return bool(weight.ndim >= 2 and min(weight.flatten(1).shape) >= 8)


class Muon:
    """Orthogonalized momentum for weight matrices, and Adam for everything smaller.

    A network's pretrained `encoder` gets Adam at a lower rate, so that it keeps what it knows.
    """

    def __init__(self, net: nn.Module) -> None:
        named = list(net.named_parameters())
        pretrained = [weight for name, weight in named if name.startswith("encoder.")]
        fresh = [weight for name, weight in named if not name.startswith("encoder.")]
        self._matrices = [(w, torch.zeros_like(w)) for w in fresh if _is_matrix(w)]
        groups = [{"params": [w for w in fresh if not _is_matrix(w)]}, {"params": pretrained}]
        self._adam = torch.optim.Adam(groups, betas=(0.9, 0.98), fused=True)

    def step(self, rate: float) -> None:
        self._adam.param_groups[0]["lr"] = rate
        self._adam.param_groups[1]["lr"] = rate * PRETRAINED_RATE_SHARE
        self._adam.step()
        with torch.no_grad():
            for weight, momentum in self._matrices:
                if weight.grad is None:
                    continue
                momentum.lerp_(weight.grad, 1 - MOMENTUM)
                update = _orthogonalize(weight.grad.lerp(momentum, MOMENTUM).flatten(1))
                # This scale gives the update the size of Adam's, so that one rate serves both.
                scale = 0.2 * max(update.shape) ** 0.5
                weight.mul_(1 - rate * WEIGHT_DECAY)
                weight.sub_(update.reshape(weight.shape), alpha=rate * scale)
