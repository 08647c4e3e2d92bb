import os
from pathlib import Path
from typing import Any

from pincite.settings import Settings

DEV_DEFAULTS: dict[str, Any] = {
    "database_url": "postgresql://postgres@127.0.0.1:5432/pincite_dev",
    "redis_url": "redis://127.0.0.1:6379",
    "session_secret": "development-only-secret-0123456789abcdef",
    "storage_url": (Path(__file__).resolve().parent.parent / ".data" / "files").as_uri(),
    "cors_origins": "*",
    "rate_limit_multiplier": 10_000,
}


def load_dev_settings(**overrides: Any) -> Settings:
    """Takes each setting from `overrides`, the environment or DEV_DEFAULTS, in that order."""
    defaults = {name: value for name, value in DEV_DEFAULTS.items() if not os.getenv(name.upper())}
    return Settings(**defaults | overrides)
