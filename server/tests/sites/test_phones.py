import pytest

from flyday.sites.phones import InvalidPhoneError, normalize_phone


@pytest.mark.parametrize(
    "text", ["0412 345 678", "(04) 1234-5678", "412345678", "61412345678", "+61 412 345 678"]
)
def test_normalize_phone_reads_australian_formats(text):
    assert normalize_phone(text, "AU") == "+61412345678"


def test_normalize_phone_reads_national_number_in_site_country():
    assert normalize_phone("021 123 4567", "NZ") == "+64211234567"


def test_normalize_phone_keeps_another_country_code():
    assert normalize_phone("+64 21 123 4567", "AU") == "+64211234567"


@pytest.mark.parametrize("text", ["", "0412", "n/a", "0412 345 678 x12", "0412 FLYDAY"])
def test_normalize_phone_rejects_invalid_number(text):
    with pytest.raises(InvalidPhoneError, match="like 0412 345 678"):
        normalize_phone(text, "AU")


def test_normalize_phone_explains_scientific_notation():
    with pytest.raises(InvalidPhoneError, match="Format the phone column as Text"):
        normalize_phone("6.14123E+10", "AU")
