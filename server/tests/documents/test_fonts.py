import pytest

from belltower.documents.fonts import find_unsupported_characters, make_printable


def test_find_unsupported_characters_lists_each_character_once():
    assert find_unsupported_characters("Ana កក 🎉") == ["ក", "🎉"]


def test_find_unsupported_characters_ignores_invisible_characters():
    assert find_unsupported_characters("\u200fعلی\u200cرضا\t\ufe0f") == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Fair 🎉 2027", "Fair 2027"),
        ("Family 👨\u200d👩\u200d👧 day", "Family day"),
        ("ស្រីពៅ Chan", "[…] Chan"),
        ("Zoe\u0308\n\0Lee", "Zoë Lee"),
    ],
)
def test_make_printable_leaves_only_supported_characters(text, expected):
    assert make_printable(text) == expected
