"""The accounts that the development identity provider offers."""

from dataclasses import dataclass

from belltower.models.enums import Role

SCHOOL_DOMAIN = "northfield.example"
EMPTY_SCHOOL_DOMAIN = "riverside.example"


@dataclass(frozen=True)
class Login:
    name: str
    email: str
    role: Role
    description: str
    is_admin: bool = False


STUDENT_LOGIN = Login(
    "Maya Okafor", f"maya.okafor@{SCHOOL_DOMAIN}", Role.STUDENT, "Student at Northfield Academy"
)
PARENT_LOGIN = Login(
    "Daniel Okafor", f"daniel.okafor@{SCHOOL_DOMAIN}", Role.PARENT, "Parent at Northfield Academy"
)
ATTENDEE_LOGIN = Login(
    "Sofia Marin", f"sofia.marin@{SCHOOL_DOMAIN}", Role.ATTENDEE, "Guest at Northfield Academy"
)
TEACHER_LOGIN = Login(
    "Priya Raman", f"priya.raman@{SCHOOL_DOMAIN}", Role.STAFF, "Teacher at Northfield Academy"
)
ADMIN_LOGIN = Login(
    "Helen Brandt",
    f"helen.brandt@{SCHOOL_DOMAIN}",
    Role.STAFF,
    "Admin of Northfield Academy",
    is_admin=True,
)
OTHER_SCHOOL_LOGIN = Login(
    "Tom Avery",
    f"tom.avery@{EMPTY_SCHOOL_DOMAIN}",
    Role.STUDENT,
    "Student at Riverside School, which has no events",
)

SCHOOL_LOGINS = (STUDENT_LOGIN, PARENT_LOGIN, ATTENDEE_LOGIN, TEACHER_LOGIN, ADMIN_LOGIN)
TEST_LOGINS = (*SCHOOL_LOGINS, OTHER_SCHOOL_LOGIN)
