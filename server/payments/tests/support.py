from asgiref.sync import async_to_sync
from django.db import connection
from procrastinate.contrib.django import app
from procrastinate.contrib.django.models import ProcrastinateJob
from rest_framework.test import APIClient

ACCOUNT = "03001234567"
MASKED_ACCOUNT = "03******567"
PENDING = {"status": "pending"}
PAID = {"status": "paid"}


def build_failure(reason):
    return {"status": "failed", "reason": reason}


def post_payment(*, idempotency_key=None, client_address="192.0.2.1", **fields):
    return APIClient().post(
        "/pay/easypaisa",
        {"account": ACCOUNT, "amount": 300, "currency": "PKR", **fields},
        headers={} if idempotency_key is None else {"Idempotency-Key": idempotency_key},
        REMOTE_ADDR=client_address,
    )


def create_payment(**options):
    return post_payment(**options).json()["ref"]


def get_result(ref):
    return APIClient().get(f"/pay/easypaisa/{ref}").json()


def run_queued_jobs():
    """Run the queued jobs inside the test's transaction, which a real worker cannot see."""
    jobs = list(ProcrastinateJob.objects.order_by("id"))
    delete_queued_jobs()
    for job in jobs:
        async_to_sync(app.tasks[job.task_name].func)(**job.args)


def delete_queued_jobs():
    with connection.cursor() as cursor:
        cursor.execute("DELETE FROM procrastinate_jobs")


def process_payment():
    ref = create_payment()
    run_queued_jobs()
    return ref
