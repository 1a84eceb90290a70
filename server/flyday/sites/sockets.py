"""Socket.IO connections. A socket authenticates for one site and joins that site's room."""

from typing import cast
from uuid import UUID

from flask import current_app, request
from flask_socketio import disconnect, join_room
from pydantic import ValidationError
from sqlalchemy import delete, select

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
    # The row is already deleted, and close_sockets calls this while its session is committing.
    if reason == socketio.reason.SERVER_DISCONNECT:
        return
    db.session.execute(delete(SocketConnection).filter_by(socket_id=get_socket_id()))
    db.session.commit()


def close_site_sockets(site_id: UUID, user_id: UUID) -> None:
    """Call it when the user's access changes. A client that still has access reconnects."""
    close_sockets(SocketConnection.site_id == site_id, SocketConnection.user_id == user_id)


def close_revoked_sockets() -> None:
    """Disconnect each socket of this process whose SocketConnection row has been deleted.

    close_sockets reaches another process through Redis, which loses the message during an outage.
    """
    manager = current_app.extensions["socketio"].server.manager
    local_socket_ids = {
        socket_id
        for socket_id, _ in manager.get_participants("/", room=None)
        # A socket that is still connecting has no row yet, and is only in its own room.
        if len(manager.get_rooms(socket_id, "/")) > 1
    }
    stored_socket_ids = db.session.scalars(
        select(SocketConnection.socket_id).where(SocketConnection.socket_id.in_(local_socket_ids))
    )
    for socket_id in local_socket_ids.difference(stored_socket_ids):
        disconnect(socket_id, namespace="/")


def handle_socket_error(error: BaseException) -> bool:
    """Return False, which refuses the socket if error came from connect_socket."""
    log_exception(error, "a socket")
    return False


def register_socket_handlers() -> None:
    socketio.on_error_default(handle_socket_error)
    socketio.on_event("connect", connect_socket)
    socketio.on_event("disconnect", disconnect_socket)
