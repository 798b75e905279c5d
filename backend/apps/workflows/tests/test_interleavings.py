"""A second request that arrives between the checks of a first request and its writes."""

import threading

import pytest
from django.db import connection

from apps.accounts.models import User
from apps.common.tests.concurrency import run_concurrently
from apps.organiser.tests.tour_requests import get_field_errors, patch_tour
from apps.registrations.selectors import select_active_registrations
from apps.tours.models import CaddyCategory
from apps.workflows.tests.golfer import create_group

pytestmark = pytest.mark.django_db(transaction=True)

LOCK_WAIT_SECONDS = 0.5


def interleave_requests(first, second, *, before_sql):
    """Run `second` when `first` is about to execute `before_sql`, and return both results.

    `first` continues when `second` has finished, or has waited for a lock for `LOCK_WAIT_SECONDS`.
    """
    first_paused, second_finished = threading.Event(), threading.Event()

    def pause_first(execute, sql, *arguments):
        if sql.startswith(before_sql) and not first_paused.is_set():
            first_paused.set()
            second_finished.wait(LOCK_WAIT_SECONDS)
        return execute(sql, *arguments)

    def run_first():
        with connection.execute_wrapper(pause_first):
            return first()

    def run_second():
        assert first_paused.wait(20)
        result = second()
        second_finished.set()
        return result

    return run_concurrently([run_first, run_second])


def run_during_deletion(golfer, request):
    interleave_requests(
        lambda: golfer.client.delete("/api/v1/me"), request, before_sql='UPDATE "accounts_user"'
    )


def test_a_caddy_category_that_an_autosave_is_choosing_cannot_be_removed(tour, organiser, create_golfer):
    golfer = create_golfer(status="draft")
    category = CaddyCategory.objects.create(tour=tour, order=9, name="Forecaddie", fee_per_round=900)
    choice = {"stopId": tour.stops.first().id, "caddyCategoryId": category.id}

    autosave, tour_edit = interleave_requests(
        lambda: golfer.edit_registration(stopChoices=[choice]),
        lambda: patch_tour(organiser.client, tour, caddyCategories=[]),
        before_sql='UPDATE "registrations_stopchoice"',
    )

    assert autosave.status_code == 200
    assert "caddyCategories" in get_field_errors(tour_edit)


def test_a_registration_during_the_deletion_of_its_account_is_not_stored(newcomer):
    run_during_deletion(newcomer, lambda: newcomer.post("registration", notesAccepted=True))

    assert not select_active_registrations().exists()


def test_a_join_during_the_deletion_of_its_account_adds_no_member(bilal, newcomer):
    group = create_group(bilal)

    run_during_deletion(newcomer, lambda: newcomer.client.post(f"/api/v1/invites/{group.invite_code}/join"))

    assert not newcomer.user.group_memberships.exists()


def test_a_profile_edit_during_the_deletion_of_its_account_stores_no_name(newcomer):
    interleave_requests(
        lambda: newcomer.client.patch("/api/v1/me", {"name": "Sana"}),
        lambda: newcomer.client.delete("/api/v1/me"),
        before_sql='SELECT "accounts_user"',
    )

    assert User.objects.get(id=newcomer.id).name == "Deleted golfer"
