"""An admin's change waits for an event's lock while that event's transaction notifies the user."""

import pytest

from belltower.models.enums import NotificationKind
from belltower.models.user import User
from belltower.schemas.users import UserUpdate
from belltower.services.administration.user_admin import update_user
from belltower.services.imports.users import import_users
from belltower.services.lookup import get_by_id
from belltower.services.notification.notifications import notify_users
from belltower.services.registration.seats import lock_event
from tests.support.transactions import overlap_transactions


@pytest.fixture
def registration(factory):
    return factory.create_registration(factory.create_event(audience_roles=["student"]))


@pytest.fixture
def run_during_event_change(factory, admin_client, registration):
    def notify_registrant():
        notify_users([registration.user_id], NotificationKind.EVENT_CHANGE, "Concert", "New time")

    return lambda operation: overlap_transactions(
        factory,
        lambda: lock_event(registration.event_id),
        lambda: operation(get_by_id(User, admin_client.user.id)),
        notify_registrant,
    )


def test_import_that_changes_a_role_does_not_deadlock(store, registration, run_during_event_change):
    user = store.get(User, registration.user_id)
    content = f"name,email,role\n{user.name},{user.email},parent".encode()

    run_during_event_change(lambda admin: import_users(admin, content, dry_run=False))

    assert store.reload(registration).status == "cancelled"


@pytest.mark.parametrize("change", [{"role": "parent"}, {"is_active": False}])
def test_edit_that_also_changes_the_email_does_not_deadlock(
    store, registration, run_during_event_change, change
):
    values = UserUpdate(email="renamed@northfield.example", **change)

    run_during_event_change(lambda admin: update_user(admin, registration.user_id, values))

    assert store.reload(registration).status == "cancelled"
