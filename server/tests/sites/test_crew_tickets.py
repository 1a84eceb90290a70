from datetime import date

import pytest

from flyday.sites.member_tickets import get_member_tickets, list_lapsing_tickets
from tests.factories import create_crew_member, create_site, list_audit_texts
from tests.planner.factories import create_planner_record
from tests.sites.factories import (
    build_member_body,
    create_crew_ticket,
    create_linked_member,
    create_required_ticket,
    create_ticket_type,
    get_member_path,
)


def list_rows(client, site):
    return client.get(f"/sites/{site.id}/tickets").json["rows"]


def put_first_aid(client, member, **fields):
    ticket_type = create_ticket_type(member.site_id, "First Aid")
    body = {"isRequired": False, "isHeld": True} | fields
    return client.put(f"{get_member_path(member)}/tickets/{ticket_type.id}", json=body)


def post_role_tickets(client, site, **fields):
    body = {"role": "Fitter", "addedTicketTypeIds": [], "removedTicketTypeIds": []} | fields
    return client.post(f"/sites/{site.id}/role-tickets", json=body)


@pytest.mark.parametrize(
    ("expiry_date", "expected_validity"),
    [(date(2027, 3, 8), False), (date(2027, 3, 9), True), (None, True)],
)
def test_ticket_is_valid_through_its_expiry_date(site, expiry_date, expected_validity):
    member = create_crew_member(site)
    create_crew_ticket(member, "CPR", expiry_date)

    tickets = get_member_tickets(site.id)[member.id]

    assert tickets.is_valid_on("CPR", date(2027, 3, 9)) is expected_validity


def test_required_ticket_that_is_not_held_is_invalid(site):
    member = create_crew_member(site)
    create_required_ticket(member, "CPR")

    assert not get_member_tickets(site.id)[member.id].is_valid_on("CPR", date(2027, 3, 9))


@pytest.mark.parametrize(
    ("wallet_expiry_date", "expected_date"),
    [(date(2029, 1, 1), date(2029, 1, 1)), (date(2026, 1, 1), date(2027, 6, 30)), (None, None)],
)
def test_latest_expiry_of_record_and_wallet_counts(site, wallet_expiry_date, expected_date):
    user, member = create_linked_member(site)
    create_crew_ticket(member, "First Aid", date(2027, 6, 30))
    create_planner_record(
        user, "ticket", name="firstaid", expiry_date=wallet_expiry_date, shared_with_site_id=site.id
    )

    assert get_member_tickets(site.id)[member.id].expiry_dates == {"First Aid": expected_date}


def test_lapsing_tickets_are_required_ones_that_are_missing_or_expired(site):
    member = create_crew_member(site)
    for name in ["BOSIET", "CPR", "MSIC", "White Card"]:
        create_required_ticket(member, name)
    create_crew_ticket(member, "CPR", date(2027, 3, 30))
    create_crew_ticket(member, "MSIC", date(2027, 3, 31))
    create_crew_ticket(member, "White Card", None)
    create_crew_ticket(member, "First Aid", date(2020, 1, 1))

    assert list_lapsing_tickets(site.id, date(2027, 3, 31)) == [
        (member.id, "BOSIET", date.min),
        (member.id, "CPR", date(2027, 3, 30)),
    ]


def test_lapsing_tickets_omit_one_held_through_wallet(site):
    user, member = create_linked_member(site)
    create_required_ticket(member, "CPR")
    create_planner_record(user, "ticket", name="cpr", expiry_date=None, shared_with_site_id=site.id)

    assert list_lapsing_tickets(site.id, date(2027, 3, 31)) == []


def test_matrix_lists_only_wallet_tickets_shared_with_site(client, site):
    user, _ = create_linked_member(site)
    create_planner_record(user, "ticket", name="MSIC", shared_with_site_id=site.id)
    create_planner_record(user, "ticket", name="CPR", shared_with_site_id=create_site().id)
    create_planner_record(user, "ticket", name="BOSIET")

    [row] = list_rows(client, site)

    assert [ticket["name"] for ticket in row["sharedTickets"]] == ["MSIC"]


