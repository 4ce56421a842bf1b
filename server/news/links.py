import re
from urllib.parse import urljoin, urlsplit

from django.core.exceptions import ValidationError
from django.core.validators import URLValidator
from django.utils.encoding import iri_to_uri

from news.models import MAX_LINK_LENGTH

TRACKING_PARAMETER = re.compile(r"(utm_\w*|at_\w*|maca|fbclid|gclid|ocid)(=|$)", re.IGNORECASE)
PERCENT_ESCAPE = re.compile(r"%[0-9a-f]{2}", re.IGNORECASE)
# Only known endings count as a domain, because "index.php/story" is a relative path.
LEADING_HOST_NAME = re.compile(r"www\.|[\w.-]+\.(com|net|org|pk|tv)/", re.IGNORECASE)

validate_web_url = URLValidator(schemes=["http", "https"])


def resolve_link(link: str, base_url: str) -> str:
    """Return `link` as an absolute URL, or "" if it is empty or malformed."""
    if not link:
        return ""
    try:
        return urljoin(base_url, f"//{link}" if LEADING_HOST_NAME.match(link) else link)
    except ValueError:
        return ""


def normalize_link(link: str) -> str | None:
    """Return the one spelling of a story's URL, or `None` if `link` is not an http(s) URL."""
    # Publishers write Urdu paths raw or percent-encoded, and the escapes in either case.
    uri = PERCENT_ESCAPE.sub(lambda escape: escape[0].upper(), iri_to_uri(link.strip()))
    try:
        validate_web_url(uri)
    except ValidationError:
        return None

    parts = urlsplit(uri)
    parameters = [pair for pair in parts.query.split("&") if not TRACKING_PARAMETER.match(pair)]
    url = parts._replace(
        netloc=parts.netloc.lower(), query="&".join(parameters), fragment=""
    ).geturl()
    return url if len(url) <= MAX_LINK_LENGTH else None
