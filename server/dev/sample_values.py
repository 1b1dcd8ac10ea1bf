"""What a valid request needs beyond the types in the OpenAPI file."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from belltower.clock import get_current_time

# The row that an operation needs in place of the usual one, by the names of `create_sample_ids`.
SAMPLE_ID_OVERRIDES = {
    "POST /registrations": {"event_id": "open_event_id", "session_id": "open_session_id"},
    "PUT /registrations/{registration_id}/completion": {
        "registration_id": "attended_registration_id"
    },
    "PATCH /events/{event_id}": {"event_id": "draft_event_id"},
    "DELETE /events/{event_id}": {"event_id": "draft_event_id"},
    "POST /events/{event_id}/publish": {"event_id": "draft_event_id"},
    "POST /events/publish": {"event_id": "draft_event_id"},
    "DELETE /venues/{venue_id}": {"venue_id": "unused_venue_id"},
    "DELETE /categories/{category_id}": {"category_id": "unused_category_id"},
    "DELETE /deletion-requests/{user_id}": {"user_id": "actor_id"},
}


def build_sample_values() -> dict[str, object]:
    """Return a valid value for each field name whose type alone does not give one."""
    now = get_current_time()
    start_at = now.replace(hour=15, minute=0) + timedelta(days=7)
    return {
        "id": str(uuid4()),
        "color": "#12909B",
        "email": f"{uuid4().hex}@mail.example",
        "startAt": start_at.isoformat(),
        "endAt": (start_at + timedelta(hours=1)).isoformat(),
        "dates": [start_at.date().isoformat()],
        "scannedAt": now.isoformat(),
        "createdUntil": now.isoformat(),
        "north": 1.001,
        "east": 1.001,
    }


def build_sample_file(path: str) -> bytes:
    if path == "/users/import":
        return f"name,email,role\nSample Person,{uuid4().hex}@mail.example,parent".encode()
    if path == "/venues/import":
        return f"name,lat,lng\n{uuid4().hex},1,1".encode()
    content = BytesIO()
    Image.new("RGB", (1200, 800)).save(content, "JPEG")
    return content.getvalue()
