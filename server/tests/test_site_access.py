"""Calls every /sites/{siteId} endpoint as each kind of user who must not reach a member's data.

A new endpoint needs a line in ENDPOINTS, and any new kind of id a row in create_target_ids.
"""

import json
import re
from dataclasses import dataclass
from datetime import date
from io import BytesIO
from string import Template
from uuid import uuid4

import pytest
import time_machine

from flyday.backfill.gaps import find_active_gap
from tests.absences.factories import request_leave
from tests.attendance.factories import record_answer
from tests.factories import create_crew_member, create_site, create_user
from tests.planner.factories import create_planner_record
from tests.rosters.factories import edit_roster, publish_roster
from tests.sites.factories import create_crew_ticket, create_linked_member
from tests.wallet.factories import create_ticket_photo

SHIFT_DATE = date(2027, 3, 9)
# Every member of the target crew has this in their name.
TARGET_SURNAME = "Walsh"
CREW_CSV = b"name,phone,role,crew\nAmy Wu,0498765432,Fitter,A crew"
MEMBER_BODY = {"name": "Amy Wu", "phone": "0498765432", "role": "Fitter", "crewName": "A crew"}
SHIFT_BODY = {"date": "$date", "memberId": "$member_id"}
SICK_BODY = {"kind": "sick", "startDate": "$date", "endDate": "$date", "note": ""}
VERDICT_BODY = {"verdict": "approve", "note": ""}


@dataclass(frozen=True)
class Endpoint:
    """path is relative to the site. Each $name in path or body is one of create_target_ids."""

    method: str
    path: str
    # The status for another crew's supervisor. A 200 must omit the target crew.
    supervisor_status: int
    body: dict | None = None
    is_upload: bool = False

    def __str__(self):
        return f"{self.method} {self.path.split('?')[0]}"


