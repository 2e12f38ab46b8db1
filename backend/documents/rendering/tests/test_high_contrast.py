import colorsys

import numpy as np
import pytest

from documents.rendering.high_contrast import convert_to_high_contrast

from .pdf_builders import build_pdf, get_color, render_image

SWATCHES = {
    "black": "#000000",
    "white": "#FFFFFF",
    "red": "#FF0000",
    "dark_red": "#C00000",
    "link_blue": "#0000EE",
    "office_blue": "#0563C1",
    "green": "#008000",
    "amber": "#FFBF00",
    "yellow": "#FFFF00",
}


@pytest.fixture(scope="module")
def colors():
    """The colour of each swatch on a page whose palette chunk was swapped."""

    def draw_page(canvas):
        for index, color in enumerate(SWATCHES.values()):
            canvas.setFillColor(color)
            canvas.rect(50 * index, 400, 50, 50, stroke=0, fill=1)

    image = render_image(build_pdf(draw_page), is_high_contrast=True)
    return {name: get_color(image, 50 * index + 25, 425) for index, name in enumerate(SWATCHES)}


def calculate_contrast(first_color, second_color):
    """The WCAG 2 contrast ratio."""
    encoded = np.array([first_color, second_color]) / 255
    linear = np.where(encoded <= 0.04045, encoded / 12.92, ((encoded + 0.055) / 1.055) ** 2.4)
    luminances = linear @ [0.2126, 0.7152, 0.0722] + 0.05
    return luminances.max() / luminances.min()


def test_white_paper_becomes_near_black(colors):
    assert colors["white"] == (13, 13, 13)


@pytest.mark.parametrize(
    ("name", "expected_hue"),
    [("red", 0), ("dark_red", 0), ("amber", 45), ("yellow", 60), ("green", 120)],
)
def test_signal_color_keeps_its_hue(colors, name, expected_hue):
    hue, saturation, _ = colorsys.rgb_to_hsv(*colors[name])

    assert hue * 360 == pytest.approx(expected_hue, abs=10)
    assert saturation > 0.5


@pytest.mark.parametrize(
    ("text", "background", "min_contrast"),
    [
        ("black", "white", 15),
        ("link_blue", "white", 7),
        ("office_blue", "white", 4.5),
        ("red", "white", 4.5),
        ("green", "white", 4.5),
        ("black", "yellow", 6),
        ("black", "amber", 6),
        ("white", "red", 4.5),
    ],
)
def test_text_stays_readable(colors, text, background, min_contrast):
    assert calculate_contrast(colors[text], colors[background]) >= min_contrast


def test_yellow_highlight_is_distinct_from_paper(colors):
    assert calculate_contrast(colors["yellow"], colors["white"]) > 2


def convert_grey_ramp():
    greys = np.arange(0, 256, 5, dtype=np.uint8).repeat(3).reshape(-1, 3)
    return convert_to_high_contrast(greys).astype(int)


def test_greys_stay_neutral():
    assert np.ptp(convert_grey_ramp(), axis=1).max() == 0


def test_greys_reverse_their_order():
    assert (np.diff(convert_grey_ramp()[:, 0]) < 0).all()
