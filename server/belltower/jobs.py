"""The periodic jobs. Each is idempotent and skips locked rows, so several workers can run."""

import signal
from collections.abc import Callable
from datetime import UTC, timedelta

import structlog
from apscheduler.schedulers.blocking import BlockingScheduler
from flask import Flask

from belltower.clock import get_current_time
from belltower.database import begin_transaction
from belltower.services.accounts.credential_expiry import delete_expired_credentials
from belltower.services.accounts.deletion_reminders import remind_admins_of_deletion_requests
from belltower.services.events.event_completion import complete_event, list_ended_events
from belltower.services.rate_limits import delete_expired_counters

Job = Callable[[], None]

logger = structlog.get_logger()


def complete_ended_events() -> None:
    """Complete each event in its own transaction, so that one failure does not block the rest."""
    with begin_transaction():
        ended_events = list_ended_events()
    for school_id, event_id in ended_events:
        try:
            with begin_transaction(school_id):
                complete_event(event_id)
        except Exception:
            logger.exception("event_completion_failed", event_id=str(event_id))


JOB_INTERVALS: dict[Job, timedelta] = {
    complete_ended_events: timedelta(seconds=15),
    delete_expired_counters: timedelta(minutes=10),
    delete_expired_credentials: timedelta(hours=1),
    remind_admins_of_deletion_requests: timedelta(hours=1),
}


def run_job(app: Flask, job: Job) -> None:
    """Log a failure, such as a database outage, and leave the work to the next run."""
    with app.app_context():
        try:
            job()
        except Exception:
            logger.exception("job_failed", job=job.__name__)


def build_scheduler(app: Flask) -> BlockingScheduler:
    scheduler = BlockingScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    return scheduler


def run_worker(app: Flask) -> None:
    """Run every job now and then at its interval. On SIGINT or SIGTERM, finish running jobs."""
    scheduler = build_scheduler(app)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    logger.info("worker_started")
    try:
        scheduler.start()
    except KeyboardInterrupt:
        scheduler.shutdown()
