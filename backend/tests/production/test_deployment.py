import re

import httpx

from tests.production.golfers import create_token, post, sign_in, wait_for_code
from tests.production.processes import wait_until


def test_the_deployment_check_is_clean(stack):
    assert "no issues (0 silenced)" in stack.run_module("django", "check", "--deploy", "--fail-level=WARNING")


def test_beat_runs(stack):
    stack.beat.wait_until_ready(lambda: "beat: Starting" in stack.beat.read_log())


def test_the_worker_knows_every_scheduled_job(stack, settings):
    scheduled_tasks = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert [task for task in scheduled_tasks if f". {task}\n" not in stack.worker.read_log()] == []


def test_plain_http_is_redirected_to_https(server):
    response = server.http.get("/api/v1/me", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"] == "https://karwan.example/api/v1/me"


def test_the_probes_answer_without_the_proxy(server):
    response = httpx.get(f"{server.url}/ready", trust_env=False, timeout=30)

    assert response.status_code == 200


def test_the_development_routes_are_absent(server):
    assert server.http.post("/dev/sessions").status_code == 404


def test_a_large_body_is_refused_with_the_limit(server):
    response = server.call_api("PATCH", "/me", token=create_token(), body={"name": "a" * 2_000_000})

    assert (response.status_code, response.json()["message"]) == (413, "A request can be at most 256 KB.")


def test_the_request_id_connects_the_response_the_server_log_and_the_worker_log(stack, server):
    request_id = post(server, "/auth/request-code", body={"phone": "03001110001"}).headers["X-Request-ID"]

    wait_until(lambda: request_id in stack.worker.read_log(), "the worker logs the request id")
    assert f"request_id={request_id} POST /api/v1/auth/request-code status=200" in server.process.read_log()


def test_the_logs_hold_no_code_token_or_phone_number(stack, server):
    token = sign_in(stack, server, "+923001110002")
    with server.open_socket(token):
        post(server, "/auth/sign-out", token)

    logs = server.process.read_log() + stack.worker.read_log()

    # A library may shorten the token, and six digits can occur inside a longer number by chance.
    assert token[:10] not in logs
    assert not re.search(rf"\b{wait_for_code(stack, '+923001110002')}\b", logs)
    assert "3001110002" not in logs
