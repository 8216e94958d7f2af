"""The forms, declarations and certificates that an offer needs."""

from collections.abc import Iterator

from namiar.bulletin.parsing.terms import ItemNumber
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import Notice
from namiar.explanations.rules.wording import Text, format_list
from namiar.explanations.subjects import Subject

_OFFER_ITEMS = (
    ItemNumber.OTHER_DOCUMENTS,
    ItemNumber.PRODUCT_DOCUMENTS,
    ItemNumber.CONDITION_DOCUMENTS,
)
_PRICE_DOCUMENTS = {
    r"\bkosztorys\w* (?:ofertow|uproszcz|szczegół)": Text("Kosztorys ofertowy", "Cost estimate"),
    r"\bformularz\w* (?:\w+ ?[-–]? ?)?cenow|\bkalkulacj\w+ cen": Text(
        "Formularz cenowy", "Itemised price form"
    ),
}
_PRODUCT_DOCUMENTS = {
    r"\b(?:kart\w* (?:katalog|techn|charakteryst|produkt)|katalog|folder|ulot[ek]|broszur)": Text(
        "karty produktów", "product data sheets"
    ),
    r"\bcertyfikat|\batest|\baprobat": Text("certyfikaty lub atesty", "certificates"),
    r"\bdeklaracj\w+ (?:zgodności|właściwości)": Text(
        "deklaracje zgodności", "declarations of conformity"
    ),
    r"\bdopuszcz\w+ do (?:obrotu|używania)": Text(
        "potwierdzenie dopuszczenia do obrotu", "proof of market approval"
    ),
    r"\b(?:opis|specyfikacj)\w* (?:techniczn\w+ )?(?:za)?oferowan": Text(
        "opis oferowanego produktu", "description of the offered product"
    ),
    r"\bkoncepcj": Text("koncepcja realizacji", "delivery concept"),
}
# Only the firm with the best offer is asked for these (Prawo zamówień publicznych, art. 274).
_EXCLUSION_DOCUMENTS = {
    Subject.TAX_CERTIFICATES: (
        r"\bzaświadczeni.{0,80}(?:urzędu skarbowego|ubezpieczeń społecznych|\bZUS\b)",
        Text("Zaświadczenia o niezaleganiu z podatkami lub składkami", "Tax or ZUS clearance"),
    ),
    Subject.CRIMINAL_RECORD: (
        r"\bkrajowego rejestru karnego|\bKRK\b",
        Text("Zaświadczenie o niekaralności z KRK", "Criminal record certificate"),
    ),
    Subject.REGISTER_EXTRACT: (
        r"\b(?:odpis|informacj).{0,40}(?:rejestru sądowego|właściwego rejestru|\bKRS\b|CEIDG)",
        Text("Odpis z KRS lub CEIDG", "KRS or CEIDG register extract"),
    ),
    Subject.CAPITAL_GROUP: (
        r"\bprzynależności do (?:tej samej )?grupy kapitałowej",
        Text("Oświadczenie o grupie kapitałowej", "Capital group declaration"),
    ),
}


def find_offer_forms(notice: Notice) -> Iterator[Finding]:
    # Every offer needs one of these signatures (Prawo zamówień publicznych, art. 63 ust. 2).
    text = Text(
        "Oferta z podpisem kwalifikowanym, zaufanym lub osobistym",
        "Offer form with a qualified, trusted or personal e-signature",
    )
    mention = notice.find_mention(r"\bformularz\w* ofert", ItemNumber.OTHER_DOCUMENTS)
    yield Finding(Subject.OFFER_FORM, mention.build_quotation() if mention else None, prepare=text)

    for pattern, text in _PRICE_DOCUMENTS.items():
        if mention := notice.find_mention(pattern, *_OFFER_ITEMS):
            yield Finding(Subject.PRICE_BREAKDOWN, mention.build_quotation(), prepare=text)
            break

    if quotation := notice.quote_item(ItemNumber.PRELIMINARY_DECLARATION):
        text = Text("Oświadczenie z art. 125", "Eligibility declaration (art. 125)")
        yield Finding(Subject.PRELIMINARY_DECLARATION, quotation, prepare=text)


def find_product_documents(notice: Notice) -> Finding | None:
    mentions = {
        name: mention
        for pattern, name in _PRODUCT_DOCUMENTS.items()
        if (mention := notice.find_mention(pattern, ItemNumber.PRODUCT_DOCUMENTS))
    }
    if not mentions:
        return None
    text = format_list(mentions).capitalize()
    if all(
        mention.has_pattern(r"(?:w przypadku|jeżeli|jeśli).*równoważn")
        for mention in mentions.values()
    ):
        text += Text(", jeśli oferujesz zamienniki", ", if you offer equivalents")
    quotation = next(iter(mentions.values())).build_quotation()
    return Finding(Subject.PRODUCT_DOCUMENTS, quotation, prepare=text)


def find_final_product_documents(notice: Notice) -> Finding | None:
    quotation = notice.quote_item(ItemNumber.PRODUCT_DOCUMENTS_SUPPLEMENT)
    if quotation is None or find_product_documents(notice) is None:
        return None
    text = Text(
        "Dokumenty o tym, co oferujesz, złóż razem z ofertą. Nie da się ich uzupełnić.",
        "Submit the documents on what you offer with the offer. They cannot be added later.",
    )
    return Finding(Subject.PRODUCT_DOCUMENTS, quotation, risk=text)


def find_samples(notice: Notice) -> Finding | None:
    mention = notice.find_mention(r"\bprób(?:ek|k[aięą])\b", *_OFFER_ITEMS)
    if mention is None:
        return None
    text = Text("Próbki oferowanych produktów", "Samples of the offered products")
    return Finding(Subject.SAMPLES, mention.build_quotation(), prepare=text)


def find_exclusion_documents(notice: Notice) -> Iterator[Finding]:
    for subject, (pattern, name) in _EXCLUSION_DOCUMENTS.items():
        if mention := notice.find_mention(pattern, ItemNumber.EXCLUSION_DOCUMENTS):
            text = name + Text(" (na wezwanie)", " (on request)")
            yield Finding(subject, mention.build_quotation(), prepare=text)
