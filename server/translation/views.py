from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import describe_errors
from core.throttling import ScopedClientThrottle
from translation.serializers import TranslationRequestSerializer, TranslationSerializer
from translation.services import get_translation_service


class TranslationView(APIView):
    throttle_classes = (ScopedClientThrottle,)
    throttle_scope = "translation"

    @extend_schema(
        operation_id="translateText",
        request=TranslationRequestSerializer,
        responses={200: TranslationSerializer, **describe_errors(400, 413, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Translate Urdu text to English. The text is neither stored nor logged."""
        body = TranslationRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)

        english = get_translation_service().translate_text(body.validated_data["text"])
        return Response({"english": english})
