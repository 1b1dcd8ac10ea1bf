"""Conditions that an event must meet to be saved or published."""

from collections.abc import Collection, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belltower.clock import get_day_bounds
from belltower.database import db_session
from belltower.errors import ConflictError, InvalidInputError, NotFoundError
from belltower.models.enums import Role
from belltower.models.event import Event, EventStatus
from belltower.models.registration import IS_ACTIVE_REGISTRATION, Registration
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.schemas.event_editing import EventSessionInput


def require_editable_event(event: Event) -> None:
    if event.status in (EventStatus.CANCELLED, EventStatus.COMPLETED):
        raise ConflictError(
            "event_final", f"event_id={event.id} has the final status={event.status}"
        )


def require_complete_event(event: Event) -> None:
    values_by_field = {
        "categoryId": event.category_id,
        "venueId": event.venue_id,
        "audienceRoles": event.audience_roles,
        "sessions": event.start_at,
        "capacity": event.capacity,
    }
    if missing_fields := [name for name, value in values_by_field.items() if not value]:
        error = ConflictError(
            "event_incomplete",
            f"event_id={event.id} cannot be published without {', '.join(missing_fields)}",
            event_id=event.id,
            missing_fields=missing_fields,
        )
        error.fields = dict.fromkeys(missing_fields, "required in a published event")
        raise error


def require_existing_venues(venue_ids: Collection[UUID]) -> None:
    found_ids = db_session.scalars(select(Venue.id).where(Venue.id.in_(venue_ids)))
    if unknown_ids := set(venue_ids) - set(found_ids):
        raise NotFoundError(Venue.__name__, unknown_ids.pop())


def require_single_date(sessions: Sequence[EventSessionInput], zone: ZoneInfo) -> None:
    if not sessions:
        return
    event_date = sessions[0].start_at.astimezone(zone).date()
    day_start, day_end = get_day_bounds(event_date, zone)
    problem = f"all sessions must lie on date={event_date} in timezone={zone.key}"
    for index, session in enumerate(sessions):
        if not day_start <= session.start_at < day_end:
            raise InvalidInputError({f"sessions.{index}.startAt": problem})
        if session.end_at > day_end:
            raise InvalidInputError({f"sessions.{index}.endAt": problem})


def require_ordered_registration_window(event: Event) -> None:
    opens_at, closes_at = event.registration_opens_at, event.registration_closes_at
    if opens_at is not None and closes_at is not None and closes_at <= opens_at:
        raise InvalidInputError({"registrationClosesAt": "must be after registrationOpensAt"})


def require_capacity_for_taken_seats(event: Event, capacity: int | None) -> None:
    if capacity is not None and capacity < event.taken_seat_count:
        raise ConflictError(
            "capacity_below_registered",
            f"capacity={capacity} is below registered_count={event.taken_seat_count}"
            f" for event_id={event.id}",
            registered_count=event.taken_seat_count,
        )


def require_registered_roles_in_audience(event: Event, audience_roles: Collection[Role]) -> None:
    registered_roles = db_session.scalars(
        select(User.role)
        .join(Registration, Registration.user_id == User.id)
        .where(
            Registration.event_id == event.id,
            IS_ACTIVE_REGISTRATION,
            User.role.in_(set(event.audience_roles) - set(audience_roles)),
        )
        .distinct()
        .order_by(User.role)
    ).all()
    if registered_roles:
        raise ConflictError(
            "audience_role_in_use",
            f"roles={','.join(registered_roles)} have registrations for event_id={event.id}",
            roles=registered_roles,
        )
