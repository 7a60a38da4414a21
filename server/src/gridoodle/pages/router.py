"""The server's web pages. None reads the database, so none reveals whether an album or link exists."""

import re
from pathlib import Path
from typing import Annotated, Any
from urllib.parse import urlencode

from fastapi import APIRouter, Header, Request
from fastapi.responses import HTMLResponse, RedirectResponse, Response
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from gridoodle.albums.invite_codes import parse_invite_codes
from gridoodle.auth.google import CALLBACK_PATH
from gridoodle.dependencies import Context
from gridoodle.links.tokens import TOKEN_PATTERN
from gridoodle.settings import Settings

APP_URL_PREFIX = "gridoodle:/"
CALLBACK_PARAMETERS = ("code", "state", "error")
# Safari on an iPad identifies itself as a Macintosh.
APPLE_USER_AGENT_PATTERN = re.compile("iPhone|iPad|Macintosh")
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
TEMPLATES = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True, undefined=StrictUndefined
)

router = APIRouter(include_in_schema=False)


def render_page(name: str, settings: Settings, status_code: int = 200, **values: Any) -> HTMLResponse:
    html = TEMPLATES.get_template(name).render(settings=settings, **values)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


@router.get("/join/{text}")
async def get_invite_page(text: str, context: Context) -> HTMLResponse:
    invite_codes = parse_invite_codes(text)
    if not invite_codes:
        return render_page("invalid_link.html", context.settings, 404)
    code = invite_codes[0]
    return render_page("invite.html", context.settings, invite_code=code, app_url=f"{APP_URL_PREFIX}/join/{code}")


@router.get("/d/{token}")
async def get_doodle_link_page(token: str, context: Context) -> HTMLResponse:
    if not TOKEN_PATTERN.fullmatch(token):
        return render_page("invalid_link.html", context.settings, 404)
    return render_page("doodle_link.html", context.settings, app_url=f"{APP_URL_PREFIX}/d/{token}")


@router.get("/delete-account")
async def get_account_deletion_page(context: Context) -> HTMLResponse:
    return render_page("delete_account.html", context.settings)


@router.get(CALLBACK_PATH)
async def forward_google_callback(
    request: Request, context: Context, user_agent: Annotated[str, Header()] = ""
) -> Response:
    """Return Google's redirect to the app.

    On iOS, only the authentication session that opened this page receives the custom scheme. On Android, any app can
    claim that scheme, so this URL is a verified app link. If a browser loads it anyway, the page offers an intent
    that only our package can receive.
    """
    query = urlencode({name: value for name, value in request.query_params.items() if name in CALLBACK_PARAMETERS})
    if APPLE_USER_AGENT_PATTERN.search(user_agent):
        return RedirectResponse(f"{APP_URL_PREFIX}{CALLBACK_PATH}?{query}", 302, PAGE_HEADERS)
    settings = context.settings
    scheme, host = settings.public_url.split("://", 1)
    package_name = settings.android_package_name
    intent_url = f"intent://{host}{CALLBACK_PATH}?{query}#Intent;scheme={scheme};package={package_name};end"
    return render_page("sign_in.html", settings, app_url=intent_url if package_name else None)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(context: Context) -> dict[str, Any]:
    app_id = context.settings.apple_app_id
    details = [{"appIDs": [app_id], "components": [{"/": "/join/*"}, {"/": "/d/*"}]}]
    return {"applinks": {"details": details if app_id else []}}


@router.get("/.well-known/assetlinks.json")
async def get_android_association(context: Context) -> list[dict[str, Any]]:
    target = {
        "namespace": "android_app",
        "package_name": context.settings.android_package_name,
        "sha256_cert_fingerprints": context.settings.android_certificate_fingerprints,
    }
    statement = {"relation": ["delegate_permission/common.handle_all_urls"], "target": target}
    return [statement] if context.settings.android_package_name else []
