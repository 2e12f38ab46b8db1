"""Settings for `npm run test:soak`, whose devices sign in hundreds of times."""

from dev.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
