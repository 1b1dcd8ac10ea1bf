from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.base import PageQuery
from belltower.schemas.registrations import (
    RegistrationCreate,
    RegistrationPage,
    RegistrationSummary,
    RegistrationUpdate,
)
from belltower.services.registration import registration_queries, registrations
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("registrations", __name__)


@blueprint.get("/registrations")
@require_access(Access.MEMBER)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(RegistrationPage)
def list_registrations(query: PageQuery) -> RegistrationPage:
    return registration_queries.list_registrations(get_current_user(), query.cursor)


@blueprint.post("/registrations")
@require_access(Access.MEMBER)
@blueprint.input(RegistrationCreate, arg_name="body")
@blueprint.output(RegistrationSummary, status_code=201)
def create_registration(body: RegistrationCreate) -> RegistrationSummary:
    return registrations.register_user(get_current_user(), body.event_id, body.session_ids)


@blueprint.patch("/registrations/<uuid:registration_id>")
@require_access(Access.MEMBER)
@blueprint.input(RegistrationUpdate, arg_name="body")
@blueprint.output(RegistrationSummary)
def change_sessions(registration_id: UUID, body: RegistrationUpdate) -> RegistrationSummary:
    return registrations.change_sessions(get_current_user(), registration_id, body.session_ids)


@blueprint.delete("/registrations/<uuid:registration_id>")
@require_access(Access.MEMBER)
@blueprint.output({}, status_code=204)
def cancel_registration(registration_id: UUID) -> None:
    registrations.cancel_registration(get_current_user(), registration_id)
