"""A copy of what the server stores about one user.

Reports about the user are left out, because their time could identify the reporter.
"""

from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, any_, func, select

from belltower.clock import get_current_time
from belltower.database import db_session
from belltower.models.audit_entry import AuditAction, AuditEntry
from belltower.models.auth_session import AuthSession
from belltower.models.certificate import Certificate
from belltower.models.channel_member import ChannelMember
from belltower.models.chat_message import ChatMessage
from belltower.models.checkin_scan import CheckinScan
from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.message_report import MessageReport
from belltower.models.notification import Notification
from belltower.models.push_token import PushToken
from belltower.models.registration import Registration
from belltower.models.school import School
from belltower.models.user import User
from belltower.schemas.me import ExportedRows, PersonalDataExport
from belltower.services.administration.audit import record_audit_entry
from belltower.services.rate_limits import RateLimit, enforce_rate_limit

# Each export adds an entry to the audit log that admins read.
EXPORT_LIMIT = RateLimit("personal_data_export", 5, timedelta(hours=1))
EVENT_TITLE = Event.title.label("event")

Statement = Select[*tuple[Any, ...]]


def export_personal_data(user: User) -> PersonalDataExport:
    enforce_rate_limit(EXPORT_LIMIT, user.id)
    record_audit_entry(user, AuditAction.PERSONAL_DATA_EXPORTED)
    statements = _select_activity(user.id) | _select_attendance(user.id) | _select_chat(user.id)
    return PersonalDataExport(
        exported_at=get_current_time(),
        account=_fetch_rows(_select_account(user.id))[0],
        **{name: _fetch_rows(statement) for name, statement in statements.items()},
    )


def _fetch_rows(statement: Statement) -> ExportedRows:
    rows = db_session.execute(statement).mappings()
    return [{to_camel(name): value for name, value in row.items()} for row in rows]


def _select_account(user_id: UUID) -> Statement:
    return (
        select(User.id, User.name, User.email, User.role, User.is_admin, User.sso_subject)
        .add_columns(User.muted_notification_kinds, User.deletion_requested_at)
        .add_columns(School.name.label("school"))
        .join(User.school)
        .where(User.id == user_id)
    )


def _select_activity(user_id: UUID) -> dict[str, Statement]:
    is_actor = AuditEntry.actor_id == user_id
    is_subject = (AuditEntry.subject_user_id == user_id) & (
        AuditEntry.action != AuditAction.REPORT_DISMISSED
    )
    return {
        "devices": select(AuthSession.created_at, AuthSession.expires_at)
        .add_columns(PushToken.token.label("push_token"))
        .outerjoin(PushToken, PushToken.auth_session_id == AuthSession.id)
        .where(AuthSession.user_id == user_id)
        .order_by(AuthSession.created_at),
        "events_created": select(EVENT_TITLE, Event.created_at)
        .where(Event.created_by == user_id)
        .order_by(Event.created_at),
        "notifications": select(Notification.title, Notification.body)
        .add_columns(Notification.created_at, Notification.read_at)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at),
        "audit_entries": select(AuditEntry.action, AuditEntry.created_at)
        .add_columns(is_actor.label("is_own_action"))
        .where(is_actor | is_subject)
        .order_by(AuditEntry.created_at),
    }


def _select_attendance(user_id: UUID) -> dict[str, Statement]:
    session_titles = select(func.array_agg(EventSession.title)).where(
        EventSession.id == any_(Registration.session_ids)
    )
    registered_events = (
        select(EVENT_TITLE, Event.start_at.label("event_start_at"))
        .join(Registration, Registration.event_id == Event.id)
        .where(Registration.user_id == user_id)
        .order_by(Registration.queue_number)
    )
    return {
        "registrations": registered_events.add_columns(
            session_titles.scalar_subquery().label("sessions"),
            Registration.status,
            Registration.created_at,
            Registration.checked_in_at,
            Registration.is_marked_complete,
        ),
        "certificates": registered_events.join(
            Certificate, Certificate.registration_id == Registration.id
        ).add_columns(Certificate.type, Certificate.issued_at, Certificate.verify_code),
        "ticket_scans": registered_events.join(
            CheckinScan, CheckinScan.registration_id == Registration.id
        ).add_columns(CheckinScan.scanned_at, CheckinScan.outcome),
        "scans_made": select(CheckinScan.scanned_at, CheckinScan.outcome)
        .where(CheckinScan.scanned_by == user_id)
        .order_by(CheckinScan.scanned_at),
    }


def _select_chat(user_id: UUID) -> dict[str, Statement]:
    return {
        "chat_messages": select(EVENT_TITLE, ChatMessage.text, ChatMessage.sent_at)
        .add_columns(ChatMessage.is_announcement, ChatMessage.state)
        .join(ChatMessage, ChatMessage.channel_id == Event.id)
        .where(ChatMessage.author_id == user_id)
        .order_by(ChatMessage.sent_at),
        "chat_channels": select(EVENT_TITLE, ChannelMember.is_muted)
        .join(ChannelMember, ChannelMember.channel_id == Event.id)
        .where(ChannelMember.user_id == user_id)
        .order_by(Event.start_at),
        "reports_made": select(MessageReport.reason, MessageReport.created_at)
        .where(MessageReport.reporter_id == user_id)
        .order_by(MessageReport.created_at),
    }
