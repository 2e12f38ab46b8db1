from django.urls import path

from reports.desktop import views
from reports.desktop.editor import DraftEditorView

app_name = "drafts"

urlpatterns = [
    path("", views.DraftListView.as_view(), name="list"),
    path("sign-in/", views.SignInView.as_view(), name="sign-in"),
    path("sign-out/", views.SignOutView.as_view(), name="sign-out"),
    path("new/", views.NewDraftView.as_view(), name="new"),
    path("<uuid:report_id>/", DraftEditorView.as_view(), name="edit"),
    path("<uuid:report_id>/delete/", views.DeleteDraftView.as_view(), name="delete"),
    path("<uuid:report_id>/photos/<uuid:key>/", views.DraftPhotoView.as_view(), name="photo"),
]
