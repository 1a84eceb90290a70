from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, request

from flyday.auth.sessions import get_current_user, token_auth
from flyday.database import db
from flyday.request_guards import MEGABYTE, RAW_BODY_BYTE_LIMITS
from flyday.sites.access import require_supervisor
from flyday.wallet.photos import (
    get_photo_content,
    get_shared_photo_content,
    list_photo_ids,
    save_photo,
)
from flyday.wallet.schemas import TicketPhotoListResponse

JPEG_MEDIA_TYPE = "image/jpeg"
PHOTO_REQUEST_BODY = {
    "required": True,
    "content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}},
}

blueprint = APIBlueprint("wallet", __name__)
RAW_BODY_BYTE_LIMITS["wallet.upload_ticket_photo"] = 10 * MEGABYTE


@blueprint.get("/ticket-photos")
@blueprint.auth_required(token_auth)
@blueprint.output(TicketPhotoListResponse)
def list_ticket_photos() -> TicketPhotoListResponse:
    return TicketPhotoListResponse(photo_ids=list_photo_ids(get_current_user().id))


@blueprint.put("/ticket-photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.doc(extensions={"requestBody": PHOTO_REQUEST_BODY})
@blueprint.output(EmptySchema, status_code=204)
def upload_ticket_photo(photo_id: UUID) -> str:
    save_photo(get_current_user().id, photo_id, request.get_data())
    db.session.commit()
    return ""


@blueprint.get("/ticket-photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(FileSchema(), content_type=JPEG_MEDIA_TYPE)
def download_ticket_photo(photo_id: UUID) -> Response:
    return Response(get_photo_content(get_current_user().id, photo_id), mimetype=JPEG_MEDIA_TYPE)


@blueprint.get("/sites/<uuid:site_id>/members/<uuid:member_id>/ticket-photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(FileSchema(), content_type=JPEG_MEDIA_TYPE)
def download_shared_ticket_photo(site_id: UUID, member_id: UUID, photo_id: UUID) -> Response:
    content = get_shared_photo_content(require_supervisor(site_id), member_id, photo_id)
    return Response(content, mimetype=JPEG_MEDIA_TYPE)
