from belltower.models.enums import Role
from dev.logins import PARENT_LOGIN, STUDENT_LOGIN

STUDENTS = (Role.STUDENT, Role.STAFF)
PARENTS = (Role.PARENT,)
STUDENT = STUDENT_LOGIN.name
PARENT = PARENT_LOGIN.name
