from uuid import UUID

from sqlalchemy import delete, func, select

from flyday.database import db
from flyday.sites.member_filter import MemberIds, match_members
from flyday.sites.models import CrewMember, RequiredTicket, TicketType
from flyday.sites.ticket_types import ensure_ticket_types


def get_required_ticket_names(site_id: UUID, member_ids: MemberIds = None) -> dict[UUID, list[str]]:
    """Return sorted ticket type names by member id. A member who needs none has no entry."""
    statement = (
        select(RequiredTicket.member_id, func.array_agg(TicketType.name))
        .join(TicketType)
        .where(TicketType.site_id == site_id, match_members(RequiredTicket.member_id, member_ids))
        .group_by(RequiredTicket.member_id)
    )
    return {member_id: sorted(names) for member_id, names in db.session.execute(statement)}


def set_required_tickets(member: CrewMember, names: list[str]) -> None:
    ticket_types = set(ensure_ticket_types(member.site_id, names).values())
    db.session.execute(delete(RequiredTicket).filter_by(member_id=member.id))
    db.session.add_all(
        RequiredTicket(member_id=member.id, ticket_type_id=ticket_type.id)
        for ticket_type in ticket_types
    )
