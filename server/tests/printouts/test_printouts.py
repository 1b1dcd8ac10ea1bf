import pytest

from belltower.models.audit_entry import AuditEntry
from belltower.services.registration.tickets import get_ticket_code
from tests.documents.pdf_inspection import decode_qr_codes, extract_page_texts
from tests.support.assertions import get_error, record_queries

PRINTOUT_KINDS = ["attendees", "tickets", "schedule"]


@pytest.fixture
def event(factory):
    sessions = [
        factory.build_session("16:00", "16:10", host_name="Ms Raman"),
        factory.build_session("16:15", "16:25", host_name="Ms Raman"),
        factory.build_session("16:00", "16:10", host_name="Mr Adeyemi"),
    ]
    return factory.create_event(sessions)


@pytest.fixture
def registration(factory, event):
    user = factory.create_user("parent", name="Ana Núñez", email="anunez@mail.example")
    return factory.create_registration(event, user, event.sessions[:1])


def get_printout(client, event, kind, **query):
    return client.get(f"/events/{event.id}/{kind}.pdf", query_string=query)


@pytest.mark.parametrize("text", ["Ana Núñez", "Parent · anunez", "16:00 Ms Raman"])
def test_attendee_list_identifies_attendee_and_slot(staff_client, event, registration, text):
    assert text in extract_page_texts(get_printout(staff_client, event, "attendees").data)[0]


@pytest.mark.parametrize("kind", PRINTOUT_KINDS)
@pytest.mark.parametrize("status", ["waitlisted", "cancelled"])
def test_people_without_a_seat_are_omitted(
    factory, staff_client, event, registration, kind, status
):
    factory.create_registration(event, factory.create_user(name="Seatless"), status=status)

    assert "Seatless" not in "".join(
        extract_page_texts(get_printout(staff_client, event, kind).data)
    )


def test_printed_ticket_has_the_phones_code(staff_client, event, registration):
    pdf = get_printout(staff_client, event, "tickets").data

    assert decode_qr_codes(pdf) == {get_ticket_code(registration)}


def test_tickets_without_seat_holders_are_refused(staff_client, event):
    assert get_error(get_printout(staff_client, event, "tickets")) == (409, "no_tickets")


def test_schedule_lists_booking_on_its_hosts_page(staff_client, event, registration):
    pages = extract_page_texts(get_printout(staff_client, event, "schedule").data)

    assert [("Ms Raman" in page, "Ana Núñez" in page) for page in pages] == [
        (False, False),
        (True, True),
    ]


def test_schedule_of_one_host_omits_the_others(staff_client, event, registration):
    response = get_printout(staff_client, event, "schedule", hostName="Mr Adeyemi")

    [page] = extract_page_texts(response.data)
    assert "Mr Adeyemi" in page


def test_schedule_of_unknown_host_is_refused(staff_client, event):
    response = get_printout(staff_client, event, "schedule", hostName="Nobody")

    assert get_error(response) == (409, "no_hosts")


def test_attendee_list_of_an_empty_draft_renders(factory, staff_client):
    draft = factory.create_event([], "draft", venue_id=None)

    assert get_printout(staff_client, draft, "attendees").mimetype == "application/pdf"


@pytest.mark.parametrize("kind", PRINTOUT_KINDS)
def test_export_is_audited(store, staff_client, event, registration, kind):
    get_printout(staff_client, event, kind)

    assert [(row.action, row.actor_id, row.event_id) for row in store.list_rows(AuditEntry)] == [
        (f"{kind}_exported", staff_client.user.id, event.id)
    ]


@pytest.mark.parametrize("kind", PRINTOUT_KINDS)
def test_student_is_refused(student_client, event, kind):
    assert get_error(get_printout(student_client, event, kind)) == (403, "forbidden")


@pytest.mark.parametrize("kind", PRINTOUT_KINDS)
def test_query_count_does_not_grow_with_attendees(factory, staff_client, event, registration, kind):
    with record_queries() as one_attendee_queries:
        get_printout(staff_client, event, kind)
    for _ in range(8):
        factory.create_registration(event)

    with record_queries() as queries:
        get_printout(staff_client, event, kind)

    assert len(queries) == len(one_attendee_queries)
