"""Layout elements of the sample manuals that reportlab does not provide."""

from reportlab.lib.colors import Color
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, Table

from dev.samples.styles import BLUE, BOLD_FONT, INK, REGULAR_FONT


class LeaderLine(Flowable):
    """A line with text at both margins, joined by a dot leader."""

    def __init__(
        self,
        left_text: str,
        right_text: str,
        style: ParagraphStyle,
        *,
        indent: float = 0,
        destination: str | None = None,
    ) -> None:
        super().__init__()
        self.left_text = left_text
        self.right_text = right_text
        self.font_size = style.fontSize
        self.indent = indent
        self.destination = destination

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width, self.height = available_width, self.font_size * 1.65
        return self.width, self.height

    def draw(self) -> None:
        baseline = self.font_size * 0.55
        leader_start = self.indent + stringWidth(self.left_text, REGULAR_FONT, self.font_size) + 3
        leader_end = self.width - stringWidth(self.right_text, BOLD_FONT, self.font_size) - 3
        dot_count = int(
            (leader_end - leader_start) / stringWidth(".", REGULAR_FONT, self.font_size)
        )
        if dot_count < 3:
            raise ValueError(f"left_text {self.left_text!r} leaves no room for the dot leader")
        self.canv.setFillColor(INK)
        self.canv.setFont(REGULAR_FONT, self.font_size)
        self.canv.drawString(self.indent, baseline, self.left_text)
        self.canv.drawRightString(leader_end, baseline, "." * dot_count)
        self.canv.setFillColor(BLUE if self.destination else INK)
        self.canv.setFont(BOLD_FONT, self.font_size)
        self.canv.drawRightString(self.width, baseline, self.right_text)
        if self.destination:
            self.canv.linkRect("", self.destination, (0, 0, self.width, self.height), relative=1)


class OutlineMarker(Flowable):
    """An invisible element that gives the heading after it an outline entry and a destination."""

    def __init__(self, title: str, level: int, *, label_prefix: str | None = None) -> None:
        super().__init__()
        self.title = title
        self.level = level
        self.label_prefix = label_prefix
        self.keepWithNext = True

    def draw(self) -> None:
        self.canv.bookmarkHorizontal(get_destination(self.title), 0, 0)
        self.canv.addOutlineEntry(self.title, get_destination(self.title), self.level)


def get_destination(title: str) -> str:
    return title.lower().replace(" ", "-")


def create_box(content: list[Flowable], color: Color, *, is_filled: bool = False) -> Table:
    style = [
        ("BOX", (0, 0), (-1, -1), 1.2, color),
        ("TOPPADDING", (0, 0), (-1, -1), 6),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
        ("LEFTPADDING", (0, 0), (-1, -1), 8),
        ("RIGHTPADDING", (0, 0), (-1, -1), 8),
    ]
    if is_filled:
        style.append(("BACKGROUND", (0, 0), (-1, -1), color))
    return Table([[content]], colWidths=["100%"], style=style, spaceBefore=4, spaceAfter=9)
