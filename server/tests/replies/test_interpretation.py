import pytest

from flyday.replies.interpretation import interpret_text


@pytest.mark.parametrize(
    "text",
    ["yes", "Y", "yep", "👍", "👍🏽", " YES! ", "yep 👍", "Yes, thanks mate", "I’ll be there"],
)
def test_text_means_yes(text):
    assert interpret_text(text) == "yes"


@pytest.mark.parametrize("text", ["No.", "nah", "N", "nope", "👎", "no sorry", "Can't make it"])
def test_text_means_no(text):
    assert interpret_text(text) == "no"


@pytest.mark.parametrize(
    "text",
    ["no worries", "not sure", "yeah nah", "yes?", "no 👍", "yes but late", "thanks", "😮", ""],
)
def test_text_is_unclear(text):
    assert interpret_text(text) is None


@pytest.mark.parametrize(("text", "expected_intent"), [("STOP", "stop"), ("Start.", "start")])
def test_text_changes_consent(text, expected_intent):
    assert interpret_text(text) == expected_intent
