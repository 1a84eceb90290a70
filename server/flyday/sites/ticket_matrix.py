"""Reading and editing the matrix of members by ticket type. Every write needs lock_site."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from flyday.database import db
from flyday.errors import FieldError
from flyday.planner.record_schemas import TicketData
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_site_change
from flyday.sites.member_tickets import get_member_tickets, get_recorded_expiry_dates
from flyday.sites.models import CrewMember, CrewTicket, RequiredTicket, TicketType
from flyday.sites.schemas import (
    CrewTicketMatrixResponse,
    CrewTicketRowResponse,
    RoleTicketsRequest,
    SharedTicketResponse,
    TicketTypeResponse,
)
from flyday.sites.ticket_types import (
    ensure_ticket_types,
    get_ticket_type,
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


def require_unused_name(site_id: UUID, name: str, renamed_type_id: UUID | None = None) -> None:
    existing_type = db.session.scalar(
        select(TicketType).filter_by(site_id=site_id, name_key=normalize_ticket_name(name))
    )
    if existing_type and existing_type.id != renamed_type_id:
        raise FieldError("name", f"This site already tracks {existing_type.name}.")


def add_ticket_type(access: SiteAccess, name: str) -> TicketType:
    require_unused_name(access.site.id, name)
    record_site_change(access, "ticket", f"started tracking {name}")
    return ensure_ticket_types(access.site.id, [name])[name]


def rename_ticket_type(access: SiteAccess, ticket_type: TicketType, name: str) -> None:
    if name == ticket_type.name:
        return
    require_unused_name(access.site.id, name, ticket_type.id)
    record_site_change(access, "ticket", f"renamed {ticket_type.name} to {name}")
    ticket_type.name = name
    ticket_type.name_key = normalize_ticket_name(name)


def remove_ticket_type(access: SiteAccess, ticket_type: TicketType) -> None:
    record_site_change(access, "ticket", f"stopped tracking {ticket_type.name}")
    db.session.delete(ticket_type)


def set_ticket_requirement(
    access: SiteAccess, member: CrewMember, ticket_type: TicketType, is_required: bool
) -> None:
    requirement = db.session.get(RequiredTicket, (member.id, ticket_type.id))
    if is_required == (requirement is not None):
        return
    if requirement is None:
        db.session.add(RequiredTicket(member_id=member.id, ticket_type_id=ticket_type.id))
    else:
        db.session.delete(requirement)
    state = "required" if is_required else "optional"
    action = f"made {ticket_type.name} {state} for {member.name}"
    record_site_change(access, "ticket", action, member.id)


def save_crew_ticket(
    access: SiteAccess, member: CrewMember, ticket_type: TicketType, expiry_date: date | None
) -> None:
    ticket = db.session.get(CrewTicket, (member.id, ticket_type.id))
    if ticket and ticket.expiry_date == expiry_date:
        return
    db.session.merge(
        CrewTicket(member_id=member.id, ticket_type_id=ticket_type.id, expiry_date=expiry_date)
    )
    expiry = f"valid to {expiry_date.day} {expiry_date:%b %Y}" if expiry_date else "no expiry"
    action = f"recorded {member.name}'s {ticket_type.name} ({expiry})"
    record_site_change(access, "ticket", action, member.id)


def remove_crew_ticket(access: SiteAccess, member: CrewMember, ticket_type: TicketType) -> None:
    if ticket := db.session.get(CrewTicket, (member.id, ticket_type.id)):
        db.session.delete(ticket)
        action = f"removed the record of {member.name}'s {ticket_type.name}"
        record_site_change(access, "ticket", action, member.id)


def update_role_requirements(access: SiteAccess, request: RoleTicketsRequest) -> None:
    member_ids = select(CrewMember.id).filter_by(
        site_id=access.site.id, role=request.role, archived_at=None
    )
    if db.session.scalar(member_ids.limit(1)) is None:
        raise FieldError("role", "Nobody on this site has that role.")

    for ticket_type_id in set(request.added_ticket_type_ids):
        name = get_ticket_type(access.site.id, ticket_type_id).name
        rows = member_ids.add_columns(literal(ticket_type_id))
        db.session.execute(
            insert(RequiredTicket)
            .from_select(["member_id", "ticket_type_id"], rows)
            .on_conflict_do_nothing()
        )
        record_site_change(access, "ticket", f"made {name} required for every {request.role}")

    for ticket_type_id in set(request.removed_ticket_type_ids):
        name = get_ticket_type(access.site.id, ticket_type_id).name
        db.session.execute(
            delete(RequiredTicket)
            .filter_by(ticket_type_id=ticket_type_id)
            .where(RequiredTicket.member_id.in_(member_ids))
        )
        record_site_change(access, "ticket", f"made {name} optional for every {request.role}")
