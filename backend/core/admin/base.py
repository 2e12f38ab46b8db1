"""Admin classes that show and accept only rows of the signed-in user's organization.

Change, history, delete and action views and autocomplete all load rows through `get_queryset`.
Relation fields, inlines, filters and the delete confirmation do not, and are closed here.
"""

from collections.abc import Callable
from typing import Any, cast

from django import forms
from django.contrib import admin
from django.core import checks
from django.core.exceptions import PermissionDenied, ValidationError
from django.db.models import DateField, Field, QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.urls import URLPattern, path
from django.utils.text import capfirst
from unfold.admin import ModelAdmin, StackedInline, TabularInline
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from accounts.models import CrewGroup, User
from core.admin.filters import list_filter_parameters, scope_list_filter
from core.admin.urls import get_change_url
from core.models import AudienceModel, CrewRole, OrganizationModel
from core.rich_text import RichTextField, RichTextWidget
from core.scoping import scope_to_organization


def get_staff_user(request: HttpRequest) -> User:
    return cast(User, request.user)


class ScopedAdminMixin(admin.options.BaseModelAdmin[Any]):
    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        organization_id = get_staff_user(request).organization_id
        return scope_to_organization(super().get_queryset(request), organization_id)

    def formfield_for_dbfield(
        self, db_field: Field[Any, Any], request: HttpRequest, **kwargs: Any
    ) -> forms.Field | None:
        organization_id = get_staff_user(request).organization_id
        if isinstance(db_field, RichTextField):
            kwargs["widget"] = RichTextWidget
        if isinstance(db_field, DateField):
            kwargs["error_messages"] = {"invalid": "Enter a date as 2027-03-31 or 31 Mar 2027."}
        if db_field.name == "crew_groups":
            # This bypasses the admin's popup for adding a row, which cannot add a checkbox.
            return db_field.formfield(
                widget=UnfoldAdminCheckboxSelectMultipleWidget,
                queryset=scope_to_organization(CrewGroup.objects.all(), organization_id),
            )
        field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if isinstance(field, forms.ModelChoiceField) and field.queryset is not None:
            field.queryset = scope_to_organization(field.queryset, organization_id)
        return field

    def formfield_for_choice_field(
        self, db_field: Field[Any, Any], request: HttpRequest, **kwargs: Any
    ) -> Any:
        """Offer an empty choice. django-unfold would preselect the first, such as Captain."""
        kwargs.setdefault("choices", db_field.get_choices(blank_choice=[("", "Choose")]))
        return super().formfield_for_choice_field(db_field, request, **kwargs)

    def check(self, **kwargs: Any) -> list[checks.CheckMessage]:
        errors = super().check(**kwargs)
        if self.raw_id_fields:
            message = "raw_id_fields shows the name of any row. Use autocomplete_fields."
            errors.append(checks.Error(message, obj=type(self), id="core.E002"))
        return errors


class ScopedTabularInline(ScopedAdminMixin, TabularInline):
    def formfield_for_dbfield(
        self, db_field: Field[Any, Any], request: HttpRequest, **kwargs: Any
    ) -> forms.Field | None:
        """Name each input for screen readers, because a table cell has no label element."""
        field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if field is not None:
            field.widget.attrs["aria-label"] = field.label
        return field


class ScopedStackedInline(ScopedAdminMixin, StackedInline):
    pass


