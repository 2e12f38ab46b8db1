from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.tests.exports import download_csv
from core.tests.scale import list_console_pages, populate_organization
from core.tests.scale_account import SYNC_PATHS, populate_account, populate_content

SMALL = {"crew_count": 2, "item_count": 3, "acknowledged_count": 1, "report_count": 2}
LARGE = {"crew_count": 12, "item_count": 6, "acknowledged_count": 6, "report_count": 10}


def count_queries(request_page):
    request_page()  # The first request fills the process's caches.
    with CaptureQueriesContext(connection) as queries:
        request_page()
    return len(queries)


def count_page_queries(client, pages):
    def request_page(url):
        assert client.get(url, follow=True).status_code == 200, url

    return {name: count_queries(lambda url=url: request_page(url)) for name, url in pages.items()}


def test_console_pages_make_as_many_queries_with_more_rows(administrator, console_client):
    populate_organization(administrator, **SMALL)
    pages = list_console_pages()
    expected_counts = count_page_queries(console_client, pages)

    populate_organization(administrator, **LARGE)

    assert count_page_queries(console_client, pages) == expected_counts


def test_exports_make_as_many_queries_with_more_rows(administrator, console_client):
    def download_exports():
        download_csv(console_client, "/console/compliance/assignmentevent/export/")
        download_csv(console_client, "/console/reports/report/export/")

    populate_organization(administrator, **SMALL)
    expected_count = count_queries(download_exports)

    populate_organization(administrator, **LARGE)

    assert count_queries(download_exports) == expected_count


def test_sync_with_nothing_new_makes_a_constant_number_of_queries(api_client, user):
    def count_sync_queries():
        urls = [f"/api/v1/{path}" for path in SYNC_PATHS]
        etags = {url: api_client.get(url).get("ETag", "") for url in urls}
        with CaptureQueriesContext(connection) as queries:
            responses = [api_client.get(url, headers={"If-None-Match": etags[url]}) for url in urls]
        assert [response.status_code for response in responses] == [200] + [304] * 12
        return len(queries)

    empty_count = count_sync_queries()
    populate_content(user, manual_count=2, bulletin_count=3, newsletter_count=2)
    populate_account(user, annotation_count=40, report_count=3)

    assert (empty_count, count_sync_queries()) == (25, 25)
