"""Every console URL of a model is closed to the roles that may not view that model."""

from django.contrib import admin
from django.urls import get_resolver

from accounts.roles import ROLE_PERMISSIONS
from accounts.tests.factories import UserFactory
from core.tests.clients import create_console_client
from core.tests.isolation import probes
from core.tests.isolation.organizations import create_foreign_organization


def create_unauthorized_client(model_admin, organization, request):
    """Return a client that holds every role with which `model_admin` cannot be viewed."""
    roles = []
    for role in ROLE_PERMISSIONS:
        request.user = UserFactory(organization=organization, roles=[role])
        if not model_admin.has_view_permission(request):
            roles.append(role)
    return create_console_client(UserFactory(organization=organization, roles=roles))


def list_model_probes(model, values):
    for route in probes.list_routes(get_resolver().url_patterns):
        if route.startswith(probes.get_list_url(model)):
            filled_route = probes.fill_object_id(route, str(values.samples[model].pk))
            url = values.fill(filled_route, probes.ROUTE_PARAMETER_PATTERN, 0)
            yield from (probes.Probe("GET", url), probes.Probe("POST", url, probes.FORM_BODY))


def is_refused(probe, client):
    response = probe.send(client)
    if response.status_code == 302:
        response = client.get(response.url, follow=True)
    return response.status_code == 403


def test_no_url_of_a_model_opens_for_the_other_roles(organization, rf):
    sample_organization = create_foreign_organization(organization)
    values = probes.ForeignValues(sample_organization)
    open_probes = []

    for model, model_admin in admin.site._registry.items():
        client = create_unauthorized_client(model_admin, sample_organization, rf.get("/"))
        open_probes += [
            probe for probe in list_model_probes(model, values) if not is_refused(probe, client)
        ]

    assert open_probes == []
