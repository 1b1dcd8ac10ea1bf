import pytest

from belltower.services.accounts.display_names import abbreviate_name


@pytest.mark.parametrize(
    ("full_name", "expected_name"),
    [
        ("Maya Okafor", "Maya O."),
        ("Maya Adaeze Okafor", "Maya O."),
        ("Maya", "Maya"),
        ("Okafor, Maya", "Maya O."),
        ("Núñez García, Ana Sofía", "Ana N."),
        ("Tom Reyes, Jr.", "Tom R."),
        ("Maya Okafor (Year 9)", "Maya O."),
        ("maya.okafor", "maya o."),
        ("maya_okafor27@northfield.example", "maya o."),
        ("J.P. Okafor", "J.P. O."),
        (",", ""),
    ],
)
def test_abbreviated_name_has_no_family_name(full_name, expected_name):
    assert abbreviate_name(full_name) == expected_name
