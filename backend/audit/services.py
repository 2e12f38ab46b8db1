"""Appends to the audit log, in the caller's transaction. No entry may refer to a reporter."""

from accounts.models import User
from audit.models import AuditAction, AuditEntry

OPERATOR = "Server operator"
VISITOR = "Sign-in page"


def record_audit_entry(*, actor: User, action: AuditAction, subject: str, detail: str = "") -> None:
    AuditEntry.objects.create(
        organization_id=actor.organization_id,
        actor=actor,
        actor_name=actor.qualified_name,
        action=action,
        subject=subject,
        detail=detail,
    )


def record_account_entry(
    *, actor: User | str, action: AuditAction, user: User, detail: str = ""
) -> None:
    """Log an action on the account `user`. An `actor` without an account is OPERATOR or VISITOR."""
    if isinstance(actor, User):
        record_audit_entry(actor=actor, action=action, subject=user.qualified_name, detail=detail)
        return
    AuditEntry.objects.create(
        organization_id=user.organization_id,
        actor_name=actor,
        action=action,
        subject=user.qualified_name,
        detail=detail,
    )
