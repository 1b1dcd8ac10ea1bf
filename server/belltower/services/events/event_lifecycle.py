"""Publishing, cancelling and deleting events."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update

from belltower.database import db_session
from belltower.errors import ConflictError, NotFoundError
from belltower.models.enums import NotificationKind
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.registration import IS_ACTIVE_REGISTRATION, Registration, RegistrationStatus
from belltower.models.user import User
from belltower.schemas.events import EventDetail, EventPage
from belltower.services.certification.certificate_revocation import revoke_ineligible_certificates
from belltower.services.events.event_overview import summarize_events
from belltower.services.events.event_queries import get_event_detail
from belltower.services.events.event_rules import require_complete_event, require_editable_event
from belltower.services.images import delete_unused_image
from belltower.services.notification.notifications import list_registrant_ids, notify_users
from belltower.services.registration.seats import lock_event


def publish_event(user: User, event_id: UUID) -> EventDetail:
    _publish_locked_event(lock_event(event_id))
    return get_event_detail(user, event_id)


def publish_events(event_ids: Collection[UUID]) -> EventPage:
    """Publish all of the events, or none if one of them is refused."""
    events = db_session.scalars(
        select(Event)
        .where(Event.id.in_(event_ids))
        .order_by(Event.id)
        .with_for_update(key_share=True)
    ).all()
    if unknown_ids := set(event_ids) - {event.id for event in events}:
        raise NotFoundError(Event.__name__, unknown_ids.pop())
    for event in events:
        _publish_locked_event(event)
    return summarize_events(event_ids)


def cancel_event(user: User, event_id: UUID, reason: str) -> EventDetail:
    """Cancel a published event and its registrations. Cancelling it again changes nothing."""
    event = lock_event(event_id)
    if event.status is EventStatus.CANCELLED:
        return get_event_detail(user, event_id)
    require_editable_event(event)
    if event.status is EventStatus.DRAFT:
        raise ConflictError("event_not_published", f"event_id={event_id} is a draft; delete it")
    notify_users(
        list_registrant_ids(event_id),
        NotificationKind.CANCELLATION,
        f"{event.title} is cancelled",
        reason or "The organizers have cancelled this event.",
        event_id,
    )
    _cancel_registrations(event)
    event.status = EventStatus.CANCELLED
    event.cancellation_reason = reason or None
    event.version += 1
    return get_event_detail(user, event_id)


def delete_draft(event_id: UUID) -> None:
    event = lock_event(event_id)
    if event.status is not EventStatus.DRAFT:
        raise ConflictError("event_not_draft", f"event_id={event_id} has status={event.status}")
    db_session.delete(event)
    delete_unused_image(event.cover_image_id)


def _publish_locked_event(event: Event) -> None:
    require_editable_event(event)
    if event.status is EventStatus.DRAFT:
        require_complete_event(event)
        event.status = EventStatus.PUBLISHED
        event.version += 1


def _cancel_registrations(event: Event) -> None:
    registration_ids = db_session.scalars(
        update(Registration)
        .where(Registration.event_id == event.id, IS_ACTIVE_REGISTRATION)
        .values(status=RegistrationStatus.CANCELLED, needs_session_choice=False)
        .returning(Registration.id)
    ).all()
    revoke_ineligible_certificates(registration_ids)
    db_session.execute(
        update(EventSession).where(EventSession.event_id == event.id).values(taken_seat_count=0)
    )
    event.taken_seat_count = 0
    event.waitlisted_count = 0
