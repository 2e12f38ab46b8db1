"""The forms of a course, of a question, and of each kind of slide."""

from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db.models import TextField
from unfold.forms import BaseDialogForm
from unfold.widgets import (
    UnfoldAdminFileFieldWidget,
    UnfoldAdminTextareaWidget,
    UnfoldAdminTextInputWidget,
)

from core.errors import ApplicationError
from training.admin.answers import Answers, AnswersField
from training.models import SlideKind
from training.services.courses import describe_small_pool
from training.services.media import PreparedMedia, prepare_image, prepare_video, store_media

SHORT_TEXT_WIDGETS: Any = {TextField: {"widget": UnfoldAdminTextareaWidget({"rows": 3})}}


class CourseForm(forms.ModelForm[Any]):
    def clean_draw_count(self) -> int:
        """Leave an empty pool to the check at publication, since staff fill it afterwards."""
        draw_count = self.cleaned_data["draw_count"]
        pool_size = 0 if self.instance._state.adding else self.instance.questions.count()
        if "draw_count" in self.changed_data and 0 < pool_size < draw_count:
            raise ValidationError(describe_small_pool(draw_count=draw_count, pool_size=pool_size))
        return draw_count


class CopyForm(BaseDialogForm):
    title = forms.CharField(max_length=120, widget=UnfoldAdminTextInputWidget)
    due_date = forms.DateField(widget=UnfoldAdminTextInputWidget({"type": "date"}))


class QuestionForm(forms.ModelForm[Any]):
    answers = AnswersField(help_text="Two to six answers. The quiz shuffles them.")

    class Meta:
        fields = ["prompt", "answers", "explanation"]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.options:
            self.initial["answers"] = Answers(self.instance.options, self.instance.correct_index)

    def save(self, commit: bool = True) -> Any:
        self.instance.options, self.instance.correct_index = self.cleaned_data["answers"]
        return super().save(commit)


class CheckSlideForm(QuestionForm):
    answers = AnswersField(help_text="Two to six answers. A knowledge check is not scored.")


class TextSlideForm(forms.ModelForm[Any]):
    class Meta:
        fields = ["title", "html"]


class GallerySlideForm(forms.ModelForm[Any]):
    class Meta:
        fields = ["title"]


class MediaForm(forms.ModelForm[Any]):
    """Stores its `file` field as the instance's `media`. Without a file, the media is kept."""

    prepare_media = staticmethod(prepare_image)

    def clean_file(self) -> PreparedMedia | None:
        upload = self.cleaned_data["file"]
        try:
            return self.prepare_media(upload) if upload else None
        except ApplicationError as error:
            raise ValidationError(error.message, code=error.code) from error

    def save(self, commit: bool = True) -> Any:
        if media := self.cleaned_data["file"]:
            organization_id = self.instance.course.organization_id
            self.instance.media = store_media(organization_id=organization_id, media=media)
        return super().save(commit)


class ImageForm(MediaForm):
    file = forms.FileField(
        label="Image",
        widget=UnfoldAdminFileFieldWidget({"accept": "image/*"}),
        help_text="JPEG, PNG, HEIC or WebP, up to 25 MB.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["file"].required = self.instance.media_id is None
        self.fields["caption"].required = True
        self.fields["caption"].help_text = "Say what the image shows. Screen readers read it out."


class ImageSlideForm(ImageForm):
    class Meta:
        fields = ["title", "file", "caption"]


class VideoSlideForm(MediaForm):
    file = forms.FileField(
        label="Video file",
        required=False,
        widget=UnfoldAdminFileFieldWidget({"accept": "video/*"}),
        help_text="MP4 with H.264 video and AAC sound, up to 1080p and 500 MB. It plays offline.",
    )
    prepare_media = staticmethod(prepare_video)

    class Meta:
        fields = ["title", "file", "video_url", "caption"]

    def clean(self) -> None:
        super().clean()
        if self.has_error("file") or self.has_error("video_url"):
            return
        upload, url = self.cleaned_data["file"], self.cleaned_data["video_url"]
        if upload and url:
            self.add_error("video_url", "Use a video file or a link, not both.")
        elif url:
            self.instance.media = None
        elif not upload and not self.instance.media_id:
            self.add_error("file", "Choose a video file, or enter a link.")


SLIDE_FORMS: dict[str, Any] = {
    SlideKind.TEXT: TextSlideForm,
    SlideKind.IMAGE: ImageSlideForm,
    SlideKind.GALLERY: GallerySlideForm,
    SlideKind.VIDEO: VideoSlideForm,
    SlideKind.CHECK: CheckSlideForm,
}
