"""Builds rendered revisions from lines of text, with no PDF."""

from hashlib import sha256
from io import BytesIO

from PIL import Image, ImageDraw

from changes.comparison import RenderedRevision, compare_revisions
from documents.rendering import encode_json

IMAGE_SIZE = (800, 1100)
LINE_HEIGHT = 0.018


def create_page(body, *, header=None, footer=None, label=None, draw=None, is_ocr=False):
    """`draw` receives an ImageDraw of the page."""
    lines = [(0.15 + index * 0.02, line) for index, line in enumerate(body.splitlines())]
    lines = [(0.04, header), *lines, (0.94, footer)]
    lines = [(top, line) for top, line in lines if line]
    image = Image.new("RGB", IMAGE_SIZE, "white") if draw else Image.new("RGB", (8, 11), "white")
    if draw:
        draw(ImageDraw.Draw(image))
    output = BytesIO()
    image.convert("P").save(output, "PNG")
    return {"lines": lines, "label": label, "png": output.getvalue(), "is_ocr": is_ocr}


def create_revision(pages, outline=()):
    """A page is a create_page result or its body. `outline` is (title, page) pairs."""
    pages = [create_page(page) if isinstance(page, str) else page for page in pages]
    hashes = [sha256(page["png"] + repr(page["lines"]).encode()).hexdigest() for page in pages]
    manifest = {
        "outline": [
            {"title": title, "level": 0, "page": page, "top": 0} for title, page in outline
        ],
        "textRanges": [{"firstPage": 1}],
        "pages": [
            {
                "page": number,
                "label": page["label"] or str(number),
                "sha256": hashes[number - 1],
                "width": IMAGE_SIZE[0],
                "height": IMAGE_SIZE[1],
                "isOcr": page["is_ocr"],
            }
            for number, page in enumerate(pages, 1)
        ],
    }
    texts = [create_page_text(number, page["lines"]) for number, page in enumerate(pages, 1)]
    return RenderedRevision(
        manifest=manifest,
        read_text_range=lambda _: encode_json({"pages": texts}),
        read_image=lambda image_hash: pages[hashes.index(image_hash)]["png"],
    )


def create_page_text(number, lines):
    boxes = [
        coordinate
        for top, line in lines
        for index, _ in enumerate(line.split(" "))
        for coordinate in (0.1 + index * 0.05, top, 0.14 + index * 0.05, top + LINE_HEIGHT)
    ]
    text = "\n".join(line for _, line in lines)
    return {"page": number, "text": text, "boxes": boxes, "headingLines": [], "links": []}


def list_changes(old_pages, new_pages):
    change_list = compare_revisions(create_revision(old_pages), create_revision(new_pages))
    return [change for section in change_list["sections"] for change in section["changes"]]


def list_edits(old_pages, new_pages):
    """Return each marked text as "-removed" or "+added"."""
    return [
        {"removed": "-", "added": "+"}[segment["kind"]] + segment["text"]
        for change in list_changes(old_pages, new_pages)
        for segment in change["segments"]
        if segment["kind"] != "same"
    ]
