"""What the console shows about a revision: its state, its progress and its pages."""

from collections.abc import Iterable
from itertools import groupby
from typing import Any

from django.core.paginator import Paginator
from django.utils import timezone

from documents.models import Revision, RevisionStatus
from documents.rendering.formats import ManifestPage, PdfStructure
from documents.selectors import count_rendered_pages, list_page_ranges_awaiting_ocr, read_manifest

PREVIEW_PAGE_COUNT = 30

STATUS_VARIANTS = {
    RevisionStatus.RENDERING.value: "info",
    RevisionStatus.FAILED.value: "danger",
    RevisionStatus.READY.value: "primary",
    RevisionStatus.PUBLISHED.value: "success",
    RevisionStatus.WITHDRAWN.value: "danger",
}


def format_page_numbers(page_numbers: Iterable[int]) -> str:
    """Join ascending `page_numbers`, with consecutive ones as a range: "2 to 4, 9"."""
    parts = []
    for _, entries in groupby(enumerate(page_numbers), lambda entry: entry[1] - entry[0]):
        first, *rest = (page_number for _, page_number in entries)
        parts.append(f"{first} to {rest[-1]}" if rest else str(first))
    return ", ".join(parts)


def describe_unsearchable_pages(pages: list[ManifestPage]) -> str:
    page_numbers = [page["page"] for page in pages if not page["hasText"] and not page["isBlank"]]
    if not page_numbers:
        return ""
    if len(page_numbers) == 1:
        return f"Page {page_numbers[0]} is a scan or has no text, so it is not searchable."
    return (
        f"Pages {format_page_numbers(page_numbers)} are scans or have no text, "
        "so they are not searchable."
    )


def describe_derived_navigation(structure: PdfStructure) -> str:
    sentences = []
    if structure.outline_source == "derived" and structure.outline:
        sentences.append("The table of contents comes from the headings.")
    has_labels = any(label != str(page) for page, label in enumerate(structure.labels, 1))
    if structure.label_source == "derived" and has_labels:
        sentences.append("The page labels come from the printed page numbers.")
    return " ".join(sentences)


def build_overview_context(revision: Revision, preview_number: str | None) -> dict[str, Any]:
    """Return the context of overview.html. `preview_number` selects a batch of page previews."""
    context: dict[str, Any] = {
        "revision": revision,
        "status_variant": STATUS_VARIANTS[revision.status],
        "is_effective": revision.effective_date <= timezone.now().date(),
    }
    if not revision.is_rendered:
        return context | {
            "rendered_page_count": count_rendered_pages(revision=revision),
            "is_reading_scans": list_page_ranges_awaiting_ocr().filter(revision=revision).exists(),
        }
    manifest = read_manifest(revision=revision)
    paginator = Paginator(manifest["pages"], PREVIEW_PAGE_COUNT)
    previews = paginator.get_page(preview_number)
    return context | {
        "outline_entry_count": len(manifest["outline"]),
        "unsearchable_notice": describe_unsearchable_pages(manifest["pages"]),
        "ocr_page_count": sum(page.get("isOcr", False) for page in manifest["pages"]),
        "derived_notice": describe_derived_navigation(PdfStructure(**revision.structure)),
        "previews": previews,
        "preview_numbers": list(paginator.get_elided_page_range(previews.number, on_each_side=2)),
    }
