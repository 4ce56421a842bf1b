import logging
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.fake_translator import FIXED_TRANSLATION
from tests.support import get_error
from translation.services import get_translation_service
from translation.tests.support import URDU_TEXT, post_translation

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_translator")]


def test_returns_the_translation():
    assert post_translation().json() == {"english": FIXED_TRANSLATION}


def test_accepts_1000_characters():
    assert post_translation(text="ب" * 1000).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("text", ""),
        ("text", " \n"),
        ("text", "\u200f\x07"),
        ("text", None),
        pytest.param("text", "ب" * 1001, id="text-too-long"),
        ("from", "hi"),
        ("to", "ur"),
    ],
)
def test_names_the_invalid_field(field, value):
    response = post_translation(**{field: value})

    assert response.status_code == 400
    assert list(response.json()["details"]) == [field]


@pytest.mark.usefixtures("frozen_time")
def test_limits_the_requests_of_one_client(settings):
    settings.RATE_LIMITS = {"translation": ["2/day"]}

    assert [post_translation().status_code for _ in range(3)] == [200, 200, 429]


def test_refuses_a_request_while_too_many_are_in_progress(fake_translator, settings):
    settings.TRANSLATION_MAX_CONCURRENCY = 1
    started, released = threading.Event(), threading.Event()

    def block_until_released(text):
        started.set()
        released.wait(timeout=30)

    fake_translator.translate_text = block_until_released
    with ThreadPoolExecutor() as executor:
        executor.submit(get_translation_service().translate_text, URDU_TEXT)
        started.wait(timeout=30)
        response = post_translation()
        released.set()

    assert get_error(response) == (503, "unavailable")


def test_failed_translation_does_not_count_as_in_progress(fake_translator, settings):
    settings.TRANSLATION_MAX_CONCURRENCY = 1
    fake_translator.outcome = "error"
    post_translation()

    fake_translator.outcome = "success"

    assert post_translation().status_code == 200


@pytest.mark.parametrize("outcome", ["success", "error"])
def test_does_not_log_the_text(fake_translator, caplog, outcome):
    caplog.set_level(logging.DEBUG)
    fake_translator.outcome = outcome

    post_translation(text="راز")

    assert "راز" not in caplog.text
