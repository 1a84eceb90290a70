from uuid import UUID

from sqlalchemy import select

from flyday.database import acquire_transaction_lock, db
from flyday.errors import ApiError, NotFoundError
from flyday.planner.reading import get_records
from flyday.planner.record_schemas import TicketData
from flyday.sites.access import SiteAccess
from flyday.sites.members import get_active_member
from flyday.wallet.models import TicketPhoto
from flyday.wallet.photo_encoding import reencode_photo

MAX_PHOTO_COUNT = 300


def list_photo_ids(user_id: UUID) -> list[UUID]:
    return list(db.session.scalars(select(TicketPhoto.id).filter_by(user_id=user_id)))


def save_photo(user_id: UUID, photo_id: UUID, content: bytes) -> None:
    """A photo never changes, so a repeated upload of photo_id keeps the first content."""
    jpeg_content = reencode_photo(content)
    acquire_transaction_lock(f"ticket_photos:{user_id}")
    photo_ids = list_photo_ids(user_id)
    if photo_id in photo_ids:
        return
    if len(photo_ids) >= MAX_PHOTO_COUNT:
        raise ApiError(422, "too_many_photos", f"The limit is {MAX_PHOTO_COUNT} ticket photos.")
    db.session.add(TicketPhoto(user_id=user_id, id=photo_id, content=jpeg_content))


def get_photo_content(user_id: UUID, photo_id: UUID) -> bytes:
    content = db.session.scalar(select(TicketPhoto.content).filter_by(user_id=user_id, id=photo_id))
    if content is None:
        raise NotFoundError("This photo hasn't been uploaded yet.")
    return content


def is_photo_shared(user_id: UUID, photo_id: UUID, site_id: UUID) -> bool:
    return any(
        ticket.photo_id == photo_id and ticket.shared_with_site_id == site_id
        for ticket in get_records(user_id, TicketData).values()
    )


def get_shared_photo_content(access: SiteAccess, member_id: UUID, photo_id: UUID) -> bytes:
    owner_id = get_active_member(access.site.id, member_id).user_id
    if not (
        owner_id
        and access.can_see_member(member_id)
        and is_photo_shared(owner_id, photo_id, access.site.id)
    ):
        raise NotFoundError("This photo isn't shared with you.")
    return get_photo_content(owner_id, photo_id)
