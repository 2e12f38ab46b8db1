import io
from datetime import date

import av
import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from accounts.tests.factories import AudienceFactory, UserFactory
from training.models import Course, SlideKind
from training.services.courses import publish_course
from training.services.media import prepare_image, store_media

CORRECT_INDEX = 1
WRONG_INDEX = 0


class CourseFactory(AudienceFactory):
    """A draft with two lessons of one text slide, and a quiz that draws 5 of 10 questions."""

    class Meta:
        model = Course

    title = factory.Sequence(lambda index: f"Course {index}")
    due_date = date(2027, 3, 31)
    draw_count = 5
    pass_mark = 80

    @factory.post_generation
    def lesson_count(self, create, count):
        for _ in range(2 if count is None else count):
            add_lesson(self)

    @factory.post_generation
    def pool_size(self, create, size):
        for position in range(10 if size is None else size):
            self.questions.create(
                position=position,
                prompt=f"Question {position}",
                options=["Wrong", "Right", "Also wrong"],
                correct_index=CORRECT_INDEX,
            )


def add_lesson(course):
    position = course.lessons.count()
    lesson = course.lessons.create(position=position, title=f"Lesson {position}")
    lesson.slides.create(kind=SlideKind.TEXT, html="<p>Text</p>")
    return lesson


def add_image_slide(course):
    media = prepare_image(build_image_upload())
    return course.lessons.first().slides.create(
        position=1,
        kind=SlideKind.IMAGE,
        caption="A wing",
        media=store_media(organization_id=course.organization_id, media=media),
    )


def publish_edition(course):
    """Publish through the service, as a disabled account that is in no audience."""
    publisher = UserFactory(organization=course.organization, is_active=False)
    return publish_course(course=course, published_by=publisher).current_edition


def build_image_upload(color="blue"):
    output = io.BytesIO()
    Image.new("RGB", (40, 30), color).save(output, "PNG")
    return SimpleUploadedFile("diagram.png", output.getvalue())


def encode_video(
    *,
    codec="h264",
    container_format="mp4",
    pixel_format="yuv420p",
    size=(64, 48),
    frame_rate=10,
    audio_codec=None,
):
    """Return the bytes of a video of five frames."""
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        video = container.add_stream(codec, frame_rate)
        video.cctx.width, video.cctx.height = size
        video.cctx.pix_fmt = pixel_format
        if audio_codec:
            audio = container.add_stream(audio_codec, 48_000)
            samples = av.AudioFrame("fltp", "stereo", 4800)
            samples.planes[0].update(bytes(samples.planes[0].buffer_size))
            samples.planes[1].update(bytes(samples.planes[1].buffer_size))
            samples.sample_rate = 48_000
            container.mux([*audio.encode(samples), *audio.encode()])
        for _ in range(5):
            container.mux(video.encode(av.VideoFrame.from_image(Image.new("RGB", size))))
        container.mux(video.encode())
    return output.getvalue()
