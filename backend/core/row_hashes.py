"""Hashes sets of rows inside PostgreSQL, which is far cheaper than reading them."""

from collections.abc import Sequence
from typing import Any

from django.db import connection
from django.db.models import BigIntegerField, Func, QuerySet
from django.db.models.expressions import RawSQL

RowHashes = QuerySet[Any, Any]


class RowHash(Func):
    template = "hashtextextended(ROW(%(expressions)s)::text, 0)"
    output_field = BigIntegerField()


def hash_fields(queryset: QuerySet[Any], *fields: Any) -> RowHashes:
    """Return an unevaluated query of one hash for each row, which covers only `fields`."""
    return queryset.order_by().values_list(RowHash(*fields))


def hash_rows(queryset: QuerySet[Any], *related_fields: str) -> RowHashes:
    """Like `hash_fields`, for every column of the model's table and for `related_fields`."""
    table = connection.ops.quote_name(queryset.model._meta.db_table)
    all_columns = RawSQL(f"{table}.*", [])  # noqa: S611 - the name is the model's.
    return hash_fields(queryset, all_columns, *related_fields)


def sum_hashes(queries: Sequence[RowHashes]) -> tuple[Any, ...]:
    """Return a number for each of `queries`, which changes with any of its rows, in one query."""
    statements = [queryset.query.sql_with_params() for queryset in queries]
    sums = ", ".join(f"(SELECT sum(hash) FROM ({sql}) AS hashes(hash))" for sql, _ in statements)  # noqa: S608
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {sums}", [value for _, values in statements for value in values])
        return cursor.fetchone()
