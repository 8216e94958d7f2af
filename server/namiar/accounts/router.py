import secrets

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from namiar.accounts import magic_links, service
from namiar.accounts.dependencies import CurrentPrincipal, CurrentUser
from namiar.accounts.limits import LANGUAGE_CHANGE_LIMIT
from namiar.accounts.magic_link_content import LANDING_PAGE_PATH, render_landing_page
from namiar.accounts.schemas import (
    Account,
    LanguageChange,
    MagicLinkGrant,
    MagicLinkRequest,
    MagicLinkToken,
    PasswordChange,
    SessionGrant,
    SignInRequest,
    SignUpRequest,
)
from namiar.accounts.sessions import revoke_session
from namiar.dependencies import ServicesDependency, SessionDependency, SettingsDependency
from namiar.language import Language
from namiar.matching.reason_rewrite import rewrite_reasons
from namiar.rate_limits.dependencies import ClientAddress
from namiar.rate_limits.service import enforce_user_rate_limit

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201)
async def sign_up(
    body: SignUpRequest,
    client_address: ClientAddress,
    session: SessionDependency,
    settings: SettingsDependency,
) -> SessionGrant:
    return await service.sign_up(
        session, request=body, client_address=client_address, settings=settings
    )


@router.post("/auth/signin")
async def sign_in(
    body: SignInRequest,
    client_address: ClientAddress,
    session: SessionDependency,
    settings: SettingsDependency,
) -> SessionGrant:
    return await service.sign_in(
        session, request=body, client_address=client_address, settings=settings
    )


@router.post("/auth/signout", status_code=204)
async def sign_out(principal: CurrentPrincipal, session: SessionDependency) -> None:
    await revoke_session(session, user_session=principal.user_session)


@router.post("/auth/magic", status_code=204)
async def request_magic_link(
    body: MagicLinkRequest,
    client_address: ClientAddress,
    session: SessionDependency,
    services: ServicesDependency,
    settings: SettingsDependency,
) -> None:
    await magic_links.send_magic_link(
        session,
        request=body,
        client_address=client_address,
        mailer=services.mailer,
        settings=settings,
    )


@router.get(LANDING_PAGE_PATH, include_in_schema=False)
async def get_landing_page(
    settings: SettingsDependency, language: Language = Language.POLISH
) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    page = render_landing_page(app_link_base=settings.app_link_base, language=language, nonce=nonce)
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "base-uri 'none'; frame-ancestors 'none'"
    )
    return HTMLResponse(page, headers={"Content-Security-Policy": policy})


@router.post("/auth/magic/consume")
async def consume_magic_link(
    body: MagicLinkToken, session: SessionDependency, settings: SettingsDependency
) -> MagicLinkGrant:
    return await magic_links.consume_magic_link(session, token=body.token, settings=settings)


@router.get("/account")
async def get_account(principal: CurrentPrincipal) -> Account:
    return service.describe_account(principal)


@router.put("/account/language")
async def change_language(
    body: LanguageChange, principal: CurrentPrincipal, session: SessionDependency
) -> Account:
    user_id = principal.user.id
    if body.language != principal.user.language:
        await enforce_user_rate_limit(session, rule=LANGUAGE_CHANGE_LIMIT, user_id=user_id)
        await service.change_language(session, user_id=user_id, language=body.language)
        await rewrite_reasons(session, user_id=user_id)
    return service.describe_account(principal)


@router.put("/account/password")
async def change_password(
    body: PasswordChange,
    principal: CurrentPrincipal,
    session: SessionDependency,
    settings: SettingsDependency,
) -> SessionGrant:
    return await service.change_password(
        session, principal=principal, change=body, settings=settings
    )


@router.delete("/account", status_code=204)
async def delete_account(user: CurrentUser, session: SessionDependency) -> None:
    await service.delete_account(session, user=user)
