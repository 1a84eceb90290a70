from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from flyday.auth.sessions import get_current_user, token_auth
from flyday.database import db
from flyday.sites import invitation_routes, lifecycle, member_routes, ticket_routes
from flyday.sites.access import require_owner, require_superintendent
from flyday.sites.listing import build_site_response, list_managed_sites
from flyday.sites.locking import lock_site
from flyday.sites.members import get_active_member
from flyday.sites.schemas import (
    SiteCreationRequest,
    SiteListResponse,
    SiteResponse,
    SiteSettingsRequest,
    SiteTransferRequest,
)
from flyday.sites.settings import update_site_settings

blueprint = APIBlueprint("sites", __name__)
blueprint.register_blueprint(member_routes.blueprint)
blueprint.register_blueprint(invitation_routes.blueprint)
blueprint.register_blueprint(ticket_routes.blueprint)


@blueprint.get("/sites")
@blueprint.auth_required(token_auth)
@blueprint.output(SiteListResponse)
def list_sites() -> SiteListResponse:
    return SiteListResponse(sites=list_managed_sites(get_current_user()))


@blueprint.post("/sites")
@blueprint.auth_required(token_auth)
@blueprint.input(SiteCreationRequest, arg_name="body")
@blueprint.output(SiteResponse, status_code=201)
def post_site(body: SiteCreationRequest) -> SiteResponse:
    user = get_current_user()
    site = lifecycle.create_site(user, body)
    db.session.commit()
    return build_site_response(site, user, "superintendent")


@blueprint.patch("/sites/<uuid:site_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(SiteSettingsRequest, arg_name="body")
@blueprint.output(SiteResponse)
def patch_site(site_id: UUID, body: SiteSettingsRequest) -> SiteResponse:
    lock_site(site_id)
    access = require_superintendent(site_id)
    update_site_settings(access, body)
    db.session.commit()
    return build_site_response(access.site, access.user, access.access_level)


@blueprint.post("/sites/<uuid:site_id>/transfer")
@blueprint.auth_required(token_auth)
@blueprint.input(SiteTransferRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def post_site_transfer(site_id: UUID, body: SiteTransferRequest) -> str:
    lock_site(site_id)
    lifecycle.transfer_site(require_owner(site_id), get_active_member(site_id, body.member_id))
    db.session.commit()
    return ""


@blueprint.delete("/sites/<uuid:site_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_site(site_id: UUID) -> str:
    lock_site(site_id)
    lifecycle.delete_site(require_owner(site_id).site)
    db.session.commit()
    return ""
