import json
from datetime import date
from pathlib import Path

import pytest

from flyday.attendance.requests import find_request
from flyday.sites.access import find_site_access
from tests.absences.factories import (
    MARCH_8,
    cancel_absence,
    decide_leave,
    get_absence_list,
    get_membership,
    list_leave_notification_bodies,
    read_day_codes,
    recommend_leave,
    record_absence,
    request_leave,
)
from tests.attendance.factories import (
    SHIFT_DATE,
    list_gaps,
    record_answer,
    send_requests,
)
from tests.backfill.factories import create_candidate, create_gap, get_backfill
from tests.factories import create_crew_member, list_audit_texts
from tests.rosters.factories import publish_roster
from tests.rosters.roster_client import RosterClient
from tests.sites.factories import create_linked_member

# The app tests its offline form against the same cases.
DATE_CASES_PATH = Path(__file__).parents[3] / "test/fixtures/absenceDateCases.json"
DATE_CASES = json.loads(DATE_CASES_PATH.read_text())


def test_pending_leave_does_not_change_roster(member):
    request_leave(member)

    assert read_day_codes(member) == "DDNNOOD"


def test_approval_overrides_only_on_days(client, site, member):
    decide_leave(client, site, request_leave(member, "2027-03-10", "2027-03-14"))

    assert read_day_codes(member) == "DDLLOOL"


def test_declining_does_not_change_roster(client, site, member):
    decide_leave(client, site, request_leave(member), "decline")

    assert read_day_codes(member) == "DDNNOOD"


def test_leave_across_quarter_boundary_lands_in_both_quarters(client, site, member):
    publish_roster(site, date(2027, 3, 29), {member: "DDDDDD"})

    decide_leave(client, site, request_leave(member, "2027-03-30", "2027-04-02"))

    assert RosterClient(client, site, "2027-01-01").read_day_codes(member)[-3:] == "DLL"
    assert RosterClient(client, site, "2027-04-01").read_day_codes(member) == "LLD"


def test_preset_applied_afterwards_keeps_leave_in_both_quarters(client, site, member):
    decide_leave(client, site, request_leave(member, "2027-03-30", "2027-04-02"))

    for quarter_start in ("2027-01-01", "2027-04-01"):
        roster = RosterClient(client, site, quarter_start)
        roster.apply_preset(member, "NNNNNNOO", "2027-03-29", quarter_start)
        roster.publish_draft()

    assert read_day_codes(member, "2027-03-29", "2027-04-04") == "NLLLLNO"


def test_leave_reaches_quarter_created_later(client, site, member):
    decide_leave(client, site, request_leave(member, "2027-07-02", "2027-07-03"))

    publish_roster(site, date(2027, 7, 1), {member: "DDDD"})

    assert read_day_codes(member, "2027-07-01", "2027-07-04") == "DLLD"


def test_approval_cancels_attendance_request(client, site, member):
    send_requests(client, site)

    decide_leave(client, site, request_leave(member))

    assert find_request(member.id, SHIFT_DATE) is None


def test_member_on_leave_is_not_asked(client, site, member):
    decide_leave(client, site, request_leave(member))

    assert send_requests(client, site).json == {"requestCount": 0}


def test_approval_cancels_open_gap(client, site, member):
    record_answer(client, member, "no")

    decide_leave(client, site, request_leave(member))

    assert list_gaps(client, site) == []


def test_off_day_within_leave_is_excluded_from_cover(client, site):
    gap = create_gap(client, site)

    record_absence(client, create_candidate(gap), "2027-03-08", "2027-03-20")

    [excluded] = get_backfill(client, gap)["excluded"]
    assert excluded["reason"] == "On leave or off sick"


def test_second_decision_is_refused(client, site, member):
    absence_id = request_leave(member)
    decide_leave(client, site, absence_id)

    response = decide_leave(client, site, absence_id, "decline")

    assert response.json["message"] == "That request has already been approved."


def test_cancelling_restores_days(client, site, member):
    absence_id = record_absence(client, member).json["id"]

    cancel_absence(client, site, absence_id)

    assert read_day_codes(member) == "DDNNOOD"


def test_cancelling_pending_leave_is_refused(client, site, member):
    assert cancel_absence(client, site, request_leave(member)).json["code"] == "not_approved"


