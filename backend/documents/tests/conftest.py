from datetime import date
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import reverse

from documents.models import Revision
from documents.rendering import inspect_pdf
from documents.services.revisions import create_revision, publish_revision
from documents.tasks import resume_rendering
from documents.tests.factories import DocumentFactory
from documents.tests.pdfs import create_pdf


@pytest.fixture
def document(organization):
    return DocumentFactory(organization=organization)


@pytest.fixture
def create_pending_revision(document):
    """Create a revision whose tasks have not run, because the test's transaction never commits."""

    def create(content, version="1"):
        pdf = BytesIO(content)
        revision = Revision(
            document=document, version=version, effective_date=date(2026, 1, 15), summary="New."
        )
        create_revision(revision=revision, pdf=pdf, structure=inspect_pdf(pdf))
        return revision

    return create


@pytest.fixture
def rendered_revision(create_pending_revision):
    revision = create_pending_revision(create_pdf())
    resume_rendering()
    revision.refresh_from_db()
    return revision


@pytest.fixture
def published_revision(rendered_revision, administrator):
    return publish_revision(revision=rendered_revision, published_by=administrator)


@pytest.fixture
def upload_pdf(console_client, document, django_capture_on_commit_callbacks):
    """Submit the console's upload form and run the tasks that it enqueues."""

    def upload(content, **fields):
        data = {
            "document": document.id,
            "pdf": SimpleUploadedFile("manual.pdf", content),
            "version": "1",
            "effective_date": "2026-01-15",
            "summary": "First issue.",
        }
        with django_capture_on_commit_callbacks(execute=True):
            return console_client.post(reverse("admin:documents_revision_add"), data | fields)

    return upload
