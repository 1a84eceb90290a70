"""Builds the matrix of members by ticket type."""

from sqlalchemy import func, select

from flyday.database import db
from flyday.planner.record_schemas import TicketData
from flyday.sites.access import SiteAccess
from flyday.sites.member_tickets import get_member_tickets, get_recorded_expiry_dates
from flyday.sites.models import CrewMember
from flyday.sites.schemas import (
    CrewTicketMatrixResponse,
    CrewTicketRowResponse,
    SharedTicketResponse,
    TicketTypeResponse,
)
from flyday.sites.ticket_types import (
    list_ticket_types,
    normalize_ticket_name,
)
from flyday.sites.wallet_tickets import get_shared_tickets


def build_ticket_matrix(access: SiteAccess) -> CrewTicketMatrixResponse:
    site_id = access.site.id
    members = db.session.execute(
        select(CrewMember.id, CrewMember.name, CrewMember.role, CrewMember.crew_name)
        .filter_by(site_id=site_id, archived_at=None)
        .order_by(func.lower(CrewMember.name), CrewMember.id)
    ).all()
    ticket_types = list_ticket_types(site_id)
    names_by_key = {ticket_type.name_key: ticket_type.name for ticket_type in ticket_types}
    member_tickets = get_member_tickets(site_id, access.visible_member_ids)
    shared_tickets = get_shared_tickets(site_id, access.visible_member_ids)
    recorded_dates = get_recorded_expiry_dates(site_id, shared_tickets.keys())

    def build_shared_ticket(ticket: TicketData) -> SharedTicketResponse:
        name = names_by_key.get(normalize_ticket_name(ticket.name), ticket.name)
        return SharedTicketResponse.model_validate(ticket.model_dump() | {"name": name})

    return CrewTicketMatrixResponse(
        ticket_types=list(map(TicketTypeResponse.model_validate, ticket_types)),
        rows=[
            CrewTicketRowResponse(
                member_id=member_id,
                name=name,
                role=role,
                crew_name=crew_name,
                required_tickets=member_tickets[member_id].required_names,
                expiry_dates=member_tickets[member_id].expiry_dates,
                recorded_expiry_dates=(
                    recorded_dates.get(member_id, {}) if member_id in shared_tickets else None
                ),
                shared_tickets=list(map(build_shared_ticket, shared_tickets.get(member_id, []))),
            )
            for member_id, name, role, crew_name in members
            if access.can_see_member(member_id)
        ],
    )
