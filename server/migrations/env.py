"""Runs migrations on the database that the caller or `DATABASE_URL` names."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from pincite.database import build_driver_url
from pincite.models.metadata import load_metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
