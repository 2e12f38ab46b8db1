from argparse import ArgumentParser
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import BaseCommand, CommandError

from accounts.services.organizations import create_organization
from accounts.services.passwords import build_password_url


class Command(BaseCommand):
    help = "Create an organization and its first administrator, and print their password link."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--name", required=True, help="For example: Larkspur Air.")
        parser.add_argument("--code", required=True, help="The code that crew type at sign-in.")
        parser.add_argument("--duty-phone", default="")
        parser.add_argument("--admin-username", required=True)
        parser.add_argument("--admin-name", required=True)
        parser.add_argument("--admin-email", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            administrator = create_organization(
                name=options["name"],
                code=options["code"],
                duty_phone=options["duty_phone"],
                username=options["admin_username"],
                full_name=options["admin_name"],
                email=options["admin_email"],
            )
        except ValidationError as error:
            raise CommandError(format_validation_error(error)) from error
        self.stdout.write(f"Created {administrator.organization}.")
        self.stdout.write(f"Choose the password of {administrator.username} within 7 days:")
        self.stdout.write(build_password_url(user=administrator))


def format_validation_error(error: ValidationError) -> str:
    return " ".join(
        f"{field}: {' '.join(messages)}".removeprefix("__all__: ")
        for field, messages in error.message_dict.items()
    )
