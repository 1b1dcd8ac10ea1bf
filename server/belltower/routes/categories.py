from apiflask import APIBlueprint

from belltower.schemas.categories import CategoryPage
from belltower.services import categories
from belltower.web.access import Access, require_access

blueprint = APIBlueprint("categories", __name__)


@blueprint.get("/categories")
@require_access(Access.MEMBER)
@blueprint.output(CategoryPage)
def list_categories() -> CategoryPage:
    return categories.list_categories()
