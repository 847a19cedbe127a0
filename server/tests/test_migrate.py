from io import StringIO

from alembic import command

from app.migrate import build_alembic_config


def test_migrations_match_the_models(settings):
    config = build_alembic_config(settings.database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue().strip() == "No new upgrade operations detected."
