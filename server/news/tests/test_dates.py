import pytest

from news.dates import parse_date
from news.tests.support import PUBLISHED_AT


@pytest.mark.parametrize(
    "text",
    [
        "Sun, 05 Jan 2025 08:00:00 GMT",
        "Sun, 05 Jan 2025 13:00:00 +0500",
        "Sun, 05 Jan 2025 13:00:00 PKT",
        "Sun, 05 Jan 2025 13:00:00 +0500 (PKT)",
        "Sun, 05 Jan 2025 13:00:00 +0500 PKT",
        "Sun, 05 Jan 2025 13:00:00 GMT+5",
        "Sun Jan 05 2025 13:00:00 GMT+0500 (Pakistan Standard Time)",
        "Sun, 05 Jan 2025 03:00:00 EST",
        "Sun, 05 Jan 2025 09:00:00 CET",
        "Sun, 05 Jan 2025 13:30:00 IST",
        "Sun, 05 Jan 25 13:00:00 +0500",
        "Sunday, January 5, 2025 1:00 PM",
        "2025-01-05T08:00:00.000Z",
        "2025-01-05T13:00:00+05:00",
        "2025-01-05 13:00:00",
        "Sun, 2025-01-05 13:00",
        "05/01/2025 13:00",
        "Sun, 05/01/2025 - 13:00",
        "Sun, 01/05/2025 - 13:00",
        "Mon, 05/01/2025 - 13:00",
        "۲۰۲۵-۰۱-۰۵ ۱۳:۰۰",
    ],
)
def test_reads_the_same_instant_from_each_spelling(text):
    assert parse_date(text) == PUBLISHED_AT


@pytest.mark.parametrize(
    "text",
    [
        "",
        "آج",
        "13:00",
        "0000-00-00 00:00:00",
        "Thu, 01 Jan 1970 00:00:00 +0000",
        "Mon, 30 Nov -0001 00:00:00 +0000",
        "Sun, 05 Jan 2025 13:00:00 AEST",
        "9" * 30,
    ],
)
def test_treats_an_unusable_date_as_missing(text):
    assert parse_date(text) is None


def test_reads_a_date_with_a_four_letter_weekday():
    assert parse_date("Tues, 07 Jan 2025 08:00:00 GMT") == PUBLISHED_AT.replace(day=7)
