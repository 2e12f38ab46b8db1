"""Inserts rows with PostgreSQL's COPY, which needs no model instance and no SQL for each."""

from collections.abc import Iterable, Sequence
from typing import TypeVar

from django.db import connection
from django.db.models import Model
from psycopg import sql

ModelT = TypeVar("ModelT", bound=Model)


def copy_rows(model: type[Model], columns: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Insert `rows` in order. Django's defaults do not apply, and `rows` must make no query."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model._meta.db_table), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    with (
        connection.cursor() as cursor,
        connection.wrap_database_errors,
        cursor.copy(statement.as_string()) as copy,
    ):
        for row in rows:
            copy.write_row(row)


def copy_instances(model: type[ModelT], instances: Iterable[ModelT]) -> None:
    """Insert new `instances` that have their primary keys, and no JSON or file field."""
    fields = model._meta.concrete_fields
    rows = ([field.pre_save(instance, add=True) for field in fields] for instance in instances)
    copy_rows(model, [field.column for field in fields], rows)
