import pytest
from django.urls import reverse
from pytest_django.asserts import assertContains, assertNotContains

from accounts.tests.factories import CrewGroupFactory
from core.admin.urls import get_change_url
from core.tests.clients import confirm_dialog, create_staff_client
from documents.models import Document, Revision, RevisionStatus
from documents.services.page_ranges import process_page_range
from documents.tests.factories import RevisionFactory
from documents.tests.pdfs import create_numbered_pdf


def get_revision_url(name, revision, *arguments):
    return reverse(f"admin:documents_revision_{name}", args=[revision.id, *arguments])


def test_new_document_keeps_its_audience_and_redirects_to_upload(console_client, organization):
    group = CrewGroupFactory(organization=organization)

    response = console_client.post(
        reverse("admin:documents_document_add"),
        {
            "title": "Cabin Manual",
            "code": "CM",
            "type": "manual",
            "crew_roles": ["cabin"],
            "crew_groups": [group.id],
        },
    )

    document = Document.objects.get(organization=organization)
    assert (document.crew_roles, list(document.crew_groups.all())) == (["cabin"], [group])
    assert response.url == reverse("admin:documents_revision_add", query={"document": document.id})


def test_document_list_shows_the_revision_in_force(console_client, document):
    RevisionFactory(document=document, version="21")

    assertContains(console_client.get(reverse("admin:documents_document_changelist")), "Rev 21")


def test_document_with_a_revision_offers_no_deletion(console_client, document):
    RevisionFactory(document=document)

    assertNotContains(console_client.get(get_change_url(document)), "Delete document")


def test_overview_shows_rendering_progress(console_client, create_pending_revision):
    revision = create_pending_revision(create_numbered_pdf(27))
    process_page_range(page_range_id=revision.page_ranges.last().id)

    response = console_client.get(get_revision_url("overview", revision))

    assertContains(response, "2 of 27 pages rendered")


def test_failed_revision_shows_its_cause_and_no_publish_button(console_client, document):
    revision = RevisionFactory(
        document=document,
        is_draft=True,
        status=RevisionStatus.FAILED,
        content_hash="",
        failure_message="Page 3 of the PDF is damaged.",
    )

    response = console_client.get(get_change_url(revision))

    assertContains(response, "Page 3 of the PDF is damaged.")
    assertNotContains(response, get_revision_url("publish", revision))


def test_opening_the_publish_dialog_does_not_publish(console_client, document):
    draft = RevisionFactory(document=document, is_draft=True)

    assertContains(console_client.get(get_revision_url("publish", draft)), "1 crew member")
    assert not Revision.objects.get().is_published


def test_publishing_needs_its_own_permission(organization, document):
    client = create_staff_client(organization, "view_revision", "add_revision", "change_revision")
    draft = RevisionFactory(document=document, is_draft=True)

    assert confirm_dialog(client, get_revision_url("publish", draft)).status_code == 403


def test_draft_details_can_be_edited(console_client, rendered_revision):
    details = {"version": "1", "effective_date": "2026-02-01", "summary": "Corrected."}

    console_client.post(get_change_url(rendered_revision), details)

    assert Revision.objects.get().summary == "Corrected."


def test_draft_can_be_deleted(console_client, rendered_revision):
    console_client.post(get_revision_url("delete", rendered_revision), {"post": "yes"})

    assert not Revision.objects.exists()


@pytest.mark.parametrize("view_name", ["change", "delete"])
def test_published_revision_is_read_only(console_client, document, view_name):
    url = get_revision_url(view_name, RevisionFactory(document=document))

    assert console_client.post(url, {"post": "yes"}).status_code == 403


@pytest.mark.parametrize("route", [("overview",), ("publish",), ("page", "0" * 64)])
def test_custom_views_return_404_for_another_organization(console_client, route):
    url = get_revision_url(route[0], RevisionFactory(is_draft=True), *route[1:])

    assert console_client.get(url).status_code == 404


def test_publishing_returns_404_for_another_organization(console_client):
    url = get_revision_url("publish", RevisionFactory(is_draft=True))

    assert confirm_dialog(console_client, url).status_code == 404


@pytest.mark.parametrize("route", [("overview",), ("page", "0" * 64)])
def test_previews_need_the_view_permission(organization, document, route):
    url = get_revision_url(route[0], RevisionFactory(document=document), *route[1:])

    assert create_staff_client(organization).get(url).status_code == 403
