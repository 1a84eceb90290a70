from datetime import date

import pytest

from flyday.database import db
from flyday.rosters.effective_roster import get_effective_day_codes
from flyday.rosters.overrides import cancel_override
from tests.rosters.factories import JANUARY_1, create_override, publish_draft, publish_roster

JANUARY_2 = date(2027, 1, 2)


@pytest.fixture
def first_version(site, member):
    return publish_roster(site, JANUARY_1, {member: "OOO"})


@pytest.fixture
def cover_id(first_version, member):
    return create_override(member, "N", JANUARY_2)


def test_cover_opens_draft_with_filled_cell(roster, member, cover_id):
    assert roster.read_roster()["draft"]["changedCellCount"] == 1
    assert roster.read_day_codes(member) == "ONO"


def test_cover_is_effective_without_publish(site, member, cover_id):
    assert get_effective_day_codes(site.id, JANUARY_1, JANUARY_2) == {member.id: "ON"}


def test_edit_skips_overridden_cell(roster, member, cover_id):
    roster.send_edits((member, "2027-01-01", "TTT"))

    assert roster.read_day_codes(member) == "TNT"


def test_cover_survives_discard_restore_and_publish(roster, member, first_version, cover_id):
    roster.discard_draft()
    roster.restore_version(first_version)
    roster.publish_draft()

    assert roster.read_day_codes(member) == "ONO"


def test_cancel_restores_day_under_override(roster, site, member, cover_id):
    roster.send_edits((member, "2027-01-01", "TTT"))
    roster.publish_draft()

    cancel_override(site.id, cover_id)
    db.session.commit()

    assert roster.read_day_codes(member) == "TOT"


def test_cancel_does_not_change_published_version(roster, site, cover_id):
    version = publish_draft(site, JANUARY_1)

    cancel_override(site.id, cover_id)
    db.session.commit()

    assert roster.get_version(version).json["rows"][0]["dayCodes"][:3] == "ONO"


def test_sickness_overrides_cover(roster, member, cover_id):
    create_override(member, "S", JANUARY_1, date(2027, 1, 3))

    assert roster.read_day_codes(member) == "OSO"


def test_leave_overrides_only_on_days(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DNTODD"})

    create_override(member, "L", JANUARY_1, date(2027, 1, 5))

    assert roster.read_day_codes(member) == "LLTOLD"


def test_row_lists_ranges_of_active_overrides(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DNTODD"})

    create_override(member, "L", JANUARY_1, date(2027, 1, 5))

    assert roster.read_row(member)["overrides"] == [
        {"kind": "leave", "startDate": "2027-01-01", "endDate": "2027-01-02"},
        {"kind": "leave", "startDate": "2027-01-05", "endDate": "2027-01-05"},
    ]


def test_leave_reaches_quarter_created_later(roster, site, member):
    publish_roster(site, date(2027, 3, 29), {member: "DDD"})
    create_override(member, "L", date(2027, 3, 30), date(2027, 4, 2))

    publish_roster(site, date(2027, 4, 1), {member: "DDD"})

    day_codes = get_effective_day_codes(site.id, date(2027, 3, 29), date(2027, 4, 3))
    assert day_codes == {member.id: "DLLLLD"}


def test_preset_keeps_approved_leave(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DDDD"})
    create_override(member, "L", JANUARY_2, date(2027, 1, 3))

    roster.apply_preset(member, "NO", "2027-01-01")

    assert roster.read_day_codes(member)[:5] == "NLLON"


def test_preset_keeps_approved_leave_in_continued_quarter(roster, member):
    roster.apply_preset(member, "D", "2027-01-01")
    create_override(member, "L", date(2027, 3, 30), date(2027, 4, 2))

    roster.apply_preset(member, "N", "2027-03-01")

    assert roster.read_day_codes(member)[-3:] == "NLL"
    assert roster.select_quarter("2027-04-01").read_day_codes(member)[:3] == "LLN"
