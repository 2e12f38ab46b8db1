"""Rich text that staff write and the app displays: formatting only, and nothing remote."""

from html import unescape
from typing import Any

import nh3
from django.core.exceptions import ValidationError
from django.db import models
from unfold.contrib.forms.widgets import WysiwygWidget

BLOCK_TAGS = {"p", "div", "h1", "h2", "h3", "h4", "ul", "ol", "li", "blockquote", "pre"}
INLINE_TAGS = {"br", "strong", "em", "u", "del", "code", "a"}


def sanitize_html(html: str) -> str:
    return nh3.clean(
        html,
        tags=BLOCK_TAGS | INLINE_TAGS,
        attributes={"*": set(), "a": {"href"}},
        url_schemes={"https", "mailto", "tel"},
        url_relative="deny",
        link_rel=None,
    )


class RichTextWidget(WysiwygWidget):
    class Media:
        js = ["core/rich-text.js"]


class RichTextField(models.TextField[str, str]):
    """HTML that is sanitized whenever it is saved. The console edits it with RichTextWidget."""

    def pre_save(self, model_instance: models.Model, add: bool) -> str:
        html = sanitize_html(super().pre_save(model_instance, add))
        setattr(model_instance, self.attname, html)
        return html

    def validate(self, value: Any, model_instance: models.Model | None) -> None:
        super().validate(value, model_instance)
        if not self.blank and not unescape(nh3.clean(value, tags=set())).strip():
            raise ValidationError("Enter some text.", code="blank")
