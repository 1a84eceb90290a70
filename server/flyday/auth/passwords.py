import secrets
from datetime import timedelta

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from flyday.auth.failures import begin_sign_in_attempt, commit_sign_in_failure
from flyday.auth.models import User, UserSession
from flyday.auth.sessions import revoke_sessions
from flyday.clock import get_current_time
from flyday.database import db
from flyday.errors import ApiError, FieldError

PASSWORD_RESET_WINDOW = timedelta(minutes=15)
# Checked when there is no stored hash, so that response time reveals no account's existence.
UNMATCHABLE_PASSWORD_HASH = generate_password_hash(secrets.token_hex())


def find_user_by_password(email: str, password: str) -> User | None:
    """Return the user whose credentials match, or count a failure for email."""
    begin_sign_in_attempt(email, "password")
    user = db.session.scalar(select(User).where(User.email == email))
    password_hash = user.password_hash if user else None
    if check_password_hash(password_hash or UNMATCHABLE_PASSWORD_HASH, password):
        return user
    commit_sign_in_failure(email, "password")
    return None


def authenticate_by_password(email: str, password: str) -> User:
    user = find_user_by_password(email, password)
    if user is None:
        message = "That email and password don't match."
        raise ApiError(401, "invalid_credentials", message, {"password": message})
    return user


def needs_current_password(session: UserSession) -> bool:
    """A recent code sign-in replaces the current password: that is the reset path."""
    session_age = get_current_time() - session.created_at
    is_reset_allowed = session.method == "code" and session_age < PASSWORD_RESET_WINDOW
    return session.user.password_hash is not None and not is_reset_allowed


def change_password(session: UserSession, password: str, current_password: str) -> None:
    """Set the password of the session's user and revoke that user's other sessions."""
    user = session.user
    if needs_current_password(session) and not find_user_by_password(user.email, current_password):
        raise FieldError("currentPassword", "That isn't your current password.")
    user.password_hash = generate_password_hash(password)
    revoke_sessions(UserSession.user_id == user.id, UserSession.id != session.id)
