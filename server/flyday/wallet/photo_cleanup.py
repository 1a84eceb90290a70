from datetime import timedelta

from sqlalchemy import Text, cast, delete, exists, update

from flyday.clock import get_current_time
from flyday.database import db
from flyday.planner.models import PlannerRecord
from flyday.wallet.models import TicketPhoto

# Covers Undo, and a photo that is uploaded before its ticket syncs.
UNREFERENCED_PHOTO_LIFETIME = timedelta(days=7)


def delete_unreferenced_photos() -> None:
    now = get_current_time()
    is_referenced = exists().where(
        PlannerRecord.user_id == TicketPhoto.user_id,
        PlannerRecord.kind == "ticket",
        PlannerRecord.data["photoId"].as_string() == cast(TicketPhoto.id, Text),
    )
    is_marked = TicketPhoto.unreferenced_at.is_not(None)
    db.session.execute(
        update(TicketPhoto).where(is_marked, is_referenced).values(unreferenced_at=None)
    )
    db.session.execute(
        update(TicketPhoto).where(~is_marked, ~is_referenced).values(unreferenced_at=now)
    )
    db.session.execute(
        delete(TicketPhoto).where(TicketPhoto.unreferenced_at <= now - UNREFERENCED_PHOTO_LIFETIME)
    )
    db.session.commit()
