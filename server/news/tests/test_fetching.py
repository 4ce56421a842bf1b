import gzip
import threading
from datetime import UTC, datetime, timedelta

import pytest
from asgiref.sync import async_to_sync
from django.core.management import call_command

from dev.fake_http_server import FakeResponse
from news import tasks
from news.downloading import MAX_FEED_BYTES
from news.models import FeedState, NewsItem
from news.tests.support import LINK, PUBLISHED_AT, TITLE, build_item, build_rss

pytestmark = pytest.mark.django_db

NOW = datetime(2025, 1, 5, 9, tzinfo=UTC)
OVERSIZED_BODY = b" " * (MAX_FEED_BYTES + 1)
FAILURES = {
    "server-error": (FakeResponse(status=500), "HTTP status 500"),
    "malformed": (FakeResponse(b"<html></html>"), "not an RSS or Atom feed"),
    "oversized": (FakeResponse(OVERSIZED_BODY), "exceeds"),
    "oversized-after-decompression": (
        FakeResponse(gzip.compress(OVERSIZED_BODY), headers={"Content-Encoding": "gzip"}),
        "exceeds",
    ),
    "redirect-loop": (FakeResponse(status=302, headers={"Location": "/"}), "TooManyRedirects"),
}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def add_feed(settings, start_server):
    """Configure a feed that gives `responses` in order, repeating the last one."""

    def add_feed(*responses, category="national"):
        requests = []

        def handle_request(request):
            requests.append(request)
            return responses[min(len(requests), len(responses)) - 1]

        feed = {"source": "Example", "category": category, "url": start_server(handle_request).url}
        settings.NEWS_FEEDS = [*settings.NEWS_FEEDS, feed]
        return requests

    return add_feed


def build_feed_response(*, headers=None, **item_fields):
    return FakeResponse(build_rss(build_item(**item_fields)).encode(), headers=headers or {})


def fetch_news():
    async_to_sync(tasks.fetch_news.func)(timestamp=0)


def test_stores_a_story_with_the_category_and_source_of_its_feed(add_feed):
    add_feed(build_feed_response(), category="sports")

    fetch_news()

    row = NewsItem.objects.values_list("category", "source", "title", "link", "published_at").get()
    assert row == ("sports", "Example", TITLE, LINK, PUBLISHED_AT)


def test_follows_a_redirect(add_feed):
    add_feed(FakeResponse(status=301, headers={"Location": "/moved"}), build_feed_response())

    fetch_news()

    assert NewsItem.objects.count() == 1


def test_updates_a_corrected_title_without_duplicating_the_story(add_feed):
    add_feed(build_feed_response(), build_feed_response(title="درست سرخی"))

    fetch_news()
    fetch_news()

    assert NewsItem.objects.get().title == "درست سرخی"


def test_lists_one_link_once_in_each_category(add_feed):
    for category in ["national", "national", "sports"]:
        add_feed(build_feed_response(), category=category)

    fetch_news()

    assert sorted(NewsItem.objects.values_list("category", flat=True)) == ["national", "sports"]


def test_sends_the_validators_of_the_previous_response(add_feed):
    last_modified = "Sun, 05 Jan 2025 08:00:00 GMT"
    requests = add_feed(
        build_feed_response(headers={"ETag": '"1"', "Last-Modified": last_modified})
    )

    fetch_news()
    fetch_news()

    assert requests[1].headers["If-None-Match"] == '"1"'
    assert requests[1].headers["If-Modified-Since"] == last_modified


def test_fetches_again_after_a_validator_that_is_not_ascii(add_feed):
    add_feed(build_feed_response(headers={"Last-Modified": "mié, 08 ene 2025 08:00:00 GMT"}))

    fetch_news()
    fetch_news()

    assert FeedState.objects.get().error == ""


def test_does_not_send_the_validators_of_a_malformed_response(add_feed):
    requests = add_feed(FakeResponse(b"<html></html>", headers={"ETag": '"1"'}))

    fetch_news()
    fetch_news()

    assert "If-None-Match" not in requests[1].headers


def test_treats_not_modified_as_success(add_feed):
    add_feed(build_feed_response(), FakeResponse(status=304))

    fetch_news()
    fetch_news()

    assert FeedState.objects.values_list("error", "newest_published_at").get() == ("", PUBLISHED_AT)


@pytest.mark.parametrize("failure", FAILURES)
def test_failing_feed_affects_no_other(add_feed, failure):
    response, expected_error = FAILURES[failure]
    add_feed(response, category="national")
    add_feed(build_feed_response(), category="sports")

    fetch_news()

    assert expected_error in FeedState.objects.get(category="national").error
    assert NewsItem.objects.get().category == "sports"


def test_feed_that_never_answers_times_out(add_feed, settings):
    settings.NEWS_FEED_TIMEOUT_SECONDS = 0.1
    add_feed(None)

    fetch_news()

    assert "within 0.1 seconds" in FeedState.objects.get().error


def test_downloads_feeds_concurrently(settings, start_server):
    barrier = threading.Barrier(2)

    def respond_after_both_requests(request):
        barrier.wait(timeout=30)
        return build_feed_response()

    url = start_server(respond_after_both_requests).url
    settings.NEWS_FEEDS = [
        {"source": "Example", "category": "national", "url": url},
        {"source": "Example", "category": "sports", "url": url},
    ]

    fetch_news()

    assert NewsItem.objects.count() == 2


def test_failure_keeps_the_stored_stories(add_feed):
    add_feed(build_feed_response(), FakeResponse(status=500))

    fetch_news()
    fetch_news()

    assert NewsItem.objects.count() == 1


@pytest.mark.parametrize("date", [None, "Fri, 01 Jan 2100 00:00:00 GMT"])
def test_story_with_a_missing_or_future_date_keeps_its_first_seen_time(
    add_feed, time_machine, date
):
    add_feed(build_feed_response(date=date))

    for _ in range(3):
        fetch_news()
        time_machine.shift(timedelta(days=8))

    assert NewsItem.objects.get().published_at == NOW


def test_prunes_a_story_a_week_after_it_left_its_feed(add_feed, time_machine):
    add_feed(build_feed_response(), build_feed_response(link=f"{LINK}/new"))
    fetch_news()

    time_machine.shift(timedelta(days=8))
    fetch_news()

    assert NewsItem.objects.get().link == f"{LINK}/new"


def test_fetch_command_prints_the_status_and_newest_date_of_each_feed(add_feed, capsys):
    add_feed(build_feed_response())
    add_feed(FakeResponse(status=404))

    call_command("fetch_news")

    assert capsys.readouterr().out.splitlines()[1::2] == [
        "  fetched 2025-01-05 09:00 UTC, newest story 2025-01-05 08:00 UTC, ok",
        "  fetched 2025-01-05 09:00 UTC, newest story unknown, failed: HTTP status 404.",
    ]


def test_status_command_does_not_fetch(add_feed, capsys):
    requests = add_feed(build_feed_response())

    call_command("show_feed_status")

    assert "never fetched" in capsys.readouterr().out
    assert requests == []
