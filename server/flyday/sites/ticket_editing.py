"""Changes to ticket types, requirements and records. Every function needs lock_site."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from flyday.bulk_writes import upsert_rows
from flyday.database import db
from flyday.errors import FieldError
from flyday.formatting import format_full_date
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_site_change
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember, CrewTicket, RequiredTicket, TicketType
from flyday.sites.schemas import (
    RoleTicketsRequest,
)
from flyday.sites.ticket_types import (
    ensure_ticket_types,
    get_ticket_type,
    normalize_ticket_name,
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
    record_site_change(access, "ticket", action, [member.id])


def save_crew_ticket(
    access: SiteAccess, member: CrewMember, ticket_type: TicketType, expiry_date: date | None
) -> None:
    ticket = db.session.get(CrewTicket, (member.id, ticket_type.id))
    if ticket and ticket.expiry_date == expiry_date:
        return
    db.session.merge(
        CrewTicket(member_id=member.id, ticket_type_id=ticket_type.id, expiry_date=expiry_date)
    )
    expiry = f"valid to {format_full_date(expiry_date)}" if expiry_date else "no expiry"
    action = f"recorded {member.name}'s {ticket_type.name} ({expiry})"
    record_site_change(access, "ticket", action, [member.id])


def remove_crew_ticket(access: SiteAccess, member: CrewMember, ticket_type: TicketType) -> None:
    if ticket := db.session.get(CrewTicket, (member.id, ticket_type.id)):
        db.session.delete(ticket)
        action = f"removed the record of {member.name}'s {ticket_type.name}"
        record_site_change(access, "ticket", action, [member.id])


def update_role_requirements(access: SiteAccess, request: RoleTicketsRequest) -> None:
    member_ids = db.session.scalars(
        select(CrewMember.id).filter_by(site_id=access.site.id, role=request.role, archived_at=None)
    ).all()
    if not member_ids:
        raise FieldError("role", "Nobody on this site has that role.")
    for ticket_type_id in set(request.added_ticket_type_ids):
        name = get_ticket_type(access.site.id, ticket_type_id).name
        upsert_rows(
            RequiredTicket,
            [
                {"member_id": member_id, "ticket_type_id": ticket_type_id}
                for member_id in member_ids
            ],
        )
        action = f"made {name} required for every {request.role}"
        record_site_change(access, "ticket", action, member_ids)
    for ticket_type_id in set(request.removed_ticket_type_ids):
        name = get_ticket_type(access.site.id, ticket_type_id).name
        db.session.execute(
            delete(RequiredTicket)
            .filter_by(ticket_type_id=ticket_type_id)
            .where(match_members(RequiredTicket.member_id, member_ids))
        )
        action = f"made {name} optional for every {request.role}"
        record_site_change(access, "ticket", action, member_ids)
