"""Receives the broadcasts of all server processes."""

import time
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import UUID

import gevent
import psycopg
import structlog
from gevent.event import Event

from belltower.database import CONNECT_TIMEOUT_SECONDS
from belltower.realtime.broadcasts import BROADCAST_CHANNEL, Topic, parse_broadcast

LISTENER_APPLICATION_NAME = "belltower-listener"
RECONNECT_DELAY_SECONDS = 0.5
CHECK_INTERVAL_SECONDS = 30
TCP_TIMEOUT_MS = 10_000

logger = structlog.get_logger()


@dataclass
class BroadcastListener:
    """Holds one LISTEN connection. Any failure, in a callback too, ends in `catch_up`."""

    database_url: str
    handle_broadcast: Callable[[Topic, set[UUID]], None]
    # Runs once listening has resumed, since PostgreSQL keeps no broadcast for an absent listener.
    catch_up: Callable[[], None]
    run_periodic_check: Callable[[], None]
    _first_attempt_ended: Event = field(default_factory=Event)
    _is_started: bool = False

    def ensure_started(self) -> None:
        """Return once every later broadcast will be either received or caught up on."""
        if not self._is_started:
            self._is_started = True
            gevent.spawn(self._listen_forever)
        self._first_attempt_ended.wait()

    def _listen_forever(self) -> None:
        while True:
            try:
                with self._connect() as connection:
                    connection.execute(f"LISTEN {BROADCAST_CHANNEL}")
                    if self._first_attempt_ended.is_set():
                        self.catch_up()
                    self._first_attempt_ended.set()
                    self._receive_broadcasts(connection)
            except Exception as error:
                logger.warning("broadcast_listener_failed", error_class=type(error).__name__)
            self._first_attempt_ended.set()
            gevent.sleep(RECONNECT_DELAY_SECONDS)

    def _connect(self) -> psycopg.Connection:
        return psycopg.connect(
            self.database_url.replace("postgresql+psycopg://", "postgresql://", 1),
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            tcp_user_timeout=TCP_TIMEOUT_MS,
        )

    def _receive_broadcasts(self, connection: psycopg.Connection) -> None:
        check_time = time.monotonic() + CHECK_INTERVAL_SECONDS
        while True:
            # Broadcasts that arrived together are merged, so a backlog costs one delivery.
            ids_by_topic: defaultdict[Topic, set[UUID]] = defaultdict(set)
            timeout_seconds = max(check_time - time.monotonic(), 0)
            for notification in connection.notifies(timeout=timeout_seconds, stop_after=1):
                topic, ids = parse_broadcast(notification.payload)
                ids_by_topic[topic].update(ids)
            for topic, merged_ids in ids_by_topic.items():
                self.handle_broadcast(topic, merged_ids)
            if time.monotonic() >= check_time:
                # A connection that only listens would never notice a lost network path.
                connection.execute("SELECT 1")
                self.run_periodic_check()
                check_time = time.monotonic() + CHECK_INTERVAL_SECONDS
