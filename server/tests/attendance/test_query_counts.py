import pytest
from sqlalchemy import event

from flyday.database import db
from tests.attendance.factories import create_asked_member
from tests.backfill.factories import create_candidate, create_gap


def count_queries(client, url):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    response = client.get(url)
    event.remove(db.engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200
    return len(statements)


@pytest.mark.parametrize(
    "path", ["attendance?date=2027-03-09", "backfill/gaps", "backfill/gaps/{}"]
)
def test_query_count_does_not_grow_with_the_crew(client, site, path):
    gap = create_gap(client, site)
    url = f"/sites/{site.id}/{path.format(gap.id)}"
    small_crew_count = count_queries(client, url)

    for _ in range(3):
        create_candidate(create_gap(client, site))
        create_asked_member(client, site)

    assert count_queries(client, url) == small_crew_count
