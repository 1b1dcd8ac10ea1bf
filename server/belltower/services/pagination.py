"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any

from sqlakeyset import InvalidPage, select_page, unserialize_bookmark
from sqlalchemy import Row, Select
from sqlalchemy.orm import QueryableAttribute

from belltower.database import database
from belltower.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 50

SortColumns = Sequence[QueryableAttribute[Any]]


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    cursor: str | None,
    *,
    descending: bool = False,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> tuple[list[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    `sort_columns` must be unique together, and never NULL in the selected rows.
    """
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    page = select_page(
        database.get_session(),
        statement.order_by(*ordering),
        per_page=page_size,
        after=_decode_cursor(cursor, sort_columns) if cursor else None,
    )
    if not page.paging.has_next:
        return list(page), None
    return list(page), urlsafe_b64encode(page.paging.bookmark_next.encode()).decode()


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    error = InvalidInputError({"cursor": "cursor does not belong to this list"})
    try:
        bookmark = urlsafe_b64decode(cursor).decode()
        keyset = unserialize_bookmark(bookmark).place or ()
    except (ValueError, InvalidPage) as cause:
        raise error from cause
    expected_types = [column.type.python_type for column in sort_columns]
    if "\x00" in bookmark or [type(value) for value in keyset] != expected_types:
        raise error
    return tuple(keyset)
