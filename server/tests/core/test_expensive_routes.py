"""Routes that render, convert or parse a file have a rate limit for each user."""

from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import update

from belltower.documents.images import MAX_IMAGE_BYTES
from belltower.models.rate_limit_counter import RateLimitCounter
from tests.support.assertions import get_error, record_queries

IMAGE_ROUTES = ["POST /event-covers", "PUT /campus-plan/image"]
EXPORT_ROUTES = [
    "GET /events/{event_id}/attendees.csv",
    "GET /events/{event_id}/attendees.pdf",
    "GET /events/{event_id}/tickets.pdf",
    "GET /events/{event_id}/schedule.pdf",
    "GET /certificates/{certificate_id}/file",
    "GET /me/export",
]
OTHER_ROUTES = ["POST /venues/import", "POST /users/import", "POST /sign-in-slips"]


@pytest.fixture
def send_request(factory, admin_client):
    event = factory.create_event([factory.build_session(host_name="Ms Okafor")])
    registration = factory.create_registration(event, status="checked_in")
    certificate = factory.create_certificate(registration)

    def send_request(route, content=b""):
        method, path = route.format(event_id=event.id, certificate_id=certificate.id).split()
        if method == "GET" or path == "/sign-in-slips":
            return admin_client.open(path, method=method, json={})
        return admin_client.open(path, method=method, data={"file": (BytesIO(content), "upload")})

    return send_request


def exhaust_started_limits(engine):
    with engine.begin() as connection:
        connection.execute(update(RateLimitCounter).values(attempt_count=1_000_000))


@pytest.mark.parametrize("route", [*IMAGE_ROUTES, *EXPORT_ROUTES, *OTHER_ROUTES])
def test_request_over_the_limit_is_refused(send_request, engine, route):
    send_request(route)
    exhaust_started_limits(engine)

    assert get_error(send_request(route)) == (429, "rate_limited")


@pytest.mark.parametrize("route", EXPORT_ROUTES)
def test_refused_export_loads_no_registrations(send_request, engine, route):
    send_request(route)
    exhaust_started_limits(engine)

    with record_queries() as statements:
        send_request(route)

    assert [statement for statement in statements if "registration." in statement] == []


@pytest.mark.parametrize("route", IMAGE_ROUTES)
def test_image_at_the_size_limit_is_accepted(send_request, route):
    photo = BytesIO()
    Image.new("RGB", (40, 20)).save(photo, "JPEG")

    response = send_request(route, photo.getvalue().ljust(MAX_IMAGE_BYTES, b"\0"))

    assert response.status_code < 300
