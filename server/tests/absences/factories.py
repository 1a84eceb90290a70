"""Dates are ISO strings."""

from datetime import date
from uuid import uuid4

from sqlalchemy import select

from flyday.absences.creation import submit_own_absence
from flyday.absences.schemas import AbsenceRequest
from flyday.auth.models import User
from flyday.database import db
from flyday.notifications.models import Notification
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.sites.access import find_site_access

MARCH_8 = date(2027, 3, 8)


def build_absence_body(start_date="2027-03-09", end_date="2027-03-10", kind="leave"):
    return {"kind": kind, "startDate": start_date, "endDate": end_date, "note": ""}


def submit_absence(member, body):
    """Submit body from member's own account, and return the new id."""
    access = find_site_access(member.site_id, db.session.get(User, member.user_id))
    absence_id = uuid4()
    submit_own_absence(access, member, absence_id, AbsenceRequest.model_validate(body))
    db.session.commit()
    return str(absence_id)


def request_leave(member, start_date="2027-03-09", end_date="2027-03-10"):
    return submit_absence(member, build_absence_body(start_date, end_date))


def report_sick(member, start_date="2027-03-09", end_date="2027-03-10"):
    return submit_absence(member, build_absence_body(start_date, end_date, "sick"))


def record_absence(client, member, *arguments, **fields):
    body = build_absence_body(*arguments, **fields) | {"memberId": member.id}
    return client.post(f"/sites/{member.site_id}/absences", json=body)


def decide_leave(client, site, absence_id, verdict="approve", note=""):
    body = {"verdict": verdict, "note": note}
    return client.post(f"/sites/{site.id}/absences/{absence_id}/decision", json=body)


def recommend_leave(client, site, absence_id, verdict="approve", note=""):
    body = {"verdict": verdict, "note": note}
    return client.put(f"/sites/{site.id}/absences/{absence_id}/recommendation", json=body)


def cancel_absence(client, site, absence_id, keeps_past_days=False):
    body = {"keepsPastDays": keeps_past_days}
    return client.post(f"/sites/{site.id}/absences/{absence_id}/cancellation", json=body)


def get_absence_list(client, site):
    return client.get(f"/sites/{site.id}/absences").json


def get_membership(client):
    [membership] = client.get("/memberships").json["memberships"]
    return membership


def read_day_codes(member, start_date="2027-03-08", end_date="2027-03-14"):
    dates = map(date.fromisoformat, (start_date, end_date))
    return get_effective_day_codes(member.site_id, *dates, [member.id])[member.id]


def list_leave_notification_bodies(user_id):
    statement = select(Notification.body).filter_by(user_id=user_id, kind="leave")
    return list(db.session.scalars(statement.order_by(Notification.created_at)))
