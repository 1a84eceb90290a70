from apiflask import APIBlueprint, EmptySchema

from flyday.auth.sessions import get_current_user, token_auth
from flyday.billing.commands import set_plan
from flyday.billing.schemas import BillingStatusResponse, PurchaseRequest
from flyday.billing.subscriptions import set_user_plan
from flyday.database import db
from flyday.dependencies import get_dependencies, get_settings
from flyday.errors import ApiError

blueprint = APIBlueprint("billing", __name__, cli_group="billing")
blueprint.cli.add_command(set_plan)


@blueprint.get("/billing")
@blueprint.auth_required(token_auth)
@blueprint.output(BillingStatusResponse)
def get_billing_status() -> BillingStatusResponse:
    return BillingStatusResponse(
        can_verify_receipts=get_dependencies().receipt_verifier is not None,
        operator_email=get_settings().operator_email,
    )


@blueprint.post("/billing/purchases")
@blueprint.auth_required(token_auth)
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def post_purchase(body: PurchaseRequest) -> str:
    user = get_current_user()
    receipt_verifier = get_dependencies().receipt_verifier
    if receipt_verifier is None:
        raise ApiError(409, "billing_unavailable", "The site plan can't be bought in the app.")
    if not receipt_verifier.verify_receipt(body.receipt, user.id):
        raise ApiError(422, "invalid_receipt", "We couldn't confirm that purchase with the store.")
    set_user_plan(user.id, "paid", actor_id=user.id)
    db.session.commit()
    return ""
