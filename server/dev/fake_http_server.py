"""A loopback HTTP server that passes each request to one function."""

import json
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any


@dataclass(frozen=True)
class FakeRequest:
    method: str
    path: str
    headers: Message
    body: bytes


@dataclass(frozen=True)
class FakeResponse:
    body: bytes = b""
    status: int = 200
    headers: dict[str, str] = field(default_factory=dict)


# A handler returns `None` to leave the request unanswered until the client disconnects.
FakeHandler = Callable[[FakeRequest], FakeResponse | None]


def build_json_response(data: object) -> FakeResponse:
    return FakeResponse(json.dumps(data).encode(), headers={"Content-Type": "application/json"})


class FakeHttpServer(ThreadingHTTPServer):
    request_queue_size = 512

    def __init__(self, handler: FakeHandler, *, port: int = 0) -> None:
        super().__init__(("127.0.0.1", port), _RequestAdapter)
        self.handler = handler
        self.url = f"http://127.0.0.1:{self.server_port}"


class _RequestAdapter(BaseHTTPRequestHandler):
    server: FakeHttpServer

    def do_GET(self) -> None:
        self._call_handler()

    def do_POST(self) -> None:
        self._call_handler()

    def do_PUT(self) -> None:
        self._call_handler()

    def log_message(self, format: str, *args: Any) -> None:
        """Disable the access log."""

    def _call_handler(self) -> None:
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        response = self.server.handler(FakeRequest(self.command, self.path, self.headers, body))
        with suppress(ConnectionError):
            if response is None:
                self.rfile.read()
            else:
                self._write_response(response)

    def _write_response(self, response: FakeResponse) -> None:
        self.send_response(response.status)
        self.send_header("Content-Length", str(len(response.body)))
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.body)
