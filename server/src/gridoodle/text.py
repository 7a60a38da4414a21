from typing import Annotated

import regex
from pydantic import StringConstraints

GRAPHEME_PATTERN = regex.compile(r"\X")
# PostgreSQL cannot store NUL in a text column.
NO_NUL_PATTERN = r"^[^\x00]*$"

# A token, code or key that the client passes back unchanged.
OpaqueString = Annotated[str, StringConstraints(min_length=1, max_length=4096, pattern=NO_NUL_PATTERN)]


def count_graphemes(text: str) -> int:
    """Count user-perceived characters: an emoji sequence or a letter with its accents counts as one."""
    return len(GRAPHEME_PATTERN.findall(text))
