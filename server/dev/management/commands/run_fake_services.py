from contextlib import suppress
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError

from dev.fake_easypaisa import FakeEasypaisa
from dev.fake_feeds import FEEDS_BY_PATH
from dev.fake_http_server import FakeHttpServer, FakeRequest, FakeResponse


class Command(BaseCommand):
    help = "Serve the fixture feeds and the fake Easypaisa API on FAKE_SERVICES_PORT."

    def handle(self, *args: Any, **options: Any) -> None:
        easypaisa = FakeEasypaisa()

        def route_request(request: FakeRequest) -> FakeResponse | None:
            if request.path in FEEDS_BY_PATH:
                return FEEDS_BY_PATH[request.path].build_response()
            return easypaisa.handle_request(request)

        port = settings.FAKE_SERVICES_PORT
        try:
            server = FakeHttpServer(route_request, port=port)
        except OSError as error:
            raise CommandError(f"Cannot listen on FAKE_SERVICES_PORT={port}: {error}") from error

        self.stdout.write(f"Fake services are listening on {server.url}")
        self.stdout.flush()
        with server, suppress(KeyboardInterrupt):
            server.serve_forever()