def test_matrix_keeps_site_record_apart_from_wallet_ticket(client, site):
    user, member = create_linked_member(site)
    create_crew_ticket(member, "CPR", date(2027, 6, 30))
    create_planner_record(user, "ticket", name="CPR", expiry_date=None, shared_with_site_id=site.id)

    assert list_rows(client, site)[0]["recordedExpiryDates"] == {"CPR": "2027-06-30"}


def test_put_ticket_records_requirement_and_expiry(client, site):
    put_first_aid(client, create_crew_member(site), isRequired=True, expiryDate="2028-03-05")

    [row] = list_rows(client, site)
    assert row["requiredTickets"] == ["First Aid"]
    assert row["expiryDates"] == {"First Aid": "2028-03-05"}


def test_put_ticket_is_audited(client, site):
    put_first_aid(client, create_crew_member(site, name="Bree"), expiryDate="2028-03-05")

    assert list_audit_texts() == ["Morgan Reid recorded Bree's First Aid (valid to 5 Mar 2028)"]


def test_put_ticket_removes_record_that_is_not_held(client, site):
    member = create_crew_member(site)
    create_crew_ticket(member, "First Aid")

    put_first_aid(client, member, isHeld=False)

    assert list_rows(client, site)[0]["expiryDates"] == {}


def test_required_tickets_match_type_without_case_or_spacing(client, site):
    create_ticket_type(site.id, "First Aid")
    body = build_member_body(requiredTickets=["first  aid", "FIRSTAID"])

    response = client.post(f"/sites/{site.id}/members", json=body)

    assert response.json["requiredTickets"] == ["First Aid"]


def test_role_tickets_are_added_for_that_role_only(client, site):
    create_required_ticket(create_crew_member(site, name="Alex"), "CPR")
    create_required_ticket(create_crew_member(site, name="Bree"), "MSIC")
    create_crew_member(site, name="Cody", role="Operator")

    post_role_tickets(client, site, addedTicketTypeIds=[create_ticket_type(site.id, "CPR").id])

    required_names = [row["requiredTickets"] for row in list_rows(client, site)]
    assert required_names == [["CPR"], ["CPR", "MSIC"], []]


def test_role_tickets_are_removed_for_that_role_only(client, site):
    requirement = create_required_ticket(create_crew_member(site, name="Alex"), "CPR")
    create_required_ticket(create_crew_member(site, name="Bree", role="Operator"), "CPR")

    post_role_tickets(client, site, removedTicketTypeIds=[requirement.ticket_type_id])

    assert [row["requiredTickets"] for row in list_rows(client, site)] == [[], ["CPR"]]


def test_add_ticket_type_rejects_matching_name(client, site):
    create_ticket_type(site.id, "First Aid")

    response = client.post(f"/sites/{site.id}/ticket-types", json={"name": "first aid"})

    assert response.json["fieldErrors"] == {"name": "This site already tracks First Aid."}


def test_ticket_type_count_is_limited(client, site):
    create_ticket_type(site.id)
    body = build_member_body(requiredTickets=[f"Ticket {number}" for number in range(200)])

    response = client.post(f"/sites/{site.id}/members", json=body)

    assert response.json["message"] == "A site can track up to 200 kinds of ticket."
    assert list_rows(client, site) == []


def test_rename_ticket_type_keeps_records(client, site):
    ticket = create_crew_ticket(create_crew_member(site), "Heights")

    client.put(f"/sites/{site.id}/ticket-types/{ticket.ticket_type_id}", json={"name": "WAH"})

    assert list_rows(client, site)[0]["expiryDates"] == {"WAH": None}


def test_delete_ticket_type_removes_records_and_requirements(client, site):
    member = create_crew_member(site)
    create_required_ticket(member, "CPR")
    ticket = create_crew_ticket(member, "CPR")

    client.delete(f"/sites/{site.id}/ticket-types/{ticket.ticket_type_id}")

    [row] = list_rows(client, site)
    assert (row["requiredTickets"], row["expiryDates"]) == ([], {})
