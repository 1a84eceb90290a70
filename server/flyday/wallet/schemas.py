from uuid import UUID

from flyday.schemas import ApiModel


class TicketPhotoListResponse(ApiModel):
    photo_ids: list[UUID]
