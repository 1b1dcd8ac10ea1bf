from datetime import timedelta

import pytest

from belltower.clock import get_current_time
from belltower.models.enums import NotificationKind
from belltower.models.notification import Notification
from tests.support.assertions import record_queries


@pytest.fixture
def create_notification(store):
    def add_notification(user, title="Update", age_minutes=0, kind=NotificationKind.ANNOUNCEMENT):
        notification = Notification(
            school_id=user.school_id,
            user_id=user.id,
            kind=kind,
            title=title,
            body="Details",
            created_at=get_current_time() - timedelta(minutes=age_minutes),
        )
        return store.add(notification)

    return add_notification


def list_titles(page):
    return [item["title"] for item in page["items"]]


def test_inbox_lists_only_own_rows_newest_first(factory, student_client, create_notification):
    create_notification(student_client.user, "Older", age_minutes=5)
    create_notification(student_client.user, "Newer")
    create_notification(factory.create_user(), "Foreign")

    assert list_titles(student_client.get("/notifications").json) == ["Newer", "Older"]


def test_unread_count_covers_every_page(student_client, create_notification):
    for index in range(51):
        create_notification(student_client.user, str(index), age_minutes=index)

    first_page = student_client.get("/notifications").json
    query = {"cursor": first_page["nextCursor"]}

    assert first_page["unreadCount"] == 51
    assert list_titles(student_client.get("/notifications", query_string=query).json) == ["50"]


def test_query_count_does_not_grow_with_row_count(student_client, create_notification):
    with record_queries() as empty_inbox_queries:
        student_client.get("/notifications")
    for _ in range(10):
        create_notification(student_client.user)

    with record_queries() as queries:
        student_client.get("/notifications")

    assert len(queries) == len(empty_inbox_queries)


def test_muted_kind_is_listed_and_flagged(factory, create_notification):
    client = factory.create_client(muted_notification_kinds=[NotificationKind.ANNOUNCEMENT])
    create_notification(client.user, age_minutes=1)
    create_notification(client.user, kind=NotificationKind.PROMOTION)

    assert [item["isMuted"] for item in client.get("/notifications").json["items"]] == [False, True]


def test_mark_read_affects_one_row(student_client, create_notification):
    notification = create_notification(student_client.user)
    create_notification(student_client.user)

    student_client.post(f"/notifications/{notification.id}/read")

    assert student_client.get("/notifications").json["unreadCount"] == 1


def test_repeated_mark_read_keeps_first_time(store, student_client, create_notification):
    notification = create_notification(student_client.user)
    student_client.post(f"/notifications/{notification.id}/read")
    first_read_at = store.reload(notification).read_at

    response = student_client.post(f"/notifications/{notification.id}/read")

    assert (response.status_code, store.reload(notification).read_at) == (204, first_read_at)


def test_mark_read_of_another_users_row_is_not_found(factory, staff_client, create_notification):
    notification = create_notification(factory.create_user())

    assert staff_client.post(f"/notifications/{notification.id}/read").status_code == 404


def test_mark_all_read_skips_later_and_foreign_rows(
    factory, store, student_client, create_notification
):
    create_notification(student_client.user, "Older", age_minutes=9)
    create_notification(student_client.user, "Displayed", age_minutes=5)
    created_until = student_client.get("/notifications").json["items"][0]["createdAt"]
    create_notification(student_client.user, "Later")
    create_notification(factory.create_user(), "Foreign", age_minutes=9)

    student_client.post("/notifications/read", json={"createdUntil": created_until})

    unread_titles = {row.title for row in store.list_rows(Notification, read_at=None)}
    assert unread_titles == {"Later", "Foreign"}
