from django.apps import AppConfig


class NewsConfig(AppConfig):
    name = "news"

    def ready(self) -> None:
        """Reject an invalid NEWS_FEEDS at startup instead of on the first fetch."""
        from news.feeds import get_configured_feeds

        get_configured_feeds()
