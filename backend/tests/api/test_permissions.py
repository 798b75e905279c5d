from dataclasses import replace

import pytest

from apps.accounts.models import User
from apps.groups.models import GroupMember
from tests.api.permission_matrix import OK, PERMISSION_MATRIX, PUBLIC_PAGE_PATHS, ROLES
from tests.api.routes import list_api_routes, list_page_paths
from tests.api.transactions import roll_back_changes

pytestmark = pytest.mark.django_db


def send_as(role, example, scenario):
    with roll_back_changes():
        return example.send(headers=scenario.get_headers(role))


def list_routes_that_reveal(texts, *, role, examples, scenario):
    return [
        route
        for route, example in examples.items()
        # The example of this route carries the newcomer's own code, and so signs in as the newcomer.
        if route != "POST /auth/verify"
        for body in [send_as(role, example, scenario).content.decode()]
        if any(text in body for text in texts)
    ]


def test_the_matrix_has_an_entry_for_exactly_the_routes_of_the_api():
    assert set(PERMISSION_MATRIX) == set(list_api_routes())


def test_every_route_outside_the_api_is_listed_as_public():
    assert list_page_paths() == PUBLIC_PAGE_PATHS


@pytest.mark.parametrize(("route", "expected_answers"), PERMISSION_MATRIX.items(), ids=PERMISSION_MATRIX)
def test_each_role_gets_the_answer_of_the_matrix(scenario, examples, route, expected_answers):
    statuses = {role: send_as(role, examples[route], scenario).status_code for role in ROLES}

    answers = {role: OK if 200 <= status < 300 else status for role, status in statuses.items()}
    assert answers == dict(zip(ROLES, expected_answers, strict=True))


def test_an_unrelated_golfer_cannot_mark_a_notification_as_read(scenario, examples):
    examples["POST /notifications/{notification_id}/read"].send(headers=scenario.get_headers("unrelated"))

    assert scenario.leader.notifications.filter(id=scenario.notification.id, read=False).exists()


def test_an_unrelated_golfer_cannot_decline_an_invitation(scenario, examples):
    examples["POST /invitations/{invitation_id}/decline"].send(headers=scenario.get_headers("unrelated"))

    assert GroupMember.objects.filter(id=scenario.invitation.id, status="invited").exists()


def test_only_joining_the_group_shows_an_unrelated_golfer_a_phone_number(scenario, examples):
    phones = list(User.objects.exclude(id=scenario.unrelated.id).values_list("phone", flat=True))

    routes = list_routes_that_reveal(phones, role="unrelated", examples=examples, scenario=scenario)

    assert routes == ["POST /invites/{code}/join"]


def test_no_route_shows_a_companion_an_email_or_an_emergency_contact(scenario, examples):
    contact_details = {
        "email": "private@example.com",
        "emergency_contact_name": "Private Contact",
        "emergency_contact_phone": "+923458888888",
    }
    User.objects.exclude(id=scenario.companion.id).update(**contact_details)

    texts = contact_details.values()
    assert list_routes_that_reveal(texts, role="companion", examples=examples, scenario=scenario) == []


def test_no_route_shows_a_golfer_a_draft_tour(scenario, examples):
    scenario.draft_tour.title = "Unannounced Tour"
    scenario.draft_tour.save()
    draft_examples = {
        route: replace(example, ids=example.ids | {"tour_id": scenario.draft_tour.id})
        for route, example in examples.items()
    }

    texts = ["Unannounced Tour"]
    assert list_routes_that_reveal(texts, role="leader", examples=draft_examples, scenario=scenario) == []
