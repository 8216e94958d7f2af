"""The wording of the magic link's message and landing page."""

from dataclasses import dataclass

from namiar.accounts.models import MAGIC_LINK_LIFETIME_MINUTES
from namiar.language import Language


@dataclass(frozen=True, kw_only=True)
class MagicLinkTexts:
    subject: str
    heading: str
    instruction: str
    sign_in_button: str
    validity: str
    copy_hint: str
    unrequested_hint: str
    page_instruction: str
    open_app_button: str
    other_device_hint: str
    incomplete_heading: str
    incomplete_instruction: str


TEXTS = {
    Language.POLISH: MagicLinkTexts(
        subject="Twój link do logowania w aplikacji Namiar",
        heading="Zaloguj się jednym dotknięciem",
        instruction="Aby się zalogować, otwórz ten link na telefonie z aplikacją Namiar.",
        sign_in_button="Zaloguj się",
        validity=(
            f"Link jest ważny przez {MAGIC_LINK_LIFETIME_MINUTES} minut i działa tylko raz. "
            "Nie przekazuj go nikomu."
        ),
        copy_hint="Przycisk nie działa? Wklej ten adres do przeglądarki w telefonie:",
        unrequested_hint="Jeśli ta prośba nie pochodzi od Ciebie, zignoruj tę wiadomość.",
        page_instruction="Logowanie dokończysz w aplikacji Namiar.",
        open_app_button="Otwórz aplikację",
        other_device_hint=(
            "Nic się nie dzieje? Otwórz wiadomość na telefonie z zainstalowaną aplikacją. "
            f"Link jest ważny przez {MAGIC_LINK_LIFETIME_MINUTES} minut od wysłania."
        ),
        incomplete_heading="Ten link jest niepełny",
        incomplete_instruction=(
            "Otwórz go bezpośrednio z wiadomości, w przeglądarce z włączoną obsługą JavaScriptu, "
            "albo poproś w aplikacji o nowy."
        ),
    ),
    Language.ENGLISH: MagicLinkTexts(
        subject="Your Namiar sign-in link",
        heading="Sign in with one tap",
        instruction="To sign in, open this link on the phone that has the Namiar app.",
        sign_in_button="Sign in",
        validity=(
            f"The link is valid for {MAGIC_LINK_LIFETIME_MINUTES} minutes and works only once. "
            "Don’t share it with anyone."
        ),
        copy_hint="Button not working? Paste this address into your phone’s browser:",
        unrequested_hint="If you didn’t ask for this link, you can ignore this message.",
        page_instruction="Open the Namiar app to finish signing in.",
        open_app_button="Open the app",
        other_device_hint=(
            "Nothing happening? Open the message on the phone that has the app installed. "
            f"The link is valid for {MAGIC_LINK_LIFETIME_MINUTES} minutes after it was sent."
        ),
        incomplete_heading="This link is incomplete",
        incomplete_instruction=(
            "Open it straight from the message, in a browser with JavaScript turned on, "
            "or ask for a new one in the app."
        ),
    ),
}
