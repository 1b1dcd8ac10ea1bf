"""Who may see an event. A hidden event is indistinguishable from one that does not exist."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, true

from belltower.errors import NotFoundError
from belltower.models.enums import Role
from belltower.models.event import Event, EventStatus
from belltower.models.user import User
from belltower.services.lookup import get_by_id


def build_visibility_condition(user: User) -> ColumnElement[bool]:
    return true() if user.is_staff else _build_audience_condition(user.role)


@cache
def _build_audience_condition(role: Role) -> ColumnElement[bool]:
    return (Event.status != EventStatus.DRAFT) & Event.audience_roles.contains([role])


def require_visible_event(user: User, event: Event) -> Event:
    is_in_audience = event.status is not EventStatus.DRAFT and user.role in event.audience_roles
    if not (user.is_staff or is_in_audience):
        raise NotFoundError(Event.__name__, event.id)
    return event


def get_visible_event(user: User, event_id: UUID) -> Event:
    return require_visible_event(user, get_by_id(Event, event_id))
