from apiflask import APIBlueprint

from belltower.models.enums import Feature
from belltower.schemas.base import PageQuery
from belltower.schemas.venue_schedule import VenueSchedulePage
from belltower.services.campus import venue_schedule
from belltower.web.access import Access, get_current_user, require_access

blueprint = APIBlueprint("venue_schedule", __name__)


@blueprint.get("/venue-schedule")
@require_access(Access.MEMBER, feature=Feature.MAP)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(VenueSchedulePage)
def list_venue_schedule(query: PageQuery) -> VenueSchedulePage:
    return venue_schedule.list_venue_schedule(get_current_user(), query.cursor)
