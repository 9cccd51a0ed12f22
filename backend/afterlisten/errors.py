"""Exceptions that the API returns as an ErrorResponse."""


class ApiError(Exception):
    status_code: int
    code: str

    def __init__(
        self, message: str, *, field: str | None = None, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.field = field
        self.retry_after_seconds = retry_after_seconds


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ProfileRequiredError(ApiError):
    status_code = 403
    code = "profile_required"


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class UnknownIdError(NotFoundError):
    def __init__(self, entity_name: str, entity_id: object) -> None:
        field = f"{entity_name}_id"
        super().__init__(f"No {entity_name} has {field} {entity_id}.", field=field)


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class InvalidFileError(ApiError):
    """An upload that cannot be imported. The app shows `message` to the user."""

    status_code = 422
    code = "invalid_file"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class CatalogUnavailableError(ApiError):
    status_code = 502
    code = "catalog_unavailable"


class GoogleUnavailableError(ApiError):
    status_code = 502
    code = "google_unavailable"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"

    def __init__(self) -> None:
        super().__init__("The database is unavailable.", retry_after_seconds=2)
