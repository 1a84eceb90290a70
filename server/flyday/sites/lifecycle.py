"""Creating, transferring and deleting a site."""

from sqlalchemy import delete, select

from flyday.audit.recording import record_audit_event
from flyday.auth.models import SocketConnection, User
from flyday.auth.sessions import close_sockets
from flyday.database import db
from flyday.errors import FieldError
from flyday.notifications.creation import notify_users
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_site_change
from flyday.sites.member_removal import end_member_access, revoke_manager_access
from flyday.sites.models import CrewMember, Site
from flyday.sites.plans import (
    PlanRequiredError,
    can_own_another_site,
    get_user_plan,
    lock_site_ownership,
)
from flyday.sites.schemas import SiteCreationRequest
from flyday.sites.sockets import close_site_sockets


def create_site(owner: User, request: SiteCreationRequest) -> Site:
    lock_site_ownership(owner.id)
    if not can_own_another_site(owner.id):
        raise PlanRequiredError("A second site needs the site plan.")
    site = Site(
        owner_user_id=owner.id,
        plan=get_user_plan(owner.id),
        **request.model_dump(exclude={"has_messaging_consent"}),
    )
    db.session.add(site)
    db.session.flush()
    text = (
        f"{owner.display_name} created {site.name} "
        "and confirmed that its crew have agreed to be messaged"
    )
    record_audit_event(site.id, "site", text, actor_id=owner.id)
    return site


def transfer_site(access: SiteAccess, member: CrewMember) -> None:
    """Make member's user the owner. The old owner keeps only the access of their crew record."""
    site = access.site
    if member.user_id is None:
        raise FieldError("memberId", f"{member.name} needs to accept an invitation first.")
    if member.user_id == site.owner_user_id:
        raise FieldError("memberId", "You already own this site.")
    lock_site_ownership(member.user_id)
    if not can_own_another_site(member.user_id):
        message = f"{member.name} already owns a site and needs the site plan to own another."
        raise FieldError("memberId", message)

    site.owner_user_id = member.user_id
    site.plan = get_user_plan(member.user_id)
    member.access_level = "superintendent"
    close_site_sockets(site.id, access.user.id)
    if access.member is None or access.member.access_level != "superintendent":
        revoke_manager_access(site, access.user.id)
    record_site_change(access, "site", f"transferred the site to {member.name}")
    notify_users(
        [member.user_id],
        "roster",
        title=f"You now own {site.name}",
        body=f"{access.user.display_name} transferred the site to you.",
        path="/roster/site-settings",
        site_id=site.id,
    )


def delete_site(site: Site) -> None:
    linked_members = select(CrewMember).where(
        CrewMember.site_id == site.id, CrewMember.user_id.is_not(None)
    )
    # Two deletions lock the planners of their shared users in the same order, so cannot deadlock.
    for member in db.session.scalars(linked_members.order_by(CrewMember.user_id)).all():
        end_member_access(member)
    close_sockets(SocketConnection.site_id == site.id)
    db.session.execute(delete(Site).filter_by(id=site.id))
