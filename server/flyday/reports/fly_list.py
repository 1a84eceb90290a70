"""Who flies in, who flies out and who is on site, from the effective roster."""

from collections import defaultdict
from collections.abc import Callable
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select

from flyday.attendance.roster_history import get_historical_day_codes
from flyday.database import db
from flyday.reports.flights import find_fly_in_indexes, find_fly_out_indexes
from flyday.reports.schemas import FlyListDayResponse, FlyListMemberResponse, FlyListResponse
from flyday.rosters.day_codes import LABELS_BY_DAY_CODE, ON_DAY_CODES
from flyday.rosters.headcounts import get_absent_dates
from flyday.rosters.quarters import ONE_DAY, get_quarter_start
from flyday.rosters.versions import find_published_version
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember
from flyday.spreadsheets import CsvValue

# The days on each side of the week that are read to find where its swings start and end.
CONTEXT_LENGTH = timedelta(days=28)
CSV_HEADER = ["Date", "List", "Name", "Role", "Crew", "Mobile", "Roster"]


def get_context_range(site_id: UUID, week: list[date]) -> tuple[date, date]:
    """Stop at an unpublished quarter, whose empty days would look like the end of every swing."""
    start_date, end_date = week[0] - CONTEXT_LENGTH, week[-1] + CONTEXT_LENGTH
    first_quarter_start, last_quarter_start = map(get_quarter_start, (start_date, end_date))
    if first_quarter_start == last_quarter_start:
        return start_date, end_date
    if not find_published_version(site_id, first_quarter_start):
        return last_quarter_start, end_date
    if not find_published_version(site_id, last_quarter_start):
        return start_date, last_quarter_start - ONE_DAY
    return start_date, end_date


def get_attended_day_codes(access: SiteAccess, start_date: date, end_date: date) -> dict[UUID, str]:
    """Return the effective roster with S on each absent date, which moves flights the same way."""
    roster = get_historical_day_codes(access, start_date, end_date)
    absent_dates = get_absent_dates(access.site, start_date, end_date)
    for member_id in roster.keys() & absent_dates.keys():
        day_codes = list(roster[member_id])
        for absent_date in absent_dates[member_id]:
            day_codes[(absent_date - start_date).days] = "S"
        roster[member_id] = "".join(day_codes)
    return roster


def build_fly_list(access: SiteAccess, day: date) -> FlyListResponse:
    site = access.site
    week = [day + timedelta(days=weekday - day.weekday()) for weekday in range(7)]
    start_date, end_date = get_context_range(site.id, week)
    day_index = (day - start_date).days
    roster = get_attended_day_codes(access, start_date, end_date)
    members = db.session.execute(
        select(
            CrewMember.id.label("member_id"),
            CrewMember.name,
            CrewMember.role,
            CrewMember.crew_name,
            CrewMember.phone,
        )
        .where(match_members(CrewMember.id, roster.keys()))
        .order_by(func.lower(CrewMember.crew_name), func.lower(CrewMember.name))
    ).all()

    def group_by_date(find_indexes: Callable[[str], list[int]]) -> defaultdict[date, set[UUID]]:
        member_ids_by_date = defaultdict(set)
        for member_id, day_codes in roster.items():
            for index in find_indexes(day_codes):
                if day_codes[index] != "S":
                    member_ids_by_date[start_date + timedelta(days=index)].add(member_id)
        return member_ids_by_date

    def list_members(listed_ids: set[UUID]) -> list[FlyListMemberResponse]:
        return [
            FlyListMemberResponse(**member._asdict(), day_code=roster[member.member_id][day_index])
            for member in members
            if member.member_id in listed_ids
        ]

    arrivals, departures = group_by_date(find_fly_in_indexes), group_by_date(find_fly_out_indexes)
    is_published = find_published_version(site.id, get_quarter_start(day)) is not None
    on_site_ids = {
        member_id
        for member_id, day_codes in roster.items()
        if is_published and day_codes[day_index] in ON_DAY_CODES
    }
    return FlyListResponse(
        date=day,
        is_published=is_published,
        flies_in=list_members(arrivals[day]),
        flies_out=list_members(departures[day]),
        on_site=list_members(on_site_ids),
        week=[
            FlyListDayResponse(
                date=week_date,
                fly_in_count=len(arrivals[week_date]),
                fly_out_count=len(departures[week_date]),
            )
            for week_date in week
        ],
    )


def build_fly_list_rows(fly_list: FlyListResponse) -> list[list[CsvValue]]:
    members_by_list = {
        "Flies in": fly_list.flies_in,
        "Flies out": fly_list.flies_out,
        "On site": fly_list.on_site,
    }
    rows: list[list[CsvValue]] = [[*CSV_HEADER]]
    for list_name, members in members_by_list.items():
        for member in members:
            details = [member.name, member.role, member.crew_name, member.phone]
            day_label = LABELS_BY_DAY_CODE[member.day_code].capitalize()
            rows.append([fly_list.date, list_name, *details, day_label])
    return rows
