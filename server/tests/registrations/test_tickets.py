from uuid import uuid4

import pytest

from belltower.services.registration.tickets import get_ticket_code, verify_ticket_code


@pytest.fixture
def registration(factory):
    return factory.create_registration(factory.create_event())


def test_ticket_verifies_for_its_event(factory, registration):
    ticket_code = get_ticket_code(registration)

    assert verify_ticket_code(factory.school, ticket_code, registration.event_id) == registration.id


def test_ticket_fails_for_another_event(factory, registration):
    assert verify_ticket_code(factory.school, get_ticket_code(registration), uuid4()) is None


def test_ticket_fails_at_another_school(other_factory, registration):
    ticket_code = get_ticket_code(registration)

    assert verify_ticket_code(other_factory.school, ticket_code, registration.event_id) is None


def test_any_changed_character_fails(factory, registration):
    code = get_ticket_code(registration)
    changed_codes = [
        code[:index] + ("A" if character != "A" else "B") + code[index + 1 :]
        for index, character in enumerate(code)
    ]

    results = {
        verify_ticket_code(factory.school, changed_code, registration.event_id)
        for changed_code in changed_codes
    }

    assert results == {None}
