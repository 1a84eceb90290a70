from flyday.database import db
from flyday.notifications.creation import notify_users


def create_notification(user, kind="roster", **fields):
    defaults = {"title": "Roster changed", "body": "2 days changed.", "path": "/planner/calendar"}
    notify_users([user.id], kind, **defaults | fields)
    db.session.commit()


def register_device(client, device_token="device-1", schedules_local_reminders=True):
    body = {
        "deviceToken": device_token,
        "platform": "ios",
        "schedulesLocalReminders": schedules_local_reminders,
    }
    return client.put("/me/push-device", json=body)
