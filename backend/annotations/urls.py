from django.urls import path

from annotations.views import AnnotationsView, AnnotationView, TabsView, TabView

urlpatterns = [
    path("annotations", AnnotationsView.as_view()),
    path("annotations/<uuid:item_id>", AnnotationView.as_view()),
    path("tabs", TabsView.as_view()),
    path("tabs/<uuid:item_id>", TabView.as_view()),
]
