from apiflask import APIBlueprint

from belltower.schemas.base import PageQuery
from belltower.schemas.venues import VenuePage
from belltower.services import venues
from belltower.web.access import Access, require_access

blueprint = APIBlueprint("venues", __name__)


@blueprint.get("/venues")
@require_access(Access.MEMBER)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(VenuePage)
def list_venues(query: PageQuery) -> VenuePage:
    return venues.list_venues(query.cursor)
