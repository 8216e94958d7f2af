"""Renders the magic link's address, its message and its landing page."""

from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from namiar.accounts.emails import encode_email
from namiar.accounts.magic_link_texts import TEXTS
from namiar.language import Language

LANDING_PAGE_PATH = "/auth/magic/open"

_templates = Environment(
    loader=PackageLoader("namiar.accounts"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def build_link_url(*, public_url: str, token: str, language: Language) -> str:
    """Put `token` in the fragment. Browsers do not send it, so no server or proxy logs it."""
    return f"{public_url.rstrip('/')}{LANDING_PAGE_PATH}?language={language}#token={token}"


def build_message(*, email: str, link_url: str, language: Language) -> EmailMessage:
    """Return the message without `From`, `Date` and `Message-ID`, which the mailer adds."""
    message = EmailMessage()
    message["To"] = encode_email(email)
    message["Subject"] = TEXTS[language].subject
    message["Auto-Submitted"] = "auto-generated"
    # Quoted-printable passes through relays that lack the 8BITMIME extension.
    message.set_content(
        _render_template("message.txt", language, link_url=link_url), cte="quoted-printable"
    )
    message.add_alternative(
        _render_template("message.html", language, link_url=link_url),
        subtype="html",
        cte="quoted-printable",
    )
    return message


def render_landing_page(*, app_link_base: str, language: Language, nonce: str) -> str:
    """`nonce` is the Content-Security-Policy nonce of the page's inline style and script."""
    app_link = f"{app_link_base}magic-link"
    return _render_template("landing_page.html", language, app_link=app_link, nonce=nonce)


def _render_template(name: str, language: Language, **variables: str) -> str:
    template = _templates.get_template(name)
    return template.render(language=language, texts=TEXTS[language], **variables)
