"""The time-frequency grids that the models work on. `export/` builds the same ones in ONNX."""

import torch
from torch import Tensor

from mixing.effects import RATE

# 32 frames a second, so that a chunk cut on a whole second shares its neighbors' frames.
HOP = 500
WINDOW = 2 * HOP
FFT_SIZE = 1024
BINS = FFT_SIZE // 2

MEL_HOP = 160
MEL_WINDOW = 400
MEL_FFT_SIZE = 512
MEL_BANDS = 64


def stft(audio: Tensor) -> Tensor:
    """From [..., samples] to [..., frames, bins]; frame n is centered on sample n * HOP."""
    frames = torch.nn.functional.pad(audio, (HOP, HOP)).unfold(-1, WINDOW, HOP)
    spectrum: Tensor = torch.fft.rfft(frames * torch.hann_window(WINDOW), FFT_SIZE)
    return spectrum[..., :BINS]


def power_of(spectrum: Tensor) -> Tensor:
    return spectrum.real.square() + spectrum.imag.square()


def inverse_stft(spectrum: Tensor) -> Tensor:
    frames: Tensor = torch.fft.irfft(spectrum, FFT_SIZE)[..., :WINDOW] * synthesis_window()
    return (frames[..., :-1, HOP:] + frames[..., 1:, :HOP]).flatten(-2)


def synthesis_window() -> Tensor:
    window = torch.hann_window(WINDOW)
    return window / (window.square() + window.roll(HOP).square())


def mel_filters(warp: float = 1) -> Tensor:
    """[bins, bands]. A warp other than one hears the sound as from another vocal tract."""
    lowest, highest = torch.tensor([50.0, 7800.0]).div(700).log1p().tolist()
    edges = 700 * torch.linspace(lowest, highest, MEL_BANDS + 2).expm1()
    edges = edges * warp ** (1 - (edges / edges[-1]) ** 3)
    hertz = torch.linspace(0, RATE / 2, MEL_FFT_SIZE // 2 + 1)[:, None]
    rising = (hertz - edges[:-2]) / (edges[1:-1] - edges[:-2])
    falling = (edges[2:] - hertz) / (edges[2:] - edges[1:-1])
    return torch.minimum(rising, falling).clamp(min=0)


def mel_power(audio: Tensor, warp: float = 1) -> Tensor:
    """From [..., samples] to [..., frames, bands]; frame n is centered on the nth 10 ms."""
    margin = (MEL_WINDOW - MEL_HOP) // 2
    frames = torch.nn.functional.pad(audio, (margin, margin)).unfold(-1, MEL_WINDOW, MEL_HOP)
    spectrum: Tensor = torch.fft.rfft(frames * torch.hann_window(MEL_WINDOW), MEL_FFT_SIZE)
    return power_of(spectrum) @ mel_filters(warp)


def local_level(power: Tensor, frames: int) -> Tensor:
    """A moving mean of [batch, frames], by which the models hear loud and quiet songs alike."""
    pool = torch.nn.functional.avg_pool1d
    return pool(power[:, None], frames, 1, frames // 2, count_include_pad=False)[:, 0]
