import pytest

from belltower.documents.csv_export import render_csv


def test_export_is_utf8_with_a_bom_then_the_header():
    assert render_csv(["Name"], [["Zoë"], ["李小明"]]) == "\ufeffName\r\nZoë\r\n李小明\r\n".encode()


@pytest.mark.parametrize("name", ["=2+3", "+1", "-1", "@SUM(A1)", "\tx", " =1"])
def test_formula_is_prefixed_with_an_apostrophe(name):
    assert render_csv(["Name"], [[name]]).endswith(f"\r\n'{name}\r\n".encode())


def test_name_with_comma_and_quotes_is_one_quoted_cell():
    assert render_csv(["Name"], [['Lee, "Sam"']]).endswith(b'\r\n"Lee, ""Sam"""\r\n')


def test_negative_number_stays_a_number():
    assert render_csv(["Floor", "Notes"], [[-1, None]]).endswith(b"\r\n-1,\r\n")
