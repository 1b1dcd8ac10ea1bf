"""Runs the worker with the development settings."""

from belltower.jobs import run_worker
from dev.app import create_development_app

if __name__ == "__main__":
    run_worker(create_development_app())
