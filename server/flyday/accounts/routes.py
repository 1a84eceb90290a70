from apiflask import APIBlueprint, EmptySchema

from flyday.accounts.deletion import delete_user
from flyday.auth.sessions import get_current_user, token_auth
from flyday.database import db

blueprint = APIBlueprint("accounts", __name__)


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> str:
    delete_user(get_current_user())
    db.session.commit()
    return ""
