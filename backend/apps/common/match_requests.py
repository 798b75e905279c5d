"""The state machine that car seats, flight members and room shares have in common."""

from enum import StrEnum
from uuid import UUID

from django.db import models

from apps.common.errors import ConflictError, ForbiddenError
from apps.common.models import BaseModel


class RequestStatus(models.TextChoices):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class RequestAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    CANCEL = "cancel"


ACTIVE_STATUSES = (RequestStatus.REQUESTED, RequestStatus.ACCEPTED)

SOURCE_STATUSES = {
    RequestAction.ACCEPT: (RequestStatus.REQUESTED,),
    RequestAction.DECLINE: (RequestStatus.REQUESTED,),
    RequestAction.CANCEL: ACTIVE_STATUSES,
}

TARGET_STATUSES = {
    RequestAction.ACCEPT: RequestStatus.ACCEPTED,
    RequestAction.DECLINE: RequestStatus.DECLINED,
    RequestAction.CANCEL: RequestStatus.CANCELLED,
}


class MatchRequest(BaseModel):
    """A request from one golfer to another, which is an arrangement once it is accepted."""

    status = models.CharField(max_length=10, choices=RequestStatus, default=RequestStatus.REQUESTED)
    accepted_at = models.DateTimeField(null=True)

    class Meta:
        abstract = True

    @property
    def sender_id(self) -> UUID:
        raise NotImplementedError

    @property
    def recipient_id(self) -> UUID:
        raise NotImplementedError


def validate_transition(*, request: MatchRequest, action: RequestAction, actor_id: UUID) -> None:
    """Raise unless `actor_id`, one of the two parties, may apply `action`. A repeated action is valid."""
    if action != RequestAction.CANCEL and actor_id != request.recipient_id:
        raise ForbiddenError("not_recipient", "Only the other golfer can answer this request.")
    if request.status not in (*SOURCE_STATUSES[action], TARGET_STATUSES[action]):
        raise ConflictError("request_stale", f"This request was already {request.status}.")
