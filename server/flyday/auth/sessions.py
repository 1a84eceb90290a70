"""Bearer tokens. A token names a session row, and the row holds the expiry time."""

from datetime import timedelta
from functools import partial
from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import disconnect
from jwt import PyJWTError
from sqlalchemy import ColumnElement, delete, select

from flyday.auth.models import SignInMethod, SocketConnection, User, UserSession
from flyday.clock import get_current_time
from flyday.database import db, run_after_commit

SESSION_LIFETIME = timedelta(days=60)
RENEWAL_INTERVAL = timedelta(hours=1)
USER_ID_CLAIM = "user_id"

token_auth = HTTPTokenAuth()


def create_session_token(user: User, method: SignInMethod) -> str:
    expires_at = get_current_time() + SESSION_LIFETIME
    session = UserSession(user=user, method=method, expires_at=expires_at)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(
        identity=str(session.id),
        expires_delta=False,
        additional_claims={USER_ID_CLAIM: str(user.id)},
    )
    return token


def read_token_claims(token: str) -> dict[str, str]:
    """Return the claims of token, or {} if this server did not sign it."""
    try:
        claims: dict[str, str] = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return {}
    return claims


def authenticate_token(token: str) -> UserSession | None:
    """Return the live session that token names, and extend its lifetime."""
    session_id = read_token_claims(token).get("sub")
    session = db.session.get(UserSession, UUID(session_id)) if session_id else None
    now = get_current_time()
    if session is None or session.expires_at <= now:
        return None
    if session.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        session.expires_at = now + SESSION_LIFETIME
        db.session.commit()
    return session


token_auth.verify_token(authenticate_token)


def get_current_session() -> UserSession:
    return cast(UserSession, token_auth.current_user)


def get_current_user() -> User:
    return get_current_session().user


def close_sockets(*conditions: ColumnElement[bool]) -> None:
    """Disconnect, after the commit, each SocketConnection that matches conditions."""
    statement = delete(SocketConnection).where(*conditions).returning(SocketConnection.socket_id)
    for socket_id in db.session.scalars(statement):
        run_after_commit(partial(disconnect, socket_id, namespace="/"))


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete each UserSession that matches conditions and close its sockets."""
    close_sockets(SocketConnection.session_id.in_(select(UserSession.id).where(*conditions)))
    db.session.execute(delete(UserSession).where(*conditions))
