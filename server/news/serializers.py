from typing import Any

from rest_framework import serializers

from news.models import NewsCategory


class NewsQuerySerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(choices=NewsCategory.choices)


class NewsItemSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    link = serializers.URLField()
    publishedAt = serializers.DateTimeField(source="published_at")

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `source` would shadow `Field.source`.
        return {**super().get_fields(), "source": serializers.CharField()}
