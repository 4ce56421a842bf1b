from procrastinate.contrib.django import app
from procrastinate.jobs import Status

from core.rate_limits import delete_expired_counters

STALLED_WORKER_SECONDS = 10 * 60


@app.periodic(cron="*/10 * * * *")
@app.task
def prune_rate_limit_counters(timestamp: int) -> None:
    delete_expired_counters()


@app.periodic(cron="*/10 * * * *")
@app.task
async def delete_stalled_jobs(timestamp: int) -> None:
    """Delete the jobs of killed workers. Periodic tasks redo their work from the database rows."""
    stalled_jobs = await app.job_manager.get_stalled_jobs(
        seconds_since_heartbeat=STALLED_WORKER_SECONDS
    )
    for job in stalled_jobs:
        await app.job_manager.finish_job(job, status=Status.FAILED, delete_job=True)
