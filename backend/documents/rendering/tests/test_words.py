import pytest

from .pdf_builders import build_pdf, build_unicode_pdf, draw_lines, edit_page, render_text


@pytest.mark.parametrize(
    ("line", "expected_text"),
    [
        ("LEVER......IDLE", "LEVER IDLE"),
        ("LEVER . . . . . IDLE", "LEVER IDLE"),
        ("LEVER………IDLE", "LEVER IDLE"),
        ("LEVER______IDLE", "LEVER IDLE"),
        ("TEMPERATURE......-10", "TEMPERATURE -10"),
        ("MACH ...... .78", "MACH .78"),
        ("See 8.3.2. V1/VR is 1.5", "See 8.3.2. V1/VR is 1.5"),
    ],
)
def test_leaders_split_words_and_keep_signs_and_decimal_points(line, expected_text):
    assert render_text(build_pdf(draw_lines(line)))["text"] == expected_text


def test_line_end_hyphen_stays_on_its_word():
    pdf = build_pdf(draw_lines("Before take-", "off check"))

    assert render_text(pdf)["text"] == "Before take-\noff check"


@pytest.mark.parametrize(
    ("glyph_texts", "expected_text"),
    [
        pytest.param("\ufb02aps o\ufb00", "flaps off", id="ligatures"),
        pytest.param(["fl", "a", "p"], "flap", id="glyph_of_two_characters"),
        pytest.param("De\u0301collage", "D\u00e9collage", id="combining_accent"),
        pytest.param("10² 1½", "10² 1½", id="superscript_and_fraction"),
        pytest.param("V1離陸する", "V1 離 陸 す る", id="japanese"),
        pytest.param("\u2f08", "\u4eba", id="kangxi_radical"),
        pytest.param("\U00020bb7\U00020bb7A", "\U00020bb7 \U00020bb7 A", id="surrogate_pairs"),
        pytest.param("A\ud800B", "A\ufffdB", id="unpaired_surrogate"),
        pytest.param("A\x00B\x07C", "A B C", id="control_characters"),
        pytest.param("non\u00adstop", "non-stop", id="printed_soft_hyphen"),
        # Presentation forms, drawn from left to right, of the words "door" and "sea".
        pytest.param(
            "\ufeae\ufea4\ufe91 \ufe8f\ufe8e\ufe91",
            "\u0628\u0627\u0628 \u0628\u062d\u0631",
            id="arabic",
        ),
        pytest.param(
            ["\u0645", "\u0644\u0627", "\u0633"],
            "\u0633\u0644\u0627\u0645",
            id="arabic_ligature_mapped_to_its_letters",
        ),
        pytest.param(
            "\ufee1\ufefc\ufeb3", "\u0633\u0644\u0627\u0645", id="arabic_ligature_presentation_form"
        ),
    ],
)
def test_text_is_normalized(glyph_texts, expected_text):
    assert render_text(build_unicode_pdf(glyph_texts))["text"] == expected_text


@pytest.mark.parametrize("page_rotation", [0, 90])
@pytest.mark.parametrize("text_rotation", [0, 90, 180, 270])
def test_rotated_text_is_in_reading_order(page_rotation, text_rotation):
    def draw_page(canvas):
        canvas.translate(300, 400)
        canvas.rotate(text_rotation)
        canvas.drawString(0, -200, "Footer")
        canvas.drawString(0, 0, "Engine")
        canvas.drawString(42, 0, "fire")
        canvas.drawString(0, -15, "Checklist")

    pdf = edit_page(build_pdf(draw_page), rotation=page_rotation)

    assert render_text(pdf)["text"] == "Engine fire\nChecklist\nFooter"


def test_columns_are_read_one_after_another_between_title_and_footer():
    def draw_page(canvas):
        canvas.drawString(100, 40, "Footer")
        draw_lines("Left one", "Left two", "Left three", x=100)(canvas)
        draw_lines("Right one", "Right two", x=350)(canvas)
        canvas.drawString(250, 760, "Title")

    lines = render_text(build_pdf(draw_page))["text"].split("\n")

    body = ["Left one", "Left two", "Left three", "Right one", "Right two"]
    assert lines == ["Title", *body, "Footer"]


def test_checklist_rows_are_not_read_as_columns():
    def draw_page(canvas):
        for y, challenge, response in [(700, "Flaps", "UP"), (685, "Gear", "DOWN")]:
            canvas.drawString(100, y, challenge)
            canvas.drawString(450, y, response)

    assert render_text(build_pdf(draw_page))["text"] == "Flaps UP\nGear DOWN"


def test_superscript_does_not_break_its_line():
    def draw_page(canvas):
        canvas.drawString(100, 700, "Area in km")
        canvas.setFontSize(7)
        canvas.drawString(157.5, 706, "2")
        canvas.setFontSize(12)
        canvas.drawString(165, 700, "at most")

    assert "\n" not in render_text(build_pdf(draw_page))["text"]


@pytest.mark.parametrize("rotation", [0, 90])
def test_table_cells_set_apart_by_character_spacing_are_separate_words(rotation):
    def draw_page(canvas):
        canvas.translate(300, 400)
        canvas.rotate(rotation)
        canvas.drawString(0, 0, "037", charSpace=30)

    assert render_text(build_pdf(draw_page))["text"] == "0 3 7"


def test_letter_spaced_heading_is_one_word():
    pdf = build_pdf(lambda canvas: canvas.drawString(100, 700, "WARNING", charSpace=3))

    assert render_text(pdf)["text"] == "WARNING"
