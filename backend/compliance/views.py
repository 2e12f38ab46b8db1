from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from compliance.models import Acknowledgement
from compliance.selectors import list_acknowledgements
from compliance.serializers import AcknowledgementSerializer
from compliance.services import acknowledge_target
from core.api.views import CollectionView
from core.row_hashes import RowHashes, hash_fields


class AcknowledgementsView(CollectionView):
    """The user's acknowledgements."""

    item_serializer_class = AcknowledgementSerializer

    def list_items(self, user: User) -> QuerySet[Acknowledgement]:
        return list_acknowledgements(user=user)

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        return [hash_fields(list_acknowledgements(user=user), "id")]  # They are append-only.

    @extend_schema(
        request=AcknowledgementSerializer,
        responses={200: AcknowledgementSerializer, 201: AcknowledgementSerializer},
    )
    def post(self, request: Request) -> Response:
        """Record an acknowledgement. A duplicate for the same target returns the first, with 200.

        Errors: 400 `checklist_incomplete`, 400 `acknowledgement_not_required`, 404 `not_found`.
        """
        body = self.validate_body(AcknowledgementSerializer)
        acknowledgement, is_new = acknowledge_target(user=self.user, **body)
        data = AcknowledgementSerializer(acknowledgement).data
        return Response(data, status=201 if is_new else 200)
