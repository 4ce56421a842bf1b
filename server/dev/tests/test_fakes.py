import pytest
from django.core.management import call_command

from dev.fake_feeds import FEEDS_BY_PATH, build_feed_settings
from news.models import NewsCategory

pytestmark = pytest.mark.urls("dev.urls")


@pytest.mark.parametrize("category", NewsCategory.values)
def test_fixture_feeds_fill_each_category(client, settings, start_server, category):
    server = start_server(lambda request: FEEDS_BY_PATH[request.path].build_response())
    settings.NEWS_FEEDS = build_feed_settings(server.url)

    call_command("fetch_news")

    assert len(client.get(f"/news?category={category}").json()) == 16


def test_put_sets_the_outcome_of_each_fake(client, fake_easypaisa, fake_translator):
    client.put("/dev/outcomes", {"easypaisa": "low_balance", "translation": "error"})

    assert (fake_easypaisa.outcome, fake_translator.outcome) == ("low_balance", "error")


@pytest.mark.usefixtures("fake_easypaisa")
def test_put_keeps_an_omitted_outcome(client):
    client.put("/dev/outcomes", {"easypaisa": "paid_late"})

    response = client.put("/dev/outcomes", {"translation": "timeout"})

    assert response.json() == {"easypaisa": "paid_late", "translation": "timeout"}


def test_put_rejects_an_unknown_outcome(client):
    assert client.put("/dev/outcomes", {"easypaisa": "unknown"}).status_code == 400
