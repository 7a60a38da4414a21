import re
import secrets

TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = re.compile(f"[0-9a-f]{{{2 * TOKEN_BYTE_COUNT}}}")


def generate_link_token() -> str:
    return secrets.token_hex(TOKEN_BYTE_COUNT)


def create_link_url(public_url: str, token: str) -> str:
    return f"{public_url}/d/{token}"
