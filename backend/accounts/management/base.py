from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand, CommandError

from accounts.models import User


class AccountCommand(BaseCommand):
    """A command with which the server's operator acts on one account."""

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--code", required=True, help="The organization code.")
        parser.add_argument("--username", required=True)

    def get_user(self, options: dict[str, Any]) -> User:
        code, username = options["code"], options["username"]
        try:
            return User.objects.get(organization__code__iexact=code, username__iexact=username)
        except User.DoesNotExist as error:
            raise CommandError(f"No account has --code {code} --username {username}.") from error
