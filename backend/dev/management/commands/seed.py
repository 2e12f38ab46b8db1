from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from accounts.models import Organization
from dev.seeding.accounts import LOGINS, seed_accounts
from dev.seeding.bulletins import seed_bulletins
from dev.seeding.documents import seed_documents
from dev.seeding.newsletters import seed_newsletter
from dev.seeding.reports import seed_reports
from dev.seeding.training import seed_courses


class Command(BaseCommand):
    help = "Create the sample organization with its accounts and content, unless it exists."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if Organization.objects.filter(code=LOGINS["organizationCode"]).exists():
            self.stdout.write("The sample organization already exists.")
            return
        users = seed_accounts()
        seed_documents(users)
        seed_bulletins(users)
        seed_reports(users)
        seed_courses(users)
        seed_newsletter(users)
        self.stdout.write("Created the sample organization.")
