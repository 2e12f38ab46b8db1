"""The pages of one lesson, slide or question. They open from a course's outline."""

from typing import Any

from django.contrib import admin
from django.db.models import Max
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.loader import render_to_string
from unfold.decorators import display

from core.admin import ScopedModelAdmin, ScopedStackedInline, ScopedTabularInline
from core.admin.inlines import OrderedPartInlineMixin
from core.admin.urls import get_preview_url
from training.admin.forms import SHORT_TEXT_WIDGETS, SLIDE_FORMS, ImageForm, QuestionForm
from training.models import Course, GalleryImage, Lesson, Question, Slide, SlideKind

MAX_GALLERY_IMAGE_COUNT = 30


class CoursePartAdmin(ScopedModelAdmin):
    """Whoever may edit a course may edit its parts. The add page's URL names the parent."""

    parent_field_name = "course"
    change_form_before_template = "training/course_link.html"
    formfield_overrides = SHORT_TEXT_WIDGETS

    class Media:
        css = {"all": ["training/console.css"]}

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        course_admin = self.admin_site.get_model_admin(Course)
        return course_admin.has_change_permission(request, obj.course if obj else None)

    has_add_permission = has_change_permission
    has_delete_permission = has_change_permission
    has_view_permission = has_change_permission

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return redirect("admin:training_course_changelist")

    def get_parent(self, request: HttpRequest) -> Any:
        parent_model: Any = self.opts.get_field(self.parent_field_name).related_model
        parent_admin = self.admin_site.get_model_admin(parent_model)
        parent = parent_admin.get_object(request, request.GET.get(self.parent_field_name, ""))
        if parent is None or not parent_admin.has_change_permission(request, parent):
            raise Http404
        return parent

    def save_form(self, request: HttpRequest, form: Any, change: bool) -> Any:
        if not change:
            parent = self.get_parent(request)
            siblings = self.model.objects.filter(**{self.parent_field_name: parent})
            last_position = siblings.aggregate(last=Max("position", default=-1))["last"]
            setattr(form.instance, self.parent_field_name, parent)
            form.instance.position = last_position + 1
        return super().save_form(request, form, change)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        owner = context["original"] or self.get_parent(request)
        context["course"] = owner if isinstance(owner, Course) else owner.course
        return super().render_change_form(request, context, *args, **kwargs)

    def response_post_save_add(self, request: HttpRequest, obj: Any) -> HttpResponse:
        return redirect(get_preview_url(obj.course))

    response_post_save_change = response_post_save_add

    def delete_view(self, request: HttpRequest, object_id: str, extra_context: Any = None) -> Any:
        course = self.get_object_or_404(request, object_id).course
        response = super().delete_view(request, object_id, extra_context)
        return redirect(get_preview_url(course)) if response.status_code == 302 else response


class SlideInline(OrderedPartInlineMixin, ScopedTabularInline):
    """Reorders and deletes slides. The outline adds them, because each kind has its own form."""

    model = Slide
    fields = ["get_name", "kind", "position"]
    readonly_fields = ["get_name", "kind"]
    hide_title = True
    max_num = 0

    @display(description="Slide")
    def get_name(self, slide: Slide) -> str:
        return str(slide)


@admin.register(Lesson)
class LessonAdmin(CoursePartAdmin):
    fields = ["title"]

    def get_inlines(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        return [SlideInline] if obj and not obj._state.adding else []


@display(description="Current file")
def show_current_media(part: Slide | GalleryImage) -> str:
    if part.media_id is None:
        return "None yet"
    return render_to_string("training/media.html", {"part": part, "course": part.course})


class GalleryImageInline(OrderedPartInlineMixin, ScopedStackedInline):
    model = GalleryImage
    form = ImageForm
    fields = ["show_media", "file", "caption", "position"]
    readonly_fields = ["show_media"]
    min_num = 1
    max_num = MAX_GALLERY_IMAGE_COUNT

    show_media = staticmethod(show_current_media)


@admin.register(Slide)
class SlideAdmin(CoursePartAdmin):
    parent_field_name = "lesson"
    readonly_fields = ["show_media"]

    show_media = staticmethod(show_current_media)

    def get_kind(self, request: HttpRequest, slide: Slide | None) -> str:
        kind = slide.kind if slide and slide.kind else request.GET.get("kind", "")
        if kind not in SLIDE_FORMS:
            raise Http404
        return kind

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        fields = SLIDE_FORMS[self.get_kind(request, obj)].Meta.fields
        return [*fields, "show_media"] if obj and obj.media_id else fields

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        kwargs["form"] = SLIDE_FORMS[self.get_kind(request, obj)]
        return super().get_form(request, obj, change, **kwargs)

    def get_inlines(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        return [GalleryImageInline] if self.get_kind(request, obj) == SlideKind.GALLERY else []

    def save_form(self, request: HttpRequest, form: Any, change: bool) -> Any:
        form.instance.kind = self.get_kind(request, form.instance)
        return super().save_form(request, form, change)


@admin.register(Question)
class QuestionAdmin(CoursePartAdmin):
    form = QuestionForm
    fields = [*QuestionForm.Meta.fields]
