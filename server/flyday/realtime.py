"""Socket.IO events. They carry no roster data: a client refetches through the API."""

import datetime
from typing import Literal
from uuid import UUID

from flask_socketio import SocketIO
from pydantic import Field

from flyday.database import run_after_commit
from flyday.schemas import ApiModel

SiteEventName = Literal[
    "attendance:update",
    "crew:update",
    "gap:opened",
    "leave:update",
    "offer:update",
    "roster:published",
    "roster:update",
]

socketio = SocketIO()


class SiteEvent(ApiModel):
    name: SiteEventName
    site_id: UUID
    date: datetime.date | None
    quarter_start: datetime.date | None
    revision: int | None = Field(description="The draft's new revision, if the change made one.")


def get_site_room(site_id: UUID) -> str:
    return f"site:{site_id}"


def emit_site_event(
    name: SiteEventName,
    site_id: UUID,
    *,
    date: datetime.date | None = None,
    quarter_start: datetime.date | None = None,
    revision: int | None = None,
) -> None:
    """Send the event to the site's room after the current transaction commits."""
    event = SiteEvent(
        name=name, site_id=site_id, date=date, quarter_start=quarter_start, revision=revision
    )
    payload = event.model_dump(mode="json", by_alias=True)
    run_after_commit(lambda: socketio.emit(name, payload, to=get_site_room(site_id)))
