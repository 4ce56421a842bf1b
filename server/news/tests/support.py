from datetime import UTC, datetime, timedelta

from news.models import NewsItem

TITLE = "خیال پور میں کتاب میلہ شروع"
LINK = "https://example.com/story"
PUBLISHED_AT = datetime(2025, 1, 5, 8, tzinfo=UTC)


def build_item(title=TITLE, link=LINK, date="Sun, 05 Jan 2025 08:00:00 GMT"):
    date_element = f"<pubDate>{date}</pubDate>" if date else ""
    return f"<item>\n<title>{title}</title>\n<link>{link}</link>\n{date_element}\n</item>\n"


def build_rss(*items, declared_encoding="UTF-8"):
    declaration = (
        f'<?xml version="1.0" encoding="{declared_encoding}"?>\n' if declared_encoding else ""
    )
    channel = f"<channel>\n<title>Example</title>\n{''.join(items)}</channel>"
    return f'{declaration}<rss version="2.0">\n{channel}\n</rss>\n'


def create_news_items(item_count, category="national"):
    """Create stories one minute apart; index 0 is the newest."""
    return NewsItem.objects.bulk_create(
        NewsItem(
            category=category,
            title=TITLE,
            link=f"{LINK}/{index}",
            source="Example",
            published_at=PUBLISHED_AT - timedelta(minutes=index),
            last_seen_at=PUBLISHED_AT,
        )
        for index in reversed(range(item_count))
    )
