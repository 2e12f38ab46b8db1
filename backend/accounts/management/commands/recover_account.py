from argparse import ArgumentParser
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import CommandError
from django.core.validators import validate_email
from django.db import transaction

from accounts.management.base import AccountCommand
from accounts.services.email_changes import change_email
from accounts.services.passwords import send_password_link
from accounts.services.second_factor import reset_authenticator
from audit.services import OPERATOR
from core.errors import ApplicationError


class Command(AccountCommand):
    help = "Reset an account's authenticator and e-mail it a password link."

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--email", help="A new address, if the owner lost the current one.")

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        user = self.get_user(options)
        try:
            if options["email"]:
                validate_email(options["email"])
                change_email(user=user, email=options["email"], actor=OPERATOR)
            reset_authenticator(user=user, actor=OPERATOR)
            send_password_link(user=user, actor=OPERATOR)
        except (ApplicationError, ValidationError) as error:
            raise CommandError(error.message) from error
        self.stdout.write(f"A password link is queued for {user.email}.")
