import asyncio
import functools
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx

USER_AGENT = "Takhti/1.0"


@functools.cache
def _get_ssl_context() -> ssl.SSLContext:
    """Load the CA bundle once: loading it for each client would block the event loop."""
    return httpx.create_ssl_context()


@asynccontextmanager
async def open_http_client(*, timeout_seconds: float) -> AsyncIterator[httpx.AsyncClient]:
    """Yield a client, and raise `TimeoutError` if the block outlasts `timeout_seconds`.

    The timeouts of httpx apply to each read, so they do not stop a response that arrives slowly.
    """
    client = httpx.AsyncClient(
        headers={"User-Agent": USER_AGENT}, timeout=None, verify=_get_ssl_context()
    )
    async with client, asyncio.timeout(timeout_seconds):
        yield client
