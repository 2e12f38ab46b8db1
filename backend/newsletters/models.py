"""Safety newsletters. No compliance record refers to one, so a published one can be edited."""

from typing import ClassVar

from django.db import models

from core.models import OrderedPart, PublicationModel
from core.rich_text import RichTextField
from newsletters.points import format_number


class Newsletter(PublicationModel):
    subtitle = models.CharField(max_length=120, blank=True, help_text="The month or issue number.")
    featured_bulletins = models.ManyToManyField(
        "bulletins.Bulletin",
        blank=True,
        related_name="+",
        help_text="Each reader sees only the bulletins that are assigned to them.",
    )

    class Meta:
        ordering = ["-published_at", "-created_at", "id"]
        permissions = [("publish_newsletter", "Can publish and withdraw newsletter")]


class NewsletterPart(OrderedPart):
    organization_lookup: ClassVar[str] = "newsletter__organization"

    class Meta(OrderedPart.Meta):
        abstract = True


class Article(NewsletterPart):
    newsletter = models.ForeignKey(Newsletter, on_delete=models.CASCADE, related_name="articles")
    heading = models.CharField(max_length=120)
    body = RichTextField("text", max_length=20_000)

    def __str__(self) -> str:
        return self.heading


class Metric(NewsletterPart):
    newsletter = models.ForeignKey(Newsletter, on_delete=models.CASCADE, related_name="metrics")
    label = models.CharField(max_length=60)
    value = models.FloatField()
    unit = models.CharField(max_length=10, blank=True)

    def __str__(self) -> str:
        return self.label

    def get_value_text(self) -> str:
        return format_number(self.value)


class Series(NewsletterPart):
    newsletter = models.ForeignKey(Newsletter, on_delete=models.CASCADE, related_name="series")
    name = models.CharField(max_length=60)
    chart_title = models.CharField(
        max_length=80,
        blank=True,
        help_text="Series with the same chart title share a chart. Leave empty to use the name.",
    )
    points = models.JSONField()  # [{"date": "2027-01-31", "value": 1.5}], by ascending date.

    class Meta(NewsletterPart.Meta):
        verbose_name_plural = "series"

    def __str__(self) -> str:
        return self.name

    def get_chart_title(self) -> str:
        return self.chart_title or self.name


class NewsletterRead(models.Model):
    """When a user first opened a newsletter, shared between their devices."""

    organization_lookup: ClassVar[str] = "user__organization"

    user = models.ForeignKey("accounts.User", on_delete=models.CASCADE, related_name="+")
    newsletter = models.ForeignKey(Newsletter, on_delete=models.CASCADE, related_name="reads")
    read_at = models.DateTimeField()

    class Meta:
        default_permissions = []
        constraints = [
            models.UniqueConstraint(fields=["user", "newsletter"], name="unique_newsletter_read"),
        ]

    def __str__(self) -> str:
        return f"Read of newsletter {self.newsletter_id}"
