"""Tells people about a gap: audit lines, realtime events, notifications and messages."""

from collections.abc import Iterable
from datetime import time, timedelta
from uuid import UUID

from flyday.audit.recording import record_audit_event
from flyday.backfill.models import Gap
from flyday.backfill.shifts import combine_site_time, format_shift, queue_shift_message
from flyday.messaging.templates import MessageTemplate
from flyday.notifications.creation import notify_users
from flyday.realtime import emit_site_event
from flyday.sites.access import get_superintendent_user_ids
from flyday.sites.models import CrewMember

ATTENDANCE_PATH = "/roster/attendance"
MY_CREW_PATH = "/planner/my-crew"


def describe_gap(gap: Gap) -> str:
    """Return "Bree Walsh's night shift on Tue 9 Mar"."""
    return f"{gap.member.name}'s {format_shift(gap.date, gap.shift_type)}"


def record_gap_change(
    gap: Gap, text: str, candidates: Iterable[CrewMember] = (), *, actor_id: UUID | None = None
) -> None:
    """candidates are the members whom text names besides the absent one."""
    member_ids = [member.id for member in (gap.member, *candidates)]
    record_audit_event(gap.site_id, "offer", text, actor_id=actor_id, member_ids=member_ids)
    emit_site_event("offer:update", gap.site_id, date=gap.date)


def notify_superintendents(gap: Gap, title: str, body: str, path: str | None = None) -> None:
    """path defaults to the gap's Backfill screen."""
    notify_users(
        get_superintendent_user_ids(gap.site),
        "gap",
        title=title,
        body=body,
        path=path or f"/roster/backfill/{gap.id}",
        site_id=gap.site_id,
    )


def notify_member(gap: Gap, member: CrewMember, title: str) -> None:
    """Notify member's account, if there is one, without naming the absent member."""
    if member.user_id:
        body = f"{gap.site.name}: {format_shift(gap.date, gap.shift_type)}."
        notify_users(
            [member.user_id], "gap", title=title, body=body, path=MY_CREW_PATH, site_id=gap.site_id
        )


def queue_cover_message(template: MessageTemplate, gap: Gap, member: CrewMember) -> None:
    end_of_day = combine_site_time(gap.site, gap.date + timedelta(days=1), time.min)
    shift_text = format_shift(gap.date, gap.shift_type)
    queue_shift_message(template, gap.site, member, shift_text, end_of_day)
