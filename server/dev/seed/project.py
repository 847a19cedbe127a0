"""The demo project: a fictional fire on the New South Wales south coast."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import open_database
from app.forms.schemas import Form, FormCreate
from app.forms.service import create_form
from app.forms.templates import FORM_TEMPLATES
from app.layers.importer.normal_form import convert_to_normal_form
from app.layers.schemas import LayerCreate
from app.layers.service import create_layer
from app.projects.models import ProjectRecord, Role
from app.projects.schemas import ProjectCreate
from app.projects.service import add_project
from app.settings import Settings
from app.storage import Storage
from dev.seed.layers import build_demo_layers
from dev.seed.surveys import load_demo_surveys, seed_survey
from dev.seed.team import register_accounts, seed_invites

DEMO_PROJECT = ProjectCreate(name="Wattle Creek fire", extent=(150.15, -35.729, 150.196, -35.694))
LAYER_NAMES_BY_TEMPLATE = {
    "rapid-damage": ["Fire extent", "Property parcels"],
    "building-construction": ["Property parcels"],
    "rural-losses": ["Fire extent", "Roads and fire trails", "Water points"],
}


async def seed_if_empty(settings: Settings) -> None:
    storage = Storage(settings.media_directory)
    storage.prepare_directories()
    async with (
        open_database(settings.database_url) as session_factory,
        session_factory() as session,
    ):
        if await session.scalar(select(ProjectRecord.id).limit(1)):
            return
        # The services commit. Nesting them in one transaction leaves an interrupted seed empty.
        connection = await session.connection()
        async with session_factory(
            bind=connection, join_transaction_mode="rollback_only"
        ) as nested:
            await _seed_project(nested, storage)
        await session.commit()


async def _seed_project(session: AsyncSession, storage: Storage) -> None:
    await add_project(session, DEMO_PROJECT)
    project_id = DEMO_PROJECT.project_id
    await seed_invites(session, project_id)
    [admin] = await register_accounts(session, project_id, Role.ADMIN)
    surveyors = await register_accounts(session, project_id, Role.SURVEYOR)
    layer_ids_by_name = await _seed_layers(session, storage, project_id)
    forms_by_template = await _seed_forms(session, project_id, layer_ids_by_name)
    for template_id, form in forms_by_template.items():
        for demo in load_demo_surveys(template_id):
            await seed_survey(session, storage, demo, form, surveyors[demo.surveyor_index], admin)


async def _seed_layers(
    session: AsyncSession, storage: Storage, project_id: UUID
) -> dict[str, UUID]:
    layer_ids_by_name = {}
    for demo in build_demo_layers():
        body = LayerCreate(name=demo.name, color=demo.color, label_property=demo.label_property)
        layer_file = convert_to_normal_form(demo.serialize_geojson(), DEMO_PROJECT.extent)
        layer = await create_layer(session, storage, project_id, body, layer_file)
        layer_ids_by_name[layer.name] = layer.id
    return layer_ids_by_name


async def _seed_forms(
    session: AsyncSession, project_id: UUID, layer_ids_by_name: dict[str, UUID]
) -> dict[str, Form]:
    forms_by_template = {}
    for template in FORM_TEMPLATES:
        layer_ids = [layer_ids_by_name[name] for name in LAYER_NAMES_BY_TEMPLATE[template.id]]
        body = FormCreate(name=template.name, steps=template.steps, layer_ids=layer_ids)
        forms_by_template[template.id] = await create_form(session, project_id, body)
    return forms_by_template
