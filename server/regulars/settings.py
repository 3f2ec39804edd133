"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from pydantic import EmailStr, Field, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from regulars.domain.app_versions import VERSION_PATTERN

MIN_DISTINCT_SECRET_CHARACTERS = 8
PLACEHOLDER_WORDS = ("secret", "password", "change", "example")


def build_default_sender(fields: dict[str, Any]) -> str:
    return f"Regulars <regulars@{urlsplit(fields.get('public_url', '')).hostname}>"


class Settings(BaseSettings):
    # A validation error must not print the secrets among its input.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_key_prefix: str = "regulars"
    secret_key: str = Field(min_length=32, repr=False)
    public_url: str = Field(pattern=r"^https?://[^/]+/?$")
    media_directory: Path
    poll_interval_seconds: float = 5
    bcrypt_rounds: int = 12
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: str = "INFO"

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_default_sender: str = Field(default_factory=build_default_sender)
    mail_timeout_seconds: float = 10

    # The app's identifiers, for universal links and app links, and its store URLs.
    application_id: str = "app.regulars"
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: str | None = None
    play_store_url: str | None = None
    minimum_app_version: str = Field(default="1.0.0", pattern=rf"^{VERSION_PATTERN}$")

    # Shown on the terms and privacy pages.
    operator_name: str | None = None
    operator_email: str | None = None

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @field_validator("media_directory")
    @classmethod
    def check_absolute_path(cls, media_directory: Path) -> Path:
        """A relative path would name another directory in each release."""
        if not media_directory.is_absolute():
            raise ValueError(f"MEDIA_DIRECTORY must be an absolute path, got {media_directory}")
        return media_directory


class ProductionSettings(Settings):
    """Adds the requirements that development and tests do not have."""

    # No default is safe: too low a count gives all clients the proxy's address and rate limits,
    # and too high a count lets a client choose its address.
    trusted_proxy_count: int = Field(ge=0)
    # Required, because the operator is emailed about members' reports.
    operator_email: EmailStr

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: str) -> str:
        is_repetitive = len(set(secret_key)) < MIN_DISTINCT_SECRET_CHARACTERS
        if is_repetitive or any(word in secret_key.lower() for word in PLACEHOLDER_WORDS):
            raise ValueError("SECRET_KEY is weak: generate one with `openssl rand -hex 32`")
        return secret_key