class ScopedModelAdmin(ScopedAdminMixin, ModelAdmin):
    # The sidebar lists the model under this section, for staff who may view it.
    navigation_section: str | None = None
    navigation_title: str | None = None  # Defaults to the plural name.
    navigation_icon = "description"  # A Material Symbols name.
    navigation_order = 0
    navigation_view = "changelist"  # The last part of the URL name that the link opens.

    # What the list says while it has no rows at all.
    empty_list_text = ""

    # Query parameters that links may use, besides those of `list_filter`.
    allowed_lookups: tuple[str, ...] = ()

    actions: Any = None
    list_per_page = 50
    warn_unsaved_form = True

    def get_navigation_title(self) -> str:
        return self.navigation_title or capfirst(str(self.opts.verbose_name_plural))

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        context = {"title": self.get_navigation_title()} | (extra_context or {})
        return super().changelist_view(request, context)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        context["show_save_and_continue"] = False
        context.setdefault("show_save_and_add_another", context["original"] is None)
        return super().render_change_form(request, context, *args, **kwargs)

    def get_object_or_404(self, request: HttpRequest, object_id: str) -> Any:
        """Load a row for a custom view or action."""
        try:
            return self.get_queryset(request).get(pk=object_id)
        except (self.model.DoesNotExist, ValidationError, ValueError) as error:
            raise Http404 from error

    def get_viewable_object(self, request: HttpRequest, object_id: str) -> Any:
        self.require_view_permission(request)
        return self.get_object_or_404(request, object_id)

    def require_view_permission(self, request: HttpRequest) -> None:
        if not self.has_view_permission(request):
            raise PermissionDenied

    def get_detail_url(self, row: Any) -> str:
        """Return the page that shows `row` after an action."""
        return get_change_url(row)

    def list_object_views(self) -> list[tuple[str, Callable[..., Any], str]]:
        """Return (route, view, name) for each extra page under a row's URL.

        The view takes `object_id`, and checks its own permission.
        """
        return []

    def get_urls(self) -> list[URLPattern]:
        patterns = [
            path(
                f"<uuid:object_id>/{route}",
                self.admin_site.admin_view(view),
                name=f"{self.opts.app_label}_{self.opts.model_name}_{name}",
            )
            for route, view, name in self.list_object_views()
        ]
        return [*patterns, *super().get_urls()]

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> type[forms.ModelForm[Any]]:
        form_class: Any = super().get_form(request, obj, change, **kwargs)

        class OrganizationForm(form_class):
            def __init__(self, *args: Any, **kwargs: Any) -> None:
                super().__init__(*args, **kwargs)
                if isinstance(self.instance, OrganizationModel):
                    self.instance.organization = get_staff_user(request).organization

        return OrganizationForm

    def get_list_filter(self, request: HttpRequest) -> list[Any]:
        return [scope_list_filter(self.model, entry) for entry in super().get_list_filter(request)]

    def lookup_allowed(self, lookup: str, value: str, request: Any = None) -> bool:
        """Accept only declared filters. Django accepts a URL filter on any local field."""
        lookups = set(self.allowed_lookups)
        for list_filter in self.get_list_filter(request):
            lookups.update(list_filter_parameters(list_filter))
        return lookup in lookups

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple[Any, Any, Any, Any]:
        """Name only the selected rows, since staff may not be allowed to see dependent ones."""
        _, counts, missing_permissions, protected = super().get_deleted_objects(objs, request)
        protected_notice = ["Other records refer to it."] if protected else []
        return [str(obj) for obj in objs], counts, missing_permissions, protected_notice


class AudienceModelAdmin(ScopedModelAdmin):
    """Edits the fields of an AudienceModel as two sets of checkboxes."""

    def formfield_for_dbfield(
        self, db_field: Field[Any, Any], request: HttpRequest, **kwargs: Any
    ) -> forms.Field | None:
        if db_field.name == "crew_roles":
            return forms.MultipleChoiceField(
                choices=CrewRole.choices,
                widget=UnfoldAdminCheckboxSelectMultipleWidget,
                help_text=db_field.help_text,
            )
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    @admin.display(description="Audience")
    def describe_audience(self, content: AudienceModel) -> str:
        """Summarize the audience in one line. A list prefetches `crew_groups` for it."""
        labels = [role.label for role in CrewRole if role in content.crew_roles]
        roles = "All roles" if len(labels) == len(CrewRole) else ", ".join(labels)
        groups = ", ".join(group.name for group in content.crew_groups.all())
        return f"{roles} · {groups}" if groups else roles
