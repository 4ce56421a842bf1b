from typing import Any

from rest_framework import serializers

from news.models import NewsCategory, NewsItem


class NewsQuerySerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(choices=NewsCategory.choices)


class NewsItemSerializer(serializers.ModelSerializer[NewsItem]):
    publishedAt = serializers.DateTimeField(source="published_at")

    class Meta:
        model = NewsItem
        fields = ("title", "link", "publishedAt", "source")
