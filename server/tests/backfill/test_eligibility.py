from datetime import date

import pytest

from tests.attendance.factories import SHIFT_DATE, create_rostered_member
from tests.backfill.factories import create_candidate, create_gap, get_backfill
from tests.factories import create_site
from tests.rosters.factories import edit_roster
from tests.sites.factories import create_crew_ticket, create_required_ticket


def list_candidate_names(client, gap):
    return [candidate["name"] for candidate in get_backfill(client, gap)["candidates"]]


def list_exclusion_reasons(client, gap):
    return [member["reason"] for member in get_backfill(client, gap)["excluded"]]


def test_ranking_is_fewest_recent_on_days_then_same_role_then_name(client, gap):
    create_candidate(gap, "Amy", before="DDDO")
    create_candidate(gap, "Ben", before="DDO", role="Operator")
    create_candidate(gap, "Zac", before="DDO")
    create_candidate(gap, "Cleo", before="NNO")
    create_candidate(gap, "Will", before="DDDDD" + "O" * 13, role="Operator")

    assert list_candidate_names(client, gap) == ["Will", "Cleo", "Zac", "Ben", "Amy"]


@pytest.mark.parametrize("day_code", ["D", "N", "T", "L", "S"])
def test_member_who_is_not_off_is_not_listed(client, site, gap, day_code):
    create_rostered_member(site, day_code)

    assert list_candidate_names(client, gap) + list_exclusion_reasons(client, gap) == []


def test_member_of_another_site_is_not_a_candidate(client, gap):
    create_rostered_member(create_site(), "O")

    assert list_candidate_names(client, gap) == []


def test_member_who_is_on_in_the_draft_is_excluded(client, site, gap):
    edit_roster(site, SHIFT_DATE, {create_candidate(gap): "D"})

    assert list_exclusion_reasons(client, gap) == ["Not off that day in the draft"]


def test_member_without_the_absent_members_ticket_is_excluded(client, gap):
    create_required_ticket(gap.member, "White Card")
    create_candidate(gap)

    assert list_exclusion_reasons(client, gap) == ["No White Card on record"]


def test_ticket_that_is_valid_today_but_not_on_the_date_excludes(client, gap):
    create_required_ticket(gap.member, "CPR")
    create_crew_ticket(create_candidate(gap), "CPR", date(2027, 3, 8))

    assert list_exclusion_reasons(client, gap) == ["CPR expires 8 Mar 2027"]


def test_ticket_that_expires_on_the_date_counts(client, gap):
    create_required_ticket(gap.member, "CPR")
    create_crew_ticket(create_candidate(gap), "CPR", SHIFT_DATE)

    assert list_candidate_names(client, gap) == ["Nia Owens"]


def test_cover_that_joins_two_runs_into_22_days_is_excluded(client, gap):
    create_candidate(gap, before="D" * 14, after="D" * 7)

    assert list_exclusion_reasons(client, gap) == ["Would be 22 days straight"]


def test_cover_that_joins_two_runs_into_21_days_is_allowed(client, gap):
    create_candidate(gap, before="D" * 14, after="D" * 6)

    assert list_candidate_names(client, gap) == ["Nia Owens"]


def test_fatigue_run_is_counted_across_quarters(client, site):
    gap = create_gap(client, site, day=date(2027, 4, 2))
    create_candidate(gap, before="D" * 14, after="D" * 7)

    assert list_exclusion_reasons(client, gap) == ["Would be 22 days straight"]


def test_fatigue_run_in_the_draft_excludes(client, site, gap):
    edit_roster(site, date(2027, 3, 10), {create_candidate(gap, before="D" * 14): "D" * 7})

    assert list_exclusion_reasons(client, gap) == ["Would be 22 days straight"]


def test_fatigue_uses_the_sites_limit(client, owner):
    gap = create_gap(client, create_site(owner, fatigue_limit_days=14))
    create_candidate(gap, before="D" * 14)

    assert list_exclusion_reasons(client, gap) == ["Would be 15 days straight"]


def test_night_before_a_day_gap_excludes(client, gap):
    create_candidate(gap, before="N")

    assert list_exclusion_reasons(client, gap) == ["Works the night before"]


def test_day_after_a_night_gap_excludes(client, site):
    gap = create_gap(client, site, "N")
    create_candidate(gap, after="D")

    assert list_exclusion_reasons(client, gap) == ["Works the next morning"]


def test_same_role_only_excludes_other_roles(client, owner):
    gap = create_gap(client, create_site(owner, same_role_only=True))
    create_candidate(gap, role="Operator")

    assert list_exclusion_reasons(client, gap) == ["Operator, not Fitter"]
