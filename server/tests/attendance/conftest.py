from tests.attendance.fixtures import owner

__all__ = ["owner"]
