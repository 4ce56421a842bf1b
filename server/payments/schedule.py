"""When a payment times out, and when it is next compared with the provider's record."""

from datetime import datetime, timedelta

from django.conf import settings

from payments.models import Payment, PaymentStatus

FIRST_CHECK_DELAY = timedelta(seconds=2)
# The app stops polling after three minutes, so a later approval prompt would surprise the user.
INITIATION_DEADLINE = timedelta(minutes=2)
PENDING_TIMEOUT = timedelta(minutes=3)

# A paid payment can be reversed, and an unknown outcome can become paid.
RECONCILIATION_PERIOD = timedelta(days=90)
# A refusal is checked too, in case the provider corrects it.
REFUSAL_RECONCILIATION_PERIOD = timedelta(days=1)
UNKNOWN_OUTCOME_BACKOFF_RATIO = 0.05


def compute_next_check_time(payment: Payment, *, now: datetime) -> datetime | None:
    """Check a pending payment on every run, then back off by age. `None` means no more checks."""
    if payment.status == PaymentStatus.PENDING:
        return now
    age = now - payment.created_at
    if age > _get_reconciliation_period(payment):
        return None
    interval = age * UNKNOWN_OUTCOME_BACKOFF_RATIO if payment.is_outcome_unknown else age
    return now + min(interval, settings.PAYMENT_MAX_CHECK_INTERVAL)


def _get_reconciliation_period(payment: Payment) -> timedelta:
    if payment.is_outcome_unknown or payment.status == PaymentStatus.PAID:
        return RECONCILIATION_PERIOD
    if payment.is_reversed or payment.initiated_at is None:
        return timedelta(0)
    return REFUSAL_RECONCILIATION_PERIOD
