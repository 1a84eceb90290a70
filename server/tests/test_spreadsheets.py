import pytest
from hypothesis import given
from hypothesis import strategies as st

from flyday.spreadsheets import escape_csv_text, unescape_csv_text


@pytest.mark.parametrize("text", ["=1+1", "+61412345678", "-1", "@SUM(A1)", "\t=1", "007", "2/1"])
def test_escape_csv_text_prefixes_text_that_a_spreadsheet_would_evaluate(text):
    assert escape_csv_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["Amy Wu", "Crew 2", "4WD", "12", "'Ofa"])
def test_escape_csv_text_keeps_other_text(text):
    assert escape_csv_text(text) == text


@given(st.text("'=+-@ 01/a"))
def test_unescape_csv_text_reverses_escape_csv_text(text):
    assert unescape_csv_text(escape_csv_text(text)) == text
