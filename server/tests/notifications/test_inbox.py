from tests.factories import create_user
from tests.notifications.factories import create_notification


def test_notifications_are_listed_newest_first(create_client):
    user = create_user()
    create_notification(user, title="First")
    create_notification(user, title="Second")

    inbox = create_client(user).get("/notifications").json

    assert [item["title"] for item in inbox["notifications"]] == ["Second", "First"]
    assert inbox["unreadCount"] == 2


def test_marking_one_read_leaves_the_other_unread(create_client):
    user = create_user()
    client = create_client(user)
    create_notification(user)
    create_notification(user)
    newest_id = client.get("/notifications").json["notifications"][0]["id"]

    inbox = client.post("/notifications/read", json={"notificationIds": [newest_id]}).json

    assert [item["readAt"] is None for item in inbox["notifications"]] == [False, True]


def test_null_ids_mark_all_read(create_client):
    user = create_user()
    create_notification(user)
    create_notification(user)

    response = create_client(user).post("/notifications/read", json={"notificationIds": None})

    assert response.json["unreadCount"] == 0


def test_second_user_can_neither_list_nor_mark_the_firsts(create_client):
    user = create_user()
    client = create_client(user)
    create_notification(user)
    body = {"notificationIds": [client.get("/notifications").json["notifications"][0]["id"]]}

    response = create_client(create_user()).post("/notifications/read", json=body)

    assert response.json["notifications"] == []
    assert client.get("/notifications").json["unreadCount"] == 1
