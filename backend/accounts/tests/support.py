"""Requests and lookups that the account tests share."""

import re

from django.urls import reverse

from audit.models import AuditEntry
from core.models import OutgoingEmail
from core.tests.clients import confirm_dialog


def run_user_action(client, action_name, user, **data):
    url = reverse(f"admin:accounts_user_{action_name}", args=[user.pk])
    response = confirm_dialog(client, url, **data)
    user.refresh_from_db()
    return response


def get_emailed_url(recipient):
    body = OutgoingEmail.objects.filter(recipient=recipient).latest("pk").body
    return re.search(r"http\S+", body)[0]


def list_recipients():
    return sorted(OutgoingEmail.objects.values_list("recipient", flat=True))


def list_audit_entries():
    return list(AuditEntry.objects.order_by("recorded_at").values_list("action", "detail"))
