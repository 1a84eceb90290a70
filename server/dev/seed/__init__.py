"""Sample data, dated relative to today."""

from sqlalchemy import select

from dev.seed.absences import seed_absences
from dev.seed.attendance import seed_attendance
from dev.seed.logins import SUPERINTENDENT_LOGIN, SUPERVISOR_LOGIN, WORKER_LOGIN, seed_user
from dev.seed.pay import seed_pay
from dev.seed.planner import seed_preferences
from dev.seed.rosters import seed_rosters
from dev.seed.site import seed_site
from dev.seed.swing import seed_swing
from dev.seed.wallet import seed_wallet
from dev.seed.wellness import seed_wellness
from flyday.auth.models import User
from flyday.database import db


def is_database_empty() -> bool:
    return db.session.scalar(select(User.id).limit(1)) is None


def seed_database() -> None:
    worker = seed_user(WORKER_LOGIN)
    superintendent = seed_user(SUPERINTENDENT_LOGIN)
    supervisor = seed_user(SUPERVISOR_LOGIN)
    seed_preferences(worker, superintendent, supervisor)
    site = seed_site(superintendent, [worker, supervisor])
    seed_rosters(site, superintendent)
    seed_swing(worker, site.get_today())
    seed_pay(worker, site.get_today())
    seed_wallet(worker, site)
    seed_wellness(worker, site.get_today())
    seed_attendance(site, superintendent)
    seed_absences(site, worker, supervisor, superintendent)
    db.session.commit()
