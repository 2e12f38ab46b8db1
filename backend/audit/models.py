"""The log of privileged actions. PostgreSQL refuses every update and deletion of its rows."""

from typing import Any

from django.db import models
from django.utils import timezone

from core.models import APPEND_ONLY, OrganizationModel


class AuditAction(models.TextChoices):
    ROLE_GRANTED = "role_granted", "Role granted"
    ROLE_REMOVED = "role_removed", "Role removed"
    ROLE_REQUESTED = "role_requested", "Role requested"
    ROLE_DECLINED = "role_declined", "Role request ended"
    ADMINISTRATOR_VERIFIED = "administrator_verified", "Administrator verified"
    PASSWORD_LINK_SENT = "password_link_sent", "Password link sent"
    PASSWORD_SET = "password_set", "Password set"
    EMAIL_CHANGE_REQUESTED = "email_change_requested", "E-mail change requested"
    EMAIL_CHANGED = "email_changed", "E-mail changed"
    SECOND_FACTOR_SET = "second_factor_set", "Authenticator set up"
    SECOND_FACTOR_RESET = "second_factor_reset", "Authenticator reset"
    ACCOUNTS_IMPORTED = "accounts_imported", "Accounts imported"
    DEVICE_REVOKED = "device_revoked", "Device revoked"
    PUBLISHED = "published", "Published"
    WITHDRAWN = "withdrawn", "Withdrawn"
    EXPORTED = "exported", "Exported"
    REMINDER_SENT = "reminder_sent", "Reminder sent"


def list_action_choices() -> list[Any]:
    """Supply the choices through a callable, so that a new action needs no migration."""
    return AuditAction.choices


class AuditEntry(OrganizationModel):
    recorded_at = models.DateTimeField("time", default=timezone.now)
    actor = models.ForeignKey("accounts.User", models.PROTECT, null=True, related_name="+")
    # The names are copies, so that renaming an account or a document does not alter the log.
    actor_name = models.TextField("by")
    action = models.CharField(max_length=30, choices=list_action_choices)
    subject = models.TextField()
    detail = models.TextField(blank=True)

    class Meta:
        verbose_name = "audit log entry"
        verbose_name_plural = "audit log entries"
        default_permissions = ["view"]
        indexes = [models.Index(fields=["organization", "-recorded_at"])]
        triggers = [APPEND_ONLY]

    def __str__(self) -> str:
        return f"{self.get_action_display()}: {self.subject}"
