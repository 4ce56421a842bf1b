from dataclasses import dataclass

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from news.models import NewsCategory


@dataclass(frozen=True)
class Feed:
    source: str
    category: NewsCategory
    url: str


def get_configured_feeds() -> list[Feed]:
    return [_parse_feed_setting(entry) for entry in settings.NEWS_FEEDS]


def _parse_feed_setting(entry: dict[str, str]) -> Feed:
    try:
        return Feed(entry["source"], NewsCategory(entry["category"]), entry["url"])
    except (KeyError, TypeError, ValueError) as error:
        raise ImproperlyConfigured(
            f"NEWS_FEEDS entry {entry!r} needs a source, a url and a category "
            f"({', '.join(NewsCategory.values)})."
        ) from error
