"""Writes the app's ONNX files from trained checkpoints."""

import argparse
from pathlib import Path

from beats.net import BeatNet
from export.backing import BACKING_EXAMPLES, BackingGraph
from export.live import LIVE_EXAMPLES, LiveGraph
from export.mouth import MOUTH_EXAMPLES, MOUTH_OUTPUTS, MouthGraph
from export.music import BEATS_EXAMPLES, LOUDNESS_EXAMPLES, BeatsGraph, LoudnessGraph
from export.onnx_file import quantize, write
from export.separator import SEPARATOR_EXAMPLES, SEPARATOR_OUTPUTS, SeparatorGraph
from nets.checkpoint import trained
from nets.live import LiveMouth
from nets.mouth import Mouth
from nets.separator import Separator
from nets.whisper_mouth import WhisperMouth


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoints", type=Path, default=Path("checkpoints"), help="folder")
    parser.add_argument("--out", type=Path, required=True, help="folder")
    args = parser.parse_args()

    separator = SeparatorGraph(trained(Separator(), args.checkpoints / "separator.pt"))
    write(separator, SEPARATOR_EXAMPLES, SEPARATOR_OUTPUTS, args.out / "separator.onnx")
    mouth = MouthGraph(
        trained(Mouth(), args.checkpoints / "mouth.pt"),
        trained(WhisperMouth(), args.checkpoints / "whisper_mouth.pt"),
    )
    write(mouth, MOUTH_EXAMPLES, MOUTH_OUTPUTS, args.out / "mouth.onnx")
    quantize(args.out / "mouth.onnx", layers="^/(whisper|small)/.*(encoder|gather|context)")
    live = LiveGraph(trained(LiveMouth(), args.checkpoints / "live.pt"))
    write(live, LIVE_EXAMPLES, ["shape", "voice"], args.out / "live.onnx")
    write(BackingGraph(), BACKING_EXAMPLES, ["backing"], args.out / "backing.onnx")
    beats = BeatsGraph(trained(BeatNet(), args.checkpoints / "beats.pt"))
    write(beats, BEATS_EXAMPLES, ["chances", "periodicity", "levels"], args.out / "beats.onnx")
    write(LoudnessGraph(), LOUDNESS_EXAMPLES, ["powers"], args.out / "loudness.onnx")


if __name__ == "__main__":
    main()
