from datetime import UTC, datetime

from flyday.audit.models import AuditEvent
from flyday.database import db
from tests.factories import create_crew_member, create_site, save_row
from tests.sites.factories import create_linked_member


def create_event(site, text, kind="edit", **columns):
    return save_row(AuditEvent(site_id=site.id, text=text, kind=kind, **columns))


def read_feed(client, site, **query):
    return client.get(f"/sites/{site.id}/audit", query_string=query).json


def read_texts(client, site, **query):
    return [event["text"] for event in read_feed(client, site, **query)["events"]]


def test_feed_lists_own_site_newest_first(client, site):
    create_event(site, "first")
    create_event(create_site(), "other site")
    create_event(site, "second")

    assert read_texts(client, site) == ["second", "first"]


def test_feed_filters_by_kind(client, site):
    create_event(site, "edited")
    create_event(site, "published", kind="publish")

    assert read_texts(client, site, kind="publish") == ["published"]


def test_person_filter_matches_events_by_and_about_member(client, site, owner):
    user, member = create_linked_member(site)
    create_event(site, "by", actor_id=user.id)
    create_event(site, "about", actor_id=owner.id, member_ids=[member.id])
    create_event(site, "unrelated", actor_id=owner.id)

    assert read_texts(client, site, personId=member.id) == ["about", "by"]


def test_person_filter_matches_owner_without_crew_record(client, site, owner):
    create_event(site, "by owner", actor_id=owner.id)
    create_event(site, "by scheduler")

    assert read_texts(client, site, personId=owner.id) == ["by owner"]


def test_date_filter_uses_site_time_zone(client, site):
    create_event(site, "8 March 23:59", at=datetime(2027, 3, 8, 15, 59, tzinfo=UTC))
    create_event(site, "9 March 00:00", at=datetime(2027, 3, 8, 16, 0, tzinfo=UTC))
    create_event(site, "10 March 00:00", at=datetime(2027, 3, 9, 16, 0, tzinfo=UTC))

    [event] = read_feed(client, site, startDate="2027-03-09", endDate="2027-03-09")["events"]

    assert (event["text"], event["date"]) == ("9 March 00:00", "2027-03-09")


def test_feed_rejects_reversed_dates(client, site):
    response = read_feed(client, site, startDate="2027-03-09", endDate="2027-03-08")

    assert list(response["fieldErrors"]) == ["endDate"]


def test_next_page_is_unaffected_by_new_events(client, site):
    event_time = datetime(2020, 1, 1, tzinfo=UTC)
    db.session.add_all(
        AuditEvent(site_id=site.id, kind="edit", text=str(index), at=event_time)
        for index in range(102)
    )
    db.session.commit()
    cursor = read_feed(client, site)["nextCursor"]
    create_event(site, "new")

    page = read_feed(client, site, cursor=cursor)

    assert [event["text"] for event in page["events"]] == ["1", "0"]
    assert page["nextCursor"] is None


def test_unknown_cursor_gives_empty_page(client, site):
    event = create_event(site, "only")

    assert read_texts(client, site, cursor=event.id + 1) == []


def test_supervisor_sees_own_actions_and_own_crew(create_client, site, owner):
    user, _ = create_linked_member(site, access_level="supervisor")
    create_event(site, "own crew", member_ids=[create_crew_member(site).id])
    create_event(site, "other crew", member_ids=[create_crew_member(site, crew_name="B crew").id])
    create_event(site, "whole site", actor_id=owner.id)
    create_event(site, "own action", actor_id=user.id)

    assert read_texts(create_client(user), site) == ["own action", "own crew"]


def test_people_lists_owner_then_members(client, site, owner):
    create_crew_member(site, name="Bree Walsh")
    create_event(site, "by owner", actor_id=owner.id)

    people = client.get(f"/sites/{site.id}/audit/people").json["people"]

    assert [person["name"] for person in people] == ["Morgan Reid", "Bree Walsh"]


def test_supervisor_people_excludes_other_crews(create_client, site):
    user, _ = create_linked_member(site, name="Alex Tan", access_level="supervisor")
    create_crew_member(site, crew_name="B crew")

    people = create_client(user).get(f"/sites/{site.id}/audit/people").json["people"]

    assert [person["name"] for person in people] == ["Alex Tan"]
