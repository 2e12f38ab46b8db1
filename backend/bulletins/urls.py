from django.urls import path

from bulletins.views import BulletinsView, ProgressCollectionView, ProgressView

urlpatterns = [
    path("bulletins", BulletinsView.as_view()),
    path("bulletins/<uuid:bulletin_id>/progress", ProgressView.as_view()),
    path("bulletin-progress", ProgressCollectionView.as_view()),
]
