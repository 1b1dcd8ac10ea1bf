import subprocess
import sys
from datetime import date

import pytest
from sqlalchemy import select, text

from belltower.models.registration import Registration
from dev.processes import build_server_environment, wait_until
from tests.faults.rush import Rush

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def start_worker(settings):
    workers = []

    def start_process():
        command = [sys.executable, "-c", "from belltower.cli import main; main()", "run-worker"]
        workers.append(subprocess.Popen(command, env=build_server_environment(settings)))
        return workers[-1]

    yield start_process
    for worker in workers:
        worker.kill()
        worker.wait()


def count_lock_waits(engine):
    with engine.connect() as connection:
        return connection.scalar(COUNT_LOCK_WAITS)


def test_server_killed_during_a_rush_loses_nothing(factory, start_server):
    rush = Rush(factory, [start_server(), start_server()])

    rush.run_with_fault(rush.servers[0].kill_processes)

    rush.assert_nothing_is_lost()


def test_job_of_a_killed_worker_is_finished_by_the_next(factory, store, engine, start_worker):
    event = factory.create_event([factory.build_session(day=date(2020, 1, 6))])
    registrations = [factory.create_registration(event) for _ in range(3)]
    with engine.connect() as blocker:
        # The row lock stops the worker in the middle of its transaction.
        blocker.execute(select(Registration).filter_by(id=registrations[-1].id).with_for_update())
        worker = start_worker()
        wait_until(lambda: count_lock_waits(engine))
        worker.kill()
    assert store.reload(event).status == "published"

    start_worker()

    wait_until(lambda: store.reload(event).status == "completed")
    assert {store.reload(registration).status for registration in registrations} == {"no_show"}
