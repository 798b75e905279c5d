from datetime import datetime
from urllib.parse import parse_qs, urlsplit

from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request


class NotificationPagination(CursorPagination):
    """A cursor, unlike an offset, repeats no row when notifications arrive between two pages."""

    page_size = 30
    ordering = ("-created_at", "-id")

    def decode_cursor(self, request: Request) -> Cursor | None:
        """The base class passes `position` to the database without checking that it is a time."""
        cursor = super().decode_cursor(request)
        if cursor is not None and cursor.position is not None:
            try:
                datetime.fromisoformat(str(cursor.position))
            except ValueError:
                raise NotFound(self.invalid_cursor_message) from None
        return cursor

    def get_next_cursor(self) -> str | None:
        next_url = self.get_next_link()
        return parse_qs(urlsplit(next_url).query)[self.cursor_query_param][0] if next_url else None
