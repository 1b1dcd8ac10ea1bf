from belltower.services.chat import channel_queries
from tests.support.assertions import record_queries
from tests.support.chat import create_message


def get_unread_counts(client):
    return [item["unreadCount"] for item in client.get("/unread-counts").json["items"]]


def test_channel_has_last_message_and_unread_count(factory, event, registered_client, staff_client):
    for text in ("First", "Second"):
        create_message(factory, event, staff_client.user, text)

    (channel,) = registered_client.get("/channels").json["items"]

    assert (channel["lastMessage"]["text"], channel["unreadCount"]) == ("Second", 2)


def test_unregistered_user_follows_no_channel(event, student_client):
    assert student_client.get("/channels").json["items"] == []


def test_staff_follow_a_channel_by_posting(factory, event, admin_client):
    create_message(factory, event, admin_client.user)

    assert [item["id"] for item in admin_client.get("/channels").json["items"]] == [str(event.id)]


def test_channels_page_by_latest_activity(monkeypatch, factory, event, staff_client):
    monkeypatch.setattr(channel_queries, "CHANNEL_PAGE_SIZE", 1)
    newer_event = factory.create_event(created_by=staff_client.user.id)
    create_message(factory, event, staff_client.user)

    first_page = staff_client.get("/channels").json
    second_page = staff_client.get(f"/channels?cursor={first_page['nextCursor']}").json

    channel_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert channel_ids == [str(event.id), str(newer_event.id)]


def test_read_mark_never_moves_backwards(factory, event, registered_client, staff_client):
    for _ in range(3):
        create_message(factory, event, staff_client.user)
    registered_client.put(f"/channels/{event.id}/read-mark", json={"sequence": 2})

    response = registered_client.put(f"/channels/{event.id}/read-mark", json={"sequence": 1})

    assert response.json["unreadCount"] == 1


def test_read_mark_does_not_cover_future_messages(factory, event, registered_client, staff_client):
    registered_client.put(f"/channels/{event.id}/read-mark", json={"sequence": 50})

    create_message(factory, event, staff_client.user)

    assert get_unread_counts(registered_client) == [1]


def test_own_and_hidden_messages_are_not_unread(factory, event, registered_client, staff_client):
    create_message(factory, event, registered_client.user)
    message = create_message(factory, event, staff_client.user)

    staff_client.post(f"/messages/{message.id}/hide")

    assert get_unread_counts(registered_client) == []


def test_query_count_does_not_grow_with_the_list(factory, staff_client):
    query_counts = []
    for _ in range(3):
        event = factory.create_event(created_by=staff_client.user.id)
        create_message(factory, event, factory.create_user("staff"))
        with record_queries() as statements:
            staff_client.get("/channels")
        query_counts.append(len(statements))

    assert len(set(query_counts)) == 1
