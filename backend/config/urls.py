from django.contrib import admin
from django.urls import include, path, re_path
from django.views.generic import RedirectView

from accounts.pages.recovery import ChangePasswordView
from core.api.views import UnknownPathView

admin.site.index_title = "Home"

api_patterns = [
    path("", include("accounts.urls")),
    path("", include("documents.urls")),
    path("", include("changes.urls")),
    path("", include("annotations.urls")),
    path("", include("bulletins.urls")),
    path("", include("newsletters.urls")),
    path("", include("training.urls")),
    path("", include("compliance.urls")),
    path("", include("notifications.urls")),
    path("", include("reports.urls")),
]

urlpatterns = [
    path("", RedirectView.as_view(pattern_name="admin:index")),
    path("account/", include("accounts.pages.urls")),
    path("drafts/", include("reports.desktop.urls")),
    path("console/password_change/", ChangePasswordView.as_view()),
    path("console/", admin.site.urls),
    path("api/v1/", include(api_patterns)),
    re_path(r"^api/", UnknownPathView.as_view()),
]

handler500 = "core.api.views.handle_server_error"
