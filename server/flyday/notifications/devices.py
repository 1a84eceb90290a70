from uuid import UUID

from sqlalchemy import delete, func, select

from flyday.auth.models import UserSession
from flyday.auth.sessions import RENEWAL_INTERVAL, SESSION_LIFETIME
from flyday.database import acquire_transaction_lock, db
from flyday.dependencies import get_dependencies
from flyday.errors import ApiError
from flyday.notifications.models import PushDevice
from flyday.notifications.schemas import PushDeviceRequest
from flyday.planner.models import PlannerRecord


def register_push_token(request: PushDeviceRequest) -> str | None:
    """Return the token with which the server can push to the device, if there is one."""
    push_sender = get_dependencies().push_sender
    if push_sender is None or request.device_token is None:
        return None
    try:
        push_sender.register_device(request.device_token, request.platform)
    except OSError as error:
        message = "Couldn't turn on notifications for this phone. Try again later."
        raise ApiError(503, "push_unavailable", message) from error
    return request.device_token


def register_device(session_id: UUID, request: PushDeviceRequest) -> PushDevice:
    """Attach the device to session_id, and detach it from whoever signed in on it before."""
    device_token = register_push_token(request)
    acquire_transaction_lock("push_devices")
    unregister_device(session_id)
    if device_token is not None:
        db.session.execute(delete(PushDevice).filter_by(device_token=device_token))
    device = PushDevice(
        session_id=session_id,
        device_token=device_token,
        platform=request.platform,
        schedules_local_reminders=request.schedules_local_reminders,
    )
    db.session.add(device)
    return device


def unregister_device(session_id: UUID) -> None:
    db.session.execute(delete(PushDevice).filter_by(session_id=session_id))


def list_devices(user_id: UUID) -> list[PushDevice]:
    return list(db.session.scalars(select(PushDevice).join(UserSession).filter_by(user_id=user_id)))


def has_scheduled_reminders(device: PushDevice) -> bool:
    """Return False if device has not been used since the user's tickets or settings changed."""
    if not device.schedules_local_reminders:
        return False
    session = db.session.get_one(UserSession, device.session_id)
    latest_possible_use_time = session.expires_at - SESSION_LIFETIME + RENEWAL_INTERVAL
    last_change_time = db.session.scalar(
        select(func.max(PlannerRecord.updated_at)).where(
            PlannerRecord.user_id == session.user_id,
            PlannerRecord.kind.in_(["ticket", "preferences"]),
        )
    )
    return last_change_time is None or last_change_time <= latest_possible_use_time
