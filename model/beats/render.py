"""Renders MIDI files with FluidSynth, and keeps each one's spectrum with its beats and bars."""

import argparse
import random
import subprocess
import tempfile
from pathlib import Path

import mido
import torch
from torch import Tensor

from beats.net import HOP, RATE, WINDOW, band_filters, frames_of

LONGEST_SECONDS = 80
# A piece with fewer of its notes on the beat was played without regard to its written beats.
LEAST_ON_BEAT = 0.25
ALL_SOUND_OFF = 120


def spectrum_of(path: Path) -> Tensor:
    """[band, frame] of any sound file."""
    decode = ["ffmpeg", "-v", "error", "-i", str(path), *f"-ac 1 -ar {RATE} -f f32le -".split()]
    sound = torch.frombuffer(bytearray(subprocess.check_output(decode)), dtype=torch.float32)
    frames = frames_of(sound[: len(sound) // HOP * HOP]) * torch.hann_window(WINDOW)
    power: Tensor = torch.fft.rfft(frames)[:, :HOP].abs().square()
    return (power @ band_filters()).T


def cut_opening(midi: mido.MidiFile) -> tuple[list[float], list[float]]:
    """Cuts the piece short, and returns the seconds of its beats and of its bars' starts."""
    beat_ticks = midi.ticks_per_beat
    tick, seconds, tick_seconds = 0, 0.0, 0.5 / beat_ticks
    bar_start, bar_ticks = 0, 4 * beat_ticks
    beats: list[float] = []
    bars, on_beat, track = [], [], mido.MidiTrack()
    for message in midi.merged_track:
        while (beat := len(beats) * beat_ticks) < tick + message.time:
            beats.append(seconds + (beat - tick) * tick_seconds)
            if (beat - bar_start) % bar_ticks == 0:
                bars.append(beats[-1])
        tick, seconds = tick + message.time, seconds + message.time * tick_seconds
        if seconds > LONGEST_SECONDS:
            break
        track.append(message)
        if message.type == "set_tempo":
            tick_seconds = message.tempo / 1e6 / beat_ticks
        if message.type == "time_signature":
            bar_start, bar_ticks = tick, 4 * beat_ticks * message.numerator // message.denominator
        if message.type == "note_on" and message.velocity:
            on_beat.append(abs(tick / beat_ticks - round(tick / beat_ticks)) < 0.06)
    track += [mido.Message("control_change", channel=n, control=ALL_SOUND_OFF) for n in range(16)]
    midi.tracks = [track]
    if sum(on_beat) <= LEAST_ON_BEAT * len(on_beat):
        raise ValueError("its notes are not on its beats")
    return beats, bars


def render(path: Path, font: Path) -> dict[str, Tensor]:
    midi = mido.MidiFile(path, clip=True)
    beats, bars = cut_opening(midi)
    with tempfile.TemporaryDirectory() as folder:
        cut, wav = Path(folder, "cut.mid"), Path(folder, "cut.wav")
        midi.save(cut)
        room = f"-o synth.reverb.room-size={random.uniform(0.1, 0.9)}"
        options = f"-niq -C0 -r {RATE} -o synth.dynamic-sample-loading=1 {room}".split()
        subprocess.run(["fluidsynth", *options, "-F", wav, font, cut], capture_output=True)
        return {"power": spectrum_of(wav), "beats": torch.tensor(beats), "bars": torch.tensor(bars)}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="NAME.mid in it gives NAME.pt")
    parser.add_argument("fonts", type=Path, nargs="+", help="sound fonts, of which each takes one")
    args = parser.parse_args()
    random.seed(1)
    for path in sorted(args.folder.glob("*.mid")):
        try:
            torch.save(render(path, random.choice(args.fonts)), path.with_suffix(".pt"))
        except (ValueError, EOFError, OSError, mido.KeySignatureError) as error:
            print(f"Left out {path.name}: {error}")


if __name__ == "__main__":
    main()
