"""Training on several cores. Under `torchrun`, each process makes batches of its own."""

import torch
from torch import Tensor, distributed, nn


def join(net: nn.Module) -> None:
    """Gives every process the first one's weights."""
    distributed.init_process_group("gloo")
    for weight in net.state_dict().values():
        distributed.broadcast(weight, src=0)


def is_first() -> bool:
    return bool(distributed.get_rank() == 0)


def mean(values: Tensor) -> Tensor:
    distributed.all_reduce(values)
    return values / distributed.get_world_size()


def share_gradients(net: nn.Module) -> None:
    gradients = [weight.grad for weight in net.parameters() if weight.grad is not None]
    means = mean(torch.cat([gradient.flatten() for gradient in gradients]))
    parts = means.split([gradient.numel() for gradient in gradients])
    for gradient, part in zip(gradients, parts, strict=True):
        gradient.copy_(part.view_as(gradient))
