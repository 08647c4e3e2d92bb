import io

from alembic import command
from alembic.config import Config

from pincite.database import ALEMBIC_CONFIG_PATH


def test_migrations_match_the_models(settings):
    attributes = {"database_url": str(settings.database_url)}
    output = io.StringIO()

    command.check(Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes=attributes))

    assert "No new upgrade operations" in output.getvalue()
