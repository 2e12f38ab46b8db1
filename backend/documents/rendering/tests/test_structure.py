import pytest

from documents.rendering import inspect_pdf

from .pdf_builders import build_pdf, build_raw_pdf, draw_lines, edit_page, render_text


def build_linked_pdf(**destination):
    def draw_contents(canvas):
        canvas.linkRect("", "target", (60, 600, 300, 640))
        canvas.linkURL("https://example.com", (60, 500, 300, 540))

    return build_pdf(draw_contents, lambda canvas: canvas.bookmarkPage("target", **destination))


def build_outline_pdf(*bookmarks):
    """The bookmarks are objects 5 and up; object 3 is the only page."""
    return build_raw_pdf(
        "<< /Type /Catalog /Pages 2 0 R /Outlines 4 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] >>",
        "<< /First 5 0 R >>",
        *bookmarks,
    )


def read_titles(pdf):
    return [entry["title"] for entry in inspect_pdf(pdf).outline]


def test_labels_follow_the_page_label_ranges():
    pdf = build_pdf(
        lambda canvas: canvas.addPageLabel(0, style="ROMAN_LOWER", start=3),
        draw_lines(),
        lambda canvas: canvas.addPageLabel(2, style="ARABIC", start=12, prefix="3-"),
    )

    assert inspect_pdf(pdf).labels == ["iii", "iv", "3-12"]


def test_labels_default_to_page_numbers():
    assert inspect_pdf(build_pdf(draw_lines(), draw_lines())).labels == ["1", "2"]


def test_outline_has_levels_pages_and_positions():
    def draw_chapter(canvas):
        canvas.bookmarkPage("chapter")
        canvas.addOutlineEntry("Emergencies", "chapter", level=0)

    def draw_section(canvas):
        canvas.bookmarkPage("section", fit="XYZ", left=0, top=600)
        canvas.addOutlineEntry("Décollage\r\n interrompu", "section", level=1)

    assert inspect_pdf(build_pdf(draw_chapter, draw_section)).outline == [
        {"title": "Emergencies", "level": 0, "page": 1, "top": 0},
        {"title": "Décollage interrompu", "level": 1, "page": 2, "top": 0.25},
    ]


def test_bookmark_without_a_target_takes_that_of_its_first_child():
    pdf = build_outline_pdf(
        "<< /Title (Part A) /First 6 0 R >>", "<< /Title (General) /Dest [3 0 R /FitH 400] >>"
    )

    assert inspect_pdf(pdf).outline[0] == {"title": "Part A", "level": 0, "page": 1, "top": 0.5}


def test_bookmark_into_another_file_is_omitted():
    pdf = build_outline_pdf(
        "<< /Title (Other) /A << /S /GoToR /F (other.pdf) /D [0 /Fit] >> /Next 6 0 R >>",
        "<< /Title (Own) /A << /S /GoTo /D [3 0 R /Fit] >> >>",
    )

    assert read_titles(pdf) == ["Own"]


def test_circular_outline_is_read_once():
    pdf = build_outline_pdf("<< /Title (General) /Dest [3 0 R /Fit] /Next 5 0 R >>")

    assert read_titles(pdf) == ["General"]


@pytest.mark.parametrize(
    ("destination", "expected_top"),
    [
        ({"fit": "Fit"}, 0),
        ({"fit": "XYZ", "left": 0, "top": 200}, 0.75),
        ({"fit": "XYZ"}, 0),
        ({"fit": "FitH", "top": 600}, 0.25),
        ({"fit": "FitR", "left": 10, "bottom": 100, "right": 200, "top": 400}, 0.5),
    ],
)
def test_links_hold_only_internal_targets(destination, expected_top):
    assert render_text(build_linked_pdf(**destination))["links"] == [
        {"box": [0.1, 0.2, 0.5, 0.25], "page": 2, "top": expected_top}
    ]


def test_link_position_follows_the_rotation_of_the_target_page():
    pdf = edit_page(build_linked_pdf(fit="XYZ", left=150, top=0), page_index=1, rotation=90)

    assert render_text(pdf)["links"][0]["top"] == 0.25
