from dataclasses import dataclass

import httpx
from django.conf import settings

from core.http_client import open_http_client
from news.parsing import FeedError

MAX_FEED_BYTES = 5 * 1024 * 1024


@dataclass(frozen=True)
class Download:
    document: bytes
    final_url: str
    etag: str
    last_modified: str


async def download_feed(url: str, *, etag: str, last_modified: str) -> Download | None:
    """Return the feed at `url`, or `None` if it has not changed since the given validators."""
    validators = {"If-None-Match": etag, "If-Modified-Since": last_modified}
    # httpx reads any header value but sends only ASCII ones.
    headers = {name: value for name, value in validators.items() if value and value.isascii()}
    timeout_seconds = settings.NEWS_FEED_TIMEOUT_SECONDS
    try:
        async with (
            open_http_client(timeout_seconds=timeout_seconds) as client,
            client.stream("GET", url, headers=headers, follow_redirects=True) as response,
        ):
            return await _read_response(response)
    except TimeoutError as error:
        raise FeedError(f"No complete response within {timeout_seconds:g} seconds.") from error
    except httpx.HTTPError as error:
        raise FeedError(f"{type(error).__name__}: {error}") from error


async def _read_response(response: httpx.Response) -> Download | None:
    if response.status_code == httpx.codes.NOT_MODIFIED:
        return None
    if not response.is_success:
        raise FeedError(f"HTTP status {response.status_code}.")

    document = bytearray()
    async for chunk in response.aiter_bytes():
        document += chunk
        if len(document) > MAX_FEED_BYTES:
            raise FeedError(f"The response exceeds {MAX_FEED_BYTES} bytes.")
    return Download(
        document=bytes(document),
        final_url=str(response.url),
        etag=response.headers.get("ETag", ""),
        last_modified=response.headers.get("Last-Modified", ""),
    )
