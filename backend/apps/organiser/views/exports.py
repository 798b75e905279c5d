from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from django.utils.text import slugify
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.organiser.exports.files import export_csv, export_xlsx
from apps.organiser.selectors.tours import get_any_tour
from apps.organiser.views.base import OrganiserView
from apps.tours.models import Tour

CSV_MEDIA_TYPE = "text/csv"
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def build_file_response(*, tour: Tour, content: bytes, content_type: str, extension: str) -> HttpResponse:
    file_name = f"{slugify(f'{tour.title} registrations', allow_unicode=True)}.{extension}"
    headers = {
        "Content-Disposition": content_disposition_header(True, file_name),
        "Cache-Control": "no-store",
    }
    return HttpResponse(content, content_type=content_type, headers=headers)


class CsvExportView(OrganiserView):
    @extend_schema(operation_id="exportOrganiserCsv", responses={(200, CSV_MEDIA_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, tour_id: UUID) -> HttpResponse:
        tour = get_any_tour(tour_id=tour_id)
        return build_file_response(
            tour=tour,
            content=export_csv(tour=tour),
            content_type=f"{CSV_MEDIA_TYPE}; charset=utf-8",
            extension="csv",
        )


class XlsxExportView(OrganiserView):
    @extend_schema(
        operation_id="exportOrganiserXlsx", responses={(200, XLSX_MEDIA_TYPE): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, tour_id: UUID) -> HttpResponse:
        tour = get_any_tour(tour_id=tour_id)
        return build_file_response(
            tour=tour, content=export_xlsx(tour=tour), content_type=XLSX_MEDIA_TYPE, extension="xlsx"
        )
