import threading

import pytest
from django.core.cache import cache
from django.utils import timezone
from rest_framework.test import APIClient

from dev.fake_easypaisa import FakeEasypaisa, build_merchant_settings
from dev.fake_http_server import FakeHttpServer
from dev.fake_translator import get_fake_translator
from translation.services import load_translation_service


@pytest.fixture(autouse=True)
def clear_process_caches():
    cache.clear()
    load_translation_service.cache_clear()
    get_fake_translator.cache_clear()


@pytest.fixture
def client(db):
    return APIClient()


@pytest.fixture
def frozen_time(time_machine):
    """Keeps the requests of a test in one rate limit window."""
    time_machine.move_to(timezone.now(), tick=False)


@pytest.fixture
def start_server():
    servers = []

    def start_server(handler):
        server = FakeHttpServer(handler)
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        servers.append(server)
        return server

    yield start_server
    for server in servers:
        server.shutdown()
        server.server_close()


@pytest.fixture
def fake_easypaisa(settings, start_server):
    easypaisa = FakeEasypaisa()
    server = start_server(easypaisa.handle_request)
    settings.EASYPAISA_MERCHANT = build_merchant_settings(server.url)
    settings.FAKE_SERVICES_PORT = server.server_port
    settings.FAKE_SERVICES_URL = server.url
    return easypaisa


@pytest.fixture
def fake_translator(settings):
    settings.TRANSLATOR_FACTORY = "dev.fake_translator.get_fake_translator"
    return get_fake_translator()
