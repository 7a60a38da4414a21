from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator


@cache
def get_timezone_names() -> set[str]:
    return available_timezones() - {"localtime"}


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("timezone must be an IANA name such as Europe/Lisbon")
    return name


def discard_unknown_timezone(name: str | None) -> str | None:
    return name if name in get_timezone_names() else None


TimezoneName = Annotated[str, AfterValidator(validate_timezone)]
