from django.db import models

MAX_LINK_LENGTH = 2000
MAX_TITLE_LENGTH = 500


class NewsCategory(models.TextChoices):
    NATIONAL = "national"
    INTERNATIONAL = "international"
    SPORTS = "sports"


class NewsItem(models.Model):
    category = models.CharField(max_length=16, choices=NewsCategory.choices)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    link = models.URLField(max_length=MAX_LINK_LENGTH)
    source = models.TextField()
    published_at = models.DateTimeField()
    last_seen_at = models.DateTimeField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["category", "link"], name="news_item_unique_link"),
        )
        indexes = (
            models.Index(fields=["category", "-published_at", "id"], name="news_item_newest"),
        )

    def __str__(self) -> str:
        return self.link


class FeedState(models.Model):
    """The result of a feed's last fetch, and the validators for its next conditional request."""

    url = models.URLField(max_length=MAX_LINK_LENGTH)
    category = models.CharField(max_length=16, choices=NewsCategory.choices)
    etag = models.TextField(blank=True)
    last_modified = models.TextField(blank=True)
    error = models.TextField(blank=True)
    fetched_at = models.DateTimeField(null=True)
    newest_published_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["url", "category"], name="feed_state_unique_feed"),
        )

    def __str__(self) -> str:
        return self.url
