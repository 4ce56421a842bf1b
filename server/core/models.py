from django.db import models


class RateLimitCounter(models.Model):
    """The number of requests accepted from one identity in one time window."""

    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
