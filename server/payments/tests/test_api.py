import re

import pytest
from django.db import OperationalError, connection
from procrastinate.contrib.django.models import ProcrastinateJob

from config.settings.base import RATE_LIMITS
from dev.fake_easypaisa import MERCHANT
from payments.models import Payment
from payments.tests.support import (
    ACCOUNT,
    PENDING,
    create_payment,
    get_result,
    post_payment,
    run_queued_jobs,
)
from tests.support import build_failing_query, get_error

UUID_KEY = "8f14e45f-ceea-467f-9a36-dedd4bea2543"
UNAVAILABLE_SETTINGS = [
    ("EASYPAISA_ENABLED", False),
    ("EASYPAISA_MERCHANT", {**MERCHANT, "password": ""}),
]


def find_payment(client, idempotency_key):
    return client.get("/pay/easypaisa", headers={"Idempotency-Key": idempotency_key})


def test_price_comes_from_the_settings(client, settings):
    settings.REMOVE_ADS_PRICE_PKR = 450

    expected_price = {"amount": 450, "currency": "PKR", "easypaisaAvailable": True}
    assert client.get("/pay/price").json() == expected_price


def test_post_returns_a_pending_payment_without_calling_the_provider(fake_easypaisa):
    response = post_payment()

    assert response.json() == {"ref": Payment.objects.get().ref, "status": "pending"}
    assert fake_easypaisa.initiation_count == 0


def test_each_post_without_a_key_gets_its_own_ref():
    assert create_payment() != create_payment()


def test_ref_has_20_letters_and_digits():
    assert re.fullmatch("[0-9A-Z]{20}", create_payment())


def test_job_arguments_hold_only_the_payment_id():
    create_payment()

    assert ProcrastinateJob.objects.get().args == {"payment_id": Payment.objects.get().pk}


def test_statement_text_that_postgresql_logs_holds_no_parameter():
    with connection.cursor() as cursor:
        cursor.execute("SELECT current_query(), %s", [ACCOUNT])
        statement, _ = cursor.fetchone()

    assert ACCOUNT not in statement


def test_database_error_is_not_reported_as_a_refusal():
    with connection.execute_wrapper(build_failing_query(OperationalError())):
        response = post_payment()

    assert get_error(response) == (503, "server_error")


@pytest.mark.parametrize("amount", [1, 299, 301])
def test_refuses_an_amount_other_than_the_price(amount):
    assert get_error(post_payment(amount=amount)) == (400, "price_mismatch")


def test_refusal_stores_no_payment_and_no_job():
    post_payment(amount=1)

    assert (Payment.objects.count(), ProcrastinateJob.objects.count()) == (0, 0)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("currency", "USD"),
        ("amount", 300.5),
        ("amount", -300),
        ("amount", 10**30),
        ("account", "0300123456"),
        ("account", "04001234567"),
    ],
)
def test_names_the_invalid_field(field, value):
    response = post_payment(**{field: value})

    assert response.status_code == 400
    assert list(response.json()["details"]) == [field]


def test_refuses_an_overlong_idempotency_key():
    assert list(post_payment(idempotency_key="k" * 129).json()["details"]) == ["Idempotency-Key"]


def test_repeated_post_returns_the_same_payment_with_its_current_status():
    ref = create_payment(idempotency_key="key")
    run_queued_jobs()

    assert post_payment(idempotency_key="key").json() == {"ref": ref, "status": "paid"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("REMOVE_ADS_PRICE_PKR", 500),
        ("EASYPAISA_ENABLED", False),
        ("RATE_LIMITS", {scope: ["0/day"] for scope in RATE_LIMITS}),
    ],
)
def test_repeated_post_succeeds_when_a_new_one_would_be_refused(settings, name, value):
    ref = create_payment(idempotency_key="key")

    setattr(settings, name, value)

    assert create_payment(idempotency_key="key") == ref


