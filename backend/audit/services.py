"""Appends to the audit log, in the caller's transaction. No entry may refer to a reporter."""

from collections.abc import Mapping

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
    record_account_entries(actor=actor, action=action, details_by_user={user: detail})


def record_account_entries(
    *, actor: User | str, action: AuditAction, details_by_user: Mapping[User, str]
) -> None:
    entries = (
        AuditEntry(
            organization_id=user.organization_id,
            actor=actor if isinstance(actor, User) else None,
            actor_name=actor.qualified_name if isinstance(actor, User) else actor,
            action=action,
            subject=user.qualified_name,
            detail=detail,
        )
        for user, detail in details_by_user.items()
    )
    AuditEntry.objects.bulk_create(entries, batch_size=2000)
