"""The console's pages to compose, preview, publish and withdraw a newsletter."""

from collections import Counter
from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget, UnfoldAdminTextareaWidget

from accounts.models import User
from bulletins.selectors import list_released_bulletins
from core.admin import ScopedStackedInline, ScopedTabularInline, get_staff_user
from core.admin.dialogs import dialog_action
from core.admin.inlines import OrderedFormSet, OrderedPartInlineMixin
from core.admin.publications import PublicationAdmin
from newsletters import services
from newsletters.charts import build_charts
from newsletters.models import Article, Metric, Newsletter, Series
from newsletters.points import PointsField

MAX_SERIES_PER_CHART = 4


class ArticleInline(OrderedPartInlineMixin, ScopedStackedInline):
    model = Article
    fields = ["heading", "body", "position"]
    min_num = 1
    max_num = 30


class MetricInline(OrderedPartInlineMixin, ScopedTabularInline):
    model = Metric
    fields = ["label", "value", "unit", "position"]
    hide_title = True
    max_num = 12


class SeriesForm(forms.ModelForm[Series]):
    points = PointsField(
        widget=UnfoldAdminTextareaWidget({"rows": 6, "placeholder": "2027-01 26.4\n2027-02 24.9"}),
        help_text="One point a line: a date (2027-01-31) or month (2027-01), then a number. "
        "You can paste two columns from a spreadsheet.",
    )


class SeriesFormSet(OrderedFormSet):
    def clean(self) -> None:
        super().clean()
        series_counts = Counter(
            form.instance.get_chart_title()
            for form in self.forms
            if form.instance.name and not form.cleaned_data.get("DELETE")
        )
        if max(series_counts.values(), default=0) > MAX_SERIES_PER_CHART:
            raise ValidationError(f"A chart may have at most {MAX_SERIES_PER_CHART} series.")


class SeriesInline(OrderedPartInlineMixin, ScopedStackedInline):
    model = Series
    form = SeriesForm
    formset = SeriesFormSet
    fields = ["name", "chart_title", "points", "position"]
    max_num = 20
    verbose_name_plural = "Trend charts"


@admin.register(Newsletter)
class NewsletterAdmin(PublicationAdmin):
    navigation_section = "Publishing"
    navigation_icon = "newspaper"
    navigation_order = 3

    list_display = [
        "format_title_link",
        "subtitle",
        "get_status",
        "published_at",
        "describe_audience",
    ]
    fieldsets = [
        (None, {"fields": ["title", "subtitle", "featured_bulletins"]}),
        ("Audience", {"fields": [("crew_roles", "crew_groups")]}),
    ]
    inlines = [ArticleInline, MetricInline, SeriesInline]
    preview_template = "newsletters/preview.html"
    empty_list_text = "A newsletter brings crew articles, safety figures and trends."

    @dialog_action(
        permission="publish",
        title="Publish this newsletter?",
        text="Its audience receives it at their next sync. You can still correct it.",
        submit_label="Publish now",
    )
    def publish(self, newsletter: Newsletter, actor: User) -> str:
        services.publish_newsletter(newsletter=newsletter, published_by=actor)
        return f"“{newsletter}” is published."

    @dialog_action(
        permission="publish",
        title="Withdraw this newsletter?",
        text="Devices remove it at their next sync. It cannot be published again.",
        submit_label="Withdraw now",
    )
    def withdraw(self, newsletter: Newsletter, actor: User) -> str:
        services.withdraw_newsletter(newsletter=newsletter, withdrawn_by=actor)
        return f"“{newsletter}” is withdrawn."

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name != "featured_bulletins":
            return super().formfield_for_dbfield(db_field, request, **kwargs)
        bulletins = list_released_bulletins(organization_id=get_staff_user(request).organization_id)
        return db_field.formfield(
            widget=UnfoldAdminCheckboxSelectMultipleWidget,
            queryset=bulletins.filter(withdrawn_at=None),
        )

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        if form.instance.published_at:
            services.propagate_newsletter_change(newsletter=form.instance)

    def get_preview_context(self, content: Newsletter) -> dict[str, Any]:
        return super().get_preview_context(content) | {
            "charts": build_charts(content.series.all()),
            "featured_bulletins": content.featured_bulletins.filter(withdrawn_at=None),
        }
