import functools
import time
from enum import StrEnum

from core.errors import ServiceUnavailableError

FIXED_TRANSLATION = "I will arrive at ten tomorrow morning, please don't worry."
# Longer than the app's timeout of 10 seconds.
TIMEOUT_DELAY_SECONDS = 12


class TranslationOutcome(StrEnum):
    SUCCESS = "success"
    ERROR = "error"
    TIMEOUT = "timeout"


class FakeTranslator:
    def __init__(self) -> None:
        self.outcome = TranslationOutcome.SUCCESS

    def translate_text(self, text: str) -> str:
        if self.outcome == TranslationOutcome.ERROR:
            raise ServiceUnavailableError("The fake translator's outcome is set to error.")
        if self.outcome == TranslationOutcome.TIMEOUT:
            time.sleep(TIMEOUT_DELAY_SECONDS)
        return FIXED_TRANSLATION


@functools.cache
def get_fake_translator() -> FakeTranslator:
    return FakeTranslator()
