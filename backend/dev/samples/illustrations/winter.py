"""The diagrams and the video of "Winter operations"."""

import math

from dev.samples.illustrations import colors
from dev.samples.illustrations.canvas import VIDEO_SIZE, Canvas, Point

# The right half of an airliner seen from above, nose up, in half wingspans.
FUSELAGE = [
    (0.11 * math.sin(step / 6.4), -0.72 - 0.28 * math.cos(step / 6.4)) for step in range(11)
]
FUSELAGE += [(0.11, 0.5), (0.09, 0.72), (0.025, 1)]
WING = [(0.1, -0.28), (0.98, 0.2), (1, 0.31), (0.36, 0.12), (0.1, 0.12)]
STABILIZER = [(0.05, 0.7), (0.38, 0.93), (0.38, 1), (0.03, 0.92)]
ENGINE = [(0.28, -0.34), (0.4, -0.34), (0.41, -0.25), (0.38, -0.1), (0.3, -0.1), (0.27, -0.25)]
WINDSCREEN = [(0, -0.89), (0.05, -0.875), (0.075, -0.81), (0.04, -0.835), (0, -0.845)]


def draw_mirrored(
    canvas: Canvas, half: list[Point], center: Point, scale: float, color: str
) -> None:
    for side in (-1, 1):
        points = [(center[0] + side * x * scale, center[1] + y * scale) for x, y in half]
        canvas.draw_polygon(points, color)


def clip_surface(surface: list[Point], fraction: float) -> list[Point]:
    """Return the part of `surface` from its root to `fraction` of its span."""
    root_x, tip_x = surface[0][0], max(x for x, _ in surface)
    limit = root_x + (tip_x - root_x) * fraction
    points = []
    for (x, y), (next_x, next_y) in zip(surface, [*surface[1:], surface[0]], strict=True):
        if x <= limit:
            points.append((x, y))
        if (x <= limit) != (next_x <= limit):
            points.append((limit, y + (next_y - y) * (limit - x) / (next_x - x)))
    return points


def draw_aircraft(
    canvas: Canvas, center: Point, scale: float, coats: list[tuple[str, float]]
) -> None:
    """`coats` gives each colour of the wings and tail, and the fraction of the span it covers."""
    draw_mirrored(canvas, ENGINE, center, scale, colors.SLATE)
    for color, fraction in coats:
        for surface in (WING, STABILIZER):
            draw_mirrored(canvas, clip_surface(surface, fraction), center, scale, color)
    draw_mirrored(canvas, [*FUSELAGE, (0, 1)], center, scale, colors.BORDER)
    draw_mirrored(canvas, WINDSCREEN, center, scale, colors.INK)
    draw_mirrored(canvas, [(0, 0.6), (0.016, 0.8), (0, 1.03)], center, scale, colors.SLATE)


def get_wing_point(chord_fraction: float, top: float, *, side: int = -1) -> Point:
    """Return a point of a cambered NACA section. `side` is -1 above and 1 below."""
    x = chord_fraction
    thickness = 0.2969 * x**0.5 - 0.126 * x - 0.3516 * x**2 + 0.2843 * x**3 - 0.1036 * x**4
    return 280 + 620 * x, top + 225 + 45 * x - 70 * x * (1 - x) + side * 400 * thickness


def draw_wing_panel(canvas: Canvas, top: float, label: str, *, has_frost: bool) -> None:
    canvas.draw_box((60, top, 1140, top + 330), colors.WHITE)
    color = colors.RED if has_frost else colors.GREEN
    canvas.draw_text((100, top + 48), label, 40, color, is_bold=True, anchor="lm")
    for offset in (0, 30):
        line = []
        for x in range(100, 1101, 10):
            is_separated = has_frost and x > 450
            rise = 52 if is_separated else 52 * math.exp(-(((x - 450) / 250) ** 2))
            downwash = 0 if has_frost else 50 / (1 + math.exp((800 - x) / 120))
            line.append((x, top + 200 - offset - rise + downwash))
        canvas.draw_line(line, colors.SKY)
    canvas.draw_line(
        [(x, top + 262 + 45 * math.tanh((x - 100) / 400)) for x in range(100, 1101, 10)], colors.SKY
    )
    fractions = [(step / 60) ** 2 for step in range(61)]
    upper = [get_wing_point(x, top) for x in fractions]
    lower = [get_wing_point(x, top, side=1) for x in reversed(fractions)]
    canvas.draw_polygon(upper + lower, colors.SLATE)
    if has_frost:
        for step in range(22):
            canvas.draw_circle(get_wing_point(step / 50, top), 6 + step * 7 % 4, colors.FROST)
        for x, y, radius in ((730, 192, 22), (835, 205, 33), (960, 216, 44), (1075, 220, 36)):
            angles = [step / 6 for step in range(70)]
            spiral = [
                (x + radius * a / 12 * math.cos(a), top + y + radius * a / 12 * math.sin(a))
                for a in angles
            ]
            canvas.draw_line(spiral, colors.RED)


def draw_wing_airflow() -> Canvas:
    canvas = Canvas("What frost does to a wing")
    draw_wing_panel(canvas, 145, "Clean: the air follows the surface", has_frost=False)
    draw_wing_panel(canvas, 500, "Frost: the air separates early", has_frost=True)
    return canvas


