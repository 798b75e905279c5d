from django.urls import path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.views import ExpireDeadlineView, SampleGolfersView, TestSessionView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("dev/sessions", TestSessionView.as_view()),
    path("dev/tours/<uuid:tour_id>/golfers", SampleGolfersView.as_view()),
    path("dev/tours/<uuid:tour_id>/expire-deadline", ExpireDeadlineView.as_view()),
]
