from datetime import date

import pytest

from flyday.imports.dates import parse_date
from flyday.imports.errors import CellError


@pytest.mark.parametrize(
    "text",
    [
        *("05/03/2027", "5/3/27", "5-3-2027", "5.3.2027", "2027-03-05", "2027/3/5", "20270305"),
        *("5 Mar 2027", "05-Mar-27", "5MAR2027", "5th of March 2027", "March 5, 2027"),
        *("Friday, 5 March 2027", "5/03/2027 12:00:00 AM", "2027-03-05T00:00:00Z", "46451"),
    ],
)
def test_parse_date_reads_common_spellings_day_first(text):
    assert parse_date(text) == date(2027, 3, 5)


@pytest.mark.parametrize("text", ["31/02/2027", "03/25/2027", "Mar 2027", "5/3", "TBC", "0/0/0000"])
def test_parse_date_rejects_text_that_is_not_a_full_date(text):
    with pytest.raises(CellError, match="Put the day first"):
        parse_date(text)


@pytest.mark.parametrize("text", ["31/12/1999", "1/1/2100"])
def test_parse_date_rejects_year_out_of_range(text):
    with pytest.raises(CellError, match="from 2000 to 2099"):
        parse_date(text)
