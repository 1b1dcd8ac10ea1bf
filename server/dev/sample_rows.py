"""One fresh row of every resource that a route can refer to."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.campus_plan import CampusPlan
from belltower.models.category import Category, CategoryIcon
from belltower.models.certificate import Certificate
from belltower.models.channel import Channel
from belltower.models.enums import CertificateType, NotificationKind, Role
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.image import StoredImage
from belltower.models.message_report import MessageReport, ReportReason
from belltower.models.notification import Notification
from belltower.models.registration import Registration, RegistrationStatus
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.services.chat.chat_posting import post_message
from belltower.services.registration.registrations import add_registration

RowT = TypeVar("RowT")


def create_sample_user(role: Role, *, is_admin: bool = False) -> User:
    return _add_row(
        User(
            name="Sample Person", email=f"{uuid4().hex}@mail.example", role=role, is_admin=is_admin
        )
    )


def create_sample_ids(actor: User) -> dict[str, UUID]:
    """Create the rows in the current school, and return their IDs by snake-case field name."""
    teacher, parent = create_sample_user(Role.STAFF), create_sample_user(Role.PARENT)
    parent.deletion_requested_at = actor.deletion_requested_at = get_current_time()
    venue, unused_venue = (_add_row(Venue(name=uuid4().hex, lat=0, lng=0)) for _ in range(2))
    category, unused_category = (_add_row(_build_category()) for _ in range(2))
    image = _add_row(StoredImage(content=b"", media_type="image/png", width=1, height=1))
    if db_session.scalar(select(CampusPlan)) is None:
        _add_row(CampusPlan(image_id=image.id))
    event, attended_event, open_event, draft = (
        _add_row(_build_event(teacher, venue, category)) for _ in range(4)
    )
    draft.status = EventStatus.DRAFT
    registration = add_registration(actor, event, event.sessions)
    attendance = add_registration(actor, attended_event, attended_event.sessions)
    message = post_message(teacher, event.id, "Doors open at ten.").message
    report = MessageReport(
        message_id=message.id, reporter_id=parent.id, reason=ReportReason.SPAM, is_about_staff=False
    )
    notification = Notification(
        user_id=actor.id, kind=NotificationKind.ANNOUNCEMENT, title="Sample", body="Sample"
    )
    return {
        "actor_id": actor.id,
        "user_id": parent.id,
        "venue_id": venue.id,
        "unused_venue_id": unused_venue.id,
        "category_id": category.id,
        "unused_category_id": unused_category.id,
        "image_id": image.id,
        "cover_image_id": image.id,
        "event_id": event.id,
        "excluded_event_id": event.id,
        "channel_id": event.id,
        "session_id": event.sessions[0].id,
        "open_event_id": open_event.id,
        "open_session_id": open_event.sessions[0].id,
        "draft_event_id": draft.id,
        "registration_id": registration.id,
        "attended_registration_id": attendance.id,
        "certificate_id": _certify_attendance(attendance).id,
        "message_id": message.id,
        "report_id": _add_row(report).id,
        "notification_id": _add_row(notification).id,
    }


def _add_row(row: RowT) -> RowT:
    db_session.add(row)
    db_session.flush()
    return row


def _build_category() -> Category:
    return Category(name=uuid4().hex, color="#12909B", icon=CategoryIcon.FLASK)


def _build_event(creator: User, venue: Venue, category: Category) -> Event:
    start_at = get_current_time() + timedelta(minutes=30)
    times = {"start_at": start_at, "end_at": start_at + timedelta(seconds=1)}
    return Event(
        title="Sample event",
        status=EventStatus.PUBLISHED,
        category_id=category.id,
        venue_id=venue.id,
        audience_roles=list(Role),
        capacity=20,
        certificate_type=CertificateType.COMPLETION,
        created_by=creator.id,
        sessions=[EventSession(title="Sample session", host_name="Sample Person", **times)],
        channel=Channel(),
        **times,
    )


def _certify_attendance(registration: Registration) -> Certificate:
    registration.status = RegistrationStatus.CHECKED_IN
    registration.checked_in_at = get_current_time()
    return _add_row(
        Certificate(
            registration_id=registration.id,
            type=CertificateType.COMPLETION,
            verify_code=uuid4().hex,
        )
    )
