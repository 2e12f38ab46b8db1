import io

import pypdfium2 as pdfium
import pytest
from reportlab.lib.pdfencrypt import StandardEncryption

from documents.rendering import MAX_PDF_BYTE_COUNT, UnusablePdfError, inspect_pdf, render_page_range

from .pdf_builders import build_pdf, build_raw_pdf, draw_lines, render_text

CATALOG = "<< /Type /Catalog /Pages 2 0 R >>"
PAGE = "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] >>"


def capture_error(function, *arguments):
    with pytest.raises(UnusablePdfError) as error_info:
        function(*arguments)
    return error_info.value


def build_pdf_with_page_count(page_count):
    kids = "3 0 R " * page_count
    return build_raw_pdf(CATALOG, f"<< /Type /Pages /Kids [{kids}] /Count {page_count} >>", PAGE)


def test_pdf_with_only_an_owner_password_renders():
    encryption = StandardEncryption("", ownerPassword="owner", canCopy=0, canPrint=0, strength=128)

    assert render_text(build_pdf(draw_lines("Limits"), encrypt=encryption))["text"] == "Limits"


def test_pdf_with_a_user_password_is_refused():
    pdf = build_pdf(draw_lines("Limits"), encrypt=StandardEncryption("secret"))

    assert capture_error(inspect_pdf, pdf).code == "password_required"


@pytest.mark.parametrize("content", [b"", b"<html>Sign in</html>", b"PK\x03\x04"])
def test_other_file_type_is_refused(content):
    assert capture_error(inspect_pdf, io.BytesIO(content)).code == "not_a_pdf"


@pytest.mark.parametrize("kept_fraction", [0.1, 0.5, 0.99])
def test_truncated_pdf_is_refused(kept_fraction):
    content = build_pdf(draw_lines("Limits")).getvalue()
    truncated = io.BytesIO(content[: int(len(content) * kept_fraction)])

    assert capture_error(inspect_pdf, truncated).code == "truncated"


def test_pdf_truncated_within_an_incremental_update_is_refused():
    content = build_pdf(draw_lines("Limits")).getvalue() + b"9 0 obj\n<< /Length 500 >> stream"

    assert capture_error(inspect_pdf, io.BytesIO(content)).code == "truncated"


def test_pdf_with_padding_after_its_end_is_accepted():
    content = build_pdf(draw_lines("Limits")).getvalue() + bytes(20_000)

    assert inspect_pdf(io.BytesIO(content)).page_count == 1


def test_pdf_without_a_catalog_is_refused():
    assert capture_error(inspect_pdf, io.BytesIO(b"%PDF-1.7\nnoise\n%%EOF")).code == "damaged"


def test_pdf_without_pages_does_not_inherit_the_error_of_an_earlier_file():
    empty_pdf = io.BytesIO()
    pdfium.PdfDocument.new().save(empty_pdf)
    capture_error(inspect_pdf, build_pdf(draw_lines(), encrypt=StandardEncryption("secret")))

    assert capture_error(inspect_pdf, empty_pdf).code == "damaged"


def test_missing_page_is_named():
    pdf = build_raw_pdf(CATALOG, "<< /Type /Pages /Kids [3 0 R 9 0 R] /Count 2 >>", PAGE)

    assert capture_error(render_page_range, pdf, 1, 2).message.startswith("Page 2 of the PDF")


def test_page_with_a_crop_box_outside_its_media_box_is_named():
    page = "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /CropBox [700 0 900 800] >>"
    pdf = build_raw_pdf(CATALOG, "<< /Type /Pages /Kids [3 0 R] /Count 1 >>", page)

    assert capture_error(render_page_range, pdf, 1, 1).message.startswith("Page 1 of the PDF")


def test_pdf_at_the_page_limit_is_accepted():
    assert inspect_pdf(build_pdf_with_page_count(5000)).page_count == 5000


def test_pdf_over_the_page_limit_is_refused():
    error = capture_error(inspect_pdf, build_pdf_with_page_count(5001))

    assert error.message == "The PDF has 5,001 pages. The limit is 5,000 pages."


def test_file_over_the_size_limit_is_refused(tmp_path):
    path = tmp_path / "sparse.pdf"
    with path.open("wb") as file:
        file.truncate(MAX_PDF_BYTE_COUNT + 1)

    assert capture_error(inspect_pdf, path).message == "The file is over the limit of 500 MB."
