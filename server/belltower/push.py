from typing import Protocol
from uuid import UUID

from flask import current_app


class PushSender(Protocol):
    def register(self, token: str) -> None:
        """Enrol a device's push token with the delivery channel."""

    def send(self, user_id: UUID, title: str, body: str) -> None:
        """Push to every device of the user. Delivery may wait for `flush`."""

    def flush(self) -> None:
        """Deliver what `send` has buffered."""


def get_push_sender() -> PushSender:
    push_sender: PushSender = current_app.extensions["push_sender"]
    return push_sender
