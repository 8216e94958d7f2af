"""Properties of every explanation, whatever the notice says."""

from hypothesis import given
from hypothesis import strategies as st

from namiar.explanations.rules.mentions import QUOTATION_MAX_LENGTH
from namiar.explanations.subjects import Subject
from namiar.input_limits import CHECKLIST_TEXT_MAX_LENGTH
from namiar.language import Language
from namiar.text import collapse_whitespace
from tests.explanations.points import explain_tender, get_point

PHRASES = [
    *("Wykonał co najmniej 2 roboty", "za 300 000 zł.", "polisa OC", "zdolność kredytowa"),
    *("koncesja na paliwa, wpis do BDO", "kierownik budowy w specjalności drogowej", "mostowej"),
    *("Wymagana wizja lokalna", "nie wymaga", "karty katalogowe i atesty", "Zakres obejmuje:"),
    *("Przedmiotem zamówienia jest", "1)", "-", "{0}", "(", "SWZ", "słowo " * 50 + "ostatnie"),
]
TEXTS = st.lists(
    st.tuples(st.sampled_from(PHRASES), st.sampled_from([" ", "\n"])).map("".join), max_size=15
).map(lambda phrases: "".join(phrases).strip())
LANGUAGES = st.sampled_from(Language)


def explain_text(text, language):
    return explain_tender(
        scope=text,
        participation_conditions=text,
        items=dict.fromkeys(["5.6", "5.7", "5.8", "5.9", "5.11", "6.4.1", "IX"], text),
        bid_security_required=True,
        criteria=[],
        language=language,
    )


@given(TEXTS, LANGUAGES)
def test_keys_are_unique_in_each_list(text, language):
    explanation = explain_text(text, language)

    for points in (explanation.prepare, explanation.risks):
        assert len({point.key for point in points}) == len(points)


@given(TEXTS)
def test_checklist_keys_do_not_depend_on_the_language(text):
    polish, english = (explain_text(text, language).prepare for language in Language)

    assert [point.key for point in polish] == [point.key for point in english]


@given(TEXTS, LANGUAGES)
def test_prepare_texts_fit_the_checklist(text, language):
    prepare = explain_text(text, language).prepare

    assert max(len(point.text) for point in prepare) <= CHECKLIST_TEXT_MAX_LENGTH


@given(TEXTS)
def test_quotations_are_short_excerpts(text):
    explanation = explain_text(text, Language.POLISH)

    for point in explanation.prepare + explanation.risks:
        if point.quotation:
            assert 0 < len(point.quotation.text) <= QUOTATION_MAX_LENGTH
            assert point.quotation.text in collapse_whitespace(text)


def test_quotation_is_not_cut_inside_an_amount():
    conditions = "Polisa OC ".ljust(QUOTATION_MAX_LENGTH - 9, "x") + " na 235 000 000 zł"

    point = get_point(
        explain_tender(participation_conditions=conditions).prepare, Subject.INSURANCE
    )

    assert "235" not in point.quotation.text


def test_quotation_is_cut_after_a_long_run_of_numbers():
    conditions = "Polisa OC " + "1 " * 60 + "słowo " * 30

    point = get_point(
        explain_tender(participation_conditions=conditions).prepare, Subject.INSURANCE
    )

    assert point.quotation.text.endswith("słowo")
