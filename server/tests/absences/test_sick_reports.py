from datetime import date

from tests.absences.factories import cancel_absence, read_day_codes, record_absence, report_sick
from tests.attendance.factories import get_request, get_status, list_gaps, set_no_show
from tests.backfill.factories import assign_cover, create_candidate, create_gap
from tests.rosters.factories import publish_roster


def list_gap_shifts(client, site):
    return [(gap["date"], gap["shiftType"]) for gap in list_gaps(client, site)]


def record_rest_of_swing(client, member):
    body = {"memberId": member.id, "date": "2027-03-09"}
    return client.post(f"/sites/{member.site_id}/absences/rest-of-swing", json=body)


def test_sick_report_overrides_on_days_without_approval(member):
    report_sick(member, "2027-03-11", "2027-03-14")

    assert read_day_codes(member) == "DDNSOOS"


def test_sick_report_answers_attendance_as_no(client, member):
    report_sick(member)

    request = get_request(client, member)
    assert (request["status"], request["answerSource"]) == ("no", "sick")


def test_sick_report_opens_gap_for_each_on_day(client, site, member):
    report_sick(member, "2027-03-11", "2027-03-14")

    assert list_gap_shifts(client, site) == [("2027-03-11", "night"), ("2027-03-14", "day")]


def test_on_day_published_during_sick_report_opens_gap(client, site, member):
    report_sick(member, "2027-03-12", "2027-03-13")

    publish_roster(site, date(2027, 3, 13), {member: "D"})

    assert list_gap_shifts(client, site) == [("2027-03-13", "day")]


def test_sick_report_during_leave_opens_no_gap(client, site, member):
    record_absence(client, member)

    report_sick(member)

    assert list_gaps(client, site) == []


def test_cancelling_leave_under_sick_report_opens_gaps(client, site, member):
    leave_id = record_absence(client, member).json["id"]
    report_sick(member)

    cancel_absence(client, site, leave_id)

    assert list_gap_shifts(client, site) == [("2027-03-09", "day"), ("2027-03-10", "night")]


def test_sick_cover_reopens_original_gap(client, site):
    gap = create_gap(client, site)
    cover_member = create_candidate(gap)
    assign_cover(client, gap, cover_member)

    record_absence(client, cover_member, kind="sick")

    assert [each["id"] for each in list_gaps(client, site)] == [str(gap.id)]


def test_cancelling_sick_report_restores_days(client, site, member):
    cancel_absence(client, site, report_sick(member))

    assert read_day_codes(member) == "DDNNOOD"


def test_cancelling_sick_report_closes_gaps(client, site, member):
    cancel_absence(client, site, report_sick(member))

    assert list_gaps(client, site) == []


def test_ending_sick_report_early_keeps_earlier_answers(client, site, member, set_time):
    absence_id = report_sick(member)
    set_time("2027-03-10 06:00")

    cancel_absence(client, site, absence_id, keeps_past_days=True)

    assert get_status(client, member) == "no"
    assert get_request(client, member, date(2027, 3, 10)) is None


def test_rest_of_swing_opens_gaps_until_next_off_day(client, site, member, set_time):
    set_time("2027-03-09 06:00")
    set_no_show(client, member)

    record_rest_of_swing(client, member)

    assert list_gap_shifts(client, site) == [
        ("2027-03-09", "day"),
        ("2027-03-10", "night"),
        ("2027-03-11", "night"),
    ]


def test_rest_of_swing_keeps_no_show(client, member, set_time):
    set_time("2027-03-09 06:00")
    set_no_show(client, member)

    record_rest_of_swing(client, member)

    assert get_status(client, member) == "noshow"


def test_rest_of_swing_requires_no_show(client, member):
    assert record_rest_of_swing(client, member).json["code"] == "not_no_show"
