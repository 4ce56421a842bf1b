import pytest

from payments.tests.support import delete_queued_jobs


@pytest.fixture(autouse=True)
def prepare_payment_test(db, fake_easypaisa):
    # Django does not flush Procrastinate's unmanaged tables after a transactional test.
    delete_queued_jobs()
