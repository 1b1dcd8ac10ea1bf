"""The unit of work, its transaction and the central school filter."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any, cast
from uuid import UUID
from weakref import WeakKeyDictionary

import structlog
from flask import Flask, current_app, g
from sqlalchemy import Connection, Engine, Executable, Uuid, bindparam, create_engine, event
from sqlalchemy.orm import ORMExecuteState, Session, with_loader_criteria
from werkzeug.local import LocalProxy

from belltower.models import load_metadata
from belltower.models.base import SchoolOwned

STATEMENT_TIMEOUT_MS = 10_000
LOCK_TIMEOUT_MS = 5_000
IDLE_TRANSACTION_TIMEOUT_MS = 60_000
CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10
# A small pool gives the holder of an event's row lock the CPU sooner during a rush.
POOL_SIZE = 4

logger = structlog.get_logger()


class SchoolScopedSession(Session):
    """Restricts every ORM select, update and delete to the school given to `scope_to_school`.

    Without a school, a statement must carry `execution_options(all_schools=True)`.
    """


@dataclass(frozen=True)
class Engines:
    transactional: Engine
    autocommit: Engine


def get_engines() -> Engines:
    engines: Engines = current_app.extensions["engines"]
    return engines


def _get_session() -> Session:
    if "db_session" not in g:
        g.db_session = SchoolScopedSession(get_engines().transactional, expire_on_commit=False)
    session: Session = g.db_session
    return session


def _close_session(_error: BaseException | None) -> None:
    if "db_session" in g:
        g.pop("db_session").close()


db_session = cast(Session, LocalProxy(_get_session))


def init_database(app: Flask, database_url: str) -> None:
    load_metadata()
    engine_options: dict[str, Any] = {
        "url": database_url,
        "pool_size": POOL_SIZE,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c timezone=UTC -c statement_timeout={STATEMENT_TIMEOUT_MS}"
            f" -c lock_timeout={LOCK_TIMEOUT_MS}"
            f" -c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_MS}",
        },
    }
    app.extensions["engines"] = Engines(
        transactional=create_engine(isolation_level="READ COMMITTED", **engine_options),
        autocommit=create_engine(
            isolation_level="AUTOCOMMIT",
            pool_pre_ping=True,
            **engine_options,
        ),
    )
    app.teardown_appcontext(_close_session)


def connect_autocommit() -> Connection:
    """Open a connection outside the current transaction, from a pool of its own."""
    return get_engines().autocommit.connect()


def scope_to_school(school_id: UUID) -> None:
    db_session.info["school_id"] = school_id


def get_scoped_school_id() -> UUID:
    school_id: UUID = db_session.info["school_id"]
    return school_id


def run_after_commit(callback: Callable[[], None]) -> None:
    """Run `callback` once the transaction has committed. A rollback discards it."""
    db_session.info.setdefault("after_commit_callbacks", []).append(callback)


def release_connection() -> None:
    """End the read-only start of a transaction, so that slow work holds no connection.

    Call it before the first write or row lock. The next statement takes a connection again.
    """
    db_session.commit()


@contextmanager
def begin_transaction(school_id: UUID | None = None) -> Iterator[None]:
    """Commit on success, roll back on an exception, and release the connection either way."""
    session = _get_session()
    try:
        if school_id is not None:
            scope_to_school(school_id)
        yield
        session.commit()
        callbacks = session.info.get("after_commit_callbacks", [])
    finally:
        session.close()
        session.info.clear()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The write is durable, so the caller must still see it succeed.
            logger.exception("after_commit_callback_failed")


# The school ID is read at execution, so one filtered statement serves every school.
_SCOPED_SCHOOL_ID = bindparam("scoped_school_id", callable_=get_scoped_school_id, type_=Uuid)
_SCHOOL_CRITERIA = with_loader_criteria(
    SchoolOwned,
    lambda model: model.school_id == _SCOPED_SCHOOL_ID,
    include_aliases=True,
    propagate_to_loaders=False,
    track_closure_variables=False,
)
# Reusing the filtered copy lets SQLAlchemy reuse the cache key of a module-level statement.
_filtered_statements: WeakKeyDictionary[Executable, Executable] = WeakKeyDictionary()


@event.listens_for(SchoolScopedSession, "do_orm_execute")
def _apply_school_filter(state: ORMExecuteState) -> None:
    # Relationship and column loads start from a row that has passed the filter.
    if state.is_relationship_load or state.is_column_load or state.is_insert:
        return
    if state.execution_options.get("all_schools"):
        return
    if "school_id" not in state.session.info:
        raise RuntimeError("statement needs scope_to_school() or all_schools=True")
    if state.statement not in _filtered_statements:
        _filtered_statements[state.statement] = state.statement.options(_SCHOOL_CRITERIA)
    state.statement = _filtered_statements[state.statement]


@event.listens_for(SchoolScopedSession, "transient_to_pending")
def _assign_school_id(session: Session, instance: object) -> None:
    if isinstance(instance, SchoolOwned):
        instance.school_id = session.info["school_id"]
