from django.db.models import Prefetch, QuerySet

from accounts.models import User
from bulletins.selectors import list_assigned_bulletins
from core.publishing import list_assigned
from newsletters.models import Newsletter, NewsletterRead


def list_assigned_newsletters(*, user: User) -> QuerySet[Newsletter]:
    """Return the user's newsletters, in which only the user's own bulletins are featured."""
    featured_bulletins = Prefetch("featured_bulletins", list_assigned_bulletins(user=user))
    return list_assigned(Newsletter, user).prefetch_related(
        "articles", "metrics", "series", featured_bulletins
    )


def list_newsletter_reads(*, user: User) -> QuerySet[NewsletterRead]:
    return NewsletterRead.objects.filter(user=user).order_by("id")
