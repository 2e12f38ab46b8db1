"""Converts the source of a sample manual to reportlab flowables.

A source is a list of blocks separated by blank lines. A block's first characters give its kind:

    # 3 Title               chapter 3, on a new page whose label is 3-1
    ## Title                section
    [red] Title             checklist banner; also [amber] and [navy]
    [memory]                boxed memory items on the following lines
    Item ... RESPONSE       checklist lines with dot leaders
    - Text                  bullet list
    | A | B |               table, with the first row as its header
    WARNING: Text           callout; also CAUTION: and NOTE:
    [figure name] Caption   a drawing from figures.py
    [landscape]             page break and change of orientation; also [portrait]
    [only 22]               the rest of the block belongs to that version alone

In text, <b> marks bold and [[Title]] links to the heading with that title.
"""

import re

from reportlab.lib.colors import white
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import (
    Flowable,
    KeepTogether,
    NextPageTemplate,
    PageBreakIfNotEmpty,
    Paragraph,
    Spacer,
    Table,
)

from dev.samples.figures import FIGURES
from dev.samples.flowables import LeaderLine, OutlineMarker, create_box, get_destination
from dev.samples.styles import AMBER, GREY, INK, LIGHT_GREY, NAVY, RED

BANNER_COLORS = {"red": RED, "amber": AMBER, "navy": NAVY}
CALLOUT_COLORS = {"WARNING": RED, "CAUTION": AMBER, "NOTE": NAVY}
LEADER_SEPARATOR = " ... "


def split_blocks(source: str, version: str) -> list[str]:
    blocks = []
    for block in source.strip().split("\n\n"):
        match = re.match(r"\[only (\S+)]\n(.*)", block, re.DOTALL)
        if match is None:
            blocks.append(block)
        elif match[1] == version:
            blocks.append(match[2])
    return blocks


class MarkupConverter:
    def __init__(self, styles: dict[str, ParagraphStyle], labels_by_title: dict[str, str]) -> None:
        self.styles = styles
        self.labels_by_title = labels_by_title

    def convert_block(self, block: str) -> list[Flowable]:
        if match := re.fullmatch(r"# (\d+) (.+)", block):
            marker = OutlineMarker(f"{match[1]} {match[2]}", 0, label_prefix=f"{match[1]}-")
            return [PageBreakIfNotEmpty(), marker, self.create_paragraph(marker.title, "chapter")]
        if match := re.fullmatch(r"## (.+)", block):
            return [OutlineMarker(match[1], 1), self.create_paragraph(match[1], "section")]
        if match := re.fullmatch(r"\[(red|amber|navy)] (.+)", block):
            title = self.create_paragraph(match[2].upper(), "banner")
            banner = create_box([title], BANNER_COLORS[match[1]], is_filled=True)
            return [OutlineMarker(match[2], 1), banner]
        if match := re.fullmatch(r"\[figure (\S+)] (.+)", block):
            caption = self.create_paragraph(match[2], "caption")
            return [KeepTogether([FIGURES[match[1]](), Spacer(0, 4), caption])]
        if match := re.fullmatch(r"\[(landscape|portrait)]", block):
            return [NextPageTemplate(match[1]), PageBreakIfNotEmpty()]
        if match := re.match(r"(WARNING|CAUTION|NOTE): (.+)", block, re.DOTALL):
            color = CALLOUT_COLORS[match[1]]
            text = f'<font color="{color.hexval()}"><b>{match[1]}:</b> {match[2]}</font>'
            return [create_box([self.create_paragraph(text)], color)]
        if block.startswith("[memory]\n"):
            return [create_box(self.convert_checklist(block.removeprefix("[memory]\n")), INK)]
        if block.startswith("|"):
            return [self.convert_table(block)]
        if block.startswith("- "):
            return [self.create_paragraph(line[2:], "bullet", "•") for line in block.splitlines()]
        if LEADER_SEPARATOR in block:
            return [*self.convert_checklist(block), Spacer(0, 5)]
        return [self.create_paragraph(block)]

    def convert_checklist(self, block: str) -> list[Flowable]:
        lines: list[Flowable] = []
        for line in block.splitlines():
            item, response = line.split(LEADER_SEPARATOR)
            indent = 14 if item.startswith(" ") else 0
            lines.append(LeaderLine(item.strip(), response, self.styles["body"], indent=indent))
        return lines

    def convert_table(self, block: str) -> Table:
        rows = [
            [
                self.create_paragraph(cell.strip(), "cell" if index else "header_cell")
                for cell in line.strip("|").split("|")
            ]
            for index, line in enumerate(block.splitlines())
        ]
        column_count = len(rows[0])
        column_share = 100 / (column_count + 0.6)
        return Table(
            rows,
            colWidths=[f"{column_share * 1.6}%"] + [f"{column_share}%"] * (column_count - 1),
            style=[
                ("BACKGROUND", (0, 0), (-1, 0), NAVY),
                ("ROWBACKGROUNDS", (0, 1), (-1, -1), [white, LIGHT_GREY]),
                ("GRID", (0, 0), (-1, -1), 0.5, GREY),
                ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ],
            repeatRows=1,
            spaceBefore=3,
            spaceAfter=10,
        )

    def create_paragraph(
        self, text: str, style_name: str = "body", bullet: str | None = None
    ) -> Paragraph:
        linked_text = re.sub(r"\[\[(.+?)]]", lambda match: self.format_link(match[1]), text)
        return Paragraph(linked_text, self.styles[style_name], bulletText=bullet)

    def format_link(self, title: str) -> str:
        label = self.labels_by_title.get(title, "0-0")
        return f'<a href="#{get_destination(title)}" color="#2563EB">{title}, {label}</a>'
