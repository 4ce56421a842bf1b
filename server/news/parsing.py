import html
import re
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO

import feedparser
from django.utils.html import strip_tags

from news.dates import parse_date
from news.links import normalize_link, resolve_link
from news.models import MAX_TITLE_LENGTH
from news.xml_repair import repair_xml

NON_TEXT_ELEMENTS = re.compile(r"<br\s*/?>|</(?:p|div)>|<(script|style)\b[^<]*</\1>", re.IGNORECASE)
FORMATTING_TAG_NAMES = (
    "a|b|big|center|div|em|font|h[1-6]|hr|i|li|mark|ol|p|small|span|strong|su[bp]|u|ul"
)
# Markup is an end tag, a comment, a tag with attributes or a formatting tag. "<PSL>" is text.
LITERAL_ANGLE_BRACKET = re.compile(
    rf"<(?![/!]|[^<>]*=|(?:{FORMATTING_TAG_NAMES})\s*/?>)", re.IGNORECASE
)
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\ufeff]")
# CDATA keeps the escaping that a publisher's software applied, once or twice.
ESCAPED_AMPERSAND = re.compile(r"&(amp;|#0*38;)+")
# The semicolon is required, because `html.unescape` alone reads "&notes" as "¬es".
CHARACTER_REFERENCE = re.compile(r"&#?\w+;")


class FeedError(Exception):
    """A feed cannot be downloaded or read. The message is shown by `manage.py show_feed_status`."""


@dataclass(frozen=True)
class Story:
    title: str
    link: str
    published_at: datetime | None


def parse_feed(document: bytes, *, base_url: str) -> list[Story]:
    """Return the RSS or Atom entries that have a title and a web link, one for each link."""
    # One invalid byte, as in a summary truncated inside a character, would make feedparser read
    # every title as Windows-1252.
    text = document.decode("utf-8", errors="replace")
    feed = feedparser.parse(
        BytesIO(repair_xml(text).encode()),
        # This charset overrides the XML declaration: some UTF-8 feeds declare ISO-8859-1.
        response_headers={"content-type": "application/xml; charset=utf-8"},
        resolve_relative_uris=False,
    )
    if not feed.get("version"):
        raise FeedError("The response is not an RSS or Atom feed in UTF-8.")

    stories_by_link: dict[str, Story] = {}
    for story in filter(None, (_parse_entry(entry, base_url) for entry in feed.entries)):
        stories_by_link.setdefault(story.link, story)
    if not stories_by_link:
        raise FeedError("The feed has no entry with a UTF-8 title and an http(s) link.")
    return list(stories_by_link.values())


def _parse_entry(entry: feedparser.FeedParserDict, base_url: str) -> Story | None:
    title = _convert_to_plain_text(entry.get("title", ""))
    link = normalize_link(resolve_link(ESCAPED_AMPERSAND.sub("&", entry.get("link", "")), base_url))
    if not title or "\N{REPLACEMENT CHARACTER}" in title or link is None:
        return None
    if len(title) > MAX_TITLE_LENGTH:
        title = title[: MAX_TITLE_LENGTH - 1] + "…"
    return Story(title, link, _read_date(entry))


def _read_date(entry: feedparser.FeedParserDict) -> datetime | None:
    dates = (parse_date(entry[name]) for name in ("published", "updated") if name in entry)
    return next(filter(None, dates), None)


def _convert_to_plain_text(markup: str) -> str:
    text_markup = LITERAL_ANGLE_BRACKET.sub("&lt;", NON_TEXT_ELEMENTS.sub(" ", markup))
    escaped_text = ESCAPED_AMPERSAND.sub("&", strip_tags(text_markup))
    text = CHARACTER_REFERENCE.sub(lambda reference: html.unescape(reference[0]), escaped_text)
    return " ".join(CONTROL_CHARACTERS.sub(" ", text).split())
