"""Safety bulletins. PostgreSQL refuses any change to a published one, except its withdrawal."""

from typing import ClassVar

import pgtrigger
from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.models import OrderedPart, PublicationModel
from core.rich_text import RichTextField


class Level(models.TextChoices):
    CAUTION = "caution"
    WARNING = "warning"
    CRITICAL = "critical"


class Bulletin(PublicationModel):
    level = models.CharField(
        max_length=10,
        choices=Level.choices,
        help_text="A critical bulletin is also announced by e-mail.",
    )
    requires_ack = models.BooleanField("crew must acknowledge it", default=True)

    # The SHA-256 of the title, level, blocks and checklist, set at publication.
    content_hash = models.CharField(max_length=64, blank=True)

    class Meta:
        ordering = ["-published_at", "-created_at", "id"]
        permissions = [("publish_bulletin", "Can publish and withdraw bulletin")]
        triggers = [
            pgtrigger.Protect(
                name="protect_published_update",
                operation=pgtrigger.Update,
                condition=pgtrigger.Condition(
                    "OLD.published_at IS NOT NULL AND "
                    "to_jsonb(OLD) - 'withdrawn_at' <> to_jsonb(NEW) - 'withdrawn_at'"
                ),
            ),
            pgtrigger.Protect(
                name="protect_published_delete",
                operation=pgtrigger.Delete,
                condition=pgtrigger.Q(old__published_at__isnull=False),
            ),
        ]


class BulletinPart(OrderedPart):
    organization_lookup: ClassVar[str] = "bulletin__organization"

    class Meta(OrderedPart.Meta):
        abstract = True
        triggers = [
            pgtrigger.Trigger(
                name="protect_published",
                when=pgtrigger.Before,
                operation=pgtrigger.Insert | pgtrigger.Update | pgtrigger.Delete,
                func="""
                    IF EXISTS (
                        SELECT FROM bulletins_bulletin
                        WHERE id IN (OLD.bulletin_id, NEW.bulletin_id) AND published_at IS NOT NULL
                    ) THEN
                        RAISE EXCEPTION 'A published bulletin cannot be changed';
                    END IF;
                    RETURN COALESCE(NEW, OLD);
                """,
            ),
        ]


class Block(BulletinPart):
    """A paragraph of the body: plain text without a level, and a callout with one."""

    bulletin = models.ForeignKey(Bulletin, on_delete=models.CASCADE, related_name="blocks")
    level = models.CharField("style", max_length=10, choices=Level.choices, blank=True)
    html = RichTextField("text", max_length=20_000)

    def __str__(self) -> str:
        return self.get_level_display() or "Text"


class ChecklistItem(BulletinPart):
    bulletin = models.ForeignKey(Bulletin, on_delete=models.CASCADE, related_name="checklist")
    text = models.CharField(max_length=300)
    required = models.BooleanField(default=True)

    def __str__(self) -> str:
        return self.text


class BulletinProgress(models.Model):
    """What a user has read and ticked, shared between their devices."""

    organization_lookup: ClassVar[str] = "user__organization"

    user = models.ForeignKey("accounts.User", on_delete=models.CASCADE, related_name="+")
    bulletin = models.ForeignKey(Bulletin, on_delete=models.CASCADE, related_name="+")
    checked_item_ids = ArrayField(models.UUIDField(), default=list)
    read_at = models.DateTimeField(null=True)
    recent_mutation_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        default_permissions = []
        constraints = [
            models.UniqueConstraint(fields=["user", "bulletin"], name="unique_bulletin_progress"),
        ]

    def __str__(self) -> str:
        return f"Progress in bulletin {self.bulletin_id}"
