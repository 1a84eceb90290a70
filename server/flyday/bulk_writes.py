from collections.abc import Mapping, Sequence

from sqlalchemy import column, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert

from flyday.database import Base, db

Rows = Sequence[Mapping[str, object]]


def build_insert(model: type[Base], rows: Rows) -> Insert:
    """Build one statement, with all of rows in one JSON parameter."""
    column_names = list(rows[0])
    records = (
        func.jsonb_to_recordset(literal(rows, JSONB))
        .table_valued(*(column(name, model.__table__.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    return insert(model).from_select(column_names, select(records))


def insert_rows(model: type[Base], rows: Rows) -> None:
    """Faster than upsert_rows, for rows whose primary keys are known to be new."""
    if rows:
        db.session.execute(build_insert(model, rows))


def upsert_rows(model: type[Base], rows: Rows, updated_columns: Sequence[str] = ()) -> None:
    """Where the primary key already exists, only updated_columns change."""
    if not rows:
        return
    statement = build_insert(model, rows)
    if updated_columns:
        updates = {name: statement.excluded[name] for name in updated_columns}
        primary_key = model.__table__.primary_key
        statement = statement.on_conflict_do_update(index_elements=primary_key, set_=updates)
    else:
        statement = statement.on_conflict_do_nothing()
    db.session.execute(statement)
