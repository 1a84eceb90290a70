from hashlib import sha256

from sqlalchemy import delete, select

from flyday.accounts.models import DeletedAccount
from flyday.auth.models import SignInCode, User, UserSession
from flyday.auth.sessions import USER_ID_CLAIM, read_token_claims, revoke_sessions
from flyday.database import db, insert_if_absent
from flyday.errors import ApiError
from flyday.planner.mutations import lock_planner
from flyday.sites.access import find_site_access
from flyday.sites.locking import lock_site
from flyday.sites.member_removal import unlink_member
from flyday.sites.models import CrewMember, Site
from flyday.sites.plans import lock_site_ownership


def hash_user_id(user_id: str) -> str:
    return sha256(user_id.encode()).hexdigest()


def is_account_deleted(token: str) -> bool:
    """Return whether token was issued to a deleted account. Any invalid token gives False."""
    user_id = read_token_claims(token).get(USER_ID_CLAIM)
    return user_id is not None and db.session.get(DeletedAccount, hash_user_id(user_id)) is not None


def require_no_owned_site(user: User) -> None:
    lock_site_ownership(user.id)
    site_name = db.session.scalar(select(Site.name).filter_by(owner_user_id=user.id).limit(1))
    if site_name is not None:
        raise ApiError(409, "owns_site", f"Transfer or delete {site_name} first.")


def delete_user(user: User) -> None:
    """Detach user from every crew and delete the user; foreign keys cascade to their data."""
    site_ids = db.session.scalars(
        select(CrewMember.site_id).filter_by(user_id=user.id).order_by(CrewMember.site_id)
    ).all()
    # Other transactions also lock in the order site, ownership, planner, which avoids a deadlock.
    for site_id in site_ids:
        lock_site(site_id)
    require_no_owned_site(user)
    lock_planner(user.id)

    for site_id in site_ids:
        access = find_site_access(site_id, user)
        if access and access.member:
            unlink_member(access, access.member)
    revoke_sessions(UserSession.user_id == user.id)
    db.session.execute(delete(SignInCode).filter_by(email=user.email))
    insert_if_absent(DeletedAccount, user_id_hash=hash_user_id(str(user.id)))
    db.session.execute(delete(User).filter_by(id=user.id))
