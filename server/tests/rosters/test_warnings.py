from datetime import date

import pytest

from flyday.database import db
from tests.rosters.factories import JANUARY_1, create_override, edit_roster, publish_roster
from tests.sites.factories import create_crew_ticket, create_required_ticket


def test_21_on_days_give_no_warning(roster, member):
    roster.send_edits((member, "2027-01-05", "D" * 14 + "N" * 7))

    assert roster.read_warning_messages() == []


@pytest.mark.parametrize(
    ("quarter_start", "expected_start_date", "expected_end_date"),
    [("2027-01-01", "2027-03-21", "2027-03-31"), ("2027-04-01", "2027-04-01", "2027-04-11")],
)
def test_22_on_days_across_quarters_give_one_warning(
    roster, site, member, quarter_start, expected_start_date, expected_end_date
):
    edit_roster(site, date(2027, 3, 21), {member: "D" * 22})

    assert roster.select_quarter(quarter_start).read_roster()["warnings"] == [
        {
            "kind": "fatigue",
            "memberId": str(member.id),
            "startDate": expected_start_date,
            "endDate": expected_end_date,
            "message": "Bree Walsh is on for 22 days straight, 21 Mar – 11 Apr. The limit is 21.",
        }
    ]


def test_run_in_another_quarter_gives_no_warning(roster, site, member):
    edit_roster(site, date(2027, 4, 1), {member: "D" * 22})

    assert roster.read_warning_messages() == []


def test_fatigue_warning_uses_site_limit(roster, site, member):
    site.fatigue_limit_days = 14
    db.session.commit()

    roster.send_edits((member, "2027-01-01", "D" * 15))

    assert roster.read_warning_messages() == [
        "Bree Walsh is on for 15 days straight, 1–15 Jan. The limit is 14."
    ]


def test_approved_leave_breaks_run(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "D" * 22})

    create_override(member, "L", date(2027, 1, 10))

    assert roster.read_warning_messages() == []


def test_night_before_day_gives_warning_across_quarters(roster, site, member):
    edit_roster(site, date(2026, 12, 31), {member: "ND"})

    assert roster.read_warning_messages() == [
        "Bree Walsh goes from a night straight to a day, 31 Dec – 1 Jan."
    ]


def test_missing_ticket_gives_one_warning(roster, member):
    create_required_ticket(member, "Heights")

    roster.send_edits((member, "2027-01-04", "DDOODD"))

    assert roster.read_warning_messages() == [
        "Bree Walsh is on from Mon 4 Jan, with no Heights ticket."
    ]


def test_ticket_warning_starts_on_first_on_day_after_expiry(roster, member):
    create_required_ticket(member, "Heights")
    create_crew_ticket(member, "Heights", date(2027, 1, 5))

    [warning] = roster.send_edits((member, "2027-01-04", "DDOODDO")).json["warnings"]

    assert (warning["startDate"], warning["endDate"]) == ("2027-01-08", "2027-01-09")


@pytest.mark.parametrize("expiry_date", [date(2027, 1, 5), None])
def test_ticket_valid_on_last_on_day_gives_no_warning(roster, member, expiry_date):
    create_required_ticket(member)
    create_crew_ticket(member, expiry_date=expiry_date)

    roster.send_edits((member, "2027-01-04", "DDTO"))

    assert roster.read_warning_messages() == []


def test_headcounts_are_per_shift(roster, site, member, other_crew_member):
    edit_roster(site, JANUARY_1, {member: "DDNT", other_crew_member: "DONL"})

    headcounts = roster.read_roster()["headcounts"]

    assert (headcounts["day"][:4], headcounts["night"][:4]) == ([2, 1, 0, 0], [0, 0, 2, 0])


@pytest.mark.parametrize(
    ("minimum", "expected_message"),
    [
        ((None, None, 2), "Only 1 on site, 1–2 Jan. You need 2."),
        (("fitter", "night", 1), "Nobody on nights as fitter, 1–5 Jan. You need 1."),
        ((None, None, 3), "Only 1 to 2 on site, 1 Jan – 31 Mar. You need 3."),
    ],
)
def test_headcount_below_minimum_gives_one_warning_per_run(
    roster, site, member, other_crew_member, minimum, expected_message
):
    edit_roster(site, JANUARY_1, {member: "OODDD" + "N" * 85, other_crew_member: "N" * 90})

    roster.set_minimums(minimum)

    warnings = roster.read_roster()["warnings"]
    assert [item["message"] for item in warnings if item["kind"] == "headcount"] == [
        expected_message
    ]


def test_set_minimums_replaces_earlier_ones(roster):
    roster.set_minimums((None, None, 12))

    roster.set_minimums(("Fitter", "day", 2))

    assert [minimum["count"] for minimum in roster.read_roster()["minimums"]] == [2]


def test_set_minimums_rejects_duplicates(roster):
    response = roster.set_minimums(("Fitter", "day", 2), ("fitter", "day", 3))

    assert response.json["message"] == "Two minimums have the same role and shift. Remove one."
