import re
import secrets

# 32 symbols, without the look-alikes 0, O, 1 and I.
ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8
MAX_CANDIDATE_COUNT = 3

HALF_CODE = f"[{ALPHABET}]{{{CODE_LENGTH // 2}}}"
WHOLE_CODE_PATTERN = re.compile(HALF_CODE * 2)
LINK_PATTERN = re.compile(rf"/JOIN/({HALF_CODE})-?({HALF_CODE})\b")
# The lookahead finds overlapping matches: in "USE THE KEYS ABCD EFGH", both KEYSABCD and ABCDEFGH.
SENTENCE_PATTERN = re.compile(rf"\b(?=({HALF_CODE})[\s-]?({HALF_CODE})\b)")


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def parse_invite_codes(text: str) -> list[str]:
    """Return the possible codes in a typed code, a link or a pasted sentence, most probable first.

    Ordinary words can look like a code, so there may be several. Their count is bounded, because each is a guess
    that the limit on failed attempts does not count separately.
    """
    uppercase_text = text.upper()
    compact_text = re.sub(r"[\s-]", "", uppercase_text)
    if WHOLE_CODE_PATTERN.fullmatch(compact_text):
        return [compact_text]
    if link_match := LINK_PATTERN.search(uppercase_text):
        return ["".join(link_match.groups())]
    # A code usually ends its sentence, and usually contains a digit.
    codes = ["".join(halves) for halves in reversed(SENTENCE_PATTERN.findall(uppercase_text))]
    return sorted(codes, key=str.isalpha)[:MAX_CANDIDATE_COUNT]


def create_invite_url(public_url: str, invite_code: str) -> str:
    return f"{public_url}/join/{invite_code}"
