from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, literal, select
from sqlalchemy.dialects.postgresql import insert

from flyday.database import db
from flyday.errors import ApiError
from flyday.formatting import format_count
from flyday.realtime import emit_site_event
from flyday.rosters.day_codes import DayCodesByMember
from flyday.rosters.diff import count_changed_cells
from flyday.rosters.drafts import open_draft, save_rows
from flyday.rosters.effective_roster import get_published_day_codes
from flyday.rosters.member_changes import notify_changed_members
from flyday.rosters.models import RosterRow, RosterVersion
from flyday.rosters.overrides import apply_overrides
from flyday.rosters.quarters import format_quarter, get_quarter_end
from flyday.rosters.rows import MemberRow, QuarterRoster, RowChange, load_quarter_roster
from flyday.rosters.signals import roster_published
from flyday.rosters.versions import select_empty_quarter
from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_user_action
from flyday.sites.models import CrewMember


def replace_archived_rows(draft: RosterVersion, archived_rows: list[MemberRow]) -> None:
    archived_member_ids = select(CrewMember.id).where(
        CrewMember.site_id == draft.site_id, CrewMember.archived_at.is_not(None)
    )
    db.session.execute(
        delete(RosterRow).where(
            RosterRow.version_id == draft.id, RosterRow.member_id.in_(archived_member_ids)
        )
    )
    kept_rows = [
        {
            "member_id": row.member_id,
            "day_codes": row.planned_day_codes,
            "name": row.name,
            "role": row.role,
            "crew_name": row.crew_name,
        }
        for row in archived_rows
    ]
    if kept_rows:
        save_rows(draft, kept_rows)


def snapshot_members(draft: RosterVersion) -> None:
    """Give every active member a row with a copy of their name, role and crew."""
    copied_columns = ("name", "role", "crew_name")
    members = select(
        CrewMember.id, CrewMember.name, CrewMember.role, CrewMember.crew_name
    ).filter_by(site_id=draft.site_id, archived_at=None)
    current_copies = select(
        RosterRow.member_id, RosterRow.name, RosterRow.role, RosterRow.crew_name
    ).filter_by(version_id=draft.id)
    changed_members = members.except_(current_copies).subquery()
    statement = insert(RosterRow).from_select(
        ["member_id", *copied_columns, "version_id", "day_codes"],
        select(changed_members, literal(draft.id), select_empty_quarter(draft.quarter_start)),
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["version_id", "member_id"],
            set_={column: statement.excluded[column] for column in copied_columns},
        )
    )


def snapshot_overrides(draft: RosterVersion, rows: list[MemberRow]) -> None:
    overridden_rows = [
        {
            "member_id": row.member_id,
            "day_codes": row.planned_day_codes,
            "overridden_day_codes": row.day_codes,
        }
        for row in rows
        if row.day_codes != row.planned_day_codes
    ]
    if overridden_rows:
        save_rows(draft, overridden_rows)


def list_effective_changes(roster: QuarterRoster, published: DayCodesByMember) -> list[RowChange]:
    """Return how publishing changes the effective roster, which already has the overrides."""
    effective = apply_overrides(published, roster.overrides)
    return [
        RowChange(row.member_id, row.name, old_day_codes, row.day_codes)
        for row in roster.rows
        if (old_day_codes := effective[row.member_id]) != row.day_codes
    ]


def get_replanned_member_ids(roster: QuarterRoster, published: DayCodesByMember) -> set[UUID]:
    return {
        row.member_id for row in roster.rows if row.planned_day_codes != published[row.member_id]
    }


def publish_version(
    access: SiteAccess, quarter_start: date, revision: int, published_at: datetime
) -> RosterVersion:
    """Publish the quarter's draft if it is still at revision. The caller holds the site lock."""
    site, user = access.site, access.user
    roster = load_quarter_roster(access, quarter_start)
    if not roster.has_draft:
        raise ApiError(409, "no_draft", "That draft has already been published or discarded.")
    if roster.revision != revision:
        message = "The draft has changed since you opened it. Check the changes and publish again."
        raise ApiError(409, "draft_changed", message)
    changed_cell_count = count_changed_cells(roster.row_changes)
    if roster.published_version is None and changed_cell_count == 0:
        raise ApiError(409, "empty_roster", "Roster at least one day before you publish.")

    published = get_published_day_codes(site.id, quarter_start, get_quarter_end(quarter_start))
    version = open_draft(site.id, quarter_start)
    replace_archived_rows(version, roster.archived_rows)
    snapshot_members(version)
    snapshot_overrides(version, roster.rows + roster.archived_rows)
    version.status = "published"
    version.published_at = published_at
    version.published_by_name = user.display_name
    version.changed_cell_count = changed_cell_count

    action = (
        f"published version {version.number} for "
        f"{format_quarter(quarter_start)} ({format_count(changed_cell_count, 'cell')} changed)"
    )
    record_user_action(access, "publish", action, [row.member_id for row in roster.row_changes])
    emit_site_event("roster:published", site.id, quarter_start=quarter_start)
    notify_changed_members(site, quarter_start, list_effective_changes(roster, published))
    member_ids = get_replanned_member_ids(roster, published)
    roster_published.send(site, quarter_start=quarter_start, member_ids=member_ids)
    return version
