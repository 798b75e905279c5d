"""The routes under `/organiser`."""

from django.urls import include, path

from apps.organiser.views import (
    announcements,
    exports,
    golfers,
    payments,
    registrations,
    reports,
    tee_sheets,
    tours,
)

golfer_urlpatterns = [
    path("registration", golfers.GolferRegistrationView.as_view()),
    path("registration/submit", golfers.SubmitGolferRegistrationView.as_view()),
    path("registration/cancel", golfers.CancelGolferRegistrationView.as_view()),
    path("registration/promote", golfers.PromoteGolferRegistrationView.as_view()),
    path("cars", golfers.GolferCarListView.as_view()),
    path("room-mates", golfers.GolferRoomMateListView.as_view()),
]

urlpatterns = [
    path("tours", tours.TourListView.as_view()),
    path("tours/<uuid:tour_id>", tours.TourDetailView.as_view()),
    path("tours/<uuid:tour_id>/impact", tours.TourEditImpactView.as_view()),
    path("tours/<uuid:tour_id>/duplicate", tours.TourDuplicateView.as_view()),
    path("tours/<uuid:tour_id>/publish", tours.TourPublishView.as_view()),
    path("tours/<uuid:tour_id>/close", tours.TourCloseView.as_view()),
    path("tours/<uuid:tour_id>/reopen", tours.TourReopenView.as_view()),
    path("tours/<uuid:tour_id>/cancel", tours.TourCancelView.as_view()),
    path("tours/<uuid:tour_id>/golfers", golfers.GolferListView.as_view()),
    path("tours/<uuid:tour_id>/golfers/<uuid:user_id>/", include(golfer_urlpatterns)),
    path("tours/<uuid:tour_id>/assign-car", golfers.CarAssignmentView.as_view()),
    path("tours/<uuid:tour_id>/assign-room", golfers.RoomAssignmentView.as_view()),
    path("tours/<uuid:tour_id>/registrations", registrations.RegistrationListView.as_view()),
    path("tours/<uuid:tour_id>/registrations.csv", exports.CsvExportView.as_view()),
    path("tours/<uuid:tour_id>/registrations.xlsx", exports.XlsxExportView.as_view()),
    path("tours/<uuid:tour_id>/draw", tee_sheets.DrawView.as_view()),
    path("tours/<uuid:tour_id>/draw/preview", tee_sheets.DrawPreviewView.as_view()),
    path("tours/<uuid:tour_id>/tee-sheets", tee_sheets.TeeSheetsView.as_view()),
    path("tours/<uuid:tour_id>/tee-sheets/publish", tee_sheets.TeeSheetPublicationView.as_view()),
    path("tours/<uuid:tour_id>/tee-sheets/<uuid:stop_id>/times", tee_sheets.TeeTimesView.as_view()),
    path("tours/<uuid:tour_id>/tee-sheets/<uuid:stop_id>/golfer-moves", tee_sheets.GolferMovesView.as_view()),
    path("tours/<uuid:tour_id>/tee-sheets/<uuid:stop_id>/flight-moves", tee_sheets.FlightMoveView.as_view()),
    path("tours/<uuid:tour_id>/dashboard", reports.DashboardView.as_view()),
    path("tours/<uuid:tour_id>/supplier-lists", reports.SupplierListsView.as_view()),
    path("tours/<uuid:tour_id>/announcements", announcements.AnnouncementListView.as_view()),
    path("tours/<uuid:tour_id>/payments", payments.PaymentListView.as_view()),
    path("payments/<uuid:payment_id>/void", payments.VoidPaymentView.as_view()),
    path("registrations/<uuid:registration_id>", registrations.RegistrationDetailView.as_view()),
]
