import pytest

from changes.comparison.tests.revisions import create_page, list_changes


def create_figure_page(text="Fuel system", *, top=400, valve_left=300, color="black", **fields):
    def draw(canvas):
        canvas.ellipse((200, top, 600, top + 300), outline="black", width=6)
        canvas.rectangle((valve_left, top + 130, valve_left + 30, top + 160), fill=color)

    return create_page(text, draw=draw, **fields)


def list_kinds(old_pages, new_pages):
    return [(change["kind"], change["label"]) for change in list_changes(old_pages, new_pages)]


@pytest.mark.parametrize("fields", [{"valve_left": 400}, {"color": "red"}])
def test_changed_figure_under_the_same_text_is_reported(fields):
    assert list_kinds([create_figure_page()], [create_figure_page(**fields)]) == [("figure", "1")]


def test_figure_that_moved_to_the_next_page_is_not_a_change():
    new_pages = ["Fuel system", create_figure_page("Oil", top=253)]

    assert list_kinds([create_figure_page(), "Oil"], new_pages) == []


def test_inserted_copy_of_a_figure_does_not_change_the_original():
    new_pages = [create_figure_page("Oil system"), create_figure_page(top=420)]

    assert list_kinds([create_figure_page()], new_pages) == [("text", "1")]


def test_removed_figure_is_reported():
    assert list_kinds([create_figure_page()], ["Fuel system"]) == [("removedFigure", "1")]


def test_changed_page_without_text_is_reported():
    new_pages = ["Charts", create_figure_page("", valve_left=400)]

    assert list_kinds(["Charts", create_figure_page("")], new_pages) == [("figure", "2")]
