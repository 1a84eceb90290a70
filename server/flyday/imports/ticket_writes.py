"""Writes the tickets of imported rows. A blank cell leaves the site's data as it is."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, delete, func, literal, select, tuple_

from flyday.bulk_writes import insert_rows, upsert_rows
from flyday.cooperation import iterate_cooperatively
from flyday.database import db
from flyday.imports.rows import CrewRow
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewTicket, RequiredTicket
from flyday.sites.ticket_types import ensure_ticket_types

TypeIdsByName = dict[str, UUID]


def replace_required_tickets(rows: list[CrewRow], type_ids: TypeIdsByName) -> None:
    replaced_ids = [row.member_id for row in rows if row.is_update and row.required_tickets]
    db.session.execute(
        delete(RequiredTicket).where(match_members(RequiredTicket.member_id, replaced_ids))
    )
    values = [
        {"member_id": row.member_id, "ticket_type_id": type_ids[name]}
        for row in rows
        for name in row.required_tickets
    ]
    insert_rows(RequiredTicket, values)


def delete_unheld_tickets(rows: list[CrewRow], type_ids: TypeIdsByName) -> None:
    keys = [
        (row.member_id, type_ids[name])
        for row in rows
        if row.is_update
        for name, cell in row.ticket_cells.items()
        if not cell.is_held
    ]
    if keys:
        arrays = [func.unnest(literal(list(ids), ARRAY(Uuid))) for ids in zip(*keys, strict=True)]
        key_columns = tuple_(CrewTicket.member_id, CrewTicket.ticket_type_id)
        db.session.execute(delete(CrewTicket).where(key_columns.in_(select(*arrays))))


def save_stated_expiries(rows: list[CrewRow], type_ids: TypeIdsByName) -> None:
    # Keyed by type, because two columns can name the same one. The later column wins.
    expiry_dates = {
        (row.member_id, type_ids[name]): cell.expiry_date
        for row in iterate_cooperatively(rows)
        for name, cell in row.ticket_cells.items()
        if cell.states_expiry
    }
    values = [
        {"member_id": member_id, "ticket_type_id": type_id, "expiry_date": expiry_date}
        for (member_id, type_id), expiry_date in expiry_dates.items()
    ]
    upsert_rows(CrewTicket, values, updated_columns=["expiry_date"])


def list_undated_ticket_names(row: CrewRow) -> list[str]:
    return row.assumed_tickets + [
        name for name, cell in row.ticket_cells.items() if cell.is_held and not cell.states_expiry
    ]


def save_undated_tickets(rows: list[CrewRow], type_ids: TypeIdsByName) -> None:
    """Record the held tickets whose expiry the file omits. An existing record keeps its own."""
    values = [
        {"member_id": row.member_id, "ticket_type_id": type_ids[name]}
        for row in rows
        for name in list_undated_ticket_names(row)
    ]
    upsert_rows(CrewTicket, values)


def save_tickets(site_id: UUID, rows: list[CrewRow]) -> None:
    names = dict.fromkeys(
        name for row in rows for name in (*row.required_tickets, *row.ticket_cells)
    )
    types_by_name = ensure_ticket_types(site_id, names)
    type_ids = {name: ticket_type.id for name, ticket_type in types_by_name.items()}
    replace_required_tickets(rows, type_ids)
    delete_unheld_tickets(rows, type_ids)
    save_stated_expiries(rows, type_ids)
    save_undated_tickets(rows, type_ids)
