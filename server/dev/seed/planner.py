from flyday.auth.models import User
from flyday.planner.mutations import save_records
from flyday.planner.record_schemas import DEFAULT_PREFERENCES, SINGLETON_KEY


def seed_preferences(worker: User, superintendent: User, supervisor: User) -> None:
    roster_preferences = DEFAULT_PREFERENCES.model_copy(update={"default_side": "roster"})
    save_records(worker.id, {SINGLETON_KEY: DEFAULT_PREFERENCES})
    save_records(superintendent.id, {SINGLETON_KEY: roster_preferences})
    save_records(supervisor.id, {SINGLETON_KEY: roster_preferences})
