"""The console page that corrects a draft's table of contents and page labels."""

from dataclasses import replace
from hashlib import sha256

import pytest
from django.urls import reverse

from accounts.tests.factories import OrganizationFactory
from core.errors import ApplicationError
from core.tests.clients import create_staff_client
from documents import files, tasks
from documents.rendering import PdfStructure
from documents.selectors import read_manifest
from documents.services.navigation import correct_structure
from documents.services.revisions import publish_revision
from documents.tests.pdfs import create_pdf


def build_entry(title, page):
    return {"title": title, "level": 0, "page": page, "top": 0.5}


def set_outline(revision, outline):
    revision.refresh_from_db()
    structure = replace(PdfStructure(**revision.structure), outline=outline)
    correct_structure(revision=revision, structure=structure, content_hash=revision.content_hash)


def get_review_url(revision, tab_name):
    return reverse(f"admin:documents_revision_{tab_name}", args=[revision.id])


def read_form_data(client, url):
    """Return what a browser submits when nothing is edited."""
    context = client.get(url).context
    forms = [context["formset"].management_form, *context["formset"]]
    values = {field.html_name: field.value() for form in forms for field in form}
    data = {name: value for name, value in values.items() if value is not None}
    return data | {"content_hash": context["content_hash"]}


def submit_edits(client, url, edits):
    return client.post(url, read_form_data(client, url) | edits)


def read_titles(revision):
    return [entry["title"] for entry in read_manifest(revision=revision)["outline"]]


@pytest.fixture
def draft(create_pending_revision):
    revision = create_pending_revision(create_pdf(["Limits", "Fire", "Smoke"]))
    tasks.resume_rendering()
    set_outline(revision, [build_entry("Limits", 1), build_entry("Smoke", 3)])
    return revision


@pytest.fixture
def contents_url(draft):
    return get_review_url(draft, "contents")


def test_renamed_entry_keeps_its_target(console_client, draft, contents_url):
    submit_edits(console_client, contents_url, {"form-0-title": "Speeds"})

    assert read_manifest(revision=draft)["outline"][0] == build_entry("Speeds", 1)


def test_new_entry_is_inserted_in_page_order(console_client, draft, contents_url):
    submit_edits(console_client, contents_url, {"form-2-title": "Fire", "form-2-page": "2"})

    assert read_titles(draft) == ["Limits", "Fire", "Smoke"]


def test_removed_entries_are_not_derived_again(console_client, draft, contents_url):
    submit_edits(console_client, contents_url, {"form-0-DELETE": "on", "form-1-DELETE": "on"})

    assert read_titles(draft) == []


def test_editing_one_batch_of_a_long_outline_keeps_the_others(console_client, draft, contents_url):
    titles = [f"Section {index}" for index in range(2000)]
    set_outline(draft, [build_entry(title, 1) for title in titles])

    submit_edits(console_client, f"{contents_url}?batch=3", {"form-1-title": "Renamed"})

    assert read_titles(draft) == [*titles[:101], "Renamed", *titles[102:]]


def test_changing_tabs_saves_first(console_client, draft, contents_url):
    response = submit_edits(console_client, contents_url, {"form-0-title": "A", "next": "labels"})

    assert (response.url, read_titles(draft)[0]) == (get_review_url(draft, "labels"), "A")


def test_page_beyond_the_end_is_refused_and_the_edits_are_kept(console_client, contents_url):
    response = submit_edits(console_client, contents_url, {"form-2-title": "Ice", "form-2-page": 4})

    assert "The last page is 3." in response.text
    assert 'value="Ice"' in response.text


def test_label_range_counts_up(console_client, draft):
    edits = {"form-0-label": "Cover", "form-1-page": "2", "form-1-label": "G-1"}

    submit_edits(console_client, get_review_url(draft, "labels"), edits)

    labels = [page["label"] for page in read_manifest(revision=draft)["pages"]]
    assert labels == ["Cover", "G-1", "G-2"]


def test_two_label_ranges_cannot_start_on_one_page(console_client, draft):
    edits = {"form-1-page": "1", "form-1-label": "G-1"}

    response = submit_edits(console_client, get_review_url(draft, "labels"), edits)

    assert "Another row starts on page 1." in response.text


def test_stale_form_does_not_overwrite_another_correction(console_client, draft, contents_url):
    stale_data = read_form_data(console_client, contents_url)
    submit_edits(console_client, contents_url, {"form-0-DELETE": "on"})

    response = console_client.post(contents_url, stale_data | {"form-1-title": "Stale"})

    assert "changed after you opened the page" in response.text
    assert read_titles(draft) == ["Smoke"]


def test_content_hash_follows_a_correction(console_client, draft, contents_url):
    submit_edits(console_client, contents_url, {"form-0-title": "Speeds"})

    draft.refresh_from_db()
    manifest = files.read_file(files.get_manifest_key(draft.id))
    assert draft.content_hash == sha256(manifest).hexdigest()


def test_failed_manifest_write_blocks_publishing_until_it_is_retried(
    draft, administrator, monkeypatch
):
    def raise_storage_error(key, content):
        raise OSError("No space left on device")

    with monkeypatch.context() as patch:
        patch.setattr(files, "overwrite_file", raise_storage_error)
        with pytest.raises(OSError, match="No space"):
            set_outline(draft, [build_entry("Fire", 2)])
    with pytest.raises(ApplicationError, match="rendered"):
        publish_revision(revision=draft, published_by=administrator)

    tasks.resume_rendering()

    assert read_titles(draft) == ["Fire"]


def test_published_revision_cannot_be_corrected(console_client, draft, contents_url, administrator):
    data = read_form_data(console_client, contents_url)
    publish_revision(revision=draft, published_by=administrator)

    console_client.post(contents_url, data | {"form-0-title": "Speeds"})

    assert read_titles(draft) == ["Limits", "Smoke"]


def test_review_needs_the_change_permission(organization, contents_url):
    client = create_staff_client(organization, "view_revision")

    assert client.get(contents_url).status_code == 403


def test_draft_of_another_organization_is_not_found(contents_url):
    client = create_staff_client(OrganizationFactory(), "change_revision")

    assert client.get(contents_url).status_code == 404
