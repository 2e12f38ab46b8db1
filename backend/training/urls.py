from django.urls import path

from training.views import CourseProgressView, CoursesView, MediaView

urlpatterns = [
    path("courses", CoursesView.as_view()),
    path("courses/<uuid:course_id>/media/<sha256:sha256>", MediaView.as_view()),
    path("progress", CourseProgressView.as_view()),
]
