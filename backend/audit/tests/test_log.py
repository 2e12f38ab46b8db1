import pytest
from django.db import DatabaseError
from django.urls import reverse

from audit.models import AuditAction, AuditEntry
from audit.services import record_audit_entry
from bulletins.tests.factories import create_published_bulletin
from core.tests.clients import confirm_dialog
from documents.models import RevisionStatus
from documents.services.revisions import publish_revision
from documents.tests.factories import DocumentFactory, RevisionFactory


@pytest.fixture
def entries(administrator):
    record_audit_entry(actor=administrator, action=AuditAction.EXPORTED, subject="Record")
    return AuditEntry.objects.all()


def test_database_refuses_an_update(entries):
    with pytest.raises(DatabaseError):
        entries.update(subject="Altered")


def test_database_refuses_a_deletion(entries):
    with pytest.raises(DatabaseError):
        entries.delete()


def test_page_shows_the_name_that_the_actor_had(console_client, administrator, entries):
    expected = administrator.qualified_name
    administrator.name = "Renamed"
    administrator.save()

    assert expected in console_client.get(reverse("admin:audit_auditentry_changelist")).text


def test_publishing_a_revision_twice_is_logged_once(organization, administrator):
    document = DocumentFactory(organization=organization)
    revision = RevisionFactory(document=document, is_draft=True, status=RevisionStatus.READY)

    publish_revision(revision=revision, published_by=administrator)
    publish_revision(revision=revision, published_by=administrator)

    entry = AuditEntry.objects.get()
    assert (entry.action, entry.subject) == (AuditAction.PUBLISHED, str(revision))


def test_publishing_and_withdrawing_a_bulletin_are_logged(console_client, organization):
    bulletin = create_published_bulletin(organization)

    confirm_dialog(console_client, reverse("admin:bulletins_bulletin_withdraw", args=[bulletin.pk]))

    entries = AuditEntry.objects.filter(subject=bulletin.title).order_by("recorded_at")
    assert [entry.action for entry in entries] == [AuditAction.PUBLISHED, AuditAction.WITHDRAWN]
