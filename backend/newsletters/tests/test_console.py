from unittest.mock import patch

from accounts.tests.factories import OrganizationFactory
from bulletins.tests.factories import create_published_bulletin
from core.tests.clients import build_formset_data, confirm_dialog
from newsletters.models import Newsletter
from newsletters.tests.factories import create_published_newsletter

ROOT_URL = "/console/newsletters/newsletter"
ARTICLE = {"heading": "Welcome", "body": "<p>Text</p>"}


def build_form_data(*, articles=(ARTICLE,), metrics=(), series=(), **fields):
    return {
        "title": "Safety Matters",
        "crew_roles": ["captain"],
        **build_formset_data("articles", articles),
        **build_formset_data("metrics", metrics),
        **build_formset_data("series", series),
        **fields,
    }


def post_newsletter(client, **fields):
    return client.post(f"{ROOT_URL}/add/", build_form_data(**fields), follow=True)


def test_composed_newsletter_reaches_a_device_when_it_is_published(console_client, api_client):
    post_newsletter(
        console_client,
        metrics=[{"label": "Reports", "value": "6.5"}],
        series=[{"name": "Trend", "points": "2027-01\t-3"}],
    )

    confirm_dialog(console_client, f"{ROOT_URL}/{Newsletter.objects.get().id}/publish/")

    [item] = api_client.get("/api/v1/newsletters").json()["items"]
    assert item["metrics"][0]["value"] == 6.5
    assert item["series"][0]["points"] == [{"date": "2027-01-01", "value": -3}]


def test_inputs_of_the_metric_table_have_accessible_names(console_client):
    response = console_client.get(f"{ROOT_URL}/add/")

    assert 'aria-label="Unit"' in response.text


def test_preview_can_be_scrolled_by_keyboard(console_client):
    response = post_newsletter(console_client)

    assert '<div class="stack" tabindex="0">' in response.text


def test_preview_centres_a_single_point(console_client):
    response = post_newsletter(console_client, series=[{"name": "Trend", "points": "2027-01 0"}])

    assert 'points="160.0,55.0"' in response.text


def test_article_is_sanitized(console_client):
    post_newsletter(
        console_client, articles=[ARTICLE | {"body": "<p>Hi<script>run()</script></p>"}]
    )

    assert Newsletter.objects.get().articles.get().body == "<p>Hi</p>"


def test_fifth_series_of_a_chart_is_refused(console_client):
    series = [{"name": name, "chart_title": "Trend", "points": "2027-01 1"} for name in "ABCDE"]

    assert "at most 4 series" in post_newsletter(console_client, series=series).text


def test_bulletin_of_another_organization_cannot_be_featured(console_client):
    foreign_bulletin = create_published_bulletin(OrganizationFactory())

    response = post_newsletter(console_client, featured_bulletins=[foreign_bulletin.id])

    assert "featured_bulletins" in response.context["adminform"].form.errors


def test_last_article_cannot_be_deleted(console_client, organization):
    newsletter = create_published_newsletter(organization)
    row = ARTICLE | {"id": newsletter.articles.get().id, "position": 0, "DELETE": "on"}

    console_client.post(f"{ROOT_URL}/{newsletter.id}/change/", build_form_data(articles=[row]))

    assert newsletter.articles.exists()


def test_correction_is_announced_to_devices(console_client, organization):
    newsletter = create_published_newsletter(organization)
    row = ARTICLE | {"id": newsletter.articles.get().id, "position": 0}

    with patch("newsletters.services.notify_organization") as notify_organization:
        console_client.post(f"{ROOT_URL}/{newsletter.id}/change/", build_form_data(articles=[row]))

    notify_organization.assert_called_once_with(
        organization_id=organization.id, collections=["newsletters"]
    )
