"""Builds the responses that the grid shows."""

from datetime import date, timedelta

from flyday.rosters.diff import count_changed_cells
from flyday.rosters.editing import RevisionChange
from flyday.rosters.headcounts import build_headcounts, build_minimums, clear_absent_days
from flyday.rosters.models import RosterVersion
from flyday.rosters.overrides import OverrideCell, get_active_overrides
from flyday.rosters.quarters import count_quarter_days
from flyday.rosters.rows import MemberRow, QuarterRoster, load_quarter_roster, read_published_rows
from flyday.rosters.schemas import (
    OverrideKind,
    RosterDraftResponse,
    RosterEditRequest,
    RosterEditResponse,
    RosterOverrideResponse,
    RosterResponse,
    RosterRowResponse,
    RosterVersionDetailResponse,
    RosterVersionListResponse,
    RosterVersionResponse,
)
from flyday.rosters.versions import find_published_until_date, list_versions
from flyday.rosters.warnings import build_warnings
from flyday.sites.access import SiteAccess

OVERRIDE_KINDS: dict[str, OverrideKind] = {"D": "cover", "N": "cover", "L": "leave", "S": "sick"}


def build_override_ranges(
    quarter_start: date, row: MemberRow, cells: list[OverrideCell]
) -> list[RosterOverrideResponse]:
    active_overrides = get_active_overrides(row.planned_day_codes, cells)
    ranges: list[RosterOverrideResponse] = []
    for day_index, day_code in sorted(active_overrides.items()):
        day = quarter_start + timedelta(days=day_index)
        if active_overrides.get(day_index - 1) == day_code:
            ranges[-1].end_date = day
        else:
            kind = OVERRIDE_KINDS[day_code]
            ranges.append(RosterOverrideResponse(kind=kind, start_date=day, end_date=day))
    return ranges


def build_row(
    row: MemberRow, published_day_codes: str | None, overrides: list[RosterOverrideResponse]
) -> RosterRowResponse:
    return RosterRowResponse(
        member_id=row.member_id,
        name=row.name,
        role=row.role,
        crew_name=row.crew_name,
        day_codes=row.day_codes,
        published_day_codes=published_day_codes,
        overrides=overrides,
    )


def build_grid_rows(roster: QuarterRoster, rows: list[MemberRow]) -> list[RosterRowResponse]:
    changed_rows = roster.row_changes if roster.published_version else []
    published_day_codes = {row.member_id: row.from_day_codes for row in changed_rows}
    responses = []
    for row in rows:
        cells = roster.overrides.get(row.member_id)
        overrides = build_override_ranges(roster.quarter_start, row, cells) if cells else []
        responses.append(build_row(row, published_day_codes.get(row.member_id), overrides))
    return responses


def build_version(access: SiteAccess, version: RosterVersion) -> RosterVersionResponse:
    response = RosterVersionResponse.model_validate(version)
    if access.access_level != "superintendent":
        response.changed_cell_count = None
    return response


def build_draft(roster: QuarterRoster) -> RosterDraftResponse:
    working_version = roster.working_version
    return RosterDraftResponse(
        number=roster.published_version.number + 1 if roster.published_version else 1,
        revision=roster.revision,
        changed_cell_count=count_changed_cells(roster.row_changes),
        can_discard=bool(working_version and working_version.quarter_start == roster.quarter_start),
    )


def build_roster(
    access: SiteAccess, roster: QuarterRoster, rows: list[MemberRow]
) -> RosterResponse:
    """Return only rows, with the headcounts and warnings of the whole roster."""
    quarter_start, published_version = roster.quarter_start, roster.published_version
    day_count = count_quarter_days(quarter_start)
    present_rows = clear_absent_days(access.site, quarter_start, roster.rows)
    # A minimum counts the whole site, which a supervisor does not see.
    is_superintendent = access.access_level == "superintendent"
    minimums = build_minimums(access.site.id, present_rows, day_count) if is_superintendent else []
    return RosterResponse(
        quarter_start=quarter_start,
        draft=build_draft(roster) if roster.has_draft else None,
        published_version=build_version(access, published_version) if published_version else None,
        published_until_date=find_published_until_date(access.site.id),
        rows=build_grid_rows(roster, rows),
        headcounts=build_headcounts(present_rows, day_count),
        minimums=minimums,
        warnings=build_warnings(access, roster, minimums),
    )


def read_roster(access: SiteAccess, quarter_start: date) -> RosterResponse:
    roster = load_quarter_roster(access, quarter_start)
    return build_roster(access, roster, roster.rows)


def read_edited_roster(
    access: SiteAccess, quarter_start: date, request: RosterEditRequest, change: RevisionChange
) -> RosterEditResponse:
    """Leave out the unedited rows if request is the only change since its base_revision."""
    roster = load_quarter_roster(access, quarter_start)
    has_all_rows = (request.base_revision, roster.revision) != change
    edited_ids = {edit.member_id for edit in request.edits}
    rows = [row for row in roster.rows if has_all_rows or row.member_id in edited_ids]
    return RosterEditResponse(**dict(build_roster(access, roster, rows)), has_all_rows=has_all_rows)


def read_version(access: SiteAccess, version: RosterVersion) -> RosterVersionDetailResponse:
    rows = read_published_rows(version, access.visible_member_ids)
    return RosterVersionDetailResponse(
        version=build_version(access, version),
        rows=[build_row(row, published_day_codes=None, overrides=[]) for row in rows],
        headcounts=build_headcounts(rows, count_quarter_days(version.quarter_start)),
    )


def read_version_list(access: SiteAccess, quarter_start: date) -> RosterVersionListResponse:
    versions = list_versions(access.site.id, quarter_start)
    draft = versions.pop(0) if versions and versions[0].status == "draft" else None
    return RosterVersionListResponse(
        versions=[build_version(access, version) for version in versions],
        draft_number=draft.number if draft else None,
    )
