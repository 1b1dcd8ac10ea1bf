"""Messages to every server process, through PostgreSQL's NOTIFY."""

import json
from collections.abc import Sequence
from functools import partial
from typing import Literal
from uuid import UUID

from sqlalchemy import Executable, func, select

from belltower.database import connect_autocommit, db_session, run_after_commit

BROADCAST_CHANNEL = "belltower"
# A NOTIFY payload must be under 8,000 bytes, and an ID takes 36 of them in JSON.
MAX_IDS_PER_BROADCAST = 200

# `push` and `refresh` carry user IDs.
Topic = Literal["changed_channels", "push", "refresh", "revoked_sessions"]


def broadcast_ids(topic: Topic, ids: Sequence[UUID]) -> None:
    """Send at once, outside the current transaction."""
    if not ids:
        return
    with connect_autocommit() as connection:
        for statement in _build_notify_statements(topic, ids):
            connection.execute(statement)


def broadcast_ids_on_commit(topic: Topic, ids: Sequence[UUID]) -> None:
    """Send as part of the commit, so that a crash cannot separate the write from its broadcast."""
    for statement in _build_notify_statements(topic, ids):
        db_session.connection().execute(statement)


def broadcast_revoked_sessions(auth_session_ids: Sequence[UUID]) -> None:
    run_after_commit(partial(broadcast_ids, "revoked_sessions", auth_session_ids))


def parse_broadcast(payload: str) -> tuple[Topic, list[UUID]]:
    broadcast = json.loads(payload)
    return broadcast["topic"], [UUID(row_id) for row_id in broadcast["ids"]]


def _build_notify_statements(topic: Topic, ids: Sequence[UUID]) -> list[Executable]:
    statements: list[Executable] = []
    for start_index in range(0, len(ids), MAX_IDS_PER_BROADCAST):
        batch = ids[start_index : start_index + MAX_IDS_PER_BROADCAST]
        payload = json.dumps({"topic": topic, "ids": [row_id.hex for row_id in batch]})
        statements.append(select(func.pg_notify(BROADCAST_CHANNEL, payload)))
    return statements
