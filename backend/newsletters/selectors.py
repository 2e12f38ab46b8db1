from django.db.models import Prefetch, Q, QuerySet

from accounts.models import User
from bulletins.selectors import list_assigned_bulletins
from core.publishing import list_assigned
from core.row_hashes import RowHashes, hash_rows
from newsletters.models import Article, Metric, Newsletter, NewsletterRead, Series


def list_assigned_newsletters(*, user: User) -> QuerySet[Newsletter]:
    """Return the user's newsletters, in which only the user's own bulletins are featured."""
    featured_bulletins = Prefetch("featured_bulletins", list_assigned_bulletins(user=user))
    return list_assigned(Newsletter, user).prefetch_related(
        "articles", "metrics", "series", featured_bulletins
    )


def hash_assigned_newsletters(*, user: User) -> list[RowHashes]:
    """Hash every table that `list_assigned_newsletters` reads.

    The parts are those of any audience, which is cheaper to query and costs only a rare download.
    """
    is_released = Q(
        newsletter__organization=user.organization_id, newsletter__published_at__isnull=False
    )
    parts = [
        manager.filter(is_released) for manager in (Article.objects, Metric.objects, Series.objects)
    ]
    features = Newsletter.featured_bulletins.through.objects.filter(
        is_released, bulletin__in=list_assigned_bulletins(user=user)
    )
    return [hash_rows(rows) for rows in [list_assigned(Newsletter, user), features, *parts]]


def list_newsletter_reads(*, user: User) -> QuerySet[NewsletterRead]:
    return NewsletterRead.objects.filter(user=user).order_by("id")
