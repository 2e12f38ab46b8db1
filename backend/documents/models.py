"""Documents, their revisions, and the page ranges in which a revision is rendered."""

from typing import ClassVar

import pgtrigger
from django.db import models
from django.db.models.functions import Upper

from core.models import AudienceModel, UuidModel


class DocumentType(models.TextChoices):
    MANUAL = "manual"
    SOP = "sop", "SOP"
    QRH = "qrh", "QRH"


class Document(AudienceModel):
    title = models.CharField(max_length=120)
    code = models.CharField(max_length=12, help_text="A short name, such as OM-A.")
    type = models.CharField(max_length=10, choices=DocumentType.choices)

    class Meta:
        ordering = ["title", "id"]
        constraints = [
            models.UniqueConstraint(
                "organization",
                Upper("title"),
                name="unique_document_title",
                violation_error_message="A document with this title already exists.",
            ),
        ]

    def __str__(self) -> str:
        return self.title


class RevisionStatus(models.TextChoices):
    RENDERING = "rendering"
    FAILED = "failed"
    READY = "ready", "Ready to publish"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


WITHDRAWAL_FIELDS = ["status", "withdrawn_at", "withdrawn_by_id", "withdrawal_reason"]
IS_WITHDRAWAL_SQL = (
    "OLD.status = 'published' AND NEW.status = 'withdrawn' AND "
    f"to_jsonb(OLD) - ARRAY{WITHDRAWAL_FIELDS} = to_jsonb(NEW) - ARRAY{WITHDRAWAL_FIELDS}"
)


class Revision(UuidModel):
    organization_lookup: ClassVar[str] = "document__organization"

    document = models.ForeignKey(Document, on_delete=models.PROTECT, related_name="revisions")
    version = models.CharField(max_length=20, help_text="For example 22 or 4B.")
    effective_date = models.DateField(help_text="It takes effect at 00:00 UTC on this date.")
    summary = models.TextField("summary of changes", max_length=2000)
    requires_ack = models.BooleanField("crew must acknowledge it", default=True)

    status = models.CharField(
        max_length=10, choices=RevisionStatus.choices, default=RevisionStatus.RENDERING
    )
    failure_message = models.TextField(blank=True)
    page_count = models.PositiveIntegerField("pages")
    # The fields of documents.rendering.PdfStructure, from which the manifest is built.
    structure = models.JSONField()
    # The size of a device's download.
    byte_count = models.PositiveBigIntegerField(default=0)
    # The manifest's SHA-256. The manifest holds the hash of every page image and text range.
    content_hash = models.CharField(max_length=64, blank=True)

    uploaded_at = models.DateTimeField(auto_now_add=True)
    published_at = models.DateTimeField(null=True, blank=True)
    published_by = models.ForeignKey(
        "accounts.User", on_delete=models.PROTECT, null=True, blank=True, related_name="+"
    )
    withdrawn_at = models.DateTimeField(null=True, blank=True)
    withdrawn_by = models.ForeignKey(
        "accounts.User", on_delete=models.PROTECT, null=True, blank=True, related_name="+"
    )
    withdrawal_reason = models.CharField(max_length=500, blank=True)

    class Meta:
        ordering = ["-effective_date", "-published_at", "-uploaded_at"]
        permissions = [("publish_revision", "Can publish revision")]
        constraints = [
            models.UniqueConstraint(
                "document",
                Upper("version"),
                condition=~models.Q(status=RevisionStatus.FAILED),
                name="unique_revision_version",
            ),
        ]
        triggers = [
            pgtrigger.Protect(
                name="protect_published",
                operation=pgtrigger.Delete,
                condition=pgtrigger.Q(old__published_at__isnull=False),
            ),
            pgtrigger.Protect(
                name="allow_only_withdrawal",
                operation=pgtrigger.Update,
                condition=pgtrigger.Condition(
                    f"OLD.published_at IS NOT NULL AND NOT ({IS_WITHDRAWAL_SQL})"
                ),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.document.title}, Rev {self.version}"

    @property
    def is_published(self) -> bool:
        """Whether it was ever published. It may be withdrawn since."""
        return self.published_at is not None

    @property
    def is_rendered(self) -> bool:
        return bool(self.content_hash)


class PageRange(models.Model):
    """One unit of rendering work. It is pending until it has a summary or a failure_message."""

    organization_lookup: ClassVar[str] = "revision__document__organization"

    revision = models.ForeignKey(Revision, on_delete=models.CASCADE, related_name="page_ranges")
    first_page = models.PositiveIntegerField()
    last_page = models.PositiveIntegerField()
    # A documents.rendering.PageRangeSummary, saved after all files of the range are stored.
    summary = models.JSONField(null=True)
    crash_count = models.PositiveSmallIntegerField(default=0)
    failure_message = models.TextField(blank=True)

    class Meta:
        ordering = ["first_page"]
        constraints = [
            models.UniqueConstraint(fields=["revision", "first_page"], name="unique_page_range"),
        ]

    def __str__(self) -> str:
        return f"Pages {self.first_page} to {self.last_page}"
