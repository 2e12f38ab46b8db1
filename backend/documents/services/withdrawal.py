from django.db import transaction
from django.utils import timezone

from accounts.models import User
from audit.models import AuditAction
from audit.services import record_audit_entry
from core.errors import ApplicationError
from documents.models import WITHDRAWAL_FIELDS, Revision, RevisionStatus
from documents.services.documents import propagate_document_change


@transaction.atomic
def withdraw_revision(*, revision: Revision, withdrawn_by: User, reason: str) -> None:
    """Remove a published revision from devices. Its files and acknowledgements are kept.

    Withdrawing it again changes nothing.
    """
    revision = Revision.objects.select_for_update(no_key=True).get(id=revision.id)
    if revision.withdrawn_at:
        return
    if not revision.is_published:
        raise ApplicationError("not_published", "Only a published revision can be withdrawn.")
    revision.status = RevisionStatus.WITHDRAWN
    revision.withdrawn_at = timezone.now()
    revision.withdrawn_by = withdrawn_by
    revision.withdrawal_reason = reason
    revision.save(update_fields=WITHDRAWAL_FIELDS)
    record_audit_entry(
        actor=withdrawn_by, action=AuditAction.WITHDRAWN, subject=str(revision), detail=reason
    )
    propagate_document_change(document=revision.document)
