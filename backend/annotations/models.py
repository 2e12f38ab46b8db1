"""A user's highlights, notes and binder tabs. They are private, so the console never shows them."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.models import UuidModel

MAX_ANCHOR_TEXT_LENGTH = 200
MAX_BODY_LENGTH = 4000
MAX_LABEL_LENGTH = 24


class AnnotationKind(models.TextChoices):
    HIGHLIGHT = "highlight"
    NOTE = "note"


class TabColor(models.TextChoices):
    BLUE = "blue"
    VIOLET = "violet"
    TEAL = "teal"
    GREEN = "green"
    SKY = "sky"
    INDIGO = "indigo"
    SLATE = "slate"


class AnchoredItem(UuidModel):
    """A record that a device made. A deleted one stays as a tombstone, with no content."""

    organization_lookup = "user__organization"

    user = models.ForeignKey("accounts.User", on_delete=models.CASCADE, related_name="+")
    is_deleted = models.BooleanField(default=False)
    updated_at = models.DateTimeField(auto_now=True)
    recent_mutation_ids = ArrayField(models.UUIDField(), default=list)

    # Not foreign keys: an item outlives its document, and only devices interpret its anchor.
    document_id = models.UUIDField(null=True)
    revision_id = models.UUIDField(null=True)
    page = models.PositiveIntegerField(null=True)
    anchor_text = models.CharField(max_length=MAX_ANCHOR_TEXT_LENGTH, blank=True)
    anchor = models.JSONField(null=True)

    class Meta:
        abstract = True
        default_permissions = ()


class Annotation(AnchoredItem):
    kind = models.CharField(
        max_length=20, choices=AnnotationKind.choices, default=AnnotationKind.HIGHLIGHT
    )
    body = models.TextField(blank=True)

    def __str__(self) -> str:
        return f"Annotation {self.id}"


class Tab(AnchoredItem):
    label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)
    color = models.CharField(max_length=20, choices=TabColor.choices, default=TabColor.BLUE)
    order = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"Tab {self.id}"
