"""The sample newsletter. It features sample bulletins, so those are seeded first."""

import tomllib
from datetime import date, timedelta
from pathlib import Path

import time_machine
from django.utils import timezone

from accounts.models import User
from bulletins.selectors import list_released_bulletins
from core.models import CrewRole
from newsletters.models import Newsletter
from newsletters.services import publish_newsletter

SAMPLE_PATH = Path(__file__).resolve().parents[1] / "samples" / "newsletter.toml"


def seed_newsletter(users: dict[str, User]) -> None:
    sample = tomllib.loads(SAMPLE_PATH.read_text("utf-8"))
    publisher = users["administrator"]
    published_at = timezone.now() + timedelta(days=sample["published_day_offset"])
    newsletter = Newsletter.objects.create(
        organization=publisher.organization,
        title=sample["title"],
        subtitle=sample["subtitle"],
        crew_roles=CrewRole.values,
    )
    bulletins = list_released_bulletins(organization_id=publisher.organization_id)
    newsletter.featured_bulletins.set(bulletins.filter(title__in=sample["featured_bulletins"]))
    for position, article in enumerate(sample["articles"]):
        newsletter.articles.create(position=position, **article)
    for position, metric in enumerate(sample["metrics"]):
        newsletter.metrics.create(position=position, **metric)
    for position, series in enumerate(sample["series"]):
        newsletter.series.create(
            position=position,
            name=series["name"],
            chart_title=series["chart_title"],
            points=build_monthly_points(series["values"], published_at.date()),
        )
    with time_machine.travel(published_at):
        publish_newsletter(newsletter=newsletter, published_by=publisher)


def build_monthly_points(values: list[float], today: date) -> list[dict[str, object]]:
    """Date `values` on the first days of the months that precede the month of `today`."""
    points: list[dict[str, object]] = []
    month = today.replace(day=1)
    for value in reversed(values):
        month = (month - timedelta(days=1)).replace(day=1)
        points.insert(0, {"date": month.isoformat(), "value": value})
    return points
