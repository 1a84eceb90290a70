"""Tells people about an absence: audit lines, realtime events and notifications."""

from uuid import UUID

from sqlalchemy import select

from flyday.absences.models import Absence
from flyday.audit.recording import record_audit_event
from flyday.auth.models import User
from flyday.backfill.notices import MY_CREW_PATH
from flyday.database import db
from flyday.formatting import format_date_range
from flyday.notifications.creation import notify_users
from flyday.realtime import emit_site_event
from flyday.sites.access import get_superintendent_user_ids
from flyday.sites.models import CrewMember

LEAVE_PATH = "/roster/leave"
LABELS_BY_KIND = {"leave": "leave", "sick": "sick report"}
ARTICLES_BY_KIND = {"leave": "", "sick": "a "}


def describe_absence(absence: Absence) -> str:
    """Return "leave for 5–7 Mar"."""
    date_text = format_date_range(absence.start_date, absence.end_date)
    return f"{LABELS_BY_KIND[absence.kind]} for {date_text}"


def record_absence_change(absence: Absence, actor: User, verb: str) -> str:
    """Audit and return a sentence such as "Morgan Reid approved Bree Walsh's leave for 5 Mar"."""
    member = absence.member
    determiner = (
        ARTICLES_BY_KIND[absence.kind] if member.user_id == actor.id else f"{member.name}'s "
    )
    text = f"{actor.display_name} {verb} {determiner}{describe_absence(absence)}"
    record_audit_event(absence.site_id, "leave", text, actor_id=actor.id, member_ids=[member.id])
    emit_site_event("leave:update", absence.site_id)
    return text


def get_supervisor_user_ids(member: CrewMember) -> set[UUID]:
    """Return the accounts of the supervisors in member's crew or above member."""
    ancestors = select(CrewMember.parent_id).filter_by(id=member.id).cte(recursive=True)
    ancestors = ancestors.union(
        select(CrewMember.parent_id).where(CrewMember.id == ancestors.c.parent_id)
    )
    statement = (
        select(CrewMember.user_id)
        .filter_by(site_id=member.site_id, access_level="supervisor", archived_at=None)
        .where((CrewMember.crew_name == member.crew_name) | CrewMember.id.in_(select(ancestors)))
    )
    return set(filter(None, db.session.scalars(statement)))


def notify_managers(absence: Absence, actor: User, title: str, text: str) -> None:
    """Notify the superintendents and the member's supervisors, except actor and the member."""
    user_ids = get_superintendent_user_ids(absence.site) | get_supervisor_user_ids(absence.member)
    notify_users(
        user_ids - {actor.id, absence.member.user_id},
        "leave",
        title=title,
        body=f"{text}.",
        path=LEAVE_PATH,
        site_id=absence.site_id,
    )


def notify_absent_member(absence: Absence, actor: User, verb: str) -> None:
    """Notify the member's account, if there is one and it is not actor's."""
    user_id = absence.member.user_id
    if user_id and user_id != actor.id:
        notify_users(
            [user_id],
            "leave",
            title=f"{LABELS_BY_KIND[absence.kind].capitalize()} {verb}",
            body=f"{actor.display_name} {verb} your {describe_absence(absence)}.",
            path=MY_CREW_PATH,
            site_id=absence.site_id,
        )
