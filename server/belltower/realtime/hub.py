"""The open sockets of this process. No method yields, so greenlets need no lock."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from belltower.realtime.connection import CloseCode, Connection


@dataclass(eq=False, slots=True)
class Subscription:
    connection: Connection
    channel_id: UUID
    delivered_sequence: int


class SocketHub:
    def __init__(self) -> None:
        self._connections_by_user_id: dict[UUID, set[Connection]] = {}
        self._subscriptions_by_channel_id: dict[UUID, set[Subscription]] = {}
        self._subscription_by_connection: dict[Connection, Subscription] = {}
        self._is_shutting_down = False

    @property
    def has_connections(self) -> bool:
        return bool(self._connections_by_user_id)

    def add_connection(self, connection: Connection) -> None:
        self._connections_by_user_id.setdefault(connection.identity.user_id, set()).add(connection)
        if self._is_shutting_down:
            connection.close(CloseCode.GOING_AWAY)

    def remove_connection(self, connection: Connection) -> None:
        self.leave_channel(connection)
        user_id = connection.identity.user_id
        self._connections_by_user_id[user_id].remove(connection)
        if not self._connections_by_user_id[user_id]:
            del self._connections_by_user_id[user_id]

    def get_user_connections(self, user_id: UUID) -> Iterable[Connection]:
        return self._connections_by_user_id.get(user_id, ())

    def list_connections(self) -> list[Connection]:
        return [item for items in self._connections_by_user_id.values() for item in items]

    def join_channel(self, connection: Connection, channel_id: UUID, sequence: int) -> Subscription:
        """Replace the connection's subscription with one that starts after `sequence`."""
        self.leave_channel(connection)
        subscription = Subscription(connection, channel_id, sequence)
        self._subscription_by_connection[connection] = subscription
        self._subscriptions_by_channel_id.setdefault(channel_id, set()).add(subscription)
        return subscription

    def leave_channel(self, connection: Connection) -> None:
        subscription = self._subscription_by_connection.pop(connection, None)
        if subscription is None:
            return
        self._subscriptions_by_channel_id[subscription.channel_id].remove(subscription)
        if not self._subscriptions_by_channel_id[subscription.channel_id]:
            del self._subscriptions_by_channel_id[subscription.channel_id]

    def get_subscription(self, connection: Connection) -> Subscription | None:
        return self._subscription_by_connection.get(connection)

    def list_subscriptions(self, channel_id: UUID) -> list[Subscription]:
        return list(self._subscriptions_by_channel_id.get(channel_id, ()))

    def list_joined_channel_ids(self) -> list[UUID]:
        return list(self._subscriptions_by_channel_id)

    def shut_down(self) -> None:
        self._is_shutting_down = True
        for connection in self.list_connections():
            connection.close(CloseCode.GOING_AWAY)


hub = SocketHub()
