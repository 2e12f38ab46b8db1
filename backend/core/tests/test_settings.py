"""The production settings, each loaded in a process of its own."""

import subprocess
import sys

import pytest
from django.conf import settings

from core.checks import REQUIRED_SETTINGS, check_required_settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "test-" + "0123456789" * 5,
    "PUBLIC_URL": "https://crew.example.com",
    "DATABASE_URL": settings.DATABASE_URL,
    "REDIS_URL": settings.REDIS_URL,
    "EMAIL_URL": "dummymail://",
    "DEFAULT_FROM_EMAIL": "crewbinder@example.com",
    "MEDIA_ROOT": str(settings.MEDIA_ROOT),
}
SETTINGS_MODULE = {"DJANGO_SETTINGS_MODULE": "config.settings"}


def run_python(code, environment):
    return subprocess.run(
        [sys.executable, "-c", code],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_server_refuses_to_start_and_names_each_missing_variable():
    result = run_python("import config.asgi", {})

    assert result.returncode == 1
    assert all(f"{name} is not set" in result.stderr for name in REQUIRED_SETTINGS)


def test_server_starts_without_development_modules():
    code = "import sys, config.asgi; print({'dev', 'corsheaders'} & set(sys.modules))"

    result = run_python(code, PRODUCTION_ENVIRONMENT)

    assert result.stdout.splitlines()[-1] == "set()"


def test_deployment_check_reports_nothing():
    code = (
        "from django.core.management import execute_from_command_line as run; "
        "run(['manage.py', 'check', '--deploy', '--fail-level', 'WARNING'])"
    )

    result = run_python(code, PRODUCTION_ENVIRONMENT | SETTINGS_MODULE)

    assert (result.returncode, result.stderr) == (0, "")


def test_bucket_name_selects_the_s3_storage():
    code = "from config.settings import STORAGES; print(STORAGES['default']['BACKEND'])"

    result = run_python(code, {"S3_BUCKET_NAME": "crewbinder"})

    assert result.stdout == "storages.backends.s3.S3Storage\n"


@pytest.mark.parametrize(("media_root_value", "bucket_name"), [("", ""), ("/srv/media", "bucket")])
def test_exactly_one_storage_is_required(settings, media_root_value, bucket_name):
    settings.MEDIA_ROOT, settings.S3_BUCKET_NAME = media_root_value, bucket_name

    assert [error.msg for error in check_required_settings()] == [
        "Set exactly one of MEDIA_ROOT and S3_BUCKET_NAME."
    ]
