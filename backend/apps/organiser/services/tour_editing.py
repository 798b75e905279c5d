from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.forms.models import model_to_dict

from apps.common.errors import ConflictError
from apps.common.formatting import format_amount
from apps.flights.models import FlightMember
from apps.invoices.selectors import build_invoices
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import delete_request_notifications, notify_each_user
from apps.organiser.selectors.tours import get_any_tour
from apps.organiser.services.tour_changes import describe_schedule_changes
from apps.organiser.services.tour_content import (
    TourContent,
    assign_missing_ids,
    build_edited_content,
    load_tour_content,
    save_tour_content,
)
from apps.organiser.services.tour_validation import validate_tour_content
from apps.registrations.models import RegistrationStatus
from apps.registrations.selectors import load_tour_stop_choices, select_active_registrations, select_waitlist
from apps.registrations.services import add_default_stop_choices, lock_drafts
from apps.registrations.waitlist import promote_waitlist
from apps.tours.models import Tour, TourStatus
from apps.tours.services import lock_tour, require_active_tour


@dataclass(frozen=True)
class TotalChange:
    previous_amount: int
    new_amount: int


@dataclass(frozen=True)
class TourEditImpact:
    affected_user_ids: set[UUID] = field(default_factory=set)
    schedule_changes: list[str] = field(default_factory=list)
    total_change_by_user_id: dict[UUID, TotalChange] = field(default_factory=dict)
    promoted_golfer_count: int = 0

    @property
    def affected_golfer_count(self) -> int:
        return len(self.affected_user_ids)

    @property
    def changed_total_count(self) -> int:
        return len(self.total_change_by_user_id)


@transaction.atomic
def create_tour(*, tour_id: UUID | None, fields: Mapping[str, Any]) -> Tour:
    """Create a draft. A retry with the same `tour_id` counts as an edit of the draft's first version."""
    blank_content = TourContent(Tour(id=tour_id or uuid4()), [], [])
    changes = assign_missing_ids(tour=blank_content.tour, version=1, changes=fields)
    content = build_edited_content(content=blank_content, changes=changes)
    validate_tour_content(content=content)
    tour, is_created = Tour.objects.get_or_create(id=content.tour.id, defaults=model_to_dict(content.tour))
    if is_created:
        save_tour_content(content=build_edited_content(content=TourContent(tour, [], []), changes=changes))
    else:
        update_tour(tour_id=tour.id, version=1, changes=changes)
    return tour


def duplicate_tour(*, source_tour_id: UUID, tour_id: UUID | None, start_date: date) -> Tour:
    """Create a draft copy whose dates are all shifted so that it begins on `start_date`."""
    source = load_tour_content(tour=get_any_tour(tour_id=source_tour_id))
    fields = build_shifted_fields(source=source, offset=start_date - source.tour.start_date)
    return create_tour(tour_id=tour_id, fields=fields)


def build_shifted_fields(*, source: TourContent, offset: timedelta) -> dict[str, Any]:
    return {
        **model_to_dict(source.tour, exclude=["state", "version"]),
        "start_date": source.tour.start_date + offset,
        "end_date": source.tour.end_date + offset,
        "registration_closes_at": source.tour.registration_closes_at + offset,
        "stops": [
            {**model_to_dict(stop, exclude=["tour", "order"]), "date": stop.date + offset}
            for stop in source.stops
        ],
        "caddy_categories": [
            model_to_dict(category, exclude=["tour", "order"]) for category in source.caddy_categories
        ],
    }


@transaction.atomic
def update_tour(*, tour_id: UUID, version: int, changes: Mapping[str, Any]) -> TourEditImpact:
    """Apply `changes`, made on `version` of the tour, and notify the golfers whom they affect."""
    tour = lock_tour(tour_id=tour_id, include_drafts=True)
    # A completed tour stays editable, so that a wrong fee or date can be corrected.
    if tour.status == TourStatus.CANCELLED:
        require_active_tour(tour=tour)
    previous = load_tour_content(tour=tour)
    edited = build_edited_content(
        content=previous, changes=assign_missing_ids(tour=tour, version=version, changes=changes)
    )
    # Checked before the version, so that a retry after a lost response is not a conflict.
    if edited.has_same_values(previous):
        return TourEditImpact()
    if version != tour.version:
        raise ConflictError("tour_outdated", "Another organiser has changed this tour since you opened it.")
    lock_drafts(tour=tour)
    validate_tour_content(content=edited)
    impact = apply_edit(previous=previous, edited=edited)
    notify_affected_golfers(tour=edited.tour, impact=impact)
    return impact


@transaction.atomic
def preview_tour_edit(*, tour_id: UUID, version: int, changes: Mapping[str, Any]) -> TourEditImpact:
    """Run `update_tour` and roll it back, so that the preview cannot differ from the edit."""
    impact = update_tour(tour_id=tour_id, version=version, changes=changes)
    transaction.set_rollback(True)
    return impact


def apply_edit(*, previous: TourContent, edited: TourContent) -> TourEditImpact:
    tour = edited.tour
    user_ids = set(select_active_registrations().filter(tour=tour).values_list("user_id", flat=True))
    previous_totals = compute_totals(tour=previous.tour)
    previous_waitlist_count = select_waitlist(tour_id=tour.id).count()

    removed_flight_members = FlightMember.objects.filter(tour=tour).exclude(stop__in=edited.stops)
    delete_request_notifications(ref_ids=removed_flight_members.values_list("id", flat=True))
    tour.version += 1
    save_tour_content(content=edited)
    add_default_stop_choices(tour=tour, stops=[stop for stop in edited.stops if stop not in previous.stops])

    total_changes = {
        user_id: TotalChange(previous_totals[user_id], amount)
        for user_id, amount in compute_totals(tour=tour).items()
        if amount != previous_totals[user_id]
    }
    schedule_changes = describe_schedule_changes(previous=previous, edited=edited)
    promote_waitlist(tour=tour)
    publish_invalidation(user_ids=user_ids)
    return TourEditImpact(
        affected_user_ids=user_ids if schedule_changes else set(total_changes),
        schedule_changes=schedule_changes,
        total_change_by_user_id=total_changes,
        promoted_golfer_count=previous_waitlist_count - select_waitlist(tour_id=tour.id).count(),
    )


def compute_totals(*, tour: Tour) -> dict[UUID, int]:
    """Return the invoice total of each golfer who has submitted, by user id."""
    registrations = list(
        select_active_registrations().filter(tour=tour).exclude(status=RegistrationStatus.DRAFT)
    )
    invoices = build_invoices(
        tour=tour, registrations=registrations, choices_by_registration_id=load_tour_stop_choices(tour=tour)
    )
    return {registration.user_id: invoices[registration.id].total_amount for registration in registrations}


def notify_affected_golfers(*, tour: Tour, impact: TourEditImpact) -> None:
    opening = " ".join([f"{tour.title} has changed.", *impact.schedule_changes])
    notify_each_user(
        text_by_user_id={
            user_id: f"{opening} Your estimated total was {format_amount(change.previous_amount)} "
            f"and is now {format_amount(change.new_amount)}."
            for user_id, change in impact.total_change_by_user_id.items()
        },
        notification_type=NotificationType.TOUR_CHANGE,
        screen=NotificationScreen.INVOICE,
        tour_id=tour.id,
    )
    notify_each_user(
        text_by_user_id=dict.fromkeys(
            impact.affected_user_ids - impact.total_change_by_user_id.keys(), opening
        ),
        notification_type=NotificationType.TOUR_CHANGE,
        screen=NotificationScreen.TOUR,
        tour_id=tour.id,
    )
