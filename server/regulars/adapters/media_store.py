"""Storage for uploaded pictures. A key is a relative path such as `photos/ID.webp`."""

from pathlib import Path
from typing import Protocol

from werkzeug.security import safe_join


class MediaStore(Protocol):
    def save(self, key: str, content: bytes) -> None: ...

    def load(self, key: str) -> bytes | None:
        """Return None if nothing is stored under `key`."""

    def delete(self, key: str) -> None:
        """Do nothing if nothing is stored under `key`, and raise OSError on a failure."""


class FileMediaStore:
    """Files under `directory`, which all web and Celery workers must share."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def save(self, key: str, content: bytes) -> None:
        path = self.resolve_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def load(self, key: str) -> bytes | None:
        try:
            return self.resolve_path(key).read_bytes()
        except FileNotFoundError:
            return None

    def delete(self, key: str) -> None:
        self.resolve_path(key).unlink(missing_ok=True)

    def resolve_path(self, key: str) -> Path:
        path = safe_join(str(self.directory), key)
        if path is None:
            raise ValueError(f"key must be a path inside the media directory, got {key!r}")
        return Path(path)
