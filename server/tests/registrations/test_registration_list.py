from tests.support.assertions import record_queries


def test_list_has_only_the_own_registrations(factory, student_client):
    event = factory.create_event()
    factory.create_registration(event)
    registration = factory.create_registration(event, student_client.user)

    items = student_client.get("/registrations").json["items"]

    assert [item["id"] for item in items] == [str(registration.id)]


def test_item_has_what_a_ticket_shows(factory, student_client):
    sessions = [factory.build_session(title="Heats"), factory.build_session("12:00", "13:00")]
    event = factory.create_event(sessions, venue_id=factory.create_venue(name="Great Hall").id)
    factory.create_registration(event, student_client.user)

    (item,) = student_client.get("/registrations").json["items"]

    assert item["event"]["venue"]["name"] == "Great Hall"
    assert [session["title"] for session in item["sessions"]] == ["Heats"]
    assert item["ticketCode"] is not None


def test_query_count_does_not_grow_with_the_list(factory, student_client):
    for _ in range(5):
        factory.create_registration(factory.create_event(), student_client.user)

    with record_queries() as statements:
        student_client.get("/registrations")

    assert len(statements) == 3