def test_ending_early_keeps_days_already_taken(client, site, member, set_time):
    absence_id = record_absence(client, member, "2027-03-08", "2027-03-14").json["id"]
    set_time("2027-03-10 06:00")

    cancel_absence(client, site, absence_id, keeps_past_days=True)

    assert read_day_codes(member) == "LLNNOOD"


def test_ending_early_is_refused_before_leave_starts(client, site, member):
    absence_id = record_absence(client, member).json["id"]

    response = cancel_absence(client, site, absence_id, keeps_past_days=True)

    assert response.json["code"] == "not_in_progress"


def test_superintendent_records_leave_for_member_without_account(client, site):
    unlinked_member = create_crew_member(site)
    publish_roster(site, MARCH_8, {unlinked_member: "DDDDDDD"})

    record_absence(client, unlinked_member)

    assert read_day_codes(unlinked_member) == "DLLDDDD"


def test_leave_recorded_by_supervisor_needs_approval(supervisor_client, member):
    assert record_absence(supervisor_client, member).json["status"] == "pending"


def test_supervisor_cannot_approve_own_crew(supervisor_client, site, member):
    assert decide_leave(supervisor_client, site, request_leave(member)).status_code == 403


def test_recommendation_leaves_request_pending(client, supervisor_client, site, member):
    recommend_leave(supervisor_client, site, request_leave(member))

    [absence] = get_absence_list(client, site)["absences"]
    assert (absence["status"], absence["recommendation"]) == ("pending", "approve")


def test_supervisor_cannot_recommend_own_leave(supervisor_client, site, supervisor):
    absence_id = request_leave(find_site_access(site.id, supervisor).member)

    assert recommend_leave(supervisor_client, site, absence_id).status_code == 403


def test_worker_sees_decision_note(client, worker_client, site, member):
    decide_leave(client, site, request_leave(member), "decline", "Shutdown week")

    [absence] = get_membership(worker_client)["absences"]
    assert (absence["status"], absence["decisionNote"]) == ("declined", "Shutdown week")


def test_worker_does_not_see_recommendation(supervisor_client, worker_client, site, member):
    recommend_leave(supervisor_client, site, request_leave(member), "decline", "Too often")

    assert "Too often" not in worker_client.get("/memberships").text


def test_request_notifies_superintendent(owner, member):
    request_leave(member)

    assert list_leave_notification_bodies(owner.id) == ["Bree Walsh requested leave for 9–10 Mar."]


@pytest.mark.parametrize(
    ("crew_name", "is_parent", "expected_count"),
    [("A crew", False, 1), ("B crew", True, 1), ("B crew", False, 0)],
)
def test_request_notifies_only_own_supervisors(site, member, crew_name, is_parent, expected_count):
    user, lead = create_linked_member(site, access_level="supervisor", crew_name=crew_name)
    member.parent_id = lead.id if is_parent else None

    request_leave(member)

    assert len(list_leave_notification_bodies(user.id)) == expected_count


def test_decision_notifies_worker(client, site, member):
    decide_leave(client, site, request_leave(member))

    assert list_leave_notification_bodies(member.user_id) == [
        "Morgan Reid approved your leave for 9–10 Mar."
    ]


def test_each_step_is_audited(client, supervisor_client, site, member):
    absence_id = request_leave(member)
    recommend_leave(supervisor_client, site, absence_id)
    decide_leave(client, site, absence_id)
    cancel_absence(client, site, absence_id)

    assert list_audit_texts("leave") == [
        "Bree Walsh requested leave for 9–10 Mar",
        "Alex Tan recommended approving Bree Walsh's leave for 9–10 Mar",
        "Morgan Reid approved Bree Walsh's leave for 9–10 Mar",
        "Morgan Reid cancelled Bree Walsh's leave for 9–10 Mar",
    ]


@pytest.mark.parametrize("case", DATE_CASES["cases"], ids=lambda case: case["name"])
def test_date_limits_match_shared_fixture(client, member, set_time, case):
    set_time(f"{DATE_CASES['today']} 19:00")
    period = case["period"]

    response = record_absence(
        client, member, period["startDate"], period["endDate"], period["kind"]
    )

    assert response.json.get("message") == case["expectedMessage"]


def test_overlapping_leave_is_refused(client, member):
    request_leave(member)

    response = record_absence(client, member, "2027-03-10", "2027-03-12")

    assert response.json["message"] == "There is already a leave request for 9–10 Mar."
