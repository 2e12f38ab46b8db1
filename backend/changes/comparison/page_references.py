"""Recognizes the page numbers in a table of contents and in links, which shift with the pages.

"Airspeed ... 250" has the shape of a contents entry, so the shape is never enough: the page that
the number names must be the link's target, or must carry the entry's title.
"""

import re
from collections import defaultdict

from .body_text import BodyText, normalize_word
from .pages import BOTTOM, LEFT, RIGHT, TOP, Line, Page

MIN_ENTRY_COUNT = 3
TITLE_SUFFIX_LENGTH = 24
MAX_PAGES_PER_LABEL = 4


def _join_letters(words: list[str]) -> str:
    return re.sub(r"[\W_]", "", "".join(words).lower())


class PageReferences:
    def __init__(self, text: BodyText) -> None:
        self.text = text
        self.entry_words_by_page: dict[int, set[int]] = {}
        self.pages_by_label: dict[str, list[Page]] = defaultdict(list)
        self.pages_by_printed_word: dict[str, list[Page]] = defaultdict(list)
        for page in text.pages:
            self.pages_by_label[normalize_word(page.label)].append(page)
            for line in page.running_lines:
                for word in page.words[line.start : line.end]:
                    self.pages_by_printed_word[normalize_word(word)].append(page)

    def is_reference(self, token_index: int) -> bool:
        page = self.text.get_page(token_index)
        is_entry = self.text.word_indexes[token_index] in self.find_entry_words(page)
        return is_entry or self._is_link_to_named_page(page, token_index)

    def find_entry_words(self, page: Page) -> set[int]:
        """Return the word indexes of the page numbers, if `page` is a table of contents."""
        if page.number not in self.entry_words_by_page:
            words = {line.end - 1 for line in page.body_lines if self._is_entry(page, line)}
            is_contents = len(words) >= MIN_ENTRY_COUNT
            self.entry_words_by_page[page.number] = words if is_contents else set()
        return self.entry_words_by_page[page.number]

    def list_named_pages(self, word: str) -> list[Page]:
        """A word that many pages print, such as the revision number, names none of them."""
        key = normalize_word(word)
        groups = (self.pages_by_label.get(key, []), self.pages_by_printed_word.get(key, []))
        return [page for pages in groups if len(pages) <= MAX_PAGES_PER_LABEL for page in pages]

    def _is_link_to_named_page(self, page: Page, token_index: int) -> bool:
        box = self.text.get_box(token_index)
        x, y = (box[LEFT] + box[RIGHT]) / 2, (box[TOP] + box[BOTTOM]) / 2
        named_numbers = {
            named.number for named in self.list_named_pages(self.text.keys[token_index])
        }
        return any(
            link["page"] in named_numbers
            and link["box"][LEFT] <= x <= link["box"][RIGHT]
            and link["box"][TOP] <= y <= link["box"][BOTTOM]
            for link in page.links
        )

    def _is_entry(self, page: Page, line: Line) -> bool:
        *title_words, label = page.words[line.start : line.end]
        title = _join_letters(title_words)[-TITLE_SUFFIX_LENGTH:]
        return any(map(str.isalpha, title)) and any(
            title in _join_letters(named.words)
            for named in self.list_named_pages(label)
            if named is not page
        )
