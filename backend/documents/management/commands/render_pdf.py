"""Renders a PDF in one process with no database, for demo content and benchmarks."""

from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from documents.rendering import UnusablePdfError, write_revision


class Command(BaseCommand):
    help = "Write the manifest, page images and text index of INPUT_PDF to OUTPUT_DIRECTORY."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("input_pdf", type=Path, metavar="INPUT_PDF")
        parser.add_argument("output_directory", type=Path, metavar="OUTPUT_DIRECTORY")

    def handle(self, *args: Any, input_pdf: Path, output_directory: Path, **options: Any) -> None:
        try:
            manifest = write_revision(input_pdf, output_directory)
        except UnusablePdfError as error:
            raise CommandError(f"{input_pdf}: {error.message} ({error.code})") from error
        except OSError as error:
            raise CommandError(str(error)) from error

        self.stdout.write(f"Rendered {manifest['pageCount']} page(s) to {output_directory}")
        page_numbers = [
            str(page["page"])
            for page in manifest["pages"]
            if not page["hasText"] and not page["isBlank"]
        ]
        if page_numbers:
            self.stdout.write(f"Pages with no text, not searchable: {', '.join(page_numbers)}")
