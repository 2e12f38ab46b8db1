"""Converts PDF user space to fractions of the displayed page, origin top left."""

from dataclasses import dataclass

import numpy as np
import pypdfium2 as pdfium
from numpy.typing import ArrayLike, NDArray

# One ten-thousandth of a page is a fifth of a pixel.
COORDINATE_DECIMAL_COUNT = 4


@dataclass(frozen=True)
class PageGeometry:
    """`bounds` is the visible area (left, bottom, right, top); `rotation` is in degrees."""

    bounds: tuple[float, float, float, float]
    rotation: int

    @classmethod
    def from_page(cls, page: pdfium.PdfPage) -> "PageGeometry":
        return cls(bounds=page.get_bbox(), rotation=page.get_rotation())

    def convert_boxes(self, user_boxes: ArrayLike) -> NDArray[np.float64]:
        """Convert rows of two opposite corners (x, y, x, y) to [left, top, right, bottom].

        The result is clipped to the page, so a box outside it has no area.
        """
        corners = np.nan_to_num(np.asarray(user_boxes, dtype=np.float64)).reshape(-1, 2, 2)
        left, bottom, right, top = self.bounds
        x = (corners[..., 0] - left) / (right - left)
        y = (top - corners[..., 1]) / (top - bottom)
        for _ in range(self.rotation // 90):
            x, y = 1 - y, x
        boxes = np.column_stack([x.min(axis=1), y.min(axis=1), x.max(axis=1), y.max(axis=1)])
        return boxes.clip(0, 1).round(COORDINATE_DECIMAL_COUNT)

    def convert_top(self, x: float | None, y: float | None) -> float:
        """Return the displayed vertical position of a point; 0 if its coordinate is missing."""
        coordinate = x if self.rotation in (90, 270) else y
        if coordinate is None:
            return 0.0
        return float(self.convert_boxes([coordinate] * 4)[0, 1])
