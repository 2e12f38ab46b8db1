"""Base models for organization ownership and audiences, and the outgoing mail queue."""

import uuid
from collections.abc import Collection
from typing import ClassVar

import pgtrigger
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

APPEND_ONLY = pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)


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


class PublicationStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


class PublicationModel(AudienceModel):
    """Content that is drafted, published and perhaps withdrawn. See `core.publishing`."""

    title = models.CharField(max_length=120)
    created_at = models.DateTimeField(auto_now_add=True)
    published_at = models.DateTimeField("published", null=True, blank=True)
    published_by = models.ForeignKey(
        "accounts.User", on_delete=models.PROTECT, null=True, blank=True, related_name="+"
    )
    withdrawn_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title

    @property
    def status(self) -> PublicationStatus:
        if self.published_at is None:
            return PublicationStatus.DRAFT
        return PublicationStatus.WITHDRAWN if self.withdrawn_at else PublicationStatus.PUBLISHED


class OrderedPart(UuidModel):
    """A part of a publication. The permissions of the publication cover it."""

    position = models.PositiveIntegerField(default=0)

    class Meta:
        abstract = True
        ordering = ["position", "id"]
        default_permissions = []


class OutgoingEmail(models.Model):
    """A message that the mail server has not accepted yet. Sending it deletes the row."""

    recipient = models.EmailField()
    subject = models.TextField()
    body = models.TextField()
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Outgoing email {self.pk}"
