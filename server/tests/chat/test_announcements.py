from belltower.models.event import EventStatus
from belltower.models.notification import Notification
from belltower.services.chat.chat_erasure import remove_user_messages
from tests.support.assertions import get_error
from tests.support.chat import create_message, get_texts, list_messages


def list_event_announcements(client, event):
    return [item["body"] for item in client.get(f"/events/{event.id}").json["announcements"]]


def test_announcement_is_pushed_to_registrants_only(
    factory, event, registered_client, student_client, staff_client, push_sender
):
    create_message(factory, event, staff_client.user, "Doors open", is_announcement=True)

    assert [(push.user_id, push.title, push.body) for push in push_sender.pushes] == [
        (registered_client.user.id, "Robotics Final", "Doors open")
    ]


def test_announcement_after_the_event_appears_on_its_detail(factory, store, event, staff_client):
    store.update(event, status=EventStatus.COMPLETED)

    create_message(factory, event, staff_client.user, "Thank you", is_announcement=True)

    assert list_event_announcements(staff_client, event) == ["Thank you"]


def test_disabled_chat_leaves_announcements_only(
    factory, store, event, registered_client, staff_client
):
    create_message(factory, event, registered_client.user, "Question")
    store.update(factory.school, features=[])

    create_message(factory, event, staff_client.user, "Doors open", is_announcement=True)

    page = registered_client.get(f"/channels/{event.id}/announcements").json
    history = registered_client.get(f"/channels/{event.id}/messages")
    assert get_texts(page["items"]) == ["Doors open"]
    assert get_error(history) == (403, "feature_disabled")


def test_marking_twice_takes_one_sequence_and_pushes_once(
    factory, event, registered_client, staff_client, push_sender
):
    message = create_message(factory, event, staff_client.user)

    for _ in range(2):
        staff_client.post(f"/messages/{message.id}/announce")

    (change,) = list_messages(registered_client, event, afterSequence=1)
    assert (change["isAnnouncement"], change["sequence"], change["postedSequence"]) == (True, 2, 1)
    assert len(push_sender.pushes) == 1


def test_students_message_cannot_be_marked(factory, event, registered_client, staff_client):
    message = create_message(factory, event, registered_client.user)

    response = staff_client.post(f"/messages/{message.id}/announce")

    assert get_error(response) == (409, "author_not_staff")


def test_hidden_announcement_is_removed_from_event_detail_and_inbox(
    factory, store, event, registered_client, staff_client
):
    kept, hidden = (
        create_message(factory, event, staff_client.user, "Doors open", is_announcement=True)
        for _ in range(2)
    )

    staff_client.post(f"/messages/{hidden.id}/hide")

    assert list_event_announcements(registered_client, event) == ["Doors open"]
    assert [row.chat_message_id for row in store.list_rows(Notification)] == [kept.id]


def test_removing_an_authors_messages_removes_inbox_rows_that_quote_them(
    factory, store, event, registered_client, staff_client
):
    create_message(factory, event, staff_client.user, is_announcement=True)

    with factory.begin_transaction():
        remove_user_messages(staff_client.user.id)

    assert store.count_rows(Notification) == 0
