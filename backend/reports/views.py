from uuid import UUID

from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from core.api.serializers import convert_to_camel_case
from core.api.views import CollectionView, DeviceView
from core.files import stream_stored_file
from core.row_hashes import RowHashes, hash_fields, hash_rows
from reports.errors import ReportConflictError
from reports.models import CONTENT_FIELDS, Attachment, IdentityReveal, Message, Report, UpdateSource
from reports.selectors import get_photo_or_404, list_own_reports
from reports.serializers import (
    AttachmentUploadSerializer,
    BaseVersionSerializer,
    ReportConflictSerializer,
    ReportMessageSerializer,
    ReportSaveSerializer,
    ReportSerializer,
    SavedReportSerializer,
)
from reports.services.attachments import add_attachment, remove_attachment
from reports.services.drafts import delete_draft, save_report
from reports.services.messages import send_reporter_message

CONFLICT_RESPONSE = {409: ReportConflictSerializer}


class ReportsView(CollectionView):
    """The user's reports with their photos, thread and reveal log, and tombstones of drafts."""

    item_serializer_class = ReportSerializer

    def list_items(self, user: User) -> QuerySet[Report]:
        reports = list_own_reports(user=user)
        return reports.prefetch_related("attachments", "messages", "identity_reveals")

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        # A message and a reveal never change, and a photo only loses its file.
        return [
            hash_rows(list_own_reports(user=user)),
            hash_fields(Message.objects.filter(report__reporter=user), "id"),
            hash_fields(IdentityReveal.objects.filter(report__reporter=user), "id"),
            hash_fields(Attachment.objects.filter(report__reporter=user), "id", "file_name"),
        ]


class ReportWriteView(DeviceView):
    def handle_exception(self, exception: Exception) -> Response:
        """Add the current report to a conflict, and name invalid fields as the JSON does."""
        if isinstance(exception, ReportConflictError):
            return Response(ReportConflictSerializer(exception).data, status=exception.status_code)
        if isinstance(exception, ValidationError):
            exception = ValidationError(
                {
                    convert_to_camel_case(name): errors
                    for name, errors in exception.error_dict.items()
                }
            )
        return super().handle_exception(exception)


class ReportView(ReportWriteView):
    @extend_schema(
        request=ReportSaveSerializer, responses={200: SavedReportSerializer, **CONFLICT_RESPONSE}
    )
    def put(self, request: Request, report_id: UUID) -> Response:
        """Save a draft, or save and submit it. A replayed `mutationId` changes nothing.

        Conflicts: `version_conflict`, `report_submitted`, `report_deleted`.
        """
        body = self.validate_body(ReportSaveSerializer)
        report, saved_version = save_report(
            user=self.user,
            report_id=report_id,
            mutation_id=body["mutation_id"],
            base_version=body["base_version"],
            content={name: body[name] for name in CONTENT_FIELDS},
            source=UpdateSource.MOBILE,
            submitted_at=body["submitted_at"],
        )
        context = {"saved_version": saved_version}
        return Response(SavedReportSerializer(report, context=context).data)

    @extend_schema(parameters=[BaseVersionSerializer], responses={204: None, **CONFLICT_RESPONSE})
    def delete(self, request: Request, report_id: UUID) -> Response:
        """Replace a draft with a tombstone. Conflicts: `version_conflict`, `report_submitted`."""
        query = self.validate_query(BaseVersionSerializer)
        delete_draft(user=self.user, report_id=report_id, source=UpdateSource.MOBILE, **query)
        return Response(status=204)


class AttachmentsView(ReportWriteView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        request=AttachmentUploadSerializer,
        responses={
            200: AttachmentUploadSerializer,
            201: AttachmentUploadSerializer,
            **CONFLICT_RESPONSE,
        },
    )
    def post(self, request: Request, report_id: UUID) -> Response:
        """Add a photo to a draft. A known `key` answers 200 and changes nothing.

        Errors: 400 `too_many_photos`, `photo_too_large`, `unsupported_photo`.
        Conflicts: `report_submitted`, `report_deleted`.
        """
        body = self.validate_body(AttachmentUploadSerializer)
        is_new = add_attachment(
            user=self.user, report_id=report_id, key=body["key"], upload=body["file"]
        )
        return Response(AttachmentUploadSerializer(body).data, status=201 if is_new else 200)


class AttachmentView(ReportWriteView):
    @extend_schema(responses={(200, "image/jpeg"): bytes})
    def get(self, request: Request, report_id: UUID, key: UUID) -> StreamingHttpResponse:
        """The stored photo: upright, scaled down and without metadata."""
        reports = list_own_reports(user=self.user)
        photo = get_photo_or_404(reports=reports, report_id=report_id, key=key)
        return stream_stored_file(photo.file_name, content_type="image/jpeg")

    @extend_schema(responses={204: None, **CONFLICT_RESPONSE})
    def delete(self, request: Request, report_id: UUID, key: UUID) -> Response:
        """Remove a photo from a draft, for good. Conflict: `report_submitted`."""
        remove_attachment(user=self.user, report_id=report_id, key=key)
        return Response(status=204)


class MessagesView(ReportWriteView):
    @extend_schema(
        request=ReportMessageSerializer,
        responses={200: ReportMessageSerializer, 201: ReportMessageSerializer, **CONFLICT_RESPONSE},
    )
    def post(self, request: Request, report_id: UUID) -> Response:
        """Reply to the Safety Department. A known `id` answers 200, also after closure.

        Conflicts: `report_closed`, `report_not_submitted`.
        """
        body = self.validate_body(ReportMessageSerializer)
        message, is_new = send_reporter_message(
            user=self.user,
            report_id=report_id,
            message_id=body["id"],
            body=body["body"],
            sent_at=body["sent_at"],
        )
        return Response(ReportMessageSerializer(message).data, status=201 if is_new else 200)
