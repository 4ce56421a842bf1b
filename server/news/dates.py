"""Parses feed dates with dateutil, because feedparser reads PKT and zoneless times as UTC."""

import re
from datetime import UTC, datetime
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
UTC_OFFSET_SECONDS = {name: int(hours * 60 * 60) for name, hours in UTC_OFFSET_HOURS.items()}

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


def parse_date(text: str) -> datetime | None:
    """Read `text` by Pakistani convention (day first, Pakistan time) unless it states otherwise."""
    is_year_first = re.match(r"\D*\d{4}", text) is not None
    try:
        date: datetime = parser.parse(
            REDUNDANT_TEXT.sub("", text),
            default=DEFAULT_DATE,
            dayfirst=not is_year_first,
            tzinfos=UTC_OFFSET_SECONDS,
        )
        return date.astimezone(UTC) if date.year > DEFAULT_DATE.year else None
    except (ValueError, OverflowError):
        return None
