"""Settings for pytest: real PostgreSQL, with tasks run in the test's process."""

from dev.settings import *  # noqa: F403
from dev.settings import MIDDLEWARE

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
CELERY_BROKER_URL = "memory://"

# It would scan every static file for each new test client. The browser tests cover it.
MIDDLEWARE.remove("servestatic.middleware.ServeStaticMiddleware")
