from functools import partial

import pytest

from belltower.models.venue import Venue
from tests.support.assertions import record_queries

HEADER = "name,building,floor,lat,lng,notes\n"
LAB_ROW = "Lab 1,Science,1,42.5,-71.5,Past the stairs\n"


@pytest.fixture
def import_venues(upload_file):
    return partial(upload_file, "/venues/import")


def get_coordinates(store, name):
    [venue] = store.list_rows(Venue, name=name)
    return venue.lat, venue.lng


def test_dry_run_counts_without_writing(store, import_venues):
    response = import_venues(HEADER + LAB_ROW, dryRun="true")

    assert (response.json["createdCount"], store.count_rows(Venue)) == (1, 0)


def test_second_import_changes_nothing(import_venues):
    content = HEADER + LAB_ROW + "Lab 2,Science,,,,\nLab 2,Science,2,,,\nField,,,42.123456789,-71,"
    import_venues(content)

    result = import_venues(content).json

    assert (result["createdCount"], result["updatedCount"], result["unchangedCount"]) == (0, 0, 4)


def test_row_updates_venue_matched_without_case(factory, store, import_venues):
    venue = factory.create_venue(name="LAB 1", building="science", floor="1")

    import_venues(HEADER + LAB_ROW)

    assert (store.reload(venue).lat, store.reload(venue).notes) == (42.5, "Past the stairs")


def test_room_takes_coordinates_from_later_row_of_its_building(store, import_venues):
    import_venues(HEADER + "Lab 2,SCIENCE,2,,,\n" + LAB_ROW)

    assert get_coordinates(store, "Lab 2") == (42.5, -71.5)


def test_room_takes_coordinates_from_stored_room_of_its_building(factory, store, import_venues):
    factory.create_venue(building="Science", lat=40, lng=-70)

    import_venues("name,building\nLab 2,Science")

    assert get_coordinates(store, "Lab 2") == (40, -70)


def test_venue_named_after_the_building_wins_over_a_room(store, import_venues):
    import_venues(HEADER + LAB_ROW + "Lab 2,Science,2,,,\nScience,,,41,-72,")

    assert get_coordinates(store, "Lab 2") == (41, -72)


def test_absent_columns_keep_stored_values(store, import_venues):
    import_venues(HEADER + LAB_ROW)

    import_venues("name,notes\nLab 1,Use the lift")

    [venue] = store.list_rows(Venue)
    assert (venue.building, venue.floor, venue.lat) == ("Science", "1", 42.5)
    assert venue.notes == "Use the lift"


def test_ambiguous_name_is_an_error(factory, import_venues):
    for building in ("North", "South"):
        factory.create_venue(name="Hall", building=building)

    [error] = import_venues("name,notes\nHall,Upstairs").json["errors"]

    assert "More than one venue" in error["message"]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("Gym,Sports,0,,,", "has no coordinates"),
        ("Gym,Sports,0,95,10,", "isn't a latitude"),
        ("Gym,Sports,0,42,,", "both latitude and longitude"),
        (",Sports,0,42,10,", "name is missing"),
        ("Gym,Sports,0,42,10," + "x" * 501, "longer than 500"),
        ("lab 1,science,1,40,-70,", "also in row 2"),
    ],
)
def test_invalid_row_blocks_the_whole_file(store, import_venues, row, expected_message):
    [error] = import_venues(HEADER + LAB_ROW + row).json["errors"]

    assert (error["rowNumber"], store.count_rows(Venue)) == (3, 0)
    assert expected_message in error["message"]


def test_other_schools_venues_give_no_coordinates(other_factory, import_venues):
    other_factory.create_venue(building="Science")

    assert import_venues("name,building\nLab 2,Science").json["errorCount"] == 1


def test_query_count_is_independent_of_row_count(store, import_venues):
    with record_queries() as baseline_statements:
        import_venues(HEADER + LAB_ROW)

    with record_queries() as statements:
        import_venues(HEADER + "".join(f"Room {n},Science,1,,,\n" for n in range(1400)))

    assert len(statements) == len(baseline_statements)
    assert store.count_rows(Venue) == 1401
