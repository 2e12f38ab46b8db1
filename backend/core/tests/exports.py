import csv
import io

from core.tests.clients import read_streaming_content


def download_csv(client, url, **parameters):
    """Return the rows of a console export, each as a dictionary by column name."""
    text = read_streaming_content(client.get(url, parameters)).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))
