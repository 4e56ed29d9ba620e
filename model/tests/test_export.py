import re
import subprocess
import sys
from pathlib import Path

import numpy as np
import pytest
import soxr
import torch
from onnxruntime import InferenceSession

from corpus import bank
from corpus.phones import PHONES
from export.mouth import WHISPER_SHARE
from export.shapes import EAGERNESS, shape_weights
from mixing.effects import RATE
from nets.checkpoint import trained
from nets.mouth import Mouth
from nets.separator import Separator, separate
from nets.spectra import BINS, mel_power
from nets.whisper_mouth import WhisperMouth

APP = Path(__file__).parents[2]
CHECKPOINTS, BUNDLED = APP / "model/checkpoints", APP / "assets/models"
DEMO = APP / "assets/demo-song.m4a"


@pytest.fixture(scope="module")
def exported(tmp_path_factory):
    folder = tmp_path_factory.mktemp("models")
    subprocess.run([sys.executable, "-m", "export", "--out", folder], cwd=APP / "model", check=True)
    return folder


@pytest.fixture(scope="module")
def song():
    """The demo song's first line and the start of its second, in mono."""
    audio = bank.decode(DEMO, stereo=False, start=1, seconds=10)[:, 0]
    return (soxr.resample(audio, bank.BANK_RATE, RATE) * 16_000).astype(np.int16)


def run(path, **inputs):
    session = InferenceSession(path)
    names = [output.name for output in session.get_outputs()]
    return dict(zip(names, session.run(names, inputs), strict=True))


def run_separator(folder, song):
    return run(
        folder / "separator.onnx",
        blocks=song.reshape(-1, 160, 1),
        filter=np.eye(160, dtype=np.float32),
        seam=np.full(BINS, -1, np.float32),
        pan=np.zeros(1, np.float32),
    )


def run_mouth(folder, song):
    return run(folder / "mouth.onnx", vocals=song, accompaniment=np.zeros_like(song))


def test_the_separator_graph_finds_the_voice_that_its_network_does(exported, song):
    mid_and_side = torch.from_numpy(np.outer([1, 0], song / 32768)).float()
    voice, _ = separate(trained(Separator(), CHECKPOINTS / "separator.pt"), mid_and_side)
    vocals = run_separator(exported, song)["vocals"]
    np.testing.assert_allclose(vocals, voice[RATE:-RATE] * 32768, atol=10)


def test_the_quantized_mouth_graph_finds_the_line_starts_that_its_network_does(exported, song):
    net = trained(WhisperMouth(), CHECKPOINTS / "whisper_mouth.pt")
    mels = mel_power(torch.from_numpy(song / 32768).float()).expand(1, 2, -1, -1)
    each_100_ms = net(mels).line_starts[0, 50:-50:5].mean(1).detach()
    assert np.corrcoef(run_mouth(exported, song)["lineStarts"][::6], each_100_ms)[0, 1] > 0.97


@pytest.mark.parametrize("seconds", [7, 22])
def test_the_quantized_mouth_graph_hears_the_phones_that_its_networks_do(exported, song, seconds):
    song = np.resize(song, seconds * RATE)
    small = trained(Mouth(), CHECKPOINTS / "mouth.pt")
    whisper = trained(WhisperMouth(), CHECKPOINTS / "whisper_mouth.pt")
    mels = mel_power(torch.from_numpy(song / 32768).float()).expand(1, 2, -1, -1)
    likeliest = small(mels)[0].lerp(whisper(mels).phones, WHISPER_SHARE)[0, 50:-50].argmax(1)
    assert np.mean(run_mouth(exported, song)["phones"][:, :-1].argmin(1) == likeliest.numpy()) > 0.9


def test_the_bundled_separator_is_the_checkpoint_exported(exported, song):
    bundled, fresh = (run_separator(folder, song)["several"] for folder in (BUNDLED, exported))
    np.testing.assert_allclose(bundled, fresh, atol=0.01)


def test_the_bundled_mouth_is_the_checkpoints_exported(exported, song):
    bundled, fresh = (run_mouth(folder, song)["lineStarts"] for folder in (BUNDLED, exported))
    assert np.abs(bundled - fresh).mean() < 0.1


def test_the_bundled_models_fit_in_20_mb():
    assert sum(path.stat().st_size for path in BUNDLED.glob("*.onnx")) < 20_000_000


def test_the_app_lists_the_same_phones_in_the_same_order():
    assert re.findall(r"'([a-z]+)',", (APP / "src/analysis/phones.ts").read_text()) == PHONES


def test_every_phone_but_silence_shows_one_shape():
    assert (shape_weights(EAGERNESS) > 0).sum(1).tolist() == [0] + [1] * (len(PHONES) - 1)
