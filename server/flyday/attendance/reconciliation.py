"""Brings requests and their open gaps in line with the roster. Needs lock_site."""

from datetime import date
from uuid import UUID

from flyday.attendance.cancellation import cancel_requests, list_open_gaps
from flyday.attendance.models import ABSENT_STATUSES, AttendanceRequest
from flyday.backfill.gaps import change_gap_shift
from flyday.backfill.shifts import SHIFT_TYPES_BY_DAY_CODE, get_closing_time
from flyday.rosters.day_codes import DayCodesByMember
from flyday.rosters.effective_roster import get_published_day_codes
from flyday.rosters.overrides import apply_overrides, read_overrides
from flyday.sites.member_filter import MemberIds
from flyday.sites.models import Site


def get_day_codes_without_sickness(
    site_id: UUID, start_date: date, end_date: date, member_ids: MemberIds
) -> DayCodesByMember:
    """Read the effective roster as it would be without sick reports."""
    roster_range = (site_id, start_date, end_date, member_ids)
    overrides = {
        member_id: [cell for cell in cells if cell.day_code != "S"]
        for member_id, cells in read_overrides(*roster_range).items()
    }
    return apply_overrides(get_published_day_codes(*roster_range), overrides)


def reconcile_requests(site: Site, requests: list[AttendanceRequest]) -> None:
    """Cancel or move each of requests, which are in date order, whose shift has changed."""
    if not requests:
        return
    start_date = requests[0].date
    member_ids = {request.member_id for request in requests}
    roster = get_day_codes_without_sickness(site.id, start_date, requests[-1].date, member_ids)
    open_gaps = {(gap.member_id, gap.date): gap for gap in list_open_gaps(requests)}
    obsolete_requests = []
    for request in requests:
        day_code = roster[request.member_id][(request.date - start_date).days]
        shift_type = SHIFT_TYPES_BY_DAY_CODE.get(day_code)
        if shift_type == request.shift_type:
            continue
        # An absence carries over to the other shift. A Yes does not, so the member is asked again.
        if shift_type is None or request.status not in ABSENT_STATUSES:
            obsolete_requests.append(request)
            continue
        request.shift_type = shift_type
        request.closes_at = get_closing_time(site, request.date, shift_type)
        if gap := open_gaps.get((request.member_id, request.date)):
            change_gap_shift(gap, shift_type)
    cancel_requests(obsolete_requests)
