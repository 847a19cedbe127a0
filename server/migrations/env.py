from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import app.main  # noqa: F401  (Importing the routers registers every table.)
from app.database import build_driver_url
from app.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
