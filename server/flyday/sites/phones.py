import re

import phonenumbers

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d+([.,]\d+)?e\+?\d+", re.IGNORECASE)
# phonenumbers would read letters as keypad digits or as an extension.
PHONE_CHARACTERS_PATTERN = re.compile(r"[\d\W]+")


class InvalidPhoneError(ValueError):
    """The message is for the user."""


def describe_expected_phone(country: str) -> str:
    example = phonenumbers.example_number_for_type(country, phonenumbers.PhoneNumberType.MOBILE)
    if example is None:
        return "Enter a full mobile number."
    example_text = phonenumbers.format_number(example, phonenumbers.PhoneNumberFormat.NATIONAL)
    return f"Enter a full mobile number, like {example_text}."


def is_valid_number(number: phonenumbers.PhoneNumber, country: str) -> bool:
    """Most numbers are of country, and checking one region takes half the time."""
    is_local = phonenumbers.is_valid_number_for_region(number, country)
    return is_local or phonenumbers.is_valid_number(number)


def normalize_phone(text: str, country: str) -> str:
    """Return text in E.164 form, reading a national number as one of country (ISO 3166 code)."""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text.strip()):
        raise InvalidPhoneError(
            "The spreadsheet has dropped digits from this number. "
            "Format the phone column as Text and enter it again."
        )
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError(describe_expected_phone(country)) from error
    if not PHONE_CHARACTERS_PATTERN.fullmatch(text) or not is_valid_number(number, country):
        raise InvalidPhoneError(describe_expected_phone(country))
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
