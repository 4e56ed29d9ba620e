"""Adds LibriSpeech utterances to the speech bank, model-labelled by PocketSphinx's aligner."""

import argparse
import random
from pathlib import Path

import numpy as np
import soxr
from pocketsphinx import Decoder

from corpus import bank
from corpus.bank import BANK_RATE, LABEL_HOP, Samples
from corpus.phones import PHONES, UNKNOWN, Labels

ALIGNER_RATE = 16_000


def align(decoder: Decoder, audio: Samples, text: str) -> Labels:
    pcm = (soxr.resample(audio, BANK_RATE, ALIGNER_RATE) * 25_000).astype(np.int16).tobytes()

    def listen() -> None:
        decoder.start_utt()
        decoder.process_raw(pcm, full_utt=True)
        decoder.end_utt()

    # The first pass places the words, and the second their phones.
    decoder.set_align_text(text.lower())
    listen()
    decoder.set_alignment()
    listen()
    labels = np.full(len(audio) // LABEL_HOP, UNKNOWN, np.int8)
    for word in decoder.get_alignment():
        for phone in word:
            if (name := phone.name.lower()) in PHONES:
                # The aligner numbers a 25 ms frame by its start; ours go by the middle.
                labels[phone.start + 1 : phone.start + phone.duration + 1] = PHONES.index(name)
    return labels


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--librispeech", type=Path, required=True)
    parser.add_argument("--banks", type=Path, required=True)
    parser.add_argument("--per-chapter", type=int, default=16, help="utterances")
    args = parser.parse_args()
    decoder = Decoder(lm=None, bestpath=False, loglevel="FATAL")
    for transcript in sorted(args.librispeech.rglob("*.trans.txt")):
        lines = [line.split(" ", 1) for line in transcript.read_text().splitlines()]
        known = [line for line in lines if all(map(decoder.lookup_word, line[1].lower().split()))]
        for name, text in random.Random(0).sample(known, min(args.per_chapter, len(known))):
            audio = bank.decode(transcript.with_name(f"{name}.flac"), stereo=False)
            try:
                labels = align(decoder, audio, text)
            except RuntimeError:
                print(f"{name} does not align; leaving it out")
                continue
            bank.save(args.banks / "speech", f"librispeech-aligned_{name}", audio, labels)


if __name__ == "__main__":
    main()
