def abbreviate_name(full_name: str) -> str:
    """Return the first name and the last name's initial, as in `Maya O.`."""
    first_name, *other_names = full_name.split() or [""]
    return f"{first_name} {other_names[-1][0]}." if other_names else first_name
