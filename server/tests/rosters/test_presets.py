import pytest

from tests.factories import list_audit_texts

TWO_ONE_CYCLE = "D" * 14 + "O" * 7


def test_preset_fills_empty_row_from_start_of_quarter(roster, member):
    roster.apply_preset(member, "DDO", "2027-01-06")

    assert roster.read_day_codes(member) == "DOD" * 30


def test_preset_fills_other_row_from_anchor_date(roster, member):
    roster.send_edits((member, "2027-01-01", "NNNNN"))

    roster.apply_preset(member, "DDO", "2027-01-04")

    assert roster.read_day_codes(member)[:9] == "NNNDDODDO"


def test_preset_keeps_days_before_start_date(roster, member):
    roster.send_edits((member, "2027-01-01", "NNNNN"))

    roster.apply_preset(member, "DDO", "2027-01-04", start_date="2027-01-03")

    assert roster.read_day_codes(member)[:6] == "NNODDO"


def test_preset_keeps_leave_and_sick_days(roster, member):
    roster.send_edits((member, "2027-01-02", "LS"))

    roster.apply_preset(member, "DDO", "2027-01-01")

    assert roster.read_day_codes(member)[:6] == "DLSDDO"


def test_next_quarter_continues_preset_in_phase(roster, member):
    roster.apply_preset(member, TWO_ONE_CYCLE, "2027-03-01")

    assert roster.select_quarter("2027-04-01").read_day_codes(member)[:12] == "DDDDOOOOOOOD"


def test_next_quarter_continues_preset_anchored_after_its_start(roster, member):
    roster.apply_preset(member, "DDNO", "2027-04-03")

    assert roster.select_quarter("2027-04-01").read_day_codes(member) == ("NODD" * 23)[:91]


def test_first_edit_of_next_quarter_keeps_continued_preset(roster, member):
    roster.apply_preset(member, TWO_ONE_CYCLE, "2027-03-01")
    next_quarter = roster.select_quarter("2027-04-01")

    next_quarter.send_edits((member, "2027-04-05", "T"))

    assert next_quarter.read_day_codes(member)[:12] == "DDDDTOOOOOOD"


def test_preset_continues_past_a_published_quarter(roster, member):
    roster.apply_preset(member, TWO_ONE_CYCLE, "2027-03-01")

    roster.select_quarter("2027-04-01").publish_draft()

    assert roster.select_quarter("2027-07-01").read_day_codes(member)[:6] == "OOOODD"


def test_next_quarter_continues_last_preset(roster, member):
    roster.apply_preset(member, "DO", "2027-01-01")

    roster.apply_preset(member, "NNO", "2027-03-31")

    assert roster.select_quarter("2027-04-01").read_day_codes(member)[:5] == "NONNO"


def test_discarded_preset_is_not_continued(roster, member):
    roster.apply_preset(member, "DO", "2027-01-01")
    roster.publish_draft()
    roster.apply_preset(member, "NNO", "2027-03-01")

    roster.discard_draft()

    assert roster.select_quarter("2027-04-01").read_day_codes(member)[:4] == "DODO"


def test_preset_fills_empty_row_of_stored_later_quarter(roster, member, other_crew_member):
    next_quarter = roster.select_quarter("2027-04-01")
    next_quarter.send_edits((other_crew_member, "2027-04-01", "N"))

    roster.apply_preset(member, TWO_ONE_CYCLE, "2027-03-01")

    assert next_quarter.read_day_codes(member)[:6] == "DDDDOO"


def test_preset_keeps_planned_row_of_later_quarter(roster, member):
    next_quarter = roster.select_quarter("2027-04-01")
    next_quarter.send_edits((member, "2027-04-01", "N"))

    roster.apply_preset(member, TWO_ONE_CYCLE, "2027-03-01")

    assert next_quarter.read_day_codes(member) == "N"


def test_preset_rejects_start_date_outside_quarter(roster, member):
    response = roster.apply_preset(member, "DO", "2027-01-01", start_date="2027-04-01")

    assert response.json["fieldErrors"] == {"startDate": "Pick a date in Q1 Jan–Mar 2027."}


def test_preset_writes_one_audit_line(roster, member):
    roster.apply_preset(member, TWO_ONE_CYCLE, "2027-03-01", start_date="2027-03-01")

    assert list_audit_texts() == [
        "Morgan Reid applied 14 on, 7 off to Bree Walsh for Q1 Jan–Mar 2027, from 1 Mar"
    ]


@pytest.mark.parametrize("cycle_day_codes", ["N", TWO_ONE_CYCLE, "D" * 60 + "T" + "O" * 59])
@pytest.mark.parametrize("anchor_date", ["2000-01-01", "2027-04-01", "2099-12-31"])
def test_continued_preset_equals_same_preset_applied_directly(
    roster, member, other_crew_member, cycle_day_codes, anchor_date
):
    next_quarter = roster.select_quarter("2027-04-01")
    roster.apply_preset(member, cycle_day_codes, anchor_date)

    next_quarter.apply_preset(other_crew_member, cycle_day_codes, anchor_date)

    continued_day_codes = next_quarter.read_day_codes(member)
    assert len(continued_day_codes) == 91
    assert continued_day_codes == next_quarter.read_day_codes(other_crew_member)
