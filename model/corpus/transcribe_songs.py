"""Has Whisper write `NAME.txt`, a sung line a row, beside each English song that lacks one."""

import argparse
from pathlib import Path

import numpy as np
import soxr
from faster_whisper import WhisperModel
from scipy.ndimage import uniform_filter1d

from corpus import bank
from corpus.bank import BANK_RATE, LABEL_HOP, Samples
from corpus.heard_song import Listener
from corpus.phones import LABEL_RATE
from mixing.effects import RATE

SHORTEST_PASSAGE, LONGEST_PASSAGE = 20 * LABEL_RATE, 30 * LABEL_RATE
LEAD_IN = LABEL_RATE // 2
SYLLABLE = LABEL_RATE // 4
SURE_ODDS = 1.25


def passages(singing: Samples) -> list[slice]:
    """Whisper invents words for an intro, so each starts with singing. Each ends at a breath."""
    odds = uniform_filter1d(singing, SYLLABLE)
    found, end = [], 0
    while len(sung := np.flatnonzero(odds[end:] > SURE_ODDS)) > LABEL_RATE:
        start = end + max(int(sung[0]) - LEAD_IN, 0)
        if start + LONGEST_PASSAGE >= len(odds):
            end = len(odds)
        else:
            endings = odds[start + SHORTEST_PASSAGE : start + LONGEST_PASSAGE]
            end = start + SHORTEST_PASSAGE + int(endings.argmin())
        found.append(slice(start, end))
    return found


def transcribe(whisper: WhisperModel, audio: Samples) -> str:
    segments, _ = whisper.transcribe(
        soxr.resample(audio, BANK_RATE, RATE),
        language="en",
        # Whisper follows the prompt's style, and so marks each line with a note.
        initial_prompt="♪ The moon is on the rise ♪ ♪ And I am far from home ♪",
        beam_size=1,
        temperature=0,
        without_timestamps=True,
        suppress_tokens=[],
        no_speech_threshold=None,
        max_new_tokens=160,
    )
    return " ".join(segment.text for segment in segments)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("songs", "separator", "mouth", "whisper"):
        parser.add_argument(f"--{name}", type=Path, required=True)
    args = parser.parse_args()
    listener = Listener(args.separator, args.mouth)
    whisper = WhisperModel(str(args.whisper), compute_type="int8")

    for path in bank.find_recordings(args.songs).values():
        if (lyrics := path.with_suffix(".txt")).exists():
            continue
        lyrics.touch()
        song = listener.hear(bank.decode(path, stereo=True))
        texts = [
            transcribe(whisper, song.audio[passage.start * LABEL_HOP : passage.stop * LABEL_HOP, 0])
            for passage in passages(song.singing)
        ]
        lyrics.write_text("\n".join(texts))


if __name__ == "__main__":
    main()
