from argparse import ArgumentParser
from typing import Any

from django.db import transaction

from accounts.management.base import AccountCommand
from accounts.roles import Role
from accounts.services.passwords import lock_user
from accounts.services.roles import grant_role, replace_invitation
from audit.services import OPERATOR


class Command(AccountCommand):
    help = "Grant a console role, for an organization that has no administrator who can."

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        # An identity custodian always takes two administrators.
        choices = [role for role in Role.values if role != Role.IDENTITY_CUSTODIAN]
        parser.add_argument("--role", required=True, choices=choices)

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        user, role = lock_user(self.get_user(options)), Role(options["role"])
        if not user.is_staff:
            replace_invitation(user=user)
        grant_role(user=user, role=role, actor=OPERATOR)
        self.stdout.write(f"{user.qualified_name} has the role {role.label}.")
