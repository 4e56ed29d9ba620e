"""Signal processing in operators that ONNX Runtime runs quickly on every phone."""

import torch
from torch import Tensor, nn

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


class MelBank(nn.Module):
    def __init__(self, warps: tuple[float, ...] = (1,)) -> None:
        super().__init__()
        self.basis = FourierBasis(torch.hann_window(MEL_WINDOW), MEL_FFT_SIZE)
        self.filters = torch.stack([mel_filters(warp)[:-1] for warp in warps])[:, None]

    def spectrum(self, audio: Tensor, rows: int) -> Tensor:
        """[row, frame, cosines then sines]; the last frame ends where the sound does."""
        hops = audio.reshape(rows, -1, MEL_HOP)
        parts = [hops[:, :-2, 3 * MEL_HOP - MEL_WINDOW :], hops[:, 1:-1], hops[:, 2:]]
        return torch.cat(parts, 2).matmul(self.basis())

    def forward(self, spectrum: Tensor) -> Tensor:
        """[warp, row, frame, band]"""
        return power(spectrum, MEL_FFT_SIZE // 2) @ self.filters


def to_pcm(audio: Tensor) -> Tensor:
    return (audio * FULL_SCALE).round().clamp(-FULL_SCALE, FULL_SCALE - 1).to(torch.int16)


def to_track_rate(values: Tensor, rate: int, first_frame_seconds: float, track: Tensor) -> Tensor:
    """Interpolates [frame, value] at the numbered frames of the 60 Hz mouth track."""
    places = (track.float() / TRACK_RATE - first_frame_seconds) * rate
    before = places.long()
    share = (places - before.float())[:, None]
    return values[before] * (1 - share) + values[before + 1] * share


def smooth(values: Tensor, frames: int) -> Tensor:
    """A moving mean down the rows of [frame, value]."""
    return nn.functional.avg_pool1d(values.T[None], frames, 1, frames // 2)[0].T
