from uuid import UUID

from celery import shared_task

from accounts.models import Organization
from compliance.reminders import send_scheduled_reminders


@shared_task
def schedule_reminders() -> None:
    """Beat runs this hourly, so that an outage delays a day's reminders and loses none."""
    for organization_id in Organization.objects.values_list("id", flat=True):
        remind_organization.delay(organization_id)


@shared_task
def remind_organization(organization_id: UUID) -> None:
    send_scheduled_reminders(organization_id=organization_id)
