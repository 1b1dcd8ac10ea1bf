"""Identifies stored sessions for a client that sends its session list without IDs."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from belltower.schemas.event_editing import EventSessionInput
from belltower.services.events.event_sessions import SessionValues

SessionKey = tuple[str, str | None]


def fill_session_ids(
    inputs: Sequence[EventSessionInput], stored_sessions: Iterable[SessionValues]
) -> list[EventSessionInput]:
    """Match by title and host, and also by start time where several sessions share both.

    A list with any ID is returned unchanged: its entries without one are new sessions.
    """
    if any(session.id for session in inputs):
        return list(inputs)
    stored_by_key: dict[SessionKey, list[SessionValues]] = defaultdict(list)
    for stored in stored_sessions:
        stored_by_key[stored.title, stored.host_name].append(stored)
    input_counts = Counter((session.title, session.host_name) for session in inputs)

    def take_matching_id(session: EventSessionInput) -> UUID | None:
        key = (session.title, session.host_name)
        candidates = stored_by_key[key]
        is_unambiguous = len(candidates) == input_counts[key] == 1
        for candidate in candidates:
            if is_unambiguous or candidate.start_at == session.start_at:
                candidates.remove(candidate)
                return candidate.id
        return None

    return [session.model_copy(update={"id": take_matching_id(session)}) for session in inputs]
