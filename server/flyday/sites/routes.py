from apiflask import APIBlueprint

from flyday.auth.sessions import get_current_user, token_auth
from flyday.sites.listing import list_managed_sites
from flyday.sites.schemas import SiteListResponse

blueprint = APIBlueprint("sites", __name__)


@blueprint.get("/sites")
@blueprint.auth_required(token_auth)
@blueprint.output(SiteListResponse)
def list_sites() -> SiteListResponse:
    return SiteListResponse(sites=list_managed_sites(get_current_user()))
