from documents.rendering import complete_structure, inspect_pdf, render_page_range

from .pdf_builders import build_pdf, draw_lines

BODY = "The crew completes each item of the checklist in order."


def draw_sections(*headings, header=None, body=BODY):
    """Each heading is a (text, size) pair in bold, followed by body text."""

    def draw_page(canvas):
        if header:
            canvas.setFont("Helvetica-Bold", 14)
            canvas.drawString(100, 770, header)
        y = 740
        for text, size in headings:
            canvas.setFont("Helvetica-Bold", size)
            for line in text.split("\n"):
                canvas.drawString(100, y, line)
                y -= 20
            canvas.setFont("Helvetica", 10)
            for index in range(8):
                canvas.drawString(100, y, body.format(index + 2))
                y -= 12
            y -= 20

    return draw_page


def derive_structure(*draw_pages):
    pdf = build_pdf(*draw_pages)
    summary = render_page_range(pdf, 1, len(draw_pages)).summary
    return complete_structure(inspect_pdf(pdf), [summary])


def derive_entries(*draw_pages):
    outline = derive_structure(*draw_pages).outline
    return [(entry["title"], entry["level"], entry["page"]) for entry in outline]


def test_smaller_headings_nest_under_larger_ones():
    entries = derive_entries(
        draw_sections(("Limits", 18), ("Speeds", 12)), draw_sections(("Fire", 18), ("Cabin", 12))
    )

    assert entries == [("Limits", 0, 1), ("Speeds", 1, 1), ("Fire", 0, 2), ("Cabin", 1, 2)]


def test_numbers_nest_headings_of_one_size():
    titles = ["1 Limits", "1.1 Speeds", "Gusts", "1.2 Masses", "2 Fire"]

    entries = derive_entries(draw_sections(*[(title, 12) for title in titles]))

    assert [level for _, level, _ in entries] == [0, 1, 1, 1, 0]


def test_wrapped_heading_is_one_entry():
    assert derive_entries(draw_sections(("Engine fire\nin flight", 14))) == [
        ("Engine fire in flight", 0, 1)
    ]


def test_numbered_bold_title_at_the_start_of_a_paragraph_is_an_entry():
    def draw_page(canvas):
        text = canvas.beginText(100, 700)
        text.setFont("Helvetica-Bold", 10)
        text.textOut("5.1 Night flight. ")
        text.setFont("Helvetica", 10)
        text.textLines([BODY, f"5.2 {BODY}"])
        canvas.drawText(text)

    assert derive_entries(draw_page) == [("5.1 Night flight.", 0, 1)]


def test_running_header_is_not_an_entry():
    pages = [draw_sections((title, 14), header="CAR 145") for title in ("Scope", "Staff", "Tools")]

    assert [title for title, _, _ in derive_entries(*pages)] == ["Scope", "Staff", "Tools"]


def test_captions_and_signal_words_are_not_entries():
    page = draw_sections(("Fire", 14), ("Figure 3-1 Panel", 12), ("CAUTION", 12), ("Do this:", 12))

    assert derive_entries(page) == [("Fire", 0, 1)]


def test_printed_contents_give_only_their_own_title():
    page = draw_sections(("Contents", 18), ("Chapter 1 Limits", 12), body="Speeds ........ {}")

    assert derive_entries(page) == [("Contents", 0, 1)]


def test_bookmarks_of_the_pdf_are_kept():
    def draw_page(canvas):
        draw_sections(("Limits", 18))(canvas)
        canvas.bookmarkPage("first")
        canvas.addOutlineEntry("Bookmark", "first")

    assert derive_entries(draw_page) == [("Bookmark", 0, 1)]


def test_labels_come_from_the_footers():
    pages = [draw_lines(f"G-{value}", y=30) for value in (1, 2, 3)]

    assert derive_structure(*pages).labels == ["G-1", "G-2", "G-3"]


def test_labels_of_the_pdf_are_kept():
    def draw_cover(canvas):
        canvas.addPageLabel(0, style="ROMAN_LOWER")

    pages = [draw_lines(f"G-{value}", y=30) for value in (1, 2, 3)]

    assert derive_structure(draw_cover, *pages).labels == ["i", "ii", "iii", "iv"]
