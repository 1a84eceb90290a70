"""Plan limits. A site's plan follows its owner's PlanSubscription."""

from uuid import UUID

from sqlalchemy import exists, func, select

from flyday.database import acquire_transaction_lock, db
from flyday.errors import ApiError
from flyday.sites.models import CrewMember, Plan, PlanSubscription, Site

FREE_MEMBER_LIMIT = 10
MAX_MEMBER_COUNT = 5000


class PlanRequiredError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "plan_required", message)


def lock_site_ownership(user_id: UUID) -> None:
    """Serialize changes to the plan of user_id and to the set of sites that user_id owns."""
    acquire_transaction_lock(f"site-owner:{user_id}")


def get_user_plan(user_id: UUID) -> Plan:
    return "paid" if db.session.get(PlanSubscription, user_id) else "free"


def can_own_another_site(user_id: UUID) -> bool:
    owns_site = db.session.scalar(select(exists().where(Site.owner_user_id == user_id)))
    return not owns_site or get_user_plan(user_id) == "paid"


def count_active_members(site_id: UUID) -> int:
    statement = select(func.count(CrewMember.id)).filter_by(site_id=site_id, archived_at=None)
    return db.session.scalars(statement).one()


def require_member_capacity(site: Site, added_count: int) -> None:
    """Refuse added_count new members that exceed a limit. Call it under lock_site, then insert."""
    if added_count == 0:
        return
    member_count = count_active_members(site.id) + added_count
    if member_count > MAX_MEMBER_COUNT:
        message = f"A site can have up to {MAX_MEMBER_COUNT:,} crew members."
        raise ApiError(422, "member_limit", message)
    if site.plan == "free" and member_count > FREE_MEMBER_LIMIT:
        raise PlanRequiredError(f"More than {FREE_MEMBER_LIMIT} crew needs the site plan.")
