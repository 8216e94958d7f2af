"""The conditions on a firm's permits and finances."""

from collections.abc import Iterator
from typing import NamedTuple

from namiar.bulletin.parsing.terms import ItemNumber
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import Mention, Notice
from namiar.explanations.rules.wording import Text, format_amount, format_list
from namiar.explanations.subjects import Subject

_CONDITION_ITEMS = (ItemNumber.PARTICIPATION_CONDITIONS, ItemNumber.CONDITION_DOCUMENTS)

_PERMIT = (
    r"\b(?:koncesj|zezwoleni|licencj[aąęi]\b"
    r"|wpis(?:u|em|ie|an[yia])? (?:do|w) (?:\w+ )?(?:rejestr|wykazu zakładów|izby|BDO)"
    r"|decyzj.{0,60}(?:inspek|stacj)\w+ (?:sanit|weter))"
)
# These sentences use the same words for a person, a past contract or the company register.
_UNRELATED_TO_PERMITS = (
    r"zabytk|realizację inwestycji|rejestr\w+ (?:sądow|zawodowych)|samorząd\w+ zawodow|inżynierów"
    r"|\bosob[aąęy]\b|osobami|pracownik|oprogramowani|wykonał|zrealizował|wyklucz"
)
_PERMIT_NAMES = {
    r"koncesj.*(?:paliw|gaz|energi)": Text("koncesja URE", "energy regulator's (URE) licence"),
    r"koncesj.*ochron": Text("koncesja na ochronę osób i mienia", "security services licence"),
    r"\bBDO\b|gospodarujących odpadami|gospodarce odpadami": Text(
        "wpis do BDO", "entry in the BDO waste register"
    ),
    r"działalności regulowanej.*odpad": Text(
        "wpis do rejestru działalności regulowanej", "entry in the register of regulated activities"
    ),
    r"zezwoleni.{0,80}(?:zbierani|przetwarzani|unieszkodliwiani).*odpad": Text(
        "zezwolenie na gospodarowanie odpadami", "waste management permit"
    ),
    r"transport\w* drogow|przewoźnika|licencj.{0,40}przew[oó]z": Text(
        "licencja transportowa", "road transport licence"
    ),
    r"ubezpieczeniow": Text("zezwolenie na działalność ubezpieczeniową", "insurer's licence"),
    r"bankow": Text("zezwolenie na działalność bankową", "banking licence"),
    r"operatorów pocztowych": Text(
        "wpis do rejestru operatorów pocztowych", "entry in the register of postal operators"
    ),
    r"farmaceutyczn|leczniczymi": Text("zezwolenie na obrót lekami", "licence to trade medicines"),
    r"działalność leczniczą": Text(
        "wpis do rejestru podmiotów leczniczych", "entry in the register of healthcare providers"
    ),
    r"(?:inspek|stacj)\w+ sanitarn": Text("decyzja sanepidu", "sanitary inspectorate's approval"),
}
_PERMIT_NAME_MAX_COUNT = 3


class _FinancialCondition(NamedTuple):
    subject: Subject
    pattern: str
    document: Text
    risk: Text | None


_FINANCIAL_CONDITIONS = (
    _FinancialCondition(
        Subject.INSURANCE,
        r"\b(?:ubezpiecz|polis)\w+\)? (?:\S+ ){0,3}?(?:odpowiedzialności cywilnej|OC\b)",
        Text("Polisa OC", "Liability insurance"),
        None,
    ),
    _FinancialCondition(
        Subject.FINANCES,
        r"\bśrodk\w+ finansow|\bzdolnoś\w+ kredytow",
        Text("Informacja z banku o środkach lub zdolności kredytowej", "Bank's proof of funds"),
        Text(
            "Musisz mieć co najmniej {amount} środków lub zdolności kredytowej.",
            "You need at least {amount} in funds or available credit.",
        ),
    ),
    _FinancialCondition(
        Subject.REVENUE,
        r"\bprzych[oó]d(?:y|u|ów|em|ach)?\b|\broczn\w+ obr[oó]t",
        Text("Potwierdzenie przychodów firmy", "Proof of the firm's revenue"),
        Text(
            "Musisz wykazać co najmniej {amount} przychodu.",
            "You must show revenue of at least {amount}.",
        ),
    ),
)


def find_permits(notice: Notice) -> Finding | None:
    mentions = [
        mention
        for mention in notice.find_mentions(_PERMIT, *_CONDITION_ITEMS)
        if not mention.has_pattern(_UNRELATED_TO_PERMITS)
    ]
    if not mentions:
        return None
    names = [
        name
        for pattern, name in _PERMIT_NAMES.items()
        if any(mention.has_pattern(pattern) for mention in mentions)
    ]
    text = Text("Zezwolenie lub wpis do rejestru dla tej działalności", "Permit for this trade")
    if any(map(mentions[0].has_pattern, _PERMIT_NAMES)):
        text = format_list(names[:_PERMIT_NAME_MAX_COUNT]).capitalize()
    return Finding(Subject.PERMITS, mentions[0].build_quotation(), prepare=text)


def find_financial_conditions(notice: Notice) -> Iterator[Finding]:
    for condition in _FINANCIAL_CONDITIONS:
        mentions = [
            mention
            for mention in notice.find_mentions(condition.pattern, *_CONDITION_ITEMS)
            # An insurer's or a bank's past contracts are described in the same words.
            if not mention.has_pattern(rf"\b(?:polegając|usług)\w+ (?:na )?(?:{condition.pattern})")
        ]
        if mentions:
            yield _describe_financial_condition(condition, mentions)


def find_unlisted_conditions(notice: Notice) -> Finding | None:
    """Report conditions that the notice leaves to the tender documents or words unusually."""
    mention = notice.find_mention(
        r"\b(?:SI?WZ|specyfikacji|wykaż[eą]|wykazać|wymaga|musi (?:mieć|posiadać|dysponować))\b",
        ItemNumber.PARTICIPATION_CONDITIONS,
    )
    if mention is None or mention.has_pattern("wyklucz|oświadczeni|rejestrów zawod|niezależnie"):
        return None
    text = Text(
        "Sprawdź w SWZ, czy spełniasz warunki udziału.",
        "Check the tender documents (SWZ) for the conditions that you must meet.",
    )
    return Finding(Subject.PARTICIPATION_CONDITIONS, mention.build_quotation(), risk=text)


def _describe_financial_condition(
    condition: _FinancialCondition, mentions: list[Mention]
) -> Finding:
    """Give an amount only when the notice states a single one, as opposed to one per lot."""
    stop_pattern = "|".join(other.pattern for other in _FINANCIAL_CONDITIONS if other != condition)
    mentions_by_amount = {
        amount: mention
        for mention in reversed(mentions)
        for amount in mention.find_amounts(stop_pattern=f"{stop_pattern}|wykonał|zrealizował")
    }
    if len(mentions_by_amount) != 1:
        return Finding(condition.subject, mentions[0].build_quotation(), prepare=condition.document)
    amount, mention = mentions_by_amount.popitem()
    prepare = condition.document + Text(" na co najmniej {amount}", " of at least {amount}")
    return Finding(
        condition.subject,
        mention.build_quotation(),
        prepare=prepare.format(amount=format_amount(amount)),
        risk=condition.risk.format(amount=format_amount(amount)) if condition.risk else None,
    )
