"""The schema and key format of each record kind.

A record that can exist only once has a natural key, so two offline devices create no duplicate.
Only the canonical spelling of a key is valid, for the same reason.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from flyday.planner.record_schemas import (
    SINGLETON_KEY,
    AnyRecordData,
    DayEntryData,
    HabitData,
    HabitLogData,
    PatternData,
    PayProfileData,
    PreferencesData,
    ProfileData,
    RecordKind,
    ScenarioData,
    TicketData,
    WellbeingLogData,
)
from flyday.schemas import MAX_DATE, MIN_DATE


def is_singleton_key(key: str) -> bool:
    return key == SINGLETON_KEY


def is_date_key(key: str) -> bool:
    try:
        key_date = date.fromisoformat(key)
    except ValueError:
        return False
    return key == key_date.isoformat() and MIN_DATE <= key_date <= MAX_DATE


def is_uuid_key(key: str) -> bool:
    try:
        return key == str(UUID(key))
    except ValueError:
        return False


def is_habit_log_key(key: str) -> bool:
    habit_id, _, log_date = key.partition(":")
    return is_uuid_key(habit_id) and is_date_key(log_date)


@dataclass(frozen=True)
class KindDefinition:
    schema: type[AnyRecordData]
    is_valid_key: Callable[[str], bool]


KIND_DEFINITIONS: dict[RecordKind, KindDefinition] = {
    "pattern": KindDefinition(PatternData, is_date_key),
    "dayEntry": KindDefinition(DayEntryData, is_date_key),
    "payProfile": KindDefinition(PayProfileData, is_singleton_key),
    "scenario": KindDefinition(ScenarioData, is_uuid_key),
    "ticket": KindDefinition(TicketData, is_uuid_key),
    "habit": KindDefinition(HabitData, is_uuid_key),
    "habitLog": KindDefinition(HabitLogData, is_habit_log_key),
    "wellbeingLog": KindDefinition(WellbeingLogData, is_date_key),
    "preferences": KindDefinition(PreferencesData, is_singleton_key),
    "profile": KindDefinition(ProfileData, is_singleton_key),
}
