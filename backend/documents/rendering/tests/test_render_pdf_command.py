import subprocess
import sys

import pytest
from django.conf import settings
from django.core.management import CommandError, call_command
from reportlab.lib.pdfencrypt import StandardEncryption

from .pdf_builders import build_pdf, draw_lines


def run_without_environment(pdf, directory):
    (directory / "input.pdf").write_bytes(pdf.getvalue())
    command = [sys.executable, settings.BASE_DIR / "manage.py", "render_pdf", "input.pdf", "output"]
    return subprocess.run(command, cwd=directory, env={}, capture_output=True, text=True)


def test_render_pdf_needs_no_database_or_environment(tmp_path):
    result = run_without_environment(build_pdf(draw_lines("Limits")), tmp_path)

    assert result.returncode == 0, result.stderr
    assert (tmp_path / "output" / "manifest.json").exists()


def test_refusal_prints_only_the_cause_and_writes_nothing(tmp_path):
    pdf = build_pdf(draw_lines("Limits"), encrypt=StandardEncryption("secret"))

    result = run_without_environment(pdf, tmp_path)

    assert result.returncode == 1
    [message] = result.stderr.splitlines()
    assert "needs a password" in message
    assert not (tmp_path / "output").exists()


def test_missing_input_file_is_named(tmp_path):
    with pytest.raises(CommandError, match=r"No such file.*missing\.pdf"):
        call_command("render_pdf", tmp_path / "missing.pdf", tmp_path / "output")


def test_printed_pages_without_text_are_listed(tmp_path, capsys):
    input_path = tmp_path / "input.pdf"
    pdf = build_pdf(draw_lines("Limits"), lambda canvas: canvas.circle(300, 400, 50), draw_lines())
    input_path.write_bytes(pdf.getvalue())

    call_command("render_pdf", input_path, tmp_path / "output")

    assert "not searchable: 2\n" in capsys.readouterr().out
