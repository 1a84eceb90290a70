from apiflask import APIBlueprint, EmptySchema

from flyday.auth.sessions import get_current_session, get_current_user, token_auth
from flyday.database import db
from flyday.notifications.devices import register_device, unregister_device
from flyday.notifications.inbox import mark_notifications_read, read_inbox
from flyday.notifications.schemas import (
    NotificationListResponse,
    NotificationReadRequest,
    PushDeviceRequest,
    PushDeviceResponse,
)

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.auth_required(token_auth)
@blueprint.output(NotificationListResponse)
def list_notifications() -> NotificationListResponse:
    return read_inbox(get_current_user().id)


@blueprint.post("/notifications/read")
@blueprint.auth_required(token_auth)
@blueprint.input(NotificationReadRequest, arg_name="body")
@blueprint.output(NotificationListResponse)
def update_read_status(body: NotificationReadRequest) -> NotificationListResponse:
    user_id = get_current_user().id
    mark_notifications_read(user_id, body.notification_ids)
    db.session.commit()
    return read_inbox(user_id)


@blueprint.put("/me/push-device")
@blueprint.auth_required(token_auth)
@blueprint.input(PushDeviceRequest, arg_name="body")
@blueprint.output(PushDeviceResponse)
def save_push_device(body: PushDeviceRequest) -> PushDeviceResponse:
    device = register_device(get_current_session().id, body)
    db.session.commit()
    return PushDeviceResponse(is_registered=device.device_token is not None)


@blueprint.delete("/me/push-device")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_push_device() -> str:
    unregister_device(get_current_session().id)
    db.session.commit()
    return ""
