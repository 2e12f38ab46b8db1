"""Applies a crew list in one transaction. Applying the same list again changes nothing."""

from django.db import IntegrityError, transaction

from accounts.importing.plan import AccountChange, ImportPlan, plan_import
from accounts.models import CrewGroup, CrewImport, User
from accounts.services.accounts import ASSIGNED_COLLECTIONS
from accounts.services.email_changes import announce_email_changes, announce_email_proposals
from accounts.services.passwords import build_password_email
from accounts.tasks import invite_pending_accounts
from audit.models import AuditAction
from audit.services import record_audit_entry
from compliance.services import record_user_assignments
from core.bulk import copy_instances, copy_rows
from core.errors import ApplicationError
from core.mail import queue_emails
from core.queue import enqueue_on_commit
from core.scoping import scope_to_organization
from notifications.services import notify_organization

BATCH_SIZE = 2000


@transaction.atomic
def stage_import(*, content: bytes, file_name: str, actor: User) -> CrewImport:
    """Keep a previewed file until it is applied, in place of the actor's earlier one."""
    CrewImport.objects.filter(uploaded_by=actor).delete()
    return CrewImport.objects.create(uploaded_by=actor, file_name=file_name, content=content)


@transaction.atomic
def apply_import(*, crew_import: CrewImport) -> ImportPlan:
    """Plan again under a lock, because accounts may have changed since the preview."""
    actor = crew_import.uploaded_by
    users = scope_to_organization(User.objects.all(), actor.organization_id)
    list(users.select_for_update(no_key=True).order_by("pk").values_list("pk"))
    plan = plan_import(content=bytes(crew_import.content), actor=actor)
    if plan.problems:
        problem = plan.problems[0]
        message = f"Nothing was imported. Line {problem.line}: {problem.message}"
        raise ApplicationError("invalid_import", message)
    crew_import.delete()
    if not plan.changes:
        return plan
    try:
        CrewGroup.objects.bulk_create(plan.new_groups, batch_size=BATCH_SIZE)
        _save_accounts(plan)
    except IntegrityError as error:
        message = "Nothing was imported, because accounts changed meanwhile. Try again."
        raise ApplicationError("concurrent_change", message) from error
    record_user_assignments(users=[change.user for change in plan.updates])
    _email_new_addresses([change for change in plan.updates if change.has_new_email], actor)
    enqueue_on_commit(invite_pending_accounts)
    notify_organization(organization_id=actor.organization_id, collections=ASSIGNED_COLLECTIONS)
    record_audit_entry(
        actor=actor,
        action=AuditAction.ACCOUNTS_IMPORTED,
        subject=crew_import.file_name,
        detail=plan.summarize(),
    )
    return plan


def _save_accounts(plan: ImportPlan) -> None:
    copy_instances(User, [change.user for change in plan.additions])
    updated_users = User.objects.bulk_create(
        [change.user for change in plan.updates],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["name", "email", "pending_email", "crew_role", "is_active"],
    )
    membership_model = User.crew_groups.through
    membership_model.objects.filter(user__in=updated_users).delete()
    copy_rows(
        membership_model,
        ["user_id", "crewgroup_id"],
        ((change.user.id, group.id) for change in plan.changes for group in change.groups),
    )


def _email_new_addresses(changes: list[AccountChange], actor: User) -> None:
    invited = [change for change in changes if not change.user.has_usable_password()]
    queue_emails(
        build_password_email(user=change.user) for change in invited if change.user.is_active
    )
    announce_email_changes(
        old_emails_by_user={change.user: change.old_email for change in invited},
        actor=actor,
    )
    announce_email_proposals(
        users=[change.user for change in changes if change.user.has_usable_password()], actor=actor
    )
