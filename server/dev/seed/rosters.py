"""Three crews on a staggered 2/1 swing, with published versions and a draft."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select, update

from flyday.audit.models import AuditEvent
from flyday.auth.models import User
from flyday.clock import get_current_time
from flyday.database import db
from flyday.notifications.models import Notification
from flyday.rosters.editing import apply_preset_to_members, edit_draft
from flyday.rosters.headcounts import replace_minimums
from flyday.rosters.presets import Preset
from flyday.rosters.publishing import publish_version
from flyday.rosters.quarters import ONE_DAY, get_quarter_end, get_quarter_start
from flyday.rosters.rows import load_quarter_roster
from flyday.rosters.schemas import RosterEdit, RosterMinimum
from flyday.sites.access import SiteAccess
from flyday.sites.models import CrewMember, Site

CYCLE_DAY_CODES = "DDDDDDDNNNNNNNTOOOOOO"
CYCLE_LENGTH = timedelta(days=len(CYCLE_DAY_CODES))
# Today A crew is on nights, B crew is on days and C crew is at home, for four more days each.
TODAY_INDEXES_BY_CREW = {"A crew": 9, "B crew": 2, "C crew": 16}

MINIMUMS = [
    RosterMinimum(role=None, shift_type=None, count=25),
    RosterMinimum(role="Electrician", shift_type="night", count=2),
    RosterMinimum(role="Fitter", shift_type="day", count=2),
]

# Each edit is (member name, index in A crew's cycle, day codes).
CycleEdits = list[tuple[str, int, str]]
SECOND_VERSION_EDITS: CycleEdits = [("Kai Hughes", 15, "LLLLL"), ("Rob Ellis", 12, "--")]
THIRD_VERSION_EDITS: CycleEdits = [
    ("Bree Walsh", 0, "L"),
    ("Finn Doyle", 13, "TO"),
    ("Rob Ellis", 12, "OO"),
]
DRAFT_EDITS: CycleEdits = [("Erin Moss", 14, "DDDDDDD"), ("Lena Cruz", 17, "LL")]


def get_crew_anchor_date(today: date, crew_name: str = "A crew") -> date:
    """Return the first day of the crew's current cycle. today is the site's."""
    return today - timedelta(days=TODAY_INDEXES_BY_CREW[crew_name])


def get_edited_cycle_start(today: date) -> date:
    """Return the start of an A crew cycle that lies in today's quarter and excludes today."""
    next_cycle_start = get_crew_anchor_date(today) + CYCLE_LENGTH
    if get_quarter_start(next_cycle_start + CYCLE_LENGTH) == get_quarter_start(today):
        return next_cycle_start
    return get_crew_anchor_date(today) - CYCLE_LENGTH


def list_member_ids(site: Site, **columns: str) -> list[UUID]:
    return list(db.session.scalars(select(CrewMember.id).filter_by(site_id=site.id, **columns)))


def seed_edits(access: SiteAccess, today: date, cycle_edits: CycleEdits) -> None:
    for name, day_index, day_codes in cycle_edits:
        [member_id] = list_member_ids(access.site, name=name)
        start_date = get_edited_cycle_start(today) + timedelta(days=day_index)
        edit = RosterEdit(member_id=member_id, start_date=start_date, day_codes=day_codes)
        edit_draft(access, get_quarter_start(today), [edit])


def seed_version(access: SiteAccess, quarter_start: date, age: timedelta) -> None:
    """Publish the draft, and backdate it by age with the audit lines and notifications so far."""
    now = get_current_time()
    revision = load_quarter_roster(access, quarter_start).revision
    publish_version(access, quarter_start, revision, now - age)
    db.session.execute(
        update(AuditEvent).where(AuditEvent.at > now - age).values(at=AuditEvent.at - age)
    )
    db.session.execute(
        update(Notification)
        .filter_by(kind="roster", delivered_at=None)
        .values(created_at=now - age, delivered_at=now - age, read_at=now)
    )


def seed_rosters(site: Site, owner: User) -> None:
    access = SiteAccess(site, owner, "superintendent", member=None, visible_member_ids=None)
    today = site.get_today()
    quarter_start = get_quarter_start(today)
    previous_quarter_start = get_quarter_start(quarter_start - ONE_DAY)

    replace_minimums(access, MINIMUMS)
    for crew_name in TODAY_INDEXES_BY_CREW:
        preset = Preset(CYCLE_DAY_CODES, get_crew_anchor_date(today, crew_name))
        member_ids = list_member_ids(site, crew_name=crew_name)
        apply_preset_to_members(access, previous_quarter_start, member_ids, preset)
    for start_date in (previous_quarter_start, quarter_start):
        seed_version(access, start_date, age=today - start_date + CYCLE_LENGTH)
    seed_edits(access, today, SECOND_VERSION_EDITS)
    seed_version(access, quarter_start, age=timedelta(days=9, minutes=47))
    seed_edits(access, today, THIRD_VERSION_EDITS)
    seed_version(access, quarter_start, age=timedelta(days=2, minutes=83))
    if get_quarter_end(quarter_start) - today <= CYCLE_LENGTH:
        seed_version(access, get_quarter_end(quarter_start) + ONE_DAY, age=ONE_DAY)
    seed_edits(access, today, DRAFT_EDITS)
