"""Vector figures of the sample manuals, by the name that a [figure] block gives."""

import math
from collections.abc import Callable

from reportlab.graphics.shapes import (
    Circle,
    Drawing,
    Ellipse,
    Line,
    Polygon,
    PolyLine,
    Rect,
    String,
)
from reportlab.lib.colors import Color, white

from dev.samples.styles import (
    AMBER,
    BLUE,
    BOLD_FONT,
    GREEN,
    GREY,
    INK,
    LIGHT_GREY,
    NAVY,
    RED,
    REGULAR_FONT,
)

FIGURE_WIDTH = 358


def add_label(drawing: Drawing, x: float, y: float, text: str, color: Color = INK) -> None:
    font_name = REGULAR_FONT if color is INK else BOLD_FONT
    drawing.add(
        String(x, y, text, fontName=font_name, fontSize=9, fillColor=color, textAnchor="middle")
    )


def draw_profile(waypoints: list[tuple[int, int, str, Color]], runway_x: int) -> Drawing:
    drawing = Drawing(FIGURE_WIDTH, 150)
    drawing.add(Line(0, 12, FIGURE_WIDTH, 12, strokeColor=GREY))
    drawing.add(Rect(runway_x, 8, 80, 5, fillColor=INK, strokeColor=None))
    path = [coordinate for x, y, _, _ in waypoints for coordinate in (x, y)]
    drawing.add(PolyLine(path, strokeColor=BLUE, strokeWidth=2))
    for x, y, text, color in waypoints:
        drawing.add(Line(x, y, x, y + 20, strokeColor=GREY, strokeWidth=0.5))
        drawing.add(Circle(x, y, 4, fillColor=color, strokeColor=white))
        add_label(drawing, x, y + 24, text, color)
    return drawing


def draw_approach_profile() -> Drawing:
    return draw_profile(
        [
            (36, 112, "Flaps 2, 180 kt", NAVY),
            (118, 88, "Gear down", NAVY),
            (192, 60, "1,000 ft: configured", AMBER),
            (256, 36, "500 ft: stable", GREEN),
            (316, 14, "Touchdown", NAVY),
        ],
        runway_x=278,
    )


def draw_takeoff_profile() -> Drawing:
    return draw_profile(
        [
            (30, 14, "V1", RED),
            (70, 14, "VR", NAVY),
            (124, 38, "Gear up", NAVY),
            (214, 84, "1,000 ft: climb thrust", AMBER),
            (320, 108, "Flaps up", GREEN),
        ],
        runway_x=0,
    )


def draw_organization_chart() -> Drawing:
    drawing = Drawing(FIGURE_WIDTH, 112)
    boxes = [(179, 84, 130, "Accountable Manager", NAVY), (306, 84, 92, "Safety Manager", GREEN)]
    drawing.add(PolyLine([179, 56, 179, 96, 306, 96], strokeColor=GREY))
    for index, title in enumerate(["Flight Operations", "Crew Training", "Cabin", "Ground"]):
        x = 44 + index * 90
        drawing.add(PolyLine([x, 20, x, 56, 179, 56], strokeColor=GREY))
        boxes.append((x, 10, 84, title, BLUE))
    for x, y, width, title, color in boxes:
        drawing.add(
            Rect(x - width / 2, y, width, 24, rx=4, ry=4, fillColor=color, strokeColor=None)
        )
        add_label(drawing, x, y + 9, title, white)
    return drawing


def draw_wind_components() -> Drawing:
    drawing = Drawing(FIGURE_WIDTH, 172)
    origin_x, origin_y, points_per_knot = 104, 18, 3.5
    for knots in (10, 20, 30, 40):
        arc = []
        for degrees in range(0, 91, 5):
            arc.append(origin_x + knots * points_per_knot * math.sin(math.radians(degrees)))
            arc.append(origin_y + knots * points_per_knot * math.cos(math.radians(degrees)))
        drawing.add(PolyLine(arc, strokeColor=GREY, strokeWidth=0.6))
        add_label(drawing, origin_x + knots * points_per_knot, 5, str(knots))
        add_label(drawing, origin_x - 11, origin_y + knots * points_per_knot - 3, str(knots))
    drawing.add(PolyLine([origin_x, 168, origin_x, origin_y, 256, origin_y], strokeColor=INK))
    drawing.add(Line(origin_x, origin_y, 156.5, 109, strokeColor=BLUE, strokeWidth=2))
    drawing.add(PolyLine([origin_x, 109, 156.5, 109, 156.5, origin_y], strokeColor=RED))
    add_label(drawing, 46, 106, "Headwind, kt")
    add_label(drawing, 294, 15, "Crosswind, kt")
    add_label(drawing, 272, 128, "30 kt, 30° off the runway", BLUE)
    add_label(drawing, 280, 114, "gives 15 kt across", RED)
    return drawing


def draw_exit_plan() -> Drawing:
    drawing = Drawing(FIGURE_WIDTH, 124)
    for outline in (
        [150, 62, 205, 122, 225, 122, 205, 62, 225, 2, 205, 2],
        [306, 62, 338, 98, 350, 98, 338, 62, 350, 26, 338, 26],
    ):
        drawing.add(Polygon(outline, fillColor=LIGHT_GREY, strokeColor=GREY))
    drawing.add(Ellipse(179, 62, 172, 18, fillColor=white, strokeColor=INK))
    for x, name in ((70, "1"), (182, "2"), (284, "3")):
        for y, side in ((72, "R"), (36, "L")):
            drawing.add(Rect(x - 12, y, 24, 16, fillColor=GREEN, strokeColor=None))
            add_label(drawing, x, y + 5, f"{side}{name}", white)
    return drawing


FIGURES: dict[str, Callable[[], Drawing]] = {
    "approach-profile": draw_approach_profile,
    "exit-plan": draw_exit_plan,
    "organization-chart": draw_organization_chart,
    "takeoff-profile": draw_takeoff_profile,
    "wind-components": draw_wind_components,
}
