"""Site times and wording of a shift, shared by attendance requests and cover offers."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from flyday.clock import get_current_time
from flyday.formatting import format_date
from flyday.messaging.models import OutboxMessage
from flyday.messaging.outbox import queue_template_message
from flyday.messaging.templates import MessageTemplate
from flyday.rosters.models import OverrideDayCode
from flyday.schemas import ShiftType
from flyday.sites.models import CrewMember, Site

SHIFT_TYPES_BY_DAY_CODE: dict[str, ShiftType] = {"D": "day", "N": "night"}
DAY_CODES_BY_SHIFT_TYPE: dict[ShiftType, OverrideDayCode] = {"day": "D", "night": "N"}
CLOSING_TIMES: dict[ShiftType, time] = {"day": time(12), "night": time(22)}
LATE_SEND_TIMEOUT = timedelta(hours=2)


def combine_site_time(site: Site, day: date, clock_time: time) -> datetime:
    return datetime.combine(day, clock_time, ZoneInfo(site.timezone)).astimezone(UTC)


def get_closing_time(site: Site, day: date, shift_type: ShiftType) -> datetime:
    return combine_site_time(site, day, CLOSING_TIMES[shift_type])


def get_manual_closing_time(site: Site, day: date, shift_type: ShiftType) -> datetime:
    """Return when a request or offer closes if a superintendent sends it now."""
    return max(get_closing_time(site, day, shift_type), get_current_time() + LATE_SEND_TIMEOUT)


def format_shift(day: date, shift_type: ShiftType) -> str:
    """Return "night shift on Tue 9 Mar"."""
    return f"{shift_type} shift on {format_date(day)}"


def queue_shift_message(
    template: MessageTemplate,
    site: Site,
    member: CrewMember,
    shift_text: str,
    expires_at: datetime,
    question_id: UUID | None = None,
) -> OutboxMessage | None:
    return queue_template_message(
        template,
        [member.name, site.name, shift_text],
        site_id=site.id,
        phone=member.phone,
        expires_at=expires_at,
        question_id=question_id,
    )
