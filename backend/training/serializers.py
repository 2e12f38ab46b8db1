from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from core.api.serializers import CamelCaseSerializer, FailFastListField
from training.models import Edition, Slide, SlideKind

MAX_ENTRY_COUNT = 500


class MediaPartSerializer(CamelCaseSerializer):
    sha256 = serializers.CharField()
    byte_count = serializers.IntegerField()


class MediaQuerySerializer(CamelCaseSerializer):
    part = serializers.IntegerField(min_value=0, help_text="An index of the file's `parts`.")


class MediaSerializer(MediaPartSerializer):
    parts = MediaPartSerializer(many=True)
    content_type = serializers.CharField(help_text="image/png, image/jpeg or video/mp4.")
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    duration_seconds = serializers.FloatField(allow_null=True)


class TextContentSerializer(CamelCaseSerializer):
    html = serializers.CharField()


class ImageContentSerializer(CamelCaseSerializer):
    media = MediaSerializer()
    caption = serializers.CharField()


class GalleryContentSerializer(CamelCaseSerializer):
    images = ImageContentSerializer(many=True)


class VideoContentSerializer(CamelCaseSerializer):
    """Exactly one of `media` and `url` is null."""

    media = MediaSerializer(allow_null=True)
    url = serializers.SerializerMethodField()
    caption = serializers.CharField()

    def get_url(self, slide: Slide) -> str | None:
        return slide.video_url or None


class CheckContentSerializer(CamelCaseSerializer):
    prompt = serializers.CharField()
    options = serializers.ListField(child=serializers.CharField())
    correct_index = serializers.IntegerField()
    explanation = serializers.CharField()


CONTENT_SERIALIZERS: dict[str, Any] = {
    SlideKind.TEXT: TextContentSerializer,
    SlideKind.IMAGE: ImageContentSerializer,
    SlideKind.GALLERY: GalleryContentSerializer,
    SlideKind.VIDEO: VideoContentSerializer,
    SlideKind.CHECK: CheckContentSerializer,
}


class SlideSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(SlideKind.choices)
    title = serializers.CharField()
    content = serializers.SerializerMethodField()

    @extend_schema_field(
        PolymorphicProxySerializer("SlideContent", list(CONTENT_SERIALIZERS.values()), None)
    )
    def get_content(self, slide: Slide) -> dict[str, Any]:
        return CONTENT_SERIALIZERS[slide.kind](slide).data


class LessonSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    slides = SlideSerializer(many=True)


class QuestionSerializer(CheckContentSerializer):
    id = serializers.UUIDField()


class QuizSerializer(CamelCaseSerializer):
    question_pool = QuestionSerializer(many=True, source="questions")
    draw_count = serializers.IntegerField()
    pass_mark = serializers.IntegerField()


class CourseContentSerializer(CamelCaseSerializer):
    """Turns the working copy of a Course into the `content` of an Edition."""

    title = serializers.CharField()
    description = serializers.CharField()
    due_date = serializers.DateField()
    lessons = LessonSerializer(many=True)
    quiz = QuizSerializer(source="*")


class CourseSerializer(CourseContentSerializer):
    """The current edition of a course."""

    id = serializers.UUIDField()
    edition_id = serializers.UUIDField()
    published_at = serializers.DateTimeField()
    media = MediaSerializer(many=True)

    def to_representation(self, edition: Edition) -> dict[str, Any]:
        media_files = sorted(edition.media_files.all(), key=lambda media: media.sha256)
        return {
            "id": str(edition.course_id),
            "editionId": str(edition.id),
            "publishedAt": self.fields["publishedAt"].to_representation(edition.published_at),
            "media": self.fields["media"].to_representation(media_files),
            **edition.content,
        }


class CompletedLessonSerializer(CamelCaseSerializer):
    lesson_id = serializers.UUIDField()
    completed_at = serializers.DateTimeField()


class AnswerSerializer(CamelCaseSerializer):
    question_id = serializers.UUIDField()
    option_index = serializers.IntegerField(
        min_value=0, allow_null=True, help_text="An index of the unshuffled options."
    )


class AttemptSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    edition_id = serializers.UUIDField(help_text="The edition that the questions were drawn from.")
    finished_at = serializers.DateTimeField()
    answers = FailFastListField(child=AnswerSerializer(), write_only=True)
    score = serializers.IntegerField(read_only=True)
    passed = serializers.BooleanField(read_only=True)


class CourseProgressUpdateSerializer(CamelCaseSerializer):
    course_id = serializers.UUIDField()
    edition_id = serializers.UUIDField(help_text="The edition that the device holds.")
    lessons = FailFastListField(
        child=CompletedLessonSerializer(), default=list, max_length=MAX_ENTRY_COUNT
    )
    attempts = FailFastListField(
        child=AttemptSerializer(), default=list, max_length=MAX_ENTRY_COUNT
    )


class CourseProgressSerializer(CamelCaseSerializer):
    course_id = serializers.UUIDField()
    completed_lesson_ids = serializers.ListField(child=serializers.UUIDField())
    last_score = serializers.IntegerField(allow_null=True)
    best_score = serializers.IntegerField(allow_null=True)
    passed = serializers.BooleanField()
    completed_at = serializers.DateTimeField(allow_null=True)
    attempts = AttemptSerializer(many=True)
