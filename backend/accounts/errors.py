"""The refusals of sign-in and token authentication."""

import math

from core.errors import ApplicationError


class InvalidCredentialsError(ApplicationError):
    def __init__(self) -> None:
        message = "The organization code, username or password is not correct."
        super().__init__("invalid_credentials", message, status_code=401)


class AccountDisabledError(ApplicationError):
    def __init__(self) -> None:
        message = "This account is disabled. Contact your administrator."
        super().__init__("disabled", message, status_code=403)


class LockedOutError(ApplicationError):
    def __init__(self, *, remaining_seconds: int) -> None:
        message = f"Too many failed attempts. Try again in {math.ceil(remaining_seconds / 60)} min."
        super().__init__("locked_out", message, status_code=429)
        self.headers = {"Retry-After": str(remaining_seconds)}


class DeviceRevokedError(ApplicationError):
    def __init__(self) -> None:
        message = "Your company removed this device's access."
        super().__init__("device_revoked", message, status_code=403)
