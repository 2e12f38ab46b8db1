"""The ids of the content that is assigned to a user, one list for each content type."""

from uuid import UUID

from rest_framework import serializers

from accounts.models import User
from bulletins.selectors import list_assigned_bulletins
from core.api.serializers import CamelCaseSerializer
from documents.selectors import list_assigned_documents
from newsletters.selectors import list_assigned_newsletters
from training.selectors import list_assigned_courses


class AssignmentsSerializer(CamelCaseSerializer):
    document_ids = serializers.ListField(child=serializers.UUIDField())
    bulletin_ids = serializers.ListField(child=serializers.UUIDField())
    course_ids = serializers.ListField(child=serializers.UUIDField())
    newsletter_ids = serializers.ListField(child=serializers.UUIDField())


def list_assignments(*, user: User) -> dict[str, list[UUID]]:
    return {
        "document_ids": list(list_assigned_documents(user=user).values_list("id", flat=True)),
        "bulletin_ids": list(list_assigned_bulletins(user=user).values_list("id", flat=True)),
        "course_ids": list(list_assigned_courses(user=user).values_list("id", flat=True)),
        "newsletter_ids": list(list_assigned_newsletters(user=user).values_list("id", flat=True)),
    }
