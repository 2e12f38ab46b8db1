"""Base models for organization ownership and audiences, and the outgoing mail queue."""

import uuid
from collections.abc import Collection
from typing import ClassVar

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class CrewRole(models.TextChoices):
    CAPTAIN = "captain"
    FIRST_OFFICER = "first_officer", "First officer"
    CABIN = "cabin", "Cabin crew"
    DISPATCH = "dispatch", "Dispatcher"
    OTHER = "other"


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class OrganizationModel(UuidModel):
    """A row that an organization owns directly.

    A row that is owned through its parent extends UuidModel and names the path itself, for
    example `organization_lookup = "document__organization"`.
    """

    organization_lookup: ClassVar[str] = "organization"

    organization = models.ForeignKey(
        "accounts.Organization", on_delete=models.PROTECT, editable=False
    )

    class Meta:
        abstract = True

    def validate_constraints(self, exclude: Collection[str] | None = None) -> None:
        # No form has an organization field, so Django would skip each constraint that names it.
        super().validate_constraints(exclude=set(exclude or ()) - {"organization"})


class AudienceModel(OrganizationModel):
    """Content that is assigned by crew role and group. `core.audience` holds the rule."""

    crew_roles = ArrayField(
        models.CharField(max_length=20, choices=CrewRole.choices),
        help_text="Crew in these roles receive it.",
    )
    crew_groups = models.ManyToManyField(
        "accounts.CrewGroup",
        verbose_name="groups",
        blank=True,
        help_text="Limits it to crew in at least one of these groups. Leave empty for all groups.",
    )

    class Meta:
        abstract = True


class OutgoingEmail(models.Model):
    """A message that the mail server has not accepted yet. Sending it deletes the row."""

    recipient = models.EmailField()
    subject = models.TextField()
    body = models.TextField()
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Outgoing email {self.pk}"
