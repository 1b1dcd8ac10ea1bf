import pytest

from belltower.documents.errors import SpreadsheetError
from belltower.documents.spreadsheets.columns import PEOPLE_COLUMNS, VENUE_COLUMNS
from belltower.documents.spreadsheets.coordinates import parse_coordinates
from belltower.documents.spreadsheets.reader import MAX_FILE_BYTES, read_spreadsheet

CLEAN_CSV = "name,floor,lat,lng\nCafé,1,40.7,-74.1\n"
CSV_VARIANTS = {
    "clean": CLEAN_CSV,
    "bom_and_cr": "\ufeff" + CLEAN_CSV.replace("\n", "\r"),
    "crlf": CLEAN_CSV.replace("\n", "\r\n"),
    "semicolons_and_decimal_commas": CLEAN_CSV.replace(",", ";").replace(".", ","),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "separator_line": "sep=|\r\n" + CLEAN_CSV.replace(",", "|"),
    "title_and_empty_rows": "Room\nExported Monday, 9am\n,,,\n" + CLEAN_CSV + "\n,,,\n",
    "synonyms_in_another_order": "LONGITUDE,Latitude (deg),Room *,Seats,Level\n-74.1,40.7,Café,9,1",
    "spaces_and_quotes": 'name, floor, lat, lng\n "Cafe\u0301", 1.0, "40,7", \u221274.1',
    "control_characters": CLEAN_CSV.replace("Café", "Ca\x1bf\u202eé"),
    "repeated_header": CLEAN_CSV + "name,floor,lat,lng\n",
    "untitled_row_numbers": ",name,floor,lat,lng\n0,Café,1,40.7,-74.1",
}


def read_csv(text, columns=VENUE_COLUMNS):
    return read_spreadsheet(text.encode(), columns)


@pytest.mark.parametrize("text", CSV_VARIANTS.values(), ids=CSV_VARIANTS)
def test_variant_gives_the_same_result_as_a_clean_file(text):
    [values] = [row.values for row in read_csv(text)]

    assert (values["name"], values["building"], values["floor"]) == ("Café", "", "1")
    assert parse_coordinates(values["lat"], values["lng"]) == (40.7, -74.1)


def test_row_numbers_match_a_spreadsheet_program():
    rows = read_csv('Venues\n\nname,notes\nHall,"Left\nRight"\n\nGym,\n')

    assert [row.row_number for row in rows] == [4, 6]


def test_first_and_last_name_are_joined():
    [row] = read_csv("Surname,First name,E-mail\nLee,Sam,sam@example.org", PEOPLE_COLUMNS)

    assert row.values == {"name": "Sam Lee", "email": "sam@example.org", "role": ""}


def test_name_beside_surname_is_refused():
    with pytest.raises(SpreadsheetError, match="“Name” and “Surname”"):
        read_csv("Name,Surname,Email\nSam,Lee,sam@example.org", PEOPLE_COLUMNS)


@pytest.mark.parametrize("encoding", ["windows-1252", "utf-16", "utf-16-le"])
def test_other_encoding_is_refused_with_the_remedy(encoding):
    with pytest.raises(SpreadsheetError, match="Save it as CSV UTF-8"):
        read_spreadsheet(CLEAN_CSV.encode(encoding), VENUE_COLUMNS)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("name,Room\nHall,12", "Row 1: “name” and “Room”"),
        ("name,lat\nHall,40,7", "Row 2 has more cells than headings"),
        ("name,floor,notes\nHall, East,1,", "Row 2 has more cells than headings"),
        ('name,floor\nHall,1\n"Gym,2\nLab,3', "Row 3 has a quotation mark"),
        ("name,floor\nHall;1", "Row 2 isn't divided into columns"),
        ("name,floor\nHall,1\nfloor,name\n2,Gym", "Rows 1 and 3 both look like headings"),
        ("building,floor\nMain,1", "Row 1 has no “name” column"),
        ("", "This file has no “name” column"),
        ("name,floor\n", "no rows"),
    ],
)
def test_ambiguous_file_is_refused_with_row_and_cause(text, expected_message):
    with pytest.raises(SpreadsheetError) as error:
        read_csv(text)

    assert expected_message in error.value.user_message


def test_file_at_the_row_limit_is_read():
    assert len(read_csv("name\n" + "Hall\n" * 20_000)) == 20_000


def test_file_over_the_row_limit_is_refused():
    with pytest.raises(SpreadsheetError, match="too_many_rows"):
        read_csv("name\n" + "Hall\n" * 20_001)


def test_file_over_the_size_limit_is_refused():
    with pytest.raises(SpreadsheetError, match="file_too_large"):
        read_csv("x" * (MAX_FILE_BYTES + 1))


@pytest.mark.parametrize(
    ("texts", "expected"),
    [(("", " "), None), (("33.9° S", "18,4 e"), (-33.9, 18.4)), (("4.07E+01", "0"), (40.7, 0))],
)
def test_parse_coordinates_accepts_common_notations(texts, expected):
    assert parse_coordinates(*texts) == expected


@pytest.mark.parametrize("latitude_text", ["", "91", "nan", "40.712.8", "40 E", "-40 S", "40°42'"])
def test_parse_coordinates_refuses_an_invalid_latitude(latitude_text):
    with pytest.raises(SpreadsheetError, match="latitude"):
        parse_coordinates(latitude_text, "10")
