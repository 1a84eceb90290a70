import logging

from flyday.interfaces import PushNotification

logger = logging.getLogger(__name__)


class FakePushSender:
    def __init__(self) -> None:
        self.platforms_by_device_token: dict[str, str] = {}
        self.sent_notifications: list[tuple[str, PushNotification]] = []

    def register_device(self, device_token: str, platform: str) -> None:
        self.platforms_by_device_token[device_token] = platform

    def send_notification(self, device_token: str, notification: PushNotification) -> None:
        self.sent_notifications.append((device_token, notification))
        logger.info("Push to device_token=%s: %s", device_token, notification.title)
