import os
import shutil
import subprocess
import tempfile
from pathlib import Path

import pytest
from sqlalchemy import NullPool, create_engine

from belltower.app import create_app
from belltower.settings import Settings
from dev.databases import create_database
from dev.processes import find_free_port, run_server, wait_until
from tests.faults.rush import Rush
from tests.support.factory import Factory
from tests.support.store import Store


class DisposableCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.binary_directory = Path(subprocess.getoutput("pg_config --bindir"))
        # PostgreSQL refuses to run as root.
        self.user = "postgres" if os.geteuid() == 0 else None
        if self.user:
            shutil.chown(directory, self.user)
        self.run_command("initdb", "--username=postgres", "--auth=trust", "--no-sync")

    def run_command(self, name, *arguments):
        command = [self.binary_directory / name, "--pgdata", self.directory, *arguments]
        subprocess.run(command, check=True, user=self.user, cwd=self.directory)

    def start_server(self):
        options = f"-h 127.0.0.1 -p {self.port} -k ''"
        self.run_command("pg_ctl", "start", "--wait", "--log=server.log", "-o", options)

    def crash_server(self):
        self.run_command("pg_ctl", "stop", "--mode=immediate")


@pytest.fixture
def cluster():
    with tempfile.TemporaryDirectory() as directory:
        cluster = DisposableCluster(directory)
        cluster.start_server()
        yield cluster
        cluster.crash_server()


@pytest.fixture
def rush(cluster, push_sender):
    settings = Settings(
        database_url=f"postgresql://postgres@127.0.0.1:{cluster.port}/belltower",
        secret_key="s" * 32,
        public_url="https://api.school.example",
    )
    create_database(settings.database_url)
    store = Store(create_engine(settings.database_url, poolclass=NullPool))
    factory = Factory(create_app(settings, push_sender), store, "Northfield", "northfield.example")
    with run_server(settings, worker_count=2) as server:
        yield Rush(factory, [server])


def test_server_answers_503_and_recovers_when_postgresql_restarts(cluster, rush):
    def restart_cluster():
        cluster.crash_server()
        wait_until(lambda: 503 in rush.status_codes)
        cluster.start_server()

    rush.run_with_fault(restart_cluster)

    assert rush.status_codes <= {201, 409, 503}
    rush.assert_nothing_is_lost()
