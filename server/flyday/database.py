from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Engine, MetaData, Text, event, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

from flyday.clock import get_current_time
from flyday.exception_log import log_exception

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]

COMMIT_CALLBACKS_KEY = "commit_callbacks"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


@event.listens_for(Engine, "connect")
def configure_query_planner(connection: DBAPIConnection, _: object) -> None:
    cursor = connection.cursor()
    # PostgreSQL compiles a roster query for longer than it then runs.
    cursor.execute("SET jit = off")
    # The default assumes spinning disks, and scans a small table for each foreign key check.
    cursor.execute("SET random_page_cost = 1.1")
    connection.commit()


def acquire_transaction_lock(lock_name: str) -> None:
    """Block until this transaction holds the advisory lock lock_name; its end releases it."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


def insert_if_absent(model: type[Base], **values: object) -> bool:
    """Return True only to the one caller, in any process, that inserts the row."""
    statement = insert(model).values(values).on_conflict_do_nothing().returning(true())
    return db.session.scalar(statement) is not None


@contextmanager
def isolate_transaction(log_context: str) -> Iterator[None]:
    """Commit one item of a job. A failure is rolled back and logged, so that the job continues."""
    try:
        yield
        db.session.commit()
    except Exception as error:
        db.session.rollback()
        log_exception(error, log_context)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call callback when the transaction commits, and never if it rolls back.

    callback must not use the session.
    """
    db.session.info.setdefault(COMMIT_CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(COMMIT_CALLBACKS_KEY, []):
            callback()


@event.listens_for(Session, "after_rollback")
def discard_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(COMMIT_CALLBACKS_KEY, None)
