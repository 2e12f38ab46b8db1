from datetime import date

import pytest
from django.db import DatabaseError

from core.errors import ApplicationError
from documents import files
from documents.models import Revision, RevisionStatus
from documents.services.revisions import delete_draft, publish_revision, update_draft
from documents.tasks import resume_rendering
from documents.tests.factories import RevisionFactory
from documents.tests.pdfs import create_pdf


def test_publishing_twice_keeps_the_first_time(document, administrator):
    draft = RevisionFactory(document=document, is_draft=True)
    first = publish_revision(revision=draft, published_by=administrator)

    second = publish_revision(revision=draft, published_by=administrator)

    assert second.published_at == first.published_at


def test_effective_date_before_the_revision_in_force_is_refused(document, administrator):
    RevisionFactory(document=document, effective_date=date(2026, 1, 15))
    draft = RevisionFactory(document=document, effective_date=date(2026, 1, 14), is_draft=True)

    with pytest.raises(ApplicationError, match="would never take effect"):
        publish_revision(revision=draft, published_by=administrator)


def test_effective_date_before_a_future_revision_is_accepted(document, administrator):
    RevisionFactory(document=document, effective_date=date(2999, 1, 1))
    draft = RevisionFactory(document=document, is_draft=True)

    assert publish_revision(revision=draft, published_by=administrator).is_published


def test_database_refuses_to_update_a_published_revision(document):
    RevisionFactory(document=document)

    with pytest.raises(DatabaseError, match="Cannot update"):
        Revision.objects.update(summary="Changed.")


def test_database_refuses_to_delete_a_published_revision(document):
    revision = RevisionFactory(document=document)

    with pytest.raises(DatabaseError, match="Cannot delete"):
        revision.delete()


def test_update_draft_keeps_the_status_that_a_worker_wrote(create_pending_revision):
    stale_revision = create_pending_revision(create_pdf())
    resume_rendering()
    stale_revision.summary = "Corrected."

    update_draft(revision=stale_revision)

    revision = Revision.objects.get()
    assert (revision.summary, revision.status) == ("Corrected.", RevisionStatus.READY)


def test_delete_draft_removes_its_files(
    rendered_revision, settings, django_capture_on_commit_callbacks
):
    directory = settings.MEDIA_ROOT / files.get_revision_directory(rendered_revision.id)
    assert directory.exists()

    with django_capture_on_commit_callbacks(execute=True):
        delete_draft(revision=rendered_revision)

    assert not directory.exists()
