"""Hashes a set of rows inside PostgreSQL, which is far cheaper than reading them."""

from typing import Any

from django.db import connection
from django.db.models import BigIntegerField, Func, QuerySet, Sum
from django.db.models.expressions import RawSQL


class RowHash(Func):
    template = "hashtextextended(ROW(%(expressions)s)::text, 0)"
    output_field = BigIntegerField()


def hash_rows(queryset: QuerySet[Any], *fields: Any) -> int:
    """Return a number that changes with the set of rows, or with one of `fields` in any of them.

    Without `fields`, it covers every column of the model's table.
    """
    table = connection.ops.quote_name(queryset.model._meta.db_table)
    all_columns = RawSQL(f"{table}.*", [])  # noqa: S611 - the name is the model's.
    return queryset.aggregate(total=Sum(RowHash(*fields or [all_columns])))["total"] or 0
