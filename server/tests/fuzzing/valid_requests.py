"""A valid request for each endpoint that takes input. Each $name is one of real_values."""

from typing import NamedTuple

from flyday.planner.mutations import serialize_data
from flyday.planner.record_kinds import KIND_DEFINITIONS
from tests.absences.factories import build_absence_body
from tests.planner.factories import DEFAULT_FIELDS, build_entry_data, create_default_key
from tests.sites.factories import build_member_body, build_site_body
from tests.test_site_access import ENDPOINTS


class ValidRequest(NamedTuple):
    method: str
    path: str
    body: dict | None = None

    def __str__(self):
        return f"{self.method} {self.path}"


def build_mutation(kind):
    data = KIND_DEFINITIONS[kind].schema(**DEFAULT_FIELDS[kind])
    return {
        "kind": kind,
        "key": str(create_default_key(data)),
        "data": serialize_data(data),
        "updatedAt": "$now",
    }


TICKET_BODY = build_mutation("ticket")["data"] | {
    "issueDate": "$date",
    "expiryDate": "$date",
    "expirySetAt": "$now",
    "sharedWithSiteId": "$site_id",
}
PUSH_DEVICE_BODY = {"deviceToken": "abc", "platform": "ios", "schedulesLocalReminders": True}
SITE_REQUESTS = [
    ValidRequest(endpoint.method, f"/sites/$site_id{endpoint.path}", endpoint.body)
    for endpoint in ENDPOINTS
    if endpoint.body or "?" in endpoint.path or "$quarter_start" in endpoint.path
]
# These have the optional fields that ENDPOINTS omits.
FULL_SITE_REQUESTS = [
    ValidRequest("PATCH", "/sites/$site_id", build_site_body(fatigueLimitDays=21)),
    ValidRequest("POST", "/sites/$site_id/members", build_member_body(requiredTickets=["CPR"])),
    ValidRequest(
        "PUT",
        "/sites/$site_id/members/$member_id/tickets/$ticket_type_id",
        {"isRequired": True, "isHeld": True, "expiryDate": "$date"},
    ),
    ValidRequest(
        "PUT",
        "/sites/$site_id/roster-minimums",
        {"minimums": [{"role": "Fitter", "shiftType": "day", "count": 1}]},
    ),
    ValidRequest("GET", "/sites/$site_id/audit?startDate=$date&endDate=$date&cursor=1"),
    ValidRequest("GET", "/sites/$site_id/rosters/$quarter_start/changes?offset=1"),
    ValidRequest("GET", "/sites/$site_id/export/roster?quarterStart=$quarter_start"),
]
ACCOUNT_REQUESTS = [
    ValidRequest("POST", "/auth/login", {"email": "$email", "password": "a long password"}),
    ValidRequest("POST", "/auth/code/request", {"email": "$email"}),
    ValidRequest("POST", "/auth/code/verify", {"email": "$email", "code": "123456"}),
    ValidRequest("POST", "/auth/deletion-status", {"token": "abc"}),
    ValidRequest("PATCH", "/me", {"displayName": "Sam Carter"}),
    ValidRequest("PUT", "/me/password", {"password": "a long password", "currentPassword": ""}),
    ValidRequest("PUT", "/me/push-device", PUSH_DEVICE_BODY),
    ValidRequest("POST", "/notifications/read", {"notificationIds": ["$ticket_id"]}),
    ValidRequest("POST", "/billing/purchases", {"receipt": "abc"}),
    ValidRequest("POST", "/sites", build_site_body(holidayRegion="AU-WA")),
    ValidRequest("GET", "/invitations/$invitation_token"),
    ValidRequest("POST", "/invitations/$invitation_token/accept"),
    ValidRequest("PUT", "/memberships/$site_id/questions/$question_id/answer", {"answer": "no"}),
    ValidRequest("PUT", "/memberships/$site_id/absences/$new_id", build_absence_body()),
]
PLANNER_REQUESTS = [
    *(
        ValidRequest("POST", "/sync", {"mutations": [build_mutation(kind)], "cursor": None})
        for kind in KIND_DEFINITIONS
    ),
    ValidRequest("POST", "/sync", {"mutations": [], "cursor": {"epoch": "$new_id", "revision": 1}}),
    ValidRequest("GET", "/day-entries?startDate=$date&endDate=$date"),
    ValidRequest("PUT", "/day-entries/$date", build_entry_data(hours=12, note="Medic")),
    ValidRequest("DELETE", "/day-entries/$date"),
    ValidRequest("POST", "/tickets", TICKET_BODY),
    ValidRequest("PUT", "/tickets/$ticket_id", TICKET_BODY),
    ValidRequest("PATCH", "/share", {"isPublic": True}),
    ValidRequest("POST", "/share", {"action": "create"}),
    ValidRequest("GET", "/share/$token"),
    ValidRequest("GET", "/share/$token/calendar.ics"),
]
VALID_REQUESTS = SITE_REQUESTS + FULL_SITE_REQUESTS + ACCOUNT_REQUESTS + PLANNER_REQUESTS
