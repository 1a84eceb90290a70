"""The tickets that members need and hold, by the name of the site's ticket type."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from flyday.database import db
from flyday.sites.member_filter import MemberIds, match_members
from flyday.sites.models import CrewMember, CrewTicket, RequiredTicket, TicketType
from flyday.sites.required_tickets import get_required_ticket_names
from flyday.sites.ticket_types import list_ticket_types, normalize_ticket_name
from flyday.sites.wallet_tickets import get_shared_tickets

# A name that is absent is not held. None means that the ticket never expires.
ExpiryDates = dict[str, date | None]


@dataclass(frozen=True, slots=True)
class MemberTickets:
    required_names: list[str]
    expiry_dates: ExpiryDates

    def get_last_valid_date(self, name: str) -> date:
        """Return date.min for a ticket that is not held, and date.max for one with no expiry."""
        return self.expiry_dates.get(name, date.min) or date.max

    def is_valid_on(self, name: str, on_date: date) -> bool:
        return on_date <= self.get_last_valid_date(name)


def get_recorded_expiry_dates(
    site_id: UUID, member_ids: MemberIds = None
) -> dict[UUID, ExpiryDates]:
    """Return the site's own records by member id. A member with none has no entry."""
    statement = (
        select(
            CrewTicket.member_id,
            func.array_agg(TicketType.name),
            func.array_agg(CrewTicket.expiry_date),
        )
        .join(TicketType)
        .where(TicketType.site_id == site_id, match_members(CrewTicket.member_id, member_ids))
        .group_by(CrewTicket.member_id)
    )
    return {
        member_id: dict(zip(names, expiry_dates, strict=True))
        for member_id, names, expiry_dates in db.session.execute(statement).all()
    }


def get_shared_last_valid_dates(
    site_id: UUID, member_ids: MemberIds = None
) -> dict[UUID, dict[str, date]]:
    """Return, by member id and type name, the latest expiry among the shared wallet tickets."""
    names_by_key = {
        ticket_type.name_key: ticket_type.name for ticket_type in list_ticket_types(site_id)
    }
    last_valid_dates: dict[UUID, dict[str, date]] = {}
    for member_id, tickets in get_shared_tickets(site_id, member_ids).items():
        dates = last_valid_dates[member_id] = {}
        for ticket in tickets:
            if name := names_by_key.get(normalize_ticket_name(ticket.name)):
                dates[name] = max(dates.get(name, date.min), ticket.expiry_date or date.max)
    return last_valid_dates


def get_expiry_dates(site_id: UUID, member_ids: MemberIds = None) -> dict[UUID, ExpiryDates]:
    """Return the held tickets by member id. A member with none has no entry.

    Of a site record and the shared wallet tickets with a matching name, the latest expiry counts.
    """
    expiry_dates = get_recorded_expiry_dates(site_id, member_ids)
    for member_id, shared_dates in get_shared_last_valid_dates(site_id, member_ids).items():
        dates = expiry_dates.setdefault(member_id, {})
        for name, last_date in shared_dates.items():
            if last_date > (dates.get(name, date.min) or date.max):
                dates[name] = None if last_date == date.max else last_date
    return expiry_dates


def get_member_tickets(site_id: UUID, member_ids: MemberIds = None) -> dict[UUID, MemberTickets]:
    """Return an entry for each of member_ids, by default every member, archived ones included."""
    required_names = get_required_ticket_names(site_id, member_ids)
    expiry_dates = get_expiry_dates(site_id, member_ids)
    if member_ids is None:
        member_ids = db.session.scalars(select(CrewMember.id).filter_by(site_id=site_id)).all()
    return {
        member_id: MemberTickets(required_names.get(member_id, []), expiry_dates.get(member_id, {}))
        for member_id in member_ids
    }


def list_lapsing_tickets(site_id: UUID, end_date: date) -> list[tuple[UUID, str, date]]:
    """Return (member id, name, last valid date) per required ticket that is invalid on end_date.

    The date is date.min for a ticket that is not held. Unlike get_member_tickets, this leaves the
    valid records in the database.
    """
    names_by_type_id = {ticket.id: ticket.name for ticket in list_ticket_types(site_id)}
    # Filtering both tables by type id keeps every plan within the site's own records.
    statement = (
        select(RequiredTicket.member_id, RequiredTicket.ticket_type_id, CrewTicket.expiry_date)
        .outerjoin(
            CrewTicket,
            (CrewTicket.member_id == RequiredTicket.member_id)
            & (CrewTicket.ticket_type_id == RequiredTicket.ticket_type_id)
            & CrewTicket.ticket_type_id.in_(names_by_type_id),
        )
        .where(RequiredTicket.ticket_type_id.in_(names_by_type_id))
        .where(CrewTicket.member_id.is_(None) | (CrewTicket.expiry_date < end_date))
    )
    shared_dates = get_shared_last_valid_dates(site_id)
    lapsing_tickets = []
    for member_id, type_id, expiry_date in db.session.execute(statement):
        name = names_by_type_id[type_id]
        shared_date = shared_dates.get(member_id, {}).get(name, date.min)
        last_valid_date = max(expiry_date or date.min, shared_date)
        if last_valid_date < end_date:
            lapsing_tickets.append((member_id, name, last_valid_date))
    return sorted(lapsing_tickets, key=lambda ticket: ticket[1])
