import json
import logging

import pytest

from dev.fake_easypaisa import build_reply
from dev.fake_http_server import FakeResponse, build_json_response
from payments.models import Payment
from payments.tests.support import (
    ACCOUNT,
    MASKED_ACCOUNT,
    PAID,
    PENDING,
    build_failure,
    create_payment,
    get_result,
    process_payment,
)

UNUSABLE_REPLIES = {
    "html": FakeResponse(f"<html>Error for {ACCOUNT}</html>".encode()),
    "empty": FakeResponse(),
    "invalid-utf-8": FakeResponse(b'{"responseCode": "\xff"}'),
    "array": build_json_response([]),
    "no-code": build_json_response({"transactionStatus": "PAID"}),
    "invalid-code": build_json_response({"responseCode": ACCOUNT}),
    "success-code-only": build_reply("0000"),
    "system-error": build_reply("0001"),
    "unknown-order": build_reply("0003"),
    "bad-gateway": FakeResponse(status=502),
}


def build_paid_handler(**overrides):
    def handle_request(request):
        order_id = json.loads(request.body)["orderId"]
        fields = {"orderId": order_id, "transactionStatus": "PAID", "transactionAmount": "300.00"}
        return build_reply("0000", **{**fields, **overrides})

    return handle_request


@pytest.mark.parametrize(
    ("outcome", "expected_result"),
    [
        ("paid", PAID),
        ("low_balance", build_failure("low_balance")),
        ("no_account", build_failure("no_account")),
        ("failed", build_failure("declined")),
        ("reversed", build_failure("reversed")),
        ("paid_late", PENDING),
    ],
)
def test_reports_the_provider_outcome(fake_easypaisa, outcome, expected_result):
    fake_easypaisa.set_outcome(outcome)

    assert get_result(process_payment()) == expected_result


@pytest.fixture
def provider_requests(replace_provider):
    requests = []

    def record_request(request):
        requests.append(request)
        return build_reply("0000")

    replace_provider(record_request)
    return requests


def test_sends_base64_credentials_without_a_scheme(provider_requests):
    process_payment()

    credentials = {request.headers["Credentials"] for request in provider_requests}
    assert credentials == {"ZmFrZS1tZXJjaGFudDpmYWtlLXBhc3N3b3Jk"}


def test_sends_the_initiation_in_the_provider_format(provider_requests):
    ref = process_payment()

    initiation, _ = provider_requests
    assert json.loads(initiation.body) == {
        "orderId": ref,
        "storeId": "12345",
        "transactionAmount": "300.00",
        "transactionType": "MA",
        "mobileAccountNo": ACCOUNT,
        "emailAddress": "payments@example.com",
    }


def test_sends_the_inquiry_in_the_provider_format(provider_requests):
    ref = process_payment()

    _, inquiry = provider_requests
    assert json.loads(inquiry.body) == {
        "orderId": ref,
        "storeId": "12345",
        "accountNum": "987654321",
    }


@pytest.mark.parametrize(
    ("status", "expected_result"),
    [
        ("FAILED", build_failure("declined")),
        ("BLOCKED", build_failure("declined")),
        ("EXPIRED", build_failure("expired")),
        ("PENDING", PENDING),
        ("UNDOCUMENTED", PENDING),
    ],
)
def test_code_0000_does_not_mean_paid(replace_provider, status, expected_result):
    replace_provider(build_paid_handler(transactionStatus=status))

    assert get_result(process_payment()) == expected_result


@pytest.mark.parametrize("amount", ["300.00", "300", 300, 300.0])
def test_accepts_the_amount_as_a_string_or_a_number(replace_provider, amount):
    replace_provider(build_paid_handler(transactionAmount=amount))

    assert get_result(process_payment()) == PAID


def test_paid_inquiry_for_another_amount_is_a_failure(replace_provider):
    replace_provider(build_paid_handler(transactionAmount="3.00"))

    assert get_result(process_payment()) == build_failure("amount_mismatch")


@pytest.mark.parametrize(
    "overrides", [{"orderId": "OTHER"}, {"transactionAmount": None}, {"transactionAmount": "NaN"}]
)
def test_ignores_a_paid_inquiry_without_this_order_and_an_amount(replace_provider, overrides):
    replace_provider(build_paid_handler(**overrides))

    assert get_result(process_payment()) == PENDING


@pytest.mark.parametrize("reply", UNUSABLE_REPLIES)
def test_unusable_replies_leave_the_payment_pending(replace_provider, reconcile_after, reply):
    replace_provider(lambda request: UNUSABLE_REPLIES[reply])
    ref = process_payment()

    reconcile_after(seconds=5)

    assert get_result(ref) == PENDING


def test_inquiry_confirms_a_payment_after_a_malformed_reply(replace_provider, reconcile_after):
    replace_provider(lambda request: UNUSABLE_REPLIES["html"])
    ref = process_payment()

    replace_provider(build_paid_handler())
    reconcile_after(seconds=5)

    assert get_result(ref) == PAID


def test_initiation_timeout_leaves_the_payment_pending(fake_easypaisa, settings):
    settings.EASYPAISA_INITIATE_TIMEOUT_SECONDS = 0.1
    fake_easypaisa.set_outcome("never_answers")

    assert get_result(process_payment()) == PENDING


def test_rejected_credentials_fail_the_payment(settings):
    settings.EASYPAISA_MERCHANT = {**settings.EASYPAISA_MERCHANT, "password": "wrong"}

    assert get_result(process_payment()) == build_failure("unavailable")


def test_logs_rejected_credentials(settings, caplog):
    settings.EASYPAISA_MERCHANT = {**settings.EASYPAISA_MERCHANT, "password": "wrong"}

    process_payment()

    assert "0010 (invalid credentials)" in caplog.text


def test_masks_the_account_of_an_initiated_payment():
    process_payment()

    assert Payment.objects.get().account == MASKED_ACCOUNT


def test_masks_the_account_of_a_payment_that_was_never_initiated(reconcile_after):
    create_payment()

    reconcile_after(minutes=10)

    assert Payment.objects.get().account == MASKED_ACCOUNT


@pytest.mark.parametrize("reply", ["html", "invalid-code"])
def test_logs_neither_the_account_nor_the_ref(replace_provider, reconcile_after, caplog, reply):
    caplog.set_level(logging.DEBUG)
    replace_provider(lambda request: UNUSABLE_REPLIES[reply])

    ref = process_payment()
    reconcile_after(minutes=3)

    assert "unknown outcome" in caplog.text
    assert ACCOUNT not in caplog.text
    assert ref not in caplog.text
