from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.rate_limits import enforce_rate_limit, get_client_identity
from core.serializers import describe_errors
from translation.serializers import TranslationRequestSerializer, TranslationSerializer
from translation.services import get_translation_service


class TranslationView(APIView):
    @extend_schema(
        operation_id="translateText",
        request=TranslationRequestSerializer,
        responses={200: TranslationSerializer, **describe_errors(400, 413, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Translate Urdu text to English. The text is neither stored nor logged."""
        body = TranslationRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        enforce_rate_limit(scope="translation", identity=get_client_identity(request))

        english = get_translation_service().translate_text(body.validated_data["text"])
        return Response({"english": english})
