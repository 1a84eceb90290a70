from datetime import date

import pytest

from tests.attendance.factories import (
    SHIFT_DATE,
    create_rostered_member,
    get_attendance,
    get_status,
    record_answer,
)
from tests.backfill.factories import assign_cover, create_candidate, create_gap
from tests.sites.factories import create_linked_member, get_member_path

REMOVAL_DATE = date(2027, 3, 10)


@pytest.fixture
def archive_member(client, set_time):
    def archive_on_removal_date(member):
        set_time(f"{REMOVAL_DATE} 07:00")
        client.delete(get_member_path(member))

    return archive_on_removal_date


def list_names(client, site, day=SHIFT_DATE):
    return [entry["name"] for entry in get_attendance(client, site.id, day)["entries"]]


def test_archived_member_is_listed_before_removal(client, site, archive_member):
    archive_member(create_rostered_member(site, name="Bree Walsh"))

    [entry] = get_attendance(client, site.id)["entries"]

    assert (entry["name"], entry["isArchived"]) == ("Bree Walsh", True)


def test_archived_member_is_not_listed_from_removal(client, site, archive_member):
    archive_member(create_rostered_member(site, after="D"))

    assert list_names(client, site, REMOVAL_DATE) == []


def test_archived_member_keeps_past_answer(client, site, archive_member):
    member = create_rostered_member(site)
    record_answer(client, member, "no")

    archive_member(member)

    assert get_status(client, member) == "no"


def test_past_gap_names_archived_cover(client, site, archive_member):
    gap = create_gap(client, site)
    candidate = create_candidate(gap, name="Nia Owens")
    assign_cover(client, gap, candidate)

    archive_member(candidate)

    entries = get_attendance(client, site.id)["entries"]
    [own_gap] = [entry["ownGap"] for entry in entries if entry["ownGap"]]
    assert own_gap["otherMemberName"] == "Nia Owens"


def test_supervisor_sees_archived_members_of_own_crew_only(create_client, site, archive_member):
    user, _ = create_linked_member(site, access_level="supervisor", crew_name="A crew")
    archive_member(create_rostered_member(site, name="Bree Walsh", crew_name="A crew"))
    archive_member(create_rostered_member(site, name="Gus Hill", crew_name="B crew"))

    assert list_names(create_client(user), site) == ["Bree Walsh"]
