import lxml.html
import pytest

from tests.accounts.requests import get_link_url, request_link, request_link_token, sign_up


async def test_token_is_only_in_the_fragment_of_the_link(anonymous_client, mailer):
    token = await request_link_token(anonymous_client, mailer)

    expected_url = f"https://api.example.com/auth/magic/open?language=pl#token={token}"
    assert get_link_url(mailer.messages[-1]) == expected_url


async def test_html_part_has_the_link_of_the_text_part(anonymous_client, mailer):
    await request_link(anonymous_client)

    [message] = mailer.messages
    document = lxml.html.fromstring(message.get_body(["html"]).get_content())
    assert set(document.xpath("//a/@href")) == {get_link_url(message)}


async def test_message_to_an_unknown_address_has_the_requested_language(anonymous_client, mailer):
    await request_link(anonymous_client, language="en")

    assert mailer.messages[-1]["Subject"] == "Your Namiar sign-in link"


async def test_message_to_an_account_has_its_language(anonymous_client, mailer):
    await sign_up(anonymous_client, language="pl")

    await request_link(anonymous_client, language="en")

    assert mailer.messages[-1]["Subject"] == "Twój link do logowania w aplikacji Namiar"


async def test_domain_with_diacritics_is_addressed_in_ascii(anonymous_client, mailer):
    await request_link(anonymous_client, email="biuro@żółw.example")

    assert mailer.messages[-1]["To"] == "biuro@xn--w-uga1v8h.example"


@pytest.mark.parametrize(
    ("language", "expected_label"), [("pl", "Otwórz aplikację"), ("en", "Open the app")]
)
async def test_landing_page_has_the_language_of_the_link(
    anonymous_client, language, expected_label
):
    response = await anonymous_client.get("/auth/magic/open", params={"language": language})

    assert lxml.html.fromstring(response.text).xpath("//a/text()") == [expected_label]


@pytest.mark.parametrize("base", ["namiar://", "exp://192.168.0.2:8081/--/", 'namiar://"><b>/'])
async def test_landing_page_links_to_the_configured_app(anonymous_client, settings, base):
    settings.app_link_base = base

    response = await anonymous_client.get("/auth/magic/open")

    assert lxml.html.fromstring(response.text).xpath("//a/@href") == [f"{base}magic-link"]


async def test_content_security_policy_allows_the_inline_script(anonymous_client):
    response = await anonymous_client.get("/auth/magic/open")

    [nonce] = lxml.html.fromstring(response.text).xpath("//script/@nonce")
    assert f"script-src 'nonce-{nonce}';" in response.headers["Content-Security-Policy"]
