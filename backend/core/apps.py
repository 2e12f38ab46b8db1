from django.apps import AppConfig
from django.core import checks

from core.checks import check_required_settings


class CoreConfig(AppConfig):
    name = "core"

    def ready(self) -> None:
        checks.register(check_required_settings, "environment")
