from uuid import UUID

from flask import g

from belltower.realtime.broadcasts import broadcast_ids


class SocketPushSender:
    """Tells each connected device of a user to load its inbox."""

    def register(self, token: str) -> None:
        """A device is reached through its socket, so its token needs no enrolment."""

    def send(self, user_id: UUID, title: str, body: str) -> None:
        g.setdefault("push_recipient_ids", []).append(user_id)

    def flush(self) -> None:
        broadcast_ids("push", g.pop("push_recipient_ids", []))
