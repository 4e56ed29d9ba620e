"""Model-labels English songs that come with no lyrics, and banks their separated voices.

Whisper writes down each passage's words, and a half-trained mouth model places their phones. Where
the two disagree the label is left open, so that a misheard word teaches nothing.
"""

import argparse
import re
from pathlib import Path

import numpy as np
import soxr
from faster_whisper import WhisperModel
from scipy.ndimage import maximum_filter1d, uniform_filter1d

from corpus import bank
from corpus.bank import BANK_RATE, LABEL_HOP, Samples
from corpus.listener import HeardSong, Listener
from corpus.lyrics import place, spell
from corpus.phones import FAINT, LABEL_RATE, SILENCE, UNKNOWN, Labels
from mixing.effects import RATE

SHORTEST_PASSAGE, LONGEST_PASSAGE = 16 * LABEL_RATE, 28 * LABEL_RATE
LEAD_IN = LABEL_RATE // 2
SYLLABLE = LABEL_RATE // 4
SURE_ODDS = 1.25
# How far a second's phones may fall below the mouth model's own choices, in log chance a frame.
WORST_FIT = -2.2
LEAST_UNDERSTOOD = 0.15


def passages(singing: Samples) -> list[slice]:
    """Whisper invents words for an intro, so each starts with singing. Each ends at a breath."""
    odds = uniform_filter1d(singing, SYLLABLE)
    found, end = [], 0
    while len(sung := np.flatnonzero(odds[end:] > SURE_ODDS)):
        start = end + max(int(sung[0]) - LEAD_IN, 0)
        if start + LONGEST_PASSAGE >= len(odds):
            end = len(odds)
        else:
            endings = odds[start + SHORTEST_PASSAGE : start + LONGEST_PASSAGE]
            end = start + SHORTEST_PASSAGE + int(endings.argmin())
        found.append(slice(start, end))
    return found


def words_in(whisper: WhisperModel, audio: Samples) -> list[str]:
    segments, _ = whisper.transcribe(
        soxr.resample(audio, BANK_RATE, RATE),
        language="en",
        initial_prompt="Lyrics:",
        beam_size=1,
        temperature=0,
        without_timestamps=True,
        no_speech_threshold=None,
        max_new_tokens=130,
    )
    text = " ".join(segment.text for segment in segments)
    without_captions = re.sub(r"[\[(*].*?[\])*]", "", text)
    return re.findall(r"[a-z0-9']+", without_captions.lower())


def label(whisper: WhisperModel, song: HeardSong) -> Labels:
    labels = np.full(len(song.singing), SILENCE, np.int8)
    for passage in passages(song.singing):
        audio = song.audio[passage.start * LABEL_HOP : passage.stop * LABEL_HOP, 0]
        phones = [SILENCE]
        for word in words_in(whisper, audio):
            phones += [*spell(word, "en-us"), SILENCE]
        labels[passage] = place(phones, song.log_chances[passage])
    return leave_doubts_open(labels, song)


def leave_doubts_open(labels: Labels, song: HeardSong) -> Labels:
    """A misheard word loses its phones. Singing with no words, or the reverse, teaches nothing."""
    chosen = song.log_chances[np.arange(len(labels)), labels]
    fit = np.where(labels == UNKNOWN, WORST_FIT, chosen - song.log_chances.max(axis=1))
    misheard = (uniform_filter1d(fit, LABEL_RATE) < WORST_FIT) & (labels != SILENCE)
    odds = uniform_filter1d(song.singing, SYLLABLE)
    sung = odds > SURE_ODDS
    wordless = maximum_filter1d(sung & ~maximum_filter1d(labels != SILENCE, SYLLABLE), LABEL_RATE)
    disputed = np.where(labels == SILENCE, wordless, (misheard & ~sung) | (odds < -SURE_ODDS))
    return np.select([disputed, misheard], [FAINT, UNKNOWN], labels).astype(np.int8)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("songs", "banks", "separator", "mouth", "whisper"):
        parser.add_argument(f"--{name}", type=Path, required=True)
    args = parser.parse_args()
    listener = Listener(args.separator, args.mouth)
    whisper = WhisperModel(str(args.whisper), compute_type="int8")

    for name, path in bank.find_recordings(args.songs).items():
        song = listener.hear(bank.decode(path, stereo=True))
        labels = label(whisper, song)
        if np.mean(labels > SILENCE) < LEAST_UNDERSTOOD:
            print(f"{name} has too few clear words; leaving it out")
            continue
        song.save(name, labels, args.banks / "transcribed", args.banks / "transcribed-voices")


if __name__ == "__main__":
    main()
