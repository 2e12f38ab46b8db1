"""Hashes sets of rows inside PostgreSQL, which is far cheaper than reading them."""

from collections.abc import Callable, Sequence
from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID, uuid4

from django.db import connection
from django.db.models import BigIntegerField, Func, QuerySet
from django.db.models.expressions import RawSQL
from django.utils import timezone

from accounts.models import User

RowHashes = QuerySet[Any, Any]
QueryBuilder = Callable[[User], Sequence[RowHashes]]

PLACEHOLDER_USER_ID = uuid4()


class RowHash(Func):
    template = "hashtextextended(ROW(%(expressions)s)::text, 0)"
    output_field = BigIntegerField()


def hash_fields(queryset: QuerySet[Any], *fields: Any) -> RowHashes:
    """Return an unevaluated query of one hash for each row, which covers only `fields`."""
    return queryset.order_by().values_list(RowHash(*fields))


def hash_rows(queryset: QuerySet[Any]) -> RowHashes:
    """Like `hash_fields`, for every column of the model's table."""
    table = connection.ops.quote_name(queryset.model._meta.db_table)
    all_columns = RawSQL(f"{table}.*", [])  # noqa: S611 - the name is the model's.
    return hash_fields(queryset, all_columns)


def compile_hash_sums(queries: Sequence[RowHashes]) -> tuple[str, list[Any]]:
    """Return SQL and parameters for one row: a sum for each of `queries`, whatever its order."""
    statements = [queryset.query.sql_with_params() for queryset in queries]
    sums = ", ".join(f"(SELECT sum(hash) FROM ({sql}) AS hashes(hash))" for sql, _ in statements)  # noqa: S608
    return f"SELECT {sums}", [value for _, values in statements for value in values]


@lru_cache(maxsize=1000)
def compile_for_audience(
    build_queries: QueryBuilder, organization_id: UUID, crew_role: str, today: date
) -> tuple[str, list[Any]]:
    """`today` is only a cache key, for queries that hold the date."""
    user = User(id=PLACEHOLDER_USER_ID, organization_id=organization_id, crew_role=crew_role)
    return compile_hash_sums(build_queries(user))


def sum_hashes(build_queries: QueryBuilder, user: User) -> tuple[Any, ...]:
    """Return a number for each query of `build_queries(user)`, which changes with any of its rows.

    Compiling the queries takes longer than running them, so users share the SQL. `build_queries`
    may therefore depend only on the date and on the user's id, organization_id and crew_role.
    """
    today = timezone.now().date()
    sql, parameters = compile_for_audience(
        build_queries, user.organization_id, user.crew_role, today
    )
    with connection.cursor() as cursor:
        cursor.execute(
            sql, [user.id if value == PLACEHOLDER_USER_ID else value for value in parameters]
        )
        return cursor.fetchone()
