import io

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image

from documents.rendering.page_image import calculate_image_size
from documents.rendering.png import encode_png
from documents.rendering.quantization import quantize_pixels

from .pdf_builders import build_pdf, draw_lines, get_color, render_image


@pytest.mark.parametrize(
    ("size_points", "expected_size"),
    [
        pytest.param((612, 792), (1700, 2200), id="letter"),
        pytest.param((842, 595), (2200, 1555), id="a4_landscape"),
        pytest.param((420, 595), (1553, 2200), id="a5"),
        pytest.param((842, 1191), (2197, 3108), id="a3"),
        pytest.param((14400, 14400), (4000, 4000), id="pixel_limit"),
        pytest.param((14400, 0.5), (8192, 1), id="edge_limit"),
    ],
)
def test_image_size_follows_the_page_within_the_pixel_limits(size_points, expected_size):
    assert calculate_image_size(*size_points) == expected_size


def test_black_text_uses_four_greys():
    image = render_image(build_pdf(draw_lines("Engine fire on the ground")))

    assert image.getpalette() == [255] * 3 + [170] * 3 + [85] * 3 + [0] * 3


def test_light_shading_behind_text_is_kept():
    def draw_page(canvas):
        canvas.setFillColor("#F2F2F2")
        canvas.rect(90, 690, 200, 25, stroke=0, fill=1)
        canvas.setFillColor("black")
        canvas.drawString(100, 700, "I I I")

    between_letters = get_color(render_image(build_pdf(draw_page)), 105, 704)

    assert between_letters == pytest.approx((0xF2,) * 3, abs=4)


def test_faint_rule_is_kept():
    def draw_page(canvas):
        canvas.setStrokeColor("#DDDDDD")
        canvas.line(100, 400, 500, 400)

    color = get_color(render_image(build_pdf(draw_page)), 300, 400)

    assert color == pytest.approx((0xDD,) * 3, abs=4)


def test_one_small_red_word_among_black_text_stays_red():
    def draw_page(canvas):
        draw_lines(*["The crew completes each item of the checklist."] * 30)(canvas)
        canvas.setFillColor("#C00000")
        canvas.setFontSize(6)
        canvas.drawString(100, 100, "OFF")

    pixels = np.asarray(render_image(build_pdf(draw_page)).convert("RGB"))[1800:].reshape(-1, 3)

    assert pixels[pixels[:, 1].argmin()].tolist() == pytest.approx([0xC0, 0, 0], abs=40)


def test_form_field_value_is_drawn():
    def build_form(value):
        return build_pdf(lambda canvas: canvas.acroForm.textfield(name="tail", value=value))

    assert render_image(build_form("N123AB")).tobytes() != render_image(build_form("")).tobytes()


def test_gradient_of_more_than_256_colors_stays_close_to_the_original():
    red, blue = np.mgrid[0:256:0.5, 0:256:0.5].astype(np.uint32)

    indexes, palette = quantize_pixels(0xFF008000 | red << 16 | blue)

    original = np.dstack([red, np.full_like(red, 0x80), blue]).astype(int)
    assert np.abs(palette[indexes] - original).mean() < 5


@settings(max_examples=25)
@given(width=st.integers(1, 60), height=st.integers(1, 60))
def test_quantize_pixels_fits_noise_of_any_size_into_256_colors(width, height):
    pixels = np.random.default_rng(0).integers(1 << 24, size=(height, width), dtype=np.uint32)

    indexes, palette = quantize_pixels(pixels | 0xFF000000)

    assert indexes.shape == (height, width)
    assert indexes.max() < len(palette) <= 256


@settings(max_examples=50)
@given(width=st.integers(1, 20), color_count=st.sampled_from([4, 5, 16, 17, 256]))
def test_encode_png_round_trips_at_every_bit_depth(width, color_count):
    generator = np.random.default_rng(0)
    palette = generator.integers(256, size=(color_count, 3), dtype=np.uint8)
    indexes = generator.integers(color_count, size=(9, width), dtype=np.uint8)

    image = Image.open(io.BytesIO(encode_png(indexes, palette)))

    assert np.array_equal(image.convert("RGB"), palette[indexes])
