from typing import Any

from django.core.management import CommandError

from accounts.management.base import AccountCommand
from accounts.services.roles import verify_administrator
from core.errors import ApplicationError


class Command(AccountCommand):
    help = (
        "Let an administrator request and approve identity custodians. "
        "First confirm with that person that the account and its address are theirs."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        user = self.get_user(options)
        try:
            verify_administrator(user=user)
        except ApplicationError as error:
            raise CommandError(error.message) from error
        self.stdout.write(f"{user.qualified_name}, {user.email}, is a verified administrator.")
