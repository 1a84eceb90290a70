from datetime import date

import pytest

from tests.absences.factories import read_day_codes, report_sick
from tests.attendance.factories import get_request, list_gaps, send_requests
from tests.backfill.factories import (
    assign_cover,
    create_candidate,
    create_gap,
    get_gap_status,
    send_offers,
)
from tests.memberships.factories import answer_question, list_questions
from tests.sites.factories import create_linked_member


@pytest.fixture
def question(client, worker_client, site):
    send_requests(client, site)
    return list_questions(worker_client)[0]


@pytest.fixture
def gap(client, site, member):
    return create_gap(client, site, day=date(2027, 3, 13), name="Hana Lee")


@pytest.fixture
def offer(client, worker_client, gap):
    send_offers(client, gap)
    return list_questions(worker_client)[0]


def test_yes_confirms_attendance(client, worker_client, site, member, question):
    answer_question(worker_client, site, question, "yes")

    request = get_request(client, member)
    assert (request["status"], request["answerSource"]) == ("yes", "app")


def test_no_opens_gap(client, worker_client, site, question):
    answer_question(worker_client, site, question, "no")

    assert [gap["memberName"] for gap in list_gaps(client, site)] == ["Bree Walsh"]


def test_answered_request_stays_open_for_change(worker_client, site, question):
    answer_question(worker_client, site, question, "no")

    assert [each["answer"] for each in list_questions(worker_client)] == ["no"]


def test_closed_request_is_not_listed(worker_client, question, set_time):
    set_time("2027-03-09 12:00")

    assert list_questions(worker_client) == []


def test_yes_does_not_override_sick_report(worker_client, site, member, question):
    report_sick(member)

    assert answer_question(worker_client, site, question, "yes").json["isApplied"] is False


def test_accepting_offer_rosters_shift(worker_client, site, member, offer):
    answer_question(worker_client, site, offer, "yes")

    assert read_day_codes(member) == "DDNNODD"


def test_no_after_accepting_reopens_gap(client, worker_client, site, gap, offer):
    answer_question(worker_client, site, offer, "yes")

    answer_question(worker_client, site, offer, "no")

    assert get_gap_status(client, gap) == "open"


def test_late_yes_is_told_shift_is_filled(client, worker_client, site, gap, offer):
    assign_cover(client, gap, create_candidate(gap))

    response = answer_question(worker_client, site, offer, "yes")

    assert response.json["message"] == "Thanks, but that shift has been filled."


def test_expired_offer_is_not_listed(worker_client, offer, set_time):
    set_time("2027-03-08 20:05")

    assert list_questions(worker_client) == []


def test_offer_does_not_name_absent_member(worker_client, offer):
    assert "Hana" not in worker_client.get("/memberships").text


@pytest.mark.parametrize("fixture_name", ["question", "offer"])
def test_another_worker_cannot_answer(create_client, site, request, fixture_name):
    target = request.getfixturevalue(fixture_name)
    other_client = create_client(create_linked_member(site)[0])

    assert answer_question(other_client, site, target, "no").status_code == 404
