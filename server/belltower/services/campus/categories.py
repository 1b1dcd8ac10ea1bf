from uuid import UUID

from sqlalchemy import func, select

from belltower.database import db_session
from belltower.errors import ConflictError
from belltower.models.category import Category
from belltower.models.event import Event
from belltower.schemas.categories import CategoryDetail, CategoryInput, CategoryPage
from belltower.services.administration.school_locks import lock_for_deletion, lock_school
from belltower.services.lookup import get_by_id

MAX_CATEGORY_COUNT = 50


def list_categories() -> CategoryPage:
    statement = select(Category).order_by(func.lower(Category.name))
    return CategoryPage(items=list(db_session.scalars(statement)))


def create_category(values: CategoryInput) -> CategoryDetail:
    lock_school()
    _require_unique_name(values, category_id=None)
    if db_session.execute(select(func.count(Category.id))).scalar_one() >= MAX_CATEGORY_COUNT:
        raise ConflictError(
            "too_many_categories",
            f"the school has reached max_count={MAX_CATEGORY_COUNT} categories",
            max_count=MAX_CATEGORY_COUNT,
        )
    category = Category(**values.model_dump())
    db_session.add(category)
    db_session.flush()
    return CategoryDetail.model_validate(category)


def update_category(category_id: UUID, values: CategoryInput) -> CategoryDetail:
    lock_school()
    category = get_by_id(Category, category_id)
    _require_unique_name(values, category_id)
    category.name, category.color, category.icon = values.name, values.color, values.icon
    return CategoryDetail.model_validate(category)


def delete_category(category_id: UUID) -> None:
    category = lock_for_deletion(Category, category_id)
    statement = select(func.count(Event.id)).where(Event.category_id == category_id)
    if event_count := db_session.scalar(statement):
        raise ConflictError(
            "category_in_use",
            f"category_id={category_id} is used by event_count={event_count}",
            event_count=event_count,
        )
    db_session.delete(category)


def _require_unique_name(values: CategoryInput, category_id: UUID | None) -> None:
    existing = db_session.scalar(
        select(Category).where(func.lower(Category.name) == func.lower(values.name))
    )
    if existing is not None and existing.id != category_id:
        raise ConflictError(
            "duplicate_category",
            f"category_id={existing.id} has the same name",
            is_identical=all(getattr(existing, name) == value for name, value in values),
        )
