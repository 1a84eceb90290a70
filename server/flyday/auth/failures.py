"""The limit on failed sign-ins. It counts by address, so it reveals no account's existence."""

from datetime import timedelta

from sqlalchemy import func, select

from flyday.auth.models import SignInFailure, SignInMethod
from flyday.clock import get_current_time
from flyday.database import acquire_transaction_lock, db
from flyday.errors import ApiError

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(hours=1)
LOCKOUT_MESSAGES: dict[SignInMethod, str] = {
    "code": "Too many wrong codes. Use your password, or try again in an hour.",
    "password": "Too many wrong passwords. Sign in with a code, or try again in an hour.",
}


def begin_sign_in_attempt(email: str, method: SignInMethod) -> None:
    """Serialize attempts for email until the next commit, and refuse one past the limit."""
    acquire_transaction_lock(f"sign-in:{email}")
    failure_count = db.session.execute(
        select(func.count()).where(
            SignInFailure.email == email,
            SignInFailure.method == method,
            SignInFailure.failed_at > get_current_time() - FAILURE_WINDOW,
        )
    ).scalar_one()
    if failure_count >= MAX_FAILURE_COUNT:
        raise ApiError(429, "too_many_requests", LOCKOUT_MESSAGES[method])


def commit_sign_in_failure(email: str, method: SignInMethod) -> None:
    db.session.add(SignInFailure(email=email, method=method))
    db.session.commit()
