"""Serves the fictional headlines in dev/headlines as RSS feeds, dated relative to now."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from django.utils.feedgenerator import Rss201rev2Feed

from dev.fake_http_server import FakeResponse

HEADLINES_DIRECTORY = Path(__file__).parent / "headlines"
CATEGORIES = ["national", "international", "sports"]
SOURCES = ["Misaal News", "Roznama Namoona"]


def read_headlines(category: str) -> list[str]:
    return (HEADLINES_DIRECTORY / f"{category}.txt").read_text(encoding="utf-8").splitlines()


@dataclass(frozen=True)
class FakeFeed:
    category: str
    source_index: int

    def build_response(self) -> FakeResponse:
        """Return this source's share of the category's headlines; the sources alternate."""
        headlines = read_headlines(self.category)
        feed = Rss201rev2Feed(SOURCES[self.source_index], "https://example.com/", "Fictional news")
        for index in range(self.source_index, len(headlines), len(SOURCES)):
            feed.add_item(
                title=headlines[index],
                link=f"https://example.com/?story={self.category}-{index + 1}&utm_source=rss",
                description="",
                pubdate=datetime.now(UTC) - timedelta(minutes=5 * (index + 1) ** 2),
            )
        document = feed.writeString("utf-8").encode()
        return FakeResponse(document, headers={"Content-Type": feed.content_type})


FEEDS_BY_PATH = {
    f"/feeds/{category}-{source_index + 1}.xml": FakeFeed(category, source_index)
    for category in CATEGORIES
    for source_index in range(len(SOURCES))
}


def build_feed_settings(server_url: str) -> list[dict[str, str]]:
    return [
        {"source": SOURCES[feed.source_index], "category": feed.category, "url": server_url + path}
        for path, feed in FEEDS_BY_PATH.items()
    ]
