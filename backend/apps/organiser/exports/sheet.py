from collections.abc import Sequence
from dataclasses import dataclass

# A string is always written as text and a number as a number. None is an empty cell.
Cell = str | int | float | None


@dataclass(frozen=True)
class Sheet:
    """A table of an export, independent of the file format. Excel limits `name` to 31 characters."""

    name: str
    headers: Sequence[str]
    rows: Sequence[Sequence[Cell]]
