import pytest
from django.core.exceptions import ValidationError

from newsletters.points import PointsField, parse_points


@pytest.mark.parametrize(
    "line",
    ["2027-01-01\t-2.5", "2027-01-01, -2.5", "2027-1-1;-2.5", " 2027-01  \N{MINUS SIGN}2.50\r\n"],
)
def test_parse_points_reads_each_notation(line):
    assert parse_points(line) == [{"date": "2027-01-01", "value": -2.5}]


def test_parse_points_sorts_by_date():
    assert [point["value"] for point in parse_points("2027-02 2\n\n2027-01 1")] == [1, 2]


@pytest.mark.parametrize(
    "line",
    ["2027-02 1,250", "02/03/2027 1", "2027-02-30 1", "2027-02 nan", "2027-02-03", "2027-01 7"],
)
def test_parse_points_names_the_line_that_it_refuses(line):
    with pytest.raises(ValidationError, match="Line 2"):
        parse_points(f"2027-01 1\n{line}")


def test_parse_points_refuses_more_than_the_limit():
    with pytest.raises(ValidationError, match="at most 400"):
        parse_points("\n".join(f"{1600 + index}-01 1" for index in range(401)))


def test_saved_points_survive_another_edit():
    points = parse_points("2027-01 0.00000015\n2027-02 123456789012.25\n2027-03 100")

    assert parse_points(PointsField().prepare_value(points)) == points
