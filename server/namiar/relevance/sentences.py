"""Analyzes the sentence in which a user describes their firm."""

import re
from collections.abc import Iterator
from difflib import get_close_matches
from itertools import groupby
from typing import NamedTuple

from namiar.language import Language
from namiar.relevance.glossary import TERMS, TermMatch, find_terms
from namiar.relevance.language_detection import KNOWN_STEMS, detect_language
from namiar.relevance.topics import find_activities
from namiar.relevance.words import WORD_LISTS, Activity, Word

_PHRASE_MAX_WORD_COUNT = 3
_CORRECTED_WORD_MIN_LENGTH = 6
# Bounds the CPU time: each unknown word is compared with every stem of the glossary.
_CORRECTED_WORD_MAX_COUNT = 12
_CORRECTION_MIN_SIMILARITY = 0.8
# The Polish patterns match a word's ending.
_POLISH_VERB = re.compile(r"(?:[au]j[eę]|[ciwz]am|[ijz]emy|[^lr]amy|[iy]my)$")
_POLISH_PLURAL = re.compile(r"[eiy]$")
_POLISH_ADJECTIVE_OR_ADVERB = re.compile(r"(?:owe|ne|[cs]ze|kie|[jlz]nie|owy)$")
_TERM_STEMS = {
    language: sorted({stem for term in terms for stem in term.stems})
    for language, terms in TERMS.items()
}


class SubjectPhrase(NamedTuple):
    """Adjacent specific words of the subject, such as "soczewki kontaktowe"."""

    stems: tuple[str, ...]
    text: str
    is_dictionary_form: bool
    follows_preposition: bool


class Sentence(NamedTuple):
    language: Language
    matches: list[TermMatch]
    phrases: list[SubjectPhrase]
    activities: set[Activity]


def analyze_sentence(sentence: str) -> Sentence:
    """`phrases` omits the phrases that are terms of the glossary or name only customers."""
    language = detect_language(sentence)
    customer_stems = WORD_LISTS[language].customer_stems
    text = WORD_LISTS[language].parse_text(sentence)
    matches = find_terms(text, language)
    activities = find_activities(text, language)
    if not any(match.is_subject and match.term.keywords for match in matches):
        # In "we supply farmers with seed", the trade is in the modifier.
        matches = [
            match._replace(is_subject=not match.term.stems <= customer_stems) for match in matches
        ]
    positions = text.subject_positions.difference(*(match.positions for match in matches))
    unexplained_stems = {text.stems[position] for position in positions} - customer_stems
    phrases = [
        phrase
        for phrase in _generate_phrases(sentence, language)
        if not unexplained_stems.isdisjoint(phrase.stems)
    ]
    return Sentence(language, matches, phrases, activities)


def correct_spelling(sentence: str, language: Language) -> str:
    """Return the start of `sentence` with unknown words replaced by similar glossary stems."""
    words = WORD_LISTS[language].split_text(sentence)[:_CORRECTED_WORD_MAX_COUNT]
    return " ".join(_correct_word(word, language) for word in words)


def _correct_word(word: Word, language: Language) -> str:
    if len(word.text) < _CORRECTED_WORD_MIN_LENGTH or word.stem in KNOWN_STEMS[language]:
        return word.text
    stems = get_close_matches(word.stem, _TERM_STEMS[language], 1, _CORRECTION_MIN_SIMILARITY)
    return stems[0] if stems else word.text


def _generate_phrases(sentence: str, language: Language) -> Iterator[SubjectPhrase]:
    """The plural objects that directly follow a Polish verb are in their dictionary form."""
    follows_verb = follows_preposition = False
    for part in re.split(r"[,.()/\n]", sentence):
        for (is_verb, is_specific), group in groupby(
            WORD_LISTS[language].split_text(part),
            key=lambda word: (_is_polish_verb(word, language), word.is_specific),
        ):
            words = list(group)
            if is_verb:
                follows_verb = True
            elif is_specific:
                follows_verb &= bool(_POLISH_PLURAL.search(words[0].text))
            else:
                follows_verb &= not any(word.stem or word.is_preposition for word in words)
            if is_specific:
                is_object = follows_verb and not is_verb and _is_noun_phrase(words)
                text = " ".join(word.text for word in words)
                stems = tuple(word.stem for word in words)
                yield SubjectPhrase(stems, text, is_object, follows_preposition)
            follows_preposition = words[-1].is_preposition


def _is_polish_verb(word: Word, language: Language) -> bool:
    is_listed_verb = word.starts_clause and word.text.isalpha()
    return language == Language.POLISH and (is_listed_verb or bool(_POLISH_VERB.search(word.text)))


def _is_noun_phrase(words: list[Word]) -> bool:
    starts_with_noun = not _POLISH_ADJECTIVE_OR_ADVERB.search(words[0].text)
    return starts_with_noun and len(words) <= _PHRASE_MAX_WORD_COUNT
