import pytest

from news.links import normalize_link


@pytest.mark.parametrize(
    ("link", "expected_link"),
    [
        ("https://example.com/a?utm_source=rss&at_medium=RSS&maca=urd", "https://example.com/a"),
        ("https://example.com/?p=7&utm_medium=x&format=1", "https://example.com/?p=7&format=1"),
        ("https://example.com/a#comments", "https://example.com/a"),
        (" HTTPS://Example.COM/Story\n", "https://example.com/Story"),
        ("https://example.com/خبر", "https://example.com/%D8%AE%D8%A8%D8%B1"),
        ("https://example.com/%d8%ae%d8%a8%d8%b1", "https://example.com/%D8%AE%D8%A8%D8%B1"),
    ],
)
def test_normalizes_a_link(link, expected_link):
    assert normalize_link(link) == expected_link


@pytest.mark.parametrize(
    "link",
    [
        "",
        "https://",
        "javascript:alert(1)",
        "ftp://example.com/a",
        pytest.param("https://example.com/" + "a" * 2000, id="too-long"),
    ],
)
def test_rejects_a_link_that_is_not_a_web_url(link):
    assert normalize_link(link) is None
