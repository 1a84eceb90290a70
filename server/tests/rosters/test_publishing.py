from datetime import date

from sqlalchemy import delete, select

from flyday.auth.models import User
from flyday.clock import get_current_time
from flyday.database import db
from flyday.notifications.models import Notification
from flyday.rosters.effective_roster import get_effective_day_codes
from tests.factories import create_user, list_audit_texts
from tests.rosters.factories import JANUARY_1, create_override, publish_roster
from tests.sites.factories import create_linked_member


def list_notification_bodies(user):
    statement = select(Notification.body).filter_by(user_id=user.id, path="/planner/calendar")
    return db.session.scalars(statement.order_by(Notification.created_at)).all()


def test_edit_after_publish_creates_next_draft(roster, site, member):
    version = publish_roster(site, JANUARY_1, {member: "DD"})

    draft = roster.send_edits((member, "2027-01-02", "N")).json["draft"]

    assert (draft["number"], draft["changedCellCount"]) == (2, 1)
    assert roster.get_version(version).json["rows"][0]["dayCodes"][:3] == "DD-"


def test_publish_then_edit_writes_two_audit_lines(roster, member):
    roster.send_edits((member, "2027-01-01", "DD"))

    roster.publish_draft()
    roster.send_edits((member, "2027-01-02", "N"))

    assert list_audit_texts()[1:] == [
        "Morgan Reid published version 1 for Q1 Jan–Mar 2027 (2 cells changed)",
        "Morgan Reid set Bree Walsh to nights on 2 Jan in draft 2 for Q1 Jan–Mar 2027",
    ]


def test_publish_rejects_stale_revision(roster, member):
    revision = roster.send_edits((member, "2027-01-01", "D")).json["draft"]["revision"]
    roster.send_edits((member, "2027-01-02", "N"))

    response = roster.publish_draft(revision)

    assert (response.status_code, response.json["code"]) == (409, "draft_changed")


def test_publish_rejects_revision_of_discarded_draft(roster, member):
    revision = roster.send_edits((member, "2027-01-01", "D")).json["draft"]["revision"]
    roster.discard_draft()
    roster.send_edits((member, "2027-01-01", "N"))

    assert roster.publish_draft(revision).json["code"] == "draft_changed"


def test_publish_rejects_continued_quarter_whose_preset_changed(roster, member):
    roster.apply_preset(member, "DO", "2027-01-01")
    next_quarter = roster.select_quarter("2027-04-01")
    revision = next_quarter.read_roster()["draft"]["revision"]
    roster.apply_preset(member, "NO", "2027-03-01")

    assert next_quarter.publish_draft(revision).json["code"] == "draft_changed"


def test_publish_rejects_empty_first_version(roster, member):
    assert roster.publish_draft().json["code"] == "empty_roster"


def test_warnings_do_not_block_publish(roster, member):
    roster.send_edits((member, "2027-01-01", "D" * 30))

    assert roster.publish_draft().json["number"] == 1


def test_publish_emits_roster_published(roster, site, member, connect_socket):
    roster.send_edits((member, "2027-01-01", "D"))
    socket = connect_socket(roster.client, site)

    roster.publish_draft()

    assert "roster:published" in [event["name"] for event in socket.get_received()]


def test_effective_roster_ignores_draft(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DD"})
    roster.send_edits((member, "2027-01-01", "NNN"))

    day_codes = get_effective_day_codes(site.id, date(2026, 12, 31), date(2027, 1, 3))

    assert day_codes == {member.id: "-DD-"}


def test_effective_roster_does_not_continue_presets(roster, site, member):
    roster.apply_preset(member, "D", "2027-01-01")
    roster.publish_draft()

    day_codes = get_effective_day_codes(site.id, date(2027, 3, 31), date(2027, 4, 1))

    assert day_codes == {member.id: "D-"}


def test_versions_are_listed_newest_first(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "DDD"})
    publish_roster(site, JANUARY_1, {member: "N"})

    versions = roster.list_versions()["versions"]

    assert [(item["number"], item["changedCellCount"]) for item in versions] == [(2, 1), (1, 3)]


def test_version_keeps_renamed_and_archived_member(roster, site, member):
    version = publish_roster(site, JANUARY_1, {member: "DD"})

    member.name, member.archived_at = "Bree Jones", get_current_time()
    db.session.commit()

    assert [row["name"] for row in roster.get_version(version).json["rows"]] == ["Bree Walsh"]


def test_version_keeps_name_of_deleted_publisher(site, owner, member):
    version = publish_roster(site, JANUARY_1, {member: "DD"})
    site.owner_user_id = create_user().id

    db.session.execute(delete(User).filter_by(id=owner.id))
    db.session.commit()

    db.session.refresh(version)
    assert version.published_by_name == "Morgan Reid"


def test_first_publish_notifies_rostered_worker(site):
    user, member = create_linked_member(site)

    publish_roster(site, JANUARY_1, {member: "DD"})

    assert list_notification_bodies(user) == ["Your roster for Q1 Jan–Mar 2027 is out."]


def test_publish_notifies_only_workers_whose_days_changed(site):
    changed_user, changed_member = create_linked_member(site)
    unchanged_user, unchanged_member = create_linked_member(site)
    publish_roster(site, JANUARY_1, {changed_member: "DD", unchanged_member: "DD"})

    publish_roster(site, JANUARY_1, {changed_member: "DN"})

    assert list_notification_bodies(changed_user)[1:] == ["Your roster changed on Sat 2 Jan."]
    assert list_notification_bodies(unchanged_user)[1:] == []


def test_publish_does_not_notify_about_existing_override(site, other_crew_member):
    user, member = create_linked_member(site)
    publish_roster(site, JANUARY_1, {member: "DD"})
    create_override(member, "L", JANUARY_1)

    publish_roster(site, JANUARY_1, {other_crew_member: "N"})

    assert list_notification_bodies(user)[1:] == []
