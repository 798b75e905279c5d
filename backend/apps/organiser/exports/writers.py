import csv
import io
from collections.abc import Iterable

import xlsxwriter

from apps.organiser.exports.sheet import Cell, Sheet

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
MAX_COLUMN_WIDTH = 40


def write_csv(sheet: Sheet) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([escape_csv_cell(cell) for cell in row] for row in [sheet.headers, *sheet.rows])
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def escape_csv_cell(cell: Cell) -> Cell:
    """Prefix an apostrophe to text that a spreadsheet would evaluate, which includes `+92` numbers."""
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def write_xlsx(sheets: Iterable[Sheet]) -> bytes:
    output = io.BytesIO()
    with xlsxwriter.Workbook(output, {"in_memory": True}) as workbook:
        for sheet in sheets:
            add_worksheet(workbook, sheet)
    return output.getvalue()


def add_worksheet(workbook: xlsxwriter.Workbook, sheet: Sheet) -> None:
    worksheet = workbook.add_worksheet(sheet.name)
    header_format = workbook.add_format(
        {"bold": True, "bg_color": "#EEE9DC", "text_wrap": True, "valign": "top"}
    )
    integer_format = workbook.add_format({"num_format": "#,##0"})
    for column_index, header in enumerate(sheet.headers):
        worksheet.write_string(0, column_index, header, header_format)
        worksheet.set_column(column_index, column_index, compute_column_width(sheet, column_index))
    for row_index, row in enumerate(sheet.rows, start=1):
        for column_index, cell in enumerate(row):
            if cell is None or cell == "":
                continue
            if isinstance(cell, str):
                # The generic `write` would turn text such as `=1+1` into a formula.
                worksheet.write_string(row_index, column_index, cell)
            else:
                number_format = integer_format if isinstance(cell, int) else None
                worksheet.write_number(row_index, column_index, cell, number_format)
    worksheet.freeze_panes(1, 1)
    worksheet.autofilter(0, 0, len(sheet.rows), len(sheet.headers) - 1)


def compute_column_width(sheet: Sheet, column_index: int) -> int:
    """Return a width in characters that fits the longest cell, or the longest word of the wrapped header."""
    cells = [str(row[column_index] or "") for row in sheet.rows if column_index < len(row)]
    texts = [*cells, *sheet.headers[column_index].split()]
    return min(MAX_COLUMN_WIDTH, max(map(len, texts), default=0) + 4)
