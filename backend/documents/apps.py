from django.apps import AppConfig
from django.urls import register_converter

from documents.converters import Sha256Converter


class DocumentsConfig(AppConfig):
    name = "documents"
    verbose_name = "Publishing"

    def ready(self) -> None:
        register_converter(Sha256Converter, "sha256")
