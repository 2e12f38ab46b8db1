from typing import ClassVar

from django.db import models
from django.utils import timezone

from documents.models import Revision


class Comparison(models.Model):
    """The change list of a revision against the one before it. It is pending until it has a hash.

    It is derived data: when either revision is replaced, the row is replaced too.
    """

    organization_lookup: ClassVar[str] = "revision__document__organization"

    revision = models.OneToOneField(Revision, on_delete=models.CASCADE, related_name="comparison")
    base_revision = models.ForeignKey(Revision, on_delete=models.CASCADE, related_name="+")
    # The content_hash of `revision`, which changes while it is a draft.
    revision_hash = models.CharField(max_length=64)

    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    # A changes.comparison.ChangeList as JSON, in the bytes that devices download.
    content = models.BinaryField(default=b"")
    sha256 = models.CharField(max_length=64, blank=True)
    byte_count = models.PositiveIntegerField(default=0)
    changed_page_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"Changes since Rev {self.base_revision.version}"
