"""Larkspur Air, its groups, and the accounts of dev/logins.json."""

import json
from pathlib import Path

from django.contrib.auth.hashers import make_password

from accounts.models import CrewGroup, Organization, User
from accounts.roles import Role
from core.models import CrewRole

LOGINS = json.loads((Path(__file__).parent.parent / "logins.json").read_text())

GROUP_KINDS = {
    "M200": CrewGroup.Kind.FLEET,
    "Dublin": CrewGroup.Kind.BASE,
    "Lisbon": CrewGroup.Kind.BASE,
}

# The key in logins.json, full name, crew role and group names.
ACCOUNTS = (
    ("administrator", "Priya Raman", CrewRole.OTHER, ["Dublin"]),
    ("safetyOfficer", "Elena Brandt", CrewRole.OTHER, ["Dublin"]),
    ("identityCustodian", "Tunde Adeyemi", CrewRole.OTHER, ["Dublin"]),
    ("captain", "Maya Okafor", CrewRole.CAPTAIN, ["M200", "Dublin"]),
    ("firstOfficer", "Jonas Lindqvist", CrewRole.FIRST_OFFICER, ["M200", "Lisbon"]),
    ("cabin", "Sofia Moreau", CrewRole.CABIN, ["M200", "Dublin"]),
    ("dispatcher", "Ren Tanaka", CrewRole.DISPATCH, ["Dublin"]),
    ("disabled", "Daniel Keller", CrewRole.FIRST_OFFICER, ["M200", "Lisbon"]),
)
ROLES = {
    "administrator": [Role.ADMINISTRATOR, Role.PUBLISHER, Role.SAFETY_OFFICER, Role.LINE_MANAGER],
    "safetyOfficer": [Role.SAFETY_OFFICER],
    "identityCustodian": [Role.IDENTITY_CUSTODIAN],
}


def seed_accounts() -> dict[str, User]:
    """Create the organization and return its users by their key in logins.json."""
    organization = Organization.objects.create(
        name="Larkspur Air", code=LOGINS["organizationCode"], duty_phone="+44 20 7946 0100"
    )
    groups = {
        name: CrewGroup.objects.create(organization=organization, name=name, kind=kind)
        for name, kind in GROUP_KINDS.items()
    }
    password_hash = make_password(LOGINS["password"])
    users = {}
    for key, name, crew_role, group_names in ACCOUNTS:
        username = LOGINS["accounts"][key]
        users[key] = User.objects.create(
            organization=organization,
            username=username,
            name=name,
            email=f"{username}@larkspur.example",
            password=password_hash,
            crew_role=crew_role,
            is_active=key != "disabled",
            is_staff=key in ROLES,
            is_operator_verified=key == "administrator",
            roles=ROLES.get(key, []),
        )
        users[key].crew_groups.set(groups[group_name] for group_name in group_names)
    return users
