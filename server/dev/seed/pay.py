from datetime import date
from uuid import uuid4

from flyday.auth.models import User
from flyday.planner.mutations import save_records
from flyday.planner.record_schemas import SINGLETON_KEY, PayProfileData, ScenarioData

JULY = 7
SCENARIOS = [
    ScenarioData(name="Leading hand offer", rate_delta=100, extra_swings=0, unpaid_days=0),
    ScenarioData(name="Bali in June", rate_delta=0, extra_swings=0, unpaid_days=14),
]


def seed_pay(worker: User, today: date) -> None:
    profile = PayProfileData(
        basis="dayRate",
        day_rate=750,
        travel_rate=200,
        hourly_rate=0,
        annual_salary=0,
        usual_shift_hours=12,
        super_rate=0.12,
        savings_pct=0.1,
        tax_year=today.year + 1 if today.month >= JULY else today.year,
        tax_brackets=None,
        includes_levy_and_offset=True,
        has_study_loan=False,
        is_leave_paid=True,
    )
    save_records(worker.id, {SINGLETON_KEY: profile})
    save_records(worker.id, {str(uuid4()): scenario for scenario in SCENARIOS})
