"""The routes under `/organiser`."""

from django.urls import path

from apps.organiser.views import exports, registrations, tours

urlpatterns = [
    path("tours", tours.TourListView.as_view()),
    path("tours/<uuid:tour_id>", tours.TourDetailView.as_view()),
    path("tours/<uuid:tour_id>/impact", tours.TourEditImpactView.as_view()),
    path("tours/<uuid:tour_id>/duplicate", tours.TourDuplicateView.as_view()),
    path("tours/<uuid:tour_id>/publish", tours.TourPublishView.as_view()),
    path("tours/<uuid:tour_id>/close", tours.TourCloseView.as_view()),
    path("tours/<uuid:tour_id>/reopen", tours.TourReopenView.as_view()),
    path("tours/<uuid:tour_id>/cancel", tours.TourCancelView.as_view()),
    path("tours/<uuid:tour_id>/registrations", registrations.RegistrationListView.as_view()),
    path("tours/<uuid:tour_id>/registrations.csv", exports.CsvExportView.as_view()),
    path("tours/<uuid:tour_id>/registrations.xlsx", exports.XlsxExportView.as_view()),
    path("registrations/<uuid:registration_id>", registrations.RegistrationDetailView.as_view()),
]
