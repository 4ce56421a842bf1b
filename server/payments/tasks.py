"""Provider calls are coroutines, so a slow one occupies no thread and no database connection.

Procrastinate stores and logs task arguments, so a task takes only the payment's id.
"""

import logging

from asgiref.sync import sync_to_async
from django.conf import settings
from procrastinate.contrib.django import app

from payments import easypaisa, transitions
from payments.models import Payment, PaymentStatus

logger = logging.getLogger(__name__)

PROVIDER_QUEUE = "easypaisa"


@app.task(queue=PROVIDER_QUEUE)
async def initiate_payment(payment_id: int) -> None:
    payment = await Payment.objects.aget(pk=payment_id)
    account = await sync_to_async(transitions.claim_initiation)(payment_id)
    if account is None:
        return

    try:
        refusal_reason = await easypaisa.initiate_transaction(
            order_id=payment.ref, account=account, amount=payment.amount
        )
    except easypaisa.UnknownOutcomeError as error:
        logger.warning("%s has an unknown outcome after initiation: %s", payment, error)
        return

    if refusal_reason is None:
        await inquire_payment(payment_id)
    else:
        await sync_to_async(transitions.record_refusal)(payment_id, refusal_reason)


@app.task(queue=PROVIDER_QUEUE)
async def inquire_payment(payment_id: int) -> None:
    payment = await Payment.objects.aget(pk=payment_id)
    try:
        inquiry = await easypaisa.inquire_transaction(order_id=payment.ref)
    except easypaisa.UnknownOutcomeError as error:
        logger.warning("%s has no inquiry result: %s", payment, error)
        return

    if inquiry is not None:
        await sync_to_async(transitions.record_inquiry)(payment_id, inquiry)


# The sixth cron field is seconds.
@app.periodic(cron=f"* * * * * */{settings.PAYMENT_RECONCILE_INTERVAL_SECONDS}")
@app.task(queueing_lock="reconcile_payments")
def reconcile_payments(timestamp: int) -> None:
    """Queue the next step of each due payment, including those whose worker was killed."""
    due_payments = transitions.claim_due_payments()
    if not easypaisa.is_configured():
        return
    for payment in due_payments:
        if payment.initiated_at is not None:
            inquire_payment.defer(payment_id=payment.pk)
        elif payment.status == PaymentStatus.PENDING:
            initiate_payment.defer(payment_id=payment.pk)
