"""Sends each notification at least once: by push, or by e-mail if no device receives it."""

from datetime import timedelta

from sqlalchemy import select

from flyday.auth.models import User
from flyday.clock import get_current_time
from flyday.database import db
from flyday.dependencies import get_dependencies, get_settings
from flyday.exception_log import log_exception
from flyday.interfaces import Email, PushNotification, PushSender
from flyday.notifications.devices import has_scheduled_reminders, list_devices
from flyday.notifications.models import Notification, PushDevice
from flyday.planner.reading import get_preferences

MAX_DELIVERIES_PER_RUN = 50
MIN_RETRY_DELAY = timedelta(minutes=2)
MAX_DELIVERY_AGE = timedelta(hours=24)


def get_link_path(notification: Notification) -> str:
    """A site's notification opens through the Notifications screen, which selects the site."""
    return f"/notifications?open={notification.id}" if notification.site_id else notification.path


def send_by_push(
    notification: Notification, push_sender: PushSender, device_tokens: list[str]
) -> None:
    """Raise OSError only if every send fails, because a retry goes to every device again."""
    push = PushNotification(notification.title, notification.body, get_link_path(notification))
    errors = []
    for device_token in device_tokens:
        try:
            push_sender.send_notification(device_token, push)
        except OSError as error:
            errors.append(error)
    if len(errors) == len(device_tokens):
        raise errors[0]


def send_by_email(notification: Notification) -> None:
    web_app_url = get_settings().web_app_url
    body = (
        f"{notification.body}\n\n"
        f"Open in Flyday: {web_app_url}{get_link_path(notification)}\n\n"
        f"Choose which emails you get: {web_app_url}/settings"
    )
    recipient = db.session.get_one(User, notification.user_id).email
    get_dependencies().email_sender.send_email(Email(recipient, notification.title, body))


def should_send(notification: Notification) -> bool:
    if notification.read_at or get_current_time() - notification.created_at >= MAX_DELIVERY_AGE:
        return False
    is_enabled_by_kind = get_preferences(notification.user_id).notifications.model_dump()
    return bool(is_enabled_by_kind[notification.kind])


def is_scheduled_locally(notification: Notification, device: PushDevice) -> bool:
    return notification.kind == "ticket" and has_scheduled_reminders(device)


def send_notification(notification: Notification) -> None:
    push_sender = get_dependencies().push_sender
    devices = list_devices(notification.user_id)
    device_tokens = [
        device.device_token
        for device in devices
        if device.device_token and not is_scheduled_locally(notification, device)
    ]
    if push_sender and device_tokens:
        send_by_push(notification, push_sender, device_tokens)
    elif not any(is_scheduled_locally(notification, device) for device in devices):
        send_by_email(notification)


def deliver_notification(notification: Notification) -> None:
    now = get_current_time()
    try:
        if should_send(notification):
            send_notification(notification)
            notification.delivered_at = now
    # A notification that stayed due after any failure would block the rest of the queue.
    except Exception as error:
        log_exception(error, f"notification_id={notification.id}")
        # Waiting for the notification's age doubles the delay at each failure.
        notification.next_attempt_at = now + max(MIN_RETRY_DELAY, now - notification.created_at)
    else:
        notification.next_attempt_at = None


def deliver_due_notifications() -> None:
    statement = (
        select(Notification)
        .where(Notification.next_attempt_at <= get_current_time())
        # A gap is urgent, and must not wait behind a publish that notified the whole crew.
        .order_by(Notification.kind != "gap", Notification.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    for _ in range(MAX_DELIVERIES_PER_RUN):
        notification = db.session.scalar(statement)
        if notification is None:
            break
        deliver_notification(notification)
        db.session.commit()
