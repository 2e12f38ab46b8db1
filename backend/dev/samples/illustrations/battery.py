"""The diagrams and the video of "Lithium battery fires"."""

import math

from dev.samples.illustrations import colors
from dev.samples.illustrations.canvas import VIDEO_SIZE, Canvas


def draw_runaway_curve() -> Canvas:
    canvas = Canvas("A cell in thermal runaway")
    canvas.draw_box((60, 145, 1140, 830), colors.WHITE)

    def get_y(x: float) -> float:
        return 700 - (x - 150) * 0.17 - 320 / (1 + math.exp((800 - x) / 32))

    curve = [(x, get_y(x)) for x in range(150, 1071, 5)]
    canvas.draw_polygon([*curve, (1070, 740), (150, 740)], "#FEE2E2")
    canvas.draw_line(curve, colors.RED, 9)
    canvas.draw_line([(150, 230), (150, 740), (1070, 740)], colors.STEEL, 4)
    canvas.draw_text((110, 195), "Temperature", 34, colors.SLATE, anchor="lm")
    canvas.draw_text((1030, 785), "Time", 34, colors.SLATE)
    stages = [
        (310, "Hot and\nswollen", 0, -110),
        (600, "Hissing\nand smoke", -20, -110),
        (830, "Flames", -135, 0),
    ]
    for index, (x, label, offset_x, offset_y) in enumerate(stages):
        canvas.draw_badge((x, get_y(x)), str(index + 1), colors.INK)
        canvas.draw_text((x + offset_x, get_y(x) + offset_y), label, 42, is_bold=True)
    return canvas


def create_drill_canvas(title: str, instruction: str) -> Canvas:
    canvas = Canvas(title)
    canvas.draw_box((60, 145, 1140, 830), colors.WHITE)
    canvas.draw_text((600, 760), instruction, 42, colors.SLATE)
    return canvas


def draw_device(canvas: Canvas, x: float, y: float) -> None:
    canvas.draw_box((x - 160, y - 90, x + 160, y + 90), colors.INK)
    canvas.draw_box((x - 142, y - 74, x + 142, y + 74), colors.SLATE, 12)


def draw_extinguish_step() -> Canvas:
    canvas = create_drill_canvas(
        "1  Put out the flames", "Aim at the base. Do not move the device."
    )
    canvas.draw_polygon([(445, 310), (900, 360), (720, 600)], colors.ICE)
    draw_device(canvas, 850, 580)
    for x, y, radius in ((775, 495, 50), (925, 495, 54), (850, 455, 82)):
        canvas.draw_flame((x, y), radius)
    canvas.draw_box((255, 280, 305, 370), colors.SLATE, 8)
    canvas.draw_box((195, 345, 365, 670), colors.RED, 60)
    canvas.draw_box((195, 455, 365, 555), colors.BACKGROUND, 0)
    canvas.draw_text((280, 505), "HALON", 34, is_bold=True)
    canvas.draw_line([(190, 245), (285, 285), (190, 305)], colors.INK, 16)
    canvas.draw_line([(290, 290), (440, 310)], colors.INK, 24)
    return canvas


def draw_cool_step() -> Canvas:
    canvas = create_drill_canvas(
        "2  Cool it with water", "Any non-alcoholic drink will do. Never use ice."
    )
    draw_device(canvas, 680, 580)
    canvas.draw_box((200, 200, 560, 330), colors.ICE, 50)
    canvas.draw_box((540, 240, 640, 290), colors.ICE, 12)
    canvas.draw_box((320, 200, 470, 330), colors.BLUE, 0)
    canvas.draw_text((395, 265), "WATER", 34, colors.WHITE, is_bold=True)
    for x, y, radius in (
        (665, 315, 16),
        (705, 385, 22),
        (645, 420, 20),
        (750, 465, 18),
        (680, 540, 32),
    ):
        canvas.draw_drop((x, y), radius, colors.SKY)
    canvas.draw_box((450, 650, 910, 685), colors.SKY, 17)
    return canvas


def draw_contain_step() -> Canvas:
    canvas = create_drill_canvas(
        "3  Contain it and watch it", "Move it only when cool. Keep it under water."
    )
    canvas.draw_box((190, 220, 690, 680), colors.ORANGE, 44)
    canvas.draw_box((220, 310, 660, 650), colors.WHITE)
    canvas.draw_box((220, 370, 660, 650), colors.SKY)
    canvas.draw_text((440, 266), "CONTAINMENT BAG", 36, colors.WHITE, is_bold=True)
    draw_device(canvas, 440, 525)
    canvas.draw_circle((900, 400), 120, colors.VIOLET)
    canvas.draw_circle((900, 400), 102, colors.WHITE)
    canvas.draw_line([(900, 325), (900, 400), (955, 430)], colors.INK, 12)
    canvas.draw_text((900, 585), "Until landing", 44, is_bold=True)
    return canvas


def draw_cooling_frame(seconds: float) -> Canvas:
    canvas = Canvas("Why cooling matters", VIDEO_SIZE)
    for left, label, is_cooled in ((48, "Not cooled", False), (492, "Cooled with water", True)):
        canvas.draw_box((left, 90, left + 420, 485), colors.WHITE)
        canvas.draw_text((left + 210, 440), label, 32, is_bold=True)
        for index in range(4):
            x = left + 75 + index * 90
            is_heating = index == 0 or not is_cooled
            heat = min(max(seconds / 1.7 - index + 1, 0), 1) if is_heating else 0
            if is_cooled:
                heat *= min(max(2 - seconds / 2, 0), 1)
                for offset in (0, 55):
                    y = 125 + (seconds * 110 + index * 37 + offset) % 110
                    canvas.draw_drop((x + offset / 2 - 14, y), 8, colors.SKY)
            canvas.draw_box((x - 14, 238, x + 14, 256), colors.SLATE, 5)
            canvas.draw_box((x - 36, 250, x + 36, 400), colors.SLATE, 12)
            canvas.draw_box((x - 30, 256, x + 30, 394), colors.ICE, 8)
            if heat > 0.1:
                canvas.draw_box((x - 30, 394 - 138 * heat, x + 30, 394), colors.RED, 6)
            if heat == 1:
                canvas.draw_flame((x, 205), 27 + 3 * math.sin(seconds * 12 + index))
    return canvas
