from django.db.models import F
from django.http import JsonResponse
from django.utils.cache import patch_cache_control, set_response_etag
from django.utils.decorators import method_decorator
from django.views.decorators.cache import cache_page
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from core.serializers import describe_errors
from news.models import NewsItem
from news.serializers import NewsItemSerializer, NewsQuerySerializer

CACHE_SECONDS = 60
MAX_ITEM_COUNT = 100


# In this order the cache stores the compressed body, so a cache hit compresses nothing.
@method_decorator([cache_page(CACHE_SECONDS), gzip_page], name="dispatch")
class NewsView(APIView):
    @extend_schema(
        operation_id="listNews",
        parameters=[NewsQuerySerializer],
        responses={200: NewsItemSerializer(many=True), **describe_errors(400, 503)},
    )
    def get(self, request: Request) -> JsonResponse:
        """List the newest 100 stories of a category, newest first."""
        query = NewsQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)

        items = NewsItem.objects.filter(category=query.validated_data["category"])
        newest_items = items.order_by("-published_at", "id")[:MAX_ITEM_COUNT]
        # Building models and serializing them takes three times as long as reading these values.
        rows = newest_items.values("title", "link", "source", publishedAt=F("published_at"))

        # A REST framework Response would be cached with its Python data, which slows every hit.
        response = JsonResponse(list(rows), safe=False, json_dumps_params={"ensure_ascii": False})
        patch_cache_control(response, public=True)
        # Django pads gzip output randomly, so the ETag must come from the uncompressed body.
        set_response_etag(response)
        return response
