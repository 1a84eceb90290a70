from uuid import UUID

from sqlalchemy import delete, select

from flyday.auth.models import UserSession
from flyday.database import acquire_transaction_lock, db
from flyday.errors import ApiError
from flyday.interfaces import PushSender
from flyday.notifications.models import PushDevice
from flyday.notifications.schemas import PushDeviceRequest


def register_device(push_sender: PushSender, session_id: UUID, request: PushDeviceRequest) -> None:
    """Attach the device to session_id, and detach it from whoever signed in on it before."""
    try:
        push_sender.register_device(request.device_token, request.platform)
    except OSError as error:
        message = "Couldn't turn on notifications for this phone. Try again later."
        raise ApiError(503, "push_unavailable", message) from error
    acquire_transaction_lock("push_devices")
    db.session.execute(
        delete(PushDevice).where(
            (PushDevice.session_id == session_id)
            | (PushDevice.device_token == request.device_token)
        )
    )
    db.session.add(PushDevice(session_id=session_id, **request.model_dump()))


def unregister_device(session_id: UUID) -> None:
    db.session.execute(delete(PushDevice).filter_by(session_id=session_id))


def list_devices(user_id: UUID) -> list[PushDevice]:
    return list(db.session.scalars(select(PushDevice).join(UserSession).filter_by(user_id=user_id)))
