from typing import Any

from rest_framework import serializers

MAX_TEXT_LENGTH = 1000
SOURCE_LANGUAGES = [("ur", "Urdu")]
TARGET_LANGUAGES = [("en", "English")]


class TranslationRequestSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            "text": serializers.CharField(min_length=1, max_length=MAX_TEXT_LENGTH),
            "from": serializers.ChoiceField(choices=SOURCE_LANGUAGES),
            "to": serializers.ChoiceField(choices=TARGET_LANGUAGES),
        }


class TranslationSerializer(serializers.Serializer[Any]):
    english = serializers.CharField()
