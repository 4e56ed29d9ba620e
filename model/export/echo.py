"""Measures a sound's echo, which the separator would otherwise count as a second singer.

An echo ripples the log spectrum, so the cepstrum peaks at its delay, as high as the echo is strong.
"""

import torch
from torch import Tensor, nn

from mixing.effects import RATE

SAMPLES_PER_STEP = 4
STEP_RATE = RATE // SAMPLES_PER_STEP
STEPS = 2**16
DELAYS = slice(int(0.07 * STEP_RATE), int(1.2 * STEP_RATE))


class _Fourier(torch.autograd.Function):
    """From [1, step, 1] to [1, bin, (real, imaginary)]. PyTorch doesn't export its own FFT."""

    @staticmethod
    def forward(_context: object, signal: Tensor) -> Tensor:
        return torch.view_as_real(torch.fft.fft(signal[..., 0]))

    @staticmethod
    def symbolic(graph: torch.Graph, signal: torch.Value) -> torch.Value:
        return graph.op("DFT", signal, axis_i=1)


def echo_strength(audio: Tensor) -> Tensor:
    """The gain of the loudest repeat within `DELAYS`. It hears up to 32 s."""
    steps = audio.reshape(-1, SAMPLES_PER_STEP).mean(1)
    # Adding the second half to the first leaves every other bin of the spectrum as it was.
    folded = nn.functional.pad(steps, (0, 2 * STEPS))[: 2 * STEPS].reshape(2, STEPS).sum(0)
    spectrum = _Fourier.apply(folded[None, :, None])
    power = (spectrum * spectrum).sum(2, keepdim=True)
    cepstrum = _Fourier.apply((power + 1e-4 * power.mean() + 1e-12).log())
    # A delay that falls between two steps shares its peak between them.
    peaks = cepstrum[:, DELAYS, 0].relu() / STEPS
    return (peaks[:, 1:] + peaks[:, :-1]).amax(1)
