"""Courses, and what crew have done in them.

Staff edit a course's lessons, slides and questions. Crew receive only an Edition: an immutable
copy that each publication makes. Progress refers to an edition, so no edit can invalidate it.
"""

from typing import Any, ClassVar
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator, URLValidator
from django.db import models
from django.utils import timezone

from core.models import APPEND_ONLY, OrderedPart, OrganizationModel, PublicationModel, UuidModel
from core.rich_text import RichTextField


class SlideKind(models.TextChoices):
    TEXT = "text"
    IMAGE = "image"
    GALLERY = "gallery"
    VIDEO = "video"
    CHECK = "check", "Knowledge check"


class MediaFile(OrganizationModel):
    """An image or video. An organization stores each content once, and never replaces it."""

    sha256 = models.CharField(max_length=64)
    # Consecutive slices, as {sha256, byte_count, key}. A device verifies and resumes by slice.
    parts = models.JSONField()
    content_type = models.CharField(max_length=20)
    byte_count = models.PositiveBigIntegerField()
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    duration_seconds = models.FloatField(null=True)

    class Meta:
        default_permissions = []
        constraints = [
            models.UniqueConstraint(fields=["organization", "sha256"], name="unique_media_file"),
        ]

    def __str__(self) -> str:
        return self.sha256


class Course(PublicationModel):
    description = models.TextField(max_length=1000, blank=True)
    due_date = models.DateField()
    draw_count = models.PositiveSmallIntegerField(
        "questions in the quiz",
        default=5,
        validators=[MinValueValidator(1), MaxValueValidator(100)],
        help_text="Each attempt draws this many at random from the question pool.",
    )
    pass_mark = models.PositiveSmallIntegerField(
        default=80,
        validators=[MinValueValidator(1), MaxValueValidator(100)],
        help_text="The lowest passing score, in percent.",
    )
    current_edition = models.OneToOneField(
        "Edition", on_delete=models.PROTECT, null=True, editable=False, related_name="+"
    )

    class Meta:
        ordering = ["-due_date", "-created_at", "id"]
        permissions = [("publish_course", "Can publish and withdraw course")]


class Lesson(OrderedPart):
    organization_lookup: ClassVar[str] = "course__organization"

    course = models.ForeignKey(Course, on_delete=models.CASCADE, related_name="lessons")
    title = models.CharField(max_length=120)

    def __str__(self) -> str:
        return self.title


class MultipleChoice(models.Model):
    prompt = models.CharField("question", max_length=500)
    options = ArrayField(models.CharField(max_length=300), default=list)
    correct_index = models.PositiveSmallIntegerField(default=0)
    explanation = models.TextField(
        max_length=1000, blank=True, help_text="Crew see it after they have answered."
    )

    class Meta:
        abstract = True


class Slide(OrderedPart, MultipleChoice):
    """Its `kind` decides which fields are in use. The others stay empty."""

    organization_lookup: ClassVar[str] = "lesson__course__organization"

    lesson = models.ForeignKey(Lesson, on_delete=models.CASCADE, related_name="slides")
    kind = models.CharField(max_length=10, choices=SlideKind.choices)
    title = models.CharField(max_length=120, blank=True)
    html = RichTextField("text", max_length=20_000)
    media = models.ForeignKey(MediaFile, on_delete=models.PROTECT, null=True, related_name="+")
    caption = models.CharField(max_length=300, blank=True)
    video_url = models.CharField(
        "player link",
        max_length=1000,
        blank=True,
        validators=[URLValidator(schemes=["https"], message="Enter a link that starts https://.")],
        help_text="Instead of a file: a link to your own player. It plays only with a connection.",
    )

    def __str__(self) -> str:
        return self.title or self.prompt or self.caption or self.get_kind_display()

    @property
    def course(self) -> Course:
        return self.lesson.course


class GalleryImage(OrderedPart):
    organization_lookup: ClassVar[str] = "slide__lesson__course__organization"

    slide = models.ForeignKey(Slide, on_delete=models.CASCADE, related_name="images")
    media = models.ForeignKey(MediaFile, on_delete=models.PROTECT, related_name="+")
    caption = models.CharField(max_length=300)

    class Meta(OrderedPart.Meta):
        verbose_name = "image"

    def __str__(self) -> str:
        return self.caption

    @property
    def course(self) -> Course:
        return self.slide.course


class Question(OrderedPart, MultipleChoice):
    organization_lookup: ClassVar[str] = "course__organization"

    course = models.ForeignKey(Course, on_delete=models.CASCADE, related_name="questions")

    def __str__(self) -> str:
        return self.prompt


class Edition(UuidModel):
    """A course as it was published. `content` is the JSON of CourseContentSerializer."""

    organization_lookup: ClassVar[str] = "course__organization"

    course = models.ForeignKey(Course, on_delete=models.PROTECT, related_name="editions")
    number = models.PositiveIntegerField()
    # These two repeat `content`, for queries of the compliance record.
    title = models.CharField(max_length=120)
    due_date = models.DateField()
    content = models.JSONField()
    content_hash = models.CharField(max_length=64)
    media_files = models.ManyToManyField(MediaFile, related_name="editions")
    published_at = models.DateTimeField(default=timezone.now)
    published_by = models.ForeignKey("accounts.User", on_delete=models.PROTECT, related_name="+")

    class Meta:
        default_permissions = []
        constraints = [models.UniqueConstraint(fields=["course", "number"], name="unique_edition")]
        triggers = [APPEND_ONLY]

    def __str__(self) -> str:
        return f"{self.title}, edition {self.number}"

    @property
    def lesson_ids(self) -> list[UUID]:
        return [UUID(lesson["id"]) for lesson in self.content["lessons"]]

    @property
    def quiz(self) -> dict[str, Any]:
        return self.content["quiz"]


class ProgressEntry(models.Model):
    """A part of the compliance record. PostgreSQL refuses every update and deletion."""

    organization_lookup: ClassVar[str] = "user__organization"

    user = models.ForeignKey("accounts.User", on_delete=models.PROTECT, related_name="+")
    course = models.ForeignKey(Course, on_delete=models.PROTECT, related_name="+")
    received_at = models.DateTimeField("received", default=timezone.now)

    class Meta:
        abstract = True
        default_permissions = []
        triggers = [APPEND_ONLY]


class LessonCompletion(ProgressEntry):
    lesson_id = models.UUIDField()  # No foreign key, because staff can delete the lesson.
    completed_at = models.DateTimeField("time on device")

    class Meta(ProgressEntry.Meta):
        constraints = [
            models.UniqueConstraint(fields=["user", "lesson_id"], name="unique_lesson_completion"),
        ]

    def __str__(self) -> str:
        return f"Completion of lesson {self.lesson_id}"


class QuizAttempt(UuidModel, ProgressEntry):
    edition = models.ForeignKey(Edition, on_delete=models.PROTECT, related_name="+")
    answers = models.JSONField()  # The chosen option's index, or null, by question id.
    score = models.PositiveSmallIntegerField()
    passed = models.BooleanField()
    finished_at = models.DateTimeField("time on device")

    class Meta(ProgressEntry.Meta):
        default_permissions = ["view"]

    def __str__(self) -> str:
        return f"Quiz attempt {self.id}"
