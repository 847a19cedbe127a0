from pathlib import Path

from app.settings import Settings


class DevSettings(Settings):
    """The production variables, with defaults for a developer's machine."""

    database_url: str = "postgresql://localhost/banksia"
    media_directory: Path = Path(__file__).parents[1] / "media"
