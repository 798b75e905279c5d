from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class Page:
    offset: int
    limit: int

    @property
    def window(self) -> slice:
        """One row more than `limit`, which shows without a count query whether a next page exists."""
        return slice(self.offset, self.offset + self.limit + 1)

    def get_next_offset(self, *, row_count: int) -> int | None:
        """`row_count` is the number of rows that `window` selected."""
        return self.offset + self.limit if row_count > self.limit else None

    def build_result(self, rows: Sequence[object]) -> dict[str, object]:
        """Return the response body for the `rows` that `window` selected."""
        return {"results": rows[: self.limit], "next_offset": self.get_next_offset(row_count=len(rows))}
