"""Settings for development and end-to-end tests: the production settings with local defaults."""

import os
from pathlib import Path

VAR_DIRECTORY = Path(__file__).resolve().parents[2] / "var"

for name, default in {
    "SECRET_KEY": "development-only",
    "PUBLIC_URL": "http://localhost:8000",
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/crewbinder",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "filemail://",
    "DEFAULT_FROM_EMAIL": "Crewbinder <crewbinder@example.com>",
    "MEDIA_ROOT": str(VAR_DIRECTORY / "media"),
}.items():
    os.environ.setdefault(name, default)

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, MIDDLEWARE, STORAGES, env  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

# A phone on the local network reaches the server by address, over HTTP.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# The sample accounts have no authenticator.
CONSOLE_REQUIRES_SECOND_FACTOR = False

# The browser preview runs on another origin.
CORS_ALLOW_ALL_ORIGINS = True
CORS_URLS_REGEX = r"^/api/"
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag", "retry-after"]

EMAIL_FILE_PATH = env.str("EMAIL_FILE_PATH", default=str(VAR_DIRECTORY / "mail"))
CELERY_BEAT_SCHEDULE_FILENAME = str(VAR_DIRECTORY / "celerybeat-schedule")

# Static files are served from the apps, with no collectstatic step.
STATIC_ROOT = None
STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
SERVESTATIC_USE_FINDERS = True
SERVESTATIC_AUTOREFRESH = True
SERVESTATIC_MAX_AGE = 0
