from django.urls import path

from accounts.views import AssignmentsView, DeviceStatusView, LoginView, LogoutView

urlpatterns = [
    path("auth/login", LoginView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("assignments", AssignmentsView.as_view()),
    path("device-status", DeviceStatusView.as_view()),
]
