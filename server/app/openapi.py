"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from app.main import build_api
from app.settings import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def write_openapi() -> None:
    api = build_api(Settings(database_url="", media_directory=Path()))
    OPENAPI_PATH.write_text(json.dumps(api.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    write_openapi()
