from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from psycopg import sql

from dev.settings import VAR_DIRECTORY

CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="Drop the database and flush Redis first."
        )

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        database_name = settings.DATABASES["default"]["NAME"]
        with connect_to_postgresql() as postgresql, connect_to_redis() as redis_client:
            if reset:
                redis_client.flushdb()
                drop_database(postgresql, database_name)
            create_missing_database(postgresql, database_name)
        VAR_DIRECTORY.mkdir(exist_ok=True)
        call_command("migrate", verbosity=0)
        self.stdout.write(f"The database {database_name} is ready.")


def connect_to_postgresql() -> psycopg.Connection[Any]:
    try:
        return psycopg.connect(
            settings.DATABASE_URL,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise CommandError(
            f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. Cause: {cause}"
        ) from error


def connect_to_redis() -> redis.Redis:
    try:
        client = redis.Redis.from_url(settings.REDIS_URL, socket_timeout=CONNECT_TIMEOUT_SECONDS)
        client.ping()
    except (redis.RedisError, ValueError) as error:
        raise CommandError(
            f"Cannot connect to Redis. Start it, or set REDIS_URL. Cause: {error}"
        ) from error
    return client


def drop_database(postgresql: psycopg.Connection[Any], name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    postgresql.execute(statement.format(sql.Identifier(name)))


def create_missing_database(postgresql: psycopg.Connection[Any], name: str) -> None:
    if postgresql.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
        return
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        postgresql.execute(statement.format(sql.Identifier(name)))
    except psycopg.errors.InsufficientPrivilege as error:
        raise CommandError(
            f"The role in DATABASE_URL may not create the database {name}. Grant it CREATEDB."
        ) from error
