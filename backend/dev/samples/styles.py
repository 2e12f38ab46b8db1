"""Page geometry, colours and paragraph styles of the sample manuals."""

from reportlab.lib.colors import HexColor, white
from reportlab.lib.enums import TA_CENTER
from reportlab.lib.styles import ParagraphStyle

PAGE_MARGIN = 30
INK = HexColor("#111827")
GREY = HexColor("#64748B")
LIGHT_GREY = HexColor("#E2E8F0")
NAVY = HexColor("#1E3A8A")
BLUE = HexColor("#2563EB")
GREEN = HexColor("#15803D")
AMBER = HexColor("#B45309")
RED = HexColor("#C62828")
REGULAR_FONT = "Helvetica"
BOLD_FONT = "Helvetica-Bold"


def create_styles(font_size: float) -> dict[str, ParagraphStyle]:
    body = ParagraphStyle(
        "body", fontSize=font_size, leading=font_size * 1.4, textColor=INK, spaceAfter=7
    )
    heading = ParagraphStyle("heading", body, fontName=BOLD_FONT, textColor=NAVY, keepWithNext=1)
    cell = ParagraphStyle("cell", body, fontSize=font_size - 1.5, leading=font_size + 1)
    return {
        "body": body,
        "bullet": ParagraphStyle("bullet", body, leftIndent=14, bulletIndent=3, spaceAfter=4),
        "chapter": ParagraphStyle("chapter", heading, fontSize=18, leading=23, spaceAfter=6),
        "section": ParagraphStyle("section", heading, fontSize=13, spaceBefore=8, spaceAfter=5),
        "banner": ParagraphStyle(
            "banner", heading, fontSize=16, leading=20, textColor=white, alignment=TA_CENTER
        ),
        "cover": ParagraphStyle("cover", heading, fontSize=28, leading=34, spaceAfter=10),
        "caption": ParagraphStyle("caption", cell, alignment=TA_CENTER, textColor=GREY),
        "cell": cell,
        "header_cell": ParagraphStyle("header_cell", cell, fontName=BOLD_FONT, textColor=white),
    }
