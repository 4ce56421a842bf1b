from django.conf import settings
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from core.rate_limits import get_client_identity
from core.serializers import describe_errors
from core.throttling import ScopedClientThrottle
from payments.idempotency_keys import CREATION_KEY_HEADER, LOOKUP_KEY_HEADER
from payments.models import Currency
from payments.serializers import (
    PaymentRequestSerializer,
    PaymentResultSerializer,
    PaymentSerializer,
    PriceSerializer,
)
from payments.services import (
    get_or_create_payment,
    get_payment_by_key,
    get_payment_by_ref,
    is_easypaisa_available,
)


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


@method_decorator(never_cache, name="dispatch")
class PaymentsView(APIView):
    throttle_classes = (ScopedClientThrottle,)
    throttle_scope = "payment_status"

    def get_throttles(self) -> list[BaseThrottle]:
        # A repeated POST must always get its ref, so `get_or_create_payment` limits only new ones.
        return [] if self.request.method == "POST" else super().get_throttles()

    @extend_schema(
        operation_id="findPayment",
        parameters=[LOOKUP_KEY_HEADER.build_parameter()],
        responses={200: PaymentSerializer, **describe_errors(400, 404, 429, 503)},
    )
    def get(self, request: Request) -> Response:
        """Find the payment of a POST whose response was lost, without starting a new one."""
        idempotency_key = LOOKUP_KEY_HEADER.read_key(request)
        return Response(PaymentSerializer(get_payment_by_key(idempotency_key)).data)

    @extend_schema(
        operation_id="createPayment",
        parameters=[CREATION_KEY_HEADER.build_parameter()],
        request=PaymentRequestSerializer,
        responses={200: PaymentSerializer, **describe_errors(400, 409, 413, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Queue a pending payment. A repeated key returns that payment with its current status."""
        body = PaymentRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)

        payment = get_or_create_payment(
            account=body.validated_data["account"],
            amount=body.validated_data["amount"],
            idempotency_key=CREATION_KEY_HEADER.read_key(request),
            client_identity=get_client_identity(request),
        )
        return Response(PaymentSerializer(payment).data)


@method_decorator(never_cache, name="dispatch")
class PaymentStatusView(APIView):
    throttle_classes = (ScopedClientThrottle,)
    throttle_scope = "payment_status"

    @extend_schema(
        operation_id="getPaymentStatus",
        responses={200: PaymentResultSerializer, **describe_errors(404, 429, 503)},
    )
    def get(self, request: Request, ref: str) -> Response:
        """Return a payment's status. Case, spaces and hyphens in `ref` are ignored."""
        return Response(PaymentResultSerializer(get_payment_by_ref(ref)).data)
