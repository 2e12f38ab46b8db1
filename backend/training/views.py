from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404, StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from compliance.selectors import list_course_completions
from core.api.views import CollectionView, DeviceView, SharedCollectionView
from core.files import stream_stored_file
from core.row_hashes import RowHashes, hash_fields
from training import selectors
from training.models import Edition, LessonCompletion, QuizAttempt
from training.selectors import CourseProgress
from training.serializers import (
    CourseProgressSerializer,
    CourseProgressUpdateSerializer,
    CourseSerializer,
    MediaQuerySerializer,
)
from training.services.progress import record_progress


class CoursesView(SharedCollectionView):
    """The courses assigned to the user, by due date. A withdrawn one is absent."""

    item_serializer_class = CourseSerializer

    def list_items(self, user: User) -> QuerySet[Edition]:
        return selectors.list_assigned_editions(user=user).prefetch_related("media_files")

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        # An edition is immutable.
        return [hash_fields(selectors.list_assigned_courses(user=user), "current_edition")]


class MediaView(DeviceView):
    @extend_schema(
        parameters=[MediaQuerySerializer],
        responses={(200, "application/octet-stream"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, course_id: UUID, sha256: str) -> StreamingHttpResponse:
        """Return one part of an image or video of a course that is assigned to the user."""
        query = self.validate_query(MediaQuerySerializer)
        part_index = query["part"]
        media = selectors.find_assigned_media(user=self.user, course_id=course_id, sha256=sha256)
        if media is None or part_index >= len(media.parts):
            raise Http404
        key = media.parts[part_index]["key"]
        return stream_stored_file(key, content_type="application/octet-stream")


class CourseProgressView(CollectionView):
    """The user's progress in each course that they have started."""

    item_serializer_class = CourseProgressSerializer

    def list_items(self, user: User) -> list[CourseProgress]:
        return list(selectors.get_progress_by_course(user=user).values())

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        # These tables are append-only.
        return [
            hash_fields(LessonCompletion.objects.filter(user=user), "id"),
            hash_fields(QuizAttempt.objects.filter(user=user), "id"),
            hash_fields(list_course_completions().filter(user=user), "id"),
        ]

    @extend_schema(request=CourseProgressUpdateSerializer, responses=CourseProgressSerializer)
    def post(self, request: Request) -> Response:
        """Add completed lessons and quiz attempts. The server scores each attempt itself.

        Errors: 400 `invalid_attempt`, 400 `duplicate_id`, 404 `not_found`.
        """
        body = self.validate_body(CourseProgressUpdateSerializer)
        record_progress(user=self.user, **body)
        progress = selectors.get_progress_by_course(user=self.user).get(body["course_id"])
        return Response(
            CourseProgressSerializer(progress or CourseProgress(body["course_id"])).data
        )
