from tests.absences.fixtures import member, supervisor, supervisor_client, worker, worker_client
from tests.attendance.fixtures import owner

__all__ = ["member", "owner", "supervisor", "supervisor_client", "worker", "worker_client"]
