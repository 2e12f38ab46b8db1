"""The console's name, mark and colours, as django-unfold settings."""

from django.templatetags.static import static

UNFOLD = {
    "SITE_TITLE": "Crewbinder",
    "SITE_HEADER": "Crewbinder",
    "SITE_SUBHEADER": "core.admin.navigation.get_organization_name",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("core/mark.svg"),
    "SITE_FAVICONS": [
        {"rel": "icon", "type": "image/svg+xml", "href": lambda request: static("core/mark.svg")},
    ],
    "SHOW_VIEW_ON_SITE": False,
    "BORDER_RADIUS": "10px",
    "STYLES": [lambda request: static("core/console.css")],
    "DASHBOARD_CALLBACK": "dashboard.context.add_dashboard_context",
    "LOGIN": {"form": "accounts.forms.ConsoleSignInForm"},
    "SIDEBAR": {"navigation": "core.admin.navigation.build_navigation"},
    "COLORS": {
        "base": {
            "50": "#F8FAFC",
            "100": "#F1F5F9",
            "200": "#E2E8F0",
            "300": "#CBD5E1",
            "400": "#94A3B8",
            "500": "#5B6B82",
            "600": "#475569",
            "700": "#334155",
            "800": "#1E293B",
            "900": "#0F172A",
            "950": "#05080F",
        },
        "primary": {
            "50": "#EFF6FF",
            "100": "#DBEAFE",
            "200": "#BFDBFE",
            "300": "#93C5FD",
            "400": "#60A5FA",
            "500": "#3B82F6",
            "600": "#2563EB",
            "700": "#1D4ED8",
            "800": "#1E40AF",
            "900": "#1E3A8A",
            "950": "#172554",
        },
    },
}
