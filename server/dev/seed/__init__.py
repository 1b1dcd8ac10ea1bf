"""Sample data for development, dated relative to today."""

from dev.logins import EMPTY_SCHOOL_DOMAIN, SCHOOL_DOMAIN, TEACHER_LOGIN
from dev.schools import create_sample_school
from dev.seed.administration import seed_administration
from dev.seed.attendance import seed_attendance
from dev.seed.campus_plan import seed_campus_plan
from dev.seed.conversations import seed_conversations
from dev.seed.events import seed_events
from dev.seed.people import get_user, seed_people
from dev.seed.registrations import seed_registrations
from dev.seed.venues import seed_venues


def seed_database(issuer: str) -> None:
    create_sample_school("Riverside School", EMPTY_SCHOOL_DOMAIN, issuer)
    school = create_sample_school("Northfield Academy", SCHOOL_DOMAIN, issuer)
    seed_campus_plan()
    users = seed_people()
    events = seed_events(school, users, seed_venues())
    seed_registrations(events, users)
    seed_attendance(events, get_user(users, TEACHER_LOGIN.name))
    seed_conversations(events, users)
    seed_administration(events, users)
