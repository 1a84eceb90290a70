"""Single-use links that connect an account to a crew member. Only a token's hash is stored."""

import secrets
from collections.abc import Sequence
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete, exists, select

from flyday.auth.models import User
from flyday.clock import get_current_time
from flyday.database import db
from flyday.dependencies import get_settings
from flyday.errors import ApiError
from flyday.sites.access import SiteAccess, require_site_access
from flyday.sites.changes import record_site_change
from flyday.sites.locking import lock_site
from flyday.sites.models import CrewMember, Invitation, Site
from flyday.sites.schemas import InvitationDetailsResponse, InvitationResponse
from flyday.spreadsheets import CsvValue

INVITATION_LIFETIME = timedelta(days=14)
TOKEN_BYTE_COUNT = 18


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def create_invitation(access: SiteAccess, member: CrewMember) -> InvitationResponse:
    token = secrets.token_hex(TOKEN_BYTE_COUNT)
    expires_at = get_current_time() + INVITATION_LIFETIME
    db.session.add(
        Invitation(
            token_hash=hash_token(token),
            member_id=member.id,
            issuer_user_id=access.user.id,
            expires_at=expires_at,
        )
    )
    url = f"{get_settings().web_app_url}/join/{token}"
    return InvitationResponse(url=url, expires_at=expires_at)


def invite_member(access: SiteAccess, member: CrewMember) -> InvitationResponse:
    if member.user_id is not None:
        raise ApiError(409, "already_linked", f"{member.name} has already joined.")
    record_site_change(access, "crew", f"created an invitation for {member.name}", [member.id])
    return create_invitation(access, member)


def invite_unlinked_members(access: SiteAccess) -> list[Sequence[CsvValue]]:
    """Invite each unlinked member whom access may invite, and return the rows of a CSV file."""
    statement = (
        select(CrewMember)
        .filter_by(site_id=access.site.id, user_id=None, archived_at=None)
        .order_by(CrewMember.crew_name, CrewMember.name)
    )
    if not access.is_owner:
        statement = statement.where(CrewMember.access_level != "superintendent")
    members = db.session.scalars(statement).all()
    if not members:
        raise ApiError(409, "nobody_to_invite", "There is nobody left to invite.")
    action = f"downloaded invitations for {len(members):,} crew"
    record_site_change(access, "crew", action, [member.id for member in members])
    return [
        ("name", "phone", "crew", "invitation link"),
        *(
            (member.name, member.phone, member.crew_name, create_invitation(access, member).url)
            for member in members
        ),
    ]


def cancel_invitations(access: SiteAccess, member: CrewMember) -> None:
    statement = delete(Invitation).filter_by(member_id=member.id).returning(Invitation.member_id)
    if db.session.scalars(statement).all():
        record_site_change(access, "crew", f"cancelled {member.name}'s invitation", [member.id])


def delete_expired_invitations() -> None:
    db.session.execute(delete(Invitation).where(Invitation.expires_at <= get_current_time()))
    db.session.commit()


def get_invited_member(token: str) -> CrewMember:
    member = db.session.scalar(
        select(CrewMember)
        .join(Invitation)
        .where(Invitation.token_hash == hash_token(token))
        .where(Invitation.expires_at > get_current_time())
    )
    if member is None:
        message = "This link has expired or been used. Ask your superintendent for a new one."
        raise ApiError(404, "invitation_not_found", message)
    return member


def build_invitation_details(member: CrewMember) -> InvitationDetailsResponse:
    return InvitationDetailsResponse(
        site_id=member.site_id,
        site_name=db.session.get_one(Site, member.site_id).name,
        member_name=member.name,
        role=member.role,
        crew_name=member.crew_name,
        access_level=member.access_level,
    )


def accept_invitation(token: str, user: User) -> CrewMember:
    lock_site(get_invited_member(token).site_id)
    # Another request may have used the token while this one waited for the lock.
    member = get_invited_member(token)
    is_on_site = exists().where(CrewMember.site_id == member.site_id, CrewMember.user_id == user.id)
    if db.session.scalar(select(is_on_site)):
        message = f"You're already on this site. This link is for {member.name}."
        raise ApiError(409, "already_linked", message)
    member.user_id = user.id
    db.session.execute(delete(Invitation).filter_by(member_id=member.id))
    access = require_site_access(member.site_id)
    record_site_change(access, "crew", f"accepted the invitation for {member.name}", [member.id])
    return member
