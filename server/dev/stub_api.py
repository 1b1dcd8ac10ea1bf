"""An in-memory API with fixed data and no rules: `flask --app dev.stub_api run`.

A request asks for a failure with the headers `Stub-Error` (`unauthorized` gives 401, any other
code 409) and `Stub-Delay-Seconds`.
"""

import time
from uuid import UUID

from apiflask import APIFlask
from flask import request
from flask_cors import CORS

from belltower.errors import ConflictError, UnauthorizedError
from belltower.models.checkin_scan import ScanOutcome
from belltower.schemas.certificates import CertificateDetail
from belltower.schemas.checkins import ScanResult, ScanSyncRequest, ScanSyncResponse
from belltower.schemas.deletion_requests import DeletionRequest
from belltower.schemas.events import EventPage
from belltower.schemas.registrations import RegistrationCreate, RegistrationSummary
from belltower.schemas.venues import VenuePage
from belltower.web.error_handlers import register_error_handlers
from dev import stub_responses

app = APIFlask(__name__, enable_openapi=False)
register_error_handlers(app)
CORS(app)


@app.before_request
def apply_requested_failure() -> None:
    time.sleep(request.headers.get("Stub-Delay-Seconds", 0.0, type=float))
    error_code = request.headers.get("Stub-Error")
    if error_code == "unauthorized":
        raise UnauthorizedError("Stub-Error requested this failure")
    if error_code:
        raise ConflictError(error_code, "Stub-Error requested this failure")


@app.get("/events")
@app.output(EventPage)
def list_events() -> EventPage:
    return EventPage(items=[stub_responses.EVENT])


@app.get("/venues")
@app.output(VenuePage)
def list_venues() -> VenuePage:
    return VenuePage(items=[stub_responses.VENUE])


@app.post("/registrations")
@app.input(RegistrationCreate, arg_name="body")
@app.output(RegistrationSummary, status_code=201)
def create_registration(body: RegistrationCreate) -> RegistrationSummary:
    return stub_responses.REGISTRATION


@app.delete("/registrations/<uuid:registration_id>")
@app.output({}, status_code=204)
def cancel_registration(registration_id: UUID) -> None:
    return None


@app.post("/checkins/sync")
@app.input(ScanSyncRequest, arg_name="body")
@app.output(ScanSyncResponse)
def sync_scans(body: ScanSyncRequest) -> ScanSyncResponse:
    results = [
        ScanResult(id=scan.id, outcome=ScanOutcome.CHECKED_IN, checked_in_at=scan.scanned_at)
        for scan in body.scans
    ]
    return ScanSyncResponse(results=results, server_time=stub_responses.START_AT)


@app.get("/certificates/<uuid:certificate_id>")
@app.output(CertificateDetail)
def get_certificate(certificate_id: UUID) -> CertificateDetail:
    return stub_responses.CERTIFICATE


@app.post("/deletion-requests")
@app.output(DeletionRequest, status_code=201)
def request_deletion() -> DeletionRequest:
    return stub_responses.DELETION_REQUEST
