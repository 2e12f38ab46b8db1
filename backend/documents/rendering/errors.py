class UnusablePdfError(Exception):
    """A PDF that cannot be rendered. `message` is shown to the person who uploaded it."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message

    def __str__(self) -> str:
        return self.message
