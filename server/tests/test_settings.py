import pytest
from pydantic import ValidationError

from dev.settings import load_dev_settings
from pincite.services import create_services


@pytest.mark.parametrize("secret", ["changeme", "x" * 64])
def test_weak_session_secret_is_refused(secret):
    with pytest.raises(ValidationError, match="random characters"):
        load_dev_settings(session_secret=secret)


def test_incomplete_group_names_the_missing_variable():
    with pytest.raises(ValidationError, match="CHAT_MODEL_URL requires CHAT_MODEL_NAME"):
        load_dev_settings(chat_model_url="http://127.0.0.1:8080/v1")


def test_lists_are_comma_separated(monkeypatch):
    monkeypatch.setenv("OCR_LANGUAGES", "eng, deu")

    assert load_dev_settings().ocr_languages == ["eng", "deu"]


def test_production_services_require_a_mail_server():
    with pytest.raises(ValueError, match="SMTP_HOST"):
        create_services(load_dev_settings())
