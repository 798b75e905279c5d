from collections.abc import Sequence

from apps.organiser.exports.sheet import Cell, Sheet
from apps.organiser.selectors.supplier_lists import SupplierList, build_supplier_lists
from apps.tours.models import Tour

HEADERS = ["List", "For", "Section", "Item", "Count", "Detail"]


def build_supplier_sheets(tour: Tour) -> list[Sheet]:
    lists = build_supplier_lists(tour=tour)
    return [
        build_sheet("Course orders", lists.courses),
        build_sheet("Rooming list", [lists.rooming]),
        build_sheet("Transport manifest", [lists.transport]),
    ]


def build_sheet(name: str, supplier_lists: Sequence[SupplierList]) -> Sheet:
    rows: list[list[Cell]] = []
    for supplier_list in supplier_lists:
        heading = [supplier_list.title, supplier_list.subtitle]
        rows += [[*heading, "Totals", item.name, item.count, None] for item in supplier_list.counts]
        rows += [
            [*heading, section.title, row.title, None, row.detail]
            for section in supplier_list.sections
            for row in section.rows
        ]
    return Sheet(name, HEADERS, rows)
