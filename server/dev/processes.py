"""Runs real server processes on loopback, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass

import psutil
import requests

from belltower.settings import Settings
from dev.databases import SERVER_DIRECTORY

POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class LiveServer:
    port: int
    process: subprocess.Popen[bytes]

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def list_workers(self) -> list[psutil.Process]:
        return psutil.Process(self.process.pid).children()

    def measure_worker_memory_bytes(self) -> list[int]:
        return [worker.memory_info().rss for worker in self.list_workers()]

    def kill_processes(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was false for timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_server_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
    }


def is_healthy(server_url: str) -> bool:
    try:
        return requests.get(f"{server_url}/health", timeout=5).ok
    except requests.RequestException:
        return False


@contextmanager
def run_server(
    settings: Settings, *gunicorn_arguments: str, worker_count: int = 1, port: int | None = None
) -> Iterator[LiveServer]:
    """Run gunicorn with the production configuration until the block ends."""
    port = port or find_free_port()
    arguments = ["--bind", f"127.0.0.1:{port}", "--workers", str(worker_count), *gunicorn_arguments]
    process = subprocess.Popen(
        [sys.executable, "-m", "gunicorn", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_server_environment(settings),
        stdout=subprocess.DEVNULL,
        start_new_session=True,
    )
    server = LiveServer(port, process)
    try:
        wait_until(lambda: is_healthy(server.url))
        yield server
    finally:
        server.kill_processes()
