from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(choices=ErrorCode.choices)
    message = serializers.CharField(help_text="Technical English, not for display in the app.")
    details = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="The messages of each invalid field.",
    )


def describe_errors(*status_codes: int) -> dict[int, type[ApiErrorSerializer]]:
    """Return the OpenAPI responses for `status_codes`."""
    return dict.fromkeys(status_codes, ApiErrorSerializer)


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField(help_text='Always "ok".')
