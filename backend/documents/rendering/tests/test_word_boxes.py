import numpy as np
import pytest

from .pdf_builders import (
    build_pdf,
    draw_lines,
    edit_page,
    get_word_boxes,
    render_image,
    render_text,
)


def find_ink_box(image):
    rows, columns = np.nonzero(np.asarray(image.convert("L")) < 128)
    corners = np.array([columns.min(), rows.min(), columns.max(), rows.max()])
    return (corners / [*image.size, *image.size]).tolist()


@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
@pytest.mark.parametrize(
    "page_boxes",
    [
        pytest.param({}, id="default"),
        pytest.param({"crop_box": (50, 300, 450, 780)}, id="crop_box"),
        pytest.param({"media_box": (-120, 200, 400, 900)}, id="offset_media_box"),
        pytest.param({"crop_box": (50, 300, 900, 1200)}, id="crop_box_beyond_media_box"),
    ],
)
def test_word_box_lies_on_the_printed_word(rotation, page_boxes):
    pdf = edit_page(build_pdf(draw_lines("Hydraulics")), rotation=rotation, **page_boxes)

    assert render_text(pdf)["boxes"] == pytest.approx(find_ink_box(render_image(pdf)), abs=0.01)


def test_words_outside_the_crop_box_are_omitted():
    def draw_page(canvas):
        canvas.drawString(100, 700, "Visible")
        canvas.drawString(100, 20, "Printer mark")

    pdf = edit_page(build_pdf(draw_page), crop_box=(0, 100, 600, 800))

    assert render_text(pdf)["text"] == "Visible"


def test_words_beside_a_dot_leader_have_boxes_without_it():
    with_leader = get_word_boxes(render_text(build_pdf(draw_lines("LEVER......IDLE"))))
    # In Helvetica, a space is as wide as a dot.
    with_spaces = get_word_boxes(render_text(build_pdf(draw_lines("LEVER      IDLE"))))

    assert with_leader == with_spaces


def test_each_half_of_a_hyphenated_word_has_a_box_on_its_own_line():
    page_text = render_text(build_pdf(draw_lines("Before take-", "off check")))

    boxes = dict(get_word_boxes(page_text))
    assert boxes["take-"][1] == boxes["Before"][1]
    assert boxes["off"][1] == boxes["check"][1]


def test_form_field_value_has_a_box_inside_the_field():
    def draw_page(canvas):
        canvas.acroForm.textfield(name="tail", value="N123AB", x=300, y=400, width=120, height=24)

    [(word, (left, top, right, bottom))] = get_word_boxes(render_text(build_pdf(draw_page)))

    assert word == "N123AB"
    assert 300 / 600 <= left < right <= 420 / 600
    assert 376 / 800 <= top < bottom <= 400 / 800
