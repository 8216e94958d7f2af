from namiar.language import Language
from namiar.relevance.glossary import TERMS
from namiar.relevance.word_statistics import count_label_stems
from namiar.relevance.words import WORD_LISTS

_KNOWN_STEMS = {
    language: word_lists.generic_stems.union(
        word_lists.activities_by_stem,
        count_label_stems(language),
        *(term.stems for term in TERMS[language]),
    )
    for language, word_lists in WORD_LISTS.items()
}


def detect_language(text: str) -> Language:
    """Return the language that knows more words of `text`; Polish on a tie."""
    polish_word_count = _count_known_words(text, Language.POLISH)
    english_word_count = _count_known_words(text, Language.ENGLISH)
    return Language.ENGLISH if english_word_count > polish_word_count else Language.POLISH


def _count_known_words(text: str, language: Language) -> int:
    known_stems = _KNOWN_STEMS[language]
    words = WORD_LISTS[language].split_text(text)
    return len([word for word in words if not word.stem or word.stem in known_stems])
