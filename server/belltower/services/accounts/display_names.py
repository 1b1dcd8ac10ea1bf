"""Short forms of a user's name and address."""

import re

# A class or year in brackets, a generational suffix, or the domain of an address used as a name.
NAME_ANNOTATION_PATTERN = re.compile(r"\(.*?\)|,? (Jr|Sr|II|III|IV)\.?$|@\S*")


def abbreviate_name(full_name: str) -> str:
    """Return the first name and the family name's initial, as in `Maya O.`.

    Directories also write that name as `Okafor, Maya` or `maya.okafor`.
    """
    name = NAME_ANNOTATION_PATTERN.sub("", full_name)
    family_words, _, given_words = (part.split() for part in name.partition(","))
    if family_words and given_words:
        return f"{given_words[0]} {family_words[0][0]}."
    words = family_words or given_words
    if len(words) == 1:
        words = re.findall(r"[^._]+", words[0])
    return f"{words[0]} {words[-1][0]}." if len(words) > 1 else "".join(words)


def get_email_local_part(email: str | None) -> str:
    return (email or "").partition("@")[0]
