"""Public pages for a browser. The API client never calls them, so OpenAPI omits them."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from afterlisten.routes.dependencies import SettingsDep
from afterlisten.settings import Settings

TEMPLATES = Environment(
    loader=PackageLoader("afterlisten"), autoescape=True, undefined=StrictUndefined
)
HEADERS = {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}

router = APIRouter(include_in_schema=False)


def render_page(template_name: str, settings: Settings) -> HTMLResponse:
    html = TEMPLATES.get_template(template_name).render(contact_email=settings.contact_email)
    return HTMLResponse(html, headers=HEADERS)


@router.get("/terms")
async def get_terms_page(settings: SettingsDep) -> HTMLResponse:
    return render_page("terms.html", settings)


@router.get("/privacy")
async def get_privacy_page(settings: SettingsDep) -> HTMLResponse:
    return render_page("privacy.html", settings)


@router.get("/account-deletion")
async def get_account_deletion_page(settings: SettingsDep) -> HTMLResponse:
    return render_page("account_deletion.html", settings)
