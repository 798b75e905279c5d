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
