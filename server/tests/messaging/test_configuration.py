import pytest
from pydantic import ValidationError

from flyday.production import create_whatsapp_channel


def test_production_has_no_channel_without_settings():
    assert create_whatsapp_channel() is None


def test_incomplete_settings_name_what_is_missing(monkeypatch):
    monkeypatch.setenv("WHATSAPP_ACCESS_TOKEN", "access-token")

    with pytest.raises(ValidationError, match="app_secret"):
        create_whatsapp_channel()


def test_complete_settings_create_the_channel(monkeypatch):
    for name in ("ACCESS_TOKEN", "PHONE_NUMBER_ID", "APP_SECRET", "VERIFY_TOKEN"):
        monkeypatch.setenv(f"WHATSAPP_{name}", "1055")

    assert create_whatsapp_channel().settings.phone_number_id == "1055"
