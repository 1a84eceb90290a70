"""Yes and No answers, and the button payloads that carry them."""

import re
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

Answer = Literal["yes", "no"]

PAYLOAD_PATTERN = re.compile(r"(yes|no):([0-9a-f]{32})")


@dataclass(frozen=True)
class AnswerResult:
    # False when the answer had no effect.
    is_applied: bool
    # The outcome in the crew member's words.
    message: str


SUPERSEDED_RESULT = AnswerResult(False, "We already have a newer answer from you.")


def build_button_payload(question_id: UUID, answer: Answer) -> str:
    return f"{answer}:{question_id.hex}"


def parse_button_payload(payload: str) -> tuple[UUID, Answer] | None:
    match = PAYLOAD_PATTERN.fullmatch(payload)
    if match is None:
        return None
    return UUID(match[2]), "yes" if match[1] == "yes" else "no"
