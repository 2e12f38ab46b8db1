import json
import sys
from typing import Any

from django.core.management import BaseCommand
from django.utils.text import camel_case_to_spaces

from dev.soak_console import SoakConsole


class Command(BaseCommand):
    help = "Answer each JSON line `[command, arguments]` on stdin, for `npm run test:soak`."

    def handle(self, *args: Any, **options: Any) -> None:
        console = SoakConsole()
        for line in sys.stdin:
            command, arguments = json.loads(line)
            keywords = {convert_to_snake_case(name): value for name, value in arguments.items()}
            result = getattr(console, convert_to_snake_case(command))(**keywords)
            self.stdout.write(json.dumps(result))
            self.stdout.flush()


def convert_to_snake_case(name: str) -> str:
    return camel_case_to_spaces(name).replace(" ", "_")
