from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flyday.database import Base, CreationTime, UuidPrimaryKey

SignInMethod = Literal["code", "password"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # Empty between proving the e-mail address and finishing sign-up.
    display_name: Mapped[str] = mapped_column(default="")
    password_hash: Mapped[str | None]
    created_at: Mapped[CreationTime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    method: Mapped[SignInMethod] = mapped_column(Text)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined")


class SocketConnection(Base):
    """An open socket, stored so that any server process can close it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"), index=True)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]


class SignInFailure(Base):
    __tablename__ = "sign_in_failures"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    method: Mapped[SignInMethod] = mapped_column(Text)
    failed_at: Mapped[CreationTime]
