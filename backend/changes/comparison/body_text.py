"""The body of a revision as one sequence of tokens, free of line and page breaks."""

import re
from bisect import bisect_left, bisect_right
from dataclasses import dataclass, field
from functools import lru_cache

from .formats import Span
from .pages import BOTTOM, TOP, Page

EQUIVALENT_CHARACTERS = str.maketrans(
    dict.fromkeys("\u2018\u2019\u201a", "'")
    | dict.fromkeys("\u201c\u201d\u201e", '"')
    | dict.fromkeys("\u00ad\u2010\u2011\u2012\u2013\u2014\u2212", "-")
    | dict.fromkeys("\u2022\u25cf\u25aa\uf0b7\uf0a7")
)
HYPHEN_BETWEEN_LETTERS = re.compile(r"(?<=[^\W\d])-(?=[^\W\d])")
# A point before a digit is a decimal point, and a quote after one is a unit.
OUTER_PUNCTUATION = re.compile(r"""^[(\["']+|(?:[.,;:!?)\]]|(?<!\d)["'])+$""")
# Case tells milli from mega: "mW" and "MW".
PREFIXED_UNIT = re.compile(r"[\d.,]*[mM](?:[A-Z][a-z]?)?")
BROKEN_WORD = re.compile(r"\w[-\u00ad\u2010]$")


@lru_cache(maxsize=100_000)
def normalize_word(word: str) -> str:
    """Remove hyphenation, case and outer punctuation. Signs, symbols and digits stay."""
    core = OUTER_PUNCTUATION.sub("", word.translate(EQUIVALENT_CHARACTERS))
    core = HYPHEN_BETWEEN_LETTERS.sub("", core)
    return core if PREFIXED_UNIT.fullmatch(core) else core.casefold()


@dataclass
class BodyText:
    """A token is a word, or the two parts of a word that a line-end hyphen breaks."""

    pages: list[Page]
    texts: list[str] = field(default_factory=list)
    keys: list[str] = field(default_factory=list)
    # The index of each token's first word on its page.
    word_indexes: list[int] = field(default_factory=list)
    # The index of each page's first token.
    page_starts: list[int] = field(default_factory=list)
    line_starts: set[int] = field(default_factory=set)
    # The page and word index of a broken word's second part, by token index.
    continuations: dict[int, tuple[Page, int]] = field(default_factory=dict)

    def __post_init__(self) -> None:
        for page in self.pages:
            self.page_starts.append(len(self.texts))
            for line in page.body_lines:
                start = line.start
                if self.texts and BROKEN_WORD.search(self.texts[-1]):
                    self.continuations[len(self.texts) - 1] = (page, start)
                    self.texts[-1] += page.words[start]
                    start += 1
                else:
                    self.line_starts.add(len(self.texts))
                self.texts += page.words[start : line.end]
                self.word_indexes += range(start, line.end)
        self.line_starts.add(len(self.texts))
        self.keys = [normalize_word(text) for text in self.texts]
        self._remove_break_hyphens()

    def _remove_break_hyphens(self) -> None:
        """Quote "indi-cator" as "indicator", but keep "take-off" if the manual spells it so."""
        spellings = {word.strip(".,;:") for page in self.pages for word in set(page.words)}
        for index, (page, word_index) in self.continuations.items():
            text, ending = self.texts[index], page.words[word_index]
            beginning = text[: -len(ending) - 1]
            if beginning.isalpha() and ending[0].islower() and text.strip(".,;:") not in spellings:
                self.texts[index] = beginning + ending

    def get_page(self, token_index: int) -> Page:
        return self.pages[bisect_right(self.page_starts, token_index) - 1]

    def get_page_tokens(self, page: Page) -> range:
        is_last = page.number == len(self.pages)
        end = len(self.keys) if is_last else self.page_starts[page.number]
        return range(self.page_starts[page.number - 1], end)

    def is_page_end(self, token_index: int) -> bool:
        index = bisect_left(self.page_starts, token_index)
        return token_index == len(self.keys) or token_index in self.page_starts[index : index + 1]

    def get_box(self, token_index: int) -> list[float]:
        box: list[float] = self.get_page(token_index).boxes[self.word_indexes[token_index]].tolist()
        return box

    def build_spans(self, tokens: range) -> list[Span]:
        """Return one span for each page of `tokens`, or an empty span at their position."""
        if not tokens:
            return [self._build_empty_span(tokens.start)]
        words_by_page: dict[int, list[int]] = {}
        for index in tokens:
            parts = [(self.get_page(index), self.word_indexes[index])]
            if index in self.continuations:
                parts.append(self.continuations[index])
            for page, word_index in parts:
                words_by_page.setdefault(page.number, []).append(word_index)
        return [_build_span(self.pages[page - 1], words) for page, words in words_by_page.items()]

    def _build_empty_span(self, token_index: int) -> Span:
        if not self.keys:
            return build_area_span(1, 0, 1)
        # Text that was removed from the end of a page or line is marked there, not on the next.
        index = max(token_index - 1, 0)
        span = _build_span(self.get_page(index), [self.word_indexes[index]])
        span["firstWord"] += token_index - index
        span["lastWord"] = span["firstWord"] - 1
        return span


def build_area_span(page_number: int, top: float, bottom: float) -> Span:
    return {"page": page_number, "firstWord": 0, "lastWord": -1, "top": top, "bottom": bottom}


def _build_span(page: Page, word_indexes: list[int]) -> Span:
    boxes = page.boxes[word_indexes]
    return {
        "page": page.number,
        "firstWord": word_indexes[0],
        "lastWord": word_indexes[-1],
        "top": float(boxes[:, TOP].min()),
        "bottom": float(boxes[:, BOTTOM].max()),
    }
