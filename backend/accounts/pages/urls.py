from django.urls import path

from accounts.pages import recovery
from accounts.pages.second_factor import SecondFactorView

urlpatterns = [
    path("password/forgot/", recovery.ForgotPasswordView.as_view(), name="forgot-password"),
    path("password/sent/", recovery.PasswordLinkSentView.as_view(), name="password-link-sent"),
    path("password/done/", recovery.PasswordSetView.as_view(), name="password-set"),
    path("password/<uidb64>/<token>/", recovery.SetPasswordView.as_view(), name="set-password"),
    path("email/done/", recovery.EmailChangedView.as_view(), name="email-changed"),
    path("email/<token>/", recovery.ConfirmEmailView.as_view(), name="confirm-email"),
    path("second-factor/", SecondFactorView.as_view(), name="second-factor"),
]