ENDPOINTS = [
    Endpoint("PATCH", "", 403, {"name": "Blue Lake"}),
    Endpoint("DELETE", "", 403),
    Endpoint("POST", "/transfer", 403, {"memberId": "$member_id"}),
    Endpoint("GET", "/members", 200),
    Endpoint("POST", "/members", 403, MEMBER_BODY | {"parentId": "$member_id"}),
    Endpoint("PUT", "/members/$member_id", 403, MEMBER_BODY),
    Endpoint("DELETE", "/members/$member_id", 403),
    Endpoint("DELETE", "/members/$member_id/link", 403),
    Endpoint("POST", "/members/$member_id/invitations", 403),
    Endpoint("DELETE", "/members/$member_id/invitations", 403),
    Endpoint("POST", "/invitations", 403),
    Endpoint("POST", "/crews/rename", 403, {"crewName": "A crew", "newName": "Mill"}),
    Endpoint("GET", "/tickets", 200),
    Endpoint(
        "PUT",
        "/members/$member_id/tickets/$ticket_type_id",
        403,
        {"isRequired": True, "isHeld": False},
    ),
    Endpoint("GET", "/members/$member_id/ticket-photos/$photo_id", 404),
    Endpoint("POST", "/ticket-types", 403, {"name": "MSIC"}),
    Endpoint("PUT", "/ticket-types/$ticket_type_id", 403, {"name": "MSIC"}),
    Endpoint("DELETE", "/ticket-types/$ticket_type_id", 403),
    Endpoint(
        "POST",
        "/role-tickets",
        403,
        {"role": "Fitter", "addedTicketTypeIds": ["$ticket_type_id"], "removedTicketTypeIds": []},
    ),
    Endpoint("GET", "/rosters/$quarter_start", 200),
    Endpoint("GET", "/rosters/$quarter_start/changes", 200),
    Endpoint(
        "POST",
        "/rosters/$quarter_start/edits",
        403,
        {"edits": [{"memberId": "$member_id", "startDate": "$date", "dayCodes": "N"}]},
    ),
    Endpoint(
        "POST",
        "/rosters/$quarter_start/presets",
        403,
        {"memberIds": ["$member_id"], "cycleDayCodes": "DO", "anchorDate": "$date"},
    ),
    Endpoint("POST", "/rosters/$quarter_start/publish", 403, {"revision": 0}),
    Endpoint("DELETE", "/rosters/$quarter_start/draft", 403),
    Endpoint("PUT", "/roster-minimums", 403, {"minimums": []}),
    Endpoint("GET", "/roster-versions?quarterStart=$quarter_start", 200),
    Endpoint("GET", "/roster-versions/$version_id", 200),
    Endpoint("POST", "/roster-versions/$version_id/restore", 403),
    Endpoint("GET", "/roster-diff?fromVersionId=$version_id&toVersionId=$next_version_id", 200),
    Endpoint("GET", "/attendance?date=$date", 200),
    Endpoint("POST", "/attendance/send", 403, SHIFT_BODY),
    Endpoint("PUT", "/attendance/answer", 403, SHIFT_BODY | {"answer": "yes"}),
    Endpoint("PUT", "/attendance/no-show", 403, SHIFT_BODY | {"isNoShow": True}),
    Endpoint("GET", "/backfill/gaps", 200),
    Endpoint("GET", "/backfill/gaps/$gap_id", 403),
    Endpoint("PUT", "/backfill/gaps/$gap_id/cover", 403, {"memberId": "$candidate_id"}),
    Endpoint("DELETE", "/backfill/gaps/$gap_id/cover", 403),
    Endpoint("POST", "/backfill/gaps/$gap_id/dismissal", 403),
    Endpoint("DELETE", "/backfill/gaps/$gap_id/offers", 403),
    Endpoint("POST", "/backfill/offers", 403, {"gapId": "$gap_id"}),
    Endpoint("GET", "/absences", 200),
    Endpoint("POST", "/absences", 403, SICK_BODY | {"memberId": "$member_id"}),
    Endpoint("POST", "/absences/rest-of-swing", 403, SHIFT_BODY),
    Endpoint("PUT", "/absences/$absence_id/recommendation", 404, VERDICT_BODY),
    Endpoint("POST", "/absences/$absence_id/decision", 403, VERDICT_BODY),
    Endpoint("POST", "/absences/$absence_id/cancellation", 403, {"keepsPastDays": False}),
    Endpoint("GET", "/absence-report?monthCount=3", 200),
    Endpoint("GET", "/audit", 200),
    Endpoint("GET", "/audit/people", 200),
    Endpoint("GET", "/fly-list?date=2027-03-08", 200),
    Endpoint("GET", "/fly-list/csv?date=2027-03-08", 200),
    Endpoint("GET", "/export/crew?format=csv", 200),
    Endpoint("GET", "/export/roster?format=csv&versionId=$version_id", 200),
    Endpoint("GET", "/export/template?format=csv", 403),
    Endpoint("GET", "/import/link", 403),
    Endpoint("POST", "/import/preview", 403, is_upload=True),
    Endpoint("POST", "/import/commit", 403, is_upload=True),
]
# A supervisor may read these, and they name no member for anyone.
ENDPOINTS_WITHOUT_MEMBERS = ["GET /roster-versions", "GET /absence-report"]


def create_target_ids(site, owner_client):
    """Give a member of A crew one of every kind of record, and return the ids by name."""
    user, member = create_linked_member(site, name=f"Bree {TARGET_SURNAME}")
    candidate = create_crew_member(site, name=f"Nia {TARGET_SURNAME}")
    photo = create_ticket_photo(user)
    create_planner_record(user, "ticket", photo_id=photo.id, shared_with_site_id=site.id)
    version = publish_roster(site, date(2027, 3, 7), {member: "ODDO", candidate: "OOOO"})
    next_version = publish_roster(site, SHIFT_DATE, {member: "DD"})
    edit_roster(site, SHIFT_DATE, {member: "DDD"})
    record_answer(owner_client, member, "no", SHIFT_DATE)
    return {
        "site_id": site.id,
        "member_id": member.id,
        "candidate_id": candidate.id,
        "ticket_type_id": create_crew_ticket(member).ticket_type_id,
        "photo_id": photo.id,
        "version_id": version.id,
        "next_version_id": next_version.id,
        "gap_id": find_active_gap(member.id, SHIFT_DATE).id,
        "absence_id": request_leave(member, "2027-03-20", "2027-03-21"),
        "quarter_start": "2027-01-01",
        "date": SHIFT_DATE,
    }


