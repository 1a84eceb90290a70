"""The seed data and the dev console, as docs/whatsapp.md uses them."""

import pytest
from sqlalchemy import select

from dev.seed import seed_database
from flyday.auth.models import User
from flyday.backfill.gaps import find_active_gap
from flyday.database import db
from flyday.sites.models import CrewMember, Site
from tests.attendance.factories import get_attendance
from tests.backfill.factories import get_gap_status, send_offers


@pytest.fixture(params=["2027-04-01 00:10", "2027-03-31 23:30"])
def seeded_site(app, set_time, request):
    set_time(request.param)
    seed_database()
    return db.session.scalars(select(Site).filter_by(name="Red Hill Mine")).one()


@pytest.fixture
def client(create_client, seeded_site):
    return create_client(db.session.get(User, seeded_site.owner_user_id))


def test_seed_has_every_status(client, seeded_site):
    entries = get_attendance(client, seeded_site.id, seeded_site.get_today())["entries"]

    statuses = {entry["request"]["status"] for entry in entries}

    assert statuses == {"pending", "yes", "no", "noreply", "noshow"}


def test_seeded_gap_can_be_filled_from_the_console(client, seeded_site):
    absent_member_id = db.session.scalar(select(CrewMember.id).filter_by(name="Bree Walsh"))
    gap = find_active_gap(absent_member_id, seeded_site.get_today())
    send_offers(client, gap)
    messages = client.get(f"/dev/sites/{seeded_site.id}/messages").json
    offer_message = next(message for message in messages if "cover is needed" in message["text"])

    client.post(f"/dev/messages/{offer_message['id']}/reply", data={"text": "yep"})

    assert get_gap_status(client, gap) == "filled"
