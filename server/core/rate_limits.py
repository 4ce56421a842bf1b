"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes.

Django REST framework's built-in throttles read and write a cache in two steps, which lets
concurrent requests exceed the limit.
"""

import ipaddress
import re
from dataclasses import dataclass
from datetime import UTC, datetime

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.models import RateLimitCounter

WINDOW_SECONDS = {"minute": 60, "hour": 60 * 60, "day": 24 * 60 * 60}
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class Rate:
    max_requests: int
    window_seconds: int


def parse_rate(text: str) -> Rate:
    match = re.fullmatch(r"(\d+)/(minute|hour|day)", text.strip())
    if match is None:
        raise ImproperlyConfigured(f"Rate limit {text!r} must be N/minute, N/hour or N/day.")
    return Rate(max_requests=int(match[1]), window_seconds=WINDOW_SECONDS[match[2]])


def get_client_identity(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 network, trusting only NUM_PROXIES proxies."""
    client_address = BaseThrottle().get_ident(request)
    try:
        address = ipaddress.IPv6Address(client_address)
    except ipaddress.AddressValueError:
        return client_address
    # An IPv6 subscriber can send from any address in their prefix.
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def count_request(*, scope: str, identity: str) -> float | None:
    """Count one request. Return the seconds to wait if it exceeds a limit of `scope`."""
    now = timezone.now()
    for rate in map(parse_rate, settings.RATE_LIMITS[scope]):
        window_index = int(now.timestamp()) // rate.window_seconds
        expires_at = datetime.fromtimestamp((window_index + 1) * rate.window_seconds, UTC)
        # The keyed hash keeps addresses and account numbers out of the table.
        salt = f"{scope}:{rate.window_seconds}:{window_index}"
        key = salted_hmac(salt, identity, algorithm="sha256").hexdigest()

        counter = RateLimitCounter(key=key, expires_at=expires_at)
        RateLimitCounter.objects.bulk_create([counter], ignore_conflicts=True)
        below_limit = RateLimitCounter.objects.filter(key=key, request_count__lt=rate.max_requests)
        if below_limit.update(request_count=F("request_count") + 1) == 0:
            return (expires_at - now).total_seconds()
    return None


def enforce_rate_limit(*, scope: str, identity: str) -> None:
    wait_seconds = count_request(scope=scope, identity=identity)
    if wait_seconds is not None:
        raise Throttled(wait=wait_seconds)


def delete_expired_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()
