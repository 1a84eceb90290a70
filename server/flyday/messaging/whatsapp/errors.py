"""Translates the Cloud API's error codes."""

from flyday.interfaces import DeliveryError

UNREACHABLE_CAUSE = "WhatsApp can't be reached"

RATE_LIMIT_CODES = {4, 80007, 130429, 131056}
OUTAGE_CODES = {131000, 131016, 131057}
CONFIGURATION_CODES = {190, 368, 131031, 131042, 132000, 132001, 132015, 132016, 133010}
RECIPIENT_CAUSES = {
    131026: "Not on WhatsApp",
    131047: "They haven't written in the last 24 hours",
    131049: "WhatsApp held the message back",
}


def create_delivery_error(code: int) -> DeliveryError:
    if code in RATE_LIMIT_CODES:
        return DeliveryError("WhatsApp is limiting messages", is_retryable=True)
    if code in OUTAGE_CODES:
        return DeliveryError(UNREACHABLE_CAUSE, is_retryable=True)
    if code in CONFIGURATION_CODES:
        # Retried so that open requests and offers go out once the operator has fixed the set-up.
        return DeliveryError(f"The WhatsApp set-up needs fixing (error {code})", is_retryable=True)
    cause = RECIPIENT_CAUSES.get(code, f"WhatsApp refused it (error {code})")
    return DeliveryError(cause, is_retryable=False)
