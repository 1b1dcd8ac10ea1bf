from belltower.database import db_session
from belltower.models.venue import Venue

AUDITORIUM = "Margaret Whitfield Performing Arts Auditorium"

BUILDING_COORDINATES = {
    "Main Building": (42.3411, -71.2112),
    "Science Block": (42.3411, -71.2088),
    "Arts Centre": (42.3400, -71.2112),
    "Library": (42.3389, -71.2112),
    "Sports Centre": (42.3389, -71.2088),
}

# Name, building, floor and directions hint.
ROOMS = (
    ("Great Hall", "Main Building", "Ground floor", "Straight ahead from reception."),
    ("Dining Hall", "Main Building", "Ground floor", "Left at reception, past the trophy case."),
    ("Reception", "Main Building", "Ground floor", "Visitors sign in here, under the bell tower."),
    ("Room 101", "Main Building", "First floor", "Top of the main stairs, first on the left."),
    ("Room 102", "Main Building", "First floor", "Top of the main stairs, second on the left."),
    ("Room 103", "Main Building", "First floor", "End of the corridor, next to the lift."),
    ("Debating Chamber", "Main Building", "Second floor", "Take the lift, then turn right."),
    ("Science Lab 1", "Science Block", "Ground floor", "First door inside the entrance."),
    ("Workshop 2", "Science Block", "Ground floor", "Through the yellow doors at the back."),
    ("Science Lab 3", "Science Block", "First floor", "Up the stairs. Lab coats hang outside."),
    ("Computer Suite", "Science Block", "First floor", "Opposite Science Lab 3."),
    ("Rooftop Observatory", "Science Block", "Third floor", "Meet a teacher at the lift."),
    (
        AUDITORIUM,
        "Arts Centre",
        "Ground floor",
        "Through the glass doors, past the music rooms. Step-free entrance by the library.",
    ),
    ("Green Room", "Arts Centre", "Ground floor", "Behind the stage, by the loading door."),
    ("Recital Hall", "Arts Centre", "First floor", "Up the spiral stairs, or take the lift."),
    ("Art Studio", "Arts Centre", "First floor", "Follow the paintings along the corridor."),
    ("Library Reading Room", "Library", "Ground floor", "Past the issue desk, on the right."),
    ("Café Corner", "Library", "Ground floor", "Just inside the garden entrance."),
    ("Seminar Room", "Library", "First floor", "Behind the history shelves."),
    ("Sports Hall", "Sports Centre", "Ground floor", "Indoor shoes only. Change on the left."),
    ("Swimming Pool", "Sports Centre", "Basement", "Downstairs. Spectators use the balcony."),
    ("Dance Studio", "Sports Centre", "First floor", "Above the changing rooms."),
)

# Name, latitude, longitude and directions hint.
OUTDOOR_VENUES = (
    ("North Playing Field", 42.3400, -71.2086, "Through the gate behind the Science Block."),
    ("Main Courtyard", 42.34055, -71.2100, "Where the two main paths cross."),
    ("Kitchen Garden", 42.3382, -71.2112, "Behind the library, through the green gate."),
)


def seed_venues() -> dict[str, Venue]:
    venues = [
        Venue(name=name, lat=lat, lng=lng, notes=notes) for name, lat, lng, notes in OUTDOOR_VENUES
    ]
    for name, building, floor, notes in ROOMS:
        lat, lng = BUILDING_COORDINATES[building]
        venues.append(
            Venue(name=name, building=building, floor=floor, lat=lat, lng=lng, notes=notes)
        )
    db_session.add_all(venues)
    db_session.flush()
    return {venue.name: venue for venue in venues}
