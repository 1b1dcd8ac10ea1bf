from apiflask import APIBlueprint

from belltower.schemas.audit_log import AuditLogPage
from belltower.schemas.base import PageQuery
from belltower.services.administration import audit_log
from belltower.web.access import Access, require_access

blueprint = APIBlueprint("audit_log", __name__)


@blueprint.get("/audit-entries")
@require_access(Access.ADMIN)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(AuditLogPage)
def list_audit_entries(query: PageQuery) -> AuditLogPage:
    return audit_log.list_audit_entries(query.cursor)
