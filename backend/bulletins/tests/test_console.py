import pytest
from django.urls import reverse

from accounts.tests.factories import CrewGroupFactory
from bulletins.models import Bulletin
from bulletins.services import withdraw_bulletin
from bulletins.tests.factories import BulletinFactory, create_published_bulletin
from core.tests.clients import build_formset_data, confirm_dialog, create_staff_client

LIST_URL = "/console/bulletins/bulletin/"
ADD_URL = f"{LIST_URL}add/"


@pytest.fixture
def draft(organization):
    return BulletinFactory(organization=organization, blocks=[("", "First"), ("", "Second")])


def get_url(view_name, bulletin):
    return reverse(f"admin:bulletins_bulletin_{view_name}", args=[bulletin.id])


def build_form_data(blocks, checklist=()):
    return {
        "title": "Icing",
        "level": "warning",
        "crew_roles": ["captain"],
        **build_formset_data("blocks", blocks),
        **build_formset_data("checklist", checklist),
    }


def list_block_texts(bulletin):
    return list(bulletin.blocks.values_list("html", flat=True))


def test_new_rows_keep_the_order_of_the_form(organization):
    texts = [f"Text {index}" for index in range(6)]
    data = build_form_data([{"html": text} for text in texts], [{"text": text} for text in texts])

    create_staff_client(organization, "add_bulletin").post(ADD_URL, data)

    bulletin = Bulletin.objects.get()
    assert list_block_texts(bulletin) == texts
    assert [item.text for item in bulletin.checklist.all()] == texts


def test_dragged_rows_are_reordered_and_a_new_row_follows(console_client, draft):
    first, second = draft.blocks.all()
    rows = [
        {"id": first.id, "html": "First", "position": 1},
        {"id": second.id, "html": "Second", "position": 0},
        {"html": "Third"},
    ]

    console_client.post(get_url("change", draft), build_form_data(rows))

    assert list_block_texts(draft) == ["Second", "First", "Third"]


def test_deleted_row_is_removed(console_client, draft):
    first, second = draft.blocks.all()
    rows = [
        {"id": first.id, "html": "First", "position": 0, "DELETE": "on"},
        {"id": second.id, "html": "Second", "position": 1},
    ]

    console_client.post(get_url("change", draft), build_form_data(rows))

    assert list_block_texts(draft) == ["Second"]


def test_block_is_sanitized_before_the_preview_shows_it(console_client):
    data = build_form_data([{"html": "<p onclick='run()'>Safe</p><script>run()</script>"}])

    html = console_client.post(ADD_URL, data, follow=True).text

    assert "<p>Safe</p>" in html
    assert "run()" not in html


def test_block_without_text_is_a_form_error(console_client):
    data = build_form_data([{"html": "<div>&nbsp;<img src='https://example.com/a.png'></div>"}])

    assert "Enter some text." in console_client.post(ADD_URL, data).text


def test_publish_action_publishes_the_draft(console_client, administrator, draft):
    confirm_dialog(console_client, get_url("publish", draft))

    draft.refresh_from_db()
    assert (draft.status, draft.published_by) == ("published", administrator)


def test_get_request_does_not_publish(console_client, draft):
    console_client.get(get_url("publish", draft), {"_form_submitted": True})

    draft.refresh_from_db()
    assert draft.status == "draft"


def test_withdraw_action_withdraws_the_bulletin(console_client, organization):
    bulletin = create_published_bulletin(organization)

    confirm_dialog(console_client, get_url("withdraw", bulletin))

    bulletin.refresh_from_db()
    assert bulletin.status == "withdrawn"


@pytest.mark.parametrize("view_name", ["preview", "publish", "withdraw"])
def test_view_needs_its_permission(organization, draft, view_name):
    client = create_staff_client(organization, "add_bulletin")

    assert confirm_dialog(client, get_url(view_name, draft)).status_code == 403


@pytest.mark.parametrize("view_name", ["preview", "publish", "withdraw"])
def test_view_returns_404_for_another_organization(console_client, view_name):
    assert confirm_dialog(console_client, get_url(view_name, BulletinFactory())).status_code == 404


def test_list_opens_a_draft_on_the_page_that_publishes_it(console_client, draft):
    assert get_url("preview", draft) in console_client.get(LIST_URL).text


@pytest.mark.parametrize("status", ["draft", "published", "withdrawn"])
def test_list_is_filtered_by_status(console_client, administrator, organization, draft, status):
    create_published_bulletin(organization)
    withdraw_bulletin(bulletin=create_published_bulletin(organization), withdrawn_by=administrator)

    bulletins = console_client.get(LIST_URL, {"status": status}).context["cl"].result_list

    assert [bulletin.status for bulletin in bulletins] == [status]


def test_published_bulletin_opens_as_its_preview(console_client, organization):
    bulletin = create_published_bulletin(organization)

    assert console_client.get(get_url("change", bulletin)).url == get_url("preview", bulletin)


@pytest.mark.parametrize("view_name", ["change", "delete"])
def test_published_bulletin_refuses_a_write(console_client, organization, view_name):
    bulletin = create_published_bulletin(organization)

    assert console_client.post(get_url(view_name, bulletin), {"post": "yes"}).status_code == 403


def test_draft_can_be_deleted(console_client, draft):
    console_client.post(get_url("delete", draft), {"post": "yes"})

    assert not Bulletin.objects.exists()


def test_preview_names_who_has_not_acknowledged(console_client, organization, user):
    bulletin = create_published_bulletin(organization, crew_roles=["captain"])

    html = console_client.get(get_url("preview", bulletin)).text

    assert "0 of 1" in html
    assert user.name in html


def test_preview_hides_acknowledgements_without_the_permission(organization, user):
    bulletin = create_published_bulletin(organization)

    response = create_staff_client(organization, "view_bulletin").get(get_url("preview", bulletin))

    assert "Not acknowledged yet" not in response.text


def test_group_in_an_audience_cannot_be_deleted(console_client, organization):
    group = CrewGroupFactory(organization=organization)
    bulletin = create_published_bulletin(organization, crew_groups=[group])

    console_client.post(
        reverse("admin:accounts_crewgroup_delete", args=[group.id]), {"post": "yes"}
    )

    assert list(bulletin.crew_groups.all()) == [group]
