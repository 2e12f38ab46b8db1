"""The ids of the content that is assigned to a user, one list for each content type."""

from uuid import UUID

from accounts.models import User
from bulletins.selectors import list_assigned_bulletins
from documents.selectors import list_assigned_documents
from newsletters.selectors import list_assigned_newsletters
from training.selectors import list_assigned_courses


def list_assignments(*, user: User) -> dict[str, list[UUID]]:
    return {
        "document_ids": list(list_assigned_documents(user=user).values_list("id", flat=True)),
        "bulletin_ids": list(list_assigned_bulletins(user=user).values_list("id", flat=True)),
        "course_ids": list(list_assigned_courses(user=user).values_list("id", flat=True)),
        "newsletter_ids": list(list_assigned_newsletters(user=user).values_list("id", flat=True)),
    }
