from uuid import UUID, uuid4

from sqlalchemy import select

from belltower.database import db_session
from belltower.errors import ConflictError, NotFoundError
from belltower.models.category import Category
from belltower.models.channel import Channel
from belltower.models.enums import CertificateType, Feature
from belltower.models.event import Event, EventStatus
from belltower.models.image import StoredImage
from belltower.models.user import User
from belltower.schemas.event_editing import EventCreate, EventFields, EventUpdate
from belltower.schemas.events import EventDetail
from belltower.services.administration.schools import require_feature
from belltower.services.events import event_rules, event_sessions
from belltower.services.events.event_changes import Schedule, apply_schedule_change
from belltower.services.events.event_covers import record_cover_change
from belltower.services.events.event_queries import get_event_detail
from belltower.services.events.session_matching import fill_session_ids
from belltower.services.lookup import get_by_id
from belltower.services.registration.seats import lock_event, promote_waitlisted_registrations


def create_event(user: User, body: EventCreate) -> EventDetail:
    _require_existing_references(body)
    if body.id is not None and is_creation_retry(user, body.id):
        return get_event_detail(user, body.id)
    event = Event(
        id=body.id or uuid4(),
        created_by=user.id,
        channel=Channel(),
        **body.model_dump(exclude={"id", "sessions"}),
    )
    sessions = list(event_sessions.build_session_values(event, body.sessions, {}).values())
    if body.certificate_type is not CertificateType.NONE:
        require_feature(user.school, Feature.CERTIFICATES)
    event_rules.require_single_date(body.sessions, user.school.zone)
    event_rules.require_ordered_registration_window(event)
    event_sessions.set_event_times(event, sessions)
    db_session.add(event)
    db_session.flush()
    event_sessions.upsert_sessions(sessions)
    record_cover_change(None, event.cover_image_id)
    return get_event_detail(user, event.id)


def is_creation_retry(user: User, event_id: UUID) -> bool:
    """Return whether `user` has already created `event_id`. Raises if someone else has."""
    event = db_session.scalar(
        select(Event).where(Event.id == event_id).execution_options(all_schools=True)
    )
    if event is None:
        return False
    if event.school_id != user.school_id:
        raise NotFoundError(Event.__name__, event_id)
    if event.created_by != user.id:
        raise ConflictError("event_id_in_use", f"id={event_id} belongs to another user's event")
    return True


def update_event(user: User, event_id: UUID, body: EventUpdate) -> EventDetail:
    event = lock_event(event_id)
    _require_existing_references(body)
    _require_allowed_update(user, event, body)
    before = Schedule(event.venue_id, event.start_at, event_sessions.read_session_values(event))
    sessions = before.sessions
    if "sessions" in body.model_fields_set:
        inputs = fill_session_ids(body.sessions, before.sessions.values())
        sessions = event_sessions.build_session_values(event, inputs, before.sessions)
        event_sessions.replace_sessions(event, sessions)
        event_sessions.set_event_times(event, list(sessions.values()))
    _assign_fields(event, body)
    after = Schedule(event.venue_id, event.start_at, sessions)
    if after != before:
        apply_schedule_change(
            event, before, after, is_removal_confirmed=body.confirm_session_removal
        )
    promote_waitlisted_registrations(event)
    return get_event_detail(user, event.id)


def _require_existing_references(body: EventFields) -> None:
    if body.category_id is not None:
        get_by_id(Category, body.category_id)
    if body.cover_image_id is not None:
        get_by_id(StoredImage, body.cover_image_id)
    venue_ids = {body.venue_id, *(session.venue_id for session in body.sessions)}
    event_rules.require_existing_venues([venue_id for venue_id in venue_ids if venue_id])


def _require_allowed_update(user: User, event: Event, body: EventUpdate) -> None:
    event_rules.require_editable_event(event)
    if body.version != event.version:
        raise ConflictError(
            "version_conflict",
            f"version={body.version} differs from version={event.version} of event_id={event.id}",
            current_version=event.version,
        )
    if body.certificate_type not in (CertificateType.NONE, event.certificate_type):
        require_feature(user.school, Feature.CERTIFICATES)
    event_rules.require_single_date(body.sessions, user.school.zone)
    event_rules.require_capacity_for_taken_seats(event, body.capacity)
    if "audience_roles" in body.model_fields_set:
        event_rules.require_registered_roles_in_audience(event, body.audience_roles)


def _assign_fields(event: Event, body: EventUpdate) -> None:
    previous_image_id = event.cover_image_id
    excluded_names = {"version", "sessions", "confirm_session_removal"}
    for name, value in body.model_dump(exclude_unset=True, exclude=excluded_names).items():
        setattr(event, name, value)
    event.version += 1
    event_rules.require_ordered_registration_window(event)
    if event.status is EventStatus.PUBLISHED:
        event_rules.require_complete_event(event)
    record_cover_change(previous_image_id, event.cover_image_id)
