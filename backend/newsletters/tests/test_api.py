import pytest

from accounts.tests.factories import OrganizationFactory
from bulletins.services import withdraw_bulletin
from bulletins.tests.factories import create_published_bulletin
from newsletters.services import withdraw_newsletter
from newsletters.tests.factories import NewsletterFactory, create_published_newsletter

MORNING = "2027-01-05T08:00:00Z"
EVENING = "2027-01-05T20:00:00Z"


@pytest.fixture
def newsletter(organization):
    return create_published_newsletter(organization)


def list_newsletters(client):
    return client.get("/api/v1/newsletters").json()["items"]


def put_read(client, newsletter, read_at=MORNING):
    return client.put(f"/api/v1/newsletters/{newsletter.id}/read", {"readAt": read_at})


def test_collection_holds_only_published_newsletters_of_the_audience(
    api_client, organization, newsletter
):
    NewsletterFactory(organization=organization)
    create_published_newsletter(organization, crew_roles=["cabin"])
    create_published_newsletter(OrganizationFactory())
    withdrawn = create_published_newsletter(organization)
    withdraw_newsletter(newsletter=withdrawn, withdrawn_by=withdrawn.published_by)

    assert [item["id"] for item in list_newsletters(api_client)] == [str(newsletter.id)]


def test_only_bulletins_that_the_user_has_are_featured(api_client, organization, newsletter):
    assigned = create_published_bulletin(organization)
    for_cabin = create_published_bulletin(organization, crew_roles=["cabin"])
    withdrawn = create_published_bulletin(organization)
    newsletter.featured_bulletins.set([assigned, for_cabin, withdrawn])
    withdraw_bulletin(bulletin=withdrawn, withdrawn_by=withdrawn.published_by)

    assert list_newsletters(api_client)[0]["featuredBulletinIds"] == [str(assigned.id)]


def test_chart_title_defaults_to_the_name_of_the_series(api_client, newsletter):
    newsletter.series.create(name="Reports", points=[{"date": "2027-01-01", "value": 1}])

    assert list_newsletters(api_client)[0]["series"][0]["chartTitle"] == "Reports"


def test_earliest_read_time_is_kept(api_client, newsletter):
    for read_at in (EVENING, MORNING, EVENING):
        put_read(api_client, newsletter, read_at)

    reads = api_client.get("/api/v1/newsletter-reads").json()["items"]
    assert reads == [{"newsletterId": str(newsletter.id), "readAt": MORNING}]


def test_read_is_accepted_after_a_withdrawal(api_client, newsletter):
    withdraw_newsletter(newsletter=newsletter, withdrawn_by=newsletter.published_by)

    assert put_read(api_client, newsletter).status_code == 200


def test_newsletter_of_another_organization_is_not_found(api_client):
    assert (
        put_read(api_client, create_published_newsletter(OrganizationFactory())).status_code == 404
    )
