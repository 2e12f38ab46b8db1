"""The compliance record. PostgreSQL refuses every update and deletion of its rows."""

from typing import ClassVar

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from core.models import APPEND_ONLY, UuidModel


class TargetType(models.TextChoices):
    REVISION = "revision"
    BULLETIN = "bulletin"
    COURSE = "course"


# A device acknowledges these. The server itself records the completion of a course.
ACKNOWLEDGEABLE_TYPES = [TargetType.REVISION.value, TargetType.BULLETIN.value]


class RecordEntry(models.Model):
    """A fact about one user and one item of content."""

    organization_lookup: ClassVar[str] = "user__organization"

    user = models.ForeignKey("accounts.User", on_delete=models.PROTECT, related_name="+")
    target_type = models.CharField("type", max_length=20, choices=TargetType.choices)
    target_id = models.UUIDField()

    class Meta:
        abstract = True
        triggers = [APPEND_ONLY]


class AssignmentEvent(RecordEntry):
    """A target was assigned to a user, or taken away. The highest id is the one in effect."""

    is_assigned = models.BooleanField()
    target_title = models.CharField("content", max_length=200)
    recorded_at = models.DateTimeField()

    class Meta(RecordEntry.Meta):
        verbose_name = "assignment"
        default_permissions = ["view"]
        indexes = [
            models.Index(fields=["target_id", "user", "id"]),
            models.Index(
                fields=["target_id", "user"],
                condition=models.Q(is_assigned=False),
                name="assignment_removals",
            ),
        ]

    def __str__(self) -> str:
        return self.target_title


class Acknowledgement(UuidModel, RecordEntry):
    """A user fulfilled an assignment.

    For a course it is the completion: `content_hash` is that of the edition, and
    `checked_item_ids` are its lessons.
    """

    acked_at = models.DateTimeField("device time")
    synced_at = models.DateTimeField("receipt time", default=timezone.now)
    # `acked_at` precedes the assignment, so the device's clock was wrong.
    is_backdated = models.BooleanField(default=False, db_default=False)
    content_hash = models.CharField(max_length=64)
    checked_item_ids = ArrayField(models.UUIDField(), default=list)

    class Meta(RecordEntry.Meta):
        default_permissions = ["view"]
        indexes = [
            models.Index(
                fields=["target_id", "user"],
                include=["acked_at", "synced_at", "is_backdated"],
                name="acknowledgement_times",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["target_id", "user", "target_type"], name="unique_acknowledgement"
            ),
        ]

    def __str__(self) -> str:
        return f"Acknowledgement of {self.target_type} {self.target_id}"


class Reminder(models.Model):
    """The date of an assignment's latest reminder e-mail. It is no part of the record."""

    organization_lookup: ClassVar[str] = "assignment__user__organization"

    assignment = models.OneToOneField(AssignmentEvent, on_delete=models.CASCADE, primary_key=True)
    sent_on = models.DateField()

    class Meta:
        default_permissions = []

    def __str__(self) -> str:
        return f"Reminder of assignment {self.pk}"
