"""Reads a typed reply. Only a whole message counts, so "no worries" is not a No."""

import re
from typing import Literal

Intent = Literal["yes", "no", "stop", "start"]

PHRASES_BY_INTENT: dict[Intent, set[str]] = {
    "yes": {
        *("yes", "y", "ye", "yep", "yup", "yeah", "yea", "yeh", "ya", "sure", "confirm"),
        *("confirmed", "ill be there", "yes ill be there", "yes i can", "👍", "👌", "✅", "✔"),
    },
    "no": {
        *("no", "n", "nah", "nope", "na", "cant", "i cant", "no i cant", "cant make it"),
        *("i cant make it", "no cant make it", "not coming", "👎", "❌"),
    },
    "stop": {"stop", "unsubscribe", "opt out"},
    "start": {"start", "unstop", "opt in"},
}
INTENTS_BY_PHRASE = {
    phrase: intent for intent, phrases in PHRASES_BY_INTENT.items() for phrase in phrases
}
COURTESY_WORDS = {"thanks", "thank", "you", "cheers", "ta", "mate", "boss", "please", "sorry"}

# Apostrophes, emoji skin tones and the emoji variation selector.
IGNORED_CHARACTER_PATTERN = re.compile("['’\U0001f3fb-\U0001f3ff\ufe0f]")
# A word or a single symbol. A question mark is a token, so "yes?" is unclear.
TOKEN_PATTERN = re.compile(r"\w+|[^\w\s.,!-]")


def interpret_text(text: str) -> Intent | None:
    """Return None if text is unclear."""
    all_tokens = TOKEN_PATTERN.findall(IGNORED_CHARACTER_PATTERN.sub("", text.casefold()))
    tokens = [token for token in all_tokens if token not in COURTESY_WORDS]
    if intent := INTENTS_BY_PHRASE.get(" ".join(tokens)):
        return intent
    # "yep 👍" agrees with itself, and "yeah nah" does not.
    token_intents = {INTENTS_BY_PHRASE.get(token) for token in tokens}
    return token_intents.pop() if len(token_intents) == 1 else None
