"""Grants and removes console roles.

Nobody changes their own roles, so an organization also keeps at least one administrator.
"""

from collections.abc import Collection

from django.conf import settings
from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.urls import reverse

from accounts.models import CustodianRequest, User
from accounts.roles import Role
from accounts.selectors import list_role_holders, list_verified_administrators
from accounts.services.passwords import build_password_email, lock_user
from audit.models import AuditAction
from audit.services import OPERATOR, record_account_entry
from core.errors import ApplicationError
from core.mail import queue_email, queue_emails
from core.scoping import scope_to_organization

CUSTODIAN_LABEL = str(Role.IDENTITY_CUSTODIAN.label)


def grant_role(*, user: User, role: Role, actor: User | str, note: str = "") -> None:
    """Add `role` with no check of the actor. The console goes through `change_roles`."""
    if role not in user.roles:
        _save_roles(user, {*user.roles, role})
        detail = f"{role.label}{note}"
        record_account_entry(actor=actor, action=AuditAction.ROLE_GRANTED, user=user, detail=detail)


@transaction.atomic
def verify_administrator(*, user: User) -> None:
    """Let `user` request and approve identity custodians. Only the server's operator calls this."""
    user = lock_user(user)
    if Role.ADMINISTRATOR not in user.roles:
        message = f"{user.qualified_name} is not an account administrator."
        raise ApplicationError("not_administrator", message)
    _require_password(user)
    user.is_operator_verified = True
    user.save(update_fields=["is_operator_verified"])
    record_account_entry(
        actor=OPERATOR, action=AuditAction.ADMINISTRATOR_VERIFIED, user=user, detail=user.email
    )


@transaction.atomic
def change_roles(*, user: User, roles: Collection[str], actor: User) -> None:
    """Give `user` exactly `roles`. A new identity custodian waits for a second administrator."""
    user = _lock_for_decision(user, actor)
    was_staff = user.is_staff
    for role in Role:
        if role in user.roles and role not in roles:
            _save_roles(user, set(user.roles) - {role})
            record_account_entry(
                actor=actor, action=AuditAction.ROLE_REMOVED, user=user, detail=role.label
            )
        elif role in roles and role != Role.IDENTITY_CUSTODIAN:
            grant_role(user=user, role=role, actor=actor)
    if Role.IDENTITY_CUSTODIAN not in roles:
        _end_custodian_request(user, actor)
    elif Role.IDENTITY_CUSTODIAN not in user.roles:
        _request_custodian_role(user, actor)
    if user.is_staff and not was_staff:
        replace_invitation(user=user)


@transaction.atomic
def approve_custodian_request(*, user: User, actor: User) -> None:
    user = _lock_for_decision(user, actor)
    request = CustodianRequest.objects.filter(user=user).first()
    if request is None:
        raise ApplicationError("not_found", "This request was already decided.")
    if request.requested_by == actor:
        raise ApplicationError("own_request", "Another administrator must approve your request.")
    _require_verification(request.requested_by)
    _require_verification(actor)
    request.delete()
    note = f", requested by {request.requested_by.qualified_name}"
    grant_role(user=user, role=Role.IDENTITY_CUSTODIAN, actor=actor, note=note)
    staff = list_role_holders(
        organization_id=user.organization_id,
        roles=[Role.ADMINISTRATOR, Role.SAFETY_OFFICER, Role.IDENTITY_CUSTODIAN],
    )
    queue_email(
        recipients=staff.values_list("email", flat=True),
        subject=f"{user.name} is now an identity custodian",
        template_name="accounts/email/custodian_appointed.txt",
        context={"request": request, "approver": actor},
    )


@transaction.atomic
def decline_custodian_request(*, user: User, actor: User) -> None:
    _end_custodian_request(_lock_for_decision(user, actor), actor)


def _lock_for_decision(user: User, actor: User) -> User:
    """Lock both accounts, so that two administrators cannot remove each other at once."""
    if user == actor:
        raise ApplicationError("own_roles", "Only another administrator can change your roles.")
    users = User.objects.filter(pk__in=[user.pk, actor.pk])
    users = scope_to_organization(users, actor.organization_id)
    users_by_id = users.select_for_update(no_key=True).order_by("pk").in_bulk()
    if user.pk not in users_by_id or not users_by_id[actor.pk].has_perm("accounts.manage_roles"):
        raise PermissionDenied
    return users_by_id[user.pk]


def _save_roles(user: User, roles: Collection[str]) -> None:
    user.roles = [role for role in Role.values if role in roles]
    user.is_staff = bool(user.roles)
    user.save(update_fields=["roles", "is_staff"])


def _require_password(user: User) -> None:
    """Until an account has a password, an administrator can send its invitation to any address."""
    if not user.has_usable_password():
        raise ApplicationError("invited_account", f"{user.name} must choose a password first.")


def _require_verification(administrator: User) -> None:
    if not administrator.is_operator_verified:
        raise ApplicationError(
            "unverified_administrator",
            "An identity custodian takes two verified administrators. "
            f"Ask your server's operator to verify {administrator.qualified_name}.",
        )


def _request_custodian_role(user: User, actor: User) -> None:
    if user.has_custodian_request:
        return
    _require_verification(actor)
    _require_password(user)
    request = CustodianRequest.objects.create(user=user, requested_by=actor)
    record_account_entry(
        actor=actor, action=AuditAction.ROLE_REQUESTED, user=user, detail=CUSTODIAN_LABEL
    )
    approvers = list_verified_administrators(organization_id=user.organization_id)
    url = settings.PUBLIC_URL + reverse("admin:accounts_custodianrequest_changelist")
    queue_email(
        recipients=approvers.exclude(pk__in=[user.pk, actor.pk]).values_list("email", flat=True),
        subject="An identity custodian needs your approval",
        template_name="accounts/email/custodian_request.txt",
        context={"request": request, "url": url},
    )


def _end_custodian_request(user: User, actor: User) -> None:
    deleted_count, _ = CustodianRequest.objects.filter(user=user).delete()
    if deleted_count:
        record_account_entry(
            actor=actor, action=AuditAction.ROLE_DECLINED, user=user, detail=CUSTODIAN_LABEL
        )


def replace_invitation(*, user: User) -> None:
    """Invalidate the link that the account's page showed while the account had no role."""
    if user.has_usable_password():
        return
    user.set_unusable_password()
    user.save(update_fields=["password"])
    if user.is_active:
        queue_emails([build_password_email(user=user)])
