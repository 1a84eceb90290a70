from collections.abc import Mapping, Sequence

from sqlalchemy import column, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from flyday.database import Base, db


def upsert_rows(
    model: type[Base], rows: Sequence[Mapping[str, object]], updated_columns: Sequence[str] = ()
) -> None:
    """Insert rows in one statement, as one JSON parameter.

    Where the primary key already exists, only updated_columns change.
    """
    if not rows:
        return
    table = model.__table__
    column_names = list(rows[0])
    records = (
        func.jsonb_to_recordset(literal(rows, JSONB))
        .table_valued(*(column(name, table.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    statement = insert(model).from_select(column_names, select(records))
    if updated_columns:
        updates = {name: statement.excluded[name] for name in updated_columns}
        statement = statement.on_conflict_do_update(index_elements=table.primary_key, set_=updates)
    else:
        statement = statement.on_conflict_do_nothing()
    db.session.execute(statement)
