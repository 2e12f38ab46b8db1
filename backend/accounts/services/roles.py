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
from accounts.selectors import list_role_holders
from accounts.services.passwords import build_password_email
from audit.models import AuditAction
from audit.services import record_account_entry
from core.errors import ApplicationError
from core.mail import queue_email, queue_emails

CUSTODIAN_LABEL = str(Role.IDENTITY_CUSTODIAN.label)


def grant_role(*, user: User, role: Role, actor: User | str, note: str = "") -> None:
    """Add `role` with no check of the actor. The console goes through `change_roles`."""
    if role not in user.roles:
        _save_roles(user, {*user.roles, role})
        detail = f"{role.label}{note}"
        record_account_entry(actor=actor, action=AuditAction.ROLE_GRANTED, user=user, detail=detail)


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
    users = User.objects.filter(pk__in=[user.pk, actor.pk], organization=actor.organization_id)
    users_by_id = users.select_for_update(no_key=True).order_by("pk").in_bulk()
    if user.pk not in users_by_id or not users_by_id[actor.pk].has_perm("accounts.manage_roles"):
        raise PermissionDenied
    return users_by_id[user.pk]


def _save_roles(user: User, roles: Collection[str]) -> None:
    user.roles = [role for role in Role.values if role in roles]
    user.is_staff = bool(user.roles)
    user.save(update_fields=["roles", "is_staff"])


def _request_custodian_role(user: User, actor: User) -> None:
    if not user.has_usable_password():
        # Until then an administrator can send the invitation to any address.
        message = f"{user.name} must choose a password before becoming an identity custodian."
        raise ApplicationError("invited_account", message)
    request, is_new = CustodianRequest.objects.get_or_create(
        user=user, defaults={"requested_by": actor}
    )
    if not is_new:
        return
    record_account_entry(
        actor=actor, action=AuditAction.ROLE_REQUESTED, user=user, detail=CUSTODIAN_LABEL
    )
    approvers = list_role_holders(organization_id=user.organization_id, roles=[Role.ADMINISTRATOR])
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
