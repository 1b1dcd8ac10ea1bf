"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import (
    BigInteger,
    BindParameter,
    DateTime,
    Integer,
    Row,
    Select,
    String,
    Uuid,
    literal,
    tuple_,
)
from sqlalchemy.orm import QueryableAttribute
from sqlalchemy.types import TypeEngine

from belltower.database import db_session
from belltower.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 50

SortColumns = Sequence[QueryableAttribute[Any]]

# The values that PostgreSQL accepts for each type of sort column, most specific type first.
CURSOR_VALUE_ADAPTERS: dict[type[TypeEngine[Any]], TypeAdapter[Any]] = {
    BigInteger: TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)]),
    Integer: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    String: TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")]),
    DateTime: TypeAdapter(AwareDatetime),
    Uuid: TypeAdapter(UUID),
}


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    cursor: str | None,
    *,
    descending: bool = False,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    `sort_columns` must be unique together, and never NULL in the selected rows.
    """
    if cursor:
        sort_key, last_key = tuple_(*sort_columns), tuple_(*_decode_cursor(cursor, sort_columns))
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column for column in sort_columns]
    statement = statement.add_columns(*sort_columns).order_by(*ordering).limit(page_size + 1)
    result = db_session.execute(statement).freeze()
    column_count = len(result().keys()) - len(sort_columns)
    rows = result().columns(*range(column_count)).fetchmany(page_size)
    if len(result.data) <= page_size:
        return rows, None
    last_values = tuple(result.data[page_size - 1])[column_count:]
    return rows, urlsafe_b64encode(to_json(last_values)).decode()


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> list[BindParameter[Any]]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            literal(_get_value_adapter(column).validate_python(value), column.type)
            for column, value in zip(sort_columns, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidInputError({"cursor": "cursor does not belong to this list"}) from error


def _get_value_adapter(column: QueryableAttribute[Any]) -> TypeAdapter[Any]:
    return next(
        adapter
        for column_type, adapter in CURSOR_VALUE_ADAPTERS.items()
        if isinstance(column.type, column_type)
    )
