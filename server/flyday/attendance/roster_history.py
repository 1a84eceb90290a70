"""The effective roster for screens that look back, which keep a member until their removal."""

from datetime import date, time
from uuid import UUID

from sqlalchemy import select

from flyday.backfill.shifts import combine_site_time
from flyday.database import db
from flyday.rosters.day_codes import DayCodesByMember, clear_days_from
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.sites.access import SiteAccess, match_supervised_members
from flyday.sites.models import CrewMember


def get_archive_dates(access: SiteAccess, start_date: date) -> dict[UUID, date]:
    """Return the site date of each removal from the user's crew since start_date."""
    site = access.site
    statement = select(CrewMember.id, CrewMember.archived_at).where(
        CrewMember.site_id == site.id,
        CrewMember.archived_at >= combine_site_time(site, start_date, time.min),
    )
    if access.member and access.access_level == "supervisor":
        statement = statement.where(match_supervised_members(access.member))
    return {row.id: site.get_local_date(row.archived_at) for row in db.session.execute(statement)}


def get_historical_day_codes(
    access: SiteAccess, start_date: date, end_date: date
) -> DayCodesByMember:
    """Return the active members that access can see, and archived ones up to their removal."""
    site_id = access.site.id
    roster = get_effective_day_codes(site_id, start_date, end_date, access.visible_member_ids)
    if archive_dates := get_archive_dates(access, start_date):
        archived_roster = get_effective_day_codes(site_id, start_date, end_date, archive_dates)
        for member_id, day_codes in archived_roster.items():
            archive_index = (archive_dates[member_id] - start_date).days
            roster[member_id] = clear_days_from(day_codes, archive_index)
    return roster
