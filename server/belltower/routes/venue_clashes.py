from apiflask import APIBlueprint

from belltower.schemas.venue_clashes import VenueClashPage, VenueClashSearch
from belltower.services.campus import venue_clashes
from belltower.web.access import Access, require_access

blueprint = APIBlueprint("venue_clashes", __name__)


@blueprint.post("/venue-clashes/search")
@require_access(Access.STAFF)
@blueprint.input(VenueClashSearch, arg_name="body")
@blueprint.output(VenueClashPage)
def find_venue_clashes(body: VenueClashSearch) -> VenueClashPage:
    """Changes nothing. It is a POST because 500 bookings do not fit in a URL."""
    return venue_clashes.find_venue_clashes(body)
