from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta
from uuid import uuid4

from flyday.database import db
from flyday.rosters.quarters import get_next_quarter_start, get_quarter_start
from flyday.sites.member_tickets import get_member_tickets
from tests.factories import create_crew_member, list_audit_texts, save_row
from tests.imports.factories import AMY_LINE, HEADER, create_crew_csv, create_csv
from tests.sites.factories import create_crew_ticket, create_required_ticket

AMY_PHONE = "+61412345678"
ONE_BAD_PHONE_CSV = create_csv(HEADER, AMY_LINE, "Bob Li,0412,Rigger,B crew")


def commit_amy(importer, extra_headers, extra_cells, **mapping_changes):
    content = create_csv(f"{HEADER},{extra_headers}", f"{AMY_LINE},{extra_cells}")
    return importer.commit_file(content, **mapping_changes)


def commit_swing(importer, first_day, anchor_date=None):
    swings = [{"label": "short", "cycleDayCodes": "DDO", "anchorDate": anchor_date}]
    return commit_amy(importer, "swing,first day", f"short,{first_day}", swings=swings)


def get_day_codes(importer, quarter_start):
    roster = importer.client.get(f"/sites/{importer.site.id}/rosters/{quarter_start}").json
    return roster["rows"][0]["dayCodes"]


def get_only_member_tickets(site):
    [tickets] = get_member_tickets(site.id).values()
    return tickets


def test_preview_stores_nothing(importer):
    importer.preview_file(create_csv(HEADER, AMY_LINE))

    assert (importer.get_members_by_name(), list_audit_texts()) == ({}, [])


def test_rows_with_errors_block_the_commit_until_confirmed(importer):
    response = importer.commit_file(ONE_BAD_PHONE_CSV)

    assert (response.status_code, response.json["code"]) == (409, "skipped_rows_unconfirmed")
    assert importer.get_members_by_name() == {}


def test_other_rows_import_after_confirmation(importer):
    importer.commit_file(ONE_BAD_PHONE_CSV, skipped_row_count=1)

    assert list(importer.get_members_by_name()) == ["Amy Wu"]


def test_file_with_no_valid_row_is_refused(importer):
    response = importer.commit_file(create_csv(HEADER, "Bob,0412,Rigger,B"), skipped_row_count=1)

    assert response.json["message"] == "Every row has an error, so there is nothing to import."


def test_2000_rows_import(importer):
    importer.commit_file(create_crew_csv(2000))

    assert len(importer.get_members_by_name()) == 2000


def test_commit_writes_one_audit_line(importer, site):
    commit_swing(importer, site.get_today())

    assert list_audit_texts() == [
        "Morgan Reid imported crew from crew.csv (1 added, 1 given a swing)"
    ]


def test_retry_returns_the_first_result_and_writes_nothing(importer):
    import_id = uuid4()
    first_response = importer.commit_file(ONE_BAD_PHONE_CSV, 1, import_id)

    retry_response = importer.commit_file(ONE_BAD_PHONE_CSV, 1, import_id)

    assert retry_response.json == first_response.json
    assert len(list_audit_texts()) == 1


def test_simultaneous_retries_import_once(importer):
    def commit_crew(import_id):
        return importer.post_file("commit", create_crew_csv(50), importId=import_id)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(commit_crew, [uuid4()] * 2))

    assert [response.json["addedCount"] for response in responses] == [50, 50]
    assert len(list_audit_texts()) == 1


def test_refusal_after_members_are_written_leaves_nothing(importer):
    ticket_names = ";".join(f"T{number}" for number in range(201))

    response = commit_amy(importer, "tickets", ticket_names)

    assert response.json["code"] == "ticket_type_limit"
    assert importer.get_members_by_name() == {}


def test_eleven_rows_need_the_site_plan(importer, site):
    site.plan = "free"
    save_row(site)

    response = importer.commit_file(create_crew_csv(11))

    assert (response.status_code, response.json["code"]) == (403, "plan_required")


def test_required_tickets_are_not_held_by_default(importer, site):
    commit_amy(importer, "tickets", "CPR")

    tickets = get_only_member_tickets(site)
    assert (tickets.required_names, tickets.expiry_dates) == (["CPR"], {})


