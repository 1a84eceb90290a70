from hashlib import sha256

from apiflask import APIBlueprint, EmptySchema
from flask import request
from pydantic import ValidationError

from flyday.auth.codes import authenticate_by_code, send_sign_in_code
from flyday.auth.models import SignInMethod, User, UserSession
from flyday.auth.passwords import authenticate_by_password, change_password, needs_current_password
from flyday.auth.schemas import (
    CodeRequest,
    CodeVerificationRequest,
    LoginRequest,
    PasswordRequest,
    PasswordStatusResponse,
    SessionResponse,
    UserResponse,
)
from flyday.auth.sessions import (
    create_session_token,
    get_current_session,
    revoke_sessions,
    token_auth,
)
from flyday.database import db
from flyday.rate_limits import PER_ADDRESS_LIMIT, limiter

CODES_PER_EMAIL_LIMIT = "20 per hour"

blueprint = APIBlueprint("auth", __name__)


def get_requested_email() -> str:
    """Return the rate limit key. An invalid body, which the route refuses, is its own key."""
    try:
        return CodeRequest.model_validate_json(request.get_data()).email
    except ValidationError:
        return sha256(request.get_data()).hexdigest()


def start_session(user: User, method: SignInMethod) -> SessionResponse:
    token = create_session_token(user, method)
    db.session.commit()
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@blueprint.post("/auth/login")
@limiter.limit(PER_ADDRESS_LIMIT)
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionResponse)
def sign_in_with_password(body: LoginRequest) -> SessionResponse:
    return start_session(authenticate_by_password(body.email, body.password), "password")


@blueprint.post("/auth/code/request")
@limiter.limit(PER_ADDRESS_LIMIT)
@limiter.limit(CODES_PER_EMAIL_LIMIT, key_func=get_requested_email)
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def request_code(body: CodeRequest) -> str:
    send_sign_in_code(body.email)
    return ""


@blueprint.post("/auth/code/verify")
@limiter.limit(PER_ADDRESS_LIMIT)
@blueprint.input(CodeVerificationRequest, arg_name="body")
@blueprint.output(SessionResponse)
def sign_in_with_code(body: CodeVerificationRequest) -> SessionResponse:
    return start_session(authenticate_by_code(body.email, body.code), "code")


@blueprint.post("/auth/logout")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    revoke_sessions(UserSession.id == get_current_session().id)
    db.session.commit()
    return ""


@blueprint.get("/me/password")
@blueprint.auth_required(token_auth)
@blueprint.output(PasswordStatusResponse)
def get_password_status() -> PasswordStatusResponse:
    session = get_current_session()
    return PasswordStatusResponse(
        has_password=session.user.password_hash is not None,
        needs_current_password=needs_current_password(session),
    )


@blueprint.put("/me/password")
@blueprint.auth_required(token_auth)
@blueprint.input(PasswordRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def set_password(body: PasswordRequest) -> str:
    change_password(get_current_session(), body.password, body.current_password)
    db.session.commit()
    return ""
