"""Leave in every status and a sick report. The worker follows the site's roster."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, update

from dev.seed.rosters import get_crew_anchor_date
from flyday.absences.creation import record_absence, submit_own_absence
from flyday.absences.decisions import cancel_absence, decide_leave, recommend_leave, withdraw_leave
from flyday.absences.models import Absence, AbsenceKind
from flyday.absences.schemas import AbsenceRequest, AbsenceVerdictRequest
from flyday.auth.models import User
from flyday.database import db
from flyday.notifications.models import Notification
from flyday.planner.mutations import save_records
from flyday.planner.reading import get_preferences
from flyday.planner.record_schemas import SINGLETON_KEY
from flyday.sites.access import find_site_access
from flyday.sites.models import CrewMember, Site


def seed_absence(
    site: Site, actor: User, name: str, day_offsets: range, note: str, kind: AbsenceKind = "leave"
) -> Absence:
    """day_offsets count from the first day of the member's current swing."""
    access = find_site_access(site.id, actor)
    if access is None:
        raise ValueError(f"actor={actor.email} has no access to site={site.name}")
    member = db.session.scalars(select(CrewMember).filter_by(site_id=site.id, name=name)).one()
    anchor_date = get_crew_anchor_date(site.get_today(), member.crew_name)
    request = AbsenceRequest(
        kind=kind,
        start_date=anchor_date + timedelta(days=day_offsets[0]),
        end_date=anchor_date + timedelta(days=day_offsets[-1]),
        note=note,
    )
    if member.user_id != actor.id:
        return record_absence(access, member, request)
    absence_id = uuid4()
    submit_own_absence(access, member, absence_id, request)
    return db.session.get_one(Absence, absence_id)


def seed_worker_leave(site: Site, worker: User, supervisor: User, owner: User) -> None:
    name = worker.display_name
    withdraw_leave(seed_absence(site, worker, name, range(84, 87), ""), worker)

    declined = seed_absence(site, worker, name, range(63, 70), "Fishing trip")
    refusal = AbsenceVerdictRequest(verdict="decline", note="That's shutdown week, sorry.")
    decide_leave(declined, owner, refusal)

    approved = seed_absence(site, worker, name, range(105, 119), "Bali with the family")
    decide_leave(approved, owner, AbsenceVerdictRequest(verdict="approve", note="Enjoy it."))

    pending = seed_absence(site, worker, name, range(42, 47), "My brother's wedding")
    support = AbsenceVerdictRequest(verdict="approve", note="Bree can take the pump rebuild.")
    recommend_leave(pending, supervisor, support)


def seed_absences(site: Site, worker: User, supervisor: User, owner: User) -> None:
    seed_worker_leave(site, worker, supervisor, owner)
    seed_absence(site, supervisor, "Dev Patel", range(45, 56), "Baby due")
    seed_absence(site, owner, "Tara Singh", range(42, 49), "")
    seed_absence(site, owner, "Ivan Petrov", range(63, 77), "Long service leave")
    cancel_absence(seed_absence(site, owner, "Gina Rossi", range(42, 45), ""), owner)
    # From tomorrow, so that today's attendance keeps its one open gap.
    seed_absence(site, supervisor, "Will Harper", range(10, 12), "Sent home by the medic", "sick")
    db.session.execute(update(Notification).filter_by(kind="leave").values(next_attempt_at=None))

    preferences = get_preferences(worker.id).model_copy(update={"followed_site_id": site.id})
    save_records(worker.id, {SINGLETON_KEY: preferences})
