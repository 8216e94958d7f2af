"""Splits a text into stemmed words and tells its subject from its modifiers."""

import re
import tomllib
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import lru_cache
from importlib.resources import files
from itertools import chain
from typing import Any, NamedTuple

from namiar.language import Language
from namiar.relevance.stemming import split_words, stem_english_word, stem_polish_word
from namiar.text import fold_text

_CHUNK_CACHE_SIZE = 50_000
_TOKEN = re.compile(r"[^\W_]+|[:;]")
_CLAUSE_STARTS = frozenset({":", ";", "we"})
_CLAUSE_DISTANCE = 10
_SPECIFIC_STEM_MIN_LENGTH = 3


class Activity(StrEnum):
    SUPPLY = auto()
    BUILD = auto()
    MAINTAIN = auto()
    DESIGN = auto()
    RENT = auto()
    SERVICE = auto()


@dataclass(frozen=True, slots=True)
class Word:
    """`stem` is empty for a stop word. A word that `is_specific` can name a trade."""

    text: str
    stem: str
    is_specific: bool
    is_preposition: bool
    starts_clause: bool
    resumes_subject: bool


class ParsedText(NamedTuple):
    """Words by position. A preposition or a clause boundary leaves a gap in the positions.

    In "we sell gravel for roads", "sell" and "gravel" are the subject and "roads" is a modifier.
    """

    stems: dict[int, str]
    subject_positions: set[int]


class WordLists:
    """One language's section of `data/words.toml`."""

    def __init__(self, section: dict[str, Any], stem_word: Callable[[str], str]) -> None:
        self._stem_word = stem_word
        self._synonyms = {
            stem_word(word): stem_word(words[0])
            for words in map(split_words, section["synonyms"])
            for word in words
        }
        verbs = {fold_text(verb): fold_text(noun) for verb, noun in section["verbs"].items()}
        self._nouns_by_verb = {
            form: noun for verb, noun in verbs.items() for form in _conjugate_polish_verb(verb)
        }
        self._clause_starts = _CLAUSE_STARTS.union(verbs)
        self._subject_markers = self._clause_starts.union(split_words(section["subject_markers"]))
        self._prepositions = frozenset(split_words(section["prepositions"]))
        self.stop_words = self._prepositions.union(split_words(section["stop_words"]))
        self.activities_by_stem = {
            stem: Activity(name)
            for name, words in section["activities"].items()
            for stem in self._stem_list(words)
        }
        self.generic_stems = self._stem_list(section["generic_words"])
        self.homograph_stems = self._stem_list(section["homographs"])
        self.customer_stems = self._stem_list(section["customer_words"])
        # Splitting on whitespace and caching each chunk is faster than a pattern on the whole text.
        self._get_words = lru_cache(maxsize=_CHUNK_CACHE_SIZE)(self._analyze_chunk)

    def split_text(self, text: str) -> list[Word]:
        return list(chain.from_iterable(map(self._get_words, text.split())))

    def stem_text(self, text: str) -> list[str]:
        """Return the stems of `text` without its stop words."""
        return [word.stem for word in self.split_text(text) if word.stem]

    def list_specific_stems(self, text: str) -> tuple[str, ...]:
        return tuple(word.stem for word in self.split_text(text) if word.is_specific)

    def parse_text(self, text: str) -> ParsedText:
        """Stem a sentence or title. The subject of a clause ends at the preposition after it."""
        stems, subject_positions = {}, set()
        position, has_subject, is_subject = 0, False, True
        for word in self.split_text(text):
            if word.is_preposition:
                position, is_subject = position + 1, not has_subject
            elif word.resumes_subject:
                position += _CLAUSE_DISTANCE * word.starts_clause
                has_subject, is_subject = False, True
            if word.stem:
                position, has_subject = position + 1, has_subject or word.is_specific
                stems[position] = word.stem
                if is_subject:
                    subject_positions.add(position)
        return ParsedText(stems, subject_positions)

    def _analyze_chunk(self, chunk: str) -> tuple[Word, ...]:
        tokens = _TOKEN.findall(unicodedata.normalize("NFC", chunk).lower())
        return tuple(map(self._analyze_token, tokens))

    def _analyze_token(self, token: str) -> Word:
        word = fold_text(token)
        stem = self._get_stem(word) if word.isalnum() and word not in self.stop_words else ""
        is_generic = stem in self.generic_stems or stem in self.activities_by_stem
        return Word(
            text=token,
            stem=stem,
            is_specific=len(stem) >= _SPECIFIC_STEM_MIN_LENGTH
            and stem.isalpha()
            and not is_generic,
            is_preposition=word in self._prepositions,
            starts_clause=word in self._clause_starts,
            resumes_subject=word in self._subject_markers,
        )

    def _get_stem(self, word: str) -> str:
        stem = self._stem_word(self._nouns_by_verb.get(word, word))
        return self._synonyms.get(stem, stem)

    def _stem_list(self, words: str) -> frozenset[str]:
        return frozenset(map(self._get_stem, split_words(words)))


def _conjugate_polish_verb(plural_form: str) -> list[str]:
    """Return `plural_form` ("budujemy"), its singular ("buduje") and participles ("budujaca")."""
    root = plural_form[:-3]
    if plural_form.endswith("amy"):
        return [root + ending for ending in ("amy", "am", "ajaca", "ajace", "ajacy", "ajacych")]
    if plural_form.endswith("jemy"):
        return [root + ending for ending in ("emy", "e", "aca", "ace", "acy", "acych")]
    return [plural_form]


def read_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((files("namiar.relevance") / "data" / file_name).read_text("utf-8"))


_SECTIONS = read_data_file("words.toml")
POLISH_WORDS = WordLists(_SECTIONS[Language.POLISH], stem_polish_word)
WORD_LISTS = {
    Language.POLISH: POLISH_WORDS,
    Language.ENGLISH: WordLists(_SECTIONS[Language.ENGLISH], stem_english_word),
}
