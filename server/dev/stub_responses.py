"""The fixed data that the stub API returns."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from belltower.models.category import CategoryIcon
from belltower.models.enums import CertificateType, Role
from belltower.models.event import EventStatus
from belltower.models.registration import RegistrationStatus
from belltower.schemas.categories import CategoryDetail
from belltower.schemas.certificates import CertificateDetail
from belltower.schemas.deletion_requests import DeletionRequest
from belltower.schemas.events import EventSummary
from belltower.schemas.registrations import RegistrationSummary
from belltower.schemas.venues import VenueDetail

START_AT = datetime(2040, 3, 8, 14, tzinfo=UTC)

CATEGORY = CategoryDetail(id=UUID(int=1), name="Workshop", color="#12909B", icon=CategoryIcon.FLASK)
VENUE = VenueDetail(
    id=UUID(int=2),
    name="Science Lab 3",
    building="Science Block",
    floor="First floor",
    lat=42.3411,
    lng=-71.2088,
    notes="Up the stairs.",
)
EVENT = EventSummary(
    id=UUID(int=3),
    title="Kitchen Chemistry",
    status=EventStatus.PUBLISHED,
    category_id=CATEGORY.id,
    category=CATEGORY,
    venue_id=VENUE.id,
    venue=VENUE,
    cover_image_id=None,
    start_at=START_AT,
    end_at=START_AT + timedelta(hours=1),
    capacity=24,
    taken_seat_count=21,
    seats_left=3,
    waitlisted_count=0,
    certificate_type=CertificateType.PARTICIPATION,
    chat_channel_id=UUID(int=3),
)
REGISTRATION = RegistrationSummary(
    id=UUID(int=4),
    event_id=EVENT.id,
    status=RegistrationStatus.REGISTERED,
    session_ids=[UUID(int=5)],
    needs_session_choice=False,
    created_at=START_AT,
    checked_in_at=None,
    waitlist_position=None,
    ticket_code="A" * 108,
)
CERTIFICATE = CertificateDetail(
    id=UUID(int=6),
    registration_id=REGISTRATION.id,
    event_id=EVENT.id,
    event_title=EVENT.title,
    type=CertificateType.PARTICIPATION,
    issued_at=START_AT,
    file_url="https://api.school.example/certificate.pdf",
    verify_code="STUB",
)
DELETION_REQUEST = DeletionRequest(
    id=UUID(int=7),
    name="Maya Okafor",
    email="maya.okafor@northfield.example",
    role=Role.STUDENT,
    status="pending",
    requested_at=START_AT,
    due_at=START_AT + timedelta(days=30),
    days_left=30,
)
