import re

from django.utils import timezone

from apps.accounts.models import SignInCode
from tests.production.golfers import post, sign_in, wait_for_code
from tests.production.processes import wait_until


def wait_for_worker_log(stack, text):
    wait_until(lambda: text in stack.worker.read_log(), f"the worker logs {text!r}")


def request_code_until_first_failure(stack, server, phone):
    request_id = post(server, "/auth/request-code", body={"phone": phone}).headers["X-Request-ID"]
    retry_pattern = re.compile(rf"request_id={request_id} Task .* retry")
    wait_until(lambda: retry_pattern.search(stack.worker.read_log()), "the worker schedules a retry")
    return request_id


def test_a_code_sent_through_the_worker_and_smtp_signs_in_on_another_server(stack):
    token = sign_in(stack, stack.servers[0], "+923002220001")

    assert stack.servers[1].call_api("GET", "/me", token=token).json()["phone"] == "+923002220001"


def test_a_code_is_retried_until_smtp_returns(stack, server):
    phone = "+923002220002"
    with stack.sms_gateway.stop_temporarily():
        request_code_until_first_failure(stack, server, phone)

    body = {"phone": phone, "code": wait_for_code(stack, phone)}

    assert server.call_api("POST", "/auth/verify", body=body).status_code == 200


def test_a_code_that_expires_while_smtp_is_down_is_never_sent(stack, server):
    phone = "+923002220003"
    with stack.sms_gateway.stop_temporarily():
        request_id = request_code_until_first_failure(stack, server, phone)
        SignInCode.objects.filter(state__phone=phone).update(expires_at=timezone.now())

    wait_for_worker_log(stack, f"request_id={request_id} Dropped a sign-in code")

    assert stack.sms_gateway.get_code(phone) is None
