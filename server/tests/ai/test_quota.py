from datetime import datetime

import pytest

from gridoodle.ai.quota import get_billing_period


@pytest.mark.parametrize(
    ("premium_since", "now", "expected_start", "expected_end"),
    [
        ("2027-01-15T10:00Z", "2027-01-15T10:00Z", "2027-01-15T10:00Z", "2027-02-15T10:00Z"),
        ("2027-01-15T10:00Z", "2027-02-15T09:59Z", "2027-01-15T10:00Z", "2027-02-15T10:00Z"),
        ("2027-01-15T10:00Z", "2027-02-15T10:00Z", "2027-02-15T10:00Z", "2027-03-15T10:00Z"),
        ("2027-01-31T10:00Z", "2027-02-28T10:00Z", "2027-02-28T10:00Z", "2027-03-31T10:00Z"),
        ("2027-01-31T10:00Z", "2027-03-30T10:00Z", "2027-02-28T10:00Z", "2027-03-31T10:00Z"),
        ("2027-01-31T10:00Z", "2028-03-01T00:00Z", "2028-02-29T10:00Z", "2028-03-31T10:00Z"),
    ],
)
def test_period_renews_monthly_from_the_start_of_the_subscription(premium_since, now, expected_start, expected_end):
    period = get_billing_period(datetime.fromisoformat(premium_since), datetime.fromisoformat(now))

    assert period == (datetime.fromisoformat(expected_start), datetime.fromisoformat(expected_end))
