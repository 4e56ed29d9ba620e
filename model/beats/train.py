"""Trains the beat network on rendered MIDI, roughened until it could be a real recording."""

import argparse
import random
from pathlib import Path

import torch
from torch import Tensor, nn

from beats.net import BANDS, FRAME_RATE, BeatNet
from beats.render import spectrum_of

FRAMES = 8 * FRAME_RATE
BATCH = 12
MOST_SPEED = 1.25
SLOWEST_BPM, FASTEST_BPM = 62, 190
LATER = torch.arange(FRAMES) - torch.arange(FRAMES)[:, None]
# [frame, later frame]: how much of the one still rings in the other.
ROOMS = [(-LATER.clamp(0, 60) / fade).exp() * (LATER > 0) * (LATER < 60) for fade in (3, 6, 10, 15)]

Piece = dict[str, Tensor]


def is_usable(piece: Piece) -> bool:
    beats = piece["beats"]
    is_long = beats[-1] * FRAME_RATE > MOST_SPEED * FRAMES + FRAME_RATE
    return bool(is_long and SLOWEST_BPM <= 60 / beats.diff().median() <= FASTEST_BPM)


def wander(points: int, length: int) -> Tensor:
    """A smooth random curve."""
    return nn.functional.interpolate(torch.randn(1, 1, points), length, mode="linear")[0, 0]


def between(rows: Tensor, places: Tensor) -> Tensor:
    places = places.clamp(0, len(rows) - 1.01)
    return torch.lerp(rows[places.long()], rows[places.long() + 1], places.frac()[:, None])


def excerpt(piece: Piece) -> tuple[Tensor, Tensor]:
    """[band, frame] at another pitch and a wavering tempo, and [beats then bars, frame]."""
    speed = MOST_SPEED ** random.triangular(-1, 1)
    places = (speed * (1 + 0.02 * wander(6, FRAMES))).cumsum(0)
    last = min(piece["power"].shape[1], float(piece["beats"][-1]) * FRAME_RATE)
    places += random.uniform(0, last - float(places[-1]))
    # Players are never quite on time.
    played = places + random.uniform(0, 0.7) * wander(FRAMES // 8, FRAMES)
    power = between(piece["power"].T, played).T
    power = between(power, torch.arange(BANDS) * random.uniform(0.9, 1.1) + random.uniform(-1, 1))

    def near(seconds: Tensor) -> Tensor:
        distance = (places[:, None] - seconds * FRAME_RATE).abs().amin(1) / speed
        return (-distance.square() / 3).exp()

    return power, torch.stack([near(piece["beats"]), near(piece["bars"])])


def roughen(power: Tensor, voices: Tensor) -> Tensor:
    """Adds a singer who ignores the beat, a room, a tone control and the flutter of real sound."""
    power = power / (power.mean() + 1e-9)
    start = random.randrange(voices.shape[1] - FRAMES)
    power = power + voices[:, start : start + FRAMES] * 10 ** random.uniform(-3.5, 0)
    power = power + power @ random.choice(ROOMS) * 10 ** random.uniform(-3.5, -1)
    tone = wander(8, BANDS)[:, None]
    return power * (tone + random.uniform(0, 0.5) * torch.randn_like(power)).exp()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("pieces", type=Path, help="the folder that beats.render filled")
    parser.add_argument("voices", type=Path, nargs="+", help="recordings of singers alone")
    parser.add_argument("--out", type=Path, default=Path("checkpoints/beats.pt"))
    parser.add_argument("--steps", type=int, default=3000)
    parser.add_argument("--start", type=Path, help="a checkpoint to carry on from")
    args = parser.parse_args()
    random.seed(args.steps)
    torch.manual_seed(args.steps)
    torch.set_flush_denormal(True)

    pieces = list(filter(is_usable, map(torch.load, sorted(args.pieces.glob("*.pt")))))
    weights = [len(piece["beats"]) ** 0.5 for piece in pieces]
    voices = torch.cat([voice / voice.mean() for voice in map(spectrum_of, args.voices)], 1)
    net = BeatNet()
    if args.start:
        net.load_state_dict(torch.load(args.start))
    optimizer = torch.optim.AdamW(net.parameters(), weight_decay=0.1)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 5e-3, args.steps, pct_start=0.1)
    for step in range(1, args.steps + 1):
        excerpts = [excerpt(piece) for piece in random.choices(pieces, weights, k=BATCH)]
        odds = net(torch.stack([roughen(power, voices) for power, _ in excerpts]))
        truth = torch.stack([marks for _, marks in excerpts])
        loss = nn.functional.binary_cross_entropy_with_logits(odds, truth)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()
        if step % 250 == 0 or step == args.steps:
            print(f"{len(pieces)} pieces, step {step}: loss {loss:.3f}", flush=True)
            torch.save(net.state_dict(), args.out)


if __name__ == "__main__":
    main()
