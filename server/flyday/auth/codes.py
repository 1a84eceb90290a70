"""One-time sign-in codes."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import select

from flyday.auth.failures import begin_sign_in_attempt, commit_sign_in_failure
from flyday.auth.models import SignInCode, User
from flyday.clock import get_current_time
from flyday.database import db
from flyday.dependencies import get_dependencies, get_settings
from flyday.errors import ApiError, FieldError
from flyday.interfaces import Email

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


def hash_code(email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by trying every value.
    key = get_settings().secret_key.encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def send_sign_in_code(email: str) -> None:
    """Replace the code of email and send the new one, whether or not an account exists."""
    begin_sign_in_attempt(email, "code")
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.merge(
        SignInCode(
            email=email,
            code_hash=hash_code(email, code),
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            failed_attempt_count=0,
        )
    )
    db.session.commit()
    body = (
        f"Your Flyday code is {code}.\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, ignore this email."
    )
    try:
        get_dependencies().email_sender.send_email(Email(email, f"Flyday code: {code}", body))
    except OSError as error:
        logger.error("send_email failed for a sign-in code: %s", type(error).__name__)
        message = "We couldn't send the email. Try again shortly."
        raise ApiError(503, "email_unavailable", message) from error


def authenticate_by_code(email: str, code: str) -> User:
    """Consume code and return the user of email, creating the account on first use."""
    begin_sign_in_attempt(email, "code")
    stored_code = db.session.get(SignInCode, email)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failed_attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise FieldError("code", "That code has expired. Ask for a new one.")
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code)):
        stored_code.failed_attempt_count += 1
        commit_sign_in_failure(email, "code")
        raise FieldError("code", "That code isn't right. Check the latest email.")

    db.session.delete(stored_code)
    user = db.session.scalar(select(User).where(User.email == email)) or User(email=email)
    db.session.add(user)
    return user
