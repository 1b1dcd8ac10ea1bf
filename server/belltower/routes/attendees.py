from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from belltower.schemas.attendees import (
    Attendee,
    AttendeeFilter,
    AttendeeListQuery,
    AttendeePage,
    AttendeeRoster,
    BulkCompletionResult,
    CompletionUpdate,
)
from belltower.services.checkin import attendee_export, attendees, completion_marks
from belltower.web.access import Access, get_current_user, require_access
from belltower.web.files import CSV_MEDIA_TYPE, declare_file_output, send_attachment
from belltower.web.json_provider import send_json

blueprint = APIBlueprint("attendees", __name__)


@blueprint.get("/events/<uuid:event_id>/attendees")
@require_access(Access.STAFF)
@blueprint.input(AttendeeListQuery, location="query", arg_name="query")
@blueprint.output(AttendeePage)
def list_attendees(event_id: UUID, query: AttendeeListQuery) -> AttendeePage:
    return attendees.list_attendees(event_id, query)


@blueprint.get("/events/<uuid:event_id>/roster")
@require_access(Access.STAFF)
@blueprint.output(AttendeeRoster)
def get_attendee_roster(event_id: UUID) -> Response:
    return send_json(attendees.get_attendee_roster(event_id))


@blueprint.get("/events/<uuid:event_id>/attendees.csv")
@require_access(Access.STAFF)
@blueprint.input(AttendeeFilter, location="query", arg_name="query")
@declare_file_output(blueprint, CSV_MEDIA_TYPE)
def export_attendees(event_id: UUID, query: AttendeeFilter) -> Response:
    title, content = attendee_export.export_attendees_csv(get_current_user(), event_id, query)
    return send_attachment(content, CSV_MEDIA_TYPE, f"{title} attendees", "csv")


@blueprint.put("/registrations/<uuid:registration_id>/completion")
@require_access(Access.STAFF)
@blueprint.input(CompletionUpdate, arg_name="body")
@blueprint.output(Attendee)
def set_completion_mark(registration_id: UUID, body: CompletionUpdate) -> Attendee:
    return completion_marks.set_completion_mark(registration_id, body.is_marked_complete)


@blueprint.post("/events/<uuid:event_id>/completions")
@require_access(Access.STAFF)
@blueprint.output(BulkCompletionResult)
def mark_all_complete(event_id: UUID) -> BulkCompletionResult:
    return completion_marks.mark_all_complete(event_id)
