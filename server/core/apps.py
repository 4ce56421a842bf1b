from itertools import chain

from django.apps import AppConfig
from django.conf import settings


class CoreConfig(AppConfig):
    name = "core"

    def ready(self) -> None:
        """Reject an invalid RATE_LIMITS at startup instead of on the first request."""
        from core.rate_limits import parse_rate

        for rate in chain.from_iterable(settings.RATE_LIMITS.values()):
            parse_rate(rate)
