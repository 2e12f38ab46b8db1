"""Describes a group of nearby hunks as one passage with its old and new text inline."""

import re

from .alignment import Hunk
from .body_text import BodyText
from .formats import Change, Segment
from .noise import list_numbers
from .pages import BOTTOM, TOP
from .running_lines import EDITION

CONTEXT_LENGTH = 8
MAX_SEGMENT_LENGTH = 150
MAX_VALUE_EDIT_LENGTH = 3
SENTENCE_ENDS = (".", "!", "?", "。")
CLOSING_PUNCTUATION = ".,;:!?"
ITEM_NUMBER = re.compile(r"\(?(?:[A-Z]\.)?\d{1,2}(?:\.\d{1,2})*[.)]?")
SPACE_BETWEEN_IDEOGRAPHS = re.compile(r"(?<=[\u3000-\u9fff]) (?=[\u3000-\u9fff])")


def build_text_change(hunks: list[Hunk], old: BodyText, new: BodyText, limits: range) -> Change:
    """`limits` are the tokens of `new` that can be quoted as unchanged context."""
    start = _find_context_start(new, hunks[0].new.start, limits)
    end = _find_context_end(new, hunks[-1].new.stop, limits)
    segments: list[Segment] = []
    position = start
    for hunk in hunks:
        segments.append(
            {"kind": "same", "text": _quote_tokens(new, range(position, hunk.new.start)) + " "}
        )
        segments += _build_edit_segments(_quote_tokens(old, hunk.old), _quote_tokens(new, hunk.new))
        segments.append({"kind": "same", "text": " "})
        position = hunk.new.stop
    segments.append({"kind": "same", "text": _quote_tokens(new, range(position, end))})
    if not _is_passage_bound(new, start):
        segments.insert(0, {"kind": "same", "text": "…"})
    segments = _join_segments(segments)
    if not _is_passage_bound(new, end):
        segments = _join_segments([*segments, {"kind": "same", "text": "…"}])

    spans = [span for hunk in hunks for span in new.build_spans(hunk.new)]
    return {
        "kind": "text",
        "label": new.pages[spans[0]["page"] - 1].label,
        "hasNumberChange": any(_has_number_change(hunk, old, new) for hunk in hunks),
        "segments": segments,
        "spans": spans,
        "oldSpans": [span for hunk in hunks for span in old.build_spans(hunk.old)],
    }


def _is_passage_bound(text: BodyText, index: int) -> bool:
    """Whether a sentence, paragraph, heading or table row starts at the token `index`."""
    if index in (0, len(text.keys)) or text.texts[index - 1].endswith(SENTENCE_ENDS):
        return True
    if index not in text.line_starts:
        return False
    previous_box, box = text.get_box(index - 1), text.get_box(index)
    has_gap = box[TOP] - previous_box[BOTTOM] > (box[BOTTOM] - box[TOP]) / 2
    return (has_gap or text.is_page_end(index)) and not text.texts[index][0].islower()


def _find_context_start(text: BodyText, index: int, limits: range) -> int:
    first = max(index - CONTEXT_LENGTH, limits.start)
    return next((i for i in range(index, first, -1) if _is_passage_bound(text, i)), first)


def _find_context_end(text: BodyText, index: int, limits: range) -> int:
    last = min(index + CONTEXT_LENGTH, limits.stop)
    return next((i for i in range(index, last) if _is_passage_bound(text, i)), last)


def _quote_tokens(text: BodyText, tokens: range) -> str:
    words = text.texts[tokens.start : tokens.stop]
    if len(words) > MAX_SEGMENT_LENGTH:
        words = [*words[: MAX_SEGMENT_LENGTH - CONTEXT_LENGTH], "[…]", *words[-CONTEXT_LENGTH:]]
    return SPACE_BETWEEN_IDEOGRAPHS.sub("", " ".join(words))


def _build_edit_segments(removed: str, added: str) -> list[Segment]:
    """Leave closing punctuation unmarked, so "20." to "15." marks only the numbers."""
    suffix = ""
    if added[1:] and added[-1] in CLOSING_PUNCTUATION and removed[-1:] in ("", added[-1]):
        removed, added, suffix = removed[:-1], added[:-1], added[-1]
    return [
        {"kind": "removed", "text": removed},
        {"kind": "same", "text": " " if removed and added else ""},
        {"kind": "added", "text": added},
        {"kind": "same", "text": suffix},
    ]


def _join_segments(segments: list[Segment]) -> list[Segment]:
    """Join neighbours of one kind, and remove repeated and outer spaces."""
    joined: list[Segment] = []
    for segment in filter(lambda entry: entry["text"], segments):
        if joined and joined[-1]["kind"] == segment["kind"]:
            joined[-1]["text"] = re.sub(" +", " ", joined[-1]["text"] + segment["text"])
        else:
            joined.append(segment.copy())
    joined[0]["text"] = joined[0]["text"].lstrip()
    joined[-1]["text"] = joined[-1]["text"].rstrip()
    return [segment for segment in joined if segment["text"]]


def _list_values(text: BodyText, tokens: range) -> list[str]:
    """Return the numbers of `tokens`, without dates and revision, heading and step numbers."""

    def is_item_number(index: int) -> bool:
        is_before_title = "".join(text.texts[index + 1 : index + 2]).istitle()
        is_line_start = index in text.line_starts and index + 1 not in text.line_starts
        return is_line_start and is_before_title and bool(ITEM_NUMBER.fullmatch(text.texts[index]))

    # The words around the tokens tell whether they are part of a date or a revision number.
    window = range(max(tokens.start - 2, 0), min(tokens.stop + 2, len(text.keys)))
    keys = (text.keys[index] for index in window if not is_item_number(index))
    return list_numbers(EDITION.sub("", " ".join(keys)))


def _has_number_change(hunk: Hunk, old: BodyText, new: BodyText) -> bool:
    """A line or paragraph that was added or removed whole changes no number, whatever it holds."""
    if not hunk.old or not hunk.new:
        text, tokens = (old, hunk.old) if hunk.old else (new, hunk.new)
        is_whole_line = {tokens.start, tokens.stop} <= text.line_starts
        if is_whole_line or len(tokens) > MAX_VALUE_EDIT_LENGTH:
            return False
    return _list_values(old, hunk.old) != _list_values(new, hunk.new)
