from typing import Any

import httpx
from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ServiceUnavailableError
from dev.fake_easypaisa import OUTCOME_PATH, EasypaisaOutcome
from dev.fake_translator import TranslationOutcome, get_fake_translator


class OutcomesSerializer(serializers.Serializer[Any]):
    easypaisa = serializers.ChoiceField(choices=list(EasypaisaOutcome), required=False)
    translation = serializers.ChoiceField(choices=list(TranslationOutcome), required=False)


@extend_schema(exclude=True)
class OutcomesView(APIView):
    """Reads and sets the outcomes of the fakes, for the app's dev menu and end-to-end tests."""

    def get(self, request: Request) -> Response:
        return Response(
            {
                "easypaisa": request_easypaisa_outcome("GET"),
                "translation": get_fake_translator().outcome,
            }
        )

    def put(self, request: Request) -> Response:
        body = OutcomesSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        if "easypaisa" in body.validated_data:
            request_easypaisa_outcome("PUT", body.validated_data["easypaisa"])
        if "translation" in body.validated_data:
            get_fake_translator().outcome = body.validated_data["translation"]
        return self.get(request)


def request_easypaisa_outcome(method: str, outcome: str | None = None) -> EasypaisaOutcome:
    url = settings.FAKE_SERVICES_URL + OUTCOME_PATH
    try:
        return EasypaisaOutcome(httpx.request(method, url, json=outcome).raise_for_status().json())
    except httpx.HTTPError as error:
        raise ServiceUnavailableError(f"No answer from run_fake_services at {url}.") from error
