"""The payment operations of web requests. None of them calls the provider."""

import logging
import uuid

from django.conf import settings
from django.db import OperationalError, transaction
from django.utils import timezone
from rest_framework import status
from rest_framework.exceptions import NotFound

from core.errors import ApiError, ErrorCode, ServiceUnavailableError
from core.rate_limits import enforce_rate_limit
from payments import easypaisa, tasks
from payments.models import Payment, mask_account
from payments.refs import normalize_ref
from payments.schedule import FIRST_CHECK_DELAY

logger = logging.getLogger(__name__)


class PriceMismatchError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    error_code = ErrorCode.PRICE_MISMATCH


class IdempotencyConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    error_code = ErrorCode.IDEMPOTENCY_CONFLICT


class UnconfirmedPaymentError(ApiError):
    """Does not use the code `unavailable`, which tells the client that no payment was started."""

    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    error_code = ErrorCode.SERVER_ERROR
    default_detail = "The payment may have been stored. Retry with the same Idempotency-Key."


def is_easypaisa_available() -> bool:
    return settings.EASYPAISA_ENABLED and easypaisa.is_configured()


def get_payment_by_key(idempotency_key: str) -> Payment:
    try:
        return Payment.objects.get(idempotency_key=idempotency_key)
    except Payment.DoesNotExist:
        raise NotFound("No payment has this Idempotency-Key.") from None


def get_payment_by_ref(ref: str) -> Payment:
    try:
        return Payment.objects.get(ref=normalize_ref(ref))
    except Payment.DoesNotExist:
        raise NotFound("No payment has this ref.") from None


def get_or_create_payment(
    *, account: str, amount: int, idempotency_key: str, client_identity: str
) -> Payment:
    """Commit a new payment together with its job, or return the payment of `idempotency_key`.

    The insert comes first because its unique index serializes concurrent requests with one key;
    a refusal rolls it back. A repeated request skips the checks on new payments, so a client that
    lost the first response gets its ref even after the price or the availability has changed.
    """
    try:
        with transaction.atomic():
            payment, is_new = Payment.objects.get_or_create(
                idempotency_key=idempotency_key or str(uuid.uuid4()),
                defaults={
                    "account": account,
                    "amount": amount,
                    "next_check_at": timezone.now() + FIRST_CHECK_DELAY,
                },
            )
            if is_new:
                _validate_new_payment(payment, client_identity=client_identity)
                tasks.initiate_payment.defer(payment_id=payment.pk)
    except OperationalError as error:
        # The connection can fail after COMMIT, or an earlier request can have stored the payment.
        logger.error("Database operation failed while storing a payment: %s", error)
        raise UnconfirmedPaymentError from error

    if payment.amount != amount or payment.account not in (account, mask_account(account)):
        raise IdempotencyConflictError("Idempotency-Key was used with another account or amount.")
    return payment


def _validate_new_payment(payment: Payment, *, client_identity: str) -> None:
    if not is_easypaisa_available():
        raise ServiceUnavailableError("Easy Paisa payments are unavailable.")
    price = settings.REMOVE_ADS_PRICE_PKR
    if payment.amount != price:
        raise PriceMismatchError(f"amount is {payment.amount}, but the price is {price} PKR.")
    enforce_rate_limit(scope="payment_client", identity=client_identity)
    enforce_rate_limit(scope="payment_account", identity=payment.account)
