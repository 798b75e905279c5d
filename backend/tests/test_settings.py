import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured

VALID_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "PUBLIC_URL": "https://karwan.example",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://redis.invalid",
    "SMTP_URL": "smtp+tls://user:password@smtp.invalid:587",
    "SMS_GATEWAY_ADDRESS": "{digits}@sms.invalid",
    "SMS_SENDER_ADDRESS": "codes@karwan.example",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def load_production_settings():
    return runpy.run_module("config.settings")


@pytest.mark.parametrize("name", VALID_ENVIRONMENT)
def test_a_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("SECRET_KEY", "short"),
        ("PUBLIC_URL", "http://karwan.example"),
        ("PUBLIC_URL", "https://karwan.example/api"),
        ("SMTP_URL", "consolemail://"),
        ("SMS_GATEWAY_ADDRESS", "codes@sms.invalid"),
        ("SMS_GATEWAY_ADDRESS", "{phone}@sms.invalid"),
    ],
)
def test_an_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings()


def test_a_trailing_slash_of_the_public_url_is_dropped(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://karwan.example/")

    assert load_production_settings()["PUBLIC_URL"] == "https://karwan.example"


def test_the_smtp_url_configures_the_email_backend():
    settings = load_production_settings()

    assert (settings["EMAIL_HOST"], settings["EMAIL_PORT"]) == ("smtp.invalid", 587)
    assert settings["EMAIL_USE_TLS"]
