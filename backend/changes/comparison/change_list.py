"""Compares two revisions, and groups the changes by section with changed numbers first."""

from bisect import bisect_right
from itertools import groupby

from documents.rendering import Manifest

from .alignment import Hunk, find_hunks
from .body_text import BodyText
from .figure_changes import find_figure_changes
from .formats import FORMAT_VERSION, Change, ChangeList, RenderedRevision, Section, Span
from .hunks import absorb_coincidences, align_to_lines, join_fragments
from .moved_cells import find_moved_cells
from .noise import drop_noise
from .page_references import PageReferences
from .pages import read_pages
from .running_lines import separate_running_lines
from .running_values import restore_changed_values
from .text_changes import build_text_change

# Hunks with at most this many equal tokens between them are listed as one passage.
MAX_PASSAGE_GAP = 6
MAX_PASSAGE_HUNK_COUNT = 6
MIN_REWRITTEN_FRACTION = 0.4
MIN_REWRITTEN_TOKEN_COUNT = 200


class SectionIndex:
    """Finds the outline entry that a position is under."""

    def __init__(self, manifest: Manifest) -> None:
        self.entries = sorted(manifest["outline"], key=lambda entry: (entry["page"], entry["top"]))
        self.positions = [(entry["page"], entry["top"]) for entry in self.entries]

    def find_title(self, span: Span) -> str | None:
        # A bookmark can point at the top of its heading or at the baseline.
        index = bisect_right(
            self.positions, (span["page"], min(span["top"] + 0.015, span["bottom"]))
        )
        return self.entries[index - 1]["title"] if index else None


def compare_revisions(old_revision: RenderedRevision, new_revision: RenderedRevision) -> ChangeList:
    old, new = _read_body_texts(old_revision, new_revision)
    old_sections = SectionIndex(old_revision.manifest)
    new_sections = SectionIndex(new_revision.manifest)

    all_hunks = align_to_lines(join_fragments(find_hunks(old.keys, new.keys), old, new), old, new)
    edits = drop_noise(all_hunks, old, new) + find_moved_cells(all_hunks, old, new)
    hunks = absorb_coincidences(sorted(edits, key=lambda hunk: (hunk.old.start, hunk.new.start)))
    changes = [
        *_build_text_changes(_group_hunks(hunks, new, new_sections), old, new),
        *find_figure_changes(old_revision, new_revision, old, new, all_hunks),
    ]
    changes.sort(key=lambda change: (change["spans"][0]["page"], change["spans"][0]["top"]))

    def find_title(change: Change) -> str | None:
        span = change["spans"][0]
        is_removal = change["kind"] == "text" and span["lastWord"] < span["firstWord"]
        old_title = old_sections.find_title(change["oldSpans"][0]) if is_removal else None
        return old_title or new_sections.find_title(span)

    sections: list[Section] = [
        {"title": title, "changes": sorted(group, key=lambda entry: not entry["hasNumberChange"])}
        for title, group in groupby(changes, find_title)
    ]
    references = PageReferences(new)
    sections.sort(key=lambda section: _rank_section(section, references))
    changed_token_count = sum(len(hunk.old) + len(hunk.new) for hunk in hunks)
    token_count = len(old.keys) + len(new.keys)
    return {
        "formatVersion": FORMAT_VERSION,
        "changedPageCount": len({span["page"] for change in changes for span in change["spans"]}),
        "isRewritten": changed_token_count
        >= max(MIN_REWRITTEN_FRACTION * token_count, MIN_REWRITTEN_TOKEN_COUNT),
        "sections": sections,
    }


def _rank_section(section: Section, references: PageReferences) -> tuple[bool, bool]:
    """Changed numbers come first, and the cover and the table of contents last."""
    change = section["changes"][0]
    page = references.text.pages[change["spans"][0]["page"] - 1]
    is_front_matter = section["title"] is None or bool(references.find_entry_words(page))
    return not change["hasNumberChange"], is_front_matter


def _read_body_texts(old: RenderedRevision, new: RenderedRevision) -> tuple[BodyText, BodyText]:
    old_pages, new_pages = read_pages(old), read_pages(new)
    separate_running_lines(old_pages)
    separate_running_lines(new_pages)
    restore_changed_values(old_pages, new_pages)
    return BodyText(old_pages), BodyText(new_pages)


def _group_hunks(hunks: list[Hunk], new: BodyText, sections: SectionIndex) -> list[list[Hunk]]:
    def locate_hunk(hunk: Hunk) -> tuple[int, str | None]:
        span = new.build_spans(hunk.new[:1])[0]
        return span["page"], sections.find_title(span)

    groups: list[list[Hunk]] = []
    for hunk in hunks:
        if (
            groups
            and len(groups[-1]) < MAX_PASSAGE_HUNK_COUNT
            and hunk.new.start - groups[-1][-1].new.stop <= MAX_PASSAGE_GAP
            and locate_hunk(hunk) == locate_hunk(groups[-1][0])
        ):
            groups[-1].append(hunk)
        else:
            groups.append([hunk])
    return groups


def _build_text_changes(groups: list[list[Hunk]], old: BodyText, new: BodyText) -> list[Change]:
    starts = [0, *(group[-1].new.stop for group in groups)]
    ends = [*(group[0].new.start for group in groups), len(new.keys)]
    return [
        build_text_change(group, old, new, range(starts[index], ends[index + 1]))
        for index, group in enumerate(groups)
    ]
