"""Identifies the server's release by its code, so that no version number has to be maintained."""

from functools import cache
from hashlib import sha256
from pathlib import Path

from django.apps import apps
from django.conf import settings


@cache
def calculate_source_hash() -> str:
    """Hash the Python files of the project's Django apps, their migrations included."""
    directories = [Path(config.path).resolve() for config in apps.get_app_configs()]
    digest = sha256()
    for directory in directories:
        if directory.parent == settings.BASE_DIR:
            for path in sorted(directory.rglob("*.py")):
                digest.update(path.read_bytes())
    return digest.hexdigest()
