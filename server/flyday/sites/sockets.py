"""Socket.IO connections. A socket authenticates for one site and joins that site's room."""

from typing import cast
from uuid import UUID

from flask import request
from flask_socketio import join_room
from pydantic import ValidationError
from sqlalchemy import delete

from flyday.auth.models import SocketConnection
from flyday.auth.sessions import authenticate_token, close_sockets
from flyday.database import db
from flyday.exception_log import log_exception
from flyday.realtime import get_site_room, socketio
from flyday.schemas import ApiModel
from flyday.sites.access import find_site_access


class SocketCredentials(ApiModel):
    token: str
    site_id: UUID


def get_socket_id() -> str:
    # Flask-SocketIO documents request.sid, which Flask's Request type does not declare.
    return cast(str, getattr(request, "sid", None))


def connect_socket(auth: object = None) -> bool:
    try:
        credentials = SocketCredentials.model_validate(auth)
    except ValidationError:
        return False
    session = authenticate_token(credentials.token)
    if session is None:
        return False
    access = find_site_access(credentials.site_id, session.user)
    if access is None or access.access_level == "worker":
        return False

    db.session.add(
        SocketConnection(
            socket_id=get_socket_id(),
            session_id=session.id,
            user_id=session.user_id,
            site_id=credentials.site_id,
        )
    )
    db.session.commit()
    join_room(get_site_room(credentials.site_id))
    return True


def disconnect_socket(reason: str) -> None:
    # close_sockets has deleted the row, and calls this while its session is still committing.
    if reason == socketio.reason.SERVER_DISCONNECT:
        return
    db.session.execute(delete(SocketConnection).filter_by(socket_id=get_socket_id()))
    db.session.commit()


def close_site_sockets(site_id: UUID, user_id: UUID) -> None:
    """Call it when the user's access changes. A client that still has access reconnects."""
    close_sockets(SocketConnection.site_id == site_id, SocketConnection.user_id == user_id)


def handle_socket_error(error: BaseException) -> bool:
    """Return False, which refuses the socket if error came from connect_socket."""
    log_exception(error, "a socket")
    return False


def register_socket_handlers() -> None:
    socketio.on_error_default(handle_socket_error)
    socketio.on_event("connect", connect_socket)
    socketio.on_event("disconnect", disconnect_socket)
