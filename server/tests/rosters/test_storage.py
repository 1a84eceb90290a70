from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import event, func, select, text
from sqlalchemy.exc import IntegrityError

from flyday.database import db
from flyday.rosters.models import RosterRow, RosterVersion
from tests.factories import create_crew_member, save_row
from tests.rosters.factories import JANUARY_1, create_override, edit_roster, publish_roster
from tests.sites.factories import create_linked_member, create_required_ticket


def run_concurrently(*functions):
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def count_queries(function):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    function()
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE roster_versions SET status = 'draft'",
        "DELETE FROM roster_versions",
        "UPDATE roster_rows SET day_codes = 'N'",
        "DELETE FROM roster_rows",
        "DELETE FROM crew_members",
        "INSERT INTO roster_rows (version_id, member_id, day_codes) "
        "SELECT roster_versions.id, crew_members.id, 'N' FROM roster_versions, crew_members "
        "WHERE name = 'New Starter'",
    ],
)
def test_postgresql_refuses_change_to_published_version(site, member, statement):
    publish_roster(site, JANUARY_1, {member: "DD"})
    create_crew_member(site, name="New Starter")

    with pytest.raises(IntegrityError, match="is published"):
        db.session.execute(text(statement))


def test_postgresql_refuses_second_draft(site, member):
    edit_roster(site, JANUARY_1, {member: "D"})

    with pytest.raises(IntegrityError, match="duplicate key"):
        save_row(RosterVersion(site_id=site.id, quarter_start=JANUARY_1, number=2, revision=1))


def test_site_deletion_removes_published_versions(site, member):
    publish_roster(site, JANUARY_1, {member: "DD"})

    db.session.execute(text("DELETE FROM sites"))

    assert db.session.scalar(select(func.count()).select_from(RosterRow)) == 0


def test_two_first_edits_create_one_draft_with_both_edits(roster, site, member):
    publish_roster(site, JANUARY_1, {member: "OO"})

    responses = run_concurrently(
        lambda: roster.send_edits((member, "2027-01-01", "D")),
        lambda: roster.send_edits((member, "2027-01-02", "N")),
    )

    assert [response.json["draft"]["number"] for response in responses] == [2, 2]
    assert roster.read_day_codes(member) == "DN"


def test_two_publishes_create_one_version(roster, member):
    revision = roster.send_edits((member, "2027-01-01", "D")).json["draft"]["revision"]

    responses = run_concurrently(*[lambda: roster.publish_draft(revision)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert [version["number"] for version in roster.list_versions()["versions"]] == [1]


def test_query_count_does_not_grow_with_crew(roster, site, member):
    first_version = publish_roster(site, JANUARY_1, {member: "O"})

    def count_workflow_queries(added_member_count):
        members = [create_linked_member(site)[1] for _ in range(added_member_count)]
        version = publish_roster(site, JANUARY_1, dict.fromkeys(members, "DD"))
        for added_member in members:
            create_required_ticket(added_member)
            create_override(added_member, "L", JANUARY_1)
        edits = [(added_member, "2027-01-03", "N") for added_member in members]
        return [
            count_queries(roster.read_roster),
            count_queries(lambda: roster.send_edits(*edits)),
            count_queries(roster.publish_draft),
            count_queries(lambda: roster.compare_versions(first_version, version)),
        ]

    assert count_workflow_queries(2) == count_workflow_queries(20)
