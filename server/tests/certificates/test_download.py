import pytest

from tests.documents.pdf_inspection import decode_qr_codes, extract_page_texts
from tests.support.assertions import get_error


def test_holder_gets_certificate_with_file_url(holder_client, event, certificate):
    detail = holder_client.get(f"/certificates/{certificate['id']}").json

    assert (detail["eventId"], detail["type"]) == (str(event.id), "participation")
    assert detail["fileUrl"] == f"https://api.school.example/certificates/{detail['id']}/file"


def test_list_omits_other_users_certificates(staff_client, certificate):
    assert staff_client.get("/certificates").json["items"] == []


@pytest.mark.parametrize("text", ["Maya Okafor", "Robotics Final", "March 8, 2027"])
def test_pdf_shows_holder_event_and_local_date(holder_client, certificate, text):
    [page_text] = extract_page_texts(holder_client.get(certificate["fileUrl"]).data)

    assert text in page_text


def test_qr_code_opens_verification_page(holder_client, anonymous_client, certificate):
    [url] = decode_qr_codes(holder_client.get(certificate["fileUrl"]).data)

    assert "Certificate verified" in anonymous_client.get(url).text


def test_staff_can_download(staff_client, certificate):
    response = staff_client.get(certificate["fileUrl"])

    assert (response.status_code, response.mimetype) == (200, "application/pdf")


@pytest.mark.parametrize("suffix", ["", "/file"])
def test_other_student_gets_not_found(student_client, certificate, suffix):
    assert student_client.get(f"/certificates/{certificate['id']}{suffix}").status_code == 404


def test_other_schools_staff_gets_not_found(other_factory, certificate):
    assert other_factory.create_client(role="staff").get(certificate["fileUrl"]).status_code == 404


def test_download_needs_a_token(anonymous_client, certificate):
    assert anonymous_client.get(certificate["fileUrl"]).status_code == 401


def test_disabled_feature_refuses_download(factory, store, holder_client, certificate):
    store.update(factory.school, features=[])

    assert get_error(holder_client.get(certificate["fileUrl"])) == (403, "feature_disabled")


def test_name_that_became_unprintable_is_refused(store, holder_client, certificate):
    store.update(holder_client.user, name="សុខា")

    assert get_error(holder_client.get(certificate["fileUrl"])) == (409, "unprintable_name")
