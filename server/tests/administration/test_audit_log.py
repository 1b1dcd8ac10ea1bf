import pytest

from belltower.models.audit_entry import AuditAction, AuditEntry

DETAILS = {
    AuditAction.USERS_IMPORTED: {"createdCount": 1400, "updatedCount": 2},
    AuditAction.VENUES_IMPORTED: {"createdCount": 40, "updatedCount": 0},
    AuditAction.ROLE_CHANGED: {"previousRole": "student", "role": "staff"},
    AuditAction.FEATURES_CHANGED: {"chat": False},
}


def add_entry(store, actor, action=AuditAction.PERSONAL_DATA_EXPORTED, **values):
    entry = AuditEntry(school_id=actor.school_id, actor_id=actor.id, action=action, **values)
    return store.add(entry)


@pytest.mark.parametrize("action", AuditAction)
def test_every_action_has_a_sentence(factory, store, read_audit_log, action):
    add_entry(store, factory.create_user(name="Priya"), action, details=DETAILS.get(action, {}))

    [description] = read_audit_log()

    assert description.startswith("Priya ")
    assert "None" not in description


def test_names_are_resolved_when_read(factory, store, read_audit_log):
    actor, subject = factory.create_user(name="Priya"), factory.create_user(name="Liam")
    event = factory.create_event(title="Chess {Club}")
    add_entry(store, actor, AuditAction.USER_MUTED, subject_user_id=subject.id, event_id=event.id)

    store.update(subject, name="Deleted user")

    assert read_audit_log() == ["Priya muted Deleted user in “Chess {Club}”."]


def test_user_changes_are_listed_newest_first(factory, admin_client, update_user, read_audit_log):
    user = factory.create_user("staff", name="Liam")
    for values in ({"isAdmin": True}, {"isAdmin": False}, {"isActive": False}, {"isActive": True}):
        update_user(user, **values)

    phrases = [text.removeprefix(f"{admin_client.user.name} ") for text in read_audit_log()]

    assert phrases == [
        "reactivated Liam.",
        "deactivated Liam.",
        "removed Liam as an admin.",
        "made Liam an admin.",
    ]


def test_entries_are_paged(store, admin_client):
    for _ in range(51):
        add_entry(store, admin_client.user)

    cursor = admin_client.get("/audit-entries").json["nextCursor"]
    last_page = admin_client.get("/audit-entries", query_string={"cursor": cursor}).json

    assert (len(last_page["items"]), last_page["nextCursor"]) == (1, None)


def test_other_schools_entries_are_hidden(other_factory, store, read_audit_log):
    add_entry(store, other_factory.create_user())

    assert read_audit_log() == []
