"""The drafts page's own sign-in.

It does not use `django.contrib.auth.login`. That would open the console too, and would write
`last_login`, which administrators could match with the arrival of a confidential report.
"""

from django.http import HttpRequest
from django.middleware.csrf import rotate_token
from django.utils.crypto import constant_time_compare

from accounts.models import User

USER_ID_KEY = "drafts_user_id"
AUTH_HASH_KEY = "drafts_auth_hash"


def start_session(request: HttpRequest, user: User) -> None:
    request.session.cycle_key()
    rotate_token(request)
    request.session[USER_ID_KEY] = str(user.pk)
    request.session[AUTH_HASH_KEY] = user.get_session_auth_hash()
    # Crew room computers are shared, so the cookie ends with the browser session.
    request.session.set_expiry(0)


def get_session_user(request: HttpRequest) -> User | None:
    """Return None once the account is disabled or its password changes."""
    if USER_ID_KEY not in request.session:
        return None
    user = User.objects.filter(pk=request.session[USER_ID_KEY], is_active=True).first()
    stored_hash = request.session[AUTH_HASH_KEY]
    if user and constant_time_compare(stored_hash, user.get_session_auth_hash()):
        return user
    return None


def end_session(request: HttpRequest) -> None:
    request.session.flush()
