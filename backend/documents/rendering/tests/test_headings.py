import pytest

from .pdf_builders import build_pdf, draw_lines, render_text

BODY_LINES = ["The crew completes each item of the checklist in order."] * 6


def find_headings_above_body(lines, *, font, size):
    def draw_page(canvas):
        canvas.setFont(font, size)
        draw_lines(*lines, y=760)(canvas)
        canvas.setFont("Helvetica", 11)
        draw_lines(*BODY_LINES, y=600)(canvas)

    return render_text(build_pdf(draw_page))["headingLines"]


@pytest.mark.parametrize(("font", "size"), [("Helvetica", 14), ("Helvetica-Bold", 11)])
def test_larger_or_bolder_line_is_a_heading(font, size):
    assert find_headings_above_body(["Engine fire"], font=font, size=size) == [0]


def test_bold_small_print_is_not_a_heading():
    assert find_headings_above_body(["Figure 1"], font="Helvetica-Bold", size=8) == []


def test_contents_entry_is_not_a_heading():
    assert find_headings_above_body(["Engine fire......12"], font="Helvetica-Bold", size=14) == []


def test_bold_paragraph_is_not_a_heading():
    assert find_headings_above_body(["Do not open"] * 4, font="Helvetica-Bold", size=11) == []
