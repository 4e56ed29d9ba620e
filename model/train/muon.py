"""The Muon optimizer (Jordan et al., 2024) in float32.

PyTorch's own works in bfloat16, which most CPUs emulate slowly, and takes no convolutions.
"""

import torch
from torch import Tensor, nn

MOMENTUM = 0.93
WEIGHT_DECAY = 0.25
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
    """Orthogonalized momentum for weight matrices, and Adam for everything smaller."""

    def __init__(self, net: nn.Module) -> None:
        self._matrices = [(w, torch.zeros_like(w)) for w in net.parameters() if _is_matrix(w)]
        others = [weight for weight in net.parameters() if not _is_matrix(weight)]
        self._adam = torch.optim.Adam(others, betas=(0.9, 0.98), foreach=True)

    def step(self, rate: float) -> None:
        self._adam.param_groups[0]["lr"] = rate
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
