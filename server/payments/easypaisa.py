"""Client for Easypaisa's mobile-account API (REST v4). Errors arrive with HTTP status 200."""

import base64
import json
import logging
import re
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Any

import httpx
from django.conf import settings

from core.http_client import open_http_client
from payments.models import FailureReason

logger = logging.getLogger(__name__)

SUCCESS_CODE = "0000"
UNKNOWN_ORDER_CODE = "0003"
CUSTOMER_REFUSAL_CODES = {
    "0011": FailureReason.DECLINED,  # Wrong PIN.
    "0012": FailureReason.EXPIRED,  # PIN not entered.
    "0013": FailureReason.LOW_BALANCE,
    "0014": FailureReason.NO_ACCOUNT,
}
MERCHANT_ERROR_CODES = {
    "0002": "missing field",
    "0004": "invalid merchant account",
    "0005": "merchant inactive",
    "0006": "invalid store",
    "0007": "store inactive",
    "0008": "payment method not enabled",
    "0010": "invalid credentials",
}


class UnknownOutcomeError(Exception):
    """The call gave no usable answer, so the customer may or may not have been charged.

    The message never quotes the reply, which can contain the account number.
    """


class TransactionStatus(StrEnum):
    PAID = "PAID"
    PENDING = "PENDING"
    FAILED = "FAILED"
    BLOCKED = "BLOCKED"
    EXPIRED = "EXPIRED"
    REVERSED = "REVERSED"


@dataclass(frozen=True)
class Inquiry:
    status: TransactionStatus
    paid_amount: Decimal | None = None


def is_configured() -> bool:
    merchant = settings.EASYPAISA_MERCHANT
    return bool(merchant) and all(merchant.values())


async def initiate_transaction(*, order_id: str, account: str, amount: int) -> FailureReason | None:
    """Ask the customer to approve a payment, and return the reason if it is refused.

    `None` does not mean paid. The provider's handling of a repeated `order_id` is unknown, so this
    call must never be retried.
    """
    reply = await _post_request(
        "initiate-ma-transaction",
        {
            "orderId": order_id,
            "transactionAmount": f"{amount:.2f}",
            "transactionType": "MA",
            "mobileAccountNo": account,
            "emailAddress": settings.EASYPAISA_MERCHANT["email_address"],
        },
        timeout_seconds=settings.EASYPAISA_INITIATE_TIMEOUT_SECONDS,
    )
    code = _read_response_code(reply)
    if code == SUCCESS_CODE:
        return None
    if code in CUSTOMER_REFUSAL_CODES:
        return CUSTOMER_REFUSAL_CODES[code]
    if code in MERCHANT_ERROR_CODES:
        logger.error("Easypaisa refused the merchant: %s (%s)", code, MERCHANT_ERROR_CODES[code])
        return FailureReason.UNAVAILABLE
    raise UnknownOutcomeError(f"responseCode is {code}")


async def inquire_transaction(*, order_id: str) -> Inquiry | None:
    """Return the provider's record of `order_id`, or `None` if it has none yet."""
    reply = await _post_request(
        "inquire-transaction",
        {"orderId": order_id, "accountNum": settings.EASYPAISA_MERCHANT["account_number"]},
        timeout_seconds=settings.EASYPAISA_INQUIRY_TIMEOUT_SECONDS,
    )
    code = _read_response_code(reply)
    if code == UNKNOWN_ORDER_CODE:
        return None
    if code != SUCCESS_CODE:
        raise UnknownOutcomeError(f"responseCode is {code}")
    if reply.get("orderId") != order_id:
        raise UnknownOutcomeError("orderId differs from the request")

    status = _read_status(reply)
    if status == TransactionStatus.PAID:
        return Inquiry(status, paid_amount=_read_amount(reply))
    return Inquiry(status)


async def _post_request(
    operation: str, fields: dict[str, str], *, timeout_seconds: float
) -> dict[str, Any]:
    merchant = settings.EASYPAISA_MERCHANT
    credentials = base64.b64encode(f"{merchant['username']}:{merchant['password']}".encode())
    try:
        async with open_http_client(timeout_seconds=timeout_seconds) as client:
            response = await client.post(
                f"{merchant['base_url'].rstrip('/')}/{operation}",
                headers={"Credentials": credentials.decode()},
                json={"storeId": merchant["store_id"], **fields},
            )
        if response.status_code != httpx.codes.OK:
            raise UnknownOutcomeError(f"HTTP status is {response.status_code}")
        reply = response.json()
    except (httpx.HTTPError, TimeoutError, json.JSONDecodeError, UnicodeDecodeError) as error:
        raise UnknownOutcomeError(type(error).__name__) from None
    if not isinstance(reply, dict):
        raise UnknownOutcomeError("the reply is not a JSON object")
    return reply


def _read_response_code(reply: dict[str, Any]) -> str:
    code = str(reply.get("responseCode"))
    if not (code.isdecimal() and len(code) == len(SUCCESS_CODE)):
        raise UnknownOutcomeError("responseCode is not four digits")
    return code


def _read_status(reply: dict[str, Any]) -> TransactionStatus:
    try:
        return TransactionStatus(str(reply.get("transactionStatus")).upper())
    except ValueError:
        raise UnknownOutcomeError("transactionStatus is not a known status") from None


def _read_amount(reply: dict[str, Any]) -> Decimal:
    amount = str(reply.get("transactionAmount"))
    if not re.fullmatch(r"\d+(\.\d+)?", amount):
        raise UnknownOutcomeError("transactionAmount is not a decimal number")
    return Decimal(amount)
