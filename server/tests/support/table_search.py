from sqlalchemy import inspect, text


def find_text_in_tables(engine, *search_texts):
    """Return each `table.column` of the live database that contains one of `search_texts`."""
    matches = set()
    with engine.connect() as connection:
        for table_name in inspect(connection).get_table_names():
            for row in connection.execute(text(f'SELECT * FROM "{table_name}"')).mappings():
                matches.update(
                    f"{table_name}.{column_name}"
                    for column_name, value in row.items()
                    if any(needle.lower() in str(value).lower() for needle in search_texts)
                )
    return sorted(matches)
