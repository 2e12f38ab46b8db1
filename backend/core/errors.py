"""The exception that services raise when they refuse a request."""


class ApplicationError(Exception):
    """A refusal with a stable `code` and a `message` for the user.

    The API answers with `status_code` and the error shape. The console shows `message`.
    """

    def __init__(self, code: str, message: str, *, status_code: int = 400) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status_code = status_code
        self.headers: dict[str, str] = {}
