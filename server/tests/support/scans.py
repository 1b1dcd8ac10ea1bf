from base64 import urlsafe_b64encode
from datetime import timedelta
from uuid import uuid4

from belltower.services.registration.tickets import TICKET_VERSION


def build_scan(event, registration, minute=0, **values):
    """Build a scan of the registration's ticket, `minute` minutes after the event starts."""
    payload = TICKET_VERSION + registration.id.bytes + registration.qr_signature
    defaults = {
        "id": str(uuid4()),
        "eventId": str(event.id),
        "ticketCode": urlsafe_b64encode(payload).decode(),
        "scannedAt": get_event_time(event, minute).isoformat(),
    }
    return defaults | values


def build_name_scan(event, registration, minute=0, **values):
    reference = {"ticketCode": None, "registrationId": str(registration.id)}
    return build_scan(event, registration, minute, **reference | values)


def build_undo(event, registration, minute):
    return build_name_scan(event, registration, minute, isUndo=True)


def get_event_time(event, minute):
    return event.start_at + timedelta(minutes=minute)


def sync_scans(client, *scans):
    response = client.post("/checkins/sync", json={"scans": scans})
    assert response.status_code == 200, response.json
    return response.json["results"]


def sync_outcomes(client, *scans):
    return [result["outcome"] for result in sync_scans(client, *scans)]
