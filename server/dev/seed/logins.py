from dataclasses import dataclass

from werkzeug.security import generate_password_hash

from flyday.auth.models import User
from flyday.database import db

TEST_PASSWORD = "flyday-test-password"


@dataclass(frozen=True)
class Login:
    email: str
    display_name: str
    description: str


WORKER_LOGIN = Login("worker@example.com", "Sam Carter", "Worker with a full planner, on A crew")
SUPERINTENDENT_LOGIN = Login(
    "superintendent@example.com", "Morgan Reid", "Superintendent and owner of Red Hill Mine"
)
SUPERVISOR_LOGIN = Login("supervisor@example.com", "Alex Tan", "Supervisor of A crew")
TEST_LOGINS = [WORKER_LOGIN, SUPERINTENDENT_LOGIN, SUPERVISOR_LOGIN]


def seed_user(login: Login) -> User:
    user = User(
        email=login.email,
        display_name=login.display_name,
        password_hash=generate_password_hash(TEST_PASSWORD),
    )
    db.session.add(user)
    db.session.flush()
    return user
