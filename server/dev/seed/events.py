from datetime import datetime, time, timedelta
from itertools import cycle

from belltower.clock import get_current_time, get_day_bounds
from belltower.database import db_session
from belltower.models.channel import Channel
from belltower.models.enums import CertificateTemplate
from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.school import School
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.services.campus.categories import list_categories
from dev.logins import TEACHER_LOGIN
from dev.seed.event_plan import EventPlan, SessionPlan
from dev.seed.past_events import PAST_EVENTS
from dev.seed.people import get_user
from dev.seed.upcoming_events import UPCOMING_EVENTS

SeededEvents = list[tuple[EventPlan, Event]]


def seed_events(school: School, users: list[User], venues: dict[str, Venue]) -> SeededEvents:
    category_ids = {category.name: category.id for category in list_categories().items}
    templates = cycle(CertificateTemplate)
    events = []
    for plan in (*PAST_EVENTS, *UPCOMING_EVENTS):
        sessions = _build_sessions(plan, school, venues)
        event = Event(
            title=plan.title,
            description=plan.description,
            category_id=category_ids[plan.category],
            venue_id=venues[plan.venue].id,
            audience_roles=list(plan.audience),
            capacity=plan.capacity,
            status=plan.status,
            certificate_type=plan.certificate_type,
            certificate_template=next(templates),
            start_at=min(session.start_at for session in sessions),
            end_at=max(session.end_at for session in sessions),
            created_by=get_user(users, TEACHER_LOGIN.name).id,
            sessions=sessions,
            channel=Channel(),
        )
        if plan.registration_opens_in_days is not None:
            lead_time = timedelta(days=plan.day_offset - plan.registration_opens_in_days)
            event.registration_opens_at = sessions[0].start_at - lead_time
        db_session.add(event)
        events.append((plan, event))
    db_session.flush()
    return events


def _build_sessions(
    plan: EventPlan, school: School, venues: dict[str, Venue]
) -> list[EventSession]:
    session_plans = plan.sessions or (SessionPlan(plan.title, 0, plan.duration_minutes),)
    total_minutes = max(item.offset_minutes + item.duration_minutes for item in session_plans)
    start_at = _get_start_time(plan, school, timedelta(minutes=total_minutes))
    return [
        EventSession(
            title=item.title,
            host_name=item.host_name,
            start_at=start_at + timedelta(minutes=item.offset_minutes),
            end_at=start_at + timedelta(minutes=item.offset_minutes + item.duration_minutes),
            venue_id=venues[item.venue].id if item.venue else None,
            capacity=item.capacity,
        )
        for item in session_plans
    ]


def _get_start_time(plan: EventPlan, school: School, duration: timedelta) -> datetime:
    now = get_current_time().astimezone(school.zone)
    day = now.date() + timedelta(days=plan.day_offset)
    if isinstance(plan.start, str):
        return datetime.combine(day, time.fromisoformat(plan.start), school.zone)
    rounded_now = now.replace(minute=now.minute // 10 * 10, second=0, microsecond=0)
    # An event lies on one calendar date, even when the seed runs near midnight.
    day_start, day_end = get_day_bounds(day, school.zone)
    latest_start = day_end - duration - timedelta(minutes=1)
    return max(day_start, min(rounded_now + timedelta(minutes=plan.start), latest_start))
