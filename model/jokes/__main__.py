"""Speaks assets/jokes/jokes.json into jokes.m4a, and writes each line's times back into it.

A line gives its `speaker`, its `text` and the `pauseMs` before it. Piper says it differently every
time, so a joke is spoken again until Whisper writes down every word of it.
"""

import argparse
import json
import re
import subprocess
from pathlib import Path
from typing import Any

import numpy as np
from faster_whisper import WhisperModel
from huggingface_hub import hf_hub_download
from numpy.typing import NDArray
from piper_tts import PiperVoice, SynthesisConfig
from pyloudnorm import Meter
from scipy.signal import resample_poly

Sound = NDArray[np.float32]
Joke = dict[str, Any]

FOLDER = Path(__file__).parents[2] / "assets/jokes"
# Speakers 1 to 3, with their pace. Each learned only from public-domain recordings.
VOICES = [
    ("en/en_US/john/medium/en_US-john-medium.onnx", 1.05),
    ("en/en_GB/cori/high/en_GB-cori-high.onnx", 1.1),
    ("en/en_US/ljspeech/medium/en_US-ljspeech-medium.onnx", 1.0),
]
RATE = 22_050
WHISPER_RATE = 16_000
LINE_LUFS = -19
LAUGH_MS = 2200
# A whole number of sound frames and of mouth frames, so that both can be cut between jokes.
GRID_MS = 100
MOST_TAKES = 20


def load_voice(path: str) -> PiperVoice:
    model, config = (hf_hub_download("rhasspy/piper-voices", path + end) for end in ("", ".json"))
    return PiperVoice.load(model, config)


def speak_line(voice: PiperVoice, pace: float, text: str) -> Sound:
    """At the common loudness, and with no silence around it to blur the timing."""
    sentences = voice.synthesize(text, SynthesisConfig(length_scale=pace))
    sound = np.concatenate([np.append(each.audio_float_array, silence(150)) for each in sentences])
    heard = np.flatnonzero(np.abs(sound) > 0.01)
    sound = sound[heard[0] : heard[-1]]
    gain = 10 ** ((LINE_LUFS - Meter(RATE).integrated_loudness(sound)) / 20)
    return np.asarray(sound * gain, np.float32)


def speak_joke(voices: list[PiperVoice], joke: Joke) -> Sound:
    """Also notes the joke's times in it."""
    sound = silence(0)
    for line in joke["lines"]:
        speaker = line["speaker"] - 1
        sound = np.append(sound, silence(line["pauseMs"]))
        line["startMs"] = length_ms(sound)
        sound = np.append(sound, speak_line(voices[speaker], VOICES[speaker][1], line["text"]))
        line["endMs"] = length_ms(sound)
    joke["durationMs"] = round((length_ms(sound) + LAUGH_MS) / GRID_MS) * GRID_MS
    return np.append(sound, silence(joke["durationMs"])[len(sound) :])


def speak_clearly(voices: list[PiperVoice], whisper: WhisperModel, joke: Joke) -> Sound:
    text = " ".join(line["text"] for line in joke["lines"])
    for take in range(1, MOST_TAKES + 1):
        sound = speak_joke(voices, joke)
        segments, _ = whisper.transcribe(resample_poly(sound, WHISPER_RATE, RATE), language="en")
        heard = "".join(segment.text for segment in segments)
        print(f"Take {take}:{heard}", flush=True)
        if words_of(heard) == words_of(text):
            return sound
    raise SystemExit(f"Whisper can't make out: {text}")


def silence(ms: int) -> Sound:
    return np.zeros(ms * RATE // 1000, np.float32)


def length_ms(sound: Sound) -> int:
    return len(sound) * 1000 // RATE


def words_of(text: str) -> list[str]:
    return re.findall(r"[a-z']+", text.lower())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--whisper", default="base", help="a faster-whisper model's name or folder")
    whisper = WhisperModel(parser.parse_args().whisper, compute_type="int8")
    voices = [load_voice(path) for path, _ in VOICES]

    jokes = json.loads((FOLDER / "jokes.json").read_text())
    sound = silence(0)
    for joke in jokes:
        joke["startMs"] = length_ms(sound)
        sound = np.append(sound, speak_clearly(voices, whisper, joke))

    read = f"ffmpeg -v error -y -f f32le -ar {RATE} -i -"
    encode = "-af alimiter=limit=0.85:level=0:latency=1 -ar 44100 -b:a 56k -bitexact"
    command = [*read.split(), *encode.split(), str(FOLDER / "jokes.m4a")]
    subprocess.run(command, input=sound.tobytes(), check=True)
    (FOLDER / "jokes.json").write_text(json.dumps(jokes))


if __name__ == "__main__":
    main()
