from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.base import PageQuery
from belltower.schemas.deletion_requests import DeletionRequest, DeletionRequestPage
from belltower.services.accounts import deletion_requests
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("deletion_requests", __name__)


@blueprint.get("/deletion-requests")
@require_access(Access.STAFF)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(DeletionRequestPage)
def list_deletion_requests(query: PageQuery) -> DeletionRequestPage:
    return deletion_requests.list_deletion_requests(query.cursor)


@blueprint.post("/deletion-requests")
@require_access(Access.MEMBER)
@blueprint.output(DeletionRequest, status_code=201)
def request_deletion() -> DeletionRequest:
    return deletion_requests.request_deletion(get_current_user())


@blueprint.delete("/deletion-requests/<uuid:user_id>")
@require_access(Access.MEMBER)
@blueprint.output({}, status_code=204)
def withdraw_deletion_request(user_id: UUID) -> None:
    deletion_requests.withdraw_deletion_request(get_current_user(), user_id)


@blueprint.post("/deletion-requests/<uuid:user_id>/confirm")
@require_access(Access.STAFF)
@blueprint.output(DeletionRequest)
def confirm_deletion_request(user_id: UUID) -> DeletionRequest:
    return deletion_requests.confirm_deletion_request(get_current_user(), user_id)
