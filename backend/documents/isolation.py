"""Runs PDFium in a child process, so that a PDF that hangs, crashes or fills memory fails alone.

Celery's prefork workers cannot start multiprocessing children, so this uses subprocess. The module
is also the child's entry point, and imports nothing from Django.
"""

import os
import pickle
import resource
import shutil
import signal
import subprocess
import sys
from collections.abc import Callable
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO, Any, TypeVar

from documents.rendering import UnusablePdfError

Result = TypeVar("Result")

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent
MAX_MEMORY_BYTE_COUNT = 2 * 1024**3


class RendererCrashError(UnusablePdfError):
    """The child ended without a result. The cause can be the PDF or an external signal."""

    def __init__(self) -> None:
        super().__init__("renderer_crash", "The PDF crashed the renderer. Export it again.")


def run_isolated(
    function: Callable[..., Result], pdf: IO[bytes], *arguments: Any, timeout_seconds: int
) -> Result:
    """Return function(path_to_a_copy_of_pdf, *arguments). Raises UnusablePdfError."""
    with TemporaryDirectory(prefix="crewbinder-") as directory:
        pdf_path = Path(directory) / "source.pdf"
        pdf.seek(0)
        with pdf_path.open("wb") as pdf_copy:
            shutil.copyfileobj(pdf, pdf_copy)
        child = subprocess.run(  # noqa: S603 - the command line is constant.
            [sys.executable, "-m", __name__],
            input=pickle.dumps((function, (pdf_path, *arguments), timeout_seconds)),
            stdout=subprocess.PIPE,
            cwd=BACKEND_DIRECTORY,
            # NumPy's OpenBLAS reserves memory for each core, which counts against the limit.
            env=os.environ | {"OPENBLAS_NUM_THREADS": "1"},
            check=False,
        )
    if child.returncode == -signal.SIGALRM:
        raise UnusablePdfError(
            "renderer_timeout",
            f"The PDF took longer than the limit of {timeout_seconds} seconds to process. "
            "Simplify its drawings or export it again.",
        )
    if child.returncode != 0:
        raise RendererCrashError
    result: Result | UnusablePdfError = pickle.loads(child.stdout)  # noqa: S301 - from run_child.
    if isinstance(result, UnusablePdfError):
        raise result
    return result


def run_child() -> None:
    function, arguments, timeout_seconds = pickle.load(sys.stdin.buffer)  # noqa: S301
    # SIGALRM's default action ends the process inside native code, even if the parent is gone.
    signal.alarm(timeout_seconds)
    if sys.platform == "linux":  # macOS does not enforce this limit.
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTE_COUNT, MAX_MEMORY_BYTE_COUNT))
    try:
        result = function(*arguments)
    except UnusablePdfError as error:
        result = error
    pickle.dump(result, sys.stdout.buffer)


if __name__ == "__main__":
    run_child()
