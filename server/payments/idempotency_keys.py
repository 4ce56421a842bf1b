import re
from dataclasses import dataclass

from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request

from payments.models import MAX_IDEMPOTENCY_KEY_LENGTH

HEADER_NAME = "Idempotency-Key"


@dataclass(frozen=True)
class IdempotencyKeyHeader:
    """One endpoint's rule for the header, for both validation and the OpenAPI file."""

    required: bool
    min_length: int

    @property
    def pattern(self) -> str:
        return f"^[!-~]{{{self.min_length},{MAX_IDEMPOTENCY_KEY_LENGTH}}}$"

    def build_parameter(self) -> OpenApiParameter:
        return OpenApiParameter(
            HEADER_NAME,
            location=OpenApiParameter.HEADER,
            required=self.required,
            pattern=self.pattern,
            description="A random value, such as a UUID, that identifies one payment attempt.",
        )

    def read_key(self, request: Request) -> str:
        """Return the key, or an empty string if an optional header is absent."""
        key = request.headers.get(HEADER_NAME, "")
        if (key or self.required) and not re.fullmatch(self.pattern, key):
            length_range = f"{self.min_length} to {MAX_IDEMPOTENCY_KEY_LENGTH}"
            raise ValidationError(
                {HEADER_NAME: [f"Must be {length_range} visible ASCII characters."]}
            )
        return key


CREATION_KEY_HEADER = IdempotencyKeyHeader(required=False, min_length=1)
# A lookup reveals the ref to anyone who has the key, so it refuses keys short enough to guess.
LOOKUP_KEY_HEADER = IdempotencyKeyHeader(required=True, min_length=32)
