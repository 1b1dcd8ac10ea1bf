from apiflask import APIBlueprint

from belltower.schemas.schools import SchoolPage
from belltower.services.administration import schools
from belltower.web.access import Access, require_access

blueprint = APIBlueprint("schools", __name__)


@blueprint.get("/schools")
@require_access(Access.PUBLIC)
@blueprint.output(SchoolPage)
def list_schools() -> SchoolPage:
    return SchoolPage(items=schools.list_schools())
