from datetime import datetime
from typing import Any

from django.core.management import BaseCommand

from news.feeds import get_configured_feeds
from news.models import FeedState


class Command(BaseCommand):
    help = "Print the result of each feed's last fetch and the date of its newest story."

    def handle(self, *args: Any, **options: Any) -> None:
        for feed in get_configured_feeds():
            state = FeedState.objects.filter(url=feed.url, category=feed.category).first()
            self.stdout.write(f"{feed.source} ({feed.category}) {feed.url}")
            self.stdout.write(f"  {format_state(state) if state else 'never fetched'}")


def format_state(state: FeedState) -> str:
    result = f"failed: {state.error}" if state.error else "ok"
    return (
        f"fetched {format_date(state.fetched_at)}, "
        f"newest story {format_date(state.newest_published_at)}, {result}"
    )


def format_date(date: datetime | None) -> str:
    return f"{date:%Y-%m-%d %H:%M} UTC" if date else "unknown"
