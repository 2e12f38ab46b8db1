"""The production settings, each loaded in a process of its own."""

import subprocess
import sys

from django.conf import settings

from core.checks import REQUIRED_SETTINGS

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "test-" + "0123456789" * 5,
    "PUBLIC_URL": "https://crew.example.com",
    "DATABASE_URL": settings.DATABASE_URL,
    "REDIS_URL": settings.REDIS_URL,
    "EMAIL_URL": "dummymail://",
    "DEFAULT_FROM_EMAIL": "crewbinder@example.com",
    "MEDIA_ROOT": str(settings.MEDIA_ROOT),
}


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
