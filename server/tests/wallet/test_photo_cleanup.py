from datetime import timedelta

import pytest

from flyday.clock import get_current_time
from flyday.database import db
from flyday.planner.mutations import delete_record
from flyday.wallet.photo_cleanup import delete_unreferenced_photos
from flyday.wallet.photos import list_photo_ids
from tests.factories import create_user
from tests.planner.factories import create_planner_record
from tests.wallet.factories import create_ticket_photo


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def run_cleanup_after(time_machine):
    def advance_and_run_cleanup(days):
        time_machine.move_to(get_current_time() + timedelta(days=days))
        delete_unreferenced_photos()

    return advance_and_run_cleanup


def test_cleanup_keeps_a_photo_that_a_ticket_refers_to(user, run_cleanup_after):
    photo = create_ticket_photo(user)
    create_planner_record(user, "ticket", photo_id=photo.id)

    run_cleanup_after(days=0)
    run_cleanup_after(days=30)

    assert list_photo_ids(user.id) == [photo.id]


@pytest.mark.parametrize(("days", "expected_photo_count"), [(6, 1), (8, 0)])
def test_cleanup_keeps_a_deleted_tickets_photo_for_7_days(
    user, run_cleanup_after, days, expected_photo_count
):
    ticket_key = create_planner_record(user, "ticket", photo_id=create_ticket_photo(user).id)
    delete_record(user.id, "ticket", ticket_key)

    run_cleanup_after(days=0)
    run_cleanup_after(days=days)

    assert len(list_photo_ids(user.id)) == expected_photo_count


def test_cleanup_keeps_the_photo_of_a_restored_ticket(user, run_cleanup_after):
    photo = create_ticket_photo(user)
    run_cleanup_after(days=0)
    create_planner_record(user, "ticket", photo_id=photo.id)

    run_cleanup_after(days=30)

    assert list_photo_ids(user.id) == [photo.id]


def test_deleting_a_user_deletes_their_photos(user):
    create_ticket_photo(user)

    db.session.delete(user)
    db.session.commit()

    assert list_photo_ids(user.id) == []
