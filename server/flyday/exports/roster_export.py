"""The data of one roster version, and its layout as a CSV table."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from flyday.cooperation import iterate_cooperatively
from flyday.exports.schemas import RosterExportQuery
from flyday.formatting import format_full_date
from flyday.rosters.day_codes import NOT_ROSTERED
from flyday.rosters.models import RosterVersion
from flyday.rosters.quarters import count_quarter_days, get_quarter_start
from flyday.rosters.rows import MemberRow, load_quarter_roster, read_published_rows
from flyday.rosters.versions import get_published_version
from flyday.sites.access import SiteAccess
from flyday.spreadsheets import CsvValue


@dataclass(frozen=True)
class RosterExport:
    site_name: str
    quarter_start: date
    version_label: str
    # Sorted by crew and name.
    rows: list[MemberRow]

    def list_dates(self) -> list[date]:
        day_count = count_quarter_days(self.quarter_start)
        return [self.quarter_start + timedelta(days=index) for index in range(day_count)]


def load_published_export(access: SiteAccess, version: RosterVersion) -> RosterExport:
    label = f"Version {version.number}, published by {version.published_by_name}"
    if version.published_at:
        label += f" on {format_full_date(access.site.get_local_date(version.published_at))}"
    rows = read_published_rows(version, access.visible_member_ids)
    return RosterExport(access.site.name, version.quarter_start, label, rows)


def load_grid_export(access: SiteAccess, quarter_start: date) -> RosterExport:
    roster = load_quarter_roster(access, quarter_start)
    published_number = roster.published_version.number if roster.published_version else 0
    today = format_full_date(access.site.get_today())
    if roster.has_draft:
        label = f"DRAFT {published_number + 1}, not published, as at {today}"
    else:
        label = f"Version {published_number}, with leave and cover as at {today}"
    return RosterExport(access.site.name, quarter_start, label, roster.rows)


def load_roster_export(access: SiteAccess, query: RosterExportQuery) -> RosterExport:
    site = access.site
    if query.version_id:
        return load_published_export(access, get_published_version(site.id, query.version_id))
    return load_grid_export(access, query.quarter_start or get_quarter_start(site.get_today()))


def iterate_roster_table(roster: RosterExport) -> Iterator[list[CsvValue]]:
    yield ["Name", "Role", "Crew", *roster.list_dates()]
    for row in iterate_cooperatively(roster.rows):
        day_cells = (None if code == NOT_ROSTERED else code for code in row.day_codes)
        yield [row.name, row.role, row.crew_name, *day_cells]
