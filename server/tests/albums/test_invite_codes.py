import pytest

from gridoodle.albums.invite_attempts import normalize_address
from gridoodle.albums.invite_codes import generate_invite_code, parse_invite_codes


def test_generated_codes_use_32_unambiguous_symbols():
    symbols = {symbol for _ in range(500) for symbol in generate_invite_code()}

    assert "".join(sorted(symbols)) == "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


@pytest.mark.parametrize(
    "text",
    [
        "K7QM2XWD",
        " k7qm-2xwd\n",
        "k7 qm 2x wd",
        "https://gridoodle.test/join/K7QM2XWD",
        "gridoodle://join/k7qm2xwd?from=chat",
        "Saturday pics! Join us: https://gridoodle.test/join/K7QM2XWD. See you Thursday",
        "the code is k7qm 2xwd, have that ready by Saturday",
        "use that K7QM 2XWD",
    ],
)
def test_code_is_the_first_candidate(text):
    assert parse_invite_codes(text)[0] == "K7QM2XWD"


@pytest.mark.parametrize("text", ["", "K7QM2XW", "K7QM2XWDD", "K7QM2XW0", "hello"])
def test_text_without_a_code_has_no_candidates(text):
    assert parse_invite_codes(text) == []


def test_one_text_yields_at_most_three_guesses():
    assert len(parse_invite_codes(", ".join(generate_invite_code() for _ in range(100)))) == 3


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [("192.0.2.7", "192.0.2.7"), ("::ffff:192.0.2.7", "192.0.2.7"), ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64")],
)
def test_failed_attempts_are_counted_by_subscriber_address(host, expected_address):
    assert normalize_address(host) == expected_address
