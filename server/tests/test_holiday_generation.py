from dev.public_holidays.generation import generate_holidays


def test_holidays_run_from_last_year_to_five_years_ahead():
    dates = sorted(holiday.date for holiday in generate_holidays(2027))

    assert (dates[0], dates[-1]) == ("2026-01-01", "2032-12-28")


def test_correction_replaces_the_generated_date():
    dates = [
        holiday.date
        for holiday in generate_holidays(2027)
        if "AFL" in holiday.name and holiday.date.startswith("2027")
    ]

    assert dates == ["2027-10-01"]
