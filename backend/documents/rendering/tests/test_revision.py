import json
from hashlib import sha256

import pytest
from PIL import Image
from reportlab.lib.utils import ImageReader

from documents.rendering import (
    build_manifest,
    inspect_pdf,
    render_page_range,
    split_page_ranges,
    write_revision,
)

from .pdf_builders import build_pdf, draw_lines


@pytest.fixture
def pdf():
    return build_pdf(draw_lines("Limits"), draw_lines("Procedures"), draw_lines("Limits"))


@pytest.mark.parametrize(
    ("page_count", "expected_ranges"),
    [(1, [(1, 1)]), (25, [(1, 25)]), (51, [(1, 25), (26, 50), (51, 51)])],
)
def test_split_page_ranges_gives_at_most_25_pages_to_a_range(page_count, expected_ranges):
    assert split_page_ranges(page_count) == expected_ranges


def test_rendering_twice_gives_the_same_bytes(pdf):
    assert render_page_range(pdf, 1, 3) == render_page_range(pdf, 1, 3)


def test_identical_pages_share_one_image(pdf):
    assert len(render_page_range(pdf, 1, 3).images) == 2


def test_scanned_page_is_marked_as_having_no_text():
    def draw_scan(canvas):
        canvas.drawImage(ImageReader(Image.linear_gradient("L")), 0, 0, 600, 800)

    summary = render_page_range(build_pdf(draw_lines("Limits"), draw_scan), 1, 2).summary

    assert [page["hasText"] for page in summary["pages"]] == [True, False]


def test_only_a_page_with_nothing_printed_is_marked_as_blank():
    pdf = build_pdf(draw_lines(), lambda canvas: canvas.line(100, 400, 500, 400))

    summary = render_page_range(pdf, 1, 2).summary

    assert [page["isBlank"] for page in summary["pages"]] == [True, False]


def test_render_page_range_rejects_pages_outside_the_document(pdf):
    with pytest.raises(ValueError, match="between 1 and 3, got 3 and 4"):
        render_page_range(pdf, 3, 4)


def test_build_manifest_orders_ranges_that_finished_out_of_order(pdf):
    summaries = [render_page_range(pdf, 3, 3).summary, render_page_range(pdf, 1, 2).summary]

    manifest = build_manifest(inspect_pdf(pdf), summaries)

    assert [page["page"] for page in manifest["pages"]] == [1, 2, 3]


def test_build_manifest_rejects_a_missing_range(pdf):
    with pytest.raises(ValueError, match="must cover pages 1 to 3"):
        build_manifest(inspect_pdf(pdf), [render_page_range(pdf, 1, 2).summary])


def test_written_files_match_the_hashes_and_sizes_in_the_manifest(pdf, tmp_path):
    write_revision(pdf, tmp_path)

    manifest = json.loads((tmp_path / "manifest.json").read_bytes())
    entries = {f"pages/{page['sha256']}.png": page for page in manifest["pages"]}
    entries["text/1.json"] = manifest["textRanges"][0]
    for name, entry in entries.items():
        content = (tmp_path / name).read_bytes()
        assert (sha256(content).hexdigest(), len(content)) == (entry["sha256"], entry["byteCount"])
