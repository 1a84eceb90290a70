"""The tickets that members need and hold, by the name of the site's ticket type."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from flyday.database import db
from flyday.sites.models import CrewMember, CrewTicket, TicketType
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


def get_recorded_expiry_dates(site_id: UUID) -> dict[UUID, ExpiryDates]:
    """Return the site's own records by member id. A member with none has no entry."""
    statement = (
        select(
            CrewTicket.member_id,
            func.array_agg(TicketType.name),
            func.array_agg(CrewTicket.expiry_date),
        )
        .join(TicketType)
        .where(TicketType.site_id == site_id)
        .group_by(CrewTicket.member_id)
    )
    return {
        member_id: dict(zip(names, expiry_dates, strict=True))
        for member_id, names, expiry_dates in db.session.execute(statement)
    }


def get_member_tickets(site_id: UUID) -> dict[UUID, MemberTickets]:
    """Return an entry for every member of the site, archived ones included.

    Of a site record and the shared wallet tickets with a matching name, the latest expiry counts.
    """
    required_names = get_required_ticket_names(site_id)
    expiry_dates = get_recorded_expiry_dates(site_id)
    tickets_by_member_id = {
        member_id: MemberTickets(required_names.get(member_id, []), expiry_dates.get(member_id, {}))
        for member_id in db.session.scalars(select(CrewMember.id).filter_by(site_id=site_id))
    }

    names_by_key = {
        ticket_type.name_key: ticket_type.name for ticket_type in list_ticket_types(site_id)
    }
    shared_tickets_by_member_id = get_shared_tickets(site_id)
    for member_id, tickets in tickets_by_member_id.items():
        for shared_ticket in shared_tickets_by_member_id.get(member_id, []):
            name = names_by_key.get(normalize_ticket_name(shared_ticket.name))
            if name and not tickets.is_valid_on(name, shared_ticket.expiry_date or date.max):
                tickets.expiry_dates[name] = shared_ticket.expiry_date
    return tickets_by_member_id
