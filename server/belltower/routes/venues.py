from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.base import PageQuery
from belltower.schemas.venues import VenueDetail, VenueInput, VenuePage
from belltower.services.campus import venues
from belltower.web.access import Access, require_access

# Events need a venue, so these routes do not depend on the map feature.
blueprint = APIBlueprint("venues", __name__)


@blueprint.get("/venues")
@require_access(Access.MEMBER)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(VenuePage)
def list_venues(query: PageQuery) -> VenuePage:
    return venues.list_venues(query.cursor)


@blueprint.post("/venues")
@require_access(Access.ADMIN)
@blueprint.input(VenueInput, arg_name="body")
@blueprint.output(VenueDetail, status_code=201)
def create_venue(body: VenueInput) -> VenueDetail:
    return venues.create_venue(body)


@blueprint.put("/venues/<uuid:venue_id>")
@require_access(Access.ADMIN)
@blueprint.input(VenueInput, arg_name="body")
@blueprint.output(VenueDetail)
def update_venue(venue_id: UUID, body: VenueInput) -> VenueDetail:
    return venues.update_venue(venue_id, body)


@blueprint.delete("/venues/<uuid:venue_id>")
@require_access(Access.ADMIN)
@blueprint.output({}, status_code=204)
def delete_venue(venue_id: UUID) -> None:
    venues.delete_venue(venue_id)
