"""Layers that the models share."""

from torch import nn


def convolution(
    inputs: int,
    outputs: int,
    kernel: tuple[int, int] = (3, 3),
    stride: tuple[int, int] = (1, 1),
    time_dilation: int = 1,
) -> nn.Sequential:
    """Over [batch, channel, time, frequency], padded so that only the stride changes the size."""
    padding = (time_dilation * (kernel[0] - stride[0]) // 2, (kernel[1] - stride[1]) // 2)
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, stride, padding, (time_dilation, 1), bias=False),
        nn.BatchNorm2d(outputs),
        nn.ReLU(inplace=True),
    )
