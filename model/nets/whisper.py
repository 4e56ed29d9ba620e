"""The encoder of Whisper tiny (Radford et al., 2022), mostly at half its frame rate.

The layers keep the names that they have in the published weights.
"""

import torch
from torch import Tensor, nn

from mixing.effects import RATE
from nets.spectra import MEL_FFT_SIZE, mel_filters

WIDTH, HEADS, LAYERS = 384, 6, 4
BANDS = 80
LONG_FRAMES = 800
OUTPUTS = (LAYERS - 1) * WIDTH


def _from_our_bands() -> Tensor:
    """[our band, Whisper's band], which are on Slaney's scale and have equal areas."""
    mels = torch.linspace(0, 45.2456, BANDS + 2)
    edges = torch.where(mels < 15, mels * 200 / 3, 1000 * 6.4 ** ((mels - 15) / 27))
    hertz = torch.linspace(0, RATE / 2, MEL_FFT_SIZE // 2 + 1)[:, None]
    rising = (hertz - edges[:-2]) / (edges[1:-1] - edges[:-2])
    falling = (edges[2:] - hertz) / (edges[2:] - edges[1:-1])
    theirs = torch.minimum(rising, falling).clamp(min=0) * 2 / (edges[2:] - edges[:-2])
    ours = mel_filters()
    return (ours / ours.sum(0)).T @ theirs


class Convolution(nn.Module):
    """Over three frames of [batch, frame, channel], as a matrix product that can be quantized."""

    def __init__(self, inputs: int, stride: int) -> None:
        super().__init__()
        self.stride = stride
        self.weight = nn.Parameter(torch.zeros(WIDTH, inputs, 3))
        self.bias = nn.Parameter(torch.zeros(WIDTH))

    def forward(self, hidden: Tensor) -> Tensor:
        padded, step = nn.functional.pad(hidden, (0, 0, 1, 1)), self.stride
        taps = torch.cat([padded[:, :-2:step], padded[:, 1:-1:step], padded[:, 2::step]], -1)
        return taps @ self.weight.permute(2, 1, 0).reshape(-1, WIDTH) + self.bias


class Attention(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.q_proj = nn.Linear(WIDTH, WIDTH)
        self.k_proj = nn.Linear(WIDTH, WIDTH, bias=False)
        self.v_proj = nn.Linear(WIDTH, WIDTH)
        self.out_proj = nn.Linear(WIDTH, WIDTH)

    def forward(self, hidden: Tensor) -> Tensor:
        queries, keys, values = (
            project(hidden).unflatten(2, (HEADS, WIDTH // HEADS)).transpose(1, 2)
            for project in (self.q_proj, self.k_proj, self.v_proj)
        )
        attended = nn.functional.scaled_dot_product_attention(queries, keys, values)
        joined: Tensor = self.out_proj(attended.transpose(1, 2).flatten(2))
        return joined


class Layer(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.self_attn_layer_norm = nn.LayerNorm(WIDTH)
        self.self_attn = Attention()
        self.final_layer_norm = nn.LayerNorm(WIDTH)
        self.fc1 = nn.Linear(WIDTH, 4 * WIDTH)
        self.fc2 = nn.Linear(4 * WIDTH, WIDTH)

    def forward(self, hidden: Tensor) -> Tensor:
        hidden = hidden + self.self_attn(self.self_attn_layer_norm(hidden))
        refined: Tensor = self.fc2(nn.functional.gelu(self.fc1(self.final_layer_norm(hidden))))
        return hidden + refined


class WhisperEncoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.from_our_bands = _from_our_bands()
        self.conv1 = Convolution(BANDS, stride=1)
        self.conv2 = Convolution(WIDTH, stride=2)
        self.layers = nn.ModuleList(Layer() for _ in range(LAYERS))
        self.position_rates = torch.logspace(0, -4, WIDTH // 2)
        # These run at the full frame rate, so training them would slow every step by half.
        for frozen in (self.conv1, self.conv2, self.layers[0]):
            frozen.requires_grad_(False)

    def load_published(self, weights: dict[str, Tensor]) -> None:
        self.load_state_dict({name: weights[f"model.encoder.{name}"] for name in self.state_dict()})

    def forward(self, mel_power: Tensor) -> Tensor:
        """From [batch, 10 ms, band] to the later layers side by side: [batch, 40 ms, OUTPUTS]."""
        features = (mel_power @ self.from_our_bands + 1e-7).log10() / 4 + 1
        hidden = nn.functional.gelu(self.conv1(features))
        hidden = nn.functional.gelu(self.conv2(hidden))
        angles = torch.arange(hidden.shape[1])[:, None] * self.position_rates
        hidden = hidden + torch.cat([angles.sin(), angles.cos()], 1)
        # Attention costs the square of the length, so the first layer takes long sound in fifths.
        parts = 1 + 4 * (hidden.shape[1] // LONG_FRAMES)
        first = self.layers[0](hidden.reshape(-1, hidden.shape[1] // parts, WIDTH))
        # Singing is slow enough for the other layers to run at half the rate.
        hidden = first.reshape(hidden.shape[0], -1, 2, WIDTH).mean(2)
        outputs = []
        for layer in self.layers[1:]:
            hidden = layer(hidden)
            outputs.append(nn.functional.layer_norm(hidden, (WIDTH,)))
        return torch.cat(outputs, -1)
