from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from flyday.database import db
from flyday.errors import ApiError, NotFoundError
from flyday.sites.models import TicketType

MAX_TICKET_TYPE_COUNT = 200


def normalize_ticket_name(name: str) -> str:
    """Return the key by which ticket names match: name without case or whitespace."""
    return "".join(name.split()).casefold()


def list_ticket_types(site_id: UUID) -> list[TicketType]:
    statement = select(TicketType).filter_by(site_id=site_id).order_by(TicketType.name_key)
    return list(db.session.scalars(statement))


def get_ticket_type(site_id: UUID, ticket_type_id: UUID) -> TicketType:
    ticket_type = db.session.scalar(
        select(TicketType).filter_by(site_id=site_id, id=ticket_type_id)
    )
    if ticket_type is None:
        raise NotFoundError("That ticket is no longer on this site.")
    return ticket_type


def ensure_ticket_types(site_id: UUID, names: Iterable[str]) -> dict[str, TicketType]:
    """Map each of names to the site's matching type, creating missing ones. Needs lock_site."""
    types_by_key = {ticket_type.name_key: ticket_type for ticket_type in list_ticket_types(site_id)}
    types_by_name = {}
    for name in names:
        name_key = normalize_ticket_name(name)
        if name_key not in types_by_key:
            types_by_key[name_key] = TicketType(site_id=site_id, name=name, name_key=name_key)
        types_by_name[name] = types_by_key[name_key]
    if len(types_by_key) > MAX_TICKET_TYPE_COUNT:
        message = f"A site can track up to {MAX_TICKET_TYPE_COUNT} kinds of ticket."
        raise ApiError(422, "ticket_type_limit", message)
    db.session.add_all(types_by_key.values())
    db.session.flush()
    return types_by_name
