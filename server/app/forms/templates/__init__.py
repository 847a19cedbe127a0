"""The forms that an admin can start from, one TOML file each."""

import tomllib
from pathlib import Path

from app.forms.schemas import FormTemplate


def _load_template(template_id: str) -> FormTemplate:
    with (Path(__file__).parent / f"{template_id}.toml").open("rb") as file:
        return FormTemplate.model_validate({"id": template_id, **tomllib.load(file)})


FORM_TEMPLATES = [
    _load_template("rapid-damage"),
    _load_template("building-construction"),
    _load_template("rural-losses"),
]
