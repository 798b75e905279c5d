"""Request bookkeeping that carpools, flights and rooms share. The caller holds the tour lock."""

from collections.abc import Iterable
from uuid import UUID

from django.utils import timezone

from apps.common.match_requests import MatchRequest, RequestStatus
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import delete_request_notifications, notify_users


def set_request_status(*, request: MatchRequest, status: RequestStatus) -> None:
    """Save `request`, which may be new, and remove the notification that asked for an answer to it."""
    request.status = status
    if status == RequestStatus.ACCEPTED:
        request.accepted_at = timezone.now()
    request.save()
    delete_request_notifications(ref_ids=[request.id])


def withdraw_requests(
    *,
    requests: Iterable[MatchRequest],
    golfer_ids: Iterable[UUID],
    text: str,
    screen: NotificationScreen,
    tour_id: UUID,
) -> None:
    """Cancel pending `requests` of one model on account of `golfer_ids`, and tell the other parties."""
    requests = list(requests)
    if not requests:
        return
    request_ids = [request.id for request in requests]
    type(requests[0])._default_manager.filter(id__in=request_ids).update(status=RequestStatus.CANCELLED)
    delete_request_notifications(ref_ids=request_ids)
    party_ids = {party_id for request in requests for party_id in (request.sender_id, request.recipient_id)}
    notify_users(
        user_ids=party_ids - set(golfer_ids),
        text=text,
        notification_type=NotificationType.CANCELLED,
        screen=screen,
        tour_id=tour_id,
    )
