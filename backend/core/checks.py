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
)


def is_setting_empty(name: str) -> bool:
    try:
        return not getattr(settings, name)
    except ImproperlyConfigured:  # Django raises this for an empty SECRET_KEY.
        return True


def check_required_settings(**kwargs: Any) -> list[Error]:
    messages = [
        f"The environment variable {name} is not set."
        for name in REQUIRED_SETTINGS
        if is_setting_empty(name)
    ]
    if bool(settings.MEDIA_ROOT) == bool(settings.S3_BUCKET_NAME):
        messages.append("Set exactly one of MEDIA_ROOT and S3_BUCKET_NAME.")
    return [Error(message, id="core.E001") for message in messages]
