import re
from dataclasses import replace
from datetime import date
from itertools import groupby

import pytest

from belltower.documents.certificates import CertificateDocument, render_certificate_pdf
from belltower.documents.fonts import find_unsupported_characters
from tests.documents.pdf_inspection import decode_qr_codes, extract_page_texts, subtract_pages

TEMPLATES = ["classic", "modern", "festive"]
NAMES = [
    "Łucja Dvořák",
    "Олена",
    "李小明",
    "Anna 李",
    "अनन्या",
    "Γιώργος",
    "김민준",
    "শ্রেয়া",
    "கார்த்திக்",
    "น้ำทิพย์",
]
CERTIFICATE = CertificateDocument(
    template="classic",
    certificate_type="participation",
    school_name="Riverside Academy",
    holder_name="Ana Núñez",
    event_title="Science Fair",
    event_date=date(2027, 3, 8),
    verify_code="7KQ2M9XD4TPA",
    verification_url="https://events.example.org/verify/7KQ2M9XD4TPA",
)


def render_certificate(**changes):
    return render_certificate_pdf(replace(CERTIFICATE, **changes))


def render_name_mask(holder_name):
    pdf = render_certificate(holder_name=holder_name)
    mask = subtract_pages(pdf, render_certificate(holder_name=""))
    return mask.crop(mask.getbbox())


def measure_connected_widths(mask):
    """Return the width of each horizontally connected shape, from left to right."""
    return [len(list(group)) for is_filled, group in groupby(mask.getprojection()[0]) if is_filled]


@pytest.mark.parametrize("template", TEMPLATES)
def test_certificate_states_every_fact(template):
    [text] = extract_page_texts(render_certificate(template=template))

    for expected in (
        "Riverside Academy",
        "Ana Núñez",
        "Science Fair",
        "March 8, 2027",
        "7KQ2M9XD4TPA",
    ):
        assert expected in text


@pytest.mark.parametrize(
    ("certificate_type", "expected"),
    [("participation", "for taking part in"), ("completion", "for completing")],
)
def test_certificate_wording_follows_its_type(certificate_type, expected):
    assert expected in extract_page_texts(render_certificate(certificate_type=certificate_type))[0]


@pytest.mark.parametrize("template", TEMPLATES)
def test_qr_code_holds_the_verification_url(template):
    assert decode_qr_codes(render_certificate(template=template)) == {CERTIFICATE.verification_url}


@pytest.mark.parametrize("holder_name", [*NAMES, "ليلى حسن", "שרה כהן"])
def test_every_glyph_comes_from_an_embedded_font(holder_name):
    pdf = render_certificate(holder_name=holder_name)

    assert find_unsupported_characters(holder_name) == []
    assert len(re.findall(rb"/BaseFont /", pdf)) == pdf.count(b"/FontFile2") > 0


@pytest.mark.parametrize("holder_name", [*NAMES, "<b>Sam</b> & (Lee)"])
def test_holder_name_is_searchable(holder_name):
    assert holder_name in extract_page_texts(render_certificate(holder_name=holder_name))[0]


@pytest.mark.parametrize("holder_name", ["ليلى حسن", "שרה כהן"])
def test_each_word_of_a_right_to_left_name_is_searchable(holder_name):
    [text] = extract_page_texts(render_certificate(holder_name=holder_name))

    assert set(holder_name.split()) <= set(text.split())


def test_consecutive_certificates_print_their_own_chinese_glyphs():
    assert render_name_mask("一").height < render_name_mask("李").height / 4


def test_arabic_name_is_joined_in_the_rendered_image():
    assert len(measure_connected_widths(render_name_mask("ليلى حسن"))) == 2


def test_arabic_name_runs_right_to_left_in_the_rendered_image():
    first_word_width, last_word_width = (
        render_name_mask("ليلى").width,
        render_name_mask("حسن").width,
    )

    widths = measure_connected_widths(render_name_mask("ليلى حسن"))

    assert widths == pytest.approx([last_word_width, first_word_width], abs=2)
    assert abs(first_word_width - last_word_width) > 4


@pytest.mark.parametrize("template", TEMPLATES)
def test_longest_name_and_title_are_whole_on_one_page(template):
    name, title = ("Wolfeschlegel " * 6)[:80], ("Mathematics Workshop " * 6)[:120]

    pdf = render_certificate(template=template, holder_name=name, event_title=title)

    [text] = extract_page_texts(pdf)
    assert name in text
    assert title in text
    mask = subtract_pages(pdf, render_certificate(template=template))
    left, _, right, _ = mask.getbbox()
    assert 0.05 * mask.width < left < right < 0.95 * mask.width


def test_emoji_in_the_title_is_omitted_from_the_rendered_image():
    pdf = render_certificate(event_title="Science 🔬 Fair 🎉")

    assert subtract_pages(pdf, render_certificate()).getbbox() is None
