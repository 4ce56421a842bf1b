"""Parses feed dates with dateutil, because feedparser reads PKT and zoneless times as UTC."""

import re
from datetime import UTC, datetime, timedelta, timezone, tzinfo
from zoneinfo import ZoneInfo

from dateutil import parser

PAKISTAN_TIME_ZONE = ZoneInfo("Asia/Karachi")
UTC_OFFSET_HOURS = {
    "PKT": 5,
    "IST": 5.5,
    "UT": 0,
    "BST": 1,
    "CET": 1,
    "CEST": 2,
    "EST": -5,
    "EDT": -4,
    "CST": -6,
    "CDT": -5,
    "MST": -7,
    "MDT": -6,
    "PST": -8,
    "PDT": -7,
}

REDUNDANT_TEXT = re.compile(
    r"""
    (GMT|UTC)\s*(?=[+-]\d)           # dateutil reverses the sign of "GMT+5", as POSIX does.
    | (?<=\s[+-]\d{4})\s+[A-Z]{3,4}  # It rejects "+0500 PKT".
    | \([^()]*\)                     # It rejects "(Pakistan Standard Time)".
    | ^(Tues|Thurs?)\b               # It rejects these weekday spellings.
    """,
    re.VERBOSE,
)

# Supplies the parts that a date omits. A result with this year has no usable year of its own.
DEFAULT_DATE = datetime(1970, 1, 1, tzinfo=PAKISTAN_TIME_ZONE)
# WordPress writes this for a post without a date, and dateutil reads its year as 2001.
WORDPRESS_NULL_DATE = "30 Nov -0001"


def parse_date(text: str) -> datetime | None:
    """Read `text` by Pakistani convention (day first, Pakistan time) unless it states otherwise."""
    if WORDPRESS_NULL_DATE in text:
        return None
    try:
        date = _parse_local_date(text)
        return date.astimezone(UTC) if date.year > DEFAULT_DATE.year else None
    except (ValueError, OverflowError):
        return None


def _parse_local_date(text: str) -> datetime:
    is_year_first = re.match(r"\D*\d{4}", text) is not None
    date = _parse_in_order(text, is_day_first=not is_year_first)
    if text.startswith(f"{date:%a}"):
        return date
    # Only the weekday shows that Drupal's "Sun, 01/05/2025" is 5 January.
    month_first_date = _parse_in_order(text, is_day_first=False)
    return month_first_date if text.startswith(f"{month_first_date:%a}") else date


def _parse_in_order(text: str, *, is_day_first: bool) -> datetime:
    date: datetime = parser.parse(
        REDUNDANT_TEXT.sub("", text),
        default=DEFAULT_DATE,
        dayfirst=is_day_first,
        tzinfos=_get_time_zone,
    )
    return date


def _get_time_zone(name: str | None, offset_seconds: int | None) -> tzinfo:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if name is None:
        return PAKISTAN_TIME_ZONE
    if name not in UTC_OFFSET_HOURS:
        raise ValueError(f"Time zone {name!r} is not in UTC_OFFSET_HOURS.")
    return timezone(timedelta(hours=UTC_OFFSET_HOURS[name]))
