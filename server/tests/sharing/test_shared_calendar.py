from datetime import date

import pytest

from flyday.clock import get_current_time
from tests.factories import create_crew_member, create_site, save_row
from tests.planner.factories import create_planner_record
from tests.rosters.factories import create_override, edit_roster, publish_roster

MARCH_1 = date(2027, 3, 1)


@pytest.fixture
def read_first_march_days(token, anonymous_client):
    def read_day_codes():
        calendar = anonymous_client.get(f"/share/{token}").json
        start_index = (MARCH_1 - date.fromisoformat(calendar["startDate"])).days
        return calendar["dayCodes"][start_index : start_index + 4]

    return read_day_codes


@pytest.fixture
def site(app):
    return create_site()


@pytest.fixture
def member(worker, site):
    """The worker on a site that they follow, published on nights from 1 to 3 March."""
    member = create_crew_member(site, user_id=worker.id)
    publish_roster(site, MARCH_1, {member: "NNN"})
    create_planner_record(worker, "preferences", followed_site_id=site.id)
    return member


def test_response_holds_only_day_types(worker, token, anonymous_client):
    create_planner_record(worker, "dayEntry", "2027-03-02", type="sick", note="Medic", hours=4)

    calendar = anonymous_client.get(f"/share/{token}").json

    assert calendar.keys() == {"startDate", "dayCodes"}
    assert set(calendar["dayCodes"]) == {"-", "D", "O", "S"}


def test_calendar_runs_from_last_year_to_two_years_ahead(token, anonymous_client):
    calendar = anonymous_client.get(f"/share/{token}").json

    assert (calendar["startDate"], len(calendar["dayCodes"])) == ("2026-01-01", 1461)


def test_day_entry_shows(worker, read_first_march_days):
    create_planner_record(worker, "dayEntry", "2027-03-02", type="leave")

    assert read_first_march_days() == "DLDD"


def test_followed_roster_shows_over_the_pattern(member, read_first_march_days):
    assert read_first_march_days() == "NNND"


def test_roster_override_shows(member, read_first_march_days):
    create_override(member, "L", MARCH_1)

    assert read_first_march_days() == "LNND"


def test_draft_edit_does_not_show(site, member, read_first_march_days):
    edit_roster(site, MARCH_1, {member: "OOO"})

    assert read_first_march_days() == "NNND"


def test_roster_that_is_not_followed_does_not_show(worker, member, read_first_march_days):
    create_planner_record(worker, "preferences", followed_site_id=None)

    assert read_first_march_days() == "DDDD"


def test_roster_of_an_archived_member_does_not_show(member, read_first_march_days):
    member.archived_at = get_current_time()
    save_row(member)

    assert read_first_march_days() == "DDDD"


def test_roster_of_an_unlinked_member_does_not_show(member, read_first_march_days):
    member.user_id = None
    save_row(member)

    assert read_first_march_days() == "DDDD"
