"""Configuration from environment variables, validated at start."""

import os
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    AnyUrl,
    BeforeValidator,
    Field,
    HttpUrl,
    PositiveInt,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10

PaperIndexName = Literal["arxiv", "crossref", "europepmc", "openalex"]


def split_commas(value: str | list[str]) -> list[str]:
    """Parses "a, b" as two items, and "none" as no item."""
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip() not in ("", "none")]


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(
            f"expected at least {MIN_SECRET_LENGTH} random characters; run `openssl rand -hex 32`"
        )
    return secret


StringList = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: PositiveInt = 10
    redis_url: RedisDsn
    session_secret: Annotated[SecretStr, AfterValidator(validate_secret)]
    cors_origins: StringList = []

    storage_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["file", "s3"])]
    s3_endpoint: HttpUrl | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str | None = None

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    google_client_ids: StringList = []
    app_url_scheme: str = "pincite"

    chat_model_url: HttpUrl | None = None
    chat_model_name: str | None = None
    chat_model_api_key: SecretStr | None = None
    chat_model_timeout_seconds: float = Field(default=60, gt=0)
    embedding_model_url: HttpUrl | None = None
    embedding_model_name: str | None = None
    embedding_model_api_key: SecretStr | None = None
    embedding_batch_size: PositiveInt = 32

    searxng_url: HttpUrl | None = None
    paper_indexes: Annotated[list[PaperIndexName], NoDecode, BeforeValidator(split_commas)] = [
        "arxiv",
        "crossref",
        "europepmc",
        "openalex",
    ]
    contact_email: str | None = None
    openalex_api_key: SecretStr | None = None

    ocr_languages: StringList = ["eng"]
    pdf_process_count: PositiveInt = os.cpu_count() or 1
    rate_limit_multiplier: PositiveInt = 1

    @property
    def redis_namespace(self) -> str:
        """The database name, so that servers with different databases can share one Redis."""
        return make_url(str(self.database_url)).database or "pincite"

    def require_settings(self, reason: str, *names: str) -> None:
        if missing_names := [name.upper() for name in names if getattr(self, name) is None]:
            raise ValueError(f"{reason} requires {', '.join(missing_names)}")

    @model_validator(mode="after")
    def validate_groups(self) -> Self:
        if self.storage_url.scheme == "s3":
            self.require_settings(
                "An s3:// STORAGE_URL", "s3_endpoint", "s3_access_key_id", "s3_secret_access_key"
            )
        if self.smtp_host:
            self.require_settings("SMTP_HOST", "mail_from")
        if self.apple_client_id:
            self.require_settings(
                "APPLE_CLIENT_ID", "apple_team_id", "apple_key_id", "apple_private_key"
            )
        if self.chat_model_url:
            self.require_settings("CHAT_MODEL_URL", "chat_model_name")
        if self.embedding_model_url:
            self.require_settings("EMBEDDING_MODEL_URL", "embedding_model_name")
        return self
