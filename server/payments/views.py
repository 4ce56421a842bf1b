from django.conf import settings
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.rate_limits import enforce_rate_limit, get_client_identity
from core.serializers import ApiErrorSerializer
from payments.models import Currency
from payments.serializers import (
    IDEMPOTENCY_KEY_HEADER,
    IDEMPOTENCY_KEY_PATTERN,
    PaymentHeadersSerializer,
    PaymentRequestSerializer,
    PaymentResultSerializer,
    PaymentSerializer,
    PriceSerializer,
)
from payments.services import get_or_create_payment, get_payment, is_easypaisa_available


@method_decorator(never_cache, name="dispatch")
class PriceView(APIView):
    @extend_schema(operation_id="getPrice", responses=PriceSerializer)
    def get(self, request: Request) -> Response:
        """Return the price of removing ads, and whether Easy Paisa accepts new payments."""
        return Response(
            {
                "amount": settings.REMOVE_ADS_PRICE_PKR,
                "currency": Currency.PKR,
                "easypaisaAvailable": is_easypaisa_available(),
            }
        )


class PaymentCreateView(APIView):
    @extend_schema(
        operation_id="createPayment",
        parameters=[
            OpenApiParameter(
                IDEMPOTENCY_KEY_HEADER,
                location=OpenApiParameter.HEADER,
                pattern=IDEMPOTENCY_KEY_PATTERN,
                description=(
                    "A random value, such as a UUID. A repeated request returns the same payment "
                    "with its current status."
                ),
            )
        ],
        request=PaymentRequestSerializer,
        responses={
            200: PaymentSerializer,
            400: ApiErrorSerializer,
            409: ApiErrorSerializer,
            413: ApiErrorSerializer,
            429: ApiErrorSerializer,
            503: ApiErrorSerializer,
        },
    )
    def post(self, request: Request) -> Response:
        """Store a pending payment. A worker then asks the provider for the customer's approval."""
        headers = PaymentHeadersSerializer(data=request.headers)
        headers.is_valid(raise_exception=True)
        body = PaymentRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)

        payment = get_or_create_payment(
            account=body.validated_data["account"],
            amount=body.validated_data["amount"],
            idempotency_key=headers.validated_data.get(IDEMPOTENCY_KEY_HEADER),
            client_identity=get_client_identity(request),
        )
        return Response(PaymentSerializer(payment).data)


@method_decorator(never_cache, name="dispatch")
class PaymentStatusView(APIView):
    @extend_schema(
        operation_id="getPaymentStatus",
        responses={
            200: PaymentResultSerializer,
            404: ApiErrorSerializer,
            429: ApiErrorSerializer,
            503: ApiErrorSerializer,
        },
    )
    def get(self, request: Request, ref: str) -> Response:
        """Return a payment's status. Case, spaces and hyphens in `ref` are ignored."""
        enforce_rate_limit(scope="payment_status", identity=get_client_identity(request))
        return Response(PaymentResultSerializer(get_payment(ref=ref)).data)
