import pytest

from apps.accounts.tests.factories import UserFactory, create_client

pytestmark = pytest.mark.django_db


def send_body(body, content_type="application/json"):
    return create_client(UserFactory()).generic("PATCH", "/api/v1/me", body, content_type)


@pytest.mark.parametrize("depth", [21, 900, 30_000])
@pytest.mark.parametrize(("opening", "closing"), [("[", "]"), ('{"a":', "}")])
def test_deep_nesting_is_refused_with_the_limit(opening, closing, depth):
    response = send_body(f"{opening * depth}1{closing * depth}")

    assert response.status_code == 400
    assert "at most 20 levels" in response.json()["message"]


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff",
        b"null",
        b"[]",
        b'"text"',
        b'{"handicap": NaN}',
        b'{"handicap": 1e999}',
        b'{"gender": "\\ud800"}',
        b'{"name": "\\ud800"}',
        pytest.param(b'{"handicap": %s}' % (b"9" * 5_000), id="huge integer"),
    ],
)
def test_a_body_that_is_not_the_expected_json_gets_400(body):
    assert send_body(body).status_code == 400


def test_the_charset_of_the_content_type_is_ignored():
    response = send_body('{"name": "علی"}'.encode(), "application/json; charset=hex")

    assert response.json()["name"] == "علی"


def test_a_form_body_gets_415():
    assert send_body("name=Ali", "application/x-www-form-urlencoded").status_code == 415


def test_a_query_string_with_too_many_fields_gets_the_error_format():
    response = create_client().get(f"/api/v1/me?{'a=1&' * 1_001}")

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")


def test_an_unknown_route_gets_the_error_format():
    response = create_client().get("/api/v1/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
