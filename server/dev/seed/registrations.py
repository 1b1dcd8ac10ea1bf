from random import Random

from belltower.models.event import Event
from belltower.models.event_session import EventSession
from belltower.models.user import User
from belltower.services.registration.registrations import add_registration
from belltower.services.registration.session_choices import find_overlapping_sessions
from dev.logins import SCHOOL_LOGINS
from dev.seed.event_plan import EventPlan
from dev.seed.events import SeededEvents
from dev.seed.people import get_user

MAX_SESSIONS_PER_PERSON = 2


def seed_registrations(events: SeededEvents, users: list[User]) -> None:
    random = Random(0)
    for plan, event in events:
        for user in _choose_registrants(plan, users, random):
            add_registration(user, event, _choose_sessions(event, random))


def _choose_registrants(plan: EventPlan, users: list[User], random: Random) -> list[User]:
    participants = [get_user(users, name) for name in plan.participants]
    candidates = [
        user
        for user in users[len(SCHOOL_LOGINS) :]
        if user.role in plan.audience and not user.is_staff and user not in participants
    ]
    other_count = plan.registration_count - len(participants)
    # The first candidates have the names in many scripts, which should be in every list.
    pool = candidates[: other_count + other_count // 8]
    return [*random.sample(pool, other_count), *participants]


def _choose_sessions(event: Event, random: Random) -> list[EventSession]:
    open_sessions = [session for session in event.sessions if not session.is_full]
    chosen_sessions = random.sample(open_sessions, min(MAX_SESSIONS_PER_PERSON, len(open_sessions)))
    return chosen_sessions[:1] if find_overlapping_sessions(chosen_sessions) else chosen_sessions
