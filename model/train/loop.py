"""The training loop that every model shares. Its schedule runs on the clock, not on steps."""

import argparse
import time
from collections import defaultdict
from collections.abc import Callable
from copy import deepcopy
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel

from train import processes
from train.muon import Muon

Losses = dict[str, Tensor]

WARM_UP_STEPS = 40
AVERAGED_STEPS = 300
SAVE_EVERY_SECONDS = 60


def training_arguments(description: str | None) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("--out", type=Path, required=True, help="checkpoint to write")
    parser.add_argument("--start-from", type=Path, help="checkpoint to continue")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--rate", type=float, default=2e-3, help="peak learning rate")
    parser.add_argument("--cooling", type=float, default=0.6, help="share spent lowering the rate")
    return parser


def yes_no_loss(logits: Tensor, labels: Tensor) -> Tensor:
    """Cross entropy over the labels that are 0 or 1; unknown ones are negative."""
    target = labels.float().clamp(0.01, 0.99)
    loss = nn.functional.binary_cross_entropy_with_logits(logits, target, reduction="none")
    return (loss * (labels >= 0)).mean()


def _moving_average(average: Tensor, newest: Tensor, steps: Tensor | int) -> Tensor:
    return average + (newest - average) / min(1 + int(steps) // 10, AVERAGED_STEPS)


def _save(net: nn.Module, path: Path) -> None:
    partial = path.with_suffix(".partial")
    torch.save(deepcopy(net).half().state_dict(), partial)
    partial.replace(path)


def _share_left(started: float, minutes: float) -> float:
    """The same in every process, so that they all stop on one step."""
    return 1 - float(processes.mean(torch.tensor(time.monotonic() - started))) / (60 * minutes)


def train(net: nn.Module, next_losses: Callable[[], Losses], args: argparse.Namespace) -> None:
    """Minimises the sum of the losses, saving a moving average of the weights every minute."""
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    if args.start_from:
        net.load_state_dict(torch.load(args.start_from))
    processes.join(net)
    args.out.parent.mkdir(parents=True, exist_ok=True)
    average = AveragedModel(net, avg_fn=_moving_average, use_buffers=True)
    optimizer = Muon(net)
    history: defaultdict[str, list[float]] = defaultdict(list)
    started = saved = time.monotonic()
    step = 0
    while (left := _share_left(started, args.minutes)) > 0:
        step += 1
        losses = next_losses()
        net.zero_grad()
        torch.autograd.backward(torch.stack(list(losses.values())).sum())
        processes.share_gradients(net)
        if nn.utils.clip_grad_norm_(net.parameters(), 2.0).isfinite():
            optimizer.step(args.rate * min(step / WARM_UP_STEPS, left / max(args.cooling, 1e-9), 1))
        average.update_parameters(net)
        for name, loss in losses.items():
            history[name].append(loss.item())
        if processes.is_first() and time.monotonic() - saved > SAVE_EVERY_SECONDS:
            saved = time.monotonic()
            _save(average.module, args.out)
            means = (f"{name} {sum(values) / len(values):.4f}" for name, values in history.items())
            print(f"{(saved - started) / 60:.0f} min, step {step}:", *means, flush=True)
            history.clear()
    if processes.is_first():
        _save(average.module, args.out)
