from argparse import ArgumentParser
from datetime import datetime
from typing import Any

import time_machine
import uvicorn
from django.core.management import BaseCommand, call_command


class Command(BaseCommand):
    help = "Seed the database and serve it with the clock stopped, for `npm run build:demo`."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--port", type=int, required=True)
        parser.add_argument("--now", type=datetime.fromisoformat, required=True)

    def handle(self, *args: Any, port: int, now: datetime, **options: Any) -> None:
        with time_machine.travel(now, tick=False):
            call_command("seed")
            uvicorn.run("config.asgi:application", port=port, log_level="warning")
