from concurrent.futures import ThreadPoolExecutor

import pytest
from structlog.testing import capture_logs

from belltower import jobs
from belltower.app import create_app
from belltower.services.events.event_completion import complete_event
from belltower.services.registration.seats import lock_event
from dev.databases import replace_database_name
from tests.support.assertions import assert_seat_invariants
from tests.support.scans import get_event_time


@pytest.fixture
def complete_events_at(app, time_machine, event):
    def run_completion(minute):
        time_machine.move_to(get_event_time(event, minute).timestamp(), tick=False)
        jobs.run_job(app, jobs.complete_ended_events)

    return run_completion


@pytest.mark.parametrize(("minute", "expected_status"), [(60, "published"), (61, "completed")])
def test_event_completes_after_its_last_session(
    store, event, complete_events_at, minute, expected_status
):
    complete_events_at(minute)

    assert store.reload(event).status == expected_status


def test_completion_gives_every_registration_a_final_status(
    factory, store, event, complete_events_at
):
    store.update(event, capacity=2)
    registrations = [
        factory.create_registration(event, status=status) for status in ("checked_in", None, None)
    ]

    complete_events_at(61)

    statuses = [store.reload(registration).status for registration in registrations]
    assert statuses == ["checked_in", "no_show", "cancelled"]
    assert_seat_invariants(store, event.id)


@pytest.mark.parametrize("status", ["draft", "cancelled"])
def test_only_published_events_complete(store, event, complete_events_at, status):
    store.update(event, status=status)

    complete_events_at(61)

    assert store.reload(event).status == status


def test_events_of_every_school_complete(other_factory, store, event, complete_events_at):
    session = other_factory.build_session(day=event.start_at.date())
    other_event = other_factory.create_event([session])

    complete_events_at(61)

    assert {store.reload(event).status, store.reload(other_event).status} == {"completed"}


def test_event_locked_by_another_worker_is_skipped(factory, store, event, complete_events_at):
    with factory.begin_transaction(), ThreadPoolExecutor(1) as executor, capture_logs() as logs:
        lock_event(event.id)
        executor.submit(complete_events_at, 61).result()

    assert (store.reload(event).status, logs) == ("published", [])


def test_failing_event_does_not_block_the_next(
    factory, store, monkeypatch, event, complete_events_at
):
    later_event = factory.create_event([factory.build_session(end="11:10", day=event.start_at)])

    def complete_or_fail(event_id):
        if event_id == event.id:
            raise RuntimeError(f"event_id={event_id} cannot be completed")
        complete_event(event_id)

    monkeypatch.setattr(jobs, "complete_event", complete_or_fail)

    complete_events_at(90)

    assert store.reload(later_event).status == "completed"


@pytest.mark.parametrize("job", jobs.JOB_INTERVALS)
def test_job_runs_without_a_request(app, job):
    with capture_logs() as logs:
        jobs.run_job(app, job)

    assert logs == []


@pytest.mark.parametrize("job", jobs.JOB_INTERVALS)
def test_unreachable_database_is_logged_and_not_raised(settings, push_sender, job):
    database_url = replace_database_name(settings.database_url, "belltower_test_missing")
    app = create_app(settings.model_copy(update={"database_url": database_url}), push_sender)

    with capture_logs() as logs:
        jobs.run_job(app, job)

    assert [entry["event"] for entry in logs] == ["job_failed"]


def test_every_job_first_runs_at_startup(app, event):
    scheduled_jobs = jobs.build_scheduler(app).get_jobs()

    assert {job.args[1]: job.next_run_time for job in scheduled_jobs} == dict.fromkeys(
        jobs.JOB_INTERVALS, get_event_time(event, 50)
    )
