import pytest
from django.urls import reverse
from pytest_django.asserts import assertContains, assertNotContains
from reportlab.lib.pdfencrypt import StandardEncryption

from core.admin.urls import get_change_url
from core.tests.clients import confirm_dialog
from documents.admin.presentation import format_page_numbers
from documents.models import Revision, RevisionStatus
from documents.services import revisions
from documents.tests.factories import DocumentFactory, RevisionFactory
from documents.tests.pdfs import crash_process, create_numbered_pdf, create_pdf


def get_form_errors(response):
    return response.context["adminform"].form.errors


def test_upload_renders_a_draft_and_redirects_to_it(upload_pdf):
    response = upload_pdf(create_numbered_pdf(3))

    revision = Revision.objects.get()
    assert (revision.status, revision.page_count) == (RevisionStatus.READY, 3)
    assert response.url == get_change_url(revision)


def test_pdf_with_only_an_owner_password_is_published(upload_pdf, console_client):
    upload_pdf(create_pdf(encryption=StandardEncryption("", ownerPassword="owner", canCopy=0)))

    publish_url = reverse("admin:documents_revision_publish", args=[Revision.objects.get().id])
    confirm_dialog(console_client, publish_url)

    assert Revision.objects.get().is_published


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (create_pdf(encryption=StandardEncryption("secret")), "needs a password"),
        (create_pdf()[:-200], "truncated"),
        (b"PK\x03\x04 a spreadsheet", "not a PDF"),
        (b"", "empty"),
    ],
    ids=["user_password", "truncated", "other_format", "empty"],
)
def test_unusable_pdf_is_refused_with_its_cause(upload_pdf, settings, content, expected_message):
    response = upload_pdf(content)

    assert expected_message in get_form_errors(response)["pdf"][0]
    assert not Revision.objects.exists()
    assert not settings.MEDIA_ROOT.exists()


def test_pdf_over_the_page_limit_is_refused(upload_pdf):
    response = upload_pdf(create_pdf([""] * 5001))

    assert "The limit is 5,000 pages" in get_form_errors(response)["pdf"][0]


def test_crash_during_inspection_is_a_form_error(upload_pdf, monkeypatch):
    monkeypatch.setattr(revisions, "inspect_pdf", crash_process)

    assert "crashed the renderer" in get_form_errors(upload_pdf(create_pdf()))["pdf"][0]


@pytest.mark.parametrize("version", ["7A", "7a", "Rev 7A", "revision 7A", "Rev. 7A"])
def test_duplicate_version_is_refused(upload_pdf, document, version):
    RevisionFactory(document=document, version="7A")

    response = upload_pdf(create_pdf(), version=version)

    assert "already has a Rev 7" in get_form_errors(response)["version"][0]


def test_version_of_a_failed_revision_can_be_reused(upload_pdf, document):
    RevisionFactory(document=document, version="7", is_draft=True, status=RevisionStatus.FAILED)

    upload_pdf(create_pdf(), version="7")

    assert document.revisions.filter(version="7", status=RevisionStatus.READY).exists()


def test_upload_to_a_document_of_another_organization_is_refused(upload_pdf):
    response = upload_pdf(create_pdf(), document=DocumentFactory().id)

    assert "document" in get_form_errors(response)


def test_revision_page_lists_the_pages_without_text(upload_pdf, console_client):
    response = upload_pdf(create_pdf(["Text", None, None, "Text", None]))

    page = console_client.get(response.url)

    assertContains(page, "Pages 2 to 3, 5 are scans or have no text, so they are not searchable.")
    assertContains(page, "Not searchable", count=3)


def test_revision_page_has_no_notice_when_every_page_has_text(console_client, rendered_revision):
    assertNotContains(console_client.get(get_change_url(rendered_revision)), "searchable")


@pytest.mark.parametrize(
    ("page_numbers", "expected"),
    [([4], "4"), ([1, 2, 3], "1 to 3"), ([1, 3, 4, 9], "1, 3 to 4, 9")],
)
def test_format_page_numbers_joins_consecutive_pages(page_numbers, expected):
    assert format_page_numbers(page_numbers) == expected
