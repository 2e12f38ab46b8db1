"""Lays out a newsletter's series for the SVG charts of the console's preview."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from typing import Any

from newsletters.models import Series
from newsletters.points import format_number

PLOT_WIDTH, PLOT_HEIGHT = 320, 110


def build_charts(all_series: Iterable[Series]) -> list[dict[str, Any]]:
    series_by_title = defaultdict(list)
    for series in all_series:
        series_by_title[series.get_chart_title()].append(series)
    return [build_chart(title, series) for title, series in series_by_title.items()]


def build_chart(title: str, chart_series: list[Series]) -> dict[str, Any]:
    points = [point for series in chart_series for point in series.points]
    dates = sorted(date.fromisoformat(point["date"]) for point in points)
    values = sorted(point["value"] for point in points)

    def locate_point(point: dict[str, Any]) -> str:
        day_count = (date.fromisoformat(point["date"]) - dates[0]).days
        x = calculate_fraction(day_count, (dates[-1] - dates[0]).days)
        y = calculate_fraction(values[-1] - point["value"], values[-1] - values[0])
        return f"{x * PLOT_WIDTH:.1f},{y * PLOT_HEIGHT:.1f}"

    return {
        "title": title,
        "first_date": dates[0],
        "last_date": dates[-1],
        "minimum": format_number(values[0]),
        "maximum": format_number(values[-1]),
        "lines": [
            {"name": series.name, "positions": [locate_point(point) for point in series.points]}
            for series in chart_series
        ],
    }


def calculate_fraction(offset: float, extent: float) -> float:
    """Put the points of an axis with no extent in its middle."""
    return offset / extent if extent else 0.5
