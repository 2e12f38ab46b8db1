"""Small PDFs for tests, and renderer substitutes that the isolated child process can import."""

import mmap
import os
import signal
import time
from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

# A long, narrow page renders to few pixels, which keeps the tests quick.
PAGE_SIZE = (600, 30)


def create_pdf(page_texts=("Engine fire",), *, encryption=None):
    """Return a PDF with one page for each text. None gives a page with graphics only."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=PAGE_SIZE, encrypt=encryption, invariant=True)
    for text in page_texts:
        if text is None:
            canvas.rect(10, 10, 200, 10, fill=1)
        else:
            canvas.drawString(10, 10, text)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def create_numbered_pdf(page_count):
    return create_pdf([f"Page {number}" for number in range(1, page_count + 1)])


def crash_process(*arguments):
    os.kill(os.getpid(), signal.SIGKILL)


def reserve_memory(*arguments):
    """Map 3 GB without touching it, so that the test is harmless if no limit stops it."""
    mmap.mmap(-1, 3 * 1024**3, flags=mmap.MAP_PRIVATE)


def block_process(*arguments):
    time.sleep(3600)
