GREAT_HALL = {
    "name": "Great Hall",
    "building": "Main Building",
    "floor": "Ground floor",
    "lat": 42.3411,
    "lng": -71.2112,
    "notes": "Straight ahead from reception.",
}


def test_created_venue_is_listed_for_members(admin_client, student_client):
    response = admin_client.post("/venues", json=GREAT_HALL)

    assert response.status_code == 201
    assert student_client.get("/venues").json["items"] == [GREAT_HALL | {"id": response.json["id"]}]
