"""Builds the PDF of one revision of a sample manual."""

from io import BytesIO
from pathlib import Path

from reportlab.lib.pagesizes import A5, landscape
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    HRFlowable,
    PageBreak,
    PageTemplate,
    Paragraph,
    Spacer,
)

from dev.samples.catalog import SampleDocument
from dev.samples.flowables import LeaderLine, OutlineMarker, get_destination
from dev.samples.markup import MarkupConverter, split_blocks
from dev.samples.styles import BOLD_FONT, INK, NAVY, PAGE_MARGIN, REGULAR_FONT, create_styles

SOURCE_DIRECTORY = Path(__file__).parent / "manuals"
SAMPLE_NOTICE = "Sample. Not for operational use"
FRONT_MATTER_LABELS = ("i", "ii", "iii", "iv")
CONTROL_STATEMENT = (
    "This is a controlled document. The copy in Crewbinder is the master copy; a printed page is "
    "uncontrolled. Send corrections to the Flight Operations library."
)


class ManualTemplate(BaseDocTemplate):
    """Draws running headers and footers, and records the page label of every heading."""

    def __init__(self, output: BytesIO, document: SampleDocument, version: str) -> None:
        super().__init__(output, pagesize=A5, title=document.title, invariant=True)
        self.code = document.code
        self.version = version
        self.chapter: OutlineMarker | None = None
        self.chapter_first_page = 1
        self.labels_by_title: dict[str, str] = {}
        for name, (width, height) in (("portrait", A5), ("landscape", landscape(A5))):
            frame = Frame(PAGE_MARGIN, 42, width - 2 * PAGE_MARGIN, height - 92, 0, 0, 0, 0)
            self.addPageTemplates(
                PageTemplate(name, [frame], onPageEnd=self.draw_margins, pagesize=(width, height))
            )

    def beforeDocument(self) -> None:  # noqa: N802
        self.canv.addPageLabel(0, style="ROMAN_LOWER")

    def afterFlowable(self, flowable: Flowable) -> None:  # noqa: N802
        if not isinstance(flowable, OutlineMarker):
            return
        if flowable.label_prefix:
            self.chapter, self.chapter_first_page = flowable, self.page
            self.canv.addPageLabel(self.page - 1, style="ARABIC", prefix=flowable.label_prefix)
        self.labels_by_title[flowable.title] = self.get_page_label()

    def get_page_label(self) -> str:
        if self.chapter is None:
            return FRONT_MATTER_LABELS[self.page - 1]
        return f"{self.chapter.label_prefix}{self.page - self.chapter_first_page + 1}"

    def draw_margins(self, canvas: Canvas, template: BaseDocTemplate) -> None:
        width, height = self.pageTemplate.pagesize
        right = width - PAGE_MARGIN
        chapter_title = self.chapter.title.split(" ", 1)[1] if self.chapter else "Front matter"
        canvas.setFillColor(INK)
        canvas.setStrokeColor(INK)
        canvas.setFont(BOLD_FONT, 8.5)
        canvas.drawString(PAGE_MARGIN, height - 32, f"LARKSPUR AIR · {self.code}")
        canvas.drawRightString(right, height - 32, chapter_title.upper())
        canvas.line(PAGE_MARGIN, height - 39, right, height - 39)
        canvas.line(PAGE_MARGIN, 34, right, 34)
        canvas.setFont(REGULAR_FONT, 8.5)
        canvas.drawString(PAGE_MARGIN, 21, f"Rev {self.version}")
        canvas.drawCentredString(width / 2, 21, SAMPLE_NOTICE)
        canvas.setFont(BOLD_FONT, 8.5)
        canvas.drawRightString(right, 21, self.get_page_label())


def create_front_matter(
    document: SampleDocument,
    version: str,
    body: list[Flowable],
    styles: dict[str, ParagraphStyle],
    labels_by_title: dict[str, str],
) -> list[Flowable]:
    contents = [
        LeaderLine(
            marker.title,
            labels_by_title.get(marker.title, ""),
            styles["cell"],
            indent=14 * marker.level,
            destination=get_destination(marker.title),
        )
        for marker in body
        if isinstance(marker, OutlineMarker)
    ]
    return [
        Spacer(0, 110),
        Paragraph("LARKSPUR AIR", styles["section"]),
        Paragraph(document.title, styles["cover"]),
        HRFlowable(width="100%", thickness=4, color=NAVY, spaceAfter=14),
        Paragraph(f"{document.subtitle}<br/><b>Revision {version}</b>", styles["body"]),
        Spacer(0, 170),
        Paragraph(CONTROL_STATEMENT, styles["cell"]),
        PageBreak(),
        OutlineMarker("Contents", 0),
        Paragraph("Contents", styles["chapter"]),
        *contents,
    ]


def build_manual_pdf(document: SampleDocument, version: str) -> bytes:
    blocks = split_blocks((SOURCE_DIRECTORY / document.source_name).read_text("utf-8"), version)
    styles = create_styles(document.font_size)
    labels_by_title: dict[str, str] = {}
    # The first pass finds the page labels that the second prints in the contents and in links.
    for _ in range(2):
        converter = MarkupConverter(styles, labels_by_title)
        body = [flowable for block in blocks for flowable in converter.convert_block(block)]
        output = BytesIO()
        template = ManualTemplate(output, document, version)
        template.build(create_front_matter(document, version, body, styles, labels_by_title) + body)
        labels_by_title = template.labels_by_title
    return output.getvalue()
