"""Organizations, their crew, and the devices that the crew signed in on."""

import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.core.validators import RegexValidator
from django.db import models
from django.db.models.functions import Upper
from rest_framework.authtoken.models import Token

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
    """A fleet or base that narrows an audience. Console roles are Django's own groups."""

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
    crew_role = models.CharField(max_length=20, choices=CrewRole.choices)
    crew_groups = models.ManyToManyField(
        CrewGroup, verbose_name="groups", related_name="members", blank=True
    )
    is_active = models.BooleanField(
        "active",
        default=True,
        help_text="A disabled account is signed out of each device at its next sync.",
    )
    is_staff = models.BooleanField("console access", default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "username"

    class Meta:
        verbose_name = "account"
        ordering = ["name", "username"]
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


class DeviceToken(Token):
    """The bearer token of one device, so that signing out of one leaves the others signed in."""

    organization_lookup: ClassVar[str] = "user__organization"

    # `key` is the secret. URLs and logs identify the device by `id`.
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    key = models.CharField(max_length=40, unique=True, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    device_name = models.CharField(max_length=100, blank=True)
    push_token = models.CharField(max_length=200, blank=True)

    class Meta:
        verbose_name = "device"

    def __str__(self) -> str:
        return self.device_name or "Unnamed device"
