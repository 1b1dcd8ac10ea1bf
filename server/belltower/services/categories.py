from sqlalchemy import select

from belltower.database import db_session
from belltower.models.category import Category
from belltower.schemas.categories import CategoryPage


def list_categories() -> CategoryPage:
    return CategoryPage(items=list(db_session.scalars(select(Category).order_by(Category.name))))