@pytest.mark.parametrize("fields", [{"account": "03119876543"}, {"amount": 1}])
def test_refuses_a_key_that_was_used_for_another_request(fields):
    create_payment(idempotency_key="key")

    assert get_error(post_payment(idempotency_key="key", **fields)) == (409, "idempotency_conflict")


def test_finds_a_payment_by_its_idempotency_key(client):
    ref = create_payment(idempotency_key=UUID_KEY)

    assert find_payment(client, UUID_KEY).json() == {"ref": ref, "status": "pending"}


def test_lookup_of_an_unknown_key_starts_no_payment(client):
    assert get_error(find_payment(client, UUID_KEY)) == (404, "not_found")
    assert not Payment.objects.exists()


@pytest.mark.parametrize("key", ["", "key"])
def test_lookup_refuses_a_guessable_key(client, key):
    create_payment(idempotency_key=key)

    assert get_error(find_payment(client, key)) == (400, "invalid_request")


def test_lookup_is_never_cached(client):
    assert "no-store" in find_payment(client, UUID_KEY).headers["Cache-Control"]


@pytest.mark.parametrize(("name", "value"), UNAVAILABLE_SETTINGS)
def test_price_reports_that_easypaisa_is_unavailable(client, settings, name, value):
    setattr(settings, name, value)

    assert client.get("/pay/price").json()["easypaisaAvailable"] is False


@pytest.mark.parametrize(("name", "value"), UNAVAILABLE_SETTINGS)
def test_refuses_a_payment_while_easypaisa_is_unavailable(settings, name, value):
    setattr(settings, name, value)

    assert get_error(post_payment()) == (503, "unavailable")


@pytest.mark.usefixtures("frozen_time")
def test_limits_the_prompts_that_many_clients_send_to_one_account(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "payment_account": ["2/day"]}

    responses = [post_payment(client_address=f"192.0.2.{index}") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


@pytest.mark.usefixtures("frozen_time")
def test_limits_the_prompts_that_one_client_sends_to_many_accounts(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "payment_client": ["2/day"]}

    responses = [post_payment(account=f"0300000000{index}") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


@pytest.mark.parametrize("path", ["/pay/easypaisa", "/pay/easypaisa/UNKNOWN"])
def test_limits_status_requests(client, settings, path):
    settings.RATE_LIMITS = {"payment_status": ["0/minute"]}

    response = client.get(path, headers={"Idempotency-Key": UUID_KEY})

    assert get_error(response) == (429, "rate_limited")


def test_rate_limited_status_request_does_not_log_the_ref(settings, caplog):
    ref = create_payment()
    settings.RATE_LIMITS = {"payment_status": ["0/minute"]}

    get_result(ref)

    assert ref not in caplog.text


def test_rate_limited_response_says_when_to_retry(client, settings):
    settings.RATE_LIMITS = {"payment_status": ["0/minute"]}

    response = client.get("/pay/easypaisa/UNKNOWN")

    assert 0 < int(response.headers["Retry-After"]) <= 60


@pytest.mark.parametrize("ref", ["0" * 20, "%00", "رسید"])
def test_unknown_ref_is_not_found(client, ref):
    assert get_error(client.get(f"/pay/easypaisa/{ref}")) == (404, "not_found")


@pytest.mark.parametrize(
    "typed_ref",
    [
        "01abcdefgh23456789jk",
        "01AB-CDEF-GH23-4567-89JK",
        "OlAB CDEF GH23 4567 89JK ",
        "۰۱ABCDEFGH۲۳۴۵۶۷۸۹JK",
    ],
)
def test_finds_a_payment_by_a_retyped_receipt_code(typed_ref):
    create_payment()
    Payment.objects.update(ref="01ABCDEFGH23456789JK")

    assert get_result(typed_ref) == PENDING


def test_status_is_never_cached(client):
    response = client.get(f"/pay/easypaisa/{create_payment()}")

    assert "no-store" in response.headers["Cache-Control"]
