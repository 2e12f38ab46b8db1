from django.urls import path

from compliance.views import AcknowledgementsView

urlpatterns = [
    path("acks", AcknowledgementsView.as_view()),
]
