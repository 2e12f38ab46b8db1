"""The dialogs at the top of an account's page."""

from django.http import HttpRequest

from accounts.admin.forms import EmailChangeForm, RolesForm
from accounts.admin.presentation import describe_roles
from accounts.models import User
from accounts.services import email_changes, passwords, second_factor
from accounts.services.roles import change_roles
from core.admin import ScopedModelAdmin
from core.admin.dialogs import dialog_action


class UserActionsAdmin(ScopedModelAdmin):
    actions_detail = ["change_roles", "change_email", "send_password_link", "reset_authenticator"]

    def has_password_link_permission(self, request: HttpRequest, object_id: str) -> bool:
        user = self.get_object(request, object_id)
        is_disabled = user is not None and not user.is_active
        return self.has_change_permission(request) and not is_disabled

    def has_email_permission(self, request: HttpRequest, object_id: str) -> bool:
        user = self.get_object(request, object_id)
        return self.has_change_permission(request) and bool(user and user.has_usable_password())

    def has_roles_permission(self, request: HttpRequest, object_id: str) -> bool:
        is_other_user = self.get_object(request, object_id) not in (None, request.user)
        return request.user.has_perm("accounts.manage_roles") and is_other_user

    def has_authenticator_permission(self, request: HttpRequest, object_id: str) -> bool:
        return self.has_roles_permission(request, object_id) and second_factor.has_authenticator(
            user=self.get_object_or_404(request, object_id)
        )

    @dialog_action(
        permission="roles",
        label="Roles",
        icon="badge",
        title="Console roles",
        text="An account with no role uses only the app.",
        form_class=RolesForm,
        submit_label="Save roles",
    )
    def change_roles(self, user: User, actor: User, *, roles: list[str]) -> str:
        change_roles(user=user, roles=roles, actor=actor)
        user.refresh_from_db()
        return f"Console roles of {user.name}: {describe_roles(user) or 'none'}."

    @dialog_action(
        permission="email",
        label="Change e-mail",
        icon="alternate_email",
        title="Change the e-mail address?",
        text="A link goes to the new address. The change takes effect when the account's owner "
        "opens it and enters their password.",
        form_class=EmailChangeForm,
        submit_label="Send link",
    )
    def change_email(self, user: User, actor: User, *, email: str) -> str:
        email_changes.request_email_change(user=user, email=email, actor=actor)
        if email == user.email:
            return f"The address stays {email}."
        return f"A confirmation link is on its way to {email}."

    @dialog_action(
        permission="password_link",
        label="Send password link",
        icon="mail",
        title="Send a password link?",
        text="It goes to the account's e-mail address and works once, for 7 days.",
        submit_label="Send link",
    )
    def send_password_link(self, user: User, actor: User) -> str:
        passwords.send_password_link(user=user, actor=actor)
        return f"A password link is on its way to {user.email}."

    @dialog_action(
        permission="authenticator",
        label="Reset authenticator",
        icon="lock_reset",
        title="Reset the authenticator?",
        text="Do this only when you are sure who is asking. They set up a new one after their "
        "password, and are told by e-mail.",
        submit_label="Reset now",
    )
    def reset_authenticator(self, user: User, actor: User) -> str:
        second_factor.reset_authenticator(user=user, actor=actor)
        return f"{user.name} sets up a new authenticator at their next sign-in."
