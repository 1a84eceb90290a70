from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta
from threading import Barrier
from uuid import uuid4

from flask import current_app
from sqlalchemy import select

from flyday.clock import get_current_time
from flyday.database import db
from flyday.dependencies import get_dependencies
from flyday.interfaces import Reply
from flyday.messaging.delivery import deliver_due_messages
from flyday.notifications.models import Notification
from tests.factories import create_crew_member
from tests.rosters.factories import publish_roster

SHIFT_DATE = date(2027, 3, 9)


def run_isolated(job):
    """Run job in its own application context and database session, as the scheduler does."""
    with current_app.app_context():
        job()


def run_concurrently(app, jobs):
    barrier = Barrier(len(jobs))

    def run_after_barrier(job):
        barrier.wait()
        with app.app_context():
            job()

    with ThreadPoolExecutor(len(jobs)) as executor:
        list(executor.map(run_after_barrier, jobs))


def create_rostered_member(site, day_code="D", before="", after="", day=SHIFT_DATE, **columns):
    """Publish day_code on day for a new member, between the codes before and after."""
    member = create_crew_member(site, **columns)
    publish_roster(site, day - timedelta(days=len(before)), {member: before + day_code + after})
    return member


def create_asked_member(client, site, day_code="D", **columns):
    """Return a member with a delivered request for SHIFT_DATE."""
    member = create_rostered_member(site, day_code, **columns)
    send_requests(client, site)
    deliver_messages()
    return member


def send_requests(client, site, day=SHIFT_DATE, **fields):
    body = {"date": day.isoformat(), **fields}
    return client.post(f"/sites/{site.id}/attendance/send", json=body)


def record_answer(client, member, answer, day=SHIFT_DATE):
    body = {"date": day.isoformat(), "memberId": member.id, "answer": answer}
    return client.put(f"/sites/{member.site_id}/attendance/answer", json=body)


def set_no_show(client, member, is_no_show=True):
    body = {"date": SHIFT_DATE.isoformat(), "memberId": member.id, "isNoShow": is_no_show}
    return client.put(f"/sites/{member.site_id}/attendance/no-show", json=body)


def get_attendance(client, site_id, day=SHIFT_DATE):
    return client.get(f"/sites/{site_id}/attendance?date={day}").json


def get_request(client, member, day=SHIFT_DATE):
    entries = get_attendance(client, member.site_id, day)["entries"]
    return next(entry["request"] for entry in entries if entry["memberId"] == str(member.id))


def get_status(client, member, day=SHIFT_DATE):
    return get_request(client, member, day)["status"]


def list_gaps(client, site):
    return client.get(f"/sites/{site.id}/backfill/gaps").json["gaps"]


def deliver_messages(member=None):
    """Run the outbox job, and return everything sent so far, or only what member was sent."""
    run_isolated(deliver_due_messages)
    messages = get_dependencies().message_channel.sent_messages
    return [message for message in messages if member is None or message.phone == member.phone]


def build_reply(member, text="", **fields):
    defaults = {"id": str(uuid4()), "sent_at": get_current_time(), "phone": member.phone}
    return Reply(text=text, **defaults | fields)


def build_button_reply(member, answer, **fields):
    """Build a press of Yes or No on the latest question that member was sent."""
    questions = [message for message in deliver_messages(member) if message.button_payloads]
    payload = questions[-1].button_payloads[["Yes", "No"].index(answer)]
    return build_reply(member, answer, payload=payload, **fields)


def deliver_reply(reply):
    run_isolated(lambda: get_dependencies().message_channel.deliver_reply(reply))


def press_button(member, answer):
    deliver_reply(build_button_reply(member, answer))


def type_reply(member, text):
    deliver_reply(build_reply(member, text))


def list_gap_notification_bodies(user):
    statement = select(Notification.body).filter_by(user_id=user.id, kind="gap")
    return list(db.session.scalars(statement.order_by(Notification.created_at)))
