from io import BytesIO

import pytest


@pytest.fixture
def upload_file(admin_client):
    """Posts CSV text or file bytes to an import route."""

    def post_file(path, content, **query):
        content = content.encode() if isinstance(content, str) else content
        data = {"file": (BytesIO(content), "list.csv")}
        return admin_client.post(path, data=data, query_string=query)

    return post_file


@pytest.fixture
def update_user(admin_client):
    return lambda user, **values: admin_client.patch(f"/users/{user.id}", json=values)


@pytest.fixture
def issue_code(admin_client):
    return lambda user: admin_client.post(f"/users/{user.id}/sign-in-code")


@pytest.fixture
def redeem_code(anonymous_client):
    return lambda code: anonymous_client.post("/auth/sign-in-code", json={"signInCode": code})


@pytest.fixture
def read_audit_log(admin_client):
    return lambda: [
        entry["description"] for entry in admin_client.get("/audit-entries").json["items"]
    ]
