"""Creates an organization."""

from django.db import transaction

from accounts.models import Organization, User
from accounts.roles import Role
from accounts.services.roles import grant_role
from audit.services import OPERATOR
from core.models import CrewRole

# Enough for a first day. Reading safety reports is left to a person whom this one appoints.
FIRST_ADMINISTRATOR_ROLES = (Role.ADMINISTRATOR, Role.PUBLISHER, Role.LINE_MANAGER)


@transaction.atomic
def create_organization(
    *, name: str, code: str, duty_phone: str, username: str, full_name: str, email: str
) -> User:
    """Create an organization and return its first administrator, who has no password yet."""
    organization = Organization(name=name.strip(), code=code.strip(), duty_phone=duty_phone)
    organization.full_clean()
    organization.save()
    administrator = User(
        organization=organization,
        username=username.strip(),
        name=full_name,
        email=email,
        crew_role=CrewRole.OTHER,
        is_operator_verified=True,
    )
    administrator.set_unusable_password()
    administrator.full_clean()
    administrator.save()
    for role in FIRST_ADMINISTRATOR_ROLES:
        grant_role(user=administrator, role=role, actor=OPERATOR)
    return administrator
