"""Finds a device by its token, on every API request.

The ORM takes ten times as long to compile this query as PostgreSQL takes to run it, so it is
compiled once. That skips the ORM's converters, which a JSON field in these models would need.
"""

from functools import cache
from itertools import islice
from typing import TypeVar

from django.db import connection
from django.db.models import Model

from accounts.models import DeviceToken, Organization, User

ModelT = TypeVar("ModelT", bound=Model)

PREFIX_BY_MODEL: dict[type[Model], str] = {
    DeviceToken: "",
    User: "user__",
    Organization: "user__organization__",
}


@cache
def compile_lookup() -> str:
    """Return SQL whose one parameter is the key."""
    columns = [
        prefix + field.attname
        for model, prefix in PREFIX_BY_MODEL.items()
        for field in model._meta.concrete_fields
    ]
    sql, _ = DeviceToken.objects.filter(key="key").values_list(*columns).query.sql_with_params()
    return sql


def find_device(key: str) -> DeviceToken | None:
    """Return the device with its user and their organization."""
    with connection.cursor() as cursor:
        cursor.execute(compile_lookup(), [key])
        row = cursor.fetchone()
    if row is None:
        return None
    values = iter(row)

    def build_instance(model: type[ModelT]) -> ModelT:
        names = [field.attname for field in model._meta.concrete_fields]
        return model.from_db(connection.alias, names, list(islice(values, len(names))))

    device = build_instance(DeviceToken)
    device.user = build_instance(User)
    device.user.organization = build_instance(Organization)
    return device
