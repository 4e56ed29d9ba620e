"""Finds the voice in a mix: a mask over the spectrum, whether anyone sings, and if several do."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from nets import pitch
from nets.layers import convolution
from nets.spectra import BINS, WINDOW, inverse_stft, local_level, power_of, stft

# Above 3 kHz five bins share a band, which halves the work where a voice has little energy.
FINE_BINS = 192
BINS_PER_WIDE_BAND = 5
BANDS = FINE_BINS + (BINS - FINE_BINS) // BINS_PER_WIDE_BAND
REGIONS = BANDS // 16
WIDTH = 64
LEVEL_FRAMES = 97
# Nothing quieter than -80 dB of full scale is turned up.
QUIETEST_POWER = 1e-8


class Heard(NamedTuple):
    """Each is [batch, frame, ...]; all but the mask are logits."""

    mask: Tensor
    singing: Tensor
    several: Tensor
    pitch: Tensor


def _to_bands(bins: Tensor) -> Tensor:
    parts = [bins[..., FINE_BINS + n :: BINS_PER_WIDE_BAND] for n in range(BINS_PER_WIDE_BAND)]
    return torch.cat([bins[..., :FINE_BINS], torch.stack(parts).mean(0)], -1)


def _to_bins(bands: Tensor) -> Tensor:
    wide = torch.stack([bands[..., FINE_BINS:]] * BINS_PER_WIDE_BAND, -1).flatten(2)
    return torch.cat([bands[..., :FINE_BINS], wide], -1)


def _channels_last(hidden: Tensor) -> Tensor:
    """The reshaping keeps ONNX Runtime from merging two quick transposes into a slow one."""
    batch, channels, frames, bands = hidden.shape
    return hidden.flatten(2).transpose(1, 2).reshape(batch, frames, bands, channels)


def _channels_first(hidden: Tensor) -> Tensor:
    batch, frames, bands, channels = hidden.shape
    return hidden.flatten(1, 2).transpose(1, 2).reshape(batch, channels, frames, bands)


def _regroup(hidden: Tensor, bands: int, channels: int) -> Tensor:
    """Trades channels for frequency resolution, or back."""
    batch, _, frames, _ = hidden.shape
    return hidden.permute(0, 2, 3, 1).reshape(batch, frames, bands, channels).permute(0, 3, 1, 2)


class Sweep(nn.Module):
    """A bidirectional LSTM along the first axis of [step, batch, row, channel]."""

    def __init__(self) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(WIDTH)
        self.lstm = nn.LSTM(WIDTH, WIDTH // 2, bidirectional=True)
        self.project = nn.Linear(WIDTH, WIDTH)

    def forward(self, hidden: Tensor) -> Tensor:
        """Swaps rows and steps on the way out, so that sweeps take frequency and time in turn."""
        swept: Tensor = self.project(self.lstm(self.norm(hidden).flatten(1, 2))[0])
        return (hidden + swept.reshape(hidden.shape)).transpose(0, 2)


class Overview(nn.Module):
    """A bidirectional LSTM over time that hears the whole spectrum at once."""

    def __init__(self, inputs: int, outputs: int) -> None:
        super().__init__()
        self.gather = nn.Sequential(nn.Linear(inputs, outputs), nn.LayerNorm(outputs))
        self.lstm = nn.LSTM(outputs, outputs // 2, batch_first=True, bidirectional=True)

    def forward(self, *parts: Tensor) -> Tensor:
        overview: Tensor = self.lstm(self.gather(torch.cat(parts, -1)))[0]
        return overview


class Separator(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.pitch = pitch.PitchTracker()
        self.combs = _to_bands(pitch.combs())
        self.fine_in = convolution(12, 32)
        self.band_identity = nn.Parameter(torch.zeros(1, 32, 1, BANDS // 4))
        self.middle_in = convolution(32, 48, kernel=(3, 2), stride=(1, 2))
        self.coarse_in = convolution(48, WIDTH, kernel=(3, 2), stride=(1, 2))
        self.first_sweeps = nn.Sequential(Sweep(), Sweep())
        self.to_overview = nn.Linear(WIDTH, 16)
        self.overview = Overview(16 * REGIONS + pitch.SUMMARY_SIZE, 160)
        self.from_overview = nn.Linear(160, WIDTH)
        self.second_sweeps = nn.Sequential(*(Sweep() for _ in range(4)))
        self.middle_out = convolution(WIDTH, 2 * 48, kernel=(1, 1))
        self.fine_out = convolution(48, 2 * 32, kernel=(1, 1))
        self.to_mask = nn.Sequential(convolution(32, 24), nn.Conv2d(24, 2 * 4, 1))
        self.to_verdict = nn.Linear(WIDTH, 8)
        self.verdict = Overview(160 + 9 * REGIONS + pitch.SUMMARY_SIZE, 96)
        self.decide = nn.Linear(96, 2)

    def forward(self, power: Tensor) -> Heard:
        """`power` is [batch, (mid, side), frame, bin], of sound at about unit level."""
        loudness = ((power + 1e-6).log() * 0.15).exp()
        pitch_logits, pitch_summary = self.pitch(loudness - 1.2)
        comb = pitch_logits.softmax(-1) @ self.combs
        mid, side = _to_bands(loudness).unbind(1)
        features = torch.stack([mid - 1.2, side - 1.2, 2 * comb], -1).permute(0, 3, 1, 2)

        fine = self.fine_in(_regroup(features, BANDS // 4, 12)) + self.band_identity
        middle = self.middle_in(fine)
        regions = self.first_sweeps(_channels_last(self.coarse_in(middle)).movedim(2, 0))
        overview = self.overview(self.to_overview(regions).movedim(0, 2).flatten(2), pitch_summary)
        coarse = self.second_sweeps(regions + self.from_overview(overview)).movedim(0, 2)

        middle = middle + _regroup(self.middle_out(_channels_first(coarse)), BANDS // 8, 48)
        fine = fine + _regroup(self.fine_out(middle), BANDS // 4, 32)
        plain, harmonic = _regroup(self.to_mask(fine), BANDS, 2).unbind(1)
        mask = (plain + harmonic * comb).sigmoid()

        kept = nn.functional.avg_pool1d(mask.detach() * mid, BANDS // REGIONS)
        verdict = self.verdict(overview, self.to_verdict(coarse).flatten(2), kept, pitch_summary)
        singing, several = self.decide(verdict).unbind(-1)
        return Heard(_to_bins(mask), singing, several, pitch_logits)


def at_unit_level(power: Tensor) -> Tensor:
    level = local_level(power[:, 0].mean(-1), LEVEL_FRAMES) / (3 / 8 * WINDOW)
    return power / (level + QUIETEST_POWER)[:, None, :, None]


def separate(net: Separator, mix: Tensor) -> tuple[Tensor, Heard]:
    """The voice in [(mid, side), sample]."""
    with torch.no_grad():
        spectrum = stft(mix)
        heard = net(at_unit_level(power_of(spectrum)[None]))
        return inverse_stft(spectrum[0] * heard.mask[0]), heard
