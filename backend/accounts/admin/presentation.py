from accounts.models import User
from accounts.roles import Role


def describe_roles(user: User) -> str:
    labels = [str(Role(role).label) for role in user.roles]
    if user.has_custodian_request:
        labels.append(f"{Role.IDENTITY_CUSTODIAN.label} (awaiting approval)")
    return ", ".join(labels)
