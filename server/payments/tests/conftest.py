from datetime import timedelta

import pytest
from django.utils import timezone

from dev.fake_easypaisa import build_merchant_settings
from payments import tasks
from payments.tests.support import delete_queued_jobs, run_queued_jobs


@pytest.fixture(autouse=True)
def prepare_payment_test(db, fake_easypaisa):
    # Django does not flush Procrastinate's unmanaged tables after a transactional test.
    delete_queued_jobs()


@pytest.fixture
def reconcile_after(time_machine):
    def reconcile_after(**duration):
        time_machine.move_to(timezone.now() + timedelta(**duration))
        tasks.reconcile_payments(timestamp=0)
        run_queued_jobs()

    return reconcile_after


@pytest.fixture
def replace_provider(settings, start_server):
    def replace_provider(handler):
        settings.EASYPAISA_MERCHANT = build_merchant_settings(start_server(handler).url)

    return replace_provider
