from dataclasses import dataclass
from uuid import UUID

from belltower.push import PushSender


@dataclass(frozen=True)
class RecordedPush:
    user_id: UUID
    title: str
    body: str


class FakePushSender:
    """Records every call, and forwards it to `delegate`."""

    def __init__(self, delegate: PushSender) -> None:
        self.delegate = delegate
        self.tokens: list[str] = []
        self.pushes: list[RecordedPush] = []

    def register(self, token: str) -> None:
        self.tokens.append(token)
        self.delegate.register(token)

    def send(self, user_id: UUID, title: str, body: str) -> None:
        self.pushes.append(RecordedPush(user_id, title, body))
        self.delegate.send(user_id, title, body)

    def flush(self) -> None:
        self.delegate.flush()
