"""Rosters written by the site's owner. day_codes_by_member maps a CrewMember to its codes."""

from datetime import date, timedelta
from uuid import uuid4

from flyday.auth.models import User
from flyday.clock import get_current_time
from flyday.database import db
from flyday.rosters.editing import edit_draft
from flyday.rosters.overrides import add_override
from flyday.rosters.publishing import publish_version
from flyday.rosters.quarters import get_next_quarter_start, list_quarter_starts
from flyday.rosters.rows import load_quarter_roster
from flyday.rosters.schemas import RosterEdit
from flyday.sites.access import find_site_access

JANUARY_1 = date(2027, 1, 1)


def get_owner_access(site):
    return find_site_access(site.id, db.session.get(User, site.owner_user_id))


def edit_roster(site, start_date, day_codes_by_member):
    """Write the codes from start_date into drafts, and return the quarters that they cover."""
    day_count = max(map(len, day_codes_by_member.values()))
    quarter_starts = list_quarter_starts(start_date, start_date + timedelta(days=day_count - 1))
    for quarter_start in quarter_starts:
        edit_date = max(start_date, quarter_start)
        start_index = (edit_date - start_date).days
        end_index = (get_next_quarter_start(quarter_start) - start_date).days
        edits = [
            RosterEdit(member_id=member.id, start_date=edit_date, day_codes=quarter_day_codes)
            for member, day_codes in day_codes_by_member.items()
            if (quarter_day_codes := day_codes[start_index:end_index])
        ]
        edit_draft(get_owner_access(site), quarter_start, edits)
    db.session.commit()
    return quarter_starts


def publish_draft(site, quarter_start):
    """Publish the quarter's draft, if it has one, and return its latest version."""
    access = get_owner_access(site)
    roster = load_quarter_roster(access, quarter_start)
    if not roster.has_draft:
        return roster.published_version
    version = publish_version(access, quarter_start, roster.revision, get_current_time())
    db.session.commit()
    return version


def publish_roster(site, start_date, day_codes_by_member):
    """Edit and publish each quarter that the codes cover, and return the last one's version."""
    quarter_starts = edit_roster(site, start_date, day_codes_by_member)
    return [publish_draft(site, quarter_start) for quarter_start in quarter_starts][-1]


def create_override(member, day_code, start_date, end_date=None):
    """Return the source id that cancels the override."""
    source_id = uuid4()
    add_override(member.site_id, member.id, source_id, day_code, start_date, end_date or start_date)
    db.session.commit()
    return source_id
