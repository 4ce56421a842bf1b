from django.db import models
from django.db.models import Q
from django.utils import timezone

from payments.refs import REF_LENGTH, generate_ref

MAX_IDEMPOTENCY_KEY_LENGTH = 128


class Currency(models.TextChoices):
    PKR = "PKR", "Pakistani rupee"


class PaymentStatus(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class FailureReason(models.TextChoices):
    LOW_BALANCE = "low_balance", "The account's balance is too low"
    NO_ACCOUNT = "no_account", "The number has no Easypaisa account"
    DECLINED = "declined", "The customer or the provider declined the payment"
    EXPIRED = "expired", "The customer did not approve the payment in time"
    TIMEOUT = "timeout", "The outcome is unknown, and the payment may still become paid"
    REVERSED = "reversed", "The payment was refunded"
    AMOUNT_MISMATCH = "amount_mismatch", "The provider reports a different amount"
    UNAVAILABLE = "unavailable", "The payment could not be started, and nothing was charged"


class Payment(models.Model):
    ref = models.CharField(max_length=REF_LENGTH, unique=True, default=generate_ref)
    idempotency_key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, unique=True)
    # Holds the full number only until a worker claims the payment; masked afterwards.
    account = models.CharField(max_length=11)
    amount = models.PositiveIntegerField(help_text="Whole Pakistani rupees.")
    status = models.CharField(
        max_length=8, choices=PaymentStatus.choices, default=PaymentStatus.PENDING
    )
    failure_reason = models.CharField(max_length=16, choices=FailureReason.choices, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    initiated_at = models.DateTimeField(null=True)
    next_check_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="payment_reason_only_when_failed",
                condition=Q(status=PaymentStatus.FAILED) ^ Q(failure_reason=""),
            ),
        )

    def __str__(self) -> str:
        return f"Payment {self.pk}"

    @property
    def is_outcome_unknown(self) -> bool:
        return self.status == PaymentStatus.PENDING or self.failure_reason == FailureReason.TIMEOUT

    @property
    def is_reversed(self) -> bool:
        return self.failure_reason == FailureReason.REVERSED

    def mark_paid(self) -> None:
        self.status = PaymentStatus.PAID
        self.failure_reason = ""

    def mark_failed(self, reason: FailureReason) -> None:
        self.status = PaymentStatus.FAILED
        self.failure_reason = reason


def mask_account(account: str) -> str:
    return f"03******{account[-3:]}"
