"""Derives the dark palette of a page by inverting OKLab lightness and keeping hue.

RGB inversion would turn red into cyan, and HSL inversion would put white text on pure yellow.
"""

import numpy as np
from numpy.typing import NDArray

Colors = NDArray[np.float64]

LINEAR_RGB_TO_LMS = np.array(
    [
        [0.4122214708, 0.5363325363, 0.0514459929],
        [0.2119034982, 0.6806995451, 0.1073969566],
        [0.0883024619, 0.2817188376, 0.6299787005],
    ]
).T
LMS_ROOT_TO_OKLAB = np.array(
    [
        [0.2104542553, 0.7936177850, -0.0040720468],
        [1.9779984951, -2.4285922050, 0.4505937099],
        [0.0259040371, 0.7827717662, -0.8086757660],
    ]
).T
LMS_TO_LINEAR_RGB = np.linalg.inv(LINEAR_RGB_TO_LMS)
OKLAB_TO_LMS_ROOT = np.linalg.inv(LMS_ROOT_TO_OKLAB)

# Black becomes #E8E8E8 and white #0D0D0D. The curve is raised in the middle, where a straight line
# would leave red (0.63) and blue (0.45) text under a contrast of 4.5 on the dark paper.
SOURCE_LIGHTNESS = (0.0, 0.45, 0.63, 0.9, 1.0)
TARGET_LIGHTNESS = (0.931, 0.74, 0.64, 0.32, 0.159)

# Yellow is almost as light as paper and would become black, so saturated colours have a floor.
SATURATED_CHROMA = 0.16
SATURATED_MIN_LIGHTNESS = 0.42

CHROMA_FACTORS = np.linspace(1, 0, 33)
GAMUT_TOLERANCE = 1e-4


def convert_to_high_contrast(palette: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Map rows of sRGB to their high-contrast colours."""
    colors = _convert_srgb_to_oklab(palette)
    chroma = np.hypot(colors[:, 1], colors[:, 2])
    min_lightness = np.interp(
        chroma, (0, SATURATED_CHROMA), (TARGET_LIGHTNESS[-1], SATURATED_MIN_LIGHTNESS)
    )
    inverted_lightness = np.interp(colors[:, 0], SOURCE_LIGHTNESS, TARGET_LIGHTNESS)
    colors[:, 0] = np.maximum(inverted_lightness, min_lightness)
    return _encode_srgb(_fit_to_gamut(colors))


def _convert_srgb_to_oklab(palette: NDArray[np.uint8]) -> Colors:
    encoded = palette / 255
    linear = np.where(encoded <= 0.04045, encoded / 12.92, ((encoded + 0.055) / 1.055) ** 2.4)
    return np.cbrt(linear @ LINEAR_RGB_TO_LMS) @ LMS_ROOT_TO_OKLAB


def _fit_to_gamut(colors: Colors) -> Colors:
    """Return linear RGB at the highest chroma that sRGB holds. Clipping would shift the hue."""
    factors = np.column_stack([np.ones_like(CHROMA_FACTORS), CHROMA_FACTORS, CHROMA_FACTORS])
    candidates = ((colors[:, np.newaxis] * factors) @ OKLAB_TO_LMS_ROOT) ** 3 @ LMS_TO_LINEAR_RGB
    is_in_gamut = (np.abs(candidates - 0.5) <= 0.5 + GAMUT_TOLERANCE).all(axis=2)
    return candidates[np.arange(len(colors)), is_in_gamut.argmax(axis=1)].clip(0, 1)


def _encode_srgb(linear: Colors) -> NDArray[np.uint8]:
    encoded = np.where(linear <= 0.0031308, linear * 12.92, 1.055 * linear ** (1 / 2.4) - 0.055)
    return np.rint(encoded * 255).astype(np.uint8)
