"""What the three lists of Match & Connect share."""

from dataclasses import dataclass, field

from apps.accounts.models import User
from apps.common.match_requests import MatchRequest
from apps.registrations.models import Registration
from apps.tours.models import Stop
from apps.workflows.selectors.bill_effects import BillEffect
from apps.workflows.selectors.pending_requests import MatchType
from apps.workflows.selectors.ranking import ListPage, MatchOption, Player


@dataclass(frozen=True)
class PendingRequest:
    request: MatchRequest
    match_type: MatchType
    # The other party.
    golfer: User
    description: str
    # What accepting does to the viewer's bill.
    bill_effect: BillEffect | None = None
    stop: Stop | None = None
    players: list[Player] = field(default_factory=list)
    note: str = ""


@dataclass(frozen=True)
class Board:
    registration: Registration
    requests: list[PendingRequest]
    page: ListPage
    # The rows of `page.window`.
    options: list[MatchOption]

    @property
    def incoming(self) -> list[PendingRequest]:
        return [each for each in self.requests if each.request.recipient_id == self.registration.user_id]

    @property
    def outgoing(self) -> list[PendingRequest]:
        return [each for each in self.requests if each.request.sender_id == self.registration.user_id]

    @property
    def results(self) -> list[MatchOption]:
        return self.options[: self.page.limit]

    @property
    def next_offset(self) -> int | None:
        return self.page.get_next_offset(row_count=len(self.options))
