from datetime import UTC, datetime, timedelta

import pytest
from rest_framework.exceptions import Throttled

from core.models import RateLimitCounter
from core.rate_limits import enforce_rate_limit, get_client_identity
from core.tasks import prune_rate_limit_counters
from tests.support import run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def configure_rate_limit(settings, time_machine):
    settings.RATE_LIMITS = {"example": ["3/minute", "4/hour"]}
    time_machine.move_to(datetime(2025, 1, 5, 8, 0, 15, tzinfo=UTC), tick=False)


def is_accepted(identity="client"):
    try:
        enforce_rate_limit(scope="example", identity=identity)
    except Throttled:
        return False
    return True


def count_accepted_requests(request_count):
    return sum(is_accepted() for _ in range(request_count))


def test_refuses_requests_past_the_limit():
    assert count_accepted_requests(5) == 3


def test_refusal_states_the_seconds_left_in_the_window():
    count_accepted_requests(3)

    with pytest.raises(Throttled, match="45 seconds"):
        enforce_rate_limit(scope="example", identity="client")


def test_next_window_accepts_requests_up_to_the_longer_limit(time_machine):
    count_accepted_requests(5)

    time_machine.shift(timedelta(minutes=1))

    assert count_accepted_requests(5) == 1


def test_counts_each_identity_separately():
    count_accepted_requests(3)

    assert is_accepted("another client")


@pytest.mark.django_db(transaction=True)
def test_concurrent_connections_cannot_exceed_the_limit():
    assert sum(run_concurrently(is_accepted, thread_count=20)) == 3


def test_pruning_keeps_only_the_counters_of_open_windows(time_machine):
    count_accepted_requests(1)
    time_machine.shift(timedelta(minutes=1))

    prune_rate_limit_counters(timestamp=0)

    assert RateLimitCounter.objects.get().expires_at == datetime(2025, 1, 5, 9, tzinfo=UTC)


def test_ignores_x_forwarded_for_without_a_proxy(rf):
    request = rf.get("/", REMOTE_ADDR="192.0.2.1", headers={"X-Forwarded-For": "192.0.2.99"})

    assert get_client_identity(request) == "192.0.2.1"


def test_trusts_only_the_address_that_the_proxy_appended(rf, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    request = rf.get("/", headers={"X-Forwarded-For": "192.0.2.99, 192.0.2.1"})

    assert get_client_identity(request) == "192.0.2.1"


@pytest.mark.parametrize(
    ("address", "expected_identity"),
    [("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"), ("::ffff:192.0.2.1", "192.0.2.1")],
)
def test_identifies_an_ipv6_client_by_its_subscriber(rf, address, expected_identity):
    assert get_client_identity(rf.get("/", REMOTE_ADDR=address)) == expected_identity
