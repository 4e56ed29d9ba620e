"""The three graphs that the app runs: a trained network each, with all its signal processing.

`blocks` and `filter` are described in src/analysis/resampling.ts; their product is 16 kHz sound.
A chunk is a whole number of seconds. It comes with context on both sides, and outputs cover the
chunk alone.
"""

import torch
from torch import Tensor, nn

from export import sound
from export.echo import echo_strength
from export.shapes import EAGERNESS, LIVE_EAGERNESS, shape_weights
from export.sound import FULL_SCALE, TRACK_RATE
from mixing.effects import RATE
from nets.live import LiveMouth
from nets.mouth import Mouth
from nets.separator import Separator, at_unit_level
from nets.spectra import BINS, FFT_SIZE, HOP, MEL_HOP, MEL_WINDOW, WINDOW, synthesis_window

CONTEXT_SECONDS = 2
MEL_RATE = RATE // MEL_HOP


def _without_context(values: Tensor, rate: int) -> Tensor:
    return values[CONTEXT_SECONDS * rate : -CONTEXT_SECONDS * rate]


def _track_frames(audio: Tensor) -> Tensor:
    return _without_context(torch.arange(audio.shape[-1] // RATE * TRACK_RATE), TRACK_RATE)


def phone_bytes(chances: Tensor, singing: Tensor) -> Tensor:
    """[frame, each phone and then singing], coded as src/analysis/phones.ts reads them."""
    steps = torch.cat([-(chances + 1e-9).log(), singing[:, None] + 8], 1) * 16
    return steps.round().clamp(0, 255).to(torch.uint8)


class SeparatorGraph(nn.Module):
    def __init__(self, net: Separator) -> None:
        super().__init__()
        self.net = net
        self.analysis = sound.FourierBasis(torch.hann_window(WINDOW), FFT_SIZE)
        self.synthesis = sound.FourierBasis(synthesis_window() * (2 / FFT_SIZE), FFT_SIZE)

    def forward(self, blocks: Tensor, resampler: Tensor, seam: Tensor) -> tuple[Tensor, ...]:
        channels = (blocks.float().permute(2, 0, 1) @ resampler).flatten(1) / FULL_SCALE
        mid = channels.mean(0)
        side = (channels[0] - channels[:2][-1]) / channels.shape[0]
        hops = nn.functional.pad(torch.stack([mid, side]), (HOP, HOP)).reshape(2, -1, HOP)
        frames = torch.cat([hops[:, :-1], hops[:, 1:]], 2)
        spectrum = frames @ self.analysis()
        heard = self.net(at_unit_level(sound.power(spectrum, BINS)[None]))

        # Neighboring chunks share one frame. Giving it one mask in both leaves no seam.
        mask = _without_context(heard.mask[0], RATE // HOP)
        mask = torch.cat([seam[None], mask[1:]])
        vocals = self._synthesize(_without_context(spectrum[0], RATE // HOP), mask)

        logits = torch.stack([heard.singing[0], heard.several[0]], 1)
        singing, several = sound.to_track_rate(logits, RATE // HOP, 0, _track_frames(mid)).unbind(1)
        accompaniment = _without_context(mid, RATE) - vocals
        return sound.to_pcm(vocals), sound.to_pcm(accompaniment), singing, several, mask[-1]

    def _synthesize(self, spectrum: Tensor, mask: Tensor) -> Tensor:
        frames = (spectrum * torch.cat([mask, mask], 1)).matmul(self.synthesis().T)
        return (frames[:-1, HOP:] + frames[1:, :HOP]).flatten()


class MouthGraph(nn.Module):
    def __init__(self, net: Mouth) -> None:
        super().__init__()
        self.net = net
        # Hearing the singer as a little larger and a little smaller steadies the answer.
        self.mel = sound.MelBank(warps=(0.95, 1.05))
        self.shape_weights = shape_weights(EAGERNESS)
        # Three track frames make a whole number of samples; this averages each one's share.
        thirds = nn.functional.one_hot(torch.arange(3 * RATE // TRACK_RATE) * TRACK_RATE // RATE)
        self.thirds = thirds / thirds.sum(0)

    def forward(self, vocals: Tensor, accompaniment: Tensor) -> tuple[Tensor, ...]:
        stems = torch.stack([vocals.float(), accompaniment.float()]) / FULL_SCALE
        margin = (MEL_WINDOW - MEL_HOP) // 2
        centered = nn.functional.pad(stems, (2 * MEL_HOP - margin, margin))
        voice, band = self.mel.spectrum(centered, 2).unbind(0)
        mels = self.mel(torch.stack([voice, voice + band, band]))
        phones, singing = self.net(mels[:, :2])

        chances = phones.softmax(-1).mean(0)
        scores = sound.smooth(chances @ self.shape_weights, 3)
        heard = torch.cat([singing.mean(0)[:, None], scores], 1)
        heard = sound.to_track_rate(heard, MEL_RATE // 2, 1 / MEL_RATE, _track_frames(stems))
        shapes = (heard[:, 1:].argmax(1) + 1).to(torch.uint8)
        onsets, periodicity = self._rhythm(band=mels[0, 2], mix=mels[0, 1])
        loudness, echo = self._loudness(stems[0]), echo_strength(stems[0])
        odds = _without_context(phone_bytes(chances, singing.mean(0)), MEL_RATE // 2)
        return shapes, heard[:, 0], odds, loudness, echo, onsets, periodicity

    def _loudness(self, voice: Tensor) -> Tensor:
        """RMS over 1/30 s, centered on each frame."""
        power = ((voice * voice).reshape(-1, 3 * RATE // TRACK_RATE) @ self.thirds).flatten()
        return _without_context((power + power.roll(1, 0)) / 2, TRACK_RATE).sqrt()

    def _rhythm(self, band: Tensor, mix: Tensor) -> tuple[Tensor, Tensor]:
        """The accompaniment's onset strength, and its autocorrelation up to a lag of 4 s."""
        level = (band + 0.003 * mix.mean() + 1e-7).log()
        rise = (level - torch.cat([level[:1], level[:-1]])).relu()
        flux = sound.smooth(rise @ torch.logspace(-1, -2, 64)[:, None], 3)
        onsets = (flux - sound.smooth(flux, 41)).flatten()
        earlier = onsets[: -2 * CONTEXT_SECONDS * MEL_RATE]
        lags = torch.arange(2 * CONTEXT_SECONDS * MEL_RATE)[:, None]
        later = onsets[lags + torch.arange(earlier.shape[0])]
        return _without_context(onsets, MEL_RATE), later @ earlier


class LiveGraph(nn.Module):
    def __init__(self, net: LiveMouth) -> None:
        super().__init__()
        self.net = net
        self.mel = sound.MelBank()
        self.shape_weights = shape_weights(LIVE_EAGERNESS)

    def forward(self, blocks: Tensor, resampler: Tensor) -> tuple[Tensor, Tensor]:
        phones, singing = self.net(self.mel(self.mel.spectrum(blocks @ resampler, 1))[0])
        shape = (phones[:, -1].softmax(-1) @ self.shape_weights).argmax(1) + 1
        return shape.to(torch.uint8), singing[:, -1].sigmoid()
