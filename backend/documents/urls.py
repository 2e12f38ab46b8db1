from django.urls import path

from documents.views import DocumentListView, ManifestView, PageImageView, TextIndexView

urlpatterns = [
    path("documents", DocumentListView.as_view()),
    path("revisions/<uuid:revision_id>/file", ManifestView.as_view()),
    path("revisions/<uuid:revision_id>/text-index", TextIndexView.as_view()),
    path("revisions/<uuid:revision_id>/pages/<sha256:sha256>", PageImageView.as_view()),
]
