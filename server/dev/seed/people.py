from itertools import product
from random import Random

from belltower.database import db_session
from belltower.models.enums import Role
from belltower.models.user import User
from dev.logins import SCHOOL_DOMAIN, SCHOOL_LOGINS

FIRST_NAMES = (
    "Aaliyah Ben Chloe Dev Elena Farah Gabriel Hana Isaac Jade Kofi Lena Mateo Nia Omar Poppy"
    " Quinn Rosa Samir Tess Uma Victor Willa Yusuf"
)
LAST_NAMES = (
    "Abbott Banerjee Castillo Doyle Eriksen Fofana Greene Haddad Ito Kowalski Lindqvist Mensah"
    " Nguyen Osei Patel Rossi"
)
GENERATED_COUNTS = {Role.STUDENT: 190, Role.PARENT: 60}
NAMED_PEOPLE = (
    ("Liam Chen", "liam.chen", Role.STUDENT),
    ("Ana Núñez", "ana.nunez", Role.STUDENT),
    ("Łucja Dvořák", "lucja.dvorak", Role.STUDENT),
    ("Олена Шевченко", "olena.shevchenko", Role.STUDENT),
    ("李小明", "xiaoming.li", Role.STUDENT),
    ("ليلى حسن", "layla.hassan", Role.STUDENT),
    ("Sam Lee", "sam.lee27", Role.STUDENT),
    ("Sam Lee", "sam.lee29", Role.STUDENT),
    ("Maximiliana Featherstonehaugh-Villanueva de la Cruz", "max.cruz", Role.STUDENT),
    ("Marcus Bell", "marcus.bell", Role.STAFF),
    ("Grace Adeyemi", "grace.adeyemi", Role.STAFF),
    ("Tomás Herrera", "tomas.herrera", Role.STAFF),
)


def get_user(users: list[User], name: str) -> User:
    return next(user for user in users if user.name == name)


def seed_people() -> list[User]:
    """Return the test logins, then the named people, then the generated ones."""
    users = [
        User(name=login.name, email=login.email, role=login.role, is_admin=login.is_admin)
        for login in SCHOOL_LOGINS
    ]
    people = list(NAMED_PEOPLE)
    names = list(product(FIRST_NAMES.split(), LAST_NAMES.split()))
    Random(0).shuffle(names)
    for role, person_count in GENERATED_COUNTS.items():
        for _ in range(person_count):
            name = names.pop()
            people.append((" ".join(name), ".".join(name).lower(), role))
    users += [
        User(name=name, email=f"{local_part}@{SCHOOL_DOMAIN}", role=role)
        for name, local_part, role in people
    ]
    db_session.add_all(users)
    db_session.flush()
    return users
