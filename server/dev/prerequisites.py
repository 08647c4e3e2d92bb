import shutil

import psycopg
from redis import Redis, RedisError

from dev.database import connect_to_server
from pincite.settings import Settings

REQUIRED_PROGRAMS = {"tesseract": "Tesseract 5", "pandoc": "Pandoc 2.17 or later"}


def find_missing_prerequisite(settings: Settings) -> str | None:
    """Returns one line that says how to fix the first missing prerequisite."""
    try:
        connect_to_server(str(settings.database_url)).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        return f"Start PostgreSQL, or set DATABASE_URL to its address ({reason})."
    try:
        with Redis.from_url(str(settings.redis_url)) as redis:
            redis.ping()
    except RedisError as error:
        return f"Start Redis, or set REDIS_URL to its address ({error})."
    for program, description in REQUIRED_PROGRAMS.items():
        if shutil.which(program) is None:
            return f"Install {description}: `{program}` is not on PATH."
    return None
