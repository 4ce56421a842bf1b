import pytest

from payments import tasks
from payments.models import Payment
from payments.tests.support import (
    PAID,
    build_failure,
    create_payment,
    delete_queued_jobs,
    get_result,
    process_payment,
    run_queued_jobs,
)


def test_pending_payment_times_out_after_three_minutes(fake_easypaisa, reconcile_after):
    fake_easypaisa.set_outcome("paid_late")
    ref = process_payment()

    reconcile_after(minutes=3)

    assert get_result(ref) == build_failure("timeout")


def test_late_paid_overrides_a_timeout(fake_easypaisa, reconcile_after):
    fake_easypaisa.set_outcome("paid_late")
    ref = process_payment()
    reconcile_after(minutes=3)
    reconcile_after(days=30)

    fake_easypaisa.set_outcome("paid")
    reconcile_after(days=1)

    assert get_result(ref) == PAID


def test_late_paid_overrides_a_refusal(fake_easypaisa, reconcile_after):
    fake_easypaisa.set_outcome("failed")
    ref = process_payment()

    fake_easypaisa.orders[ref].status = "PAID"
    reconcile_after(minutes=1)

    assert get_result(ref) == PAID


def test_failed_inquiry_keeps_the_specific_reason(fake_easypaisa, reconcile_after):
    fake_easypaisa.set_outcome("low_balance")
    ref = process_payment()

    reconcile_after(minutes=5)

    assert get_result(ref) == build_failure("low_balance")


@pytest.mark.parametrize("status", ["PENDING", "FAILED", "EXPIRED"])
def test_paid_payment_stays_paid(fake_easypaisa, reconcile_after, status):
    ref = process_payment()

    fake_easypaisa.orders[ref].status = status
    reconcile_after(minutes=5)

    assert get_result(ref) == PAID


def test_reversal_fails_a_paid_payment(fake_easypaisa, reconcile_after):
    ref = process_payment()
    reconcile_after(days=30)

    fake_easypaisa.set_outcome("reversed")
    reconcile_after(days=1)

    assert get_result(ref) == build_failure("reversed")


def test_reversal_fails_a_refusal_that_became_paid_on_its_last_check(
    fake_easypaisa, reconcile_after
):
    fake_easypaisa.set_outcome("failed")
    ref = process_payment()
    fake_easypaisa.orders[ref].status = "PAID"
    reconcile_after(days=2)

    fake_easypaisa.set_outcome("reversed")
    reconcile_after(days=1)

    assert get_result(ref) == build_failure("reversed")


def test_stale_paid_inquiry_does_not_undo_a_reversal(fake_easypaisa):
    fake_easypaisa.set_outcome("reversed")
    ref = process_payment()

    fake_easypaisa.orders[ref].status = "PAID"
    tasks.inquire_payment.defer(payment_id=Payment.objects.get().pk)
    run_queued_jobs()

    assert get_result(ref) == build_failure("reversed")


def test_reconciliation_reaches_every_payment_in_a_backlog(
    fake_easypaisa, reconcile_after, monkeypatch
):
    monkeypatch.setattr("payments.transitions.MAX_CHECKS_PER_RUN", 1)
    fake_easypaisa.set_outcome("paid_late")
    refs = [process_payment() for _ in range(3)]
    fake_easypaisa.orders[refs[1]].status = "PAID"

    for _ in refs:
        reconcile_after(seconds=5)

    assert get_result(refs[1]) == PAID


def test_reconciliation_ends_after_90_days(reconcile_after):
    process_payment()

    reconcile_after(days=90)

    assert Payment.objects.get().next_check_at is None


def test_reconciliation_continues_when_switched_off(fake_easypaisa, reconcile_after, settings):
    fake_easypaisa.set_outcome("paid_late")
    ref = process_payment()

    settings.EASYPAISA_ENABLED = False
    fake_easypaisa.set_outcome("paid")
    reconcile_after(seconds=5)

    assert get_result(ref) == PAID


def test_duplicate_job_does_not_call_the_provider_again(fake_easypaisa):
    fake_easypaisa.set_outcome("paid_late")
    process_payment()

    tasks.initiate_payment.defer(payment_id=Payment.objects.get().pk)
    run_queued_jobs()

    assert fake_easypaisa.initiation_count == 1


def test_reconciliation_initiates_a_payment_whose_job_was_lost(reconcile_after):
    ref = create_payment()
    delete_queued_jobs()

    reconcile_after(seconds=5)

    assert get_result(ref) == PAID


def test_does_not_prompt_the_customer_after_a_long_worker_outage(fake_easypaisa, reconcile_after):
    ref = create_payment()

    reconcile_after(minutes=10)

    assert get_result(ref) == build_failure("unavailable")
    assert fake_easypaisa.initiation_count == 0
