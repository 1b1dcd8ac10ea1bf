from belltower.services.chat import chat_history
from belltower.services.chat.chat_erasure import remove_user_messages
from tests.support.chat import create_message, get_texts, list_messages


def test_history_pages_backwards(monkeypatch, factory, event, staff_client):
    monkeypatch.setattr(chat_history, "HISTORY_PAGE_SIZE", 2)
    for text in "abc":
        create_message(factory, event, staff_client.user, text)

    page = staff_client.get(f"/channels/{event.id}/messages").json
    older_messages = list_messages(staff_client, event, cursor=page["nextCursor"])

    assert (get_texts(page["items"]), get_texts(older_messages)) == (["c", "b"], ["a"])


def test_after_sequence_lists_later_changes_oldest_first(factory, event, staff_client):
    for text in "abc":
        create_message(factory, event, staff_client.user, text)

    assert get_texts(list_messages(staff_client, event, afterSequence=1)) == ["b", "c"]


def test_partial_change_page_resumes_from_its_last_item(monkeypatch, factory, event, staff_client):
    monkeypatch.setattr(chat_history, "CHANGE_PAGE_SIZE", 2)
    for text in "abc":
        create_message(factory, event, staff_client.user, text)

    page = staff_client.get(f"/channels/{event.id}/messages?afterSequence=0").json

    assert page["lastSequence"] == 2


def test_non_staff_see_a_student_as_first_name_and_initial(
    factory, event, registered_client, student_client
):
    create_message(factory, event, registered_client.user)

    assert list_messages(student_client, event)[0]["authorName"] == "Maya O."


def test_removed_message_resumes_without_text_or_author_even_for_admins(
    factory, event, registered_client, admin_client
):
    create_message(factory, event, registered_client.user)

    with factory.begin_transaction():
        remove_user_messages(registered_client.user.id)

    (change,) = list_messages(admin_client, event, afterSequence=1)
    assert (change["state"], change["text"], change["authorId"]) == ("removed", "", None)
    assert list_messages(admin_client, event) == []
