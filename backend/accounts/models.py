"""Organizations, their crew, and the devices that the crew signed in on."""

import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.core.validators import RegexValidator
from django.db import models
from django.db.models.functions import Upper
from django.utils import timezone
from rest_framework.authtoken.models import Token

from accounts.roles import Role
from core.models import CrewRole, OrganizationModel, UuidModel


class Organization(UuidModel):
    organization_lookup: ClassVar[str] = "pk"

    name = models.CharField(max_length=100)
    code = models.CharField(
        max_length=20,
        validators=[RegexValidator(r"\A[A-Za-z0-9-]+\Z", "Use letters, digits and hyphens only.")],
        help_text="Crew type this when they sign in.",
    )
    duty_phone = models.CharField(
        max_length=30,
        blank=True,
        validators=[RegexValidator(r"\A\+?[0-9(][0-9 ()-]{2,}\Z", "Enter a phone number.")],
        help_text="The app shows it while an emergency report is waiting to be sent.",
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Upper("code"),
                name="unique_organization_code",
                violation_error_message="An organization with this code already exists.",
            ),
        ]

    def __str__(self) -> str:
        return self.name


class CrewGroup(OrganizationModel):
    """A fleet or base that narrows an audience."""

    class Kind(models.TextChoices):
        FLEET = "fleet"
        BASE = "base"
        OTHER = "other"

    name = models.CharField(max_length=60)
    kind = models.CharField(max_length=10, choices=Kind.choices)

    class Meta:
        verbose_name = "group"
        ordering = ["kind", "name"]
        constraints = [
            models.UniqueConstraint(
                "organization",
                Upper("name"),
                name="unique_crew_group_name",
                violation_error_message="A group with this name already exists.",
            ),
        ]

    def __str__(self) -> str:
        return self.name


class AccountStatus(models.TextChoices):
    ACTIVE = "active"
    DISABLED = "disabled"


class User(OrganizationModel, AbstractBaseUser, PermissionsMixin):
    username = models.CharField(max_length=150)
    name = models.CharField("full name", max_length=150)
    email = models.EmailField(
        "e-mail address", help_text="Receives password links and critical bulletins."
    )
    pending_email = models.EmailField(blank=True, editable=False)
    crew_role = models.CharField(max_length=20, choices=CrewRole.choices)
    crew_groups = models.ManyToManyField(
        CrewGroup, verbose_name="groups", related_name="members", blank=True
    )
    is_active = models.BooleanField(
        "active",
        default=True,
        help_text="A disabled account is signed out of each device at its next sync.",
    )
    # accounts.services.roles writes both. An account has console access while it has a role.
    roles = ArrayField(
        models.CharField(max_length=20, choices=Role.choices), default=list, blank=True
    )
    is_staff = models.BooleanField("console access", default=False)
    # The server's operator confirmed who owns this account. An administrator controls invitations,
    # so two accounts are known to be two people only if both have this.
    is_operator_verified = models.BooleanField(default=False, db_default=False, editable=False)
    # An imported account waits for `accounts.services.invitations`.
    is_invitation_pending = models.BooleanField(default=False, db_default=False, editable=False)
    reset_requested_at = models.DateTimeField(null=True, editable=False)
    created_at = models.DateTimeField(auto_now_add=True)

    # Roles replace these two fields of PermissionsMixin.
    is_superuser = False
    groups = None  # type: ignore[assignment]

    objects = BaseUserManager()

    USERNAME_FIELD = "username"

    class Meta:
        verbose_name = "account"
        ordering = ["name", "username"]
        permissions = [("manage_roles", "Can grant and remove roles")]
        constraints = [
            models.UniqueConstraint(
                "organization",
                Upper("username"),
                name="unique_username_in_organization",
                violation_error_message="An account with this username already exists.",
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def status(self) -> AccountStatus:
        return AccountStatus.ACTIVE if self.is_active else AccountStatus.DISABLED

    def get_full_name(self) -> str:
        return self.name

    @property
    def qualified_name(self) -> str:
        return f"{self.name} ({self.username})"

    @property
    def has_custodian_request(self) -> bool:
        return hasattr(self, "custodian_request")


class CustodianRequest(UuidModel):
    """A grant of the identity custodian role that waits for a second administrator."""

    organization_lookup: ClassVar[str] = "user__organization"

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="custodian_request")
    requested_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    requested_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        verbose_name = "approval"
        default_permissions = ["view"]

    def __str__(self) -> str:
        return f"{self.user} as identity custodian"


class CrewImport(UuidModel):
    """A previewed crew list that waits for its uploader's confirmation."""

    organization_lookup: ClassVar[str] = "uploaded_by__organization"

    uploaded_by = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    file_name = models.CharField(max_length=255)
    content = models.BinaryField()

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return self.file_name


class DeviceToken(Token):
    """The bearer token of one device, so that signing out of one leaves the others signed in."""

    organization_lookup: ClassVar[str] = "user__organization"

    # `key` is the secret. URLs and logs identify the device by `id`.
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    key = models.CharField(max_length=40, unique=True, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    device_name = models.CharField(max_length=100, blank=True)
    push_token = models.CharField(max_length=200, blank=True)
    # No time of day is stored: it could be matched with the arrival of a confidential report.
    last_synced_on = models.DateField("last sync", default=timezone.localdate)
    revision_ids = ArrayField(models.UUIDField(), default=list)
    # A new password sets it. The row stays, so that a lost device can still be revoked and erased.
    is_expired = models.BooleanField(default=False, db_default=False)
    revoked_at = models.DateTimeField(null=True)

    class Meta:
        verbose_name = "device"
        default_permissions = ["view"]
        permissions = [("revoke_device", "Can revoke device")]

    def __str__(self) -> str:
        return self.device_name or "Unnamed device"
