from uuid import UUID

from belltower.models.category import CategoryIcon
from belltower.schemas.base import Page, ResponseModel


class CategoryDetail(ResponseModel):
    id: UUID
    name: str
    color: str
    icon: CategoryIcon


class CategoryPage(Page[CategoryDetail]):
    pass
