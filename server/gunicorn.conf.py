# Importing the application or psycopg here, or preloading, would run before gevent's patches and
# serialize every query.
import os
import resource
from typing import Any

MAX_CONNECTIONS_PER_WORKER = 10_000
SHUTDOWN_POLL_INTERVAL_SECONDS = 0.25

wsgi_app = "belltower.production:create_production_app()"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = MAX_CONNECTIONS_PER_WORKER
# The kernel then spreads connections evenly. Otherwise one worker can accept nearly all.
reuse_port = True
keepalive = 75
graceful_timeout = 10
# Every server of one system user would claim the same control socket path.
control_socket_disable = True


def on_starting(_server: object) -> None:
    """Raise the open-file limit, since every WebSocket holds a file descriptor."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    required_limit = min(2 * MAX_CONNECTIONS_PER_WORKER, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_limit), hard_limit))


def post_worker_init(worker: Any) -> None:
    """Close WebSockets with 1001 on SIGTERM. gunicorn would wait, then cut them off."""
    import gevent

    from belltower.realtime.hub import hub

    def close_sockets_on_shutdown() -> None:
        while worker.alive:
            gevent.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
        hub.shut_down()

    gevent.spawn(close_sockets_on_shutdown)
