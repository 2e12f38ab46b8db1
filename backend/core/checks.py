"""Refuses to start with incomplete configuration, since production settings have no defaults."""

from typing import Any

from django.conf import settings
from django.core.checks import Error
from django.core.exceptions import ImproperlyConfigured

REQUIRED_SETTINGS = (
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
    "MEDIA_ROOT",
)


def is_setting_empty(name: str) -> bool:
    try:
        return not getattr(settings, name)
    except ImproperlyConfigured:  # Django raises this for an empty SECRET_KEY.
        return True


def check_required_settings(**kwargs: Any) -> list[Error]:
    return [
        Error(f"The environment variable {name} is not set.", id="core.E001")
        for name in REQUIRED_SETTINGS
        if is_setting_empty(name)
    ]
