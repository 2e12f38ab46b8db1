from celery import shared_task

from accounts.services.invitations import invite_next_batch


@shared_task
def invite_pending_accounts() -> None:
    """Process one batch and enqueue the next. Beat runs it too, so a lost task costs only time."""
    if invite_next_batch():
        invite_pending_accounts.delay()
