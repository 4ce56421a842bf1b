"""Implements the two calls of Easypaisa's REST v4 API, with an outcome that is set on command."""

import base64
import json
import threading
from dataclasses import dataclass
from enum import StrEnum

from dev.fake_http_server import FakeRequest, FakeResponse, build_json_response

API_PATH = "/easypay-service/rest/v4"
INITIATE_PATH = f"{API_PATH}/initiate-ma-transaction"
INQUIRY_PATH = f"{API_PATH}/inquire-transaction"
OUTCOME_PATH = "/easypaisa-outcome"

MERCHANT = {
    "username": "fake-merchant",
    "password": "fake-password",
    "store_id": "12345",
    "account_number": "987654321",
    "email_address": "payments@example.com",
}
CREDENTIALS = base64.b64encode(f"{MERCHANT['username']}:{MERCHANT['password']}".encode()).decode()
REQUIRED_FIELDS = {
    INITIATE_PATH: {
        "orderId",
        "storeId",
        "transactionAmount",
        "transactionType",
        "mobileAccountNo",
        "emailAddress",
    },
    INQUIRY_PATH: {"orderId", "storeId", "accountNum"},
}
RESPONSE_DESCRIPTIONS = {
    "0000": "SUCCESS",
    "0001": "SYSTEM ERROR",
    "0002": "REQUIRED FIELD MISSING",
    "0003": "INVALID ORDER ID",
    "0010": "INVALID CREDENTIALS",
    "0013": "LOW BALANCE",
    "0014": "ACCOUNT DOES NOT EXIST",
}


class EasypaisaOutcome(StrEnum):
    PAID = "paid"
    LOW_BALANCE = "low_balance"
    NO_ACCOUNT = "no_account"
    FAILED = "failed"
    PAID_LATE = "paid_late"
    NEVER_ANSWERS = "never_answers"
    REVERSED = "reversed"


# The responseCode of the initiation (`None` for no reply) and the order's transactionStatus.
INITIATION_RESULTS = {
    EasypaisaOutcome.PAID: ("0000", "PAID"),
    EasypaisaOutcome.LOW_BALANCE: ("0013", "FAILED"),
    EasypaisaOutcome.NO_ACCOUNT: ("0014", "FAILED"),
    EasypaisaOutcome.FAILED: ("0000", "FAILED"),
    EasypaisaOutcome.PAID_LATE: ("0001", "PENDING"),
    EasypaisaOutcome.NEVER_ANSWERS: (None, "PENDING"),
    EasypaisaOutcome.REVERSED: ("0000", "REVERSED"),
}


@dataclass
class FakeOrder:
    account: str
    amount: str
    outcome: EasypaisaOutcome
    status: str


class FakeEasypaisa:
    def __init__(self) -> None:
        self.outcome = EasypaisaOutcome.PAID
        self.orders: dict[str, FakeOrder] = {}
        self.initiation_count = 0
        self._lock = threading.RLock()

    def set_outcome(self, outcome: EasypaisaOutcome) -> None:
        """Set the outcome of new orders.

        `paid` also completes the `paid_late` orders, and `reversed` also refunds the paid ones.
        """
        with self._lock:
            self.outcome = outcome
            for order in self.orders.values():
                is_late = order.outcome == EasypaisaOutcome.PAID_LATE and order.status == "PENDING"
                if outcome == EasypaisaOutcome.PAID and is_late:
                    order.status = "PAID"
                elif outcome == EasypaisaOutcome.REVERSED and order.status == "PAID":
                    order.status = "REVERSED"

    def handle_request(self, request: FakeRequest) -> FakeResponse | None:
        with self._lock:
            if request.path == OUTCOME_PATH:
                return self._handle_outcome_request(request)
            if request.method == "POST" and request.path in REQUIRED_FIELDS:
                return self._handle_api_request(request)
            return FakeResponse(status=404)

    def _handle_outcome_request(self, request: FakeRequest) -> FakeResponse:
        if request.method == "PUT":
            self.set_outcome(EasypaisaOutcome(json.loads(request.body)))
        return build_json_response(self.outcome)

    def _handle_api_request(self, request: FakeRequest) -> FakeResponse | None:
        fields = json.loads(request.body)
        if request.headers["Credentials"] != CREDENTIALS:
            return build_reply("0010")
        if not all(fields.get(name) for name in REQUIRED_FIELDS[request.path]):
            return build_reply("0002")
        if request.path == INITIATE_PATH:
            return self._initiate_order(fields)
        return self._describe_order(fields["orderId"])

    def _initiate_order(self, fields: dict[str, str]) -> FakeResponse | None:
        code, status = INITIATION_RESULTS[self.outcome]
        self.initiation_count += 1
        self.orders[fields["orderId"]] = FakeOrder(
            fields["mobileAccountNo"], fields["transactionAmount"], self.outcome, status
        )
        if code is None:
            return None
        if code != "0000":
            return build_reply(code)
        return build_reply(
            code,
            orderId=fields["orderId"],
            storeId=MERCHANT["store_id"],
            transactionId=str(self.initiation_count),
        )

    def _describe_order(self, order_id: str) -> FakeResponse:
        order = self.orders.get(order_id)
        if order is None:
            return build_reply("0003")
        return build_reply(
            "0000",
            orderId=order_id,
            storeId=MERCHANT["store_id"],
            transactionStatus=order.status,
            transactionAmount=order.amount,
            msisdn=order.account,
        )


def build_reply(code: str, **fields: object) -> FakeResponse:
    return build_json_response(
        {"responseCode": code, "responseDesc": RESPONSE_DESCRIPTIONS[code], **fields}
    )


def build_merchant_settings(server_url: str) -> dict[str, str]:
    return {"base_url": server_url + API_PATH, **MERCHANT}
