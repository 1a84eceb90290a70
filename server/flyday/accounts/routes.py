from apiflask import APIBlueprint, EmptySchema

from flyday.accounts.deletion import delete_user, is_account_deleted
from flyday.accounts.schemas import DeletionStatusRequest, DeletionStatusResponse, ProfileRequest
from flyday.auth.schemas import UserResponse
from flyday.auth.sessions import get_current_user, token_auth
from flyday.database import db
from flyday.planner.mutations import save_records
from flyday.planner.record_schemas import SINGLETON_KEY, ProfileData
from flyday.rate_limits import PER_ADDRESS_LIMIT, limiter

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(UserResponse)
def get_profile() -> UserResponse:
    return UserResponse.model_validate(get_current_user())


@blueprint.patch("/me")
@blueprint.auth_required(token_auth)
@blueprint.input(ProfileRequest, arg_name="body")
@blueprint.output(UserResponse)
def update_profile(body: ProfileRequest) -> UserResponse:
    user = get_current_user()
    save_records(user.id, {SINGLETON_KEY: ProfileData(display_name=body.display_name)})
    db.session.commit()
    return UserResponse.model_validate(user)


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> str:
    delete_user(get_current_user())
    db.session.commit()
    return ""


@blueprint.post("/auth/deletion-status")
@limiter.limit(PER_ADDRESS_LIMIT)
@blueprint.input(DeletionStatusRequest, arg_name="body")
@blueprint.output(DeletionStatusResponse)
def get_deletion_status(body: DeletionStatusRequest) -> DeletionStatusResponse:
    return DeletionStatusResponse(is_deleted=is_account_deleted(body.token))
