"""Refusals that services and selectors raise. `code` is stable; `message` is shown to the user."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class ArrangementConflict:
    """An accepted arrangement that an edit would cancel."""

    id: UUID
    message: str


class ApplicationError(Exception):
    status_code: int

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field_errors: Mapping[str, str] | None = None,
        conflicts: Sequence[ArrangementConflict] = (),
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}
        self.conflicts = conflicts
        self.retry_after_seconds = retry_after_seconds


class InvalidInputError(ApplicationError):
    """`field_errors` maps a dotted snake_case path, such as `stops.0.cart_fee`, to its message."""

    status_code = 400

    def __init__(self, field_errors: Mapping[str, str], *, code: str = "invalid_input") -> None:
        super().__init__(code, next(iter(field_errors.values())), field_errors=field_errors)


class ForbiddenError(ApplicationError):
    status_code = 403


class NotFoundError(ApplicationError):
    status_code = 404


class ConflictError(ApplicationError):
    status_code = 409


class BodyTooLargeError(ApplicationError):
    status_code = 413


class RateLimitError(ApplicationError):
    status_code = 429


class UnavailableError(ApplicationError):
    status_code = 503
