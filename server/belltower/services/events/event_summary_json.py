"""Selects each event as the JSON text of an EventSummary."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func, literal_column, select

from belltower.models.base import SchoolOwned
from belltower.models.category import Category
from belltower.models.event import Event
from belltower.models.venue import Venue
from belltower.schemas.base import ResponseModel
from belltower.schemas.categories import CategoryDetail
from belltower.schemas.events import EventSummary
from belltower.schemas.venues import VenueSummary


def _build_json_object(
    schema: type[ResponseModel], model: type[SchoolOwned], **overrides: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Build the fields of `schema` as one JSON object, from `overrides` or else from `model`."""
    arguments = []
    for name in schema.model_fields:
        arguments += [
            literal_column(f"'{name}'"),
            overrides[name] if name in overrides else getattr(model, name),
        ]
    return func.json_build_object(*arguments)


# Pydantic parses one JSON text several times faster than the ORM loads an event with its relations.
# With subqueries in place of joins, PostgreSQL reads a page in index order and then stops.
_EVENT_SUMMARY_JSON = _build_json_object(
    EventSummary,
    Event,
    category=select(_build_json_object(CategoryDetail, Category))
    .where(Category.id == Event.category_id)
    .correlate(Event)
    .scalar_subquery(),
    venue=select(_build_json_object(VenueSummary, Venue))
    .where(Venue.id == Event.venue_id)
    .correlate(Event)
    .scalar_subquery(),
    seats_left=func.coalesce(Event.capacity, 0) - Event.taken_seat_count,
    chat_channel_id=Event.id,
)
SELECT_EVENT_SUMMARIES = select(cast(_EVENT_SUMMARY_JSON, Text)).select_from(Event)
