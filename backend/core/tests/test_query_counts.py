from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.tests.exports import download_csv
from core.tests.scale import list_console_pages, populate_organization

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
