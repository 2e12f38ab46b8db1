"""Reduces a page to a palette of at most 256 colours."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image


def quantize_pixels(pixels: NDArray[np.uint8]) -> tuple[NDArray[np.uint8], NDArray[np.uint8]]:
    """Return the palette index of each BGRx pixel, and the palette as rows of RGB."""
    height, width, _ = pixels.shape
    image = Image.frombytes("RGB", (width, height), pixels.tobytes(), "raw", "BGRX")
    quantized = image.quantize(256, Image.Quantize.FASTOCTREE)
    return np.asarray(quantized), np.array(quantized.getpalette(), dtype=np.uint8).reshape(-1, 3)
