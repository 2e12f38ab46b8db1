import json

import numpy as np
import pytest

from documents.rendering import render_page_range, write_revision

from .pdf_builders import build_pdf, draw_lines, edit_page, get_word_boxes, render_text, scan_pdf

TEXT_PDF = build_pdf(
    draw_lines("Maximum crosswind is 25 knots", "Check the runway state", x=20, y=100),
    page_size=(420, 140),
)


def recognize_page(pdf):
    rendered = render_page_range(pdf, 1, 1, use_ocr=True)
    return rendered.summary["pages"][0], json.loads(rendered.text_index)["pages"][0]


@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
def test_scan_gives_the_words_and_boxes_of_its_original(rotation):
    # A PDF's rotation is clockwise.
    expected = render_text(edit_page(TEXT_PDF, rotation=-rotation % 360))

    _, text = recognize_page(scan_pdf(TEXT_PDF, rotation=rotation))

    assert text["text"] == expected["text"]
    np.testing.assert_allclose(text["boxes"], expected["boxes"], atol=0.03)


def test_write_revision_marks_a_recognized_page(tmp_path):
    [page] = write_revision(scan_pdf(TEXT_PDF), tmp_path)["pages"]

    assert (page["hasText"], page["isOcr"]) == (True, True)


def test_page_with_a_text_layer_is_not_recognized():
    summary, text = recognize_page(TEXT_PDF)

    assert "isOcr" not in summary
    assert get_word_boxes(text) == get_word_boxes(render_text(TEXT_PDF))


def test_scan_is_not_searchable_without_tesseract(tmp_path, monkeypatch):
    monkeypatch.setenv("PATH", str(tmp_path))

    [page] = write_revision(scan_pdf(TEXT_PDF), tmp_path)["pages"]

    assert not page["hasText"]


def test_tesseract_failure_leaves_the_page_not_searchable(monkeypatch, caplog):
    monkeypatch.setenv("OCR_LANGUAGES", "missing")

    summary, _ = recognize_page(scan_pdf(TEXT_PDF))

    assert not summary["hasText"]
    assert "Tesseract failed" in caplog.text
