"""Reads of active crew members."""

from uuid import UUID

from sqlalchemy import exists, func, select

from flyday.clock import get_current_time
from flyday.database import db
from flyday.errors import ForbiddenError, NotFoundError
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import MemberIds, match_members
from flyday.sites.models import AccessLevel, CrewMember, Invitation
from flyday.sites.required_tickets import get_required_ticket_names
from flyday.sites.schemas import MemberResponse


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
