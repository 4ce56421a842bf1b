import functools
import threading
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string
from rest_framework.exceptions import ValidationError

from core.errors import ServiceUnavailableError
from translation.segmentation import normalize_text


class Translator(Protocol):
    def translate_text(self, text: str) -> str: ...


class TranslationService:
    """Refuses translations beyond `max_concurrency`: a queue would outlast the app's timeout."""

    def __init__(self, translator: Translator, *, max_concurrency: int) -> None:
        self._translator = translator
        self._semaphore = threading.BoundedSemaphore(max_concurrency)

    def translate_text(self, text: str) -> str:
        normalized_text = normalize_text(text)
        if not normalized_text:
            raise ValidationError({"text": ["This field has no printable characters."]})
        if not self._semaphore.acquire(blocking=False):
            raise ServiceUnavailableError("Too many translations are in progress.")
        try:
            return self._translator.translate_text(normalized_text)
        finally:
            self._semaphore.release()


_load_lock = threading.Lock()


def get_translation_service() -> TranslationService:
    """Return this process's service. The lock makes concurrent first requests load one model."""
    with _load_lock:
        return load_translation_service()


@functools.cache
def load_translation_service() -> TranslationService:
    create_translator = import_string(settings.TRANSLATOR_FACTORY)
    return TranslationService(
        create_translator(), max_concurrency=settings.TRANSLATION_MAX_CONCURRENCY
    )
