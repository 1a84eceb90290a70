from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from flyday.auth.sessions import token_auth
from flyday.database import db
from flyday.sites.access import require_superintendent, require_supervisor
from flyday.sites.crews import rename_crew
from flyday.sites.locking import lock_site
from flyday.sites.member_editing import add_member, update_member
from flyday.sites.member_removal import archive_member, unlink_member
from flyday.sites.members import (
    get_active_member,
    get_manageable_member,
    list_members,
)
from flyday.sites.schemas import (
    CrewRenameRequest,
    MemberListResponse,
    MemberRequest,
    MemberResponse,
)
from flyday.sites.ticket_types import list_ticket_types

blueprint = APIBlueprint("members", __name__)


@blueprint.get("/sites/<uuid:site_id>/members")
@blueprint.auth_required(token_auth)
@blueprint.output(MemberListResponse)
def get_members(site_id: UUID) -> MemberListResponse:
    return MemberListResponse(
        members=list_members(require_supervisor(site_id)),
        ticket_names=[ticket_type.name for ticket_type in list_ticket_types(site_id)],
    )


@blueprint.post("/sites/<uuid:site_id>/members")
@blueprint.auth_required(token_auth)
@blueprint.input(MemberRequest, arg_name="body")
@blueprint.output(MemberResponse, status_code=201)
def post_member(site_id: UUID, body: MemberRequest) -> MemberResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    response = add_member(access, body)
    db.session.commit()
    return response


@blueprint.put("/sites/<uuid:site_id>/members/<uuid:member_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(MemberRequest, arg_name="body")
@blueprint.output(MemberResponse)
def put_member(site_id: UUID, member_id: UUID, body: MemberRequest) -> MemberResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    response = update_member(access, get_active_member(site_id, member_id), body)
    db.session.commit()
    return response


@blueprint.delete("/sites/<uuid:site_id>/members/<uuid:member_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_member(site_id: UUID, member_id: UUID) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    archive_member(access, get_manageable_member(access, member_id))
    db.session.commit()
    return ""


@blueprint.delete("/sites/<uuid:site_id>/members/<uuid:member_id>/link")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_member_link(site_id: UUID, member_id: UUID) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    unlink_member(access, get_manageable_member(access, member_id))
    db.session.commit()
    return ""


@blueprint.post("/sites/<uuid:site_id>/crews/rename")
@blueprint.auth_required(token_auth)
@blueprint.input(CrewRenameRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def post_crew_rename(site_id: UUID, body: CrewRenameRequest) -> str:
    lock_site(site_id)
    access = require_superintendent(site_id)
    rename_crew(access, body.crew_name, body.new_name)
    db.session.commit()
    return ""
