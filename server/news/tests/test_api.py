import gzip
import json
from datetime import timedelta

import pytest
from django.core.cache import cache
from django.utils import timezone

from news.tests.support import LINK, TITLE, create_news_items

NATIONAL_PATH = "/news?category=national"
GZIP_HEADERS = {"Accept-Encoding": "gzip"}


def test_returns_the_documented_fields(client):
    create_news_items(1)

    assert client.get(NATIONAL_PATH).json() == [
        {
            "title": TITLE,
            "link": f"{LINK}/0",
            "source": "Example",
            "publishedAt": "2025-01-05T08:00:00Z",
        }
    ]


def test_returns_the_newest_100_stories_newest_first(client):
    create_news_items(105)

    links = [item["link"] for item in client.get(NATIONAL_PATH).json()]

    assert links == [f"{LINK}/{index}" for index in range(100)]


def test_returns_only_the_requested_category(client):
    create_news_items(1, category="sports")

    assert client.get(NATIONAL_PATH).json() == []


@pytest.mark.parametrize("path", ["/news", "/news?category=", "/news?category=weather"])
def test_rejects_a_missing_or_unknown_category(client, path):
    response = client.get(path)

    assert response.status_code == 400
    assert list(response.json()["details"]) == ["category"]


def test_uncached_request_runs_one_query(client, django_assert_num_queries):
    create_news_items(100)

    with django_assert_num_queries(1):
        client.get(NATIONAL_PATH)


def test_cached_request_runs_no_query(client, django_assert_num_queries):
    client.get(NATIONAL_PATH)

    with django_assert_num_queries(0):
        client.get(NATIONAL_PATH)


def test_new_stories_appear_when_the_cache_expires(client, time_machine):
    client.get(NATIONAL_PATH)
    create_news_items(1)

    time_machine.move_to(timezone.now() + timedelta(seconds=61))

    assert len(client.get(NATIONAL_PATH).json()) == 1


def test_allows_shared_caches_to_store_the_response(client):
    assert client.get(NATIONAL_PATH).headers["Cache-Control"] == "public, max-age=60"


def test_caches_compressed_and_plain_responses_separately(client):
    create_news_items(10)

    compressed_body = client.get(NATIONAL_PATH, headers=GZIP_HEADERS).content

    assert json.loads(gzip.decompress(compressed_body)) == client.get(NATIONAL_PATH).json()


def test_etag_stays_valid_in_a_process_with_an_empty_cache(client):
    create_news_items(10)
    etag = client.get(NATIONAL_PATH, headers=GZIP_HEADERS).headers["ETag"]
    cache.clear()

    response = client.get(NATIONAL_PATH, headers={**GZIP_HEADERS, "If-None-Match": etag})

    assert response.status_code == 304
