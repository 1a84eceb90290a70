from sqlalchemy import delete

from flyday.auth.failures import FAILURE_WINDOW
from flyday.auth.models import SignInCode, SignInFailure, UserSession
from flyday.auth.sessions import revoke_sessions
from flyday.clock import get_current_time
from flyday.database import db


def delete_expired_credentials() -> None:
    now = get_current_time()
    revoke_sessions(UserSession.expires_at <= now)
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(SignInFailure).where(SignInFailure.failed_at <= now - FAILURE_WINDOW))
    db.session.commit()
