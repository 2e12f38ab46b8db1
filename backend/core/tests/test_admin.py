"""Each way in which Django's admin reaches rows without `get_queryset`."""

from datetime import date

import pytest
from django.contrib import admin
from django.core.exceptions import ImproperlyConfigured
from django.urls import reverse

from accounts.models import DeviceToken, User
from accounts.tests.factories import CrewGroupFactory, UserFactory
from core.admin import ScopedModelAdmin, ScopedTabularInline
from core.admin.base import ScopedAdminMixin
from core.admin.filters import scope_list_filter
from core.models import OutgoingEmail
from core.scoping import scope_to_organization
from core.tests.clients import confirm_dialog, create_staff_client

USER_LIST_URL = "/console/accounts/user/"


@pytest.fixture
def foreign_group(db):
    return CrewGroupFactory(name="Foreign fleet")


@pytest.fixture
def foreign_user(foreign_group):
    return UserFactory(
        name="Foreign pilot", organization=foreign_group.organization, crew_groups=[foreign_group]
    )


@pytest.mark.parametrize("model_admin", admin.site._registry.values(), ids=str)
def test_registered_admin_and_its_inlines_are_scoped(model_admin):
    assert isinstance(model_admin, ScopedModelAdmin)
    assert all(issubclass(inline, ScopedAdminMixin) for inline in model_admin.inlines)


def test_scope_to_organization_refuses_a_model_without_a_lookup(organization):
    with pytest.raises(ImproperlyConfigured, match="must define organization_lookup"):
        scope_to_organization(OutgoingEmail.objects.all(), organization.id)


def test_changelist_and_its_filters_omit_another_organization(
    console_client, organization, foreign_user
):
    groups = CrewGroupFactory.create_batch(2, organization=organization)
    UserFactory(organization=organization, crew_groups=groups)

    html = console_client.get(USER_LIST_URL).text

    assert groups[0].name in html
    assert "Foreign" not in html


@pytest.mark.parametrize("view_name", ["change", "history", "delete"])
def test_object_view_hides_another_organization(console_client, foreign_group, view_name):
    url = reverse(f"admin:accounts_crewgroup_{view_name}", args=[foreign_group.pk])

    response = console_client.get(url, follow=True)

    assert response.request["PATH_INFO"] == reverse("admin:index")
    assert "Foreign" not in response.text


def test_action_returns_404_for_another_organization(console_client, foreign_user):
    url = reverse("admin:accounts_user_send_password_link", args=[foreign_user.pk])

    assert confirm_dialog(console_client, url).status_code == 404


def test_relation_field_refuses_a_row_of_another_organization(console_client, foreign_group):
    response = console_client.post(f"{USER_LIST_URL}add/", {"crew_groups": [foreign_group.pk]})

    assert response.context["adminform"].form.has_error("crew_groups", "invalid_choice")
    assert "Foreign" not in response.text


def test_inline_relation_field_offers_only_the_own_organization(rf, administrator, foreign_user):
    class DeviceInline(ScopedTabularInline):
        model = DeviceToken

    request = rf.get("/")
    request.user = administrator

    field = DeviceInline(User, admin.site).formfield_for_dbfield(DeviceToken.user.field, request)

    assert list(field.queryset) == [administrator]


def test_autocomplete_omits_another_organization(console_client, organization, foreign_group):
    group = CrewGroupFactory(organization=organization)
    parameters = {"app_label": "accounts", "model_name": "user", "field_name": "crew_groups"}

    response = console_client.get(reverse("admin:autocomplete"), parameters)

    assert [result["text"] for result in response.json()["results"]] == [group.name]


@pytest.mark.parametrize(
    "lookup", ["password__startswith", "email", "organization__id__exact", "crew_role__regex"]
)
def test_changelist_refuses_an_undeclared_url_filter(console_client, lookup):
    assert console_client.get(USER_LIST_URL, {lookup: "a"}).status_code == 400


def test_changelist_applies_a_declared_url_filter(console_client, user):
    response = console_client.get(USER_LIST_URL, {"crew_role__exact": "captain"})

    assert list(response.context["cl"].result_list) == [user]


def test_list_filter_over_values_of_a_related_model_is_refused():
    with pytest.raises(ValueError, match="every organization's values"):
        scope_list_filter(User, "crew_groups__name")


def test_raw_id_fields_fail_the_system_check():
    class DeviceAdmin(ScopedModelAdmin):
        raw_id_fields = ["user"]

    assert [error.id for error in DeviceAdmin(DeviceToken, admin.site).check()] == ["core.E002"]


def test_delete_confirmation_names_only_the_selected_row(console_client, organization):
    group = CrewGroupFactory(organization=organization)
    UserFactory(organization=organization, crew_groups=[group])

    response = console_client.get(reverse("admin:accounts_crewgroup_delete", args=[group.pk]))

    assert response.context["deleted_objects"] == [group.name]


def test_sidebar_lists_only_permitted_pages(organization):
    response = create_staff_client(organization, "view_crewgroup").get(reverse("admin:index"))

    sections = response.context["sidebar_navigation"]
    assert [item["title"] for section in sections for item in section["items"]] == [
        "Home",
        "Groups",
    ]


@pytest.mark.parametrize(
    ("url", "field_name"),
    [
        ("/console/accounts/user/add/", "crew_role"),
        ("/console/bulletins/bulletin/add/", "level"),
        ("/console/documents/document/add/", "type"),
    ],
)
def test_required_choice_starts_empty(console_client, url, field_name):
    field = console_client.get(url).context["adminform"].form.fields[field_name]

    first_value, _ = field.choices[0]
    assert (first_value, field.required) == ("", True)


@pytest.mark.parametrize(
    ("query", "expected"), [({}, "No devices yet"), ({"q": "iPad"}, "Nothing matches")]
)
def test_empty_list_tells_a_search_from_no_rows(console_client, query, expected):
    assert expected in console_client.get("/console/accounts/devicetoken/", query).text


def test_history_lists_a_dialog_action(console_client, user):
    url = reverse("admin:accounts_user_change_roles", args=[user.pk])
    confirm_dialog(console_client, url, roles=["publisher"])

    response = console_client.get(reverse("admin:accounts_user_history", args=[user.pk]))

    [entry] = response.context["action_list"]
    assert entry.get_change_message() == f"Console roles of {user.name}: Publisher."


@pytest.mark.parametrize(
    ("text", "expected"),
    [("2027-04-03", date(2027, 4, 3)), ("3 Apr 2027", date(2027, 4, 3)), ("03/04/2027", None)],
)
def test_date_field_accepts_only_unambiguous_dates(console_client, text, expected):
    response = console_client.post("/console/documents/revision/add/", {"effective_date": text})

    assert response.context["adminform"].form.cleaned_data.get("effective_date") == expected
