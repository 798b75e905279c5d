from apps.accounts.tests.factories import create_client

INVITE_URL = "/api/v1/invites/K7QM4TXD"


def request_join(user):
    return create_client(user).post(f"{INVITE_URL}/join")


def list_notification_texts(user):
    return list(user.notifications.order_by("created_at").values_list("text", flat=True))


def list_member_phones(response):
    return [member["phone"] for member in response.json()["members"]]


def get_refusal(response):
    return response.status_code, response.json()["code"]
