import pytest

from core.rich_text import sanitize_html


@pytest.mark.parametrize(
    "html",
    [
        "<h2>Drill</h2><ol><li><strong>Oxygen</strong> on</li></ol>",
        '<a href="https://example.com/a">link</a>',
        '<a href="tel:+442079460100">call</a>',
        "<p>V1 &lt; VR</p>",
    ],
)
def test_sanitize_html_keeps_formatting(html):
    assert sanitize_html(html) == html


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("a<script>run()</script>", "a"),
        ('a<img src="https://example.com/a.png">', "a"),
        ('<iframe src="https://example.com"></iframe>a', "a"),
        ('<p style="background:url(https://example.com)" title="t">a</p>', "<p>a</p>"),
        ('<a href="javascript:run()">a</a>', "<a>a</a>"),
        ('<a href="//example.com">a</a>', "<a>a</a>"),
    ],
)
def test_sanitize_html_removes_scripts_and_remote_content(html, expected):
    assert sanitize_html(html) == expected
