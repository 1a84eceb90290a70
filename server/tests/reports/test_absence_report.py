from datetime import date, timedelta

import pytest

from flyday.attendance.requests import add_request
from flyday.backfill.models import Gap
from flyday.clock import get_current_time
from flyday.database import db
from tests.factories import create_crew_member, save_row
from tests.rosters.factories import publish_roster
from tests.sites.factories import create_linked_member, get_member_path

MARCH_1 = date(2027, 3, 1)


@pytest.fixture(autouse=True)
def set_report_date(set_time):
    set_time("2027-03-10 12:00")


def create_rostered_member(site, day_codes, start_date=MARCH_1, **columns):
    member = create_crew_member(site, **columns)
    publish_roster(site, start_date, {member: day_codes})
    return member


def create_outcome(site, member, march_day, status, answer_source=None):
    request = add_request(site, member, date(2027, 3, march_day), "day")
    request.status, request.answer_source = status, answer_source
    db.session.commit()


def create_past_gap(member, march_day, status, fill_minutes=None):
    now = get_current_time()
    gap = Gap(
        site_id=member.site_id,
        member_id=member.id,
        date=date(2027, 3, march_day),
        shift_type="day",
        reason="no",
        status=status,
        opened_at=now,
        filled_at=fill_minutes and now + timedelta(minutes=fill_minutes),
        offers_close_at=now,
    )
    save_row(gap)


def get_report(client, site, month_count=1):
    return client.get(f"/sites/{site.id}/absence-report?monthCount={month_count}").json


def get_counts(groups, field_name):
    return {group["key"]: group[field_name] for group in groups}


def test_total_counts_each_outcome_once(client, site):
    member = create_rostered_member(site, "DDDDDNOL")
    create_outcome(site, member, 1, "no")
    create_outcome(site, member, 2, "noshow", "sick")
    create_outcome(site, member, 3, "noreply")
    create_outcome(site, member, 4, "no", "sick")
    create_outcome(site, member, 5, "yes")

    assert get_report(client, site)["total"] == {
        "key": "total",
        "shiftCount": 6,
        "noCount": 1,
        "noShowCount": 1,
        "noReplyCount": 1,
        "sickCount": 1,
    }


def test_sick_day_typed_in_grid_counts_as_sick(client, site):
    create_rostered_member(site, "DS")

    assert get_report(client, site)["total"]["sickCount"] == 1


def test_future_shifts_are_not_counted(client, site):
    create_rostered_member(site, "D" * 14)

    assert get_report(client, site)["total"]["shiftCount"] == 10


def test_counts_by_crew(client, site):
    create_rostered_member(site, "DD")
    create_outcome(site, create_rostered_member(site, "DD", crew_name="B crew"), 1, "no")

    assert get_counts(get_report(client, site)["byCrew"], "noCount") == {"A crew": 0, "B crew": 1}


def test_counts_by_month(client, site):
    create_rostered_member(site, "DDDDD", date(2027, 2, 27))

    months = get_report(client, site, 3)["byMonth"]

    assert get_counts(months, "shiftCount") == {"2027-01-01": 0, "2027-02-01": 2, "2027-03-01": 3}


def test_day_of_swing_restarts_after_break(client, site):
    create_outcome(site, create_rostered_member(site, "DDOODN"), 5, "noshow")

    assert get_counts(get_report(client, site)["bySwingDay"], "noShowCount") == {"1": 1, "2": 0}


def test_day_of_swing_counts_from_before_period(client, site):
    create_rostered_member(site, "DDD", date(2027, 2, 27))

    swing_days = get_report(client, site)["bySwingDay"]

    assert get_counts(swing_days, "shiftCount") == {"1": 0, "2": 0, "3": 1}


def test_gap_figures_omit_gaps_that_needed_no_cover(client, site):
    member = create_crew_member(site)
    create_past_gap(member, 1, "filled", 10)
    create_past_gap(member, 2, "filled", 20)
    create_past_gap(member, 3, "filled", 90)
    create_past_gap(member, 4, "open")
    create_past_gap(member, 5, "closed")

    assert get_report(client, site)["gapTotal"] == {
        "key": "total",
        "gapCount": 4,
        "filledCount": 3,
        "medianFillMinutes": 20,
    }


def test_archived_member_keeps_history_after_next_publish(client, site):
    member = create_rostered_member(site, "DD")
    create_outcome(site, member, 1, "yes")
    create_outcome(site, member, 2, "noshow")
    client.delete(get_member_path(member))

    create_rostered_member(site, "O")

    total = get_report(client, site)["total"]
    assert (total["shiftCount"], total["noShowCount"]) == (2, 1)


def test_supervisor_report_omits_other_crews(create_client, site):
    member = create_rostered_member(site, "DD")
    create_outcome(site, member, 1, "no")
    create_past_gap(member, 1, "open")
    user, _ = create_linked_member(site, access_level="supervisor", crew_name="B crew")

    report = get_report(create_client(user), site)

    assert (report["total"]["shiftCount"], report["gapTotal"]["gapCount"]) == (0, 0)


@pytest.mark.parametrize("month_count", [0, 13])
def test_month_count_out_of_range_is_refused(client, site, month_count):
    assert get_report(client, site, month_count)["code"] == "invalid_input"
