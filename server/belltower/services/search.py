from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true


def _fold_text(text: str | SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.lower(func.unaccent(text))


def build_search_condition(
    query: str, *columns: SQLColumnExpression[str] | SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match rows whose columns contain every word of `query`, ignoring case and accents."""
    searched_text = _fold_text(func.concat_ws(" ", *columns))
    return and_(
        true(), *(func.strpos(searched_text, _fold_text(word)) > 0 for word in query.split())
    )
