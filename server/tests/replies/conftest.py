from tests.attendance.fixtures import client, owner, set_time, site

__all__ = ["client", "owner", "set_time", "site"]
