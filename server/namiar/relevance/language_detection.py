from namiar.language import Language
from namiar.relevance.glossary import TERMS
from namiar.relevance.label_matching import LABEL_STEMS
from namiar.relevance.words import WORD_LISTS

_CERTAIN_SHARE = 0.8
KNOWN_STEMS = {
    language: word_lists.generic_stems.union(
        word_lists.activities_by_stem,
        *LABEL_STEMS[language].values(),
        *(term.stems for term in TERMS[language]),
    )
    for language, word_lists in WORD_LISTS.items()
}


def detect_language(text: str) -> Language:
    """Return the language that knows more words of `text`; Polish on a tie."""
    polish_share = _get_known_word_share(text, Language.POLISH)
    if polish_share < _CERTAIN_SHARE and polish_share < _get_known_word_share(
        text, Language.ENGLISH
    ):
        return Language.ENGLISH
    return Language.POLISH


def _get_known_word_share(text: str, language: Language) -> float:
    known_stems = KNOWN_STEMS[language]
    words = WORD_LISTS[language].split_text(text)
    known_words = [word for word in words if not word.stem or word.stem in known_stems]
    return len(known_words) / max(len(words), 1)