@pytest.fixture(autouse=True)
def shift_morning():
    with time_machine.travel("2027-03-09T05:30+08:00"):
        yield


@pytest.fixture
def target_ids(create_client, owner, site):
    return create_target_ids(site, create_client(owner))


@pytest.fixture
def supervisor_client(create_client, site):
    user, _ = create_linked_member(site, access_level="supervisor", crew_name="B crew")
    return create_client(user)


def call_endpoint(client, endpoint, ids):
    path = Template(f"/sites/$site_id{endpoint.path}").substitute(ids)
    if endpoint.is_upload:
        return client.post(
            path, data={"file": (BytesIO(CREW_CSV), "crew.csv"), "importId": uuid4()}
        )
    body = json.loads(Template(json.dumps(endpoint.body)).substitute(ids))
    return client.open(path, method=endpoint.method, json=body)


def get_statuses(client, ids, endpoints=ENDPOINTS):
    return {
        str(endpoint): call_endpoint(client, endpoint, ids).status_code for endpoint in endpoints
    }


def reveals_target(client, endpoint, ids):
    text = call_endpoint(client, endpoint, ids).text
    return TARGET_SURNAME in text or str(ids["member_id"]) in text


def test_table_lists_every_site_endpoint(app):
    routes = {
        f"{method} {match[1]}"
        for rule in app.url_map.iter_rules()
        if (
            match := re.match(r"/sites/\$\w+(.*)", re.sub(r"<(?:[^>]+:)?(\w+)>", r"$\1", rule.rule))
        )
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(map(str, ENDPOINTS))


def test_signed_out_user_gets_401(anonymous_client, target_ids):
    statuses = get_statuses(anonymous_client, target_ids)

    assert statuses == dict.fromkeys(statuses, 401)


def test_outsider_gets_404(create_client, target_ids):
    outsider = create_user()
    create_site(outsider)

    statuses = get_statuses(create_client(outsider), target_ids)

    assert statuses == dict.fromkeys(statuses, 404)


def test_linked_worker_gets_403(create_client, site, target_ids):
    worker, _ = create_linked_member(site)

    statuses = get_statuses(create_client(worker), target_ids)

    assert statuses == dict.fromkeys(statuses, 403)


def test_supervisor_of_another_crew_gets_listed_status(supervisor_client, target_ids):
    statuses = get_statuses(supervisor_client, target_ids)

    assert statuses == {str(endpoint): endpoint.supervisor_status for endpoint in ENDPOINTS}


def test_supervisor_of_another_crew_never_sees_target(supervisor_client, target_ids):
    revealing_endpoints = [
        endpoint
        for endpoint in ENDPOINTS
        if reveals_target(supervisor_client, endpoint, target_ids)
    ]

    assert revealing_endpoints == []


def test_ids_from_another_site_are_refused(create_client, target_ids):
    other_owner = create_user()
    other_site = create_site(other_owner)
    publish_roster(other_site, SHIFT_DATE, {create_crew_member(other_site): "D"})
    endpoints = [endpoint for endpoint in ENDPOINTS if "_id" in f"{endpoint.path}{endpoint.body}"]

    statuses = get_statuses(
        create_client(other_owner), target_ids | {"site_id": other_site.id}, endpoints
    )

    assert {name: status for name, status in statuses.items() if status // 100 != 4} == {}


def test_owner_sees_target_wherever_supervisor_is_filtered(create_client, owner, target_ids):
    client = create_client(owner)

    endpoints_without_target = [
        str(endpoint)
        for endpoint in ENDPOINTS
        if endpoint.supervisor_status == 200 and not reveals_target(client, endpoint, target_ids)
    ]

    assert endpoints_without_target == ENDPOINTS_WITHOUT_MEMBERS


@pytest.mark.parametrize("endpoint", ENDPOINTS, ids=str)
def test_owner_passes_validation_and_access_checks(create_client, owner, target_ids, endpoint):
    response = call_endpoint(create_client(owner), endpoint, target_ids)

    assert response.status_code in {200, 201, 204, 409}, response.text
