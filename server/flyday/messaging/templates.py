"""The message templates. docs/whatsapp.md gives the operator the same texts to register."""

from dataclasses import dataclass


@dataclass(frozen=True)
class MessageTemplate:
    name: str
    # A format string over the member's name, the site's name and the shift.
    text: str


ATTENDANCE_REQUEST_TEMPLATE = MessageTemplate(
    "flyday_attendance_request",
    "Hi {0}, you're rostered at {1} for {2}. Are you coming in? "
    "Reply STOP to turn off these messages.",
)
COVER_OFFER_TEMPLATE = MessageTemplate(
    "flyday_cover_offer",
    "Hi {0}, cover is needed at {1} for {2}. Can you work it? The first Yes gets the shift. "
    "Reply STOP to turn off these messages.",
)
COVER_ASSIGNED_TEMPLATE = MessageTemplate(
    "flyday_cover_assigned",
    "Hi {0}, you're now rostered as cover at {1} for {2}. "
    "Call your superintendent if that isn't right.",
)
COVER_CANCELLED_TEMPLATE = MessageTemplate(
    "flyday_cover_cancelled",
    "Hi {0}, you're no longer needed as cover at {1} for {2}. "
    "Call your superintendent if that isn't right.",
)
