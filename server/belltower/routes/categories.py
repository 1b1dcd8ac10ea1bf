from uuid import UUID

from apiflask import APIBlueprint

from belltower.schemas.categories import CategoryDetail, CategoryInput, CategoryPage
from belltower.services.campus import categories
from belltower.web.access import Access, require_access

blueprint = APIBlueprint("categories", __name__)


@blueprint.get("/categories")
@require_access(Access.MEMBER)
@blueprint.output(CategoryPage)
def list_categories() -> CategoryPage:
    return categories.list_categories()


@blueprint.post("/categories")
@require_access(Access.ADMIN)
@blueprint.input(CategoryInput, arg_name="body")
@blueprint.output(CategoryDetail, status_code=201)
def create_category(body: CategoryInput) -> CategoryDetail:
    return categories.create_category(body)


@blueprint.put("/categories/<uuid:category_id>")
@require_access(Access.ADMIN)
@blueprint.input(CategoryInput, arg_name="body")
@blueprint.output(CategoryDetail)
def update_category(category_id: UUID, body: CategoryInput) -> CategoryDetail:
    return categories.update_category(category_id, body)


@blueprint.delete("/categories/<uuid:category_id>")
@require_access(Access.ADMIN)
@blueprint.output({}, status_code=204)
def delete_category(category_id: UUID) -> None:
    categories.delete_category(category_id)
