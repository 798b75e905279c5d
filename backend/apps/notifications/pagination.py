from urllib.parse import parse_qs, urlsplit

from rest_framework.pagination import CursorPagination


class NotificationPagination(CursorPagination):
    """A cursor, unlike an offset, repeats no row when notifications arrive between two pages."""

    page_size = 30
    ordering = ("-created_at", "-id")

    def get_next_cursor(self) -> str | None:
        next_url = self.get_next_link()
        return parse_qs(urlsplit(next_url).query)[self.cursor_query_param][0] if next_url else None
