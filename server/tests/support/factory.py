from contextlib import contextmanager
from datetime import datetime, time, timedelta
from itertools import count

from belltower.clock import get_current_time
from belltower.database import begin_transaction
from belltower.models.category import Category
from belltower.models.certificate import Certificate
from belltower.models.channel import Channel
from belltower.models.enums import CertificateType, Role
from belltower.models.event import Event, EventStatus
from belltower.models.event_session import EventSession
from belltower.models.registration import RegistrationStatus
from belltower.models.user import User
from belltower.models.venue import Venue
from belltower.services.accounts.auth_sessions import (
    SIGN_IN_CODE_SESSION_LIFETIME,
    issue_access_token,
)
from belltower.services.certification.verify_codes import generate_verify_code
from belltower.services.lookup import get_by_id
from belltower.services.registration.registrations import add_registration
from belltower.services.registration.seats import lock_event
from belltower.services.registration.session_choices import load_sessions
from dev.schools import create_sample_school


class Factory:
    """Creates committed rows in one school, whose zone is America/New_York."""

    def __init__(self, app, store, school_name, domain):
        self.app = app
        self.store = store
        self.domain = domain
        self.serial_numbers = count(1)
        with app.app_context(), begin_transaction():
            self.school = create_sample_school(school_name, domain, f"https://sso.{domain}")

    @contextmanager
    def begin_transaction(self):
        """Lets a test call services directly, as a request of this school would."""
        with self.app.app_context(), begin_transaction(self.school.id):
            yield

    def create_user(self, role="student", **values):
        number = next(self.serial_numbers)
        defaults = {"name": f"Person Number{number}", "email": f"person{number}@{self.domain}"}
        return self.store.add(User(school_id=self.school.id, role=Role(role), **defaults | values))

    def create_access_token(self, user):
        with self.begin_transaction():
            return issue_access_token(user, SIGN_IN_CODE_SESSION_LIFETIME)

    def create_client(self, user=None, **user_values):
        """Return a signed-in test client, with `user` and `access_token` attributes."""
        client = self.app.test_client()
        client.user = user or self.create_user(**user_values)
        client.access_token = self.create_access_token(client.user)
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.access_token}"
        return client

    def get_category(self, name="Workshop"):
        return self.store.list_rows(Category, school_id=self.school.id, name=name)[0]

    def create_venue(self, **values):
        defaults = {"name": f"Room {next(self.serial_numbers)}", "lat": 42.36, "lng": -71.06}
        return self.store.add(Venue(school_id=self.school.id, **defaults | values))

    def build_time(self, clock_time, day=None):
        """Return `HH:MM` in the school's zone, on `day` or else a week from today."""
        day = day or get_current_time().astimezone(self.school.zone).date() + timedelta(days=7)
        return datetime.combine(day, time.fromisoformat(clock_time), self.school.zone)

    def build_session(self, start="10:00", end="11:00", day=None, **values):
        defaults = {
            "title": f"Session at {start}",
            "start_at": self.build_time(start, day),
            "end_at": self.build_time(end, day),
        }
        return EventSession(school_id=self.school.id, **defaults | values)

    def create_event(self, sessions=None, status="published", **values):
        sessions = [self.build_session()] if sessions is None else sessions
        defaults = {
            "title": f"Event {next(self.serial_numbers)}",
            "category_id": self.get_category().id,
            "audience_roles": list(Role),
            "capacity": 20,
            "start_at": min((session.start_at for session in sessions), default=None),
            "end_at": max((session.end_at for session in sessions), default=None),
        }
        if "venue_id" not in values:
            defaults["venue_id"] = self.create_venue().id
        if "created_by" not in values:
            defaults["created_by"] = self.create_user("staff").id
        event = Event(
            school_id=self.school.id,
            status=EventStatus(status),
            sessions=sessions,
            channel=Channel(),
            **defaults | values,
        )
        return self.store.add(event)

    def create_certificate(self, registration, certificate_type="participation", **values):
        defaults = {
            "type": CertificateType(certificate_type),
            "verify_code": generate_verify_code(),
        }
        return self.store.add(
            Certificate(
                school_id=self.school.id, registration_id=registration.id, **defaults | values
            )
        )

    def create_registration(self, event, user=None, sessions=None, status=None, **values):
        """Take a seat, or join the waitlist when full. `status` may be checked_in or no_show."""
        user = user or self.create_user()
        session_ids = [session.id for session in sessions or event.sessions[:1]]
        with self.begin_transaction():
            locked_event = lock_event(event.id)
            registration = add_registration(
                get_by_id(User, user.id), locked_event, load_sessions(locked_event, session_ids)
            )
            registration.status = RegistrationStatus(status or registration.status)
            if registration.status is RegistrationStatus.CHECKED_IN:
                registration.checked_in_at = event.start_at
            for name, value in values.items():
                setattr(registration, name, value)
        return registration
