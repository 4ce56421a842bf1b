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
    "surrogate-references-in-summary": RSS.replace(
        "</item>", "<description>&#55357;&#56832; &#55357;</description></item>"
    ).encode(),
    "unusable-first-date": ATOM.replace("<updated>", "<published>آج</published><updated>").encode(),
    "cdata": build_rss(build_item(f"<![CDATA[ {TITLE} ]]>", f"<![CDATA[ {LINK} ]]>")).encode(),
    "relative-link": build_rss(build_item(link="/story")).encode(),
    "relative-atom-link": ATOM.replace(LINK, "/story").encode(),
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
        ("<![CDATA[<p>اہم</p><p>خبر</p>]]>", "اہم خبر"),
        ("&lt;![CDATA[اہم خبر]]&gt;", "اہم خبر"),
        ("<![CDATA[اہم<script>alert(1)</script> خبر]]>", "اہم خبر"),
        ("<![CDATA[&#8217;اہم&#8216;&nbsp;خبر]]>", "’اہم‘ خبر"),
        ("&amp;quot;اہم&amp;quot; خبر", '"اہم" خبر'),
        ("<![CDATA[&amp;quot;اہم&amp;quot; خبر]]>", '"اہم" خبر'),
        ("سوال &amp; جواب", "سوال & جواب"),
        ("سوال & جواب", "سوال & جواب"),
        ("S&P کی رپورٹ", "S&P کی رپورٹ"),
        ("<![CDATA[Q&notes]]>", "Q&notes"),
        ("&lt;PSL&gt; کا فائنل", "<PSL> کا فائنل"),
        ("<![CDATA[<b>اہم</b> <PSL final> خبر]]>", "اہم <PSL final> خبر"),
        ('<![CDATA[<video src="a.mp4"></video><!-- ad -->اہم خبر]]>', "اہم خبر"),
        ("درجہ حرارت &lt; 5", "درجہ حرارت < 5"),
        ("\n  اہم\n\tخبر\x00 ", "اہم خبر"),
        ("خوش\u200cخبری", "خوش\u200cخبری"),
    ],
)
def test_converts_a_title_to_plain_text(markup, expected_title):
    [story] = parse_items(build_item(title=markup))

    assert story.title == expected_title


@pytest.mark.parametrize(
    "markup",
    [
        "&#55357;&#56832;",
        "&#xD83D;&#xde00;",
        "&amp;#55357;&amp;#56832;",
        "<![CDATA[&#55357;&#56832;]]>",
    ],
)
def test_reads_references_to_a_surrogate_pair_as_one_character(markup):
    [story] = parse_items(build_item(title=markup))

    assert story.title == "😀"


@pytest.mark.parametrize("reference", ["&#55357;", "&#56832;", "&#x110000;", "&#99999999999999;"])
def test_removes_a_reference_that_is_not_a_character(reference):
    [story] = parse_items(build_item(title=f"اہم {reference}خبر"))

    assert story.title == "اہم خبر"


def test_truncates_a_title_that_exceeds_the_column():
    [story] = parse_items(build_item(title="ب" * 600))

    assert story.title == "ب" * (MAX_TITLE_LENGTH - 1) + "…"


@pytest.mark.parametrize(
    "fields", [{"title": ""}, {"link": ""}, {"link": "javascript:alert(1)"}, {"link": "http://["}]
)
def test_skips_only_the_unusable_entry(fields):
    assert parse_items(build_item(**fields), build_item()) == [EXPECTED_STORY]


@pytest.mark.parametrize(
    ("link", "expected_link"),
    [
        ("www.example.org/a", "https://www.example.org/a"),
        ("urdu.example.com.pk/a", "https://urdu.example.com.pk/a"),
        ("//example.org/a", "https://example.org/a"),
        ("index.php/a", "https://example.com/index.php/a"),
    ],
)
def test_resolves_a_link_without_a_scheme(link, expected_link):
    [story] = parse_items(build_item(link=link))

    assert story.link == expected_link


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


def test_keeps_an_unescaped_query_parameter_that_is_named_like_an_entity():
    [story] = parse_items(build_item(link=f"{LINK}?p=5&copy=1"))

    assert story.link == f"{LINK}?p=5&copy=1"


@pytest.mark.filterwarnings("error")
def test_reads_an_entry_with_an_empty_date_as_undated():
    [story] = parse_items(build_item(date=" "))

    assert story.published_at is None
