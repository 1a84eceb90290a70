"""Adding and editing crew members. Every write needs lock_site."""

from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.orm import InstrumentedAttribute

from flyday.database import db
from flyday.errors import FieldError
from flyday.messaging.outbox import redirect_queued_messages
from flyday.sites.access import SiteAccess, select_subtree_ids
from flyday.sites.changes import record_site_change
from flyday.sites.member_removal import revoke_manager_access
from flyday.sites.members import (
    find_active_member,
    get_active_member,
    list_members,
    require_grant_permission,
)
from flyday.sites.models import AccessLevel, CrewMember, Invitation, Site
from flyday.sites.phones import InvalidPhoneError, normalize_phone
from flyday.sites.plans import require_member_capacity
from flyday.sites.required_tickets import set_required_tickets
from flyday.sites.schemas import MemberRequest, MemberResponse
from flyday.sites.sockets import close_site_sockets

AUDIT_LABELS_BY_COLUMN = {
    "name": "name",
    "phone": "mobile",
    "role": "role",
    "crew_name": "crew",
    "access_level": "access",
}


def parse_phone_field(text: str, country: str) -> str:
    try:
        return normalize_phone(text, country)
    except InvalidPhoneError as error:
        raise FieldError("phone", str(error)) from error


def validate_member_phone(member: CrewMember, text: str, country: str) -> str:
    phone = parse_phone_field(text, country)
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


def find_archived_member(site: Site, request: MemberRequest) -> CrewMember | None:
    """Match the name as well as the phone, because a site phone passes from person to person."""
    return db.session.scalar(
        select(CrewMember)
        .filter_by(site_id=site.id, phone=parse_phone_field(request.phone, site.country))
        .where(CrewMember.archived_at.is_not(None))
        .where(func.lower(CrewMember.name) == func.lower(request.name))
        .order_by(CrewMember.archived_at.desc())
        .limit(1)
    )


def add_member(access: SiteAccess, request: MemberRequest) -> MemberResponse:
    """Add a member, or restore the archived one whom request describes."""
    require_member_capacity(access.site, added_count=1)
    archived_member = find_archived_member(access.site, request)
    member = archived_member or CrewMember(id=uuid4(), site_id=access.site.id)
    # save_member then checks that access may grant any higher level.
    member.access_level = "worker"
    save_member(access, member, request)
    member.archived_at = None
    verb = "restored" if archived_member else "added"
    action = f"{verb} {member.name} to {member.crew_name} as {member.role}"
    if member.access_level != "worker":
        action += f" with {member.access_level} access"
    record_site_change(access, "crew", action, [member.id])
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


def apply_access_change(site: Site, member: CrewMember, old_access_level: AccessLevel) -> None:
    if member.access_level == "superintendent":
        # Someone other than the owner may hold these links.
        db.session.execute(delete(Invitation).filter_by(member_id=member.id))
    if member.user_id is None:
        return
    close_site_sockets(site.id, member.user_id)
    is_demotion = old_access_level == "superintendent" or member.access_level == "worker"
    if is_demotion:
        revoke_manager_access(site, member.user_id)


def update_member(access: SiteAccess, member: CrewMember, request: MemberRequest) -> MemberResponse:
    [old] = list_members(access, [member.id])
    save_member(access, member, request)
    if member.phone != old.phone:
        redirect_queued_messages(member.site_id, old.phone, member.phone)
    if member.access_level != old.access_level:
        apply_access_change(access.site, member, old.access_level)
    [new] = list_members(access, [member.id])
    named_member_ids = [member.id]
    if new.parent_id and new.parent_id != old.parent_id:
        named_member_ids.append(new.parent_id)
    if changes := describe_member_changes(member.site_id, old, new):
        action = f"changed {old.name}'s {', '.join(changes)}"
        record_site_change(access, "crew", action, named_member_ids)
    return new
