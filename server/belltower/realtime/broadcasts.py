"""Messages to every server process, through PostgreSQL's NOTIFY."""

import json
from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import func, select

from belltower.database import connect_autocommit, run_after_commit

BROADCAST_CHANNEL = "belltower"
# A NOTIFY payload must be under 8,000 bytes, and an ID takes 36 of them in JSON.
MAX_IDS_PER_BROADCAST = 200


def broadcast_ids(topic: str, ids: Sequence[UUID]) -> None:
    with connect_autocommit() as connection:
        for start_index in range(0, len(ids), MAX_IDS_PER_BROADCAST):
            batch = ids[start_index : start_index + MAX_IDS_PER_BROADCAST]
            payload = json.dumps({"topic": topic, "ids": [row_id.hex for row_id in batch]})
            connection.execute(select(func.pg_notify(BROADCAST_CHANNEL, payload)))


def broadcast_revoked_sessions(auth_session_ids: Sequence[UUID]) -> None:
    run_after_commit(partial(broadcast_ids, "revoked_sessions", auth_session_ids))
