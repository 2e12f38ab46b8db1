"""The console's pages for a course. Its preview is also the outline from which staff build it."""

from typing import Any

from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404
from unfold.decorators import action

from accounts.models import User
from core.admin import ScopedTabularInline
from core.admin.dialogs import dialog_action, redirect_from_dialog
from core.admin.inlines import OrderedPartInlineMixin
from core.admin.publications import PublicationAdmin
from core.admin.urls import get_preview_url
from core.models import PublicationStatus
from core.scoping import scope_to_organization
from training.admin.forms import SHORT_TEXT_WIDGETS, CopyForm, CourseForm
from training.admin.media import build_media_response
from training.models import Course, Lesson, MediaFile, SlideKind
from training.selectors import load_working_copy
from training.services import courses as services


class LessonInline(OrderedPartInlineMixin, ScopedTabularInline):
    model = Lesson
    fields = ["title", "position"]
    hide_title = True


@admin.register(Course)
class CourseAdmin(PublicationAdmin):
    navigation_section = "Training"
    navigation_icon = "school"

    list_display = ["format_title_link", "get_status", "due_date", "describe_audience"]
    empty_list_text = "A course has lessons and a quiz, which crew complete by a due date."
    form = CourseForm
    formfield_overrides = SHORT_TEXT_WIDGETS
    fieldsets = [
        (None, {"fields": ["title", "description", "due_date"]}),
        ("Quiz", {"fields": ["draw_count", "pass_mark"]}),
        (
            "Audience",
            {
                "fields": [("crew_roles", "crew_groups")],
                "description": "Once the course is published, a new audience applies as you save.",
            },
        ),
    ]
    inlines = [LessonInline]
    preview_template = "training/preview.html"

    @dialog_action(
        permission="publish",
        title="Publish this course?",
        text="Its audience receives it at their next sync. Everyone keeps their progress.",
        submit_label="Publish now",
    )
    def publish(self, course: Course, actor: User) -> str:
        services.publish_course(course=course, published_by=actor)
        return f"“{course}” is published."

    @dialog_action(
        permission="publish",
        title="Withdraw this course?",
        text="Devices remove it at their next sync. Attempts and completions are kept.",
        submit_label="Withdraw now",
    )
    def withdraw(self, course: Course, actor: User) -> str:
        services.withdraw_course(course=course, withdrawn_by=actor)
        return f"“{course}” is withdrawn."

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        if form.instance.published_at:
            services.propagate_course_change(course=form.instance)

    def get_preview_context(self, content: Course) -> dict[str, Any]:
        course = load_working_copy(content)
        is_withdrawn = course.status == PublicationStatus.WITHDRAWN
        return {
            "is_publishable": not is_withdrawn and services.has_unpublished_changes(course),
            "problems": services.list_publication_problems(course),
            "slide_kinds": SlideKind,
            "course_query": f"?course={course.id}",
        }

    def list_object_views(self) -> list[tuple[str, Any, str]]:
        return [
            *super().list_object_views(),
            ("copy/", self.copy, "copy"),
            ("media/<sha256:sha256>", self.show_media, "media"),
        ]

    def show_media(self, request: HttpRequest, object_id: str, sha256: str) -> HttpResponseBase:
        course = self.get_viewable_object(request, object_id)
        media_files = scope_to_organization(MediaFile.objects.all(), course.organization_id)
        media = get_object_or_404(media_files, sha256=sha256)
        return build_media_response(media, request.headers.get("Range", ""))

    @action(
        permissions=["add"],
        dialog={
            "title": "Copy for the next cycle",
            "description": "The copy is a draft with the same lessons, questions and audience. "
            "Everyone starts it from the beginning.",
            "form_class": CopyForm,
            "form_submit_text": "Create copy",
        },
    )
    def copy(self, request: HttpRequest, form: CopyForm, object_id: str) -> HttpResponse:
        copy = services.copy_course(
            course=self.get_viewable_object(request, object_id),
            title=form.cleaned_data["title"],
            due_date=form.cleaned_data["due_date"],
        )
        messages.success(request, f"“{copy}” is a new draft.")
        return redirect_from_dialog(get_preview_url(copy))
