import pytest

from tests.absences.factories import MARCH_8, get_absence_list, record_absence, request_leave
from tests.attendance.factories import record_answer
from tests.attendance.test_query_counts import count_queries
from tests.factories import create_crew_member
from tests.rosters.factories import publish_roster
from tests.rosters.roster_client import RosterClient
from tests.sites.factories import create_linked_member, get_member_path


@pytest.fixture
def colleague(site):
    other_member = create_crew_member(site, name="Hana Lee", crew_name="B crew", role="Operator")
    publish_roster(site, MARCH_8, {other_member: "DDDDDDD"})
    return other_member


def get_impact(client, site, absence_id):
    return get_absence_list(client, site)["impacts"][absence_id]


def list_away_names(impact):
    return [period["member"]["name"] for period in impact["othersAway"]]


def test_headcount_drops_only_on_member_on_days(client, site, member, colleague):
    absence_id = request_leave(member, "2027-03-11", "2027-03-12")

    impact = get_impact(client, site, absence_id)

    assert (impact["dayCodes"], impact["headcounts"]) == ("NO", [1, 1])


def test_headcount_omits_colleague_who_said_no(client, site, member, colleague):
    record_answer(client, colleague, "no")

    assert get_impact(client, site, request_leave(member))["headcounts"] == [0, 1]


def test_headcount_subtracts_requester_who_said_no_once(client, site, member, colleague):
    record_answer(client, member, "no")

    impact = get_impact(client, site, request_leave(member))

    assert (impact["dayCodes"], impact["headcounts"]) == ("DN", [1, 1])


def test_shortfall_omits_colleague_who_said_no(client, site, member, colleague):
    RosterClient(client, site).set_minimums((None, None, 1))
    record_answer(client, colleague, "no")

    impact = get_impact(client, site, request_leave(member))

    assert impact["shortfallMessages"] == [
        "Down to 0 on site. You need 1, and would be short for 1 day."
    ]


def test_other_pending_count_includes_only_shared_dates(client, site, member):
    request_leave(create_linked_member(site)[1], "2027-03-10", "2027-03-11")
    request_leave(create_linked_member(site)[1], "2027-03-11", "2027-03-12")

    assert get_impact(client, site, request_leave(member))["otherPendingCount"] == 1


def test_headcount_if_all_approved_subtracts_other_requests(client, site, member):
    _, other_member = create_linked_member(site)
    publish_roster(site, MARCH_8, {other_member: "DDDD"})
    request_leave(other_member, "2027-03-10", "2027-03-11")

    impact = get_impact(client, site, request_leave(member))

    assert (impact["headcounts"], impact["headcountsIfAllApproved"]) == ([1, 1], [1, 0])


def test_shortfall_names_minimum(client, site, member, colleague):
    RosterClient(client, site).set_minimums((None, None, 2))

    impact = get_impact(client, site, request_leave(member))

    assert impact["shortfallMessages"] == [
        "Down to 1 on site. You need 2, and would be short for 2 days."
    ]


def test_minimum_for_another_role_is_no_shortfall(client, site, member, colleague):
    RosterClient(client, site).set_minimums(("Operator", None, 5))

    assert get_impact(client, site, request_leave(member))["shortfallMessages"] == []


def test_others_away_lists_own_crew_first(client, site, member, colleague):
    record_absence(client, colleague, "2027-03-08", "2027-03-09")
    request_leave(create_linked_member(site, name="Cody Ngata")[1])

    impact = get_impact(client, site, request_leave(member))

    assert list_away_names(impact) == ["Cody Ngata", "Hana Lee"]


def test_others_away_omits_leave_on_other_dates(client, site, member, colleague):
    record_absence(client, colleague, "2027-03-11", "2027-03-12")

    assert get_impact(client, site, request_leave(member))["othersAway"] == []


def test_others_away_includes_leave_typed_in_grid(client, site, member, colleague):
    publish_roster(site, MARCH_8, {colleague: "LL"})

    assert list_away_names(get_impact(client, site, request_leave(member))) == ["Hana Lee"]


def test_supervisor_impact_omits_other_crews(client, supervisor_client, site, member, colleague):
    record_absence(client, colleague, "2027-03-09", "2027-03-09")

    impact = get_impact(supervisor_client, site, request_leave(member))

    assert (impact["headcounts"], impact["othersAway"]) == ([0, 0], [])


def test_impact_continues_preset_into_unpublished_quarter(client, site, member):
    RosterClient(client, site).apply_preset(member, "DDO", "2027-03-29", "2027-03-29")

    absence_id = request_leave(member, "2027-04-01", "2027-04-03")

    assert get_impact(client, site, absence_id)["dayCodes"] == "DDO"


def test_list_omits_archived_member(client, site, member):
    request_leave(member)

    client.delete(get_member_path(member))

    assert get_absence_list(client, site)["absences"] == []


def test_query_count_does_not_grow_with_requests(client, site, member):
    request_leave(member)
    initial_count = count_queries(client, f"/sites/{site.id}/absences")

    for _ in range(3):
        request_leave(create_linked_member(site)[1])

    assert count_queries(client, f"/sites/{site.id}/absences") == initial_count
