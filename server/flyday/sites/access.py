"""Who may do what on a site. Every route under /sites/{siteId} calls one of these."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from flyday.auth.models import User
from flyday.auth.sessions import get_current_user
from flyday.database import db
from flyday.errors import ApiError, ForbiddenError
from flyday.sites.models import AccessLevel, CrewMember, Site


@dataclass(frozen=True)
class SiteAccess:
    site: Site
    user: User
    access_level: AccessLevel
    # The user's own crew record. An owner need not have one.
    member: CrewMember | None
    # None means every member of the site.
    visible_member_ids: frozenset[UUID] | None

    @property
    def is_owner(self) -> bool:
        return self.site.owner_user_id == self.user.id

    def can_see_member(self, member_id: UUID) -> bool:
        """member_id must already be known to belong to this site."""
        return self.visible_member_ids is None or member_id in self.visible_member_ids


def select_subtree_ids(member_id: UUID) -> Select[UUID]:
    """Build the query for member_id and the ids of everyone below it in the hierarchy."""
    subtree = select(CrewMember.id).where(CrewMember.id == member_id).cte(recursive=True)
    subtree = subtree.union(select(CrewMember.id).where(CrewMember.parent_id == subtree.c.id))
    return select(subtree.c.id)


def match_supervised_members(supervisor: CrewMember) -> ColumnElement[bool]:
    """Build a filter for the members with the supervisor's crew_name or below the supervisor."""
    is_in_subtree = CrewMember.id.in_(select_subtree_ids(supervisor.id))
    return (CrewMember.crew_name == supervisor.crew_name) | is_in_subtree


def get_supervised_member_ids(supervisor: CrewMember) -> frozenset[UUID]:
    statement = select(CrewMember.id).where(
        CrewMember.site_id == supervisor.site_id,
        CrewMember.archived_at.is_(None),
        match_supervised_members(supervisor),
    )
    return frozenset(db.session.scalars(statement))


def find_site_access(site_id: UUID, user: User) -> SiteAccess | None:
    site = db.session.get(Site, site_id)
    if site is None:
        return None
    member = db.session.scalar(
        select(CrewMember).filter_by(site_id=site_id, user_id=user.id, archived_at=None)
    )
    if site.owner_user_id == user.id or (member and member.access_level == "superintendent"):
        return SiteAccess(site, user, "superintendent", member, visible_member_ids=None)
    if member is None:
        return None
    if member.access_level == "supervisor":
        return SiteAccess(site, user, "supervisor", member, get_supervised_member_ids(member))
    return SiteAccess(site, user, "worker", member, frozenset({member.id}))


def require_site_access(site_id: UUID) -> SiteAccess:
    """Answer an outsider with 404, which does not reveal whether site_id exists."""
    access = find_site_access(site_id, get_current_user())
    if access is None:
        raise ApiError(404, "site_not_found", "You don't have access to this site.")
    return access


def require_supervisor(site_id: UUID) -> SiteAccess:
    """Allow supervisors and superintendents. The caller filters by visible_member_ids."""
    access = require_site_access(site_id)
    if access.access_level == "worker":
        raise ForbiddenError("Only a supervisor or superintendent can do that.")
    return access


def require_superintendent(site_id: UUID) -> SiteAccess:
    access = require_site_access(site_id)
    if access.access_level != "superintendent":
        raise ForbiddenError("Only a superintendent can do that.")
    return access


def require_owner(site_id: UUID) -> SiteAccess:
    access = require_site_access(site_id)
    if not access.is_owner:
        raise ForbiddenError("Only the site's owner can do that.")
    return access


def get_superintendent_user_ids(site: Site) -> set[UUID]:
    statement = select(CrewMember.user_id).filter_by(
        site_id=site.id, access_level="superintendent", archived_at=None
    )
    return {site.owner_user_id, *filter(None, db.session.scalars(statement))}
