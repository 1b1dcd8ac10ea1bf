from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.attendees import (
    Attendee,
    WalkInCandidatePage,
    WalkInCandidateQuery,
    WalkInCreate,
)
from belltower.schemas.checkins import ScanSyncRequest, ScanSyncResponse
from belltower.services.checkin import checkin_conflicts, checkins, walk_ins
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("checkins", __name__)


@blueprint.post("/checkins/sync")
@require_access(Access.STAFF)
@blueprint.input(ScanSyncRequest, arg_name="body")
@blueprint.output(ScanSyncResponse)
def sync_scans(body: ScanSyncRequest) -> ScanSyncResponse:
    return checkins.sync_scans(get_current_user(), body.scans)


@blueprint.delete("/registrations/<uuid:registration_id>/conflicts")
@require_access(Access.STAFF)
@blueprint.output({}, status_code=204)
def dismiss_conflicts(registration_id: UUID) -> None:
    checkin_conflicts.dismiss_conflicts(registration_id)


@blueprint.get("/events/<uuid:event_id>/walk-in-candidates")
@require_access(Access.STAFF)
@blueprint.input(WalkInCandidateQuery, location="query", arg_name="query")
@blueprint.output(WalkInCandidatePage)
def list_walk_in_candidates(event_id: UUID, query: WalkInCandidateQuery) -> WalkInCandidatePage:
    return walk_ins.list_walk_in_candidates(event_id, query)


@blueprint.post("/events/<uuid:event_id>/walk-ins")
@require_access(Access.STAFF)
@blueprint.input(WalkInCreate, arg_name="body")
@blueprint.output(Attendee, status_code=201)
def add_walk_in(event_id: UUID, body: WalkInCreate) -> Attendee:
    return walk_ins.add_walk_in(get_current_user(), event_id, body.user_id)