def draw_critical_surfaces() -> Canvas:
    canvas = Canvas("Critical surfaces")
    canvas.draw_box((60, 145, 1140, 830), colors.WHITE)
    draw_aircraft(canvas, (405, 485), 305, [(colors.BLUE, 1)])
    parts = [
        ("Probes", 460, 240),
        ("Engine inlets", 555, 365),
        ("Wings", 625, 515),
        ("Tail", 545, 745),
    ]
    for index, (label, x, y) in enumerate(parts):
        canvas.draw_badge((x, y), str(index + 1), colors.VIOLET)
        canvas.draw_badge((790, 320 + index * 110), str(index + 1), colors.VIOLET)
        canvas.draw_text((845, 320 + index * 110), label, 42, anchor="lm")
    return canvas


def draw_fluid_types() -> Canvas:
    canvas = Canvas("Know the fluid by its colour")
    fluids = [
        ("Type I", "Orange, hot\nRemoves ice", colors.ORANGE, 1),
        ("Type II", "Yellow, thick\nProtects", colors.AMBER, 3),
        ("Type IV", "Green, thick\nProtects longest", colors.GREEN, 4),
    ]
    for index, (name, description, color, protection_level) in enumerate(fluids):
        x = 230 + index * 370
        canvas.draw_box((x - 170, 145, x + 170, 830), colors.WHITE)
        canvas.draw_drop((x, 350), 78, color)
        canvas.draw_text((x, 500), name, 52, is_bold=True)
        canvas.draw_text((x, 605), description, 36, colors.SLATE)
        for level in range(4):
            left = x - 134 + level * 69
            level_color = color if level < protection_level else colors.BACKGROUND
            canvas.draw_box((left, 715, left + 61, 740), level_color, 8)
        canvas.draw_text((x, 780), "Holdover time", 30, colors.SLATE)
    return canvas


def draw_holdover_timeline() -> Canvas:
    canvas = Canvas("When the holdover time starts")
    canvas.draw_box((60, 145, 1140, 830), colors.WHITE)
    bars = [
        (110, 400, 220, "1  De-ice", colors.ORANGE),
        (450, 760, 350, "2  Anti-ice", colors.GREEN),
        (450, 1090, 480, "Holdover time", colors.VIOLET),
    ]
    canvas.draw_line([(110, 650), (1090, 650)], colors.STEEL)
    for left, right, top, label, color in bars:
        canvas.draw_box((left, top, right, top + 100), color, 18)
        canvas.draw_text(((left + right) / 2, top + 50), label, 44, colors.WHITE, is_bold=True)
    for x, label in ((450, "Start the clock"), (960, "Take off")):
        canvas.draw_line([(x, 595), (x, 650)], colors.INK)
        canvas.draw_circle((x, 650), 15, colors.INK)
        canvas.draw_text((x, 720), label, 42, is_bold=True)
    return canvas


def draw_runway_codes() -> Canvas:
    canvas = Canvas("Runway condition codes")
    canvas.draw_box((60, 145, 1140, 830), colors.WHITE)
    surfaces = ["Dry", "Wet or frost", "Cold packed snow", "Dry or wet snow", "Slush", "Ice"]
    bar_colors = [colors.GREEN, colors.GREEN, "#CA8A04", "#CA8A04", colors.ORANGE, colors.RED]
    canvas.draw_text((570, 195), "Relative landing distance", 32, colors.SLATE, anchor="lm")
    for index, (surface, color) in enumerate(zip(surfaces, bar_colors, strict=True)):
        y = 275 + index * 98
        canvas.draw_badge((130, y), str(6 - index), color)
        canvas.draw_text((185, y), surface, 40, anchor="lm")
        canvas.draw_box((570, y - 26, 770 + index * 65, y + 26), color, 12)
    return canvas


def draw_deicing_frame(seconds: float) -> Canvas:
    canvas = Canvas("Two-step de-icing", VIDEO_SIZE)
    canvas.draw_box((48, 90, 912, 485), colors.WHITE)
    steps = [
        ("De-ice with Type I", colors.ORANGE, 0.5),
        ("Anti-ice with Type IV", colors.GREEN, 4),
    ]
    coats = [(colors.FROST, 1.0)]
    for index, (label, color, start) in enumerate(steps):
        y, has_started = 165 + index * 85, seconds > start
        if has_started:
            coats.append((color, min((seconds - start) / 3, 1)))
        canvas.draw_badge((525, y), str(index + 1), color if has_started else colors.BORDER)
        canvas.draw_text(
            (575, y), label, 30, colors.INK if has_started else colors.STEEL, anchor="lm"
        )
    draw_aircraft(canvas, (265, 285), 175, coats)
    elapsed_seconds = int(max(seconds - 4, 0) * 30)
    canvas.draw_box((490, 320, 880, 455), colors.VIOLET if seconds > 4 else colors.STEEL)
    canvas.draw_text((520, 355), "Holdover time used", 26, colors.WHITE, anchor="lm")
    clock = f"{elapsed_seconds // 60:02}:{elapsed_seconds % 60:02}"
    canvas.draw_text((520, 410), clock, 54, colors.WHITE, is_bold=True, anchor="lm")
    return canvas
