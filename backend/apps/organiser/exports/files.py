from apps.organiser.exports.registrations_sheet import build_registrations_sheet
from apps.organiser.exports.supplier_sheets import build_supplier_sheets
from apps.organiser.exports.tee_sheet import build_tee_sheet
from apps.organiser.exports.writers import write_csv, write_xlsx
from apps.organiser.selectors.roster import load_roster
from apps.tours.models import Tour


def export_xlsx(*, tour: Tour) -> bytes:
    roster = load_roster(tour=tour)
    return write_xlsx(
        [build_registrations_sheet(roster), build_tee_sheet(roster), *build_supplier_sheets(tour)]
    )


def export_csv(*, tour: Tour) -> bytes:
    return write_csv(build_registrations_sheet(load_roster(tour=tour)))
