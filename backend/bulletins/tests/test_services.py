import pytest
from django.db import DatabaseError

from accounts.tests.factories import UserFactory
from bulletins.models import Bulletin
from bulletins.services import publish_bulletin, withdraw_bulletin
from bulletins.tests.factories import BulletinFactory, create_published_bulletin
from core.errors import ApplicationError
from core.models import OutgoingEmail

CHANGES = {
    "update": lambda bulletin: Bulletin.objects.update(title="Changed"),
    "unpublish": lambda bulletin: Bulletin.objects.update(published_at=None),
    "delete": lambda bulletin: bulletin.delete(),
    "update-block": lambda bulletin: bulletin.blocks.update(html="Changed"),
    "delete-block": lambda bulletin: bulletin.blocks.all().delete(),
    "add-item": lambda bulletin: bulletin.checklist.create(text="Added"),
}


@pytest.mark.parametrize("change", CHANGES.values(), ids=CHANGES)
def test_database_refuses_a_change_to_a_published_bulletin(organization, change):
    bulletin = create_published_bulletin(organization)

    with pytest.raises(DatabaseError, match=r"(?i)cannot"):
        change(bulletin)


def test_publish_refuses_a_bulletin_without_blocks(organization):
    with pytest.raises(ApplicationError, match="at least one block"):
        create_published_bulletin(organization, blocks=[])


def test_publish_refuses_a_withdrawn_bulletin(organization, administrator):
    bulletin = create_published_bulletin(organization)
    withdraw_bulletin(bulletin=bulletin, withdrawn_by=bulletin.published_by)

    with pytest.raises(ApplicationError, match="cannot be published again"):
        publish_bulletin(bulletin=bulletin, published_by=administrator)


def test_withdraw_refuses_a_draft(organization, administrator):
    with pytest.raises(ApplicationError, match="Only a published bulletin"):
        withdraw_bulletin(
            bulletin=BulletinFactory(organization=organization), withdrawn_by=administrator
        )


def test_content_hash_covers_the_checklist(organization):
    hashes = {
        create_published_bulletin(organization, title="Same", checklist=[item]).content_hash
        for item in [("Item", True), ("Item", False), ("Other item", True)]
    }

    assert len(hashes) == 3


def test_critical_bulletin_is_emailed_to_its_active_audience(
    organization, user, mailoutbox, django_capture_on_commit_callbacks
):
    UserFactory(organization=organization, crew_role="cabin")
    UserFactory(organization=organization, is_active=False)
    UserFactory()

    with django_capture_on_commit_callbacks(execute=True):
        create_published_bulletin(
            organization, level="critical", title="Smoke & fumes", crew_roles=["captain"]
        )

    (message,) = mailoutbox
    assert (message.to, message.subject) == ([user.email], "CRITICAL bulletin: Smoke & fumes")
    assert "\nSmoke & fumes\n" in message.body


def test_publishing_twice_emails_once(organization, user):
    bulletin = create_published_bulletin(organization, level="critical")

    publish_bulletin(bulletin=bulletin, published_by=user)

    assert OutgoingEmail.objects.count() == 1


def test_warning_bulletin_is_not_emailed(organization, user):
    create_published_bulletin(organization, level="warning")

    assert not OutgoingEmail.objects.exists()
