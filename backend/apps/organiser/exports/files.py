from collections.abc import Callable

from apps.organiser.exports.registrations_sheet import build_registrations_sheet
from apps.organiser.exports.sheet import Sheet
from apps.organiser.exports.tee_sheet import build_tee_sheet
from apps.organiser.exports.writers import write_csv, write_xlsx
from apps.organiser.selectors.roster import Roster, load_roster
from apps.tours.models import Tour

# The sheets of the XLSX export, in order.
SHEET_BUILDERS: list[Callable[[Roster], Sheet]] = [
    build_registrations_sheet,
    build_tee_sheet,
]


def export_xlsx(*, tour: Tour) -> bytes:
    roster = load_roster(tour=tour)
    return write_xlsx(build_sheet(roster) for build_sheet in SHEET_BUILDERS)


def export_csv(*, tour: Tour) -> bytes:
    return write_csv(build_registrations_sheet(load_roster(tour=tour)))
