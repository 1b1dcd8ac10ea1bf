from belltower.models.enums import Role
from belltower.models.school import School
from belltower.services.administration.schools import SchoolConfiguration, create_school


def create_sample_school(name: str, domain: str, issuer: str) -> School:
    """Create a school in America/New_York whose members have addresses at `domain`."""
    return create_school(
        SchoolConfiguration(
            name=name,
            timezone="America/New_York",
            allowed_domains=[domain],
            issuer=issuer,
            client_id="belltower",
            client_secret="client-secret",
            org_claim="hd",
            org_id=domain,
            default_role=Role.STUDENT,
        )
    )