def test_required_tickets_are_held_when_the_mapping_says_so(importer, site):
    commit_amy(importer, "tickets", "CPR", holdsRequiredTickets=True)

    assert get_only_member_tickets(site).expiry_dates == {"CPR": None}


def test_update_changes_the_member_with_that_phone(importer, site):
    member = create_crew_member(site, phone=AMY_PHONE, role="Rigger", access_level="supervisor")

    importer.commit_file(create_csv(HEADER, AMY_LINE), updatesExistingCrew=True)

    db.session.refresh(member)
    assert (member.name, member.role, member.access_level) == ("Amy Wu", "Fitter", "supervisor")


def test_update_keeps_what_blank_cells_leave_out(importer, site):
    parent = create_crew_member(site)
    create_required_ticket(create_crew_member(site, phone=AMY_PHONE, parent_id=parent.id), "CPR")

    commit_amy(importer, "parent,tickets", ",", updatesExistingCrew=True)

    amy = importer.get_members_by_name()["Amy Wu"]
    assert (amy["parentId"], amy["requiredTickets"]) == (str(parent.id), ["CPR"])


def test_update_replaces_required_tickets(importer, site):
    create_required_ticket(create_crew_member(site, phone=AMY_PHONE), "CPR")

    commit_amy(importer, "tickets", "MSIC", updatesExistingCrew=True)

    assert get_only_member_tickets(site).required_names == ["MSIC"]


def test_update_renews_and_removes_held_tickets(importer, site):
    member = create_crew_member(site, phone=AMY_PHONE)
    create_crew_ticket(member, "CPR", date(2026, 1, 1))
    create_crew_ticket(member, "MSIC")

    commit_amy(importer, "cpr,msic", "1/6/2028,No", updatesExistingCrew=True)

    assert get_only_member_tickets(site).expiry_dates == {"CPR": date(2028, 6, 1)}


def test_yes_keeps_a_recorded_expiry(importer, site):
    create_crew_ticket(create_crew_member(site, phone=AMY_PHONE), "CPR", date(2026, 1, 1))

    commit_amy(importer, "cpr", "Yes", updatesExistingCrew=True)

    assert get_only_member_tickets(site).expiry_dates == {"CPR": date(2026, 1, 1)}


def test_no_expiry_clears_a_recorded_expiry(importer, site):
    create_crew_ticket(create_crew_member(site, phone=AMY_PHONE), "CPR", date(2026, 1, 1))

    commit_amy(importer, "cpr", "No expiry", updatesExistingCrew=True)

    assert get_only_member_tickets(site).expiry_dates == {"CPR": None}


def test_holds_required_tickets_keeps_a_recorded_expiry(importer, site):
    create_crew_ticket(create_crew_member(site, phone=AMY_PHONE), "CPR", date(2026, 1, 1))

    commit_amy(importer, "tickets", "CPR", updatesExistingCrew=True, holdsRequiredTickets=True)

    assert get_only_member_tickets(site).expiry_dates == {"CPR": date(2026, 1, 1)}


def test_swing_fills_the_current_quarter_in_phase_with_the_first_day(importer, site):
    quarter_start = get_quarter_start(site.get_today())

    commit_swing(importer, first_day=quarter_start + timedelta(days=1))

    assert get_day_codes(importer, quarter_start).startswith("ODDODDO")


def test_swing_with_a_first_day_next_quarter_starts_there(importer, site):
    quarter_start = get_quarter_start(site.get_today())
    next_quarter_start = get_next_quarter_start(quarter_start)

    commit_swing(importer, first_day=next_quarter_start)

    assert set(get_day_codes(importer, quarter_start)) == {"-"}
    assert get_day_codes(importer, next_quarter_start).startswith("DDODDO")


def test_swing_with_its_own_anchor_date_keeps_that_phase(importer, site):
    quarter_start = get_quarter_start(site.get_today())

    commit_swing(importer, quarter_start + timedelta(days=1), anchor_date=str(quarter_start))

    assert get_day_codes(importer, quarter_start).startswith("DDODDO")
