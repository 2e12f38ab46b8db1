from django.urls import path

from changes.views import ChangeListCollectionView, ChangeListFileView

urlpatterns = [
    path("change-lists", ChangeListCollectionView.as_view()),
    path("revisions/<uuid:revision_id>/changes", ChangeListFileView.as_view()),
]
