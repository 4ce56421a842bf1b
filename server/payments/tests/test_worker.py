"""Runs real worker processes against the test database and the fake provider."""

import os
import subprocess

import pytest
from asgiref.sync import async_to_sync
from django.db import connection
from procrastinate.contrib.django.models import ProcrastinateJob

from core.tasks import delete_stalled_jobs
from dev.databases import replace_database_name
from payments.tests.support import PAID, PENDING, create_payment, get_result
from tests.support import MANAGE_COMMAND, run_concurrently, wait_until

pytestmark = pytest.mark.django_db(transaction=True)

# More than the 32 threads of Python's largest default thread pool.
SLOW_PAYMENT_COUNT = 40


@pytest.fixture
def start_worker(settings, fake_easypaisa):
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": replace_database_name(
            settings.DATABASE_URL, connection.settings_dict["NAME"]
        ),
        "FAKE_SERVICES_PORT": str(settings.FAKE_SERVICES_PORT),
    }
    workers = []

    def start_worker():
        worker = subprocess.Popen([*MANAGE_COMMAND, "procrastinate", "worker"], env=environment)
        workers.append(worker)
        return worker

    yield start_worker
    for worker in workers:
        kill_worker(worker)


@pytest.fixture
def interrupted_ref(fake_easypaisa, start_worker):
    """The ref of a payment whose worker was killed during the provider call."""
    fake_easypaisa.set_outcome("never_answers")
    worker = start_worker()
    ref = create_payment()
    wait_until(lambda: ref in fake_easypaisa.orders)
    kill_worker(worker)
    return ref


def kill_worker(worker):
    worker.kill()
    worker.wait()


def test_20_concurrent_posts_with_one_key_make_one_provider_call(fake_easypaisa, start_worker):
    start_worker()
    start_worker()

    refs = run_concurrently(lambda: create_payment(idempotency_key="key"), thread_count=20)
    wait_until(lambda: get_result(refs[0]) == PAID)

    assert len(set(refs)) == 1
    assert fake_easypaisa.initiation_count == 1


def test_new_worker_confirms_an_interrupted_payment_without_a_second_initiation(
    fake_easypaisa, start_worker, interrupted_ref
):
    fake_easypaisa.orders[interrupted_ref].status = "PAID"

    start_worker()
    wait_until(lambda: get_result(interrupted_ref) == PAID)

    assert fake_easypaisa.initiation_count == 1


@pytest.mark.usefixtures("interrupted_ref")
def test_deletes_the_job_of_a_killed_worker(monkeypatch):
    running_jobs = ProcrastinateJob.objects.filter(status="doing")
    assert running_jobs.exists()
    monkeypatch.setattr("core.tasks.STALLED_WORKER_SECONDS", 0)

    async_to_sync(delete_stalled_jobs.func)(timestamp=0)

    assert not running_jobs.exists()


def test_slow_provider_calls_do_not_block_another_payment(fake_easypaisa, start_worker, settings):
    settings.RATE_LIMITS = {scope: [] for scope in settings.RATE_LIMITS}
    fake_easypaisa.set_outcome("never_answers")
    start_worker()
    slow_refs = [create_payment() for _ in range(SLOW_PAYMENT_COUNT)]
    wait_until(lambda: len(fake_easypaisa.orders) == SLOW_PAYMENT_COUNT)

    fake_easypaisa.set_outcome("paid")
    ref = create_payment()
    wait_until(lambda: get_result(ref) == PAID)

    assert [get_result(slow_ref) for slow_ref in slow_refs] == [PENDING] * SLOW_PAYMENT_COUNT
