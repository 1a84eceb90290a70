"""Reading, adding and editing crew members. Every write needs lock_site."""

from uuid import UUID, uuid4

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import InstrumentedAttribute

from flyday.clock import get_current_time
from flyday.database import db
from flyday.errors import FieldError, ForbiddenError, NotFoundError
from flyday.sites.access import SiteAccess, select_subtree_ids
from flyday.sites.changes import record_site_change
from flyday.sites.member_filter import MemberIds, match_members
from flyday.sites.models import AccessLevel, CrewMember, Invitation
from flyday.sites.phones import InvalidPhoneError, normalize_phone
from flyday.sites.plans import require_member_capacity
from flyday.sites.required_tickets import get_required_ticket_names, set_required_tickets
from flyday.sites.schemas import MemberRequest, MemberResponse
from flyday.sites.sockets import close_site_sockets

AUDIT_LABELS_BY_COLUMN = {
    "name": "name",
    "phone": "mobile",
    "role": "role",
    "crew_name": "crew",
    "access_level": "access",
}


def find_active_member(site_id: UUID, member_id: UUID) -> CrewMember | None:
    statement = select(CrewMember).filter_by(site_id=site_id, id=member_id, archived_at=None)
    return db.session.scalar(statement)


def get_active_member(site_id: UUID, member_id: UUID) -> CrewMember:
    member = find_active_member(site_id, member_id)
    if member is None:
        raise NotFoundError("That person is no longer on this site.")
    return member


def require_grant_permission(access: SiteAccess, access_level: AccessLevel) -> None:
    """Refuse a user who may not grant or revoke access_level."""
    if access_level == "superintendent" and not access.is_owner:
        raise ForbiddenError("Only the site's owner can give or remove superintendent access.")


def get_manageable_member(access: SiteAccess, member_id: UUID) -> CrewMember:
    """Return an active member whom the superintendent may invite, unlink or archive."""
    member = get_active_member(access.site.id, member_id)
    require_grant_permission(access, member.access_level)
    return member


def list_members(access: SiteAccess, member_ids: MemberIds = None) -> list[MemberResponse]:
    """Return the active members among member_ids that access can see, sorted by name."""
    has_invitation = exists().where(
        Invitation.member_id == CrewMember.id, Invitation.expires_at > get_current_time()
    )
    statement = (
        select(
            CrewMember.id,
            CrewMember.name,
            CrewMember.phone,
            CrewMember.role,
            CrewMember.crew_name,
            CrewMember.parent_id,
            CrewMember.access_level,
            CrewMember.user_id,
            has_invitation.label("is_invited"),
        )
        .where(CrewMember.site_id == access.site.id, CrewMember.archived_at.is_(None))
        .where(match_members(CrewMember.id, member_ids))
        .order_by(func.lower(CrewMember.name), CrewMember.id)
    )
    required_names = get_required_ticket_names(access.site.id, member_ids)
    return [
        MemberResponse(
            id=row.id,
            name=row.name,
            phone=row.phone,
            role=row.role,
            crew_name=row.crew_name,
            parent_id=row.parent_id if access.can_see_member(row.parent_id) else None,
            access_level=row.access_level,
            is_linked=row.user_id is not None,
            is_owner=row.user_id == access.site.owner_user_id,
            is_invited=row.is_invited,
            required_tickets=required_names.get(row.id, []),
        )
        for row in db.session.execute(statement)
        if access.can_see_member(row.id)
    ]


def validate_member_phone(member: CrewMember, text: str, country: str) -> str:
    try:
        phone = normalize_phone(text, country)
    except InvalidPhoneError as error:
        raise FieldError("phone", str(error)) from error
    holder_id = db.session.scalar(
        select(CrewMember.id).filter_by(site_id=member.site_id, phone=phone, archived_at=None)
    )
    if holder_id not in (None, member.id):
        raise FieldError("phone", "That mobile number is already on this site.")
    return phone


def validate_member_parent(member: CrewMember, parent_id: UUID | None) -> UUID | None:
    if parent_id is None:
        return None
    parent = find_active_member(member.site_id, parent_id)
    if parent is None:
        raise FieldError("parentId", "Pick someone who is on this site.")
    if parent is member:
        raise FieldError("parentId", "They can't report to themselves.")
    if parent_id in set(db.session.scalars(select_subtree_ids(member.id))):
        raise FieldError("parentId", f"{parent.name} is already under {member.name}.")
    return parent_id


def match_existing_spelling(
    member: CrewMember, column: InstrumentedAttribute[str], text: str
) -> str:
    """Return text in the case that other members use, since crews and roles match exactly."""
    statement = select(column).where(
        CrewMember.site_id == member.site_id,
        CrewMember.id != member.id,
        CrewMember.archived_at.is_(None),
        func.lower(column) == func.lower(text),
    )
    return db.session.scalar(statement.order_by(column != text).limit(1)) or text


def save_member(access: SiteAccess, member: CrewMember, request: MemberRequest) -> None:
    if request.access_level != member.access_level:
        require_grant_permission(access, member.access_level)
        require_grant_permission(access, request.access_level)
    member.phone = validate_member_phone(member, request.phone, access.site.country)
    member.parent_id = validate_member_parent(member, request.parent_id)
    member.name = request.name
    member.role = match_existing_spelling(member, CrewMember.role, request.role)
    member.crew_name = match_existing_spelling(member, CrewMember.crew_name, request.crew_name)
    member.access_level = request.access_level
    db.session.add(member)
    db.session.flush()
    set_required_tickets(member, request.required_tickets)


def add_member(access: SiteAccess, request: MemberRequest) -> MemberResponse:
    require_member_capacity(access.site, added_count=1)
    member = CrewMember(id=uuid4(), site_id=access.site.id, access_level="worker")
    save_member(access, member, request)
    action = f"added {member.name} to {member.crew_name} as {member.role}"
    if member.access_level != "worker":
        action += f" with {member.access_level} access"
    record_site_change(access, "crew", action, member.id)
    return list_members(access, [member.id])[0]


def describe_member_changes(site_id: UUID, old: MemberResponse, new: MemberResponse) -> list[str]:
    changes = [
        f"{label} to {getattr(new, column_name)}"
        for column_name, label in AUDIT_LABELS_BY_COLUMN.items()
        if getattr(new, column_name) != getattr(old, column_name)
    ]
    if new.parent_id != old.parent_id:
        parent_name = get_active_member(site_id, new.parent_id).name if new.parent_id else "nobody"
        changes.append(f"lead to {parent_name}")
    if new.required_tickets != old.required_tickets:
        changes.append(f"required tickets to {' + '.join(new.required_tickets) or 'none'}")
    return changes


def update_member(access: SiteAccess, member: CrewMember, request: MemberRequest) -> MemberResponse:
    [old] = list_members(access, [member.id])
    save_member(access, member, request)
    if member.access_level != old.access_level:
        if member.access_level == "superintendent":
            # Someone other than the owner may hold these links.
            db.session.execute(delete(Invitation).filter_by(member_id=member.id))
        if member.user_id is not None:
            close_site_sockets(member.site_id, member.user_id)
    [new] = list_members(access, [member.id])
    if changes := describe_member_changes(member.site_id, old, new):
        record_site_change(access, "crew", f"changed {old.name}'s {', '.join(changes)}", member.id)
    return new
