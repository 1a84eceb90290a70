from datetime import date

import pytest

from flyday.attendance.models import AttendanceRequest
from flyday.clock import get_current_time
from flyday.reports.flights import find_fly_in_indexes, find_fly_out_indexes
from tests.factories import create_crew_member, save_row
from tests.rosters.factories import create_override, edit_roster, publish_roster
from tests.sites.factories import create_linked_member, get_member_path

MONDAY = date(2027, 2, 8)
TUESDAY = date(2027, 2, 9)


@pytest.fixture
def member(site):
    return create_crew_member(site, name="Bree", phone="+61412345678")


def read_fly_list(client, site, day=TUESDAY):
    return client.get(f"/sites/{site.id}/fly-list?date={day}").json


def read_names(client, site, day=TUESDAY):
    """Return the names that fly in, fly out and are on site."""
    fly_list = read_fly_list(client, site, day)
    return [[row["name"] for row in fly_list[key]] for key in ("fliesIn", "fliesOut", "onSite")]


def create_absence(member, status):
    now = get_current_time()
    columns = {"date": TUESDAY, "shift_type": "day", "reply_due_at": now, "closes_at": now}
    save_row(
        AttendanceRequest(site_id=member.site_id, member_id=member.id, status=status, **columns)
    )


@pytest.mark.parametrize(
    ("day_codes", "expected_in", "expected_out"),
    [
        pytest.param("OTDDTO", [1], [4], id="travel days"),
        pytest.param("ODDDO", [1], [3], id="first and last day shift"),
        pytest.param("ONNOO", [1], [3], id="morning after last night"),
        pytest.param("ODONTO", [1], [4], id="shift change day in camp"),
        pytest.param("ODSSDO", [1], [4], id="sick in camp"),
        pytest.param("OTSDDO", [3], [4], id="sick at home"),
        pytest.param("ODLLDO", [1, 4], [1, 4], id="leave mid-swing"),
    ],
)
def test_flights_follow_day_codes(day_codes, expected_in, expected_out):
    assert find_fly_in_indexes(day_codes) == expected_in
    assert find_fly_out_indexes(day_codes) == expected_out


def test_fly_list_groups_members(client, site, member):
    departing_member = create_crew_member(site, name="Cody")
    staying_member = create_crew_member(site, name="Dev")
    publish_roster(site, MONDAY, {member: "OTD", departing_member: "NTO", staying_member: "DDD"})

    assert read_names(client, site) == [["Bree"], ["Cody"], ["Dev"]]


def test_week_counts_flights_from_monday(client, site, member):
    publish_roster(site, MONDAY, {member: "OTDDDTO"})

    week = read_fly_list(client, site)["week"]

    assert [day["flyInCount"] for day in week] == [0, 1, 0, 0, 0, 0, 0]
    assert [day["flyOutCount"] for day in week] == [0, 0, 0, 0, 0, 1, 0]


def test_fly_list_ignores_draft(client, site, member):
    publish_roster(site, MONDAY, {member: "OOO"})
    edit_roster(site, MONDAY, {member: "ODD"})

    assert read_names(client, site) == [[], [], []]


def test_fly_list_includes_accepted_cover(client, site, member):
    publish_roster(site, MONDAY, {member: "OOO"})
    create_override(member, "N", TUESDAY)

    assert read_names(client, site) == [["Bree"], [], ["Bree"]]


@pytest.mark.parametrize("status", ["no", "noshow"])
def test_fly_list_excludes_absent_member(client, site, member, status):
    publish_roster(site, MONDAY, {member: "ODD"})
    create_absence(member, status)

    assert read_names(client, site) == [[], [], []]


def test_grid_headcount_excludes_absent_member(client, site, member):
    publish_roster(site, MONDAY, {member: "DDD"})
    create_absence(member, "no")

    headcounts = client.get(f"/sites/{site.id}/rosters/2027-01-01").json["headcounts"]

    assert headcounts["day"][38:41] == [1, 0, 1]


def test_unpublished_next_quarter_implies_no_flight(client, site, member):
    publish_roster(site, date(2027, 3, 30), {member: "DD"})

    assert read_names(client, site, date(2027, 3, 31)) == [[], [], ["Bree"]]


@pytest.mark.parametrize("day", ["2027-04-01", "2026-12-31", "2000-01-01", "2099-12-31"])
def test_unpublished_date_has_empty_list(client, site, member, day):
    publish_roster(site, date(2027, 1, 1), {member: "D" * 90})

    fly_list = read_fly_list(client, site, day)

    assert (fly_list["isPublished"], fly_list["onSite"]) == (False, [])


def test_supervisor_sees_only_own_crew(create_client, site, member):
    user, _ = create_linked_member(site, access_level="supervisor")
    publish_roster(site, MONDAY, {member: "DDD", create_crew_member(site, crew_name="B"): "ODD"})

    assert read_names(create_client(user), site) == [[], [], ["Bree"]]


def test_csv_has_one_row_per_list_entry(client, site, member):
    publish_roster(site, MONDAY, {member: "ODD"})

    response = client.get(f"/sites/{site.id}/fly-list/csv?date={TUESDAY}")

    assert response.data.decode("utf-8-sig").splitlines() == [
        "Date,List,Name,Role,Crew,Mobile,Roster",
        "2027-02-09,Flies in,Bree,Fitter,A crew,'+61412345678,Days",
        "2027-02-09,On site,Bree,Fitter,A crew,'+61412345678,Days",
    ]


def test_member_who_misses_first_shift_flies_in_for_the_next(client, site, member):
    publish_roster(site, MONDAY, {member: "ODDD"})
    create_absence(member, "noshow")

    assert read_names(client, site, date(2027, 2, 10)) == [["Bree"], [], ["Bree"]]


def test_archived_member_is_listed_before_removal(client, set_time, site, member):
    publish_roster(site, MONDAY, {member: "ODDDD"})
    set_time("2027-02-11 07:00")

    client.delete(get_member_path(member))

    assert read_names(client, site) == [["Bree"], [], ["Bree"]]


def test_archived_member_is_not_listed_from_removal(client, set_time, site, member):
    publish_roster(site, MONDAY, {member: "ODDDD"})
    set_time("2027-02-09 07:00")

    client.delete(get_member_path(member))

    assert read_names(client, site) == [[], [], []]
