from core.admin.base import (
    AudienceModelAdmin,
    ScopedModelAdmin,
    ScopedStackedInline,
    ScopedTabularInline,
    get_staff_user,
)

__all__ = [
    "AudienceModelAdmin",
    "ScopedModelAdmin",
    "ScopedStackedInline",
    "ScopedTabularInline",
    "get_staff_user",
]
