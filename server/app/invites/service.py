import secrets
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.caller import Caller
from app.auth.throttle import build_invite_throttle
from app.database import insert_if_absent
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.invites.models import InviteRecord, InviteState
from app.invites.schemas import Invite, InviteCheck, InviteCreate, InviteStatus
from app.projects.access import lock_project, require_admin
from app.projects.models import MembershipRecord, ProjectRecord, Role

CODE_LENGTH = 8
# Omits the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"

STATUSES_BY_STATE = {
    InviteState.ACTIVE: InviteStatus.VALID,
    InviteState.EXPIRED: InviteStatus.EXPIRED,
    InviteState.USED_UP: InviteStatus.USED_UP,
    InviteState.REVOKED: InviteStatus.INVALID,
}


def describe_invite(invite: InviteRecord) -> Invite:
    return Invite.model_validate(invite, from_attributes=True)


async def add_invite(session: AsyncSession, project_id: UUID, body: InviteCreate) -> InviteRecord:
    """Insert an invite with an unused code. The caller commits."""
    while True:
        invite = InviteRecord(
            code="".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)),
            project_id=project_id,
            role=body.role,
            max_uses=body.max_uses,
            expires_at=body.expires_at,
        )
        if await insert_if_absent(session, invite):
            return invite


async def create_invite(session: AsyncSession, project_id: UUID, body: InviteCreate) -> Invite:
    invite = await add_invite(session, project_id, body)
    await session.commit()
    return describe_invite(invite)


async def list_invites(session: AsyncSession, project_id: UUID) -> list[InviteRecord]:
    invites = await session.exec(
        select(InviteRecord)
        .where(InviteRecord.project_id == project_id)
        .order_by(col(InviteRecord.created_at).desc())
    )
    return list(invites)


async def list_active_invites(session: AsyncSession, project_id: UUID) -> list[InviteRecord]:
    invites = await list_invites(session, project_id)
    return [invite for invite in invites if invite.state == InviteState.ACTIVE]


async def revoke_invite(session: AsyncSession, user: Caller, code: str, address: str) -> Invite:
    invite = await find_invite(session, code, address)
    if invite is None:
        raise NotFoundError
    require_admin(user, invite.project_id)
    invite.revoked = True
    await session.commit()
    return describe_invite(invite)


async def find_invite(session: AsyncSession, code: str, address: str) -> InviteRecord | None:
    """Every lookup by code is throttled, since any of them can confirm a guess."""
    invite = await session.get(InviteRecord, code)
    await build_invite_throttle(address).record_attempt(session, succeeded=invite is not None)
    return invite


def get_invite_status(invite: InviteRecord | None) -> InviteStatus:
    return STATUSES_BY_STATE[invite.state] if invite else InviteStatus.INVALID


async def check_invite(session: AsyncSession, code: str, address: str) -> InviteCheck:
    invite = await find_invite(session, code, address)
    status = get_invite_status(invite)
    if invite is None or status != InviteStatus.VALID:
        return InviteCheck(status=status, project_name=None, role=None)
    project = await session.get_one(ProjectRecord, invite.project_id)
    return InviteCheck(status=status, project_name=project.name, role=invite.role)


def require_active_invite(invite: InviteRecord | None) -> InviteRecord:
    status = get_invite_status(invite)
    if invite is None or status == InviteStatus.INVALID:
        raise ApiError(404, ErrorCode.INVITE_INVALID, "invite code is unknown or revoked")
    if status == InviteStatus.EXPIRED:
        raise ApiError(410, ErrorCode.INVITE_EXPIRED, "invite is past expiresAt")
    if status == InviteStatus.USED_UP:
        raise ApiError(410, ErrorCode.INVITE_USED_UP, f"invite reached maxUses={invite.max_uses}")
    return invite


async def accept_invite(
    session: AsyncSession, user_id: UUID, code: str, address: str
) -> MembershipRecord:
    invite = await find_invite(session, code, address)
    # A used-up invite passes here, because this may be a retry of the request that used it up.
    if invite is None or invite.state != InviteState.USED_UP:
        invite = require_active_invite(invite)
    membership = await redeem_invite(session, invite, user_id)
    await session.commit()
    return membership


async def redeem_invite(
    session: AsyncSession, invite: InviteRecord, user_id: UUID
) -> MembershipRecord:
    """Grant the invite's role, using nothing if the user already has it. The caller commits."""
    await lock_project(session, invite.project_id)
    await session.refresh(invite, with_for_update=True)
    membership = await session.get(MembershipRecord, (user_id, invite.project_id))
    if membership and not membership.removed_at and membership.role in (invite.role, Role.ADMIN):
        return membership

    require_active_invite(invite)
    if membership and membership.removed_at and invite.created_at <= membership.removed_at:
        detail = f"invite was created before user_id={user_id} was removed"
        raise ApiError(403, ErrorCode.INVITE_PREDATES_REMOVAL, detail)

    if membership is None:
        membership = MembershipRecord(
            user_id=user_id, project_id=invite.project_id, role=invite.role
        )
        session.add(membership)
    membership.role = invite.role
    membership.removed_at = None
    invite.uses += 1
    return membership
