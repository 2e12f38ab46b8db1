"""Publishes and withdraws newsletters, and records that a user has read one."""

from datetime import datetime

from django.db import transaction

from accounts.models import User
from core.errors import ApplicationError
from core.publishing import lock_publishable, mark_published, mark_withdrawn
from newsletters.models import Newsletter, NewsletterRead
from notifications.services import notify_organization, notify_user


@transaction.atomic
def publish_newsletter(*, newsletter: Newsletter, published_by: User) -> Newsletter:
    """Release a draft to its audience. Publishing it again changes nothing."""
    newsletter = lock_publishable(newsletter)
    if newsletter.published_at:
        return newsletter
    if not newsletter.articles.exists():
        raise ApplicationError("empty_newsletter", "Add at least one article before you publish.")
    mark_published(newsletter, published_by=published_by)
    propagate_newsletter_change(newsletter=newsletter)
    return newsletter


@transaction.atomic
def withdraw_newsletter(*, newsletter: Newsletter, withdrawn_by: User) -> None:
    propagate_newsletter_change(newsletter=mark_withdrawn(newsletter, withdrawn_by=withdrawn_by))


def propagate_newsletter_change(*, newsletter: Newsletter) -> None:
    notify_organization(organization_id=newsletter.organization_id, collections=["newsletters"])


@transaction.atomic
def mark_newsletter_read(
    *, user: User, newsletter: Newsletter, read_at: datetime
) -> NewsletterRead:
    """Keep the earliest `read_at` of the user's devices."""
    read, _ = NewsletterRead.objects.select_for_update().get_or_create(
        user=user, newsletter=newsletter, defaults={"read_at": read_at}
    )
    read.read_at = min(read.read_at, read_at)
    read.save()
    notify_user(user_id=user.id, collections=["newsletter-reads"])
    return read
