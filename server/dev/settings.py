from pathlib import Path
from typing import Self

from pydantic import model_validator
from sqlalchemy import make_url

from regulars.settings import Settings


class DevSettings(Settings):
    """The production settings, with defaults for one developer's machine."""

    database_url: str = "postgresql://127.0.0.1:5432/regulars_dev"
    # Replaces the database in database_url, so that a test run can have its own on that server.
    database_name: str | None = None
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "regulars_dev"
    secret_key: str = "development-only-secret-key-0123456789"
    public_url: str = "http://127.0.0.1:8000"
    media_directory: Path = Path("var/media").absolute()

    operator_email: str | None = "operator@example.com"

    mail_server: str = "127.0.0.1"
    mail_use_tls: bool = False
    mail_default_sender: str = "Regulars <regulars@example.com>"
    mailbox_directory: Path = Path("var/mail")

    @model_validator(mode="after")
    def apply_database_name(self) -> Self:
        if self.database_name is not None:
            url = make_url(self.database_url).set(database=self.database_name)
            self.database_url = url.render_as_string(hide_password=False)
        return self
