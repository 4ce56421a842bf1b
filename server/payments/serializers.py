from typing import Any

from rest_framework import serializers

from payments.models import Currency, FailureReason, Payment, PaymentStatus

MAX_AMOUNT = 1_000_000


class PriceSerializer(serializers.Serializer[Any]):
    amount = serializers.IntegerField(help_text="Whole rupees.")
    currency = serializers.ChoiceField(choices=Currency.choices)
    easypaisaAvailable = serializers.BooleanField()


class PaymentRequestSerializer(serializers.Serializer[Any]):
    account = serializers.RegexField(
        r"^03[0-9]{9}$",
        help_text="The customer's mobile account number.",
        error_messages={"invalid": "Must be 03 followed by nine digits."},
    )
    amount = serializers.IntegerField(
        min_value=1, max_value=MAX_AMOUNT, help_text="Must equal the amount from GET /pay/price."
    )
    currency = serializers.ChoiceField(choices=Currency.choices)


class PaymentResultSerializer(serializers.Serializer[Payment]):
    status = serializers.ChoiceField(choices=PaymentStatus.choices)
    reason = serializers.ChoiceField(
        source="failure_reason",
        choices=FailureReason.choices,
        required=False,
        help_text="Present only when status is failed.",
    )

    def to_representation(self, instance: Payment) -> dict[str, Any]:
        representation = super().to_representation(instance)
        if instance.status != PaymentStatus.FAILED:
            del representation["reason"]
        return representation


class PaymentSerializer(PaymentResultSerializer):
    ref = serializers.CharField(help_text="20 letters and digits; also the user's receipt code.")
