"""Production settings, read from the environment.

A required variable that is unset stays empty here, so that `manage.py render_pdf` runs with no
configuration. `core.checks` then stops the server, the worker and every other command.
"""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from celery.schedules import crontab

from config.console import UNFOLD  # noqa: F401

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY", default="")
PUBLIC_URL = env.str("PUBLIC_URL", default="").rstrip("/")
DATABASE_URL = env.str("DATABASE_URL", default="")
REDIS_URL = env.str("REDIS_URL", default="")
EMAIL_URL = env.str("EMAIL_URL", default="")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="")
MEDIA_ROOT = env.str("MEDIA_ROOT", default="")
S3_BUCKET_NAME = env.str("S3_BUCKET_NAME", default="")

INSTALLED_APPS = [
    # These two are first, so that their templates replace those of the admin.
    "core",
    "dashboard",
    "servestatic",
    "unfold",
    "unfold.contrib.forms",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "django_otp",
    "django_otp.plugins.otp_totp",
    "drf_spectacular",
    "pgtrigger",
    "rest_framework",
    "accounts",
    "audit",
    "documents",
    "changes",
    "annotations",
    "bulletins",
    "newsletters",
    "training",
    "compliance",
    "notifications",
    "reports",
]

MIDDLEWARE = [
    "core.api.middleware.ApiMiddleware",  # API requests reach none of the others.
    "core.health.HealthMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "servestatic.middleware.ServeStaticMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django_otp.middleware.OTPMiddleware",
    "accounts.middleware.SecondFactorMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "en"
TIME_ZONE = "UTC"
FORMAT_MODULE_PATH = "config.formats"

# HTTPS ends at a reverse proxy, which sets X-Forwarded-Proto.
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname] if PUBLIC_URL else []
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SESSION_COOKIE_SECURE = True
SESSION_COOKIE_AGE = 12 * 60 * 60
CSRF_COOKIE_SECURE = True

# Database

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=10)
DATABASES: dict[str, Any] = {}
if DATABASE_URL:
    DATABASES["default"] = env.db_url_config(DATABASE_URL) | {"CONN_HEALTH_CHECKS": True}
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": DATABASE_POOL_SIZE,
        "timeout": 10,
    }
    # Compiling a query of the compliance record takes longer than running it.
    DATABASES["default"]["OPTIONS"].setdefault("options", "-c jit=off")

# Files. Uploads have no public URL: views stream them to their audience.

STATIC_URL = "static/"
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "var" / "static"))
STORAGES: dict[str, Any] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "servestatic.storage.CompressedManifestStaticFilesStorage"},
}
if S3_BUCKET_NAME:
    # boto3 reads the credentials from AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET_NAME,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": env.str("S3_REGION", default="") or None,
            "file_overwrite": False,
            # A larger file is read through the disk. The default keeps any file in memory.
            "max_memory_size": 8 * 1024 * 1024,
        },
    }

# Mail

EMAIL_TIMEOUT = 20
if EMAIL_URL:
    vars().update(env.email_url_config(EMAIL_URL))

# Authentication

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "accounts.authentication.OrganizationBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
PASSWORD_RESET_TIMEOUT = 7 * 24 * 60 * 60
LOGIN_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"
LOGOUT_REDIRECT_URL = "admin:index"

CONSOLE_REQUIRES_SECOND_FACTOR = True
OTP_TOTP_ISSUER = "Crewbinder"

AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_LOCKOUT_PARAMETERS = ["username"]
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_DISABLE_ACCESS_LOG = True
AXES_ENABLE_ADMIN = False

SILENCED_SYSTEM_CHECKS = [
    "auth.W004",  # A username is unique in its organization, which OrganizationBackend handles.
    "axes.W002",  # accounts.authentication reports a lockout itself, in the API's error shape.
    "axes.W006",  # The lockout ignores the address, because crews share hotel Wi-Fi.
    "security.W021",  # HSTS preloading covers a whole domain, so its owner decides on it.
]

# API

DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024  # Uploaded files do not count.

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.api.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.api.parsers.JSONErrorNegotiation",
    "DEFAULT_SCHEMA_CLASS": "core.api.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "core.api.exceptions.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Crewbinder API",
    "VERSION": "1",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVERS": [{"url": "/api/v1"}],
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_NAME_OVERRIDES": {
        "CrewRole": "core.models.CrewRole",
        "AccountStatus": "accounts.models.AccountStatus",
        "DocumentType": "documents.models.DocumentType",
        "Level": "bulletins.models.Level",
        "ReportType": "reports.models.ReportType",
        "ReportStatus": "reports.models.ReportStatus",
        "AnnotationKind": "annotations.models.AnnotationKind",
        "SlideKind": "training.models.SlideKind",
        "TabColor": "annotations.models.TabColor",
    },
}

# Background work. A task is idempotent, and its pending state is a database row that a
# periodic task enqueues again, so the broker holds nothing that cannot be lost.

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 2, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_QUEUES = {name: {"routing_key": name} for name in ("default", "rendering")}
CELERY_TASK_ROUTES = {
    "documents.tasks.process_page_range": {"queue": "rendering"},
    "documents.tasks.recognize_page_range": {"queue": "rendering"},
    "changes.tasks.process_comparison": {"queue": "rendering"},
}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "schedule-reminders": {
        "task": "compliance.tasks.schedule_reminders",
        "schedule": crontab(minute="0"),
    },
    "resume-rendering": {"task": "documents.tasks.resume_rendering", "schedule": 60},
    "resume-comparisons": {"task": "changes.tasks.resume_comparisons", "schedule": 60},
    "invite-pending-accounts": {"task": "accounts.tasks.invite_pending_accounts", "schedule": 60},
    "send-pending-emails": {"task": "core.tasks.send_pending_emails", "schedule": 60},
}

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": 2,
                    # This must exceed the 5 s for which the layer blocks on a read.
                    "socket_timeout": 10,
                    # With the default of 100, more sockets than that cannot open or close at once.
                    "max_connections": 10_000,
                }
            ],
            # One process-wide queue carries the messages of all its sockets.
            "capacity": 10_000,
        },
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "core.log_format.RedactingFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # Its warnings name the account and the address of each failed sign-in.
        "axes": {"level": "ERROR"},
        # Below WARNING, these hold client addresses, password links and search terms.
        **{
            name: {"handlers": [], "level": "WARNING", "propagate": True}
            for name in ("uvicorn", "uvicorn.access", "uvicorn.error")
        },
    },
}
