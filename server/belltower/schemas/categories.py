from uuid import UUID

from pydantic import Field

from belltower.models.category import CategoryIcon
from belltower.schemas.base import Page, RequestModel, ResponseModel


class CategoryInput(RequestModel):
    name: str = Field(min_length=1, max_length=40)
    color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")
    icon: CategoryIcon = CategoryIcon.MEGAPHONE


class CategoryDetail(ResponseModel):
    id: UUID
    name: str
    color: str
    icon: CategoryIcon


class CategoryPage(Page[CategoryDetail]):
    pass
