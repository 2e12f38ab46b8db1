"""A drawing surface with antialiased shapes, in the app's colours and typeface."""

from collections.abc import Sequence
from functools import cache
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from dev.samples.illustrations.colors import AMBER, BACKGROUND, INK, ORANGE, SLATE, WHITE

Point = tuple[float, float]
Box = tuple[float, float, float, float]

SUPERSAMPLING_FACTOR = 2
DIAGRAM_SIZE = (1200, 900)
VIDEO_SIZE = (960, 540)
FONT_DIRECTORY = Path(__file__).resolve().parents[4] / "node_modules/@expo-google-fonts/inter"


@cache
def load_font(size: int, is_bold: bool) -> ImageFont.FreeTypeFont:
    weight = "700Bold" if is_bold else "500Medium"
    path = FONT_DIRECTORY / weight / f"Inter_{weight}.ttf"
    return ImageFont.truetype(path, size * SUPERSAMPLING_FACTOR)


def scale_points(points: Sequence[Point]) -> list[Point]:
    return [(x * SUPERSAMPLING_FACTOR, y * SUPERSAMPLING_FACTOR) for x, y in points]


class Canvas:
    def __init__(self, title: str, size: tuple[int, int] = DIAGRAM_SIZE) -> None:
        width, height = size
        pixel_size = (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR)
        self.image = Image.new("RGB", pixel_size, BACKGROUND)
        self.context = ImageDraw.Draw(self.image)
        self.draw_text((width / 20, height / 11), title, width // 24, is_bold=True, anchor="lm")
        notice = "Larkspur Air · Sample. Not for operational use"
        self.draw_text((width / 20, height - 30), notice, width // 54, SLATE, anchor="lm")

    def draw_text(
        self,
        point: Point,
        text: str,
        size: int,
        color: str = INK,
        *,
        is_bold: bool = False,
        anchor: str = "mm",
    ) -> None:
        font = load_font(size, is_bold)
        align = "center" if anchor == "mm" else "left"
        [position] = scale_points([point])
        self.context.text(position, text, color, font, anchor, spacing=size // 2, align=align)

    def draw_box(self, box: Box, color: str, radius: float = 24) -> None:
        corners = scale_points([box[:2], box[2:]])
        self.context.rounded_rectangle(corners, radius * SUPERSAMPLING_FACTOR, color)

    def draw_circle(self, center: Point, radius: float, color: str) -> None:
        self.context.circle(scale_points([center])[0], radius * SUPERSAMPLING_FACTOR, color)

    def draw_polygon(self, points: Sequence[Point], color: str) -> None:
        self.context.polygon(scale_points(points), color)

    def draw_line(self, points: Sequence[Point], color: str, width: int = 5) -> None:
        self.context.line(scale_points(points), color, width * SUPERSAMPLING_FACTOR, "curve")
        for end in (points[0], points[-1]):
            self.draw_circle(end, width / 2, color)

    def draw_drop(self, center: Point, radius: float, color: str) -> None:
        """Draw a teardrop that points up: a drop of fluid, or a flame."""
        x, y = center
        self.draw_circle(center, radius, color)
        tangent_x, tangent_y = radius * 0.866, y - radius / 2
        tip = (x, y - 2 * radius)
        self.draw_polygon([tip, (x + tangent_x, tangent_y), (x - tangent_x, tangent_y)], color)

    def draw_flame(self, center: Point, radius: float) -> None:
        x, y = center
        self.draw_drop(center, radius, ORANGE)
        self.draw_drop((x, y + radius * 0.4), radius * 0.55, AMBER)

    def draw_badge(self, center: Point, label: str, color: str) -> None:
        self.draw_circle(center, 36, WHITE)
        self.draw_circle(center, 31, color)
        self.draw_text(center, label, 36, WHITE, is_bold=True)

    def render_image(self) -> Image.Image:
        return self.image.reduce(SUPERSAMPLING_FACTOR)
