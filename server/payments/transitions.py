"""Every change of a stored payment. Each runs under a row lock, never during a provider call."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction
from django.utils import timezone

from payments.easypaisa import Inquiry, TransactionStatus
from payments.models import FailureReason, Payment, PaymentStatus, mask_account
from payments.schedule import INITIATION_DEADLINE, PENDING_TIMEOUT, compute_next_check_time

logger = logging.getLogger(__name__)

MAX_CHECKS_PER_RUN = 100
INQUIRY_FAILURE_REASONS = {
    TransactionStatus.FAILED: FailureReason.DECLINED,
    TransactionStatus.BLOCKED: FailureReason.DECLINED,
    TransactionStatus.EXPIRED: FailureReason.EXPIRED,
}


def claim_initiation(payment_id: int) -> str | None:
    """Return the full account number to the first caller only, and mask the stored one.

    The claim is committed before the provider is called, so a crash cannot cause a second call.
    """
    with _update_payment(payment_id) as payment:
        _apply_deadlines(payment)
        if payment.initiated_at is not None or payment.status != PaymentStatus.PENDING:
            return None
        account = payment.account
        payment.account = mask_account(account)
        payment.initiated_at = timezone.now()
        return account


def record_refusal(payment_id: int, reason: FailureReason) -> None:
    with _update_payment(payment_id) as payment:
        # A concurrent inquiry reports the same refusal as FAILED, without its specific reason.
        if payment.is_outcome_unknown or payment.failure_reason == FailureReason.DECLINED:
            payment.mark_failed(reason)


def record_inquiry(payment_id: int, inquiry: Inquiry) -> None:
    """Apply an inquiry by precedence (REVERSED, PAID, a failure): replies can be out of order."""
    with _update_payment(payment_id) as payment:
        if payment.is_reversed:
            return
        if inquiry.status == TransactionStatus.REVERSED:
            payment.mark_failed(FailureReason.REVERSED)
        elif inquiry.status == TransactionStatus.PAID and payment.status != PaymentStatus.PAID:
            _apply_paid_inquiry(payment, inquiry)
        elif inquiry.status in INQUIRY_FAILURE_REASONS and payment.is_outcome_unknown:
            payment.mark_failed(INQUIRY_FAILURE_REASONS[inquiry.status])


@transaction.atomic
def claim_due_payments() -> list[Payment]:
    """Return the payments that have been due longest, and schedule their next check."""
    now = timezone.now()
    due_ids = (
        Payment.objects.select_for_update(skip_locked=True)
        .filter(next_check_at__lte=now)
        .order_by("next_check_at")
        .values_list("pk", flat=True)[:MAX_CHECKS_PER_RUN]
    )
    payments = []
    for payment_id in due_ids:
        with _update_payment(payment_id) as payment:
            _apply_deadlines(payment)
            payment.next_check_at = compute_next_check_time(payment, now=now)
        payments.append(payment)
    return payments


@contextmanager
def _update_payment(payment_id: int) -> Iterator[Payment]:
    """Lock a payment, yield it, then save it and log any change of its outcome."""
    with transaction.atomic(savepoint=False):
        payment = Payment.objects.select_for_update().get(pk=payment_id)
        previous_outcome = payment.failure_reason or payment.status
        yield payment
        payment.save()
    outcome = payment.failure_reason or payment.status
    if outcome != previous_outcome:
        logger.info("%s changed from %s to %s", payment, previous_outcome, outcome)


def _apply_deadlines(payment: Payment) -> None:
    if payment.status != PaymentStatus.PENDING:
        return
    age = timezone.now() - payment.created_at
    if payment.initiated_at is None and age > INITIATION_DEADLINE:
        payment.account = mask_account(payment.account)
        payment.mark_failed(FailureReason.UNAVAILABLE)
    elif age > PENDING_TIMEOUT:
        payment.mark_failed(FailureReason.TIMEOUT)


def _apply_paid_inquiry(payment: Payment, inquiry: Inquiry) -> None:
    if inquiry.paid_amount == payment.amount:
        payment.mark_paid()
        # This can be the last scheduled check of a refusal, and a paid payment can be reversed.
        payment.next_check_at = compute_next_check_time(payment, now=timezone.now())
    else:
        logger.error(
            "%s is for %s PKR, but %s was paid", payment, payment.amount, inquiry.paid_amount
        )
        payment.mark_failed(FailureReason.AMOUNT_MISMATCH)
