from pathlib import Path

from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """Environment variables that migrations and the command line need."""

    database_url: str


class Settings(DatabaseSettings):
    """Environment variables that the API needs."""

    media_directory: Path
