"""Signal processing in operators that ONNX Runtime runs quickly on every phone."""

import torch
from torch import Tensor, nn

from mixing.effects import RATE
from nets.spectra import MEL_FFT_SIZE, MEL_HOP, MEL_WINDOW, mel_filters

FULL_SCALE = 32768
TRACK_RATE = 60


class FourierBasis(nn.Module):
    """[sample, cosines then sines]. It is computed as the graph loads, to keep the file small."""

    def __init__(self, window: Tensor, size: int) -> None:
        super().__init__()
        self.window, self.size = window[:, None], size
        self.samples = nn.Buffer(torch.arange(len(window)).float()[:, None])

    def forward(self) -> Tensor:
        # The exporter would store the result of `*` in the file, but leaves `@` for the runtime.
        turns = self.samples @ (torch.arange(self.size // 2) / self.size)[None]
        angle = (turns - turns.floor()) * (2 * torch.pi)
        return torch.cat([angle.cos(), angle.sin()], 1) * self.window


def power(spectrum: Tensor, bins: int) -> Tensor:
    squares = spectrum * spectrum
    return squares[..., :bins] + squares[..., bins:]


class FoldedFourier(nn.Module):
    """A Fourier transform about a frame's middle, where symmetry halves the work."""

    def __init__(self, window: Tensor, size: int) -> None:
        super().__init__()
        self.middle, self.bins = len(window) // 2, size // 2
        self.basis = FourierBasis(window[self.middle :], size)

    def forward(self, frames: Tensor) -> tuple[Tensor, Tensor]:
        """The real and imaginary parts, by [..., bin]."""
        basis = self.basis()
        late = frames[..., self.middle :]
        early = nn.functional.pad(frames[..., 1 : self.middle].flip(-1), (1, 0))
        return (late + early) @ basis[:, : self.bins], (late - early) @ basis[:, self.bins :]

    def inverse(self, real: Tensor, imaginary: Tensor) -> tuple[Tensor, Tensor]:
        """Each frame's first and second half."""
        basis = self.basis().T
        even, odd = real @ basis[: self.bins], imaginary @ basis[self.bins :]
        return nn.functional.pad((even - odd)[..., 1:].flip(-1), (1, 0)), even + odd


class MelBank(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.fourier = FoldedFourier(torch.hann_window(MEL_WINDOW), MEL_FFT_SIZE)
        self.filters = mel_filters()[:-1]

    def forward(self, audio: Tensor, rows: int) -> Tensor:
        """Power by [row, frame, band]; the last frame ends where the sound does."""
        hops = audio.reshape(rows, -1, MEL_HOP)
        parts = [hops[:, :-2, 3 * MEL_HOP - MEL_WINDOW :], hops[:, 1:-1], hops[:, 2:]]
        real, imaginary = self.fourier(torch.cat(parts, 2))
        return (real * real + imaginary * imaginary) @ self.filters


def to_pcm(audio: Tensor) -> Tensor:
    return (audio * FULL_SCALE).round().clamp(-FULL_SCALE, FULL_SCALE - 1).to(torch.int16)


def track_frames(audio: Tensor, context_seconds: int) -> Tensor:
    """The numbers of the sound's track frames, less those of its context."""
    context = context_seconds * TRACK_RATE
    return torch.arange(audio.shape[-1] // RATE * TRACK_RATE)[context:-context]


def to_track_rate(values: Tensor, rate: int, first_frame_seconds: float, track: Tensor) -> Tensor:
    """Interpolates [frame, value] at the numbered frames of the 60 Hz mouth track."""
    places = (track.float() / TRACK_RATE - first_frame_seconds) * rate
    before = places.long()
    share = (places - before.float())[:, None]
    return values[before] * (1 - share) + values[before + 1] * share


def smooth(values: Tensor, frames: int) -> Tensor:
    """A moving mean down the rows of [frame, value]."""
    return nn.functional.avg_pool1d(
        values.T[None], frames, 1, frames // 2, count_include_pad=False
    )[0].T
