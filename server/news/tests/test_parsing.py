import pytest

from news.models import MAX_TITLE_LENGTH
from news.parsing import FeedError, Story, parse_feed
from news.tests.support import LINK, PUBLISHED_AT, TITLE, build_item, build_rss

FEED_URL = "https://example.com/feed"
EXPECTED_STORY = Story(TITLE, LINK, PUBLISHED_AT)
RSS = build_rss(build_item())
ATOM = f"""<feed xmlns="http://www.w3.org/2005/Atom"><entry>
  <title>{TITLE}</title>
  <link rel="related" href="https://example.com/related"/>
  <link rel="alternate" href="{LINK}"/>
  <updated>2025-01-05T13:00:00+05:00</updated>
</entry></feed>"""

EQUIVALENT_DOCUMENTS = {
    "rss": RSS.encode(),
    "atom": ATOM.encode(),
    "bom": RSS.encode("utf-8-sig"),
    "crlf": RSS.replace("\n", "\r\n").encode(),
    "leading-blank-lines": f"\n\n{RSS}".encode(),
    "no-declaration": build_rss(build_item(), declared_encoding=None).encode(),
    "wrong-declaration": build_rss(build_item(), declared_encoding="ISO-8859-1").encode(),
    "invalid-byte": RSS.encode().replace(b"</item>", b"<description>\xd8</description></item>"),
    "character-references": RSS.encode("ascii", "xmlcharrefreplace"),
    "cdata": build_rss(build_item(f"<![CDATA[ {TITLE} ]]>", f"<![CDATA[ {LINK} ]]>")).encode(),
    "relative-link": build_rss(build_item(link="/story")).encode(),
    "truncated": RSS.replace("</channel>\n</rss>", "<item><title>ادھور").encode(),
}


def parse_items(*items):
    return parse_feed(build_rss(*items).encode(), base_url=FEED_URL)


@pytest.mark.parametrize("variant", EQUIVALENT_DOCUMENTS)
def test_reads_the_same_story_from_each_variant(variant):
    assert parse_feed(EQUIVALENT_DOCUMENTS[variant], base_url=FEED_URL) == [EXPECTED_STORY]


@pytest.mark.parametrize(
    ("markup", "expected_title"),
    [
        ("<![CDATA[<b>اہم</b> خبر]]>", "اہم خبر"),
        ("&lt;b&gt;اہم&lt;/b&gt; خبر", "اہم خبر"),
        ("<![CDATA[اہم<br>خبر]]>", "اہم خبر"),
        ("<![CDATA[اہم<script>alert(1)</script> خبر]]>", "اہم خبر"),
        ("<![CDATA[&#8217;اہم&#8216;&nbsp;خبر]]>", "’اہم‘ خبر"),
        ("&amp;quot;اہم&amp;quot; خبر", '"اہم" خبر'),
        ("<![CDATA[&amp;quot;اہم&amp;quot; خبر]]>", '"اہم" خبر'),
        ("سوال &amp; جواب", "سوال & جواب"),
        ("سوال & جواب", "سوال & جواب"),
        ("درجہ حرارت &lt; 5", "درجہ حرارت < 5"),
        ("\n  اہم\n\tخبر\x00 ", "اہم خبر"),
        ("خوش\u200cخبری", "خوش\u200cخبری"),
    ],
)
def test_converts_a_title_to_plain_text(markup, expected_title):
    [story] = parse_items(build_item(title=markup))

    assert story.title == expected_title


def test_truncates_a_title_that_exceeds_the_column():
    [story] = parse_items(build_item(title="ب" * 600))

    assert story.title == "ب" * (MAX_TITLE_LENGTH - 1) + "…"


@pytest.mark.parametrize(
    "fields", [{"title": ""}, {"link": ""}, {"link": "javascript:alert(1)"}, {"link": "http://["}]
)
def test_skips_only_the_unusable_entry(fields):
    assert parse_items(build_item(**fields), build_item()) == [EXPECTED_STORY]


def test_keeps_the_first_of_entries_that_differ_only_in_tracking_parameters():
    duplicate = build_item(title="دوسری سرخی", link=f"{LINK}?utm_source=rss")

    assert parse_items(build_item(), duplicate) == [EXPECTED_STORY]


@pytest.mark.parametrize("document", [b"", b"<html><body>Blocked</body></html>", b'{"items": []}'])
def test_rejects_a_document_that_is_not_a_feed(document):
    with pytest.raises(FeedError, match="not an RSS or Atom feed"):
        parse_feed(document, base_url=FEED_URL)


def test_rejects_a_feed_without_usable_entries():
    with pytest.raises(FeedError, match="no entry"):
        parse_items()


@pytest.mark.parametrize("encoding", ["utf-16", "windows-1256"])
def test_rejects_another_encoding_instead_of_corrupting_the_titles(encoding):
    document = build_rss(build_item(title="خبر"), declared_encoding=encoding).encode(encoding)

    with pytest.raises(FeedError, match="UTF-8"):
        parse_feed(document, base_url=FEED_URL)


@pytest.mark.parametrize("ampersand", ["&", "&amp;", "&#038;"])
def test_keeps_every_query_parameter_of_a_cdata_link(ampersand):
    [story] = parse_items(build_item(link=f"<![CDATA[{LINK}?type=news{ampersand}p=5]]>"))

    assert story.link == f"{LINK}?type=news&p=5"
