from belltower.models.notification import Notification
from belltower.services.registration.registrations import CANCELLATION_LIMIT
from belltower.services.registration.seats import release_future_registrations
from tests.support.assertions import assert_seat_invariants, get_error


def test_cancel_registration_promotes_oldest_waitlisted(factory, store, student_client):
    event = factory.create_event(capacity=1)
    seat_holder = factory.create_registration(event, student_client.user)
    first, second = factory.create_registration(event), factory.create_registration(event)

    response = student_client.delete(f"/registrations/{seat_holder.id}")

    assert response.status_code == 204
    assert (store.reload(first).status, store.reload(second).status) == ("registered", "waitlisted")
    assert_seat_invariants(store, event.id)


def test_promotion_sends_one_push(factory, student_client, push_sender):
    event = factory.create_event(capacity=1)
    seat_holder = factory.create_registration(event, student_client.user)
    waitlist_entry = factory.create_registration(event)

    student_client.delete(f"/registrations/{seat_holder.id}")

    assert [push.user_id for push in push_sender.pushes] == [waitlist_entry.user_id]


def test_muted_promotion_reaches_only_the_inbox(factory, store, student_client, push_sender):
    event = factory.create_event(capacity=1)
    seat_holder = factory.create_registration(event, student_client.user)
    muted_user = factory.create_user(muted_notification_kinds=["promotion"])
    factory.create_registration(event, muted_user)

    student_client.delete(f"/registrations/{seat_holder.id}")

    assert push_sender.pushes == []
    assert store.count_rows(Notification, user_id=muted_user.id) == 1


def test_waitlisted_cancellation_moves_the_queue_without_promotion(factory, push_sender):
    event = factory.create_event(capacity=1)
    factory.create_registration(event)
    first_client, second_client = factory.create_client(), factory.create_client()
    first = factory.create_registration(event, first_client.user)
    factory.create_registration(event, second_client.user)

    first_client.delete(f"/registrations/{first.id}")

    (second,) = second_client.get("/registrations").json["items"]
    assert (second["status"], second["waitlistPosition"]) == ("waitlisted", 1)
    assert push_sender.pushes == []


def test_promoted_entry_loses_only_its_full_session(factory, store, student_client):
    limited, unlimited = factory.build_session(capacity=1), factory.build_session("12:00", "13:00")
    event = factory.create_event([limited, unlimited], capacity=2)
    factory.create_registration(event, sessions=[limited])
    seat_holder = factory.create_registration(event, student_client.user, [unlimited])
    waitlist_entry = factory.create_registration(event, sessions=[limited, unlimited])

    student_client.delete(f"/registrations/{seat_holder.id}")

    promoted = store.reload(waitlist_entry)
    assert (promoted.session_ids, promoted.needs_session_choice) == ([unlimited.id], True)
    assert_seat_invariants(store, event.id)


def test_registering_again_joins_the_end_of_the_queue(factory, student_client):
    event = factory.create_event(capacity=1)
    seat_holder = factory.create_registration(event, student_client.user)
    for _ in range(2):
        factory.create_registration(event)
    student_client.delete(f"/registrations/{seat_holder.id}")

    body = student_client.post("/registrations", json={"eventId": event.id}).json

    assert body["id"] != str(seat_holder.id)
    assert body["waitlistPosition"] == 2


def test_repeated_cancellation_releases_one_seat(factory, store, student_client):
    event = factory.create_event()
    seat_holder = factory.create_registration(event, student_client.user)
    student_client.delete(f"/registrations/{seat_holder.id}")

    assert student_client.delete(f"/registrations/{seat_holder.id}").status_code == 204
    assert_seat_invariants(store, event.id)


def test_cancellation_after_checkin_is_refused(factory, student_client):
    event = factory.create_event()
    seat_holder = factory.create_registration(event, student_client.user, status="checked_in")

    response = student_client.delete(f"/registrations/{seat_holder.id}")

    assert get_error(response) == (409, "already_checked_in")


def test_registration_of_another_user_is_not_found(factory, student_client):
    seat_holder = factory.create_registration(factory.create_event())

    assert get_error(student_client.delete(f"/registrations/{seat_holder.id}")) == (
        404,
        "not_found",
    )


def test_releasing_future_registrations_promotes_the_waitlist(factory, store):
    event = factory.create_event(capacity=1)
    seat_holder, waitlist_entry = (
        factory.create_registration(event),
        factory.create_registration(event),
    )

    with factory.begin_transaction():
        release_future_registrations(seat_holder.user_id)

    assert (store.reload(seat_holder).status, store.reload(waitlist_entry).status) == (
        "cancelled",
        "registered",
    )


def test_cancellations_are_rate_limited(factory, student_client):
    seat_holder = factory.create_registration(factory.create_event(), student_client.user)
    for _ in range(CANCELLATION_LIMIT.max_attempt_count):
        student_client.delete(f"/registrations/{seat_holder.id}")

    assert get_error(student_client.delete(f"/registrations/{seat_holder.id}")) == (
        429,
        "rate_limited",
    )
