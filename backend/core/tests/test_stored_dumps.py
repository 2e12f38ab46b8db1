"""Opens each release's dump (`npm run build:fixtures`) with the current migrations."""

import os
import subprocess
import sys
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import pytest
from django.conf import settings
from psycopg import sql

from dev.management.commands.prepare_database import (
    connect_to_postgresql,
    create_missing_database,
    drop_database,
)

DUMP_PATHS = sorted((Path(__file__).parent / "dumps").iterdir())


@pytest.fixture
def database_url():
    name = f"test_dump_{uuid4().hex}"
    with connect_to_postgresql() as postgresql:
        create_missing_database(postgresql, name)
        yield urlsplit(settings.DATABASE_URL)._replace(path=f"/{name}").geturl()
        drop_database(postgresql, name)


def count_rows_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        query = sql.SQL("SELECT COUNT(*) FROM {}")
        return {
            name: connection.execute(query.format(sql.Identifier(name))).fetchone()[0]
            for (name,) in tables.fetchall()
        }


def run_management_command(database_url, *arguments):
    subprocess.run(
        [sys.executable, "manage.py", *arguments, "--settings", "dev.settings"],
        cwd=settings.BASE_DIR,
        env=os.environ | {"DATABASE_URL": database_url},
        check=True,
    )


@pytest.mark.parametrize("dump_path", DUMP_PATHS, ids=lambda path: path.stem)
def test_migrated_dump_keeps_every_row_readable(dump_path, database_url):
    restore_command = ["pg_restore", "--no-owner", "--no-privileges", "--dbname", database_url]
    subprocess.run([*restore_command, dump_path], check=True)
    stored_counts = count_rows_by_table(database_url)

    run_management_command(database_url, "migrate")
    # Loads every row through the current models.
    run_management_command(database_url, "dumpdata", "--all", "--output", os.devnull)

    counts = count_rows_by_table(database_url)
    assert stored_counts["reports_report"] > 0
    assert [name for name, count in stored_counts.items() if counts.get(name, 0) < count] == []
