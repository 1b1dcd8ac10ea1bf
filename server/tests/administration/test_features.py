from belltower.models.enums import Feature
from belltower.schemas.school_features import SchoolFeaturesUpdate
from belltower.services.administration import school_features


def get_features(client):
    return client.get("/me").json["school"]["features"]


def test_request_has_a_field_for_every_feature():
    assert set(SchoolFeaturesUpdate.model_fields) == set(Feature)


def test_update_changes_only_the_named_switches(admin_client, student_client):
    admin_client.patch("/school/features", json={"chat": False, "map": False})
    admin_client.patch("/school/features", json={"map": True})

    assert get_features(student_client) == ["certificates", "map"]


def test_update_leaves_other_schools(admin_client, other_factory):
    admin_client.patch("/school/features", json={"chat": False})

    assert "chat" in get_features(other_factory.create_client())


def test_repeated_update_is_audited_once(admin_client, read_audit_log):
    for _ in range(2):
        admin_client.patch("/school/features", json={"chat": True, "map": False})

    assert read_audit_log() == [f"{admin_client.user.name} turned the map off."]


def test_update_tells_signed_in_users_to_refresh(admin_client, student_client, monkeypatch):
    broadcasts = []
    monkeypatch.setattr(
        school_features,
        "broadcast_ids_on_commit",
        lambda topic, ids: broadcasts.append((topic, set(ids))),
    )

    admin_client.patch("/school/features", json={"chat": False})

    assert broadcasts == [("refresh", {admin_client.user.id, student_client.user.id})]
