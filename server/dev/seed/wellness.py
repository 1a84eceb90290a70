from datetime import date, timedelta
from uuid import uuid4

from dev.seed.rosters import CYCLE_DAY_CODES, get_crew_anchor_date
from flyday.auth.models import User
from flyday.clock import get_current_time
from flyday.planner.mutations import save_records
from flyday.planner.record_schemas import HabitData, HabitLogData, WellbeingLogData

# Name, the weekdays on which it is done (0 is Monday), and the days since it was started.
HABIT_ROWS = [
    ("Gym", {0, 2, 3, 5}, 46),
    ("Call home", set(range(7)), 12),
]
# One value for each day of CYCLE_DAY_CODES: days, nights, then the break.
FATIGUE_BY_CYCLE_DAY = [1, 2, 2, 2, 3, 3, 3, 5, 4, 4, 3, 4, 4, 5, 4, 3, 2, 1, 1, 1, 2]


def list_past_dates(today: date, day_count: int) -> list[date]:
    return [today - timedelta(days=days_ago) for days_ago in range(1, day_count + 1)]


def seed_habits(worker: User, today: date) -> None:
    for name, weekdays, age_days in HABIT_ROWS:
        habit_id = str(uuid4())
        created_at = get_current_time() - timedelta(days=age_days)
        habit = HabitData(name=name, target_per_week=len(weekdays), created_at=created_at)
        logs = {
            f"{habit_id}:{log_date}": HabitLogData(done=True)
            for log_date in list_past_dates(today, age_days)
            if log_date.weekday() in weekdays
        }
        save_records(worker.id, {habit_id: habit, **logs})


def build_check_in(log_date: date, anchor_date: date) -> WellbeingLogData:
    cycle_day_index = (log_date - anchor_date).days % len(CYCLE_DAY_CODES)
    variation = 1 if log_date.day % 4 == 0 else 0
    fatigue = max(FATIGUE_BY_CYCLE_DAY[cycle_day_index] - variation, 1)
    return WellbeingLogData(sleep_hours=8 - fatigue / 2, mood=5 - fatigue // 2, fatigue=fatigue)


def seed_wellness(worker: User, today: date) -> None:
    seed_habits(worker, today)
    anchor_date = get_crew_anchor_date(today)
    log_dates = [today, *list_past_dates(today, 3 * len(CYCLE_DAY_CODES))]
    save_records(
        worker.id, {str(log_date): build_check_in(log_date, anchor_date) for log_date in log_dates}
    )
