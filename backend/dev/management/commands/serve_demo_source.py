import socket
from argparse import ArgumentParser
from datetime import datetime
from typing import Any

import time_machine
import uvicorn
from django.core.management import BaseCommand, call_command

from accounts.models import User
from dev.seeding.accounts import LOGINS
from dev.seeding.reports import create_message
from reports.models import Report, ReportStatus


class Command(BaseCommand):
    help = "Seed the database and serve it with the clock stopped, for `npm run build:demo`."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--now", type=datetime.fromisoformat, required=True)

    def handle(self, *args: Any, now: datetime, **options: Any) -> None:
        with time_machine.travel(now, tick=False):
            call_command("seed")
            add_unread_message()
            # Bound before its address is printed, so that no other process can take the port.
            listener = socket.create_server(("127.0.0.1", 0))
            self.stdout.write(f"http://127.0.0.1:{listener.getsockname()[1]}")
            self.stdout.flush()
            config = uvicorn.Config("config.asgi:application", log_level="warning")
            uvicorn.Server(config).run(sockets=[listener])


def add_unread_message() -> None:
    """The seeded thread waits for the officer. In the demo it waits for the visitor."""
    create_message(
        Report.objects.get(status=ReportStatus.UNDER_REVIEW),
        age_days=1,
        officer=User.objects.get(username=LOGINS["accounts"]["safetyOfficer"]),
        body="That is too little. We are reviewing this pairing with Crew Planning. "
        "Was the transfer as long on the other nights?",
    )
