"""Ending a member's access. Each function needs lock_site."""

from uuid import UUID

from sqlalchemy import delete, select, update

from flyday.clock import get_current_time
from flyday.database import db
from flyday.notifications.inbox import delete_site_notifications
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_site_change
from flyday.sites.models import CrewMember, Invitation, Site
from flyday.sites.signals import member_archived, member_unlinking
from flyday.sites.sockets import close_site_sockets
from flyday.sites.wallet_tickets import end_ticket_shares


def revoke_manager_access(site: Site, user_id: UUID) -> None:
    """Delete the site notifications of a user whose access is reduced, and the links they issued.

    A notification can name any member, and a link would let its issuer join again as its member.
    """
    if user_id == site.owner_user_id:
        return
    delete_site_notifications(user_id, site.id)
    db.session.execute(
        delete(Invitation).where(
            Invitation.issuer_user_id == user_id,
            Invitation.member_id.in_(select(CrewMember.id).filter_by(site_id=site.id)),
        )
    )


def end_member_access(member: CrewMember) -> None:
    """End the member's invitations, ticket shares, sockets, notifications and account link."""
    db.session.execute(delete(Invitation).filter_by(member_id=member.id))
    if member.user_id is None:
        return
    member_unlinking.send(member)
    end_ticket_shares(member.user_id, member.site_id)
    close_site_sockets(member.site_id, member.user_id)
    revoke_manager_access(db.session.get_one(Site, member.site_id), member.user_id)
    member.user_id = None


def unlink_member(access: SiteAccess, member: CrewMember) -> None:
    """Detach the account; member stays on the roster. A user who leaves passes access.member."""
    if member.user_id is None:
        return
    account_owner = "their own" if member.user_id == access.user.id else f"{member.name}'s"
    end_member_access(member)
    record_site_change(access, "crew", f"unlinked {account_owner} account", [member.id])


def archive_member(access: SiteAccess, member: CrewMember) -> None:
    """Take member off the site. Those who reported to member move up to member's parent."""
    end_member_access(member)
    db.session.execute(
        update(CrewMember).filter_by(parent_id=member.id).values(parent_id=member.parent_id)
    )
    member.archived_at = get_current_time()
    record_site_change(
        access, "crew", f"removed {member.name} from {member.crew_name}", [member.id]
    )
    member_archived.send(member)
