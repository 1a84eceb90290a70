from uuid import UUID

from sqlalchemy import delete, update

from flyday.audit.recording import record_audit_event
from flyday.database import db
from flyday.realtime import emit_site_event
from flyday.sites.models import Plan, PlanSubscription, Site
from flyday.sites.plans import lock_site_ownership


def set_user_plan(user_id: UUID, plan: Plan, *, actor_id: UUID | None) -> None:
    """Set the plan of the user and of each site they own. actor_id is None for the operator."""
    lock_site_ownership(user_id)
    if plan == "paid":
        db.session.merge(PlanSubscription(user_id=user_id))
    else:
        db.session.execute(delete(PlanSubscription).filter_by(user_id=user_id))

    changed_site_ids = db.session.scalars(
        update(Site)
        .where(Site.owner_user_id == user_id, Site.plan != plan)
        .values(plan=plan)
        .returning(Site.id)
    )
    for site_id in changed_site_ids.all():
        record_audit_event(site_id, "site", f"The site moved to the {plan} plan", actor_id=actor_id)
        emit_site_event("crew:update", site_id)
