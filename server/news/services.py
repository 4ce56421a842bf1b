import asyncio
import logging
from datetime import timedelta

from django.utils import timezone

from news.downloading import download_feed
from news.feeds import Feed, get_configured_feeds
from news.models import FeedState, NewsItem
from news.parsing import FeedError, Story, parse_feed

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=7)


async def refresh_news() -> None:
    """Fetch every configured feed concurrently, then delete the stories that feeds have dropped."""
    await asyncio.gather(*map(_refresh_feed, get_configured_feeds()))
    # Pruning by publication date would store an undated story again, as new, on the next fetch.
    await NewsItem.objects.filter(last_seen_at__lt=timezone.now() - RETENTION_PERIOD).adelete()


async def _refresh_feed(feed: Feed) -> None:
    state, _ = await FeedState.objects.aget_or_create(url=feed.url, category=feed.category)
    try:
        await _import_feed(feed, state)
        state.error = ""
    except FeedError as error:
        logger.warning("Feed %s failed: %s", feed.url, error)
        state.error = str(error)
    except Exception as error:
        # A feed is outside input: whatever it makes a parser raise must not stop the other feeds.
        logger.exception("Feed %s failed unexpectedly", feed.url)
        state.error = f"Unexpected {type(error).__name__}; see the log."
    state.fetched_at = timezone.now()
    await state.asave()


async def _import_feed(feed: Feed, state: FeedState) -> None:
    download = await download_feed(feed.url, etag=state.etag, last_modified=state.last_modified)
    if download is None:
        return
    stories = await asyncio.to_thread(parse_feed, download.document, base_url=download.final_url)
    await _store_stories(feed, stories)

    # The validators change last, so a document that failed to import is downloaded again.
    state.etag = download.etag
    state.last_modified = download.last_modified
    dates = [story.published_at for story in stories if story.published_at is not None]
    state.newest_published_at = max(dates, default=None)


async def _store_stories(feed: Feed, stories: list[Story]) -> None:
    """Insert new stories. One with a missing or future date keeps the time it was first seen."""
    now = timezone.now()
    items = [
        NewsItem(
            category=feed.category,
            source=feed.source,
            title=story.title,
            link=story.link,
            published_at=min(story.published_at or now, now),
            last_seen_at=now,
        )
        for story in stories
    ]
    await NewsItem.objects.abulk_create(
        items,
        update_conflicts=True,
        unique_fields=["category", "link"],
        update_fields=["title", "last_seen_at"],
    )
